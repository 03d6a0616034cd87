export const ROAD_DATABASE_NAME = 'roads.db';

export const ROAD_MIGRATIONS = [
  `
  CREATE TABLE links (
    -- Every write takes a higher value, so a full load can delete the rows that it did not write.
    write_order INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    sequence_id INTEGER NOT NULL,
    county INTEGER NOT NULL,
    road_number INTEGER,
    section INTEGER,
    cell INTEGER NOT NULL,
    south INTEGER NOT NULL,
    west INTEGER NOT NULL,
    north INTEGER NOT NULL,
    east INTEGER NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX links_by_cell ON links (cell, south, west, north, east);
  CREATE INDEX links_by_section ON links (road_number, section);
  CREATE INDEX links_by_sequence ON links (sequence_id);
  CREATE INDEX links_by_county ON links (county);

  CREATE TABLE tiles (tile_key TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE municipalities (number INTEGER PRIMARY KEY, name TEXT NOT NULL)
  `,
];
