import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme';
import IconTile from './icon_tile';
import Text from './text';

/**
 * A centred explanation of an empty or failed state. `children` are its actions.
 * `isFlush` removes the side padding, for a parent that has its own.
 */
export default function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  isFlush,
  style,
  children,
}) {
  return (
    <View style={[styles.container, isFlush && styles.flush, style]}>
      <View style={styles.illustration}>
        {illustration ?? <IconTile icon={icon} tone={tone} size={64} />}
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    padding: spacing.gutter,
  },
  flush: {paddingHorizontal: 0},
  illustration: {alignItems: 'center', marginBottom: spacing.xl},
  message: {marginTop: spacing.sm, paddingHorizontal: spacing.md},
  actions: {gap: spacing.md, marginTop: spacing.xl},
});
