-- Up Migration

-- A function, so that the classroom's lock is never held during a network round trip.
-- It sets either `post`, or `error_code` with nothing stored.
CREATE FUNCTION create_post(
  draft_classroom_id uuid,
  draft_author_id uuid,
  draft_text text,
  draft_media_ids uuid[],
  draft_idempotency_key text,
  OUT error_code text,
  OUT post post_details
) LANGUAGE plpgsql AS $$
DECLARE
  earlier_post_id uuid;
  upload_count integer;
  new_version integer;
  new_post_id uuid;
BEGIN
  -- Account deletion locks the account before its classrooms. The opposite order could deadlock.
  PERFORM FROM accounts WHERE id = draft_author_id FOR KEY SHARE;
  PERFORM FROM classrooms WHERE id = draft_classroom_id FOR NO KEY UPDATE;

  PERFORM FROM memberships
  WHERE classroom_id = draft_classroom_id AND account_id = draft_author_id;
  IF NOT FOUND THEN
    error_code := 'not_a_member';
    RETURN;
  END IF;

  SELECT post_id INTO earlier_post_id FROM idempotency_keys
  WHERE classroom_id = draft_classroom_id
    AND author_id = draft_author_id
    AND key = draft_idempotency_key;
  IF FOUND THEN
    SELECT * INTO post FROM post_details WHERE id = earlier_post_id;
    IF NOT FOUND THEN
      error_code := 'post_deleted';
    END IF;
    RETURN;
  END IF;

  -- Every id must be a distinct, unattached upload of the author.
  PERFORM FROM media
  WHERE id = ANY(draft_media_ids) AND uploader_id = draft_author_id AND post_id IS NULL
  ORDER BY id
  FOR UPDATE;
  GET DIAGNOSTICS upload_count = ROW_COUNT;
  IF upload_count <> cardinality(draft_media_ids) THEN
    error_code := 'attachment_invalid';
    RETURN;
  END IF;

  UPDATE classrooms SET feed_version = feed_version + 1 WHERE id = draft_classroom_id
  RETURNING feed_version INTO new_version;

  INSERT INTO posts (classroom_id, feed_version, author_id, text)
  VALUES (draft_classroom_id, new_version, draft_author_id, draft_text)
  RETURNING id INTO new_post_id;

  IF draft_idempotency_key IS NOT NULL THEN
    INSERT INTO idempotency_keys (author_id, classroom_id, key, post_id)
    VALUES (draft_author_id, draft_classroom_id, draft_idempotency_key, new_post_id);
  END IF;

  UPDATE media SET post_id = new_post_id, position = array_position(draft_media_ids, id)
  WHERE id = ANY(draft_media_ids);

  SELECT * INTO post FROM post_details WHERE id = new_post_id;
END
$$;
