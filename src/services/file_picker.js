import {CachesDirectoryPath, moveFile, stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {deletePath, prepareFilePath} from './files';
import {presentPicker} from './picker_presentation';

const PICKED_FILE_PATH = `${CachesDirectoryPath}/picked_file`;

const FILE_TYPES = {
  // Both systems class WebM as video.
  audio: [
    types.audio,
    Platform.select({ios: 'org.webmproject.webm', android: 'video/webm'}),
  ],
  document: [types.pdf, types.docx, types.plainText],
};

/** Null for most Android content URIs, which have no path to examine. */
function readModifiedAt(uri) {
  return stat(decodeURIComponent(uri)).then(
    ({mtime}) => mtime.toISOString(),
    () => null,
  );
}

async function copyContentUri(uri, fileName) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  // `keepLocalCopy` resolves on failure too.
  if (copy.status !== 'success') {
    throw new Error(`Copy to fileName=${fileName} failed: ${copy.copyError}`);
  }
  await moveFile(
    decodeURIComponent(copy.localUri),
    await prepareFilePath(fileName),
  );
}

/** Returns `keepCopy(fileName)`, which puts the file at `uri` in the media directory. */
async function retainPickedFile(uri) {
  if (Platform.OS === 'android') {
    return fileName => copyContentUri(uri, fileName);
  }
  // iOS deletes its temporary copy after about a minute, even while the user is setting the date.
  await deletePath(PICKED_FILE_PATH);
  await moveFile(decodeURIComponent(uri), PICKED_FILE_PATH);
  return async fileName =>
    moveFile(PICKED_FILE_PATH, await prepareFilePath(fileName));
}

export async function pickFile(kind) {
  try {
    const [{uri, name, size}] = await presentPicker(() =>
      pick({type: FILE_TYPES[kind]}),
    );
    return {
      name: name ?? '',
      size,
      modifiedAt: await readModifiedAt(uri),
      keepCopy: await retainPickedFile(uri),
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
