import {registerSheet} from 'react-native-actions-sheet';
import {ThemeProvider} from '../../theme';
import BriefLineSheet from './brief_line';
import ConfirmSheet from './confirm';
import DateTimeSheet from './date_time';
import DocumentSourceSheet from './document_source';
import ImportErrorSheet from './import_error';
import LanguagePickerSheet from './language_picker';
import MeetingDateSheet from './meeting_date';
import NewTaskSheet from './new_task';
import OwnerSheet from './owner';
import PhotoPagesSheet from './photo_pages';
import SessionPickerSheet from './session_picker';
import SpeakerSheet from './speaker';
import TaskSheet from './task';
import TextPromptSheet from './text_prompt';

const SHEETS = {
  briefLine: BriefLineSheet,
  confirm: ConfirmSheet,
  dateTime: DateTimeSheet,
  documentSource: DocumentSourceSheet,
  importError: ImportErrorSheet,
  languagePicker: LanguagePickerSheet,
  meetingDate: MeetingDateSheet,
  newTask: NewTaskSheet,
  owner: OwnerSheet,
  photoPages: PhotoPagesSheet,
  sessionPicker: SessionPickerSheet,
  speaker: SpeakerSheet,
  task: TaskSheet,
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
