import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../theme';

// Keeps a focused field's error and submit button above the keyboard too.
const KEYBOARD_OFFSET = 140;

/** A stack screen's scrolling column. `footer` sits at the bottom while there is room. */
export default function ScrollScreen({footer, children}) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        {paddingBottom: insets.bottom + spacing.lg},
      ]}>
      <View style={styles.content}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  content: {flexGrow: 1, gap: spacing.md},
  footer: {gap: spacing.md, marginTop: spacing.xl},
});
