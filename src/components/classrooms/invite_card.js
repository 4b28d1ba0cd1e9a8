import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {CodeCard} from '../account/code_card';
import {ActionButton} from '../controls/action_button';
import {useStore} from '../hooks/store_context';
import {useConfirmedAction} from '../hooks/use_confirmed_action';

export const InviteCard = observer(function InviteCard({
  classroom,
  isReadOnly,
}) {
  const {t} = useTranslation();
  const {classrooms} = useStore();
  const runIfConfirmed = useConfirmedAction();
  const {id, name, inviteCode} = classroom;
  const canRegenerate = classrooms.isActionAllowed('regenerateInviteCode', id);

  function confirmRegeneration() {
    runIfConfirmed(
      {
        title: t('members.newCodeTitle'),
        message: t('members.newCodeMessage'),
        confirmLabel: t('members.newCode'),
      },
      () => classrooms.regenerateInviteCode(id),
    );
  }

  return (
    <CodeCard
      isLarge
      label={t('members.inviteCode')}
      code={inviteCode}
      shareText={t('members.inviteMessage', {name, code: inviteCode})}>
      {canRegenerate && (
        <ActionButton
          variant="plain"
          icon="refresh"
          label={t('members.newCode')}
          disabled={isReadOnly}
          onPress={confirmRegeneration}
        />
      )}
    </CodeCard>
  );
});
