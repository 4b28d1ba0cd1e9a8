import {findRole} from './memberships.js';

function incrementFeedVersion({classrooms}, classroomId) {
  const classroom = classrooms.findRow({id: classroomId});
  classroom.feed_version += 1;
  return classroom.feed_version;
}

function listVersionRange(table, {classroomId, minVersion, maxVersion}) {
  return table.listRows(
    row =>
      row.classroom_id === classroomId &&
      row.feed_version >= minVersion &&
      row.feed_version <= maxVersion,
  );
}

export function addPostDetails({accounts, media}, post) {
  return {
    ...post,
    author_name: accounts.findRow({id: post.author_id}).display_name,
    attachments: media
      .listRows({post_id: post.id})
      .sort((first, second) => first.position - second.position),
  };
}

export function deletePosts(tables, condition) {
  for (const post of tables.posts.listRows(condition)) {
    tables.postDeletions.insertRow({
      classroom_id: post.classroom_id,
      feed_version: incrementFeedVersion(tables, post.classroom_id),
      post_id: post.id,
    });
  }
  tables.posts.deleteRows(condition);
}

export function createPostRepository(tables) {
  const {blocks, idempotencyKeys, media, postDeletions, posts} = tables;

  return {
    async createPost({classroomId, authorId, text, mediaIds, idempotencyKey}) {
      if (!findRole(tables, classroomId, authorId)) {
        return {errorCode: 'not_a_member'};
      }
      const keyColumns = {
        classroom_id: classroomId,
        author_id: authorId,
        key: idempotencyKey,
      };
      const usedKey = idempotencyKeys.findRow(keyColumns);
      if (usedKey) {
        const earlierPost = posts.findRow({id: usedKey.post_id});
        return earlierPost
          ? {post: addPostDetails(tables, earlierPost)}
          : {errorCode: 'post_deleted'};
      }
      const uploads = media
        .listRows({uploader_id: authorId, post_id: null})
        .filter(upload => mediaIds.includes(upload.id));
      if (uploads.length !== mediaIds.length) {
        return {errorCode: 'attachment_invalid'};
      }
      const post = posts.insertRow({
        classroom_id: classroomId,
        author_id: authorId,
        text,
        feed_version: incrementFeedVersion(tables, classroomId),
      });
      if (idempotencyKey) {
        idempotencyKeys.insertRow({...keyColumns, post_id: post.id});
      }
      mediaIds.forEach((id, position) =>
        media.updateRow({id}, {post_id: post.id, position}),
      );
      return {post: addPostDetails(tables, post)};
    },

    async listPosts({viewerId, limit, ...range}) {
      return listVersionRange(posts, range)
        .filter(
          post =>
            !blocks.findRow({blocker_id: viewerId, blocked_id: post.author_id}),
        )
        .slice(-limit)
        .map(post => addPostDetails(tables, post));
    },

    async listDeletedIds(range) {
      return listVersionRange(postDeletions, range).map(row => row.post_id);
    },

    async findAccess(postId, accountId) {
      const post = posts.findRow({id: postId});
      return (
        post && {...post, role: findRole(tables, post.classroom_id, accountId)}
      );
    },

    async deletePost(classroomId, postId) {
      deletePosts(tables, {classroom_id: classroomId, id: postId});
    },
  };
}
