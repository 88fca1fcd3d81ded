import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import Button from '../button';
import Chip from '../chip';
import DateTimeField from '../date_time_field';
import Sheet, {useCloseSheet} from './sheet';

/**
 * Resolves with a Date, or null when the user picks `removeLabel`.
 * `presets` is [{label, value}]; pressing one resolves with its value.
 */
export default function DateTimeSheet({
  title,
  message,
  mode = 'date',
  initialValue,
  maximumDate,
  presets,
  confirmLabel,
  removeLabel,
}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title} message={message} enableGesturesInScrollView={false}>
      {presets && (
        <View style={styles.presets}>
          {presets.map(preset => (
            <Chip
              key={preset.label}
              label={preset.label}
              color="text"
              onPress={() => closeSheet(preset.value)}
            />
          ))}
        </View>
      )}
      <DateTimeField
        mode={mode}
        value={value}
        maximumDate={maximumDate}
        onChange={setValue}
      />
      <Button
        title={confirmLabel ?? t('common.save')}
        onPress={() => closeSheet(value)}
      />
      {removeLabel && (
        <Button
          title={removeLabel}
          variant="plain"
          onPress={() => closeSheet(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
