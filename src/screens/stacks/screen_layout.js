import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme';

/** Limits a screen to a readable width, and remounts it when its route names another record. */
export function renderScreenLayout({route, children}) {
  return (
    <View
      key={route.params?.briefId ?? route.params?.runId}
      style={styles.column}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
  },
});
