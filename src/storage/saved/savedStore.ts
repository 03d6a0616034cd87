import {
  getPhotoPaths,
  type Photo,
  type PhotoDraft,
  type ReferenceText,
  type SavedReference,
} from '@/domain/saved/savedReference';
import type { DatabaseService } from '@/services/database';
import type { FileService } from '@/services/files';
import type { StampedImages } from '@/services/photoStamp';

import {
  deleteDraft,
  insertPhoto,
  insertReference,
  queryDraft,
  queryReferences,
} from './savedRows';
import { SAVED_DATABASE_NAME, SAVED_MIGRATIONS } from './schema';
import { openDatabase } from '../database';

export interface SavedStore {
  loadRecords(userId: string): Promise<{ references: SavedReference[]; draft: PhotoDraft | null }>;
  addReference(reference: SavedReference): Promise<void>;
  editReference(id: string, text: ReferenceText, updatedAt: string): Promise<void>;
  /** Also deletes their photos. */
  deleteReferences(ids: string[]): Promise<void>;
  /** Does nothing if the draft has already become a photo; nor does `discardDraft`. */
  storeDraft(draft: PhotoDraft): Promise<void>;
  discardDraft(id: string): Promise<void>;
  /** Replaces the draft of the same id, and adds `newReference` in the same transaction. */
  addPhoto(photo: Photo, images: StampedImages, newReference: SavedReference | null): Promise<void>;
  deletePhoto(id: string): Promise<void>;
  /** Deletes the files of deleted photos and drafts. */
  deleteObsoleteFiles(): Promise<void>;
}

export function openSavedStore(databaseService: DatabaseService, files: FileService): SavedStore {
  const database = openDatabase(databaseService, SAVED_DATABASE_NAME, SAVED_MIGRATIONS);
  return {
    loadRecords: (userId) =>
      database.runTransaction(async (connection) => ({
        references: await queryReferences(connection, userId),
        draft: await queryDraft(connection, userId),
      })),

    addReference: (reference) => insertReference(database, reference),

    editReference: (id, { name, note }, updatedAt) =>
      database.execute(
        'UPDATE saved_references SET name = ?, note = ?, updated_at = ? WHERE id = ?',
        [name, note, updatedAt, id],
      ),

    deleteReferences: (ids) =>
      database.execute(
        'DELETE FROM saved_references WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids)],
      ),

    storeDraft: (draft) =>
      database.execute(
        `REPLACE INTO photo_drafts (id, user_id, draft)
         SELECT ?, ?, ? WHERE NOT EXISTS (SELECT 1 FROM photos WHERE id = ?)`,
        [draft.id, draft.userId, JSON.stringify(draft), draft.id],
      ),

    discardDraft: (id) =>
      database.runTransaction(async (connection) => {
        const photoRows = await connection.query('SELECT 1 FROM photos WHERE id = ?', [id]);
        if (photoRows.length > 0) return;
        // A failed or interrupted `addPhoto` can have left the stamped files behind.
        await deleteDraft(connection, id, Object.values(getPhotoPaths(id)));
      }),

    async addPhoto(photo, images, newReference) {
      // The files come first, so that no row ever points to a missing or partial file.
      await files.writeBytes(`documents/${photo.filePath}`, images.photo);
      await files.writeBytes(`documents/${photo.thumbnailPath}`, images.thumbnail);
      await database.runTransaction(async (connection) => {
        if (newReference !== null) await insertReference(connection, newReference);
        await insertPhoto(connection, photo);
        await deleteDraft(connection, photo.id, [getPhotoPaths(photo.id).capturePath]);
      });
    },

    deletePhoto: (id) => database.execute('DELETE FROM photos WHERE id = ?', [id]),

    async deleteObsoleteFiles() {
      const rows = await database.query<{ path: string }>('SELECT path FROM obsolete_files');
      for (const { path } of rows) {
        await files.deleteFile(`documents/${path}`);
        await database.execute('DELETE FROM obsolete_files WHERE path = ?', [path]);
      }
    },
  };
}
