import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import Banner from '../../components/banner';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import Card from '../../components/card';
import SummaryCell from '../../components/cells/summary_cell';
import IconTile from '../../components/icon_tile';
import Text from '../../components/text';
import ProductOption from './product_option';

const OUTCOME_TONES = {
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  failed: 'danger',
};

export default observer(function PurchaseForm() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing} = useStore();
  const {status, offers, isBusy} = billing;
  const [pickedId, setPickedId] = useState(null);

  if (status === 'loading') {
    return <Button title={t('paywall.loading')} isLoading />;
  }

  const outcome = status in OUTCOME_TONES && (
    <Banner
      tone={OUTCOME_TONES[status]}
      icon="info"
      message={t(`paywall.${status}`)}
    />
  );
  if (offers.length === 0) {
    return (
      <>
        {outcome}
        <Card isPadded>
          <SummaryCell
            leading={<IconTile icon="offline" tone="neutral" />}
            title={t('paywall.unavailableTitle')}
            details={t('paywall.unavailableMessage')}
          />
        </Card>
        <ButtonRow>
          <Button
            title={t('common.retry')}
            variant="secondary"
            onPress={billing.loadProducts}
          />
          <Button title={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      </>
    );
  }

  const selectedId = pickedId ?? offers[0].id;
  return (
    <>
      {outcome}
      {offers.map(offer => (
        <ProductOption
          key={offer.id}
          offer={offer}
          isSelected={offer.id === selectedId}
          disabled={isBusy}
          onPress={() => setPickedId(offer.id)}
        />
      ))}
      <Button
        title={t(isBusy ? 'paywall.purchasing' : 'common.continue')}
        isLoading={isBusy}
        onPress={() => billing.purchaseProduct(selectedId)}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('paywall.renewal')}
      </Text>
    </>
  );
});
