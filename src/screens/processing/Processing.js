import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import ScrollScreen from '../../components/scroll_screen';
import ActiveRun from './active_run';
import {FailedRun, WaitingRun} from './stopped_run';

export default observer(function Processing({navigation, route}) {
  const {t} = useTranslation();
  const {runs} = useStore();
  const isFocused = useIsFocused();
  const run = runs.getRun(route.params.runId);
  const resultBriefId = run?.resultBriefId;

  useEffect(() => {
    if (resultBriefId && isFocused) {
      // Returns to the brief that a follow-up was recorded from, else replaces this screen.
      navigation.popTo('Brief', {briefId: resultBriefId});
    }
  }, [navigation, resultBriefId, isFocused]);

  const backButton = (
    <Button
      title={t('processing.backToBriefs')}
      variant="secondary"
      onPress={() => navigation.popTo('Tabs', {screen: 'Briefs'})}
    />
  );

  if (!run) {
    return (
      <ScrollScreen footer={backButton}>
        <EmptyState
          icon="checkCircle"
          title={t('processing.missingTitle')}
          message={t('processing.missingMessage')}
          isFlush
        />
      </ScrollScreen>
    );
  }
  if (run.status === 'failed') {
    return <FailedRun run={run} />;
  }
  return run.status === 'waiting' ? (
    <WaitingRun run={run} />
  ) : (
    <ActiveRun run={run} backButton={backButton} />
  );
});
