import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/text';
import TextInput from '../../components/text_input';
import {useLayoutDirection} from '../../i18n/direction';
import {createThemedStyles, radii, spacing} from '../../theme';
import {CODE_LENGTH, normalizeCode} from '../../utils/sign_in_input';

/** One box per digit, under a single transparent input so that paste and autofill work. */
export default function CodeField({code, onChange, error}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const direction = useLayoutDirection();

  function changeText(text) {
    // Typing or pasting after a complete code starts a new one.
    const isAppended =
      code.length === CODE_LENGTH &&
      text.length > CODE_LENGTH &&
      text.startsWith(code);
    const newCode = normalizeCode(isAppended ? text.slice(CODE_LENGTH) : text);
    if (newCode !== code) {
      onChange(newCode);
    }
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {t('signIn.codeLabel')}
      </Text>
      <View>
        <View
          aria-hidden
          style={[styles.boxes, direction === 'rtl' && styles.reversed]}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.activeBox,
                error && styles.invalidBox,
              ]}>
              <Text
                variant="bodyStrong"
                maxFontSizeMultiplier={1.4}
                style={styles.digit}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('signIn.codeLabel')}
          value={code}
          onChangeText={changeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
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
  boxes: {flexDirection: 'row', gap: spacing.sm},
  // Digits read left to right in every language.
  reversed: {flexDirection: 'row-reverse'},
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: {borderWidth: 2, borderColor: colors.accent},
  invalidBox: {borderColor: colors.danger},
  digit: {fontSize: 24, lineHeight: 30},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {color: 'transparent', opacity: 0.02},
}));
