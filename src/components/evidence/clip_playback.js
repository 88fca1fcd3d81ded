import i18next from 'i18next';
import {useEffect} from 'react';
import {getErrorMessage} from '../../i18n/errors';
import {formatPercent, formatTimestamp} from '../../i18n/formatters';
import {useStore} from '../app_context';

/** Says why the audio that was asked for is not playing, or returns null. */
export function getPlaybackMessage(player) {
  if (player.status === 'downloading') {
    return i18next.t('player.downloading', {
      percent: formatPercent(player.downloadFraction),
    });
  }
  return player.status === 'unavailable'
    ? getErrorMessage(player.errorCode)
    : null;
}

/** Plays a part of `session`, until the calling component unmounts. That component must be an observer. */
export function useClipPlayback(session, {startMs, endMs}) {
  const {player} = useStore();
  const sessionId = session.id;
  const isCurrent =
    player.sessionId === sessionId && player.clipEndMs === endMs;
  const isPlaying = isCurrent && player.status === 'playing';

  useEffect(
    () => () => {
      player.releaseClip(sessionId, endMs);
    },
    [player, sessionId, endMs],
  );

  return {
    icon: isPlaying ? 'pauseCircle' : 'playCircle',
    label: isPlaying
      ? i18next.t('player.pause')
      : i18next.t('player.playFrom', {time: formatTimestamp(startMs)}),
    message: isCurrent ? getPlaybackMessage(player) : null,
    togglePlayback: () =>
      isPlaying
        ? player.pausePlayback()
        : player.playFrom(session, startMs, endMs),
  };
}
