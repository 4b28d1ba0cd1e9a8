-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  recovery_code_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  -- The token that was exchanged for this one; null for a session's first token.
  parent_hash text,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TABLE classrooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  invite_code text NOT NULL CONSTRAINT unique_invite_code UNIQUE,
  -- The number of post creations and deletions so far.
  feed_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON classrooms (owner_id);

CREATE TABLE memberships (
  classroom_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'member')),
  joined_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (classroom_id, account_id)
);
CREATE INDEX ON memberships (account_id);

-- Members removed since the classroom's invite code last changed.
CREATE TABLE removals (
  classroom_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  PRIMARY KEY (classroom_id, account_id)
);
CREATE INDEX ON removals (account_id);

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  classroom_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
  feed_version integer NOT NULL,
  -- No cascade: each post of a deleted account needs a row in post_deletions.
  author_id uuid NOT NULL REFERENCES accounts,
  text text NOT NULL,
  -- Read after the classroom's lock is acquired, so that times follow feed_version.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (classroom_id, feed_version)
);
CREATE INDEX ON posts (author_id);

CREATE TABLE idempotency_keys (
  author_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  classroom_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
  key text NOT NULL,
  -- No foreign key: the row outlives its post, so that a retry cannot create a deleted post again.
  post_id uuid NOT NULL,
  PRIMARY KEY (author_id, classroom_id, key)
);
CREATE INDEX ON idempotency_keys (classroom_id);

CREATE TABLE post_deletions (
  classroom_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
  feed_version integer NOT NULL,
  post_id uuid NOT NULL,
  PRIMARY KEY (classroom_id, feed_version)
);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- post_id and position are null until the upload is attached.
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  position smallint,
  kind text NOT NULL CHECK (kind IN ('image', 'pdf')),
  content_type text NOT NULL,
  byte_count integer NOT NULL,
  file_name text,
  width integer,
  height integer,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media (uploader_id);
CREATE INDEX ON media (post_id);

-- Deleted media whose files may still exist. A trigger fills it, so cascades do too.
CREATE TABLE media_purge_queue (
  media_id uuid PRIMARY KEY
);

CREATE FUNCTION enqueue_media_purge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO media_purge_queue (media_id) VALUES (OLD.id);
  RETURN NULL;
END
$$;

CREATE TRIGGER enqueue_media_purge AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION enqueue_media_purge();

CREATE TABLE reports (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, reporter_id)
);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- The columns and their order are those that rate-limiter-flexible expects.
-- Unlogged, so that a counter never waits for the disk; a database crash resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE VIEW post_details AS
SELECT
  posts.*,
  (SELECT display_name FROM accounts WHERE id = posts.author_id) AS author_name,
  (
    SELECT coalesce(json_agg(media ORDER BY media.position), '[]')
    FROM media
    WHERE media.post_id = posts.id
  ) AS attachments
FROM posts;
