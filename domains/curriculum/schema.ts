import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import type { CurriculumLevel } from '@/domains/school/curriculumLevels';
import type { Region } from '@/domains/school/region';
import { groups } from '@/domains/school/schema';

// The `local_` tables are a copy of the bundled catalogue files. An update deletes no row, so that
// links to a withdrawn criterion still resolve; rows with an older `version` are no longer offered.

export const loadedCatalogues = sqliteTable('local_catalogues', {
  scope: text().$type<Region>().primaryKey(),
  version: text().notNull(),
  credits: text({ mode: 'json' }).$type<string[]>().notNull(),
  legalReferences: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const curriculumBlocks = sqliteTable('local_curriculum_blocks', {
  id: text().primaryKey(),
  scope: text().$type<Region>().notNull(),
  version: text().notNull(),
  name: text().notNull(),
  levels: text({ mode: 'json' }).$type<CurriculumLevel[]>().notNull(),
  legalReference: text().notNull(),
  isIncomplete: integer({ mode: 'boolean' }).notNull(),
});

export const specificCompetences = sqliteTable('local_specific_competences', {
  id: text().primaryKey(),
  code: text().notNull(),
  text: text().notNull(),
});

export const criteria = sqliteTable(
  'local_criteria',
  {
    id: text().primaryKey(),
    version: text().notNull(),
    blockId: text().notNull(),
    specificCompetenceId: text(),
    /** Position in the catalogue file, which follows the legal text. */
    position: integer().notNull(),
    code: text().notNull(),
    text: text().notNull(),
    competenceCodes: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [index('local_criteria_block').on(table.blockId)],
);

/** The curriculum subject that the teacher chose for a group instead of the automatic match. */
export const groupCurricula = sqliteTable(
  'group_curricula',
  {
    ...syncedColumns,
    groupId: text()
      .notNull()
      .references(() => groups.id),
    blockId: text().notNull(),
  },
  (table) => [index('group_curricula_group').on(table.groupId)],
);

export type CurriculumBlock = typeof curriculumBlocks.$inferSelect;
export type SpecificCompetence = typeof specificCompetences.$inferSelect;
