import { millisecondsInDay } from 'date-fns/constants';

import { grades } from '@/domains/gradebook/schema';
import { createTask, deleteTask, updateTask } from '@/domains/planner/tasks';
import { tasks } from '@/domains/planner/schema';
import { getRegion, setRegion } from '@/domains/school/region';
import { purgeRecord } from '@/domains/trash/purge';
import { listMaterials } from '@/domains/units/queries';
import { addNoteMaterial, createUnit, moveMaterialToUnit } from '@/domains/units/repository';
import { units } from '@/domains/units/schema';
import { createSyncDevice, dumpRecords, syncInOrder } from '@/test/createSyncDevice';
import { insertSchool } from '@/test/fixtures/school';
import {
  createGradeCell,
  createMixedData,
  listTaskTitles,
  readGrade,
  setGrade,
} from '@/test/syncSteps';

import { runSync } from './engine';
import { listLostValues, restoreLostValue } from './lostValues';

let tablet;
let phone;

beforeEach(async () => {
  tablet = await createSyncDevice();
  phone = await createSyncDevice(tablet.cloud);
});

const listNames = (pattern = /./) =>
  [...tablet.cloud.files.keys()].filter((name) => pattern.test(name));
const listLost = ({ database, clock }) => listLostValues(database, clock.now());
const listLostGrades = (device) => listLost(device).map(({ values }) => values.valueTenths / 10);

async function shareGradeCell() {
  const cell = createGradeCell(tablet);
  await syncInOrder(tablet, phone);
  return cell;
}

async function gradeConcurrently(cell, tabletGrade, laterPhoneGrade) {
  setGrade(tablet, cell, tabletGrade);
  phone.clock.advance(1000);
  setGrade(phone, cell, laterPhoneGrade);
  await syncInOrder(tablet, phone, tablet);
}

describe('last write per record', () => {
  it('lets the tablet correct a grade from a phone whose clock is a year ahead', async () => {
    const cell = await shareGradeCell();
    phone.clock.advance(365 * millisecondsInDay);
    setGrade(phone, cell, 4);
    await syncInOrder(phone, tablet);

    setGrade(tablet, cell, 6);
    await syncInOrder(tablet, phone);

    expect([readGrade(tablet, cell), readGrade(phone, cell)]).toEqual([6, 6]);
  });

  it('imports a file written at 09:00 that arrives after the 10:00 sync', async () => {
    phone.clock.setTime('2027-01-19T09:00');
    phone.replica.setDelayed(true);
    createTask(phone.database, { title: 'Written at nine' });
    await runSync(phone);
    tablet.clock.setTime('2027-01-19T10:00');
    createTask(tablet.database, { title: 'Written at ten' });
    await runSync(tablet);

    phone.replica.setDelayed(false);
    await runSync(tablet);

    expect(listTaskTitles(tablet)).toEqual(['Written at nine', 'Written at ten']);
  });

  it('gives one grade when two devices grade the same cell', async () => {
    const cell = await shareGradeCell();

    await gradeConcurrently(cell, 5, 8);

    for (const { database } of [tablet, phone]) {
      expect(database.orm.select().from(grades).all()).toMatchObject([{ valueTenths: 80 }]);
    }
  });

  it('merges two devices that both hold data', async () => {
    await createMixedData(tablet);
    createTask(phone.database, { title: 'Only on the phone' });

    await syncInOrder(tablet, phone, tablet);

    expect(listTaskTitles(tablet)).toEqual(['Corregir los exámenes', 'Only on the phone']);
    expect(dumpRecords(phone)).toEqual(dumpRecords(tablet));
  });

  it('carries the region', async () => {
    setRegion(tablet.database, 'es-pv');

    await syncInOrder(tablet, phone);

    expect(getRegion(phone.database)).toBe('es-pv');
  });

  it('holds a record back until its parent arrives', async () => {
    phone.replica.setDelayed(true);
    const cell = createGradeCell(tablet);
    setGrade(tablet, cell, 9);
    await runSync(tablet);
    phone.replica.transferFile(listNames(/\.grades\./)[0]);

    expect(await runSync(phone)).toMatchObject({ waitingRecordCount: 1 });
    phone.replica.setDelayed(false);
    expect(await runSync(phone)).toMatchObject({ waitingRecordCount: 0 });
    expect(readGrade(phone, cell)).toBe(9);
  });
});

describe('lost values', () => {
  it('keeps the value that lost to a concurrent edit on both devices', async () => {
    await gradeConcurrently(await shareGradeCell(), 5, 8);

    expect([listLostGrades(tablet), listLostGrades(phone)]).toEqual([[5], [5]]);
  });

  it('names a lost grade by its activity and student', async () => {
    await gradeConcurrently(await shareGradeCell(), 5, 8);

    expect(listLost(tablet)[0].names).toEqual(['Fractions exam', 'Lucía Martín']);
  });

  it('keeps nothing when an edit follows the version that it replaces', async () => {
    const cell = await shareGradeCell();
    setGrade(tablet, cell, 5);
    await syncInOrder(tablet, phone);
    for (const grade of [6, 7]) {
      setGrade(phone, cell, grade);
      await runSync(phone);
    }

    await runSync(tablet);

    expect([listLostGrades(tablet), listLostGrades(phone)]).toEqual([[], []]);
  });

  it('keeps a value that was overtaken by several edits while its file was delayed', async () => {
    const cell = await shareGradeCell();
    tablet.replica.setDelayed(true);
    setGrade(tablet, cell, 5);
    await runSync(tablet);
    phone.clock.advance(1000);
    for (const grade of [6, 7]) {
      setGrade(phone, cell, grade);
      await runSync(phone);
    }

    tablet.replica.setDelayed(false);
    await runSync(tablet);

    expect(listLostGrades(tablet)).toEqual([5]);
  });

  it('restores a lost value on every device', async () => {
    const cell = await shareGradeCell();
    await gradeConcurrently(cell, 5, 8);

    restoreLostValue(tablet.database, listLost(tablet)[0]);
    await syncInOrder(tablet, phone);

    expect([readGrade(tablet, cell), readGrade(phone, cell)]).toEqual([5, 5]);
    expect([listLostGrades(tablet), listLostGrades(phone)]).toEqual([[], []]);
  });

  it('undoes the restoration of a lost value', async () => {
    const cell = await shareGradeCell();
    await gradeConcurrently(cell, 5, 8);

    restoreLostValue(tablet.database, listLost(tablet)[0])();

    expect([readGrade(tablet, cell), listLostGrades(tablet)]).toEqual([8, [5]]);
  });

  it('brings back a task that was edited here and deleted elsewhere', async () => {
    const taskId = createTask(tablet.database, { title: 'Draft' });
    await syncInOrder(tablet, phone);
    updateTask(tablet.database, taskId, { title: 'Edited' });
    phone.clock.advance(1000);
    deleteTask(phone.database, taskId);
    await syncInOrder(phone, tablet);

    restoreLostValue(tablet.database, listLost(tablet)[0]);

    expect(listTaskTitles(tablet)).toEqual(['Edited']);
  });

  it('drops a lost value after 30 days', async () => {
    await gradeConcurrently(await shareGradeCell(), 5, 8);

    tablet.clock.advance(30 * millisecondsInDay);
    expect(listLostGrades(tablet)).toEqual([5]);
    tablet.clock.advance(1);
    expect(listLostGrades(tablet)).toEqual([]);
  });
});

describe('deletion', () => {
  it.each([
    ['deleted', (database, id) => deleteTask(database, id)],
    ['purged', (database, id) => purgeRecord(database, tasks, id)],
  ])(
    'keeps a %s task away after the directory is reset and a stale phone syncs first',
    async (_, removeTask) => {
      const taskId = createTask(tablet.database, { title: 'Obsolete' });
      await syncInOrder(tablet, phone);
      removeTask(tablet.database, taskId);
      await runSync(tablet);

      tablet.cloud.files.clear();
      await syncInOrder(phone, tablet, phone);

      expect([listTaskTitles(tablet), listTaskTitles(phone)]).toEqual([[], []]);
    },
  );

  it('leaves no content of a purged unit in the directory, even a note added concurrently', async () => {
    const unitId = createUnit(tablet.database, {
      groupId: insertSchool(tablet.database).groupId,
      title: 'Secret unit',
    });
    await syncInOrder(tablet, phone);
    addNoteMaterial(phone.database, unitId, { title: 'Secret note', body: '' });
    await runSync(phone);

    purgeRecord(tablet.database, units, unitId);
    await syncInOrder(tablet, phone);

    expect(Buffer.concat([...tablet.cloud.files.values()]).toString()).not.toContain('Secret');
    expect(dumpRecords(phone)).toEqual(dumpRecords(tablet));
  });

  it('keeps a moved material when the purge of its old unit arrives before the move', async () => {
    const { groupId } = insertSchool(tablet.database);
    const [oldUnitId, newUnitId] = ['Old', 'New'].map((title) =>
      createUnit(tablet.database, { groupId, title }),
    );
    const materialId = addNoteMaterial(tablet.database, oldUnitId, { title: 'Note', body: '' });
    await syncInOrder(tablet, phone);
    phone.replica.setDelayed(true);
    moveMaterialToUnit(tablet.database, materialId, newUnitId);
    purgeRecord(tablet.database, units, oldUnitId);
    await runSync(tablet);

    phone.replica.transferFile(listNames(new RegExp(oldUnitId))[0]);
    await runSync(phone);
    phone.replica.setDelayed(false);
    await syncInOrder(phone, tablet);

    for (const { database } of [tablet, phone]) {
      expect(listMaterials(database, newUnitId)).toMatchObject([{ id: materialId }]);
    }
  });
});
