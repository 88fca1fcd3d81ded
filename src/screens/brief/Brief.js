import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import ScrollScreen from '../../components/scroll_screen';
import {findSession} from '../../stores/models/brief_record';
import BriefDetail from './brief_detail';
import HeaderMenus from './header_menus';

function MissingBrief({onLeave}) {
  const {t} = useTranslation();
  const {sync} = useStore();
  // A link can be opened before the first sync has delivered its brief.
  const state = sync.isFirstSyncPending
    ? {
        icon: 'refresh',
        title: t('briefs.loadingTitle'),
        message: t('briefs.loadingMessage'),
      }
    : {
        icon: 'searchOff',
        title: t('brief.missingTitle'),
        message: t('brief.missingMessage'),
      };
  return (
    <ScrollScreen
      footer={
        <Button
          title={t('processing.backToBriefs')}
          variant="secondary"
          onPress={onLeave}
        />
      }>
      <EmptyState isFlush tone="neutral" {...state} />
    </ScrollScreen>
  );
}

function buildHeaderOptions(brief, selectedSession) {
  return {
    title: brief?.title,
    headerRight: () =>
      brief && <HeaderMenus brief={brief} selectedSession={selectedSession} />,
  };
}

/** The route's params are `briefId` and optionally `tab`, with the transcript's `sessionId` and `segmentId`. */
export default observer(function Brief({navigation, route}) {
  const {briefs, player} = useStore();
  const [selectedSessionId, setSelectedSessionId] = useState(null);
  const brief = briefs.getBrief(route.params.briefId);
  // The one session to read and share, or null for all of them.
  const selectedSession = brief && findSession(brief, selectedSessionId);

  useLayoutEffect(() => {
    navigation.setOptions(buildHeaderOptions(brief, selectedSession));
  }, [navigation, brief, selectedSession]);

  // No other screen has playback controls.
  useFocusEffect(useCallback(() => () => player.stopPlayback(), [player]));

  return brief ? (
    <BriefDetail
      brief={brief}
      selectedSession={selectedSession}
      onSelectSession={setSelectedSessionId}
    />
  ) : (
    <MissingBrief
      onLeave={() => navigation.popTo('Tabs', {screen: 'Briefs'})}
    />
  );
});
