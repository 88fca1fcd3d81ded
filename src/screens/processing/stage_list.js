import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {RowGroup} from '../../components/card';
import Icon from '../../components/icon';
import ProgressBar from '../../components/progress_bar';
import {getRunStatusLabel} from '../../components/run_labels';
import Text from '../../components/text';
import {formatFileSize, formatPercent} from '../../i18n/formatters';
import {getStageIndex, RUN_STAGES} from '../../stores/models/run_record';
import {createThemedStyles, radii, spacing, useTheme} from '../../theme';

const MARKER_SIZE = 24;

function StageMarker({state}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  switch (state) {
    case 'done':
      return (
        <View
          accessible
          role="img"
          aria-label={t('common.done')}
          style={[styles.marker, styles.doneMarker]}>
          <Icon name="check" size={15} color="onAccent" strokeWidth={3} />
        </View>
      );
    case 'running':
      return (
        <ActivityIndicator
          aria-hidden
          color={colors.accent}
          style={styles.marker}
        />
      );
    case 'queued':
      return <Icon name="clock" size={MARKER_SIZE} color="accent" />;
    default:
      return <View style={[styles.marker, styles.upcomingMarker]} />;
  }
}

function Stage({label, state, detail, fraction}) {
  const styles = useStyles();
  const isUpcoming = state === 'upcoming';
  return (
    <View style={styles.stage}>
      <View style={styles.row}>
        <StageMarker state={state} />
        <View style={styles.labels}>
          <Text
            variant={isUpcoming ? 'body' : 'bodyStrong'}
            color={isUpcoming ? 'textSecondary' : 'text'}>
            {label}
          </Text>
          {detail ? (
            <Text variant="caption" color="textSecondary" isTabular>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {state === 'running' && (
        <ProgressBar
          progress={fraction}
          label={label}
          style={styles.progress}
        />
      )}
    </View>
  );
}

export default function StageList({run, fraction, isDelayed}) {
  const {t} = useTranslation();
  const currentIndex = getStageIndex(run);
  const details = {
    queued: t('runStatus.queued'),
    running: fraction > 0 && formatPercent(fraction),
  };

  function getStageState(index) {
    if (index === currentIndex) {
      return run.status === 'queued' || isDelayed ? 'queued' : 'running';
    }
    return index < currentIndex ? 'done' : 'upcoming';
  }

  return (
    <RowGroup>
      {RUN_STAGES.map((stage, index) => {
        const state = getStageState(index);
        const fileSize =
          stage === 'uploading' &&
          run.file &&
          formatFileSize(run.file.sizeBytes);
        return (
          <Stage
            key={stage}
            label={getRunStatusLabel(run, stage)}
            state={state}
            detail={details[state] ?? fileSize}
            fraction={fraction}
          />
        );
      })}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: {gap: spacing.sm, padding: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  doneMarker: {backgroundColor: colors.success},
  upcomingMarker: {borderWidth: 1.5, borderColor: colors.border},
  progress: {marginStart: MARKER_SIZE + spacing.md},
}));
