import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import App from '../src/screens/App';
import {linking} from '../src/screens/stacks/linking';
import {createRootStore} from '../src/stores/Root';
import {createFakeEnvironment} from './fake_environment';
import './store_setup';

const URL_PREFIX = 'https://app.test';
const TRANSITION_DURATION_MS = 300;

/** Lets pending promises, screen transitions and sheet animations finish. */
export async function finishTransitions() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

/** Presses the last control with this name, which is the one in the topmost sheet. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await finishTransitions();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await finishTransitions();
}

/**
 * Renders the whole app at `path` on a device from createFakeEnvironment(state).
 * `prepare({services, api})` scripts the fakes before the launch.
 */
export async function renderApp({
  path = '/',
  windowWidth = 390,
  isCompanion,
  prepare,
  ...state
} = {}) {
  Dimensions.set({
    window: {width: windowWidth, height: 844, scale: 3, fontScale: 1},
  });
  const {services, api} = createFakeEnvironment(state);
  prepare?.({services, api});
  const store = createRootStore(services, api);
  render(
    <App
      services={services}
      isCompanion={isCompanion}
      createStore={() => store}
      linking={{
        ...linking,
        prefixes: [URL_PREFIX],
        getInitialURL: () => `${URL_PREFIX}${path}`,
      }}
    />,
  );
  await finishTransitions();
  return {store, services, api};
}
