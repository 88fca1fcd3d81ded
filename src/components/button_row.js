import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Buttons side by side, which wrap onto their own lines when their titles do not fit. */
export default function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, minWidth: '47.5%', maxWidth: '100%'},
});
