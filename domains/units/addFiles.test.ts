import { CancellationError, isStorageFullError } from '@/core/errors';
import { cachePickedFile } from '@/test/fakes/documents';
import { createPdf, createRotatedPdf } from '@/test/fixtures/pdf';
import { addFiles, createUnitFixture, findMaterial, JPEG_BYTES } from '@/test/fixtures/units';

import { addFileMaterials } from './addFiles';
import { listMaterials } from './queries';

async function addOneFile(name: string, bytes: Uint8Array, reportedSize = bytes.length) {
  const { services, database, files, unitId } = await createUnitFixture();
  jest.spyOn(files, 'getSize').mockReturnValue(reportedSize);
  const readBytes = jest.spyOn(files, 'readBytes');
  const { rejections } = await addFiles(services, unitId, { [name]: bytes });
  return {
    material: listMaterials(database, unitId)[0],
    message: rejections[0]?.message,
    readBytes,
  };
}

describe('addFileMaterials', () => {
  it('takes the kind and title from each file name, in order', async () => {
    const { services, database, unitId } = await createUnitFixture();

    await addFiles(services, unitId, {
      'Tema_3.v2.PDF': await createPdf(),
      'Deck.odp': Uint8Array.of(1),
      'Foto.HEIC': JPEG_BYTES,
      'Clip.mov': Uint8Array.of(2),
    });

    expect(listMaterials(database, unitId).map(({ kind, title }) => [kind, title])).toEqual([
      ['pdf', 'Tema 3.v2'],
      ['slides', 'Deck'],
      ['image', 'Foto'],
      ['video', 'Clip'],
    ]);
  });

  it('stores the displayed size of cropped and rotated pages', async () => {
    const { material } = await addOneFile('a.pdf', await createRotatedPdf());

    expect(material?.pageRuns?.map(({ width, height }) => [width, height])).toEqual([
      [400, 600],
      [580, 420],
      [440, 560],
      [540, 460],
    ]);
  });

  it('adds the usable files and reports the others', async () => {
    const { services, database, unitId } = await createUnitFixture();

    const { rejections } = await addFiles(services, unitId, {
      'Letter.docx': Uint8Array.of(1),
      'Good.pdf': await createPdf(),
    });

    expect(rejections.map(({ fileName }) => fileName)).toEqual(['Letter.docx']);
    expect(findMaterial(database, unitId, 'pdf').title).toBe('Good');
  });

  it('names the password as the cause when a PDF needs one', async () => {
    const bytes = await createPdf({ passwords: { userPassword: 'user', ownerPassword: 'owner' } });
    expect((await addOneFile('a.pdf', bytes)).message).toMatch(/needs a password/);
  });

  it('opens a PDF that only restricts editing', async () => {
    const bytes = await createPdf({ pageCount: 2, passwords: { ownerPassword: 'owner' } });
    expect((await addOneFile('a.pdf', bytes)).material?.pageRuns).toEqual([
      { width: 595, height: 842, pageCount: 2 },
    ]);
  });

  it.each([
    ['is empty', () => new Uint8Array()],
    ['is a web page', () => new TextEncoder().encode('<html>Sign in with your password</html>')],
    ['is truncated', (bytes: Uint8Array) => bytes.slice(0, 200)],
  ])('names damage as the cause when a PDF %s', async (_description, damage) => {
    expect((await addOneFile('a.pdf', damage(await createPdf()))).message).toMatch(/damaged/);
  });

  it('refuses a PDF over 500 MB without reading it', async () => {
    const { message, readBytes } = await addOneFile('a.pdf', await createPdf(), 500e6 + 1);

    expect(message).toMatch(/500 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('adds a PDF over 100 MB as view-only without reading it', async () => {
    const { material, readBytes } = await addOneFile('a.pdf', await createPdf(), 100e6 + 1);

    expect(material).toMatchObject({ kind: 'pdf', pageRuns: null });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('leaves no row or file when storage fills after the first file', async () => {
    const { services, database, files, unitId } = await createUnitFixture();
    const file = await cachePickedFile(files, 'a.pdf', await createPdf());
    const onProgress = () => void (services.storageSpace.isFull = true);

    const error = await addFileMaterials(services, unitId, [file, file], { onProgress }).catch(
      (cause) => cause,
    );

    expect(isStorageFullError(error)).toBe(true);
    expect(listMaterials(database, unitId)).toEqual([]);
    expect(await files.listFiles(files.documentDirectoryUri)).toEqual([]);
  });

  it('leaves no file when cancelled', async () => {
    const { services, files, unitId } = await createUnitFixture();
    const file = await cachePickedFile(files, 'a.pdf', await createPdf());
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(addFileMaterials(services, unitId, [file, file], options)).rejects.toThrow(
      CancellationError,
    );

    expect(await files.listFiles(files.documentDirectoryUri)).toEqual([]);
  });
});
