import {neverResolve} from '../../../test/fake_environment';
import {buildDraft, buildRun} from '../../../test/run_records';
import {LARGE_LIST, SAMPLE_LIST} from '../sample_list';
import {showProgress} from './processing';
import {emitLevels} from './recorder';

const RECORDING_REQUEST = {sourceType: 'recording', fileName: undefined};

export default {
  launch: {
    prepare: ({services}) =>
      services.storage.getAllKeys.mockImplementation(neverResolve),
  },
  'launch-storage-failure': {
    prepare: ({services}) =>
      services.storage.getAllKeys.mockRejectedValue(
        new Error('Storage is locked'),
      ),
  },
  'briefs-empty': {},
  'briefs-list': {...SAMPLE_LIST, ...showProgress('transcribing', 0.62)},
  'briefs-large-list': LARGE_LIST,
  'briefs-no-search-result': {
    ...SAMPLE_LIST,
    interact: ({fillField, t}) => fillField(t('briefs.search'), 'budget'),
  },
  'briefs-offline': {
    ...SAMPLE_LIST,
    isOnline: false,
    runs: [buildRun({request: RECORDING_REQUEST})],
  },
  'briefs-recording-in-progress': {
    ...SAMPLE_LIST,
    async interact(context) {
      await context.store.recorder.startRecording();
      await emitLevels(context);
    },
  },
  'briefs-recovered-recording': {...SAMPLE_LIST, drafts: [buildDraft()]},
  'briefs-save-failure': {
    ...SAMPLE_LIST,
    prepare: ({services}) =>
      services.storage.setMany.mockRejectedValue(new Error('Disk is full')),
  },
  'briefs-row-statuses': {
    ...SAMPLE_LIST,
    ...showProgress('uploading', 0.35),
    runs: [
      buildRun({
        id: 'waiting',
        status: 'waiting',
        request: {
          kind: 'document',
          sourceType: 'pdf',
          fileName: 'Insurance policy.pdf',
        },
        durationSec: null,
      }),
      buildRun({
        id: 'failed',
        status: 'failed',
        errorCode: 'no_speech',
        request: {fileName: 'Voice memo 14.m4a'},
        durationSec: 42,
      }),
      buildRun({
        id: 'briefing',
        status: 'briefing',
        isSubmitted: true,
        request: {fileName: 'Design review.mp3'},
        durationSec: 3060,
      }),
      buildRun({isSubmitted: true}),
      buildRun({
        id: 'queued',
        isSubmitted: true,
        request: RECORDING_REQUEST,
        durationSec: 420,
      }),
    ],
  },
  'briefs-menu': {
    ...SAMPLE_LIST,
    interact: ({pressControl}) =>
      pressControl('Hiring check-in', 'button', {button: 'right'}),
  },
  'briefs-delete': {
    ...SAMPLE_LIST,
    async interact({pressControl, t}) {
      await pressControl('Hiring check-in', 'button', {button: 'right'});
      await pressControl(t('common.delete'), 'menuitem');
    },
  },
};
