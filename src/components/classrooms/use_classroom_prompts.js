import {useTranslation} from 'react-i18next';
import {useRequireAccount} from '../account/use_require_account';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';

// Each prompt asks for sign-in if necessary, and resolves to the classroom or, if cancelled, undefined.
export function useClassroomPrompts() {
  const {t} = useTranslation();
  const {classrooms} = useStore();
  const requireAccount = useRequireAccount();

  async function showPrompt(payload) {
    return (await requireAccount()) ? showSheet('name', payload) : undefined;
  }

  return {
    promptToCreate: () =>
      showPrompt({
        title: t('classrooms.create'),
        label: t('classrooms.name'),
        submitLabel: t('common.create'),
        onSubmit: classrooms.createClassroom,
      }),
    promptToJoin: () =>
      showPrompt({
        title: t('classrooms.joinWithCode'),
        label: t('members.inviteCode'),
        submitLabel: t('classrooms.join'),
        inputProps: {
          hint: t('classrooms.codeHint'),
          autoCapitalize: 'characters',
          autoComplete: 'off',
          autoCorrect: false,
        },
        onSubmit: classrooms.joinClassroom,
      }),
  };
}
