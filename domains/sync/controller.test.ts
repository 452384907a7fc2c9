import { SyncStoreError } from '@/core/ports/sync';
import { createTask } from '@/domains/planner/tasks';
import { createSyncDevice, dumpRecords } from '@/test/createSyncDevice';
import { createMixedData, listTaskTitles } from '@/test/syncSteps';

import { EDIT_DELAY_MS, getSyncController, POLL_INTERVAL_MS } from './controller';
import { runSync } from './engine';
import { canPurgeExpiredRecords, getSyncState } from './syncState';

let tablet;
let phone;
let controller;
let stopSync;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getPauseReason = () => controller.activity.getState().pauseReason;

async function publishFromPhone(title) {
  createTask(phone.database, { title });
  await runSync(phone);
}

beforeEach(async () => {
  tablet = await createSyncDevice();
  phone = await createSyncDevice(tablet.cloud);
  await publishFromPhone('Before launch');
  jest.useFakeTimers();
  controller = getSyncController(tablet);
  stopSync = controller.start();
  await advanceTime();
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

it('syncs at launch', () => {
  expect(listTaskTitles(tablet)).toEqual(['Before launch']);
});

it('syncs on return to the foreground', async () => {
  await publishFromPhone('In the background');

  tablet.lifecycle.setState('active');
  await advanceTime();

  expect(listTaskTitles(tablet)).toContain('In the background');
});

it('syncs once, shortly after a series of edits', async () => {
  tablet.syncStore.resetCallCounts();
  for (const title of ['First', 'Second']) {
    createTask(tablet.database, { title });
    await advanceTime(EDIT_DELAY_MS - 1);
  }
  expect(tablet.syncStore.callCounts.list).toBe(0);

  await advanceTime(5 * EDIT_DELAY_MS);

  expect(tablet.syncStore.callCounts).toMatchObject({ list: 1, write: 2 });
});

it('sends an edit that is made during the run of a slow store', async () => {
  tablet.syncStore.latencyMs = EDIT_DELAY_MS;
  createTask(tablet.database, { title: 'Before the run' });
  await advanceTime(2.5 * EDIT_DELAY_MS);
  expect(controller.activity.getState().isRunning).toBe(true);

  createTask(tablet.database, { title: 'During the run' });
  await advanceTime(10 * EDIT_DELAY_MS);
  await runSync(phone);

  expect(listTaskTitles(phone)).toEqual(['Before launch', 'Before the run', 'During the run']);
});

it('pauses while offline, although the store would accept writes', async () => {
  tablet.connectivity.setOnline(false);
  createTask(tablet.database, { title: 'Offline' });

  await advanceTime(EDIT_DELAY_MS);

  expect(getPauseReason()).toBe('offline');
  expect(tablet.syncStore.callCounts.write).toBe(0);
});

it('resumes when the connection returns', async () => {
  tablet.connectivity.setOnline(false);
  createTask(tablet.database, { title: 'Offline' });
  await advanceTime(EDIT_DELAY_MS);

  tablet.connectivity.setOnline(true);
  await advanceTime();

  expect([getPauseReason(), tablet.cloud.files.size]).toEqual([null, 2]);
});

it.each(['unavailable', 'accessLost', 'refused'])(
  'pauses while the store is %s, and retries',
  async (failure) => {
    tablet.syncStore.failure = failure;
    createTask(tablet.database, { title: 'Queued' });
    await advanceTime(EDIT_DELAY_MS);
    expect(getPauseReason()).toBe(failure);

    tablet.syncStore.failure = null;
    await advanceTime(POLL_INTERVAL_MS);

    expect([getPauseReason(), tablet.cloud.files.size]).toEqual([null, 2]);
  },
);

it('pauses when the store never answers', async () => {
  tablet.replica.list = () => new Promise(() => undefined);

  void controller.requestSync();
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(getPauseReason()).toBe('unavailable');
});

it('pauses when the device is full, and loses no incoming change', async () => {
  await publishFromPhone('Incoming');
  tablet.storageSpace.isFull = true;
  await controller.requestSync();
  expect(getPauseReason()).toBe('storageFull');

  tablet.storageSpace.isFull = false;
  await controller.requestSync();

  expect(listTaskTitles(tablet)).toContain('Incoming');
});

it('keeps the data on the device and in the directory when sync is turned off', async () => {
  await createMixedData(tablet);
  await controller.requestSync();
  const expectedState = [dumpRecords(tablet), new Map(tablet.cloud.files)];

  await controller.disconnect();
  await advanceTime(POLL_INTERVAL_MS);

  expect(getSyncState(tablet.database)).toBeNull();
  expect([dumpRecords(tablet), tablet.cloud.files]).toEqual(expectedState);
});

it('turns sync off without waiting for a store that does not answer', async () => {
  tablet.replica.list = () => new Promise(() => undefined);
  void controller.requestSync();
  await advanceTime();

  await controller.disconnect();

  expect(getSyncState(tablet.database)).toBeNull();
});

it('stays off when the directory picker is cancelled', async () => {
  await controller.disconnect();
  tablet.syncDirectory.pick = async () => null;

  expect(await controller.connect()).toBe(false);
  expect(getSyncState(tablet.database)).toBeNull();
});

it('writes nothing after reconnecting to a directory that is up to date', async () => {
  await createMixedData(tablet);
  await controller.requestSync();
  const expectedNames = [...tablet.cloud.files.keys()];
  await controller.disconnect();
  tablet.syncStore.resetCallCounts();

  await controller.connect();
  await advanceTime();

  expect(tablet.syncStore.callCounts.write).toBe(0);
  expect([...tablet.cloud.files.keys()]).toEqual(expectedNames);
});

it('gets a damaged file again from the device that holds its content', async () => {
  await publishFromPhone('Damaged');
  tablet.cloud.files.set([...tablet.cloud.files.keys()].at(-1), new Uint8Array(3));
  await controller.requestSync();

  await controller.replaceDamagedFiles();
  await runSync(phone);
  await controller.requestSync();

  expect(listTaskTitles(tablet)).toContain('Damaged');
});

it('allows the automatic purge only soon after a sync', () => {
  const nowMs = tablet.clock.now();

  expect(canPurgeExpiredRecords(tablet.database, nowMs)).toBe(true);
  expect(canPurgeExpiredRecords(tablet.database, nowMs + 3_600_000)).toBe(false);
});

it('forbids the automatic purge while changes from a newer version are unread', async () => {
  tablet.cloud.files.set(`v999.record.tasks.id.${'0'.repeat(32)}.json`, new Uint8Array(1));

  await controller.requestSync();

  expect(canPurgeExpiredRecords(tablet.database, tablet.clock.now())).toBe(false);
});

describe('replacing a whole file whose download failed', () => {
  beforeEach(async () => {
    await publishFromPhone('Only in the directory');
    tablet.syncStore.beforeOperation = (operation) => {
      if (operation === 'read') throw new SyncStoreError('refused', 'download failed');
    };
    await controller.requestSync();
  });

  it('keeps the file while it cannot be read', async () => {
    await controller.replaceDamagedFiles();

    tablet.syncStore.beforeOperation = null;
    await controller.requestSync();
    expect(listTaskTitles(tablet)).toContain('Only in the directory');
  });

  it('keeps the file when it has arrived since the report', async () => {
    tablet.syncStore.beforeOperation = null;

    await controller.replaceDamagedFiles();

    await controller.requestSync();
    expect(listTaskTitles(tablet)).toContain('Only in the directory');
  });
});
