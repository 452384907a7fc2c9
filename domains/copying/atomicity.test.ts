import type { JobOptions } from '@/core/async';
import type { Database } from '@/core/db/database';
import { outbox } from '@/core/db/schema';
import { CancellationError, isStorageFullError } from '@/core/errors';
import { copySurface, loadSurface } from '@/domains/ink/repository';
import { strokes } from '@/domains/ink/schema';
import { listSyncedTables } from '@/domains/trash/relations';
import { createAnnotationId, ensureAnnotation } from '@/domains/units/annotations';
import { commitWithInk, discardStagedInk } from '@/domains/units/stagedInk';
import { importStagedUnit } from '@/domains/units/unitFile/importing';
import { exportBytes, stageBytes } from '@/test/fixtures/unitFiles';
import {
  countStrokes,
  createFilledUnitFixture,
  findMaterial,
  getSurfaceIds,
} from '@/test/fixtures/units';

import { copyNotebook } from './copyNotebook';
import { copyUnit } from './copyUnit';
import { planNextYear, startNextYear } from './nextYear';

type Fixture = Awaited<ReturnType<typeof createFilledUnitFixture>>;
type RunCopy = (fixture: Fixture, options: JobOptions) => Promise<string>;

const copiesByName: Record<string, RunCopy> = {
  copyNotebook: ({ database, unitId }, options) =>
    copyNotebook(database, findMaterial(database, unitId, 'notebook').notebookId!, {}, options),
  copyUnit: ({ database, unitId, sameLevelGroup }, options) =>
    copyUnit(database, unitId, sameLevelGroup, { ...options, includesAnnotations: true }),
  importStagedUnit: async (fixture, options) => {
    const stagedUnit = await stageBytes(fixture, await exportBytes(fixture));
    return importStagedUnit(fixture.services, stagedUnit, fixture.sameLevelGroup, options);
  },
  startNextYear: ({ database, yearId, group }, options) =>
    startNextYear(database, planNextYear(database, yearId)!, [group.id], {
      ...options,
      includesAnnotations: true,
    }),
};

const allTables = [...listSyncedTables(), outbox];

function listRows({ orm }: Database, tables = allTables) {
  return tables.map((table) => orm.select().from(table).all());
}

describe.each(Object.entries(copiesByName))('%s', (_name, runCopy) => {
  it('shows and sends nothing before its last transaction', async () => {
    const fixture = await createFilledUnitFixture();
    const otherTables = allTables.filter((table) => table !== strokes);
    const expectedRows = listRows(fixture.database, otherTables);
    let rowsAtLastStep: unknown;

    await runCopy(fixture, {
      onProgress: () => (rowsAtLastStep = listRows(fixture.database, otherTables)),
    });

    expect(rowsAtLastStep).toEqual(expectedRows);
  });

  it('leaves no row when it is cancelled after its last step', async () => {
    const fixture = await createFilledUnitFixture();
    const expectedRows = listRows(fixture.database);
    const controller = new AbortController();

    const copyPromise = runCopy(fixture, {
      signal: controller.signal,
      onProgress: (fraction) => fraction === 1 && controller.abort(),
    });

    await expect(copyPromise).rejects.toThrow(CancellationError);
    expect(listRows(fixture.database)).toEqual(expectedRows);
  });

  it('leaves no row at the next launch when storage fills up after its last step', async () => {
    const fixture = await createFilledUnitFixture();
    const { storageSpace } = fixture.services;
    const expectedRows = listRows(fixture.database);

    const error = await runCopy(fixture, {
      onProgress: (fraction) => (storageSpace.isFull = fraction === 1),
    }).catch((reason: unknown) => reason);
    storageSpace.isFull = false;
    discardStagedInk(fixture.database);

    expect(isStorageFullError(error)).toBe(true);
    expect(listRows(fixture.database)).toEqual(expectedRows);
  });
});

it('queues the ink of a finished copy for sync', async () => {
  const { database, unitId, sameLevelGroup } = await createFilledUnitFixture();

  const copyId = await copyUnit(database, unitId, sameLevelGroup, { includesAnnotations: true });

  const [stroke] = loadSurface(database, getSurfaceIds(database, copyId).notebook).strokes;
  expect(database.orm.select().from(outbox).all()).toContainEqual(
    expect.objectContaining({ tableName: 'strokes', recordId: stroke?.id }),
  );
});

it('keeps the ink of a finished copy at the next launch', async () => {
  const { database, unitId, sameLevelGroup } = await createFilledUnitFixture();
  const copyId = await copyUnit(database, unitId, sameLevelGroup, { includesAnnotations: true });

  discardStagedInk(database);

  expect(countStrokes(database, copyId)).toEqual({ pdf: 1, notebook: 1 });
});

it('keeps a stroke that was written on a staged surface after a failed clean-up', async () => {
  const { database, services, unitId } = await createFilledUnitFixture();
  const materialId = findMaterial(database, unitId, 'pdf').id;
  const id = createAnnotationId(materialId, 2);
  const failedCommit = commitWithInk(
    database,
    [{ id, writeInk: () => undefined }],
    () => undefined,
    {
      onProgress: () => (services.storageSpace.isFull = true),
    },
  );
  await expect(failedCommit).rejects.toThrow();
  services.storageSpace.isFull = false;
  database.runTransaction((transaction) => ensureAnnotation(transaction, materialId, 2));
  copySurface(database, getSurfaceIds(database, unitId).notebook, id);

  discardStagedInk(database);

  expect(loadSurface(database, id).strokes).toHaveLength(1);
});
