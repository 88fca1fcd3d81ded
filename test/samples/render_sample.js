import {AppError} from '../../src/utils/errors';
import {pressControl, renderApp} from '../render_app';
import {SAMPLE_DEVICE} from '.';

// The fake API would answer an edit with its default record, which replaces the sample.
function keepEditsPending({api}) {
  const error = new AppError('server_unreachable');
  api.putBrief.mockRejectedValue(error);
  api.putTask.mockRejectedValue(error);
}

/** Renders the app at `path` on SAMPLE_DEVICE. `state` overrides its options. */
export function renderSample(path, state) {
  return renderApp({
    ...SAMPLE_DEVICE,
    path,
    prepare: keepEditsPending,
    ...state,
  });
}

export async function selectMenuItem(menuName, itemName) {
  await pressControl(menuName);
  await pressControl(itemName, 'menuitem');
}

/** Returns `{kind, ...requestBody}` for each job that the app has started. */
export function listStartedJobs(api) {
  return api.startJob.mock.calls.map(([{kind}, body]) => ({kind, ...body}));
}
