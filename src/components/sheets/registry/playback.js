import {NoteTimestampsSheet} from '../note_timestamps_sheet';
import {TimestampSheet} from '../timestamp_sheet';

export default {
  noteTimestamps: NoteTimestampsSheet,
  timestamp: TimestampSheet,
};
