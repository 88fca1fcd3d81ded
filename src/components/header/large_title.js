import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../theme';
import Text from '../text';

/** The header of a tab's root screen. `children` sit at the end of the title's line. */
export default function LargeTitle({title, children}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {marginTop: insets.top + spacing.lg}]}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: {flexShrink: 1, paddingTop: spacing.xs},
});
