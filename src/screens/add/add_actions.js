import {useNavigation} from '@react-navigation/native';
import {useStore} from '../../components/app_context';
import {openSheet} from '../../components/sheets/sheet';
import {getErrorCode} from '../../utils/errors';

async function importAudio(imports) {
  const pickedFile = await imports.pickFile('audio');
  return pickedFile && openSheet('meetingDate', {pickedFile});
}

async function importDocument(imports) {
  const source = await openSheet('documentSource');
  if (source === 'file') {
    const pickedFile = await imports.pickFile('document');
    return pickedFile && imports.importDocument(pickedFile);
  }
  const uris = source ? await imports.pickPhotos(source) : [];
  return uris.length > 0
    ? openSheet('photoPages', {source, initialUris: uris})
    : null;
}

/** The two flows that lead from a picker to Processing, or to an explanation of what was wrong. */
export function useAddActions() {
  const navigation = useNavigation();
  const {imports, runs} = useStore();

  async function runImport(category, importSource) {
    try {
      const runId = await importSource(imports);
      // The server can refuse the run while its sheet is closing; the Paywall is then already open.
      if (runId && runs.getRun(runId).status !== 'waiting') {
        navigation.navigate('Processing', {runId}, {pop: true});
      }
    } catch (error) {
      const shouldRetry = await openSheet('importError', {
        category,
        errorCode: getErrorCode(error),
      });
      if (shouldRetry) {
        await runImport(category, importSource);
      }
    }
  }

  return {
    uploadAudio: () => runImport('audio', importAudio),
    addDocument: () => runImport('document', importDocument),
  };
}
