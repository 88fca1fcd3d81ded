import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '../../../components/text';
import {formatTimestamp} from '../../../i18n/formatters';
import {createThemedStyles, radii, sizes} from '../../../theme';

const STEPS_MS = {increment: 15000, decrement: -15000};
const ACCESSIBILITY_ACTIONS = Object.keys(STEPS_MS).map(name => ({name}));
const THUMB_SIZE = 12;

/** Follows the finger while it is down, and calls `onSeek(positionMs)` on release. */
export default function SeekBar({positionMs, durationMs, onSeek}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const frameRef = useRef({pageX: 0, width: 1});
  const [dragPositionMs, setDragPositionMs] = useState(null);
  const clampPosition = value =>
    Math.round(Math.min(Math.max(value, 0), durationMs));
  const shownPositionMs = clampPosition(dragPositionMs ?? positionMs);

  function getTouchPosition({nativeEvent}) {
    const {pageX, width} = frameRef.current;
    return clampPosition(((nativeEvent.pageX - pageX) / width) * durationMs);
  }

  function startDrag(event) {
    frameRef.current.pageX =
      event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragPositionMs(getTouchPosition(event));
  }

  function endDrag(event) {
    onSeek(getTouchPosition(event));
    setDragPositionMs(null);
  }

  return (
    <View
      accessible
      // iOS gives role="slider" no trait, so VoiceOver could not move it.
      accessibilityRole="adjustable"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs)}
      aria-valuenow={shownPositionMs}
      aria-valuetext={formatTimestamp(shownPositionMs)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onSeek(clampPosition(positionMs + STEPS_MS[nativeEvent.actionName]))
      }
      onLayout={({nativeEvent}) => {
        frameRef.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={event => setDragPositionMs(getTouchPosition(event))}
      onResponderRelease={endDrag}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setDragPositionMs(null)}
      style={styles.target}>
      <View style={styles.track}>
        <View style={[styles.fill, {flex: shownPositionMs}]} />
        <View style={styles.thumb} />
        <View style={{flex: durationMs - shownPositionMs}} />
      </View>
      <View style={styles.times}>
        {[shownPositionMs, durationMs].map((timeMs, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            isTabular
            selectable={false}
            maxFontSizeMultiplier={1.2}>
            {formatTimestamp(timeMs)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // With box-only, a touch's locationX is relative to this view and not to a child.
  target: {
    flex: 1,
    gap: 6,
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    paddingBottom: 3,
    pointerEvents: 'box-only',
    cursor: 'pointer',
  },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {height: 4, borderRadius: radii.pill, backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  times: {flexDirection: 'row', justifyContent: 'space-between'},
}));
