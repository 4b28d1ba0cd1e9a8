import {useTranslation} from 'react-i18next';
import {useAskInClassroom} from '../classrooms/use_ask_in_classroom';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';

// Returns getChipActions(chip), the long-press menu of a row in the note's timestamp list.
// onLeave is called before an action that opens another sheet or screen.
export function useChipActions(onLeave) {
  const {t} = useTranslation();
  const {chips} = useStore().playback;
  const askInClassroom = useAskInClassroom();

  return chip => [
    {
      id: 'edit',
      title: t('common.edit'),
      icon: 'edit',
      onSelect() {
        onLeave?.();
        return showSheet('timestamp', {pageId: chip.page_id, chip});
      },
    },
    {
      id: 'ask',
      title: t('timestamps.askInClassroom'),
      icon: 'post',
      onSelect() {
        onLeave?.();
        return askInClassroom(chip.payload);
      },
    },
    {
      id: 'delete',
      title: t('common.delete'),
      icon: 'delete',
      isDestructive: true,
      onSelect: () => chips.deleteChip(chip.page_id, chip.id),
    },
  ];
}
