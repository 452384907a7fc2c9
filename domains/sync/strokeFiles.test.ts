import { strokes } from '@/domains/ink/schema';
import { notebooks } from '@/domains/notebooks/schema';
import { purgeRecord } from '@/domains/trash/purge';
import { createSyncDevice, syncInOrder } from '@/test/createSyncDevice';
import { createPage, drawStroke, eraseStroke, listStrokeColors } from '@/test/syncSteps';

import { runSync } from './engine';

let tablet;
let phone;
let notebookId;
let pageId;

beforeEach(async () => {
  tablet = await createSyncDevice();
  phone = await createSyncDevice(tablet.cloud);
  ({ notebookId, pageId } = createPage(tablet));
  drawStroke(tablet, pageId, 'black');
  await syncInOrder(tablet, phone);
});

const listStrokeFileNames = () =>
  [...tablet.cloud.files.keys()].filter((name) => name.includes('.strokes.'));
const readStrokeFiles = () =>
  listStrokeFileNames().map((name) => Buffer.from(tablet.cloud.files.get(name)).toString());

it('replaces the file of a page with the old one plus the new operations', async () => {
  const [oldContent] = readStrokeFiles();
  drawStroke(tablet, pageId, 'red');
  eraseStroke(tablet, pageId, 'black');

  await runSync(tablet);

  const contents = readStrokeFiles();
  expect(contents).toHaveLength(1);
  expect(contents[0].startsWith(oldContent)).toBe(true);
  expect(contents[0].trim().split('\n')).toHaveLength(3);
});

it('merges concurrent files of a page into one', async () => {
  phone.replica.setDelayed(true);
  drawStroke(tablet, pageId, 'red');
  drawStroke(phone, pageId, 'blue');
  await syncInOrder(tablet, phone);
  phone.replica.setDelayed(false);
  expect(listStrokeFileNames()).toHaveLength(2);

  await syncInOrder(tablet, phone);

  expect(listStrokeFileNames()).toHaveLength(1);
  for (const device of [tablet, phone])
    expect(listStrokeColors(device, pageId)).toEqual(['black', 'blue', 'red']);
});

it('keeps ink erased when a stale device refills a reset directory', async () => {
  eraseStroke(tablet, pageId, 'black');
  await runSync(tablet);
  tablet.cloud.files.clear();

  await syncInOrder(phone, tablet, phone);

  expect([listStrokeColors(tablet, pageId), listStrokeColors(phone, pageId)]).toEqual([[], []]);
});

it('keeps the old file when its successor cannot be written', async () => {
  const [oldName] = listStrokeFileNames();
  drawStroke(tablet, pageId, 'red');
  tablet.syncStore.failure = 'refused';

  await expect(runSync(tablet)).rejects.toThrow('quota');

  expect(listStrokeFileNames()).toContain(oldName);
});

it('keeps a file whose operations it could not read', async () => {
  phone.replica.setDelayed(true);
  drawStroke(tablet, pageId, 'red');
  await runSync(tablet);
  const [tabletName] = listStrokeFileNames();
  phone.replica.deliverTruncated(tabletName, 50);
  drawStroke(phone, pageId, 'blue');

  await runSync(phone);
  phone.replica.setDelayed(false);

  expect(listStrokeFileNames()).toContain(tabletName);
});

it('sends a stroke that is drawn while its page is being uploaded', async () => {
  drawStroke(tablet, pageId, 'red');
  tablet.syncStore.beforeOperation = (operation) =>
    operation === 'write' && drawStroke(tablet, pageId, 'green');
  await runSync(tablet);
  tablet.syncStore.beforeOperation = null;

  await syncInOrder(tablet, phone);

  expect(listStrokeColors(phone, pageId)).toEqual(['black', 'green', 'red']);
});

it('removes the ink of a purged notebook from the directory and from other devices', async () => {
  purgeRecord(tablet.database, notebooks, notebookId);

  await syncInOrder(tablet, phone, tablet);

  expect(listStrokeFileNames()).toEqual([]);
  expect(phone.database.orm.select().from(strokes).all()).toEqual([]);
});
