import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Banner from '../../components/banner';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import ScrollScreen from '../../components/scroll_screen';
import Text from '../../components/text';
import {
  formatDate,
  formatDuration,
  formatTimestamp,
} from '../../i18n/formatters';
import {radii, spacing, useTheme} from '../../theme';
import LevelMeter from './level_meter';

// Its own observer, so that ten progress events a second render only the digits.
const Timer = observer(() => {
  const {recorder} = useStore();
  return (
    <Text role="timer" variant="timer">
      {formatTimestamp(recorder.isActive ? recorder.durationMs : 0)}
    </Text>
  );
});

const Guidance = observer(() => {
  const {t} = useTranslation();
  const {recorder} = useStore();
  if (recorder.status === 'interrupted') {
    return (
      <Banner
        tone="danger"
        icon="microphoneOff"
        message={t('recorder.interruptedMessage')}
      />
    );
  }
  if (recorder.isSilent) {
    return (
      <Banner
        tone="danger"
        icon="microphoneOff"
        message={t('recorder.silentMessage')}
      />
    );
  }
  if (recorder.isNearLimit) {
    return (
      <Banner
        icon="clock"
        message={t('recorder.nearLimitMessage', {
          duration: formatDuration(recorder.remainingMs / 1000),
        })}
      />
    );
  }
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {t('recorder.hint')}
    </Text>
  );
});

export default observer(function LiveRecorder() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {briefs, recorder, today} = useStore();
  const isSuspended =
    recorder.status === 'paused' || recorder.status === 'interrupted';
  const statusColor = isSuspended ? 'textSecondary' : 'recording';
  const followUpBrief = briefs.getBrief(recorder.activeDraft?.followUpBriefId);

  const footer = (
    <>
      <View style={styles.guidance}>
        <Guidance />
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isSuspended ? 'microphone' : 'pause'}
          title={t(isSuspended ? 'recorder.resume' : 'recorder.pause')}
          disabled={!recorder.isCapturing}
          onPress={
            isSuspended ? recorder.resumeRecording : recorder.pauseRecording
          }
          style={styles.control}
        />
        <Button
          icon="stop"
          title={t('recorder.stop')}
          isLoading={recorder.status === 'stopping'}
          disabled={!recorder.isCapturing}
          onPress={recorder.stopRecording}
          style={styles.control}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <View style={styles.display}>
        <View style={styles.status}>
          <View
            style={[styles.statusDot, {backgroundColor: colors[statusColor]}]}
          />
          <Text aria-live="polite" variant="calloutStrong" color={statusColor}>
            {t(`recorder.${isSuspended ? recorder.status : 'recording'}`)}
          </Text>
        </View>
        <Timer />
        <Text
          variant="callout"
          color="textSecondary"
          isCentered
          numberOfLines={2}>
          {followUpBrief
            ? t('recorder.followUp', {title: followUpBrief.title})
            : formatDate(today, 'weekdayLong')}
        </Text>
        <LevelMeter color={statusColor} />
      </View>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  statusDot: {width: 8, height: 8, borderRadius: radii.pill},
  guidance: {minHeight: 64, justifyContent: 'center', marginBottom: spacing.xs},
  control: {minHeight: 60},
});
