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

/** Returns a function that unmounts the app, which stops its store. */
export function mountApp(appProps) {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  const root = createRoot(document.getElementById('root'));
  root.render(<Page {...appProps} />);
  return () => root.unmount();
}

const styles = StyleSheet.create({
  page: {flex: 1},
});
