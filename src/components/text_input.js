import {TextInput as NativeTextInput} from 'react-native';
import {useLayoutDirection} from '../i18n/direction';
import {createThemedStyles, sizes, typography, useTheme} from '../theme';

/** A borderless input in the theme's font and colours. The parent draws its frame. */
export default function TextInput({style, ...inputProps}) {
  const {colors, colorScheme, bodyFontFamily} = useTheme();
  const styles = useStyles();
  const direction = useLayoutDirection();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[
        styles.input,
        {fontFamily: bodyFontFamily},
        direction === 'rtl' && styles.rightToLeft,
        style,
      ]}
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
  // Unlike Text, an empty input does not follow the layout direction.
  rightToLeft: {textAlign: 'right'},
}));
