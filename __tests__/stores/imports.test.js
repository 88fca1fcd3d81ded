import {startStore} from '../../test/store_setup';

test.each([
  ['audio', {name: 'notes.pdf', size: 10}, 'unsupported_type'],
  ['audio', {name: 'call.flac', size: 10}, 'unsupported_type'],
  ['audio', {name: 'call.MP3', size: 501 * 2 ** 20}, 'file_too_large'],
  ['audio', {name: 'call.wav', size: 0}, 'no_speech'],
  ['document', {name: 'lease.doc', size: 10}, 'legacy_format'],
  ['document', {name: 'lease.pdf', size: 26 * 2 ** 20}, 'file_too_large'],
])('picking %s %j is refused with %s', async (category, pickedFile, code) => {
  const {imports, services} = await startStore();
  services.pickers.pickFile.mockResolvedValue(pickedFile);

  await expect(imports.pickFile(category)).rejects.toMatchObject({code});
});

test('photos are sent as the text of each page', async () => {
  const {imports, runs, services} = await startStore();
  services.textRecognizer.recognizeText.mockImplementation(
    async uri => `Text of ${uri}`,
  );

  const runId = await imports.importPhotos(['first.jpg', 'second.jpg']);

  expect(runs.getRun(runId).request.pageTexts).toEqual([
    'Text of first.jpg',
    'Text of second.jpg',
  ]);
});
