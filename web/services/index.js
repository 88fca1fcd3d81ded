import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {unavailableBilling} from '../../src/utils/unavailable_billing';
import DatePicker from '../components/date_picker';
import Menu from '../components/menu';
import {files} from './files';
import {keychain} from './keychain';
import {locale} from './locale';
import {notifications} from './notifications';
import {appState, network} from './page_events';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {player} from './player';
import {createRecorder, openMicrophone} from './recorder';
import {sharing} from './sharing';
import {textRecognizer} from './text_recognizer';

export function createBrowserServices() {
  return {
    apiUrl: document.querySelector('meta[name="api-url"]').content,
    fetch: window.fetch.bind(window),
    WebSocket,
    bodyFontFamily: 'Inter Variable, System',
    storage: createAsyncStorage('afterword'),
    keychain,
    network,
    appState,
    locale,
    files,
    recorder: createRecorder(openMicrophone),
    player,
    permissions,
    pickers,
    textRecognizer,
    sharing,
    notifications,
    // A hidden tab keeps its requests running without asking.
    backgroundTasks: {runInBackground: (notification, runTask) => runTask()},
    billing: unavailableBilling,
    components: {Menu, DatePicker},
  };
}
