// Defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/screens/App';
import {createNativeServices} from './src/services';
import {registerNotificationHandlers} from './src/services/notifications';
import {createRootStore} from './src/stores/Root';

// Babel inlines API_URL, and refuses a release build without it.
const services = createNativeServices({
  apiUrl: process.env.API_URL ?? 'http://localhost:8000',
});

// Android unmounts the app with its activity, while a recording or an upload goes on.
const store = createRootStore(services);

function PhoneApp() {
  return (
    <App services={services} createStore={() => store} keepsStoreRunning />
  );
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
