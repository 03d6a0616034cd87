import type { Photo, PhotoDraft, SavedReference } from '@/domain/saved/savedReference';
import type { SqlConnection } from '@/services/database';

type Row<Entity> = Omit<Entity, 'position' | 'photos'> & { position: string };

export async function queryReferences(
  connection: SqlConnection,
  userId: string,
): Promise<SavedReference[]> {
  const referenceRows = await connection.query<Row<SavedReference>>(
    `SELECT id, user_id AS userId, name, note, created_at AS createdAt, updated_at AS updatedAt,
       position
     FROM saved_references WHERE user_id = ? ORDER BY created_at DESC`,
    [userId],
  );
  const photoRows = await connection.query<Row<Photo>>(
    `SELECT id, reference_id AS savedRefId, file_path AS filePath, thumbnail_path AS thumbnailPath,
       size_bytes AS sizeBytes, comment, stamped_text AS stampedText, taken_at AS takenAt, position
     FROM photos WHERE reference_id IN (SELECT id FROM saved_references WHERE user_id = ?)
     ORDER BY rowid`,
    [userId],
  );

  const references = new Map<string, SavedReference>(
    referenceRows.map((row) => [
      row.id,
      { ...row, position: JSON.parse(row.position), photos: [] },
    ]),
  );
  for (const row of photoRows) {
    references.get(row.savedRefId)?.photos.push({ ...row, position: JSON.parse(row.position) });
  }
  return [...references.values()];
}

export async function queryDraft(
  connection: SqlConnection,
  userId: string,
): Promise<PhotoDraft | null> {
  const [row] = await connection.query<{ draft: string }>(
    'SELECT draft FROM photo_drafts WHERE user_id = ?',
    [userId],
  );
  return row ? JSON.parse(row.draft) : null;
}

export function insertReference(
  connection: SqlConnection,
  reference: SavedReference,
): Promise<void> {
  const { id, userId, name, note, createdAt, updatedAt, position } = reference;
  return connection.execute(
    `INSERT INTO saved_references (id, user_id, name, note, created_at, updated_at, position)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, userId, name, note, createdAt, updatedAt, JSON.stringify(position)],
  );
}

export function insertPhoto(connection: SqlConnection, photo: Photo): Promise<void> {
  return connection.execute(
    `INSERT INTO photos (id, reference_id, file_path, thumbnail_path, size_bytes, comment,
       stamped_text, taken_at, position)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      photo.id,
      photo.savedRefId,
      photo.filePath,
      photo.thumbnailPath,
      photo.sizeBytes,
      photo.comment,
      photo.stampedText,
      photo.takenAt,
      JSON.stringify(photo.position),
    ],
  );
}

export async function deleteDraft(
  connection: SqlConnection,
  draftId: string,
  obsoletePaths: string[],
): Promise<void> {
  await connection.execute('DELETE FROM photo_drafts WHERE id = ?', [draftId]);
  await connection.execute('INSERT INTO obsolete_files SELECT value FROM json_each(?)', [
    JSON.stringify(obsoletePaths),
  ]);
}
