import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {createRateLimiters} from '../rate_limits.js';
import {createAccountRepository} from './accounts.js';
import {createClassroomRepository} from './classrooms.js';
import {createDatabase} from './database.js';
import {createMediaRepository} from './media.js';
import {createMembershipRepository} from './memberships.js';
import {createModerationRepository} from './moderation.js';
import {createPostRepository} from './posts.js';
import {createSessionRepository} from './sessions.js';

// Each repository method is one atomic operation.
export function createPostgresStore(pool) {
  const database = createDatabase(pool);
  return {
    repositories: {
      accounts: createAccountRepository(database),
      sessions: createSessionRepository(database),
      classrooms: createClassroomRepository(database),
      memberships: createMembershipRepository(database),
      posts: createPostRepository(database),
      media: createMediaRepository(database),
      moderation: createModerationRepository(database),
      checkConnection: () => database.queryRows('SELECT 1'),
    },
    rateLimiters: createRateLimiters(
      options =>
        new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        }),
    ),
  };
}
