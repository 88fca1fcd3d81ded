import {AppError} from '../../../src/utils/errors';
import {buildGuestAccount} from '../../../test/records';
import {buildFreeAccount, SAMPLE_LIST} from '../sample_list';

const account = buildFreeAccount();
const proAccount = {
  ...account,
  plan: 'pro',
  proExpiresAt: '2028-03-03T00:00:00Z',
  quota: {runsUsed: 42, limit: null, resetsOn: null},
};

function pressInMe(labelKey) {
  return {
    path: '/me',
    account,
    interact: ({pressControl, t}) => pressControl(t(labelKey)),
  };
}

async function submitEmail({fillField, pressControl, t}) {
  await fillField(t('account.email'), account.email);
  await pressControl(t('signIn.sendCode'));
}

function enterCode(code, errorCode) {
  return {
    path: '/sign-in',
    prepare: ({api}) =>
      api.verifyCode.mockRejectedValue(new AppError(errorCode)),
    async interact(context) {
      await submitEmail(context);
      await context.fillField(context.t('signIn.codeLabel'), code);
    },
  };
}

export default {
  'me-guest': {path: '/me', account: buildGuestAccount(1)},
  'me-free': {path: '/me', account},
  'me-pro': {path: '/me', account: proAccount},
  'me-interface-language': pressInMe('me.interface'),
  'me-brief-language': pressInMe('tabs.briefs'),
  'me-name': pressInMe('me.name'),
  'me-reminders': pressInMe('me.reminders'),
  'me-sign-out': pressInMe('me.signOut'),
  'me-sync-pending': {
    ...SAMPLE_LIST,
    path: '/me',
    isOnline: false,
    interact: ({store}) => store.tasks.toggleTask(SAMPLE_LIST.tasks[0].id),
  },
  account: {path: '/account', account: proAccount},
  'account-type-delete': {
    path: '/account',
    account,
    async interact({fillField, pressControl, t}) {
      await pressControl(t('account.delete'));
      await fillField(t('account.confirmLabel', {word: 'DELETE'}), 'DELETE');
    },
  },
  'sign-in-email': {path: '/sign-in'},
  'sign-in-code': enterCode('482'),
  'sign-in-wrong-code': enterCode('482913', 'invalid_code'),
  'sign-in-expired-code': enterCode('482913', 'code_expired'),
  'sign-in-too-many-attempts': enterCode('482913', 'too_many_attempts'),
  'sign-in-server-unreachable': {
    path: '/sign-in',
    prepare: ({api}) =>
      api.requestCode.mockRejectedValue(new AppError('server_unreachable')),
    interact: submitEmail,
  },
};
