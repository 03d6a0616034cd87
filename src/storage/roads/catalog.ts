import type { County, Municipality } from '@/domain/coverage/county';
import type { TileKey } from '@/domain/coverage/tile';
import type { SqlConnection } from '@/services/database';

/** Small values that are read whole and must be available offline. */
export interface Catalog {
  counties: County[];
  municipalities: Municipality[];
  /** Where the user last was offline without data, until the county offer is answered. */
  noDataTileKey: TileKey | null;
}

export const EMPTY_CATALOG: Catalog = { counties: [], municipalities: [], noDataTileKey: null };

export async function getCatalog(connection: SqlConnection): Promise<Catalog> {
  const [{ entries }] = await connection.query<{ entries: string }>(
    'SELECT json_group_object(name, json(json)) AS entries FROM catalog',
  );
  return { ...EMPTY_CATALOG, ...(JSON.parse(entries) as Partial<Catalog>) };
}

export async function updateCatalog(
  connection: SqlConnection,
  entries: Partial<Catalog>,
): Promise<void> {
  for (const [name, value] of Object.entries(entries)) {
    await connection.execute('INSERT OR REPLACE INTO catalog (name, json) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
