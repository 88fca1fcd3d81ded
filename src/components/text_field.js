import {useState} from 'react';
import {View} from 'react-native';
import {createThemedStyles, radii, sizes, spacing} from '../theme';
import Text from './text';
import TextInput from './text_input';

export default function TextField({
  label,
  error,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
        {...inputProps}
      />
      {error ? (
        <Text role="alert" variant="callout" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: spacing.sm},
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));
