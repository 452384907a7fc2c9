import { strToU8, zipSync } from 'fflate';

import { createTestServices } from '@/test/createTestServices';

import { receiveFile } from './receiveFile';
import { redirectIncomingUrl } from './redirectIncomingUrl';

const createZip = (path) => zipSync({ [path]: strToU8('{}') });

it.each([
  ['unit', 'opaque', createZip('unit.json')],
  ['backup', 'opaque', createZip('backup.json')],
  ['spreadsheet', 'opaque', createZip('xl/workbook.xml')],
  ['spreadsheet', 'list.csv', strToU8('Name;Grade')],
  ['unit', 'damaged.pautaunit', strToU8('not a zip')],
])('detects a %s in the file %s', async (expectedKind, name, bytes) => {
  const services = await createTestServices();
  await services.files.writeBytes(`file:///shared/${name}`, bytes);
  expect((await receiveFile(services, `file:///shared/${name}`)).kind).toBe(expectedKind);
});

it('redirects a content URI to the open route', () => {
  expect(redirectIncomingUrl('content://mail/7?part=1')).toBe(
    '/open?uri=content%3A%2F%2Fmail%2F7%3Fpart%3D1',
  );
});

it.each([
  'pauta://class/1',
  'pauta:///%63lass/1',
  'exp+pauta://x/../class/1',
  'pauta:///import/unit?uri=x',
  'pauta://settings/backup?uri=x',
])('redirects the link %s to Home', (url) => {
  expect(redirectIncomingUrl(url)).toBe('/');
});

it('keeps a link to a task', () => {
  expect(redirectIncomingUrl('pauta://tasks?taskId=1')).toBe('pauta://tasks?taskId=1');
});
