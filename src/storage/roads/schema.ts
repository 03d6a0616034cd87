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

  -- A tile lacks the successors of a link that another tile's or a county's sync deleted.
  CREATE TRIGGER expire_tiles_of_deleted_link AFTER DELETE ON links BEGIN
    UPDATE tiles SET fetched_at = 0
    WHERE tile_row BETWEEN old.south >> 8 AND old.north >> 8
      AND tile_column BETWEEN old.west >> 8 AND old.east >> 8;
  END;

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

  CREATE TABLE coverage_runs (
    county INTEGER NOT NULL,
    tile_row INTEGER NOT NULL,
    first_column INTEGER NOT NULL,
    last_column INTEGER NOT NULL,
    -- A JSON array, with several elements on a county border.
    required_counties TEXT NOT NULL
  );
  CREATE INDEX coverage_runs_by_row ON coverage_runs (tile_row, first_column, last_column);

  CREATE TABLE catalog (name TEXT PRIMARY KEY, json TEXT NOT NULL)
  `,
];
