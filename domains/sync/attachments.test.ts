import { randomBytes } from 'node:crypto';

import { createTask } from '@/domains/planner/tasks';
import { purgeRecord } from '@/domains/trash/purge';
import { listMaterials } from '@/domains/units/queries';
import { materials } from '@/domains/units/schema';
import { createSyncDevice, syncInOrder } from '@/test/createSyncDevice';
import { attachVideo } from '@/test/syncSteps';

import { CHUNK_BYTE_COUNT } from './content';
import { runSync } from './engine';

const videoBytes = new Uint8Array(randomBytes(2 * CHUNK_BYTE_COUNT + 100));

let tablet;
let phone;
let video;

beforeEach(async () => {
  tablet = await createSyncDevice();
  phone = await createSyncDevice(tablet.cloud);
  video = await attachVideo(tablet, videoBytes);
});

const listChunkNames = () =>
  [...tablet.cloud.files.keys()].filter((name) => name.includes('.chunk.'));
const hasVideo = ({ files }) =>
  files.getSize(video.uri) !== null &&
  Buffer.compare(files.entries.get(video.uri), videoBytes) === 0;

it('transfers a file in chunks, without reading it whole', async () => {
  const readBytes = jest.spyOn(tablet.files, 'readBytes');

  await syncInOrder(tablet, phone);

  expect(listChunkNames().map((name) => tablet.cloud.files.get(name).length)).toEqual([
    CHUNK_BYTE_COUNT,
    CHUNK_BYTE_COUNT,
    100,
  ]);
  expect(readBytes).not.toHaveBeenCalled();
  expect(hasVideo(phone)).toBe(true);
});

it('stores equal content once', async () => {
  await attachVideo(tablet, videoBytes);

  await runSync(tablet);

  expect(listChunkNames()).toHaveLength(3);
});

describe('with a truncated chunk', () => {
  let report;

  beforeEach(async () => {
    await runSync(tablet);
    phone.replica.setDelayed(true);
    phone.replica.deliverTruncated(listChunkNames()[1], 1000);
    report = await runSync(phone);
  });

  it('shows the material, without a partial file', () => {
    expect(listMaterials(phone.database, video.unitId)).toHaveLength(1);
    expect(phone.files.getSize(video.uri)).toBeNull();
    expect(report.missingAttachmentCount).toBe(1);
  });

  it('resumes from that chunk', async () => {
    phone.replica.setDelayed(false);
    phone.syncStore.resetCallCounts();

    await runSync(phone);

    expect(phone.syncStore.callCounts.read).toBe(2);
    expect(hasVideo(phone)).toBe(true);
  });
});

it('sends an edit before the rest of a long upload', async () => {
  tablet.syncStore.beforeOperation = () => {
    if (listChunkNames().length === 0) return;
    createTask(tablet.database, { title: 'Urgent' });
    tablet.syncStore.beforeOperation = null;
  };

  await runSync(tablet);

  const lastKinds = [...tablet.cloud.files.keys()].slice(-5).map((name) => name.split('.')[1]);
  expect(lastKinds).toEqual(['chunk', 'record', 'chunk', 'chunk', 'attachment']);
});

it('uploads the file again from another device after the directory is reset', async () => {
  await syncInOrder(tablet, phone);
  tablet.cloud.files.clear();
  const newTablet = await createSyncDevice(tablet.cloud);

  await syncInOrder(phone, newTablet);

  expect(hasVideo(newTablet)).toBe(true);
});

it('repairs a partial chunk whose manifest is already in the directory', async () => {
  await runSync(tablet);
  tablet.cloud.files.delete(listChunkNames()[0]);
  tablet.syncStore.failure = 'refused';
  await expect(runSync(tablet)).rejects.toThrow('quota exhausted');
  tablet.syncStore.failure = null;

  await syncInOrder(tablet, phone);

  expect(hasVideo(phone)).toBe(true);
});

it('downloads the files that fit, and does not start one that would fill the device', async () => {
  const smallVideo = await attachVideo(tablet, new Uint8Array(10));
  await runSync(tablet);
  phone.files.getAvailableBytes = () => CHUNK_BYTE_COUNT;

  await expect(runSync(phone)).rejects.toThrow('no space left');

  expect([...phone.files.entries.keys()]).toEqual([smallVideo.uri]);
});

it('removes the chunks of a purged material', async () => {
  await runSync(tablet);
  purgeRecord(tablet.database, materials, video.materialId);

  await runSync(tablet);

  expect(listChunkNames()).toEqual([]);
});

it('keeps the chunks of a material whose row has not arrived', async () => {
  await runSync(tablet);
  phone.replica.setDelayed(true);
  phone.replica.deliverTruncated(
    [...tablet.cloud.files.keys()].find((name) => name.includes('.materials.')),
    0,
  );

  await syncInOrder(phone, phone);
  phone.replica.setDelayed(false);

  expect(listChunkNames()).toHaveLength(3);
});
