import Clipboard from '@react-native-clipboard/clipboard';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {sharing} from '../../src/services/sharing';
import * as fs from '../../test/native_mocks/file_system';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native_mocks/file_system'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-share', () => ({open: jest.fn()}));

beforeEach(() => {
  fs.resetFileSystem();
  generatePDF.mockImplementation(async ({html}) => {
    fs.contents.set('/temporary/1.pdf', html);
    return {filePath: '/temporary/1.pdf'};
  });
});

test('text is shared without treating a dismissal as a failure', async () => {
  await sharing.shareText({title: 'Launch', text: 'Summary'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    message: 'Summary',
    failOnCancel: false,
  });
});

test('text is copied to the clipboard', async () => {
  await sharing.copyText('Summary');

  expect(Clipboard.setString).toHaveBeenCalledWith('Summary');
});

test.each([
  ['Launch plan', 'Launch%20plan.pdf'],
  ['../Q1: 50% #2?', 'Q1%2050%202.pdf'],
  ['会議', '%E4%BC%9A%E8%AD%B0.pdf'],
  ['///', 'Afterword.pdf'],
])('the PDF titled %s is shared as %s', async (title, fileName) => {
  await sharing.sharePdf({title, html: '<p>Summary</p>'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: `file:///caches/export/${fileName}`,
    type: 'application/pdf',
  });
});

test('a second export with the same title replaces the first', async () => {
  await sharing.sharePdf({title: 'Launch', html: 'first'});
  await sharing.sharePdf({title: 'Launch', html: 'second'});

  expect([...fs.contents.values()]).toEqual(['second']);
});
