import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../hooks/store_context';
import {useConfirmedAction} from '../hooks/use_confirmed_action';

// Returns a post's menu actions by name. One that the user may not take is false.
export function usePostActions(post, classroom) {
  const {t} = useTranslation();
  const {account, classrooms, feedback} = useStore();
  const {clipboard} = useServices();
  const runIfConfirmed = useConfirmedAction();
  const isAuthor = post.authorUid === account.uid;
  const isOwner = classroom.role === 'owner';

  function createAction({id, title, icon, dialogOptions}, task) {
    return (
      classrooms.isActionAllowed(id, post.id) && {
        id,
        title,
        icon,
        isDestructive: true,
        onSelect: () =>
          runIfConfirmed({...dialogOptions, confirmLabel: title}, task),
      }
    );
  }

  async function reportPost() {
    await classrooms.reportPost(post);
    feedback.showToast(t('feed.reported'));
  }

  return {
    copyAction: post.text !== '' && {
      id: 'copy',
      title: t('common.copy'),
      icon: 'copy',
      onSelect: () => clipboard.writeText(post.text),
    },
    reportAction:
      !isAuthor &&
      !isOwner &&
      createAction(
        {
          id: 'reportPost',
          title: t('feed.report'),
          icon: 'report',
          dialogOptions: {
            title: t('feed.reportTitle'),
            message: t('feed.reportMessage'),
          },
        },
        reportPost,
      ),
    blockAction:
      !isAuthor &&
      createAction(
        {
          id: 'blockAuthor',
          title: t('feed.block'),
          icon: 'block',
          dialogOptions: {
            title: t('feed.blockTitle', {name: post.authorName}),
            message: t('feed.blockMessage'),
          },
        },
        () => classrooms.blockAuthor(post),
      ),
    deleteAction:
      (isAuthor || isOwner) &&
      createAction(
        {
          id: 'deletePost',
          title: t('common.delete'),
          icon: 'delete',
          dialogOptions: {title: t('feed.deleteTitle')},
        },
        () => classrooms.deletePost(post),
      ),
  };
}
