import {registerSheet} from 'react-native-actions-sheet';
import {ThemeProvider} from '../../theme';
import ConfirmSheet from './confirm';
import DateTimeSheet from './date_time';
import LanguagePickerSheet from './language_picker';
import TextPromptSheet from './text_prompt';

const SHEETS = {
  confirm: ConfirmSheet,
  dateTime: DateTimeSheet,
  languagePicker: LanguagePickerSheet,
  textPrompt: TextPromptSheet,
};

/** Registers SHEETS for openSheet. The `colorScheme` prop overrides the theme of any sheet. */
export function registerSheets() {
  Object.entries(SHEETS).forEach(([name, SheetComponent]) => {
    registerSheet(name, ({payload: {colorScheme, ...props}}) => (
      <ThemeProvider colorScheme={colorScheme}>
        <SheetComponent {...props} />
      </ThemeProvider>
    ));
  });
}
