import {isMissingRecordError} from '../../utils/errors';
import {getMediaFileName} from '../models/brief_record';
import {transferEach} from './transfer_each';

async function uploadSessionAudio(
  {api, briefs, outbox, services},
  entry,
  signal,
) {
  const session = briefs.sessionsById.get(entry.recordId);
  const sizeBytes =
    session && !session.mediaKey
      ? await services.files.getSize(getMediaFileName(session))
      : null;
  try {
    if (sizeBytes) {
      await api.uploadFile({
        file: {
          fileName: getMediaFileName(session),
          fileType: session.fileType,
          sizeBytes,
        },
        mediaKey: entry.changes.mediaKey,
        metadata: {sessionId: session.id},
        signal,
        onCreate: mediaKey =>
          outbox.enqueueChanges('audio', session, {mediaKey}),
      });
    }
    outbox.removeRecords([entry.id]);
  } catch (error) {
    const hasUploadExpired =
      entry.changes.mediaKey && isMissingRecordError(error);
    if (!hasUploadExpired) {
      throw error;
    }
    outbox.enqueueChanges('audio', session, {mediaKey: null});
  }
}

function uploadAudio(root, signal) {
  return transferEach(
    root.outbox.sortedEntries.filter(({type}) => type === 'audio'),
    entry => uploadSessionAudio(root, entry, signal),
  );
}

function downloadTranscripts({briefs, transcripts}, signal) {
  return transferEach(briefs.sessionsById.keys(), async sessionId => {
    if (!signal.aborted && !transcripts.isStored(sessionId)) {
      await transcripts.downloadTranscript(sessionId);
      await transcripts.deleteIfOrphaned(sessionId);
    }
  });
}

/** Downloads the transcripts that this device lacks, and uploads the audio of a guest's briefs. */
export function transferMedia(root, signal) {
  return transferEach([downloadTranscripts, uploadAudio], transfer =>
    transfer(root, signal),
  );
}
