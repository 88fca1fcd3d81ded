import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import Text from './text';

export default function SectionLabel({style, ...textProps}) {
  return (
    <Text
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
