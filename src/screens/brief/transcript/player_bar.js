import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../../components/app_context';
import Badge from '../../../components/badge';
import {getPlaybackMessage} from '../../../components/evidence/clip_playback';
import IconButton from '../../../components/icon_button';
import ProgressBar from '../../../components/progress_bar';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {formatNumber, joinDetails} from '../../../i18n/formatters';
import {createThemedStyles, shadows, sizes, spacing} from '../../../theme';
import SeekBar from './seek_bar';

/** How far the bar reaches over the list, which scrolls out of view behind it. */
export const PLAYER_OVERLAP = 32;

const BUTTONS_BY_STATUS = {
  playing: {icon: 'pause', labelKey: 'player.pause', variant: 'primary'},
  downloading: {icon: 'close', labelKey: 'common.cancel', variant: 'tinted'},
  unavailable: {icon: 'refresh', labelKey: 'common.retry', variant: 'tinted'},
};
const PLAY_BUTTON = {icon: 'play', labelKey: 'player.play', variant: 'primary'};

// Media controls run left to right in every language. A browser's StyleSheet refuses `direction`.
const LEFT_TO_RIGHT = {direction: 'ltr'};

const RateButton = observer(() => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {player} = useStore();
  const label = t('player.rate', {
    rate: formatNumber(player.rate, {maximumFractionDigits: 2}),
  });
  return (
    <Touchable
      aria-label={joinDetails([t('player.speed'), label])}
      onPress={() => player.selectNextRate()}
      style={styles.rate}>
      <Badge label={label} />
    </Touchable>
  );
});

/** `idlePositionMs` is where Play starts while nothing is loaded. */
export default observer(function PlayerBar({session, idlePositionMs, onSeek}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {player} = useStore();
  const positionMs = player.sessionId ? player.positionMs : idlePositionMs;
  const message = getPlaybackMessage(player);
  const {labelKey, ...buttonProps} =
    BUTTONS_BY_STATUS[player.status] ?? PLAY_BUTTON;

  function seekTo(newPositionMs) {
    if (player.isLoaded) {
      player.seekTo(newPositionMs);
    } else {
      player.playFrom(session, newPositionMs);
    }
    onSeek(newPositionMs);
  }

  return (
    <View
      style={[
        styles.bar,
        LEFT_TO_RIGHT,
        {marginBottom: Math.max(insets.bottom, spacing.lg)},
      ]}>
      <IconButton
        label={t(labelKey)}
        iconSize={20}
        onPress={() => player.togglePlayback(session, positionMs)}
        style={styles.button}
        {...buttonProps}
      />
      {message ? (
        <View style={styles.status}>
          <Text
            role="status"
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}>
            {message}
          </Text>
          {player.status === 'downloading' && (
            <ProgressBar progress={player.downloadFraction} label={message} />
          )}
        </View>
      ) : (
        <>
          <SeekBar
            positionMs={positionMs}
            durationMs={session.durationSec * 1000}
            onSeek={seekTo}
          />
          <RateButton />
        </>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -PLAYER_OVERLAP,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    borderRadius: PLAYER_OVERLAP + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  button: {width: 48, height: 48, marginEnd: spacing.sm},
  status: {flex: 1, gap: 6, paddingEnd: spacing.lg},
  rate: {
    minWidth: sizes.button,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
