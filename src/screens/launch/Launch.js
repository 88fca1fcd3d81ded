import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import AppIcon from '../../components/app_icon';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import {APP_NAME} from '../../utils/app_name';

export default observer(function Launch() {
  const {t} = useTranslation();
  const store = useStore();
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}>
      {store.hasLoadFailed ? (
        <EmptyState
          icon="storage"
          tone="neutral"
          title={t('app.loadFailedTitle')}
          message={t('app.loadFailedMessage')}>
          <Button title={t('common.retry')} onPress={store.start} />
        </EmptyState>
      ) : (
        <EmptyState illustration={<AppIcon size={88} />} title={APP_NAME} />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
