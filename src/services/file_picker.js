import {moveFile, stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {prepareFilePath} from './files';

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

async function keepCopy(uri, fileName) {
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

export async function pickFile(kind) {
  try {
    const [{uri, name, size}] = await pick({type: FILE_TYPES[kind]});
    return {
      name: name ?? '',
      size,
      modifiedAt: await readModifiedAt(uri),
      keepCopy: fileName => keepCopy(uri, fileName),
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
