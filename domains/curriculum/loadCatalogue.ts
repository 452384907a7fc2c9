import { eq, inArray } from 'drizzle-orm';

import { yieldToEventLoop } from '@/core/async';
import type { Database } from '@/core/db/database';
import type { Services } from '@/core/services';
import type { Region } from '@/domains/school/region';

import { getCatalogueFileNames, type CatalogueFile } from './catalogueFile';
import { criteria, curriculumBlocks, loadedCatalogues, specificCompetences } from './schema';

type CatalogueServices = Pick<Services, 'criteriaAssets' | 'database'>;
type CatalogueTable = typeof criteria | typeof curriculumBlocks | typeof specificCompetences;

const BATCH_SIZE = 100;

/** Inserts or replaces `rows`, and yields to the interface before each batch. */
async function replaceRows<Table extends CatalogueTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    await yieldToEventLoop();
    const batch = rows.slice(offset, offset + BATCH_SIZE);
    const ids = batch.map(({ id }) => id);
    database.runTransaction(({ orm }) => {
      orm.delete(table).where(inArray(table.id, ids)).run();
      orm.insert<CatalogueTable>(table).values(batch).run();
    });
  }
}

/** The version is stored last, so an interrupted load starts again. */
async function storeCatalogue(
  database: Database,
  file: CatalogueFile,
  version: string,
): Promise<void> {
  const { scope, credits, legalReferences } = file;
  const criterionRows = file.criteria.map((criterion, position) => ({
    ...criterion,
    code: criterion.code ?? '',
    position,
    version,
  }));
  const blockRows = file.blocks.map((block) => ({ ...block, version }));
  await replaceRows(database, specificCompetences, file.specificCompetences);
  await replaceRows(database, criteria, criterionRows);
  await replaceRows(database, curriculumBlocks, blockRows);
  const catalogue = { scope, version, credits, legalReferences };
  database.runTransaction(({ orm }) =>
    orm
      .insert(loadedCatalogues)
      .values(catalogue)
      .onConflictDoUpdate({ target: loadedCatalogues.scope, set: catalogue })
      .run(),
  );
}

async function loadScope(
  { criteriaAssets, database }: CatalogueServices,
  scope: Region,
): Promise<void> {
  const fileNames = getCatalogueFileNames(scope);
  const version = await criteriaAssets.readText(fileNames.version);
  const loaded = database.orm
    .select()
    .from(loadedCatalogues)
    .where(eq(loadedCatalogues.scope, scope))
    .get();
  if (version === null || version === loaded?.version) return;
  const json = await criteriaAssets.readText(fileNames.content);
  if (json !== null) await storeCatalogue(database, JSON.parse(json) as CatalogueFile, version);
}

const lastLoads = new WeakMap<Database, Promise<void>>();

/**
 * Copies the bundled files of `scopes` into the database, unless they are current or absent from
 * this build. Concurrent calls run in sequence, so each file is stored once.
 */
export function loadCatalogues(services: CatalogueServices, scopes: Region[]): Promise<void> {
  async function loadScopes(): Promise<void> {
    for (const scope of scopes) await loadScope(services, scope);
  }
  const lastLoad = lastLoads.get(services.database) ?? Promise.resolve();
  const load = lastLoad.then(loadScopes, loadScopes);
  lastLoads.set(services.database, load);
  return load;
}
