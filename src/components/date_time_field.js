import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {formatDate, formatTime} from '../i18n/formatters';
import {spacing, useTheme} from '../theme';
import {useServices} from './app_context';
import Card from './card';
import Row from './cells/row';

/** The system's picker. Android's is a dialog, so there a row shows the value and opens it. */
export default function DateTimeField({mode, value, maximumDate, onChange}) {
  const {t, i18n} = useTranslation();
  const {DatePicker} = useServices().components;
  const {colors, colorScheme} = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const picker = (
    <DatePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      locale={i18n.language}
      colorScheme={colorScheme}
      accentColor={colors.accent}
      onChange={date => {
        setIsDialogOpen(false);
        onChange(date);
      }}
      onDismiss={() => setIsDialogOpen(false)}
    />
  );

  if (Platform.OS !== 'android') {
    return <Card style={styles.inline}>{picker}</Card>;
  }
  return (
    <Card>
      <Row
        icon={mode === 'date' ? 'calendar' : 'clock'}
        title={
          mode === 'date' ? formatDate(value, 'weekdayLong') : formatTime(value)
        }
        value={t('common.edit')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && picker}
    </Card>
  );
}

const styles = StyleSheet.create({
  inline: {alignItems: 'center', padding: spacing.sm},
});
