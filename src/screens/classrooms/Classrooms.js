import {observer} from 'mobx-react';
import {ClassroomList} from '../../components/classrooms/classroom_list';
import {NoClassrooms} from '../../components/classrooms/no_classrooms';
import {useStore} from '../../components/hooks/store_context';

export const Classrooms = observer(function Classrooms() {
  return useStore().account.is_signed_in ? <ClassroomList /> : <NoClassrooms />;
});
