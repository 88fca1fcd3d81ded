import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import Banner from '../../components/banner';
import {formatTimestamp, joinDetails} from '../../i18n/formatters';
import {spacing} from '../../theme';

/** Conditions that the user has to see on every tab. */
export default observer(function StatusBanners() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasSaveFailed, recorder} = useStore();
  return (
    <>
      {hasSaveFailed && (
        <Banner
          tone="danger"
          icon="storage"
          message={t('app.saveFailed')}
          style={styles.banner}
        />
      )}
      {recorder.isCapturing && (
        <Banner
          tone="recording"
          icon={recorder.status === 'recording' ? 'microphone' : 'pause'}
          message={joinDetails([
            t(`recorder.${recorder.status}`),
            formatTimestamp(recorder.durationMs),
          ])}
          actionLabel={t('recorder.open')}
          onAction={() => navigation.navigate('Recorder')}
          style={styles.banner}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.sm, borderRadius: 0},
});
