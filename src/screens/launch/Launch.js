import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import AppIcon from '../../components/app_icon';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import {APP_NAME} from '../../utils/app_name';

function FullScreenState({onRetry, ...stateProps}) {
  const {t} = useTranslation();
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}>
      <EmptyState tone="neutral" {...stateProps}>
        {onRetry && <Button title={t('common.retry')} onPress={onRetry} />}
      </EmptyState>
    </ScrollView>
  );
}

/** Replaces the screens after a render error, which would otherwise end the app and its recording. */
export function RenderFailure({resetErrorBoundary}) {
  const {t} = useTranslation();
  return (
    <FullScreenState
      icon="alert"
      title={t('app.crashTitle')}
      message={t('app.crashMessage')}
      onRetry={resetErrorBoundary}
    />
  );
}

export default observer(function Launch() {
  const {t} = useTranslation();
  const store = useStore();
  return store.hasLoadFailed ? (
    <FullScreenState
      icon="storage"
      title={t('app.loadFailedTitle')}
      message={t('app.loadFailedMessage')}
      onRetry={store.start}
    />
  ) : (
    <FullScreenState illustration={<AppIcon size={88} />} title={APP_NAME} />
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
