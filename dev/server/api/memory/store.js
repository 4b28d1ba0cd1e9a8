import {RateLimiterMemory} from 'rate-limiter-flexible';
import {createRateLimiters} from '../../../../server/rate_limits.js';
import {createAccountRepository} from './accounts.js';
import {createClassroomRepository} from './classrooms.js';
import {createMediaRepository} from './media.js';
import {createMembershipRepository} from './memberships.js';
import {createModerationRepository} from './moderation.js';
import {createPostRepository} from './posts.js';
import {createSessionRepository} from './sessions.js';
import {createTables} from './tables.js';

// The in-memory counterpart of server/postgres/store.js, where the methods are documented.
// No method awaits, so each is atomic.
export function createMemoryStore() {
  const tables = createTables();
  return {
    repositories: {
      accounts: createAccountRepository(tables),
      sessions: createSessionRepository(tables),
      classrooms: createClassroomRepository(tables),
      memberships: createMembershipRepository(tables),
      posts: createPostRepository(tables),
      media: createMediaRepository(tables),
      moderation: createModerationRepository(tables),
      async checkConnection() {},
    },
    rateLimiters: createRateLimiters(options => new RateLimiterMemory(options)),
  };
}
