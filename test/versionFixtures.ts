import { count, eq } from 'drizzle-orm';

import { getAttachmentUri } from '@/core/files';
import { strokes } from '@/domains/ink/schema';
import { listReferencedFilePaths } from '@/domains/trash/unusedFiles';
import { annotations, type Material } from '@/domains/units/schema';

import type { TestServices } from './createTestServices';

/** Holds one `v<dataVersion>` directory per release. Every later version must open them all. */
export const VERSION_FIXTURES_DIRECTORY = 'test/fixtures/versions';

export const versionFixtureNames = {
  database: 'pauta.db.gz',
  backup: 'backup.pautabackup',
  syncDirectory: 'sync',
  unitFile: 'unit.pautaunit',
  expectation: 'expected.json',
};

export function getAttachmentSizes({
  database,
  files,
}: TestServices): Record<string, number | null> {
  return Object.fromEntries(
    [...listReferencedFilePaths(database)].map((filePath) => [
      filePath,
      files.getSize(getAttachmentUri(files, filePath)),
    ]),
  );
}

/** What an import must reproduce. Ids and file names are new in each import. */
export function summarizeUnit(
  { database, files }: TestServices,
  unitTitle: string,
  materials: Material[],
): object {
  return {
    title: unitTitle,
    materials: materials.map(({ id, kind, title, url, body, filePath }) => ({
      kind,
      title,
      url,
      body,
      byteCount: filePath && files.getSize(getAttachmentUri(files, filePath)),
      ...database.orm
        .select({ strokeCount: count() })
        .from(strokes)
        .innerJoin(annotations, eq(annotations.id, strokes.surfaceId))
        .where(eq(annotations.materialId, id))
        .get(),
    })),
  };
}
