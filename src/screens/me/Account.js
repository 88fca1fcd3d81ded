import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import {useAsyncAction} from '../../components/async_action';
import Banner from '../../components/banner';
import Button from '../../components/button';
import Card, {RowGroup} from '../../components/card';
import Row from '../../components/cells/row';
import ScrollScreen from '../../components/scroll_screen';
import Text from '../../components/text';
import TextField from '../../components/text_field';
import {useToast} from '../../components/toast';
import {getErrorMessage} from '../../i18n/errors';
import {formatDate} from '../../i18n/formatters';
import {spacing} from '../../theme';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAccountForm({hasSubscription, onCancel}) {
  const {t} = useTranslation();
  const {account} = useStore();
  const showToast = useToast();
  const [confirmation, setConfirmation] = useState('');
  const {isPending, errorCode, runAction} = useAsyncAction();

  async function deleteAccount() {
    await account.deleteAccount();
    showToast({message: t('account.deleted')});
  }

  return (
    <Card isPadded style={styles.form}>
      <Text role="heading" variant="heading">
        {t('account.delete')}
      </Text>
      <Text color="textSecondary">{t('account.deleteMessage')}</Text>
      {hasSubscription && (
        <Banner
          tone="neutral"
          icon="info"
          message={t('account.subscriptionNote')}
        />
      )}
      <TextField
        autoFocus
        label={t('account.confirmLabel', {word: CONFIRMATION_WORD})}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        error={errorCode && getErrorMessage(errorCode)}
      />
      <Button
        title={t('account.deleteConfirm')}
        variant="danger"
        disabled={confirmation.trim() !== CONFIRMATION_WORD}
        isLoading={isPending}
        onPress={() => runAction(deleteAccount)}
      />
      <Button
        title={t('common.cancel')}
        variant="plain"
        disabled={isPending}
        onPress={onCancel}
      />
    </Card>
  );
}

export default observer(function Account() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isSignedIn, profile} = useStore().account;
  const [isDeleting, setIsDeleting] = useState(false);

  useEffect(() => {
    if (!isSignedIn) {
      navigation.popTo('Tabs', {screen: 'Briefs'});
    }
  }, [isSignedIn, navigation]);

  if (!isSignedIn) {
    return null;
  }
  const isPro = profile.plan === 'pro';
  return (
    <ScrollScreen>
      <Text role="heading" variant="display">
        {t('account.title')}
      </Text>
      <RowGroup style={styles.details}>
        <Row icon="mail" title={t('account.email')} value={profile.email} />
        <Row
          icon="shield"
          title={t('account.plan')}
          value={t(`me.plans.${profile.plan}`)}
        />
        {isPro && profile.proExpiresAt && (
          <Row
            icon="calendar"
            title={t('account.paidUntil')}
            value={formatDate(profile.proExpiresAt, 'long')}
          />
        )}
      </RowGroup>
      {isDeleting ? (
        <DeleteAccountForm
          hasSubscription={isPro}
          onCancel={() => setIsDeleting(false)}
        />
      ) : (
        <>
          <Card>
            <Row
              icon="trash"
              color="danger"
              title={t('account.delete')}
              onPress={() => setIsDeleting(true)}
            />
          </Card>
          <Text variant="caption" color="textSecondary">
            {t('account.deleteMessage')}
          </Text>
        </>
      )}
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  details: {marginBottom: spacing.sm},
  form: {gap: spacing.md},
});
