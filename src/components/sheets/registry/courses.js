import {ImportSheet} from '../import_sheet';
import {LecturePickerSheet} from '../lecture_picker_sheet';

export default {importLink: ImportSheet, lecturePicker: LecturePickerSheet};
