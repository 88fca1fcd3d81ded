import {createRun} from '../src/stores/models/run_record';

/** The run of an 18-minute audio file. `request` is merged into the default request. */
export function buildRun({id = 'run-1', request, ...fields} = {}) {
  return createRun({
    id,
    kind: 'create',
    briefId: `${id}-brief`,
    durationSec: 1080,
    file: {fileName: `${id}.m4a`, fileType: 'm4a', sizeBytes: 8600000},
    request: {
      sessionId: `${id}-session`,
      kind: 'meeting',
      sourceType: 'audio',
      sourceLanguage: 'auto',
      fileName: 'Supplier call.m4a',
      ...request,
    },
    ...fields,
  });
}

/** A recording that was cut off after 12 minutes. */
export function buildDraft() {
  return {
    id: 'draft-1',
    fileType: 'aac',
    recordedAt: '2027-03-03T11:05:00Z',
    timeZone: 'UTC',
    sourceLanguage: 'auto',
    followUpBriefId: null,
    durationMs: 720000,
  };
}
