import {AppState} from 'react-native';
import {appState} from '../../src/services/app_state';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('state=%s is reported as isActive=%s', (state, isActive) => {
  const listener = jest.fn();
  appState.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(isActive);
});
