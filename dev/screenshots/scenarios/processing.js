import {neverResolve} from '../../../test/fake_environment';
import {buildRun} from '../../../test/run_records';
import {buildFreeAccount} from '../sample_list';

const path = '/processing/run-1';
const DOCUMENT_RUN = {
  durationSec: null,
  request: {kind: 'document', sourceType: 'pdf', fileName: 'Office lease.pdf'},
};
const AUDIO_ERROR_CODES = [
  'no_speech',
  'corrupt_file',
  'unsupported_type',
  'file_too_large',
  'audio_too_long',
  'language_unavailable',
  'processing_failed',
];
const DOCUMENT_ERROR_CODES = [
  'no_text',
  'password_protected',
  'legacy_format',
  'too_many_pages',
  'document_too_long',
];

/** Holds a run at `fraction` of the stage `status`. */
export function showProgress(status, fraction, runFields) {
  return {
    runs: [buildRun({isSubmitted: true, ...runFields})],
    prepare: ({api}) => api.getJob.mockImplementation(neverResolve),
    interact: ({store}) =>
      store.runs.reportProgress('run-1', {status, fraction}),
  };
}

function listFailures(errorCodes, runFields) {
  return Object.fromEntries(
    errorCodes.map(errorCode => [
      `processing-failed-${errorCode.replaceAll('_', '-')}`,
      {path, runs: [buildRun({status: 'failed', errorCode, ...runFields})]},
    ]),
  );
}

export default {
  'processing-uploading': {path, ...showProgress('uploading', 0.35)},
  'processing-transcribing': {
    path,
    ...showProgress('transcribing', 0.62),
    // The estimate of the time left needs two reports.
    async interact({store}) {
      store.runs.reportProgress('run-1', {
        status: 'transcribing',
        fraction: 0.5,
      });
      await new Promise(resolve => setTimeout(resolve, 2000));
      store.runs.reportProgress('run-1', {
        status: 'transcribing',
        fraction: 0.62,
      });
    },
  },
  'processing-reading': {
    path,
    ...showProgress('transcribing', 0.4, DOCUMENT_RUN),
  },
  'processing-briefing': {path, ...showProgress('briefing', 0.5)},
  'processing-queued-offline': {path, isOnline: false, runs: [buildRun()]},
  'processing-waiting': {
    path,
    account: buildFreeAccount(10),
    runs: [buildRun({status: 'waiting'})],
  },
  ...listFailures(AUDIO_ERROR_CODES),
  ...listFailures(DOCUMENT_ERROR_CODES, DOCUMENT_RUN),
};
