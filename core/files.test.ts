import { createTestServices } from '@/test/createTestServices';

import { createExportUri } from './files';

it.each([
  ['reserved characters', 'Tema 1/2: ¿50 % [#3]?', 'Tema 1 2 ¿50 [ 3].pdf'],
  ['no valid character', '../', 'Pauta.pdf'],
  ['200 emoji', '📐'.repeat(200), `${'📐'.repeat(60)}.pdf`],
])('creates a writable export URI from a title with %s', async (_, title, expectedName) => {
  const services = await createTestServices();
  const uri = createExportUri(services, title, 'pdf');

  await services.files.writeBytes(uri, Uint8Array.of(1));

  expect(decodeURIComponent(uri).split('/').at(-1)).toBe(expectedName);
});
