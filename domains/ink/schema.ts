import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { binary, syncedColumns } from '@/core/db/columns';

// Rows of both tables are immutable: an edit writes a tombstone and inserts new rows.

const surfaceItemColumns = {
  ...syncedColumns,
  /** The id of a notebook page or of a PDF annotation. */
  surfaceId: text().notNull(),
  /** Items of one layer are drawn in ascending order of this index, then of `id`. */
  stackingIndex: integer().notNull(),
};

export const strokes = sqliteTable(
  'strokes',
  {
    ...surfaceItemColumns,
    kind: text({ enum: ['pen', 'highlighter'] }).notNull(),
    color: text().notNull(),
    /** Width in points at neutral pressure. */
    width: real().notNull(),
    /** See `encodePoints`. */
    points: binary().notNull(),
  },
  (table) => [index('strokes_surface').on(table.surfaceId, table.stackingIndex)],
);

export const surfaceImages = sqliteTable(
  'surface_images',
  {
    ...surfaceItemColumns,
    filePath: text().notNull(),
    centerX: real().notNull(),
    centerY: real().notNull(),
    /** Size in points of the visible, cropped part. */
    width: real().notNull(),
    height: real().notNull(),
    /** Clockwise, in degrees, about the center. */
    rotation: real().notNull(),
    /** The visible part, in fractions of the file's width and height. */
    cropX: real().notNull(),
    cropY: real().notNull(),
    cropWidth: real().notNull(),
    cropHeight: real().notNull(),
  },
  (table) => [index('surface_images_surface').on(table.surfaceId, table.stackingIndex)],
);
