// Defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/screens/App';
import {createNativeServices} from './src/services';
import {registerNotificationHandlers} from './src/services/notifications';

// Babel inlines API_URL, and refuses a release build without it.
const services = createNativeServices({
  apiUrl: process.env.API_URL ?? 'http://localhost:8000',
});

function PhoneApp() {
  return <App services={services} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
