import {useAddClassroomActions} from '../classrooms/use_add_classroom_actions';
import {IconButton} from '../controls/icon_button';
import {HeaderActions} from './header_actions';

export function AddClassroomButtons() {
  const {joinAction, createAction} = useAddClassroomActions();
  return (
    <HeaderActions>
      <IconButton color="accent" {...joinAction} />
      <IconButton color="accent" {...createAction} />
    </HeaderActions>
  );
}
