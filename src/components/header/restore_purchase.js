import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../app_context';
import Button from '../button';

export default observer(function RestorePurchaseButton() {
  const {t} = useTranslation();
  const {account, billing} = useStore();
  if (account.profile.plan !== 'free') {
    return null;
  }
  return (
    <Button
      title={t('paywall.restore')}
      variant="plain"
      maxFontSizeMultiplier={1.2}
      disabled={billing.isBusy}
      onPress={billing.restorePurchase}
    />
  );
});
