import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { byteMutationArbitrary } from '@/test/byteMutations';
import { exportBytes, importBytes, stageBytes } from '@/test/fixtures/unitFiles';
import { createFilledUnitFixture, createUnitFixture } from '@/test/fixtures/units';

import { listUnitSummaries } from '../queries';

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

describe('a mutated unit file', () => {
  const MATERIAL_COUNT = 7;
  let validBytes: Uint8Array;
  beforeAll(async () => {
    validBytes = await exportBytes(await createFilledUnitFixture());
  });

  async function expectAllOrNothing(bytes: Uint8Array): Promise<void> {
    const receiver = await createUnitFixture();
    const errorMessage = await importBytes(receiver, bytes).then(
      () => null,
      ({ message }: Error) => message,
    );
    const units = listUnitSummaries(receiver.database, receiver.sameLevelGroup.id);
    if (errorMessage === null) return expect(units[0]?.materials).toHaveLength(MATERIAL_COUNT);
    expect(errorMessage).toMatch(/^This unit file cannot be read|2 GB/);
    expect(units).toEqual([]);
    expect([...receiver.files.entries.keys()]).toEqual([]);
  }

  it('imports every material or nothing when the archive is mutated', async () => {
    await fc.assert(
      fc.asyncProperty(byteMutationArbitrary, (mutateBytes) =>
        expectAllOrNothing(mutateBytes(validBytes)),
      ),
      { seed: 5, numRuns: 40 },
    );
  });

  it('imports every material or nothing when one entry is mutated', async () => {
    const entries = unzipSync(validBytes);
    const pathArbitrary = fc.oneof(
      fc.constant('unit.json'),
      fc.constantFrom(...Object.keys(entries)),
    );
    await fc.assert(
      fc.asyncProperty(pathArbitrary, byteMutationArbitrary, (path, mutateBytes) =>
        expectAllOrNothing(zipSync({ ...entries, [path]: mutateBytes(entries[path]!) })),
      ),
      { seed: 5, numRuns: 60 },
    );
  });
});
