import {isMissingRecordError} from '../../utils/errors';
import {getMediaFileName} from '../models/brief_record';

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

/** Downloads the transcripts that this device lacks, and uploads the audio of a guest's briefs. */
export async function transferMedia(root, signal) {
  const {briefs, outbox, transcripts} = root;
  for (const sessionId of briefs.sessionsById.keys()) {
    if (!signal.aborted && !transcripts.isStored(sessionId)) {
      await transcripts.prefetchTranscript(sessionId);
    }
  }
  for (const entry of outbox.sortedEntries.filter(
    ({type}) => type === 'audio',
  )) {
    await uploadSessionAudio(root, entry, signal);
  }
}
