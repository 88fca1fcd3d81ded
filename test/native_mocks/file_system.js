// An in-memory @dr.pogodin/react-native-fs that rejects what the iOS module rejects.
import path from 'node:path';

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';

/** Maps each file's path to its text. */
export const contents = new Map();
const directories = new Set();

export function resetFileSystem() {
  contents.clear();
  directories.clear();
  directories.add(CachesDirectoryPath);
}

function toPath(uri) {
  return uri.replace(/^file:\/\//, '');
}

function readContent(uri) {
  if (!contents.has(toPath(uri))) {
    throw new Error(`ENOENT: path=${uri}`);
  }
  return contents.get(toPath(uri));
}

function listPaths(directory) {
  return [...contents.keys()].filter(key => path.dirname(key) === directory);
}

export const mkdir = jest.fn(async directory => directories.add(directory));

export const exists = async target =>
  contents.has(target) || directories.has(target);

export const readdir = async directory =>
  listPaths(directory).map(key => path.basename(key));

export const stat = async uri => ({
  size: readContent(uri).length,
  mtime: new Date('2027-03-03T10:00:00Z'),
});

export const read = async (uri, length, position, encoding) =>
  Buffer.from(readContent(uri).slice(position, position + length)).toString(
    encoding,
  );

export const write = jest.fn(async (target, data, position, encoding) => {
  const content = contents.get(target) ?? '';
  const text = Buffer.from(data, encoding).toString();
  contents.set(
    target,
    content.slice(0, position) + text + content.slice(position + text.length),
  );
});

export async function unlink(target) {
  [target, ...listPaths(target)].forEach(key => contents.delete(key));
  directories.delete(target);
}

export async function moveFile(source, destination) {
  if (
    contents.has(destination) ||
    !directories.has(path.dirname(destination))
  ) {
    throw new Error(`Cannot move to destination=${destination}`);
  }
  contents.set(destination, readContent(source));
  contents.delete(toPath(source));
}

export const downloadFile = jest.fn();
export const getFSInfo = jest.fn();
