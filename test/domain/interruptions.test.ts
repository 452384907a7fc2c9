// Interrupts each kind of write at each of its storage steps, then launches the app again.
import { isDeepStrictEqual } from 'node:util';

import { isStorageFullError } from '@/core/errors';
import { createBackup } from '@/domains/backup/createBackup';
import { openBackup } from '@/domains/backup/openBackup';
import { restoreBackup } from '@/domains/backup/restoreBackup';
import { copyUnit } from '@/domains/copying/copyUnit';
import { planNextYear, startNextYear } from '@/domains/copying/nextYear';
import { loadGradebook } from '@/domains/gradebook/gradebook';
import { notebooks } from '@/domains/notebooks/schema';
import { createTask } from '@/domains/planner/tasks';
import { extractTable } from '@/domains/spreadsheets/extractTable';
import { applyImport, planImport } from '@/domains/spreadsheets/importPlan';
import { proposeMapping } from '@/domains/spreadsheets/proposeMapping';
import { readWorkbook } from '@/domains/spreadsheets/readWorkbook';
import { runSync } from '@/domains/sync/engine';
import { purgeRecord } from '@/domains/trash/purge';
import { purgeWithFiles, removeUnusedFiles } from '@/domains/trash/unusedFiles';
import { addFileMaterials } from '@/domains/units/addFiles';
import { getUnit, listMaterials } from '@/domains/units/queries';
import { addNotebookMaterial } from '@/domains/units/repository';
import { units } from '@/domains/units/schema';
import { exportUnitFile } from '@/domains/units/unitFile/exporting';
import { importStagedUnit } from '@/domains/units/unitFile/importing';
import { stageUnitFile } from '@/domains/units/unitFile/staging';

import { createBackupBytes } from '../backupSteps';
import { dumpRecords, syncInOrder } from '../createSyncDevice';
import { encodeLines } from '../fixtures/spreadsheets';
import { addFiles, createUnitFixture, JPEG_BYTES } from '../fixtures/units';
import { FRESH_INSTALLATION, runProcess } from '../interruptibleDevice';
import { createPage, drawStroke } from '../syncSteps';
import { getAttachmentSizes } from '../versionFixtures';

const COPY_OPTIONS = { includesAnnotations: true };
const VIDEO_BYTES = Uint8Array.of(0, 0, 0, 24, 1, 2);

/** The states and files that the scenarios start from. */
const given = {};

async function runToEnd(state, work) {
  const result = await runProcess(state, work);
  if (result.error) throw result.error;
  return result;
}

function pickFile({ files }, name, bytes) {
  const uri = `${files.cacheDirectoryUri}DocumentPicker/${name}`;
  files.entries.set(uri, bytes);
  return { uri, name };
}

async function createTabletData(device) {
  const { database } = device;
  const { yearId, unitId, group, sameLevelGroup } = await createUnitFixture(device);
  const { notebookId, pageId } = createPage(device);
  drawStroke(device, pageId, '#111827');
  addNotebookMaterial(database, unitId, notebookId);
  await addFiles(device, unitId, { 'Experiment.mp4': VIDEO_BYTES });
  const unitFileUri = await exportUnitFile(device, {
    unit: getUnit(database, unitId),
    materials: listMaterials(database, unitId),
    ...COPY_OPTIONS,
  });
  Object.assign(given, { yearId, unitId, group, sameLevelGroup, notebookId, pageId });
  given.unitFileBytes = await device.files.readBytes(unitFileUri);
  given.backupBytes = await createBackupBytes(device);
}

beforeAll(async () => {
  given.empty = (await runToEnd(FRESH_INSTALLATION, () => undefined)).state;
  given.tablet = (await runToEnd(given.empty, createTabletData)).state;
  const syncedTablet = (await runToEnd(given.tablet, runSync)).state;
  given.newPhone = { ...given.empty, cloudFiles: syncedTablet.cloudFiles };

  const purgingPhone = await runToEnd(given.newPhone, async (device) => {
    await runSync(device);
    purgeRecord(device.database, notebooks, given.notebookId);
    await runSync(device);
  });
  const editingTablet = await runToEnd(syncedTablet, (device) => {
    drawStroke(device, given.pageId, '#DC2626');
    createTask(device.database, { title: 'Unsent' });
  });
  given.editingTablet = editingTablet.state;
  given.conflictingTablet = { ...editingTablet.state, cloudFiles: purgingPhone.state.cloudFiles };
});

/** Writes that leave either the old data or the new, and the state that each starts from. */
const atomicWrites = {
  'the first migration': [() => FRESH_INSTALLATION, () => undefined],
  'adding attachments': [
    () => given.tablet,
    (device) =>
      addFileMaterials(device, given.unitId, [
        pickFile(device, 'Graph.jpg', JPEG_BYTES),
        pickFile(device, 'Pendulum.mp4', VIDEO_BYTES),
      ]),
  ],
  'a unit copy': [
    () => given.tablet,
    ({ database }) => copyUnit(database, given.unitId, given.sameLevelGroup, COPY_OPTIONS),
  ],
  'a unit import': [
    () => given.tablet,
    async (device) => {
      const { uri } = pickFile(device, 'Equations.pautaunit', given.unitFileBytes);
      await importStagedUnit(device, await stageUnitFile(device, uri), given.sameLevelGroup);
    },
  ],
  'a spreadsheet import': [
    () => given.tablet,
    ({ database }) => {
      const [sheet] = readWorkbook(encodeLines('Alumno;Examen', 'Ana Gil;7', 'Leo Paz;5,5'));
      const table = extractTable(sheet, proposeMapping(sheet, 'grades', 1, []));
      const gradebook = loadGradebook(database, given.group.id);
      applyImport(database, planImport(gradebook, table, {}, '2027-01-19'));
    },
  ],
  'starting the next year': [
    () => given.tablet,
    ({ database }) =>
      startNextYear(database, planNextYear(database, given.yearId), [given.group.id], COPY_OPTIONS),
  ],
  'a backup': [() => given.tablet, createBackup],
  'a restore': [
    () => given.empty,
    async (device) => {
      const { uri } = pickFile(device, 'Pauta.pautabackup', given.backupBytes);
      await restoreBackup(device, await openBackup(device, uri), 'keepNewer');
    },
  ],
  'a purge': [
    () => given.tablet,
    (device) => purgeWithFiles(device, () => purgeRecord(device.database, units, given.unitId)),
  ],
};

/** A sync continues where it stopped. */
const syncStartStates = {
  'sending a first sync': () => given.tablet,
  'sending edits': () => given.editingTablet,
  'receiving a first sync': () => given.newPhone,
  'receiving a purge of unsent ink': () => given.conflictingTablet,
};

/** The second run removes the files of what the first one purged. */
const syncUntilIdle = (device) => syncInOrder(device, device);

/** Describes the data after `work` and two launches' clean-up, without ids, which differ by run. */
async function describeData(state, work) {
  let description;
  await runToEnd(state, async (device) => {
    const { cloud, connection, files } = device;
    await work?.(device);
    await removeUnusedFiles(device);
    await removeUnusedFiles(device);
    const countRows = (tableName) =>
      connection.selectArrays(`select * from ${tableName}`, []).length;
    description = {
      records: dumpRecords(device)
        .map((line) => JSON.parse(line))
        .map(({ tableName, values }) => [tableName, values?.title, values?.deletedAt].join())
        .sort(),
      attachmentSizes: Object.values(getAttachmentSizes(device)).sort(),
      storedFileCount: (await files.listFiles(files.documentDirectoryUri)).length,
      cloudFileSizes: [...cloud.files.values()].map(({ length }) => length).sort(),
      outboxCount: countRows('local_outbox'),
      conflictRecordCount: countRows('local_purge_conflict_records'),
    };
  });
  return description;
}

async function* iterateInterruptions(initialState, write, kind) {
  const { stepCount } = await runProcess(initialState, write, { kind, stepIndex: Infinity });
  expect(stepCount).toBeGreaterThan(0);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const { state, error } = await runProcess(initialState, write, { kind, stepIndex });
    // Only an error that is recognized as full storage gets that message.
    if (kind === 'fullStorage' && error && !isStorageFullError(error)) throw error;
    yield { stepIndex, state, hasFailed: !!error };
  }
}

describe.each(['kill', 'fullStorage'])('with a %s at any step', (kind) => {
  it.each(Object.keys(atomicWrites))('%s is all or nothing, and can be repeated', async (name) => {
    const [getInitialState, write] = atomicWrites[name];
    const initialData = await describeData(getInitialState());
    const expectedData = await describeData(getInitialState(), write);

    for await (const { stepIndex, state, hasFailed } of iterateInterruptions(
      getInitialState(),
      write,
      kind,
    )) {
      const isUnchanged = isDeepStrictEqual(await describeData(state), initialData);
      const actualData = await describeData(state, hasFailed && isUnchanged ? write : undefined);
      expect({ stepIndex, ...actualData }).toEqual({ stepIndex, ...expectedData });
    }
  });

  it.each(Object.keys(syncStartStates))('%s is completed at the next launch', async (name) => {
    const initialState = syncStartStates[name]();
    const expectedData = await describeData(initialState, syncUntilIdle);

    for await (const { stepIndex, state } of iterateInterruptions(initialState, runSync, kind)) {
      const actualData = await describeData(state, syncUntilIdle);
      expect({ stepIndex, ...actualData }).toEqual({ stepIndex, ...expectedData });
    }
  });
});
