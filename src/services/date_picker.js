import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';

function InlinePicker({
  mode,
  value,
  maximumDate,
  locale,
  colorScheme,
  accentColor,
  onChange,
}) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

// The library's component resets the open dialog whenever a callback changes.
function DialogPicker({mode, value, maximumDate, onChange, onDismiss}) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (event, date) => onChange(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export default function DatePicker(props) {
  return Platform.OS === 'ios' ? (
    <InlinePicker {...props} />
  ) : (
    <DialogPicker {...props} />
  );
}
