import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme';

/** Limits a screen to a readable width. */
export function renderScreenLayout({children}) {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
  },
});
