import {when} from 'mobx';
import {LEVEL_HISTORY_LENGTH} from '../../../src/stores/Recorder';
import {MAX_RECORDING_MS} from '../../../src/utils/limits';

const path = '/record';
const getSpeechLevel = index =>
  Math.sqrt(
    Math.abs(Math.sin(index * 1.7) * (0.62 + 0.36 * Math.sin(index * 0.53))),
  );

/** Fills the level meter, then holds the recorder in that state. */
export async function emitLevels(
  {store, services},
  {durationMs = 768000, getLevel = getSpeechLevel} = {},
) {
  await when(() => store.recorder.isCapturing);
  for (let index = 0; index < LEVEL_HISTORY_LENGTH; index += 1) {
    services.recorder.emitProgress({durationMs, level: getLevel(index)});
  }
  store.recorder.stopMonitoring();
}

function showAfterRecording(interact) {
  return {
    path,
    interact: context => emitLevels(context).then(() => interact(context)),
  };
}

function showPermission(status) {
  return {
    path,
    prepare: ({services}) =>
      services.permissions.getStatus.mockResolvedValue(status),
  };
}

export default {
  'recorder-first-use': showPermission('undetermined'),
  'recorder-permission-denied': showPermission('denied'),
  'recorder-recording': {path, interact: emitLevels},
  'recorder-paused': showAfterRecording(({pressControl, t}) =>
    pressControl(t('recorder.pause')),
  ),
  'recorder-interrupted': showAfterRecording(({store}) =>
    store.recorder.reportInterruption(),
  ),
  'recorder-no-sound': {
    path,
    interact: context =>
      emitLevels(context, {durationMs: 14000, getLevel: () => 0}),
  },
  'recorder-near-cap': {
    path,
    interact: context =>
      emitLevels(context, {durationMs: MAX_RECORDING_MS - 232000}),
  },
  'recorder-storage-full': {
    path,
    prepare: ({services}) => services.files.getFreeBytes.mockResolvedValue(0),
  },
  'recorder-discard': showAfterRecording(({pressControl, t}) =>
    pressControl(t('recorder.discardLabel')),
  ),
  'recorder-language': showAfterRecording(({pressControl, t}) =>
    pressControl(t('recorder.auto')),
  ),
};
