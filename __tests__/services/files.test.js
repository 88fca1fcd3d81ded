// eslint-disable-next-line @react-native/no-deep-imports -- pins the body format that readChunk relies on
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import {files, prepareFilePath} from '../../src/services/files';
import * as fs from '../../test/native_mocks/file_system';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native_mocks/file_system'),
);

const DOWNLOAD = {url: 'https://api.test/audio', fileName: 'a.aac'};

function mockDownload(finishDownload) {
  fs.downloadFile.mockImplementation(options => {
    fs.contents.set(options.toFile, 'body');
    return {promise: new Promise(resolve => finishDownload(resolve, options))};
  });
}

beforeEach(fs.resetFileSystem);

test('a missing file has no size', async () => {
  expect(await files.getSize('a.aac')).toBeNull();
});

test('a deleted file is no longer listed', async () => {
  await fs.mkdir('/documents/media');
  fs.contents
    .set('/documents/media/a.aac', 'a')
    .set('/documents/media/b.aac', 'b');

  await files.deleteFile('a.aac');

  expect(await files.listFiles()).toEqual(['b.aac']);
});

test('free space is that of the internal storage', async () => {
  fs.getFSInfo.mockResolvedValue({freeSpace: 10, freeSpaceEx: 99});

  expect(await files.getFreeBytes()).toBe(10);
});

test('a chunk reaches the network layer as the same bytes in a typed array would', async () => {
  fs.contents.set('/documents/media/a.aac', '0123456789');

  const chunk = await files.readChunk('a.aac', 2, 6);

  expect(convertRequestBody(chunk)).toMatchObject(
    convertRequestBody(Uint8Array.from(Buffer.from('2345'))),
  );
});

test('the last chunk has the size of the remaining bytes', async () => {
  fs.contents.set('/documents/media/a.aac', '0123456789');

  expect(await files.readChunk('a.aac', 8, 16)).toMatchObject({size: 2});
});

test('a finished download moves to the media directory', async () => {
  mockDownload(resolve => resolve({statusCode: 200}));

  await files.downloadFile(DOWNLOAD);

  expect([...fs.contents.keys()]).toEqual(['/documents/media/a.aac']);
});

test('an HTTP error rejects with its status and leaves no file', async () => {
  mockDownload(resolve => resolve({statusCode: 401}));

  await expect(files.downloadFile(DOWNLOAD)).rejects.toMatchObject({
    status: 401,
  });
  expect(fs.contents.size).toBe(0);
});

test('a download that iOS only reports as resumable rejects', async () => {
  mockDownload((resolve, {resumable}) => resumable());

  await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow('interrupted');
});

test('the media directory is excluded from iCloud backups', async () => {
  await prepareFilePath('a.aac');

  expect(fs.mkdir).toHaveBeenLastCalledWith('/documents/media', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
