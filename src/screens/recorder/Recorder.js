import {StackActions, useIsFocused} from '@react-navigation/native';
import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {useServices, useStore} from '../../components/app_context';
import {ThemeProvider} from '../../theme';
import BlockedRecorder, {isBlockedStatus} from './blocked_recorder';
import LiveRecorder from './live_recorder';

export default observer(function Recorder({navigation, route}) {
  const {recorder} = useStore();
  const {appState} = useServices();
  const isFocused = useIsFocused();
  const followUpBriefId = route.params?.followUpBriefId;

  useEffect(() => {
    recorder.openRecorder({followUpBriefId});
    // The user may come back from the system's settings with the permission granted.
    return appState.subscribe(isActive => {
      if (isActive && recorder.status === 'denied') {
        recorder.openRecorder({followUpBriefId});
      }
    });
  }, [appState, recorder, followUpBriefId]);

  // The store also stops by itself, at the duration limit and when storage is full.
  useEffect(
    () =>
      reaction(
        () => recorder.lastResult,
        result =>
          result &&
          navigation.dispatch(state => ({
            ...StackActions.replace('Processing', {runId: result.runId}),
            // Without a target, a screen that covers the Recorder would be replaced instead.
            target: state.key,
          })),
      ),
    [navigation, recorder],
  );

  return (
    <ThemeProvider colorScheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {isBlockedStatus(recorder.status) ? (
        <BlockedRecorder
          status={recorder.status}
          followUpBriefId={followUpBriefId}
        />
      ) : (
        <LiveRecorder />
      )}
    </ThemeProvider>
  );
});
