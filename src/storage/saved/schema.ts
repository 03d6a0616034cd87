/** A file of its own, so that nothing done to the road cache can touch the user's records. */
export const SAVED_DATABASE_NAME = 'saved.db';

export const SAVED_MIGRATIONS = [
  `
  CREATE TABLE saved_references (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    position TEXT NOT NULL -- RecordedPosition as JSON
  );
  CREATE INDEX saved_references_by_user ON saved_references (user_id, created_at);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    reference_id TEXT NOT NULL REFERENCES saved_references (id) ON DELETE CASCADE,
    file_path TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    comment TEXT NOT NULL,
    stamped_text TEXT NOT NULL,
    taken_at TEXT NOT NULL,
    position TEXT NOT NULL -- RecordedPosition as JSON
  );
  CREATE INDEX photos_by_reference ON photos (reference_id);

  CREATE TABLE photo_drafts (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    draft TEXT NOT NULL -- PhotoDraft as JSON
  );

  -- Files to delete. A path is queued in the transaction that deletes its row, so a crash
  -- leaves neither a row without its file nor a file that is never deleted.
  CREATE TABLE obsolete_files (path TEXT PRIMARY KEY ON CONFLICT IGNORE);
  CREATE TRIGGER queue_photo_files AFTER DELETE ON photos BEGIN
    INSERT INTO obsolete_files VALUES (old.file_path), (old.thumbnail_path);
  END`,
];
