import {Platform} from 'react-native';
import {unavailableBilling} from '../utils/unavailable_billing';
import {appState} from './app_state';
import {createBackgroundTasks} from './background_tasks';
import DatePicker from './date_picker';
import {pickFile} from './file_picker';
import {files} from './files';
import {keychain} from './keychain';
import {locale} from './locale';
import Menu from './menu';
import {network} from './network';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {pickPhotos} from './photo_picker';
import {createPlayer} from './player';
import {createRecorder} from './recorder';
import {sharing} from './sharing';
import {createStorage} from './storage';
import SystemIcon from './system_icon';
import {textRecognizer} from './text_recognizer';

export function createNativeServices({apiUrl}) {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch,
    WebSocket,
    storage: createStorage(),
    keychain,
    network,
    appState,
    locale,
    files,
    recorder: createRecorder(),
    player: createPlayer(),
    permissions,
    pickers: {pickFile, pickPhotos},
    textRecognizer,
    sharing,
    notifications,
    backgroundTasks: createBackgroundTasks(),
    billing: unavailableBilling,
    components: {
      Menu,
      DatePicker,
      SystemIcon: Platform.OS === 'ios' ? SystemIcon : undefined,
    },
  };
}
