import { isDeepStrictEqual } from 'node:util';

import { millisecondsInDay } from 'date-fns/constants';

import { getAttachmentUri } from '@/core/files';
import { SyncStoreError } from '@/core/ports/sync';
import { CHUNK_BYTE_COUNT } from '@/domains/sync/content';
import { runSync } from '@/domains/sync/engine';
import { createFakeCloud, type FakeCloud } from '@/test/fakes/sync/cloud';

import { CrashError, createSimulatedDevice, type SimulatedDevice } from './device';
import { applyRandomEdit, attachFile, createInitialData } from './edits';
import {
  createModel,
  findDifferences,
  listKeptTimestamps,
  takeSnapshot,
  type Model,
} from './model';
import { createSeededRandom, type SeededRandom } from './random';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const MAX_SETTLING_ROUND_COUNT = 8;
/** Less than the 30 days for which a lost value is kept, so that none expires during a run. */
const MAX_CLOCK_JUMP_MS = millisecondsInDay;

interface RunResult {
  divergences: string[];
  lostWrites: string[];
}

interface World {
  cloud: FakeCloud;
  model: Model;
  random: SeededRandom;
  attachments: Map<string, Uint8Array>;
}

type Step = (world: World, device: SimulatedDevice) => unknown;

function recordEdit(
  { model }: World,
  device: SimulatedDevice,
  edit: (device: SimulatedDevice) => void,
): void {
  const before = takeSnapshot(device.connection);
  edit(device);
  model.recordEdit(before, takeSnapshot(device.connection));
}

const editData: Step = (world, device) => recordEdit(world, device, applyRandomEdit);

const addAttachment: Step = async (world, device) => {
  const { random, attachments } = world;
  const filePath = `attachments/${random.createUuid()}.mp4`;
  const bytes = random.createBytes(
    random.createInteger(300) + (random.isBelow(0.05) ? CHUNK_BYTE_COUNT : 0),
  );
  attachments.set(filePath, bytes);
  await device.files.writeBytes(getAttachmentUri(device.files, filePath), bytes);
  recordEdit(world, device, () => attachFile(device, filePath));
};

const transferSomeFiles: Step = ({ random }, { replica }) => {
  replica.setDelayed(true);
  for (const name of replica.listUnsettledNames()) {
    if (random.isBelow(0.6)) replica.transferFile(name);
    else if (random.isBelow(0.3)) replica.deliverTruncated(name, random.createInteger(100));
  }
};

async function ignoreInterruption(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!(error instanceof CrashError || error instanceof SyncStoreError)) throw error;
  }
}

/** A slow store: between its operations the teacher edits, files arrive, and it may start to fail. */
const syncSlowly: Step = async (world, device) => {
  const { random } = world;
  const { storeControls } = device;
  storeControls.beforeOperation = () => {
    if (random.isBelow(0.1)) editData(world, device);
    if (random.isBelow(0.03)) transferSomeFiles(world, device);
    if (random.isBelow(0.04))
      storeControls.failure =
        random.pickItem(['unavailable', 'accessLost', 'refused'] as const) ?? null;
  };
  await ignoreInterruption(runSync(device));
  storeControls.beforeOperation = null;
  storeControls.failure = null;
};

const weightedSteps: [weight: number, step: Step][] = [
  [44, editData],
  [3, addAttachment],
  [18, (_, device) => ignoreInterruption(runSync(device))],
  [7, syncSlowly],
  [
    7,
    ({ random }, device) =>
      ignoreInterruption(device.crashDuring(1 + random.createInteger(10), () => runSync(device))),
  ],
  [8, transferSomeFiles],
  [4, (_, { replica }) => replica.setDelayed(false)],
  [
    3,
    ({ cloud, random }) => cloud.createConflictCopy(random.pickItem([...cloud.files.keys()]) ?? ''),
  ],
  [
    4,
    ({ random }, { clock }) =>
      clock.advance(random.createInteger(2 * MAX_CLOCK_JUMP_MS) - MAX_CLOCK_JUMP_MS),
  ],
  [1, ({ cloud, random }) => cloud.files.delete(random.pickItem([...cloud.files.keys()]) ?? '')],
  [1, ({ cloud }) => cloud.files.clear()],
];
const steps = weightedSteps.flatMap(([weight, step]) => Array<Step>(weight).fill(step));

/** Syncs without faults until a whole round changes nothing. Resolves to false if none does. */
async function settleDevices(cloud: FakeCloud, devices: SimulatedDevice[]): Promise<boolean> {
  const getState = () => [
    new Set(cloud.files.keys()),
    devices.map(({ connection }) => takeSnapshot(connection)),
  ];
  for (const { replica } of devices) replica.setDelayed(false);
  for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex++) {
    const stateBefore = getState();
    let writeCount = 0;
    for (const device of devices) {
      device.storeControls.resetCallCounts();
      await runSync(device);
      writeCount += device.storeControls.callCounts.write;
    }
    if (writeCount === 0 && isDeepStrictEqual(getState(), stateBefore)) return true;
  }
  return false;
}

async function findLostAttachments(
  { attachments }: World,
  { connection, files }: SimulatedDevice,
): Promise<string[]> {
  const problems: string[] = [];
  for (const [filePath] of connection.selectArrays('select file_path from materials', []) as [
    string,
  ][]) {
    const bytes = await files.readBytes(getAttachmentUri(files, filePath)).catch(() => null);
    const expectedBytes = attachments.get(filePath);
    if (!bytes || !expectedBytes || Buffer.compare(bytes, expectedBytes) !== 0)
      problems.push(`${filePath} is missing or altered`);
  }
  return problems;
}

/** Runs one random history, the same for the same `seed`. Each database first runs `setUpSql`. */
export async function simulateRun(seed: number, setUpSql?: string): Promise<RunResult> {
  const random = createSeededRandom(seed);
  const world: World = {
    cloud: createFakeCloud(),
    model: createModel(),
    random,
    attachments: new Map(),
  };
  const devices: SimulatedDevice[] = [];
  for (let index = 0; index < DEVICE_COUNT; index++) {
    const device = await createSimulatedDevice(world.cloud, random);
    if (setUpSql) device.connection.run(setUpSql, []);
    if (random.isBelow(0.3))
      device.clock.advance((random.createInteger(730) - 365) * millisecondsInDay);
    // Sometimes a device brings data of its own.
    if (index === 0 || random.isBelow(0.1)) recordEdit(world, device, createInitialData);
    if (random.isBelow(0.8)) await runSync(device);
    devices.push(device);
  }

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.pickItem(devices);
    if (device) await random.pickItem(steps)?.(world, device);
    for (const { clock } of devices) clock.advance(random.createInteger(3));
  }

  const isSettled = await settleDevices(world.cloud, devices);
  // A new device must get everything from the directory alone.
  const newDevice = await createSimulatedDevice(world.cloud, random);
  await runSync(newDevice);
  devices.push(newDevice);

  const snapshots = devices.map(({ connection }) => takeSnapshot(connection));
  const keptTimestamps = new Set(
    devices.flatMap(({ connection }) => listKeptTimestamps(connection)),
  );
  const lostWrites = snapshots.flatMap((snapshot) =>
    world.model.findLostWrites(snapshot, keptTimestamps),
  );
  for (const device of devices) lostWrites.push(...(await findLostAttachments(world, device)));
  return {
    divergences: [...(isSettled ? [] : ['sync never became idle']), ...findDifferences(snapshots)],
    lostWrites: [...new Set(lostWrites)],
  };
}
