import {screen} from '@testing-library/react-native';
import {buildBrief} from '../../test/records';
import {pressControl, renderApp} from '../../test/render_app';

test('a storage failure at launch can be retried without losing briefs', async () => {
  await renderApp({
    briefs: [buildBrief()],
    prepare: ({services}) =>
      services.storage.getAllKeys.mockRejectedValueOnce(
        new Error('Storage is locked'),
      ),
  });

  await pressControl('Retry');

  expect(screen.getByText('Spring launch plan')).toBeOnTheScreen();
});

test('a render error is explained and leaves the store running', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  const {store} = await renderApp({
    path: '/briefs/brief-1',
    briefs: [buildBrief({content: null})],
  });

  consoleError.mockRestore();
  expect(screen.getByText(/This screen could not be shown/)).toBeOnTheScreen();
  expect(store.isReady).toBe(true);
});

test('a failed write is shown', async () => {
  await renderApp({
    prepare: ({services}) =>
      services.storage.setMany.mockRejectedValue(new Error('Disk is full')),
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
});

test('a wide window keeps the list beside the open brief', async () => {
  await renderApp({briefs: [buildBrief()], windowWidth: 1280});

  await pressControl(/Spring launch plan/);

  expect(
    screen.getByRole('button', {name: /Spring launch plan/, selected: true}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Choose a brief')).toBeNull();
});
