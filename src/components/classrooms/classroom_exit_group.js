import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {RowCell} from '../cells/row_cell';
import {RowGroup} from '../cells/row_group';
import {useStore} from '../hooks/store_context';
import {useConfirmedAction} from '../hooks/use_confirmed_action';

// An owner deletes the classroom, and a member leaves it.
export const ClassroomExitGroup = observer(function ClassroomExitGroup({
  classroom: {id, name, role},
  isReadOnly,
}) {
  const {t} = useTranslation();
  const {classrooms} = useStore();
  const runIfConfirmed = useConfirmedAction();
  const {actionName, icon, footer, ...dialogOptions} =
    role === 'owner'
      ? {
          actionName: 'deleteClassroom',
          icon: 'delete',
          footer: t('errors.owner_cannot_leave'),
          title: t('members.deleteTitle', {name}),
          message: t('members.deleteMessage'),
          confirmLabel: t('members.deleteClassroom'),
        }
      : {
          actionName: 'leaveClassroom',
          icon: 'signOut',
          title: t('members.leaveTitle', {name}),
          message: t('members.leaveMessage'),
          confirmLabel: t('members.leave'),
        };

  return (
    classrooms.isActionAllowed(actionName, id) && (
      <RowGroup footer={footer}>
        <RowCell
          isDestructive
          icon={icon}
          title={dialogOptions.confirmLabel}
          disabled={isReadOnly}
          onPress={() =>
            runIfConfirmed(dialogOptions, () => classrooms[actionName](id))
          }
        />
      </RowGroup>
    )
  );
});
