import { isStorageFullError } from '@/core/errors';
import { createYear, deleteSchoolRecord } from '@/domains/school/repository';
import { proposeYear } from '@/domains/school/yearProposal';
import { dumpRecords } from '@/test/createSyncDevice';
import { createPlannerFixture, type PlannerFixture } from '@/test/fixtures/planner';

import { cancelClass } from './shifting';
import { createTask } from './tasks';

const writes: Record<string, (fixture: PlannerFixture) => unknown> = {
  'a new year': ({ database }) => createYear(database, proposeYear(2027)),
  'the deletion of a group': ({ database, groupId }) =>
    deleteSchoolRecord(database, 'group', groupId),
  'a timetable change': (fixture) => fixture.setWeekdays([1], '2027-01-20'),
  'a holiday that moves plans': (fixture) => fixture.addHoliday('2027-01-21'),
  'a cancelled class': ({ database, getClass }) =>
    cancelClass(database, getClass('2027-01-21').key, true),
  'a task of a lesson without a row': ({ database, getClass }) =>
    createTask(database, { title: 'A', lessonKey: getClass('2027-02-02').key }),
};

/** Runs `write` on storage that fills up after `statementCount` statements. False when that stops it. */
function tryWrite(
  fixture: PlannerFixture,
  write: (fixture: PlannerFixture) => unknown,
  statementCount: number,
): boolean {
  let remainingCount = statementCount;
  Object.defineProperty(fixture.services.storageSpace, 'isFull', {
    get: () => remainingCount-- <= 0,
  });
  try {
    write(fixture);
    return true;
  } catch (error) {
    if (!isStorageFullError(error)) throw error;
    return false;
  }
}

it.each(Object.entries(writes))(
  'changes no record when storage fills up at any statement of %s',
  async (_, write) => {
    const fixture = await createPlannerFixture();
    fixture.writePlans({ '2027-01-21': 'A', '2027-01-26': 'B' });
    const expectedRecords = dumpRecords(fixture.services);

    let statementCount = 0;
    while (!tryWrite(fixture, write, statementCount++))
      expect(dumpRecords(fixture.services)).toEqual(expectedRecords);

    expect(statementCount).toBeGreaterThan(2);
  },
);
