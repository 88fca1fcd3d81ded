import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../../components/app_context';
import Banner from '../../../components/banner';
import {formatTimestamp, joinDetails} from '../../../i18n/formatters';

/** Lets the user pause from the other tabs. A clip has its own button. */
export default observer(function PlaybackBanner() {
  const {t} = useTranslation();
  const {player} = useStore();
  return player.status === 'playing' && player.clipEndMs === null ? (
    <Banner
      icon="waveform"
      message={joinDetails([
        t('player.playing'),
        formatTimestamp(player.positionMs),
      ])}
      actionLabel={t('player.pause')}
      onAction={player.pausePlayback}
    />
  ) : null;
});
