import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {createBlockedUsersQuery} from '../../api/classroom_queries';
import {PersonCell} from '../cells/person_cell';
import {RowGroup} from '../cells/row_group';
import {useScreenQuery} from '../classrooms/use_screen_query';
import {ActionButton} from '../controls/action_button';
import {useStore} from '../hooks/store_context';

export const BlockedUsersGroup = observer(function BlockedUsersGroup() {
  const {t} = useTranslation();
  const {classrooms, feedback} = useStore();
  const {data: users = []} = useScreenQuery(
    createBlockedUsersQuery(classrooms.api),
  );

  return (
    users.length > 0 && (
      <RowGroup title={t('feed.blockedPeople')}>
        {users.map(user => (
          <PersonCell key={user.uid} person={user}>
            <ActionButton
              variant="plain"
              label={t('feed.unblock')}
              onPress={() =>
                feedback.runReportingErrors(() =>
                  classrooms.unblockUser(user.uid),
                )
              }
            />
          </PersonCell>
        ))}
      </RowGroup>
    )
  );
});
