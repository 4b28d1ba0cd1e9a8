// These hooks read the stores, so their callers are observers.
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {createClassroomsQuery} from '../../api/classroom_queries';
import {useStore} from '../hooks/store_context';

const DOWNLOAD_RETRY_INTERVAL_MS = 5000;

function useCanFetch() {
  const {account, device} = useStore();
  const isFocused = useIsFocused();
  return (
    isFocused &&
    account.is_signed_in &&
    device.app_state === 'active' &&
    !device.is_offline
  );
}

// Fetches only while the screen is visible and online, and again each time that becomes true.
export function useScreenQuery({enabled = true, ...queryOptions}) {
  return useQuery({...queryOptions, enabled: useCanFetch() && enabled});
}

export function useClassroomsQuery() {
  return useScreenQuery(createClassroomsQuery(useStore().classrooms.api));
}

export function useIsReadOnly(query) {
  return useStore().device.is_offline || query.isError;
}

// The query's data is the attachment's local path. It runs offline too, to find a downloaded file.
export function useAttachmentQuery(
  post,
  attachmentIndex,
  {isThumbnail = false} = {},
) {
  const {media} = useStore().classrooms;
  const canFetch = useCanFetch();
  return useQuery({
    queryKey: [
      'attachment',
      post.classroomId,
      post.id,
      attachmentIndex,
      isThumbnail,
    ],
    queryFn: () => media.loadAttachment(post, attachmentIndex, {isThumbnail}),
    // The file can be evicted, so a path is not kept beyond the component that shows it.
    gcTime: 0,
    refetchInterval: query =>
      canFetch && query.state.status === 'error' && DOWNLOAD_RETRY_INTERVAL_MS,
  });
}
