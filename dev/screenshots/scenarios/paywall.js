import {neverResolve} from '../../../test/fake_environment';
import {buildGuestAccount} from '../../../test/records';
import {buildFreeAccount} from '../sample_list';

function showPaywall(billingOverrides, labelKey) {
  return {
    path: '/upgrade',
    account: buildFreeAccount(),
    prepare: ({services}) => Object.assign(services.billing, billingOverrides),
    interact: ({pressControl, t}) => labelKey && pressControl(t(labelKey)),
  };
}

export default {
  'paywall-upgrade': showPaywall({}),
  'paywall-quota-reached': {
    path: '/upgrade?reason=create',
    account: buildFreeAccount(10),
  },
  'paywall-guest': {
    path: '/upgrade?reason=create',
    account: buildGuestAccount(3),
  },
  'paywall-purchasing': showPaywall(
    {purchase: neverResolve},
    'common.continue',
  ),
  'paywall-purchased': showPaywall({}, 'common.continue'),
  'paywall-cancelled': showPaywall({outcome: 'cancel'}, 'common.continue'),
  'paywall-failed': showPaywall({outcome: 'fail'}, 'common.continue'),
  'paywall-restored': showPaywall({outcome: 'subscribed'}, 'paywall.restore'),
  'paywall-nothing-to-restore': showPaywall({}, 'paywall.restore'),
  'paywall-store-unavailable': showPaywall({outcome: 'unavailable'}),
};
