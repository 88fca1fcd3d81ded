import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPickedFile} from '../../test/fake_services';
import {pressControl, renderApp} from '../../test/render_app';

function renderWithPickedFile(fileFields) {
  return renderApp({
    prepare: ({services}) =>
      services.pickers.pickFile.mockResolvedValue(
        createPickedFile(services.files, fileFields),
      ),
  });
}

const getSubmittedRequest = api => api.startJob.mock.calls[0][1];

test('the meeting date defaults to the date of the file', async () => {
  const modifiedAt = '2027-02-25T14:10:00.000Z';
  const {api} = await renderWithPickedFile({modifiedAt});

  await pressControl('Upload audio');
  await pressControl('Create brief');

  expect(getSubmittedRequest(api).recordedAt).toBe(modifiedAt);
});

test('the picked date and spoken language are submitted', async () => {
  const recordedAt = '2027-01-11T09:00:00.000Z';
  const {api} = await renderWithPickedFile();
  await pressControl('Upload audio');

  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(recordedAt));
  await pressControl(/Spoken language/);
  await pressControl('English', 'radio');
  await pressControl('Create brief');

  expect(getSubmittedRequest(api)).toMatchObject({
    recordedAt,
    sourceLanguage: 'en',
  });
});

test('a second press while the sheet closes does not start another run', async () => {
  const {store} = await renderWithPickedFile();
  await pressControl('Upload audio');

  fireEvent.press(screen.getByRole('button', {name: 'Create brief'}));
  await act(() => jest.advanceTimersByTimeAsync(50));
  await pressControl('Create brief');

  expect(store.runs.briefRuns).toHaveLength(1);
});

test.each([
  [{name: 'slides.pptx'}, 'Afterword cannot read this type of file.'],
  [{size: 2 ** 30}, 'This file is too large.'],
])(
  'the file %j is refused with its reason',
  async (fileFields, expectedMessage) => {
    await renderWithPickedFile(fileFields);

    await pressControl('Upload audio');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('a picked document leads to Processing', async () => {
  await renderWithPickedFile({name: 'Lease.pdf'});

  await pressControl('Add document');
  await pressControl(/Choose a file/);

  expect(screen.getByText('Reading')).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  const {services} = await renderApp();
  services.permissions.statuses.camera = 'denied';

  await pressControl('Add document');
  await pressControl(/Take a photo/);
  await pressControl('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('pages can be added and removed before they are read', async () => {
  const {api, services} = await renderApp();
  services.pickers.pickPhotos
    .mockResolvedValueOnce(['first', 'second'])
    .mockResolvedValueOnce(['third']);
  services.textRecognizer.recognizeText.mockImplementation(
    async uri => `${uri} page`,
  );
  await pressControl('Add document');
  await pressControl(/Choose photos/);

  await pressControl('Add page');
  await pressControl('Remove page 2');
  await pressControl('Create brief');

  expect(getSubmittedRequest(api).pageTexts).toEqual([
    'first page',
    'third page',
  ]);
});
