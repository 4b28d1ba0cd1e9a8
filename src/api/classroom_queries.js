// A query key is [kind] or [kind, classroomId, ...].
import {QueryCache, QueryClient} from '@tanstack/react-query';
import {getFeedKey} from './FeedCache';

const FEED_POLL_INTERVAL_MS = 3000;
// An owner who shows the invite code sees people join.
const MEMBERS_POLL_INTERVAL_MS = 10000;
const REPORTS_POLL_INTERVAL_MS = 30000;
const AUTHOR_NAMES_POLL_INTERVAL_MS = 60000;

// Screens enable their queries while they are visible and online, which replaces the library's own
// focus, connectivity and retry handling. Entries are removed explicitly, so nothing needs a timer.
export function createQueryClient(onError) {
  return new QueryClient({
    queryCache: new QueryCache({onError}),
    defaultOptions: {
      mutations: {gcTime: 0, networkMode: 'always'},
      queries: {
        gcTime: Infinity,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
      },
    },
  });
}

export function getQueryClassroomId(query) {
  return query.queryKey[1];
}

export function createClassroomsQuery(api) {
  return {queryKey: ['classrooms'], queryFn: () => api.fetchClassrooms()};
}

export function createBlockedUsersQuery(api) {
  return {queryKey: ['blocks'], queryFn: () => api.fetchBlockedUsers()};
}

export function createMembersQuery(api, classroomId) {
  return {
    queryKey: ['members', classroomId],
    queryFn: () => api.fetchMembers(classroomId),
    refetchInterval: MEMBERS_POLL_INTERVAL_MS,
  };
}

// A feed's poll does not report a new display name, so an open feed also fetches the members.
export function createAuthorNamesQuery(api, classroomId) {
  return {
    ...createMembersQuery(api, classroomId),
    refetchInterval: AUTHOR_NAMES_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  };
}

export function createReportsQuery(api, classroomId) {
  return {
    queryKey: ['reports', classroomId],
    queryFn: () => api.fetchReports(classroomId),
    refetchInterval: REPORTS_POLL_INTERVAL_MS,
  };
}

export function createFeedQuery(feedCache, classroomId) {
  return {
    queryKey: getFeedKey(classroomId),
    queryFn: () => feedCache.fetchFeed(classroomId),
    refetchInterval: FEED_POLL_INTERVAL_MS,
  };
}
