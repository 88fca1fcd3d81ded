import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import Text from '../text';

/** A title over a line of details, after the `leading` icon or avatar. */
export default function SummaryCell({leading, title, details, style}) {
  return (
    <View style={[styles.cell, style]}>
      {leading}
      <View style={styles.content}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  content: {flex: 1, alignItems: 'flex-start'},
  title: {maxWidth: '100%'},
});
