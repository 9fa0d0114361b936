CREATE TABLE media (
  id uuid PRIMARY KEY,
  -- No cascade: deleteUserMedia must remove the files before the user's row can go.
  owner_id uuid NOT NULL REFERENCES users,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX media_owner_index ON media (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_photo_id) REFERENCES media ON DELETE SET NULL;
CREATE INDEX users_avatar_index ON users (avatar_photo_id) WHERE avatar_photo_id IS NOT NULL;

-- The reverse index of every photo_ids column, written only by sync_media_attachments.
CREATE TABLE media_attachments (
  media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
  target_table text NOT NULL,
  target_id uuid NOT NULL,
  PRIMARY KEY (media_id, target_table, target_id)
);

CREATE FUNCTION sync_media_attachments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF cardinality(OLD.photo_ids) > 0 THEN
    DELETE FROM media_attachments
    WHERE media_id = ANY (OLD.photo_ids) AND target_table = TG_TABLE_NAME AND target_id = OLD.id;
  END IF;
  IF cardinality(NEW.photo_ids) > 0 THEN
    INSERT INTO media_attachments
    SELECT DISTINCT unnest(NEW.photo_ids), TG_TABLE_NAME, NEW.id;
  END IF;
  RETURN NULL;
END $$;
