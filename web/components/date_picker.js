import Calendar from './calendar';
import TimeInput from './time_input';

export default function DatePicker({mode, ...pickerProps}) {
  return mode === 'time' ? (
    <TimeInput {...pickerProps} />
  ) : (
    <Calendar {...pickerProps} />
  );
}
