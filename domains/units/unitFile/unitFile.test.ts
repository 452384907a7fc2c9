import { strFromU8, unzipSync } from 'fflate';

import { isStorageFullError } from '@/core/errors';
import { getAttachmentUri } from '@/core/files';
import { loadSurface } from '@/domains/ink/repository';
import { strokes, surfaceImages } from '@/domains/ink/schema';
import { listPages } from '@/domains/notebooks/queries';
import { pages } from '@/domains/notebooks/schema';
import { exportBytes, importBytes, stageBytes, type Installation } from '@/test/fixtures/unitFiles';
import * as fixtures from '@/test/fixtures/units';

import { getUnit, listUnits } from '../queries';
import type { ExportRequest } from './exporting';
import { importStagedUnit } from './importing';

const {
  countStrokes,
  createFilledUnitFixture,
  createUnitFixture,
  describeContents,
  findMaterial,
  getSurfaceIds,
} = fixtures;

async function transferUnit(sender: Installation, request?: Partial<ExportRequest>) {
  const receiver = await createUnitFixture();
  return { ...receiver, unitId: await importBytes(receiver, await exportBytes(sender, request)) };
}

describe('a unit file', () => {
  it('transfers every kind of material with identical bytes', async () => {
    const sender = await createFilledUnitFixture();
    const receiver = await transferUnit(sender);
    expect(describeContents(receiver.services, receiver.unitId)).toEqual(
      describeContents(sender.services, sender.unitId),
    );
  });

  it.each([
    [true, { pdf: 1, notebook: 1 }],
    [false, { pdf: 0, notebook: 1 }],
  ])(
    'with includesAnnotations %s transfers the strokes %j',
    async (includesAnnotations, expected) => {
      const { database, unitId } = await transferUnit(await createFilledUnitFixture(), {
        includesAnnotations,
      });
      expect(countStrokes(database, unitId)).toEqual(expected);
    },
  );

  it('transfers only the visible part of a cropped image', async () => {
    const sender = await createFilledUnitFixture();
    const placement = {
      centerX: 90,
      centerY: 80,
      width: 60,
      height: 40,
      rotation: 15,
      cropX: 0.1,
      cropY: 0,
      cropWidth: 0.5,
      cropHeight: 1,
    };
    const surfaceId = getSurfaceIds(sender.database, sender.unitId).notebook;
    const filePath = findMaterial(sender.database, sender.unitId, 'image').filePath!;
    sender.database.runTransaction((transaction) =>
      transaction.insert(surfaceImages, { ...placement, surfaceId, filePath, stackingIndex: 0 }),
    );

    const { database, files, unitId } = await transferUnit(sender);

    const [image] = loadSurface(database, getSurfaceIds(database, unitId).notebook).images;
    expect(image).toMatchObject({ ...placement, cropX: 0, cropWidth: 1 });
    expect(await files.readBytes(getAttachmentUri(files, image!.filePath))).toEqual(
      fixtures.JPEG_BYTES.slice(0, 3),
    );
  });

  it('holds no entry of a material that is left out', async () => {
    const sender = await createFilledUnitFixture();
    const materials = [findMaterial(sender.database, sender.unitId, 'note')];
    expect(Object.keys(unzipSync(await exportBytes(sender, { materials })))).toEqual(['unit.json']);
  });

  it('holds no erased ink', async () => {
    const sender = await createFilledUnitFixture();
    sender.database.runTransaction((transaction) => {
      for (const { id } of transaction.orm.select().from(strokes).all())
        transaction.softDelete(strokes, id);
    });
    const paths = Object.keys(unzipSync(await exportBytes(sender)));
    expect(paths.filter((path) => path.startsWith('ink/'))).toEqual([]);
  });

  it('holds no deleted page', async () => {
    const sender = await createFilledUnitFixture();
    const notebookId = findMaterial(sender.database, sender.unitId, 'notebook').notebookId!;
    const page = listPages(sender.database, notebookId)[0]!;
    sender.database.runTransaction((transaction) => {
      transaction.insert(pages, { ...page, id: undefined, bookmarkName: 'Kept' });
      transaction.softDelete(pages, page.id);
    });

    const { database, unitId } = await transferUnit(sender);

    const importedPages = listPages(
      database,
      findMaterial(database, unitId, 'notebook').notebookId!,
    );
    expect(importedPages.map(({ bookmarkName }) => bookmarkName)).toEqual(['Kept']);
  });

  it('holds no id, timestamp or group name of the sender', async () => {
    const entries = Object.entries(unzipSync(await exportBytes(await createFilledUnitFixture())));
    const json = entries
      .flatMap(([path, bytes]) => (path.endsWith('.json') ? strFromU8(bytes) : []))
      .join();
    expect(json).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}|hlc|createdAt|2º A/i);
  });

  it('gives two independent units when imported twice', async () => {
    const bytes = await exportBytes(await createFilledUnitFixture());
    const receiver = await createUnitFixture();
    const firstId = await importBytes(receiver, bytes);
    const secondId = await importBytes(receiver, bytes);

    fixtures.annotatePage(receiver.database, findMaterial(receiver.database, firstId, 'pdf').id, 1);

    expect(countStrokes(receiver.database, firstId)).toEqual({ pdf: 2, notebook: 1 });
    expect(countStrokes(receiver.database, secondId)).toEqual({ pdf: 1, notebook: 1 });
  });

  it.each([
    ['sameLevelGroup', ['criterion-1']],
    ['otherLevelGroup', []],
  ] as const)('imported into %s has the criteria %j', async (groupName, expectedIds) => {
    const receiver = await createUnitFixture();
    const unitId = await importBytes(
      receiver,
      await exportBytes(await createUnitFixture()),
      receiver[groupName],
    );
    expect(getUnit(receiver.database, unitId)?.criterionIds).toEqual(expectedIds);
  });
});

describe('with full storage', () => {
  it('an import leaves no row or attachment', async () => {
    const receiver = await createUnitFixture();
    const { services, database, files, sameLevelGroup } = receiver;
    const staged = await stageBytes(receiver, await exportBytes(await createFilledUnitFixture()));
    const onProgress = (fraction: number) => void (services.storageSpace.isFull = fraction === 1);

    const error = await importStagedUnit(services, staged, sameLevelGroup, { onProgress }).catch(
      (cause) => cause,
    );

    expect(isStorageFullError(error)).toBe(true);
    expect(listUnits(database, sameLevelGroup.id)).toEqual([]);
    expect(await files.listFiles(files.documentDirectoryUri)).toEqual([]);
  });

  it('an export leaves no file', async () => {
    const sender = await createFilledUnitFixture();
    const expectedUris = [...sender.files.entries.keys()];
    sender.services.storageSpace.isFull = true;

    await expect(exportBytes(sender)).rejects.toThrow('ENOSPC');

    expect([...sender.files.entries.keys()]).toEqual(expectedUris);
  });
});
