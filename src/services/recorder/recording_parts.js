// A recording's first part is its media file. Each later part is named by its byte offset in the
// joined file, so a join that was cut off can be repeated.
import * as fs from '@dr.pogodin/react-native-fs';
import {
  deletePath,
  files,
  getFilePath,
  getPartsDirectory,
  getPathSize,
} from '../files';
import {FILE_EXTENSION} from './capture';

const COPY_CHUNK_BYTES = 1024 * 1024;

async function listParts(fileName) {
  const directory = getPartsDirectory(fileName);
  const names = (await fs.exists(directory)) ? await fs.readdir(directory) : [];
  return names
    .map(name => ({path: `${directory}/${name}`, offset: parseInt(name, 10)}))
    .sort((first, second) => first.offset - second.offset);
}

/** The previous part must be closed, since its size sets the new offset. */
export async function prepareNextPartPath(fileName) {
  const lastPart = (await listParts(fileName)).at(-1);
  const offset = lastPart
    ? lastPart.offset + (await getPathSize(lastPart.path))
    : ((await files.getSize(fileName)) ?? 0);
  const directory = getPartsDirectory(fileName);
  await fs.mkdir(directory);
  return `${directory}/${offset}.${FILE_EXTENSION}`;
}

async function copyPart({path, offset}, destinationPath) {
  const size = await getPathSize(path);
  for (let start = 0; start < size; start += COPY_CHUNK_BYTES) {
    const chunk = await fs.read(path, COPY_CHUNK_BYTES, start, 'base64');
    await fs.write(destinationPath, chunk, offset + start, 'base64');
  }
}

export async function joinParts(fileName) {
  for (const part of await listParts(fileName)) {
    await copyPart(part, getFilePath(fileName));
    await fs.unlink(part.path);
  }
  await deletePath(getPartsDirectory(fileName));
}
