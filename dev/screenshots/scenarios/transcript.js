import {neverResolve} from '../../../test/fake_environment';
import {SAMPLE_DEVICE} from '../../../test/samples';
import {LARGE_LIST} from '../sample_list';
import {AppError} from '../../../src/utils/errors';

const TRANSCRIPT = {...SAMPLE_DEVICE, path: '/briefs/launch?tab=transcript'};
const AT_REQUEST = {...TRANSCRIPT, path: `${TRANSCRIPT.path}&segmentId=report`};

const playRequest = ({pressControl}) => pressControl('can you send the report');

function searchTranscript(query) {
  return {
    ...TRANSCRIPT,
    async interact({pressControl, fillField, t}) {
      await pressControl(t('transcript.search.meeting'));
      await fillField(t('transcript.search.meeting'), query);
    },
  };
}

export default {
  'transcript-idle': TRANSCRIPT,
  'transcript-long': {
    ...LARGE_LIST,
    path: '/briefs/stand-up-0?tab=transcript&segmentId=segment-2499',
  },
  'transcript-playing': {...AT_REQUEST, interact: playRequest},
  'transcript-downloading-audio': {
    ...AT_REQUEST,
    prepare: ({api}) =>
      api.downloadAudio.mockImplementation((sessionId, {onProgress}) => {
        onProgress(0.42);
        return neverResolve();
      }),
    interact: playRequest,
  },
  'transcript-audio-unavailable': {
    ...AT_REQUEST,
    prepare: ({api}) => api.downloadAudio.mockRejectedValue({status: 404}),
    interact: playRequest,
  },
  'transcript-not-downloaded': {
    ...TRANSCRIPT,
    prepare: ({api}) =>
      api.getTranscript.mockRejectedValue(new AppError('server_unreachable')),
  },
  'transcript-search': searchTranscript('pricing'),
  'transcript-no-search-result': searchTranscript('catering'),
  'transcript-rename-speaker': {
    ...TRANSCRIPT,
    interact: ({pressControl}) => pressControl('Priya'),
  },
  'transcript-document-text': {
    ...SAMPLE_DEVICE,
    path: '/briefs/lease?tab=transcript',
  },
};
