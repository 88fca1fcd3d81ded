import {lightFormat} from 'date-fns/lightFormat';
import {set} from 'date-fns/set';
import {useTranslation} from 'react-i18next';
import {spacing, typography, useTheme} from '../../src/theme';

const INPUT_STYLE = {
  padding: spacing.lg,
  border: 0,
  background: 'none',
  fontFamily: 'inherit',
  fontSize: typography.display.fontSize,
};

export default function TimeInput({value, onChange}) {
  const {t} = useTranslation();
  const {colors, colorScheme} = useTheme();

  function handleChange({target}) {
    // The value is empty while the hours or the minutes are cleared.
    if (target.value) {
      const [hours, minutes] = target.value.split(':').map(Number);
      onChange(set(value, {hours, minutes}));
    }
  }

  return (
    <input
      type="time"
      aria-label={t('browser.time')}
      defaultValue={lightFormat(value, 'HH:mm')}
      style={{...INPUT_STYLE, color: colors.text, colorScheme}}
      onChange={handleChange}
    />
  );
}
