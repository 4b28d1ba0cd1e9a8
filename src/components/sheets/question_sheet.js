import {useTranslation} from 'react-i18next';
import {Composer} from '../classrooms/composer';
import {useStore} from '../hooks/store_context';
import {Sheet, useCloseSheet} from './sheet';

// A classroom's composer, outside its feed. Closing the sheet keeps the draft.
export function QuestionSheet({payload: {classroom, draft}}) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const closeSheet = useCloseSheet();

  function handlePosted() {
    closeSheet();
    feedback.showToast(t('composer.sent', {name: classroom.name}));
  }

  return (
    <Sheet title={classroom.name} isScrollable={false}>
      <Composer autoFocus draft={draft} onPosted={handlePosted} />
    </Sheet>
  );
}
