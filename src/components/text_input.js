import {TextInput as NativeTextInput} from 'react-native';
import {createThemedStyles, sizes, typography, useTheme} from '../theme';

/** A borderless input in the theme's font and colours. The parent draws its frame. */
export default function TextInput({style, ...inputProps}) {
  const {colors, colorScheme, bodyFontFamily} = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[styles.input, {fontFamily: bodyFontFamily}, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
