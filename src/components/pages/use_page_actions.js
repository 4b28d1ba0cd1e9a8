import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';

// The menu of one page. Its moves are the alternative to dragging.
export function usePageActions(editor, pageId, pageIndex) {
  const {t} = useTranslation();
  const {feedback} = useStore();
  const lastIndex = editor.pages.length - 1;

  function createMoveAction(id, title, icon, toIndex) {
    return {
      id,
      title,
      icon,
      isDisabled: toIndex === pageIndex || toIndex < 0 || toIndex > lastIndex,
      onSelect: () => editor.movePage(pageId, toIndex),
    };
  }

  function confirmDeletion() {
    return feedback.requestConfirmation({
      title: t('pagePanel.deleteTitle', {number: pageIndex + 1}),
      message: t('pagePanel.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  async function deletePage() {
    // editor.deletePage refuses the only page, so there is nothing to confirm.
    if (!editor.can_delete_page || (await confirmDeletion())) {
      editor.deletePage(pageId);
    }
  }

  return [
    {
      id: 'add',
      title: t('pagePanel.addPageAfter'),
      icon: 'addPage',
      onSelect: () => editor.addPage(pageIndex),
    },
    {
      id: 'duplicate',
      title: t('common.duplicate'),
      icon: 'duplicate',
      onSelect: () => editor.duplicatePage(pageId),
    },
    createMoveAction('first', t('pagePanel.moveFirst'), 'moveUp', 0),
    createMoveAction('up', t('pagePanel.moveUp'), 'chevronUp', pageIndex - 1),
    createMoveAction(
      'down',
      t('pagePanel.moveDown'),
      'chevronDown',
      pageIndex + 1,
    ),
    createMoveAction('last', t('pagePanel.moveLast'), 'moveDown', lastIndex),
    {
      id: 'delete',
      title: t('common.delete'),
      icon: 'delete',
      isDestructive: true,
      onSelect: deletePage,
    },
  ];
}
