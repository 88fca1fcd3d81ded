import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from '../app_context';
import {closeAllSheets} from '../sheets/sheet';

/** Loads and returns a session's transcript. The calling component must be an observer. */
export function useTranscript(sessionId) {
  const {isOnline, transcripts} = useStore();
  // `isOnline` is a dependency so that a failed download is repeated on reconnect.
  useEffect(() => {
    transcripts.loadTranscript(sessionId);
  }, [transcripts, sessionId, isOnline]);
  return transcripts.getTranscript(sessionId);
}

/** Returns openTranscript(sessionId, segmentId), which shows that segment of the brief. */
export function useOpenTranscript(briefId) {
  const navigation = useNavigation();
  return (sessionId, segmentId) => {
    closeAllSheets();
    navigation.navigate(
      'Brief',
      {briefId, tab: 'transcript', sessionId, segmentId},
      {pop: true},
    );
  };
}
