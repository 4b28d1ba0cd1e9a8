import {CoverColorSheet} from '../cover_color_sheet';
import {FolderPickerSheet} from '../folder_picker_sheet';
import {NotePickerSheet} from '../note_picker_sheet';
import {NotebookPickerSheet} from '../notebook_picker_sheet';

export default {
  coverColor: CoverColorSheet,
  folderPicker: FolderPickerSheet,
  notebookPicker: NotebookPickerSheet,
  notePicker: NotePickerSheet,
};
