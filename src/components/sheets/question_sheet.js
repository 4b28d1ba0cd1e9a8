import {useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Composer} from '../classrooms/composer';
import {useStore} from '../hooks/store_context';
import {useCloseWithNote} from '../timestamps/use_close_with_note';
import {Sheet, useCloseSheet} from './sheet';

const MIN_WINDOW_HEIGHT_FOR_TALL_INPUT = 500;

// A classroom's composer, outside its feed. Closing the sheet keeps the draft.
export function QuestionSheet({payload: {classroom, draft}}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const {height} = useWindowDimensions();
  const closeSheet = useCloseSheet();
  useCloseWithNote();

  function handlePosted() {
    closeSheet();
    feedback.showToast(t('composer.sent', {name: classroom.name}));
  }

  return (
    <Sheet title={classroom.name} isScrollable={false}>
      <Composer
        autoFocus
        minLineCount={height < MIN_WINDOW_HEIGHT_FOR_TALL_INPUT ? 2 : 5}
        draft={draft}
        onPosted={handlePosted}
      />
    </Sheet>
  );
}
