export const ROAD_DATABASE_NAME = 'roads.db';

export const ROAD_MIGRATIONS = [
  `
  CREATE TABLE links (
    -- Every write takes a higher value, so a full load can delete the rows that it did not write.
    write_order INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    county INTEGER NOT NULL,
    road_number INTEGER,
    section INTEGER,
    cell INTEGER NOT NULL,
    south INTEGER NOT NULL,
    west INTEGER NOT NULL,
    north INTEGER NOT NULL,
    east INTEGER NOT NULL,
    length_meters REAL NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX links_by_cell ON links (cell, south, west, north, east);
  CREATE INDEX links_by_section ON links (road_number, section);
  CREATE INDEX links_by_county ON links (county);

  CREATE TABLE tiles (
    -- Orders the change tokens, also when the phone's clock is changed.
    fetch_order INTEGER PRIMARY KEY AUTOINCREMENT,
    tile_row INTEGER NOT NULL,
    tile_column INTEGER NOT NULL,
    county INTEGER,
    change_token TEXT NOT NULL,
    fetched_at INTEGER NOT NULL,
    UNIQUE (tile_row, tile_column)
  );

  CREATE TABLE county_packages (
    county INTEGER PRIMARY KEY,
    pending_task TEXT,
    cursor TEXT,
    progress INTEGER NOT NULL DEFAULT 0,
    -- The highest write_order before the unfinished full load.
    obsolete_write_order INTEGER,
    bytes INTEGER NOT NULL DEFAULT 0,
    last_sync_at TEXT,
    change_token TEXT
  );

  -- Links that an unfinished sync deletes with its last page, when their replacements are stored.
  CREATE TABLE pending_deletions (county INTEGER NOT NULL, write_order INTEGER NOT NULL);

  CREATE TABLE coverage_runs (
    county INTEGER NOT NULL,
    tile_row INTEGER NOT NULL,
    first_column INTEGER NOT NULL,
    last_column INTEGER NOT NULL,
    -- A JSON array, with several elements on a county border.
    required_counties TEXT NOT NULL
  );
  CREATE INDEX coverage_runs_by_row ON coverage_runs (tile_row, first_column, last_column);

  -- Cached or covered tiles that lost a link and may lack the links that replace it.
  CREATE TABLE invalidated_tiles (
    tile_row INTEGER NOT NULL,
    tile_column INTEGER NOT NULL,
    PRIMARY KEY (tile_row, tile_column)
  ) WITHOUT ROWID;

  -- Deleting a county spares the links of cached tiles, so it invalidates none.
  CREATE TRIGGER invalidate_tiles_of_deleted_link AFTER DELETE ON links
  WHEN NOT EXISTS (
    SELECT 1 FROM county_packages WHERE county = old.county AND pending_task = 'delete'
  )
  BEGIN
    INSERT OR IGNORE INTO invalidated_tiles
    SELECT * FROM (
      WITH RECURSIVE touched (tile_row, tile_column) AS (
        SELECT old.south >> 8, old.west >> 8
        UNION SELECT tile_row + 1, tile_column FROM touched WHERE tile_row < old.north >> 8
        UNION SELECT tile_row, tile_column + 1 FROM touched WHERE tile_column < old.east >> 8
      )
      SELECT tile_row, tile_column FROM touched JOIN tiles USING (tile_row, tile_column)
      UNION ALL
      SELECT tile_row, tile_column FROM touched JOIN coverage_runs USING (tile_row)
      WHERE tile_column BETWEEN first_column AND last_column
    );
  END;

  CREATE TABLE catalog (name TEXT PRIMARY KEY, json TEXT NOT NULL)
  `,
];
