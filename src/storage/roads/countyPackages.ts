import type { CountyPackage } from '@/domain/coverage/county';
import type { CountyChanges } from '@/domain/coverage/roadChanges';
import type { SqlConnection } from '@/services/database';

import { replaceCoverage, revalidateCountyTiles } from './coverage';
import { deleteReshapedLinks, IS_UNREFERENCED, saveLinks } from './linkWrites';
import type { Database } from '../database';

/** Small enough that the matcher's look-ups do not wait noticeably for one transaction. */
const DELETE_BATCH_SIZE = 2000;

/** Where the next page of a county starts. Both are null before the first download. */
export interface SyncPosition {
  since: string | null;
  cursor: string | null;
}

export function getCountyPackages(connection: SqlConnection): Promise<CountyPackage[]> {
  return connection.query(
    `SELECT county AS countyNumber, pending_task AS pendingTask, progress, bytes,
       last_sync_at AS lastSyncAt, change_token AS lastChangeToken
     FROM county_packages`,
  );
}

export async function getDatabaseBytes(connection: SqlConnection): Promise<number> {
  const [{ bytes }] = await connection.query<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count(), pragma_page_size()',
  );
  return bytes;
}

export function beginCountySync(connection: SqlConnection, countyNumber: number): Promise<void> {
  return connection.execute(
    `INSERT INTO county_packages (county, pending_task) VALUES (?, 'sync')
     ON CONFLICT DO UPDATE SET pending_task = 'sync', progress = iif(cursor IS NULL, 0, progress)`,
    [countyNumber],
  );
}

export function finishCountySync(
  connection: SqlConnection,
  countyNumber: number,
  nowMs: number,
): Promise<void> {
  return connection.execute(
    `UPDATE county_packages SET pending_task = NULL, last_sync_at = ?
     WHERE county = ? AND pending_task = 'sync'`,
    [new Date(nowMs).toISOString(), countyNumber],
  );
}

export function cancelCountySync(connection: SqlConnection, countyNumber: number): Promise<void> {
  return connection.execute(
    "UPDATE county_packages SET pending_task = NULL WHERE county = ? AND pending_task = 'sync'",
    [countyNumber],
  );
}

export async function getSyncPosition(
  connection: SqlConnection,
  countyNumber: number,
): Promise<SyncPosition> {
  const [position] = await connection.query<SyncPosition>(
    `SELECT change_token AS since, cursor FROM county_packages
     WHERE county = ? AND pending_task = 'sync'`,
    [countyNumber],
  );
  if (!position) throw new Error(`countyNumber ${countyNumber} has no sync in progress`);
  return position;
}

/** Deletes the links that the pages listed as deleted, and those that a full load did not write. */
async function deleteObsoleteLinks(
  transaction: SqlConnection,
  countyNumber: number,
): Promise<void> {
  await transaction.execute(
    'DELETE FROM links WHERE write_order IN (SELECT write_order FROM pending_deletions WHERE county = ?)',
    [countyNumber],
  );
  await transaction.execute('DELETE FROM pending_deletions WHERE county = ?', [countyNumber]);
  await transaction.execute(
    `DELETE FROM links WHERE county = ?
       AND write_order <= (SELECT obsolete_write_order FROM county_packages WHERE county = ?)`,
    [countyNumber, countyNumber],
  );
}

async function applyLastPage(
  transaction: SqlConnection,
  countyNumber: number,
  lastPage: CountyChanges,
): Promise<void> {
  if (lastPage.coverage) await replaceCoverage(transaction, countyNumber, lastPage.coverage);
  await deleteObsoleteLinks(transaction, countyNumber);
  await revalidateCountyTiles(transaction, countyNumber);

  const [{ linkShare }] = await transaction.query<{ linkShare: number }>(
    'SELECT 1.0 * count(*) / max(1, (SELECT count(*) FROM links)) AS linkShare FROM links WHERE county = ?',
    [countyNumber],
  );
  const bytes = Math.round(linkShare * (await getDatabaseBytes(transaction)));
  await transaction.execute(
    `UPDATE county_packages SET change_token = ?, bytes = ?, obsolete_write_order = NULL
     WHERE county = ?`,
    [lastPage.changeToken, bytes, countyNumber],
  );
}

export async function applyCountyPage(
  transaction: SqlConnection,
  countyNumber: number,
  page: CountyChanges,
): Promise<void> {
  // The changes to the last sequence can continue on the next page, which may never arrive.
  const lastSequenceId = page.links[page.links.length - 1]?.sequenceId;
  const lastSequenceLinks = page.links.filter((link) => link.sequenceId === lastSequenceId);
  await deleteReshapedLinks(transaction, lastSequenceLinks);

  const previousWriteOrder = await saveLinks(transaction, page.links);
  await transaction.execute(
    `INSERT INTO pending_deletions
     SELECT ?, write_order FROM links WHERE id IN (SELECT value FROM json_each(?))`,
    [countyNumber, JSON.stringify(page.deletedIds)],
  );
  await transaction.execute(
    `UPDATE county_packages
     SET cursor = ?, progress = ?, obsolete_write_order = coalesce(?, obsolete_write_order)
     WHERE county = ?`,
    [
      page.nextCursor,
      page.progress,
      page.startsFullReload ? previousWriteOrder : null,
      countyNumber,
    ],
  );
  if (page.nextCursor === null) await applyLastPage(transaction, countyNumber, page);
}

/** Makes the county unusable at once. `deleteCountyLinks` then frees its space. */
export async function beginCountyDeletion(
  transaction: SqlConnection,
  countyNumber: number,
): Promise<void> {
  await transaction.execute(
    "INSERT OR REPLACE INTO county_packages (county, pending_task) VALUES (?, 'delete')",
    [countyNumber],
  );
  await transaction.execute('DELETE FROM pending_deletions WHERE county = ?', [countyNumber]);
  await replaceCoverage(transaction, countyNumber, []);
}

/** Keeps the links that a cached tile contains. */
export async function deleteCountyLinks(database: Database, countyNumber: number): Promise<void> {
  let previousEnd = 0;
  for (;;) {
    const [{ batchEnd }] = await database.query<{ batchEnd: number | null }>(
      `SELECT max(write_order) AS batchEnd FROM (
         SELECT write_order FROM links WHERE county = ? AND write_order > ?
         ORDER BY write_order LIMIT ${DELETE_BATCH_SIZE}
       )`,
      [countyNumber, previousEnd],
    );
    if (batchEnd === null) break;
    await database.execute(
      `DELETE FROM links
       WHERE county = ? AND write_order > ? AND write_order <= ? AND ${IS_UNREFERENCED}`,
      [countyNumber, previousEnd, batchEnd],
    );
    await database.executeScript('PRAGMA incremental_vacuum');
    previousEnd = batchEnd;
  }
  await database.execute(
    "DELETE FROM county_packages WHERE county = ? AND pending_task = 'delete'",
    [countyNumber],
  );
}
