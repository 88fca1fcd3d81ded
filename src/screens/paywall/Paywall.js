import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import AppIcon from '../../components/app_icon';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import QuoteIllustration from '../../components/quote_illustration';
import ScrollScreen from '../../components/scroll_screen';
import Text from '../../components/text';
import {APP_NAME} from '../../utils/app_name';
import Offer from './offer';
import PurchaseForm from './purchase_form';

const ACCOUNT_BENEFITS = ['freeRuns', 'sync', 'keep'];
const PRO_BENEFITS = ['briefs', 'questions', 'languages'];

/** The route's `reason` is the kind of run that was refused; it is absent after Upgrade. */
export default observer(function Paywall({navigation, route}) {
  const {t} = useTranslation();
  const {account, billing} = useStore();
  const reason = route.params?.reason;
  const note = reason === 'create' ? t('paywall.runWaiting') : null;

  useEffect(() => {
    billing.loadProducts();
  }, [billing]);

  if (account.profile.plan === 'pro') {
    return (
      <ScrollScreen
        footer={
          <Button title={t('common.done')} onPress={navigation.goBack} />
        }>
        <EmptyState
          isFlush
          illustration={<AppIcon size={88} />}
          title={t(
            billing.status === 'restored'
              ? 'paywall.restoredTitle'
              : 'paywall.purchasedTitle',
          )}
          message={t('paywall.successMessage')}
        />
      </ScrollScreen>
    );
  }

  if (account.isSignedIn) {
    return (
      <ScrollScreen footer={<PurchaseForm />}>
        <Offer
          planName={`${APP_NAME} Pro`}
          message={t(reason ? 'paywall.quotaReached' : 'paywall.pitch')}
          note={note}
          benefits={PRO_BENEFITS}
        />
      </ScrollScreen>
    );
  }

  // A subscription belongs to an account, so a guest is offered the free plan first.
  const signInPrompt = (
    <>
      <Button
        title={t('paywall.guestAction')}
        onPress={() => navigation.replace('SignIn')}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('paywall.guestNote')}
      </Text>
    </>
  );
  return (
    <ScrollScreen footer={signInPrompt}>
      <Offer
        planName={t('paywall.guestBadge')}
        message={t(reason ? 'paywall.guestQuotaReached' : 'me.signInBenefit')}
        note={note}
        benefits={ACCOUNT_BENEFITS}
      />
      <View style={styles.illustration}>
        <QuoteIllustration />
      </View>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 180,
  },
});
