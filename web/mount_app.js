import {observer} from 'mobx-react';
import {createRoot} from 'react-dom/client';
import {StyleSheet, View} from 'react-native';
import i18next from '../src/i18n';
import App from '../src/screens/App';
import {writingDirection} from './services/locale';

// react-native-web takes the direction of start and end styles from `dir`.
const Page = observer(appProps => (
  <View dir={writingDirection.get()} style={styles.page}>
    <App {...appProps} />
  </View>
));

export function mountApp(appProps) {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  createRoot(document.getElementById('root')).render(<Page {...appProps} />);
}

const styles = StyleSheet.create({
  page: {flex: 1},
});
