import {addPostDetails} from './posts.js';

export function createModerationRepository(tables) {
  const {accounts, blocks, posts, reports} = tables;

  function addReportDetails(post) {
    const postReports = reports.listRows({post_id: post.id});
    return {
      ...addPostDetails(tables, post),
      report_count: postReports.length,
      last_reported_at: postReports.at(-1).created_at,
    };
  }

  return {
    async reportPost(postId, reporterId) {
      reports.insertRowIfAbsent({post_id: postId, reporter_id: reporterId});
    },

    async listReportedPosts(classroomId, limit) {
      return posts
        .listRows({classroom_id: classroomId})
        .filter(post => reports.findRow({post_id: post.id}))
        .map(addReportDetails)
        .sort(
          (first, second) => second.last_reported_at - first.last_reported_at,
        )
        .slice(0, limit);
    },

    async dismissReports(postId) {
      reports.deleteRows({post_id: postId});
    },

    async blockAccount(blockerId, blockedId) {
      blocks.insertRowIfAbsent({blocker_id: blockerId, blocked_id: blockedId});
    },

    async unblockAccount(blockerId, blockedId) {
      blocks.deleteRows({blocker_id: blockerId, blocked_id: blockedId});
    },

    async listBlockedAccounts(blockerId) {
      return blocks
        .listRows({blocker_id: blockerId})
        .map(block => accounts.findRow({id: block.blocked_id}));
    },
  };
}
