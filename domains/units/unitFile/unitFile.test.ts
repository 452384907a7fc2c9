import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { isStorageFullError } from '@/core/errors';
import { getAttachmentUri } from '@/core/files';
import { loadSurface } from '@/domains/ink/repository';
import { strokes, surfaceImages } from '@/domains/ink/schema';
import { listPages } from '@/domains/notebooks/queries';
import { pages } from '@/domains/notebooks/schema';
import { cachePickedFile } from '@/test/fakes/documents';
import * as fixtures from '@/test/fixtures/units';

import { getUnit, listMaterials, listUnits } from '../queries';
import { exportUnitFile, type ExportRequest } from './exporting';
import { importStagedUnit } from './importing';
import { stageUnitFile } from './staging';

type Installation = Awaited<ReturnType<typeof fixtures.createUnitFixture>>;

const {
  countStrokes,
  createFilledUnitFixture,
  createUnitFixture,
  describeContents,
  findMaterial,
  getSurfaceIds,
} = fixtures;

async function exportBytes(
  sender: Installation,
  request: Partial<ExportRequest> = {},
): Promise<Uint8Array> {
  const { services, database, files, unitId } = sender;
  const uri = await exportUnitFile(services, {
    unit: getUnit(database, unitId)!,
    materials: listMaterials(database, unitId),
    includesAnnotations: true,
    ...request,
  });
  return files.readBytes(uri);
}

async function stageBytes({ services, files }: Installation, bytes: Uint8Array) {
  return stageUnitFile(services, (await cachePickedFile(files, 'a.pautaunit', bytes)).uri);
}

async function importBytes(
  receiver: Installation,
  bytes: Uint8Array,
  group = receiver.sameLevelGroup,
) {
  return importStagedUnit(receiver.services, await stageBytes(receiver, bytes), group);
}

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

function replaceInJson(
  entries: Unzipped,
  pattern: RegExp | string,
  replacement: string,
): Uint8Array {
  const editedEntries = Object.entries(entries).map(([path, bytes]) => [
    path,
    path.endsWith('.json') ? strToU8(strFromU8(bytes).replace(pattern, replacement)) : bytes,
  ]);
  return zipSync(Object.fromEntries(editedEntries));
}

function removeEntries(entries: Unzipped, pattern: RegExp): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(entries).filter(([path]) => !pattern.test(path))),
  );
}

describe('a bad unit file', () => {
  let validEntries: Unzipped;
  beforeAll(async () => {
    validEntries = unzipSync(await exportBytes(await createFilledUnitFixture()));
  });

  it.each<[string, (entries: Unzipped) => Uint8Array]>([
    ['no zip data', () => strToU8('not a zip')],
    ['a truncated zip', (entries) => zipSync(entries).slice(0, 900)],
    ['an unknown version', (entries) => replaceInJson(entries, '"version":1', '"version":2')],
    ['invalid JSON', (entries) => replaceInJson(entries, /}$/, '')],
    ['no manifest', (entries) => removeEntries(entries, /^unit\.json$/)],
    ['a missing file entry', (entries) => removeEntries(entries, /\.mp4$/)],
    ['a missing ink entry', (entries) => removeEntries(entries, /^ink\//)],
    [
      'an entry outside the archive',
      (entries) => zipSync({ ...entries, '../outside.txt': strToU8('x') }),
    ],
    [
      'a reference outside the archive',
      (entries) => replaceInJson(entries, 'files/1.pdf', '../../documents/1.pdf'),
    ],
    ['a damaged PDF', (entries) => zipSync({ ...entries, 'files/1.pdf': strToU8('x') })],
    [
      'ink beyond the last page',
      (entries) => replaceInJson(entries, '"pageIndex":1', '"pageIndex":3'),
    ],
    ['a link that is not http', (entries) => replaceInJson(entries, 'http://127.0.0.1', 'file://')],
  ])('with %s cannot be read and leaves no file', async (_description, corrupt) => {
    const receiver = await createUnitFixture();

    await expect(stageBytes(receiver, corrupt(validEntries))).rejects.toThrow(
      'This unit file cannot be read',
    );

    expect([...receiver.files.entries.keys()]).toEqual([]);
  });

  it.each([
    ['2 GB', [2e9, 1]],
    ['2000 files', Array<number>(2001).fill(1)],
  ])('over the limit of %s is refused before extraction', async (limit, sizes) => {
    const receiver = await createUnitFixture();
    const { archives } = receiver.services;
    const entries = sizes.map((size, index) => ({
      path: `files/${index}.pdf`,
      size,
      isDirectory: false,
    }));
    jest.spyOn(archives, 'listEntries').mockResolvedValue(entries);
    const extractZip = jest.spyOn(archives, 'extractZip');

    await expect(stageBytes(receiver, zipSync(validEntries))).rejects.toThrow(limit);

    expect(extractZip).not.toHaveBeenCalled();
  });

  it('that declares false sizes is refused after extraction', async () => {
    const receiver = await createUnitFixture();
    jest.spyOn(receiver.files, 'getSize').mockReturnValue(1e9);
    await expect(stageBytes(receiver, zipSync(validEntries))).rejects.toThrow('2 GB');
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
