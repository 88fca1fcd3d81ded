import {Children} from 'react';
import {Text as NativeText, Platform, StyleSheet} from 'react-native';
import {getTypeStyle, useTheme} from '../theme';

// Titles grow less than body text, as they do in the system's own type scales.
const MAX_FONT_SCALES = {
  display: 1.3,
  title: 1.4,
  subtitle: 1.5,
  heading: 1.7,
  timer: 1,
};

function extractText(children) {
  return Children.toArray(children)
    .map(child => (child.props ? extractText(child.props.children) : child))
    .join('');
}

/** `variant` is a key of `typography` and `color` a palette key. */
export default function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  children,
  ...textProps
}) {
  const {colors, bodyFontFamily} = useTheme();
  const typeStyle = getTypeStyle(variant, extractText(children));
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        {color: colors[color], fontFamily: bodyFontFamily},
        typeStyle,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}>
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // iOS mirrors only an explicit alignment in a right-to-left layout.
  text: {textAlign: Platform.select({ios: 'left'})},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
