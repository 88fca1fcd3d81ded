import {registerSheet} from 'react-native-actions-sheet';
import {ThemeProvider} from '../../theme';
import ConfirmSheet from './confirm';
import DateTimeSheet from './date_time';
import DocumentSourceSheet from './document_source';
import ImportErrorSheet from './import_error';
import LanguagePickerSheet from './language_picker';
import MeetingDateSheet from './meeting_date';
import PhotoPagesSheet from './photo_pages';
import TextPromptSheet from './text_prompt';

const SHEETS = {
  confirm: ConfirmSheet,
  dateTime: DateTimeSheet,
  documentSource: DocumentSourceSheet,
  importError: ImportErrorSheet,
  languagePicker: LanguagePickerSheet,
  meetingDate: MeetingDateSheet,
  photoPages: PhotoPagesSheet,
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
