import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {createMembersQuery} from '../../api/classroom_queries';
import {PersonCell} from '../cells/person_cell';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';
import {useConfirmedAction} from '../hooks/use_confirmed_action';
import {ClassroomExitGroup} from './classroom_exit_group';
import {InviteCard} from './invite_card';
import {QueryPlaceholder, ReadOnlyBanner} from './query_status';
import {ReadableColumn} from './readable_column';
import {ReportedPosts} from './reported_posts';
import {useIsReadOnly, useScreenQuery} from './use_screen_query';

const MemberRow = observer(function MemberRow({member, classroom, isReadOnly}) {
  const {t} = useTranslation();
  const {account, classrooms} = useStore();
  const runIfConfirmed = useConfirmedAction();
  const name = member.displayName;
  const isSelf = member.uid === account.uid;
  const canRemove =
    classroom.role === 'owner' &&
    !isSelf &&
    classrooms.isActionAllowed('removeMember', classroom.id);

  function confirmRemoval() {
    runIfConfirmed(
      {
        title: t('members.remove', {name}),
        message: t('members.removeMessage'),
        confirmLabel: t('common.remove'),
      },
      () => classrooms.removeMember(classroom.id, member.uid),
    );
  }

  return (
    <ReadableColumn>
      <PersonCell
        person={member}
        title={isSelf ? t('members.you', {name}) : name}
        value={member.role === 'owner' && t('members.owner')}>
        {canRemove && (
          <IconButton
            icon="removeMember"
            color="secondaryText"
            label={t('members.remove', {name})}
            disabled={isReadOnly}
            onPress={confirmRemoval}
          />
        )}
      </PersonCell>
    </ReadableColumn>
  );
});

export const MembersTab = observer(function MembersTab({classroom}) {
  const {t} = useTranslation();
  const {api} = useStore().classrooms;
  const query = useScreenQuery(createMembersQuery(api, classroom.id));
  const isReadOnly = useIsReadOnly(query);
  const sharedProps = {classroom, isReadOnly};

  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <>
      {isReadOnly && <ReadOnlyBanner query={query} />}
      <FlashList
        data={query.data}
        keyExtractor={member => member.uid}
        renderItem={({item}) => <MemberRow member={item} {...sharedProps} />}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <ReadableColumn isPadded style={styles.section}>
            {classroom.role === 'owner' && (
              <>
                <InviteCard {...sharedProps} />
                <ReportedPosts {...sharedProps} />
              </>
            )}
            <AppText role="heading" variant="label" color="secondaryText">
              {t('classrooms.memberCount', {count: query.data.length})}
            </AppText>
          </ReadableColumn>
        }
        ListFooterComponent={
          <ReadableColumn isPadded style={styles.section}>
            <ClassroomExitGroup {...sharedProps} />
          </ReadableColumn>
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  section: {paddingTop: 16, gap: 20},
});
