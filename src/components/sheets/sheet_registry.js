import {registerSheet} from 'react-native-actions-sheet';
import {ChoiceSheet} from './choice_sheet';
import {NameSheet} from './name_sheet';
import editor from './registry/editor';
import elements from './registry/elements';
import playback from './registry/playback';
import library from './registry/library';
import courses from './registry/courses';
import backup from './registry/backup';
import classroom from './registry/classroom';
import account from './registry/account';
import render from './registry/render';

const SHEETS = {
  choice: ChoiceSheet,
  name: NameSheet,
  ...editor,
  ...elements,
  ...playback,
  ...library,
  ...courses,
  ...backup,
  ...classroom,
  ...account,
  ...render,
};

for (const [sheetId, SheetComponent] of Object.entries(SHEETS)) {
  registerSheet(sheetId, SheetComponent);
}
