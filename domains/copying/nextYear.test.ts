import { getWeights, setWeights } from '@/domains/gradebook/weights';
import { listPeriods, savePeriods } from '@/domains/planner/periods';
import { getYear } from '@/domains/school/repository';
import { listGroups } from '@/domains/school/queries';
import { listUnits } from '@/domains/units/queries';
import { createUnit } from '@/domains/units/repository';
import { createFilledUnitFixture, describeContents } from '@/test/fixtures/units';

import { planNextYear, startNextYear } from './nextYear';

async function createYearFixture() {
  const fixture = await createFilledUnitFixture();
  const { database, yearId } = fixture;
  function copyGroups(...groups: { id: string }[]): Promise<string> {
    const groupIds = groups.map(({ id }) => id);
    return startNextYear(database, planNextYear(database, yearId)!, groupIds, {
      includesAnnotations: false,
    });
  }
  return { ...fixture, copyGroups };
}

describe('startNextYear', () => {
  it('creates the following year with only the chosen groups, under one subject', async () => {
    const { database, copyGroups, group, otherLevelGroup } = await createYearFixture();

    const nextYearId = await copyGroups(group, otherLevelGroup);

    const nextGroups = listGroups(database, nextYearId);
    expect(getYear(database, nextYearId)?.name).toBe('2027–28');
    expect(nextGroups.map(({ name }) => name)).toEqual(['2º A', '4º A']);
    expect(new Set(nextGroups.map(({ subjectId }) => subjectId)).size).toBe(1);
  });

  it('copies the units with their materials and criteria', async () => {
    const { services, database, copyGroups, group, unitId } = await createYearFixture();

    const [copy] = listUnits(database, listGroups(database, await copyGroups(group))[0]!.id);

    expect(copy?.criterionIds).toEqual(['criterion-1']);
    expect(describeContents(services, copy!.id)).toEqual(describeContents(services, unitId));
  });

  it('copies the weights of a group', async () => {
    const { database, copyGroups, group } = await createYearFixture();
    const weights = { exam: 550, dailyWork: 150, submission: 200, project: 100 };
    setWeights(database, group.id, weights);

    const [nextGroup] = listGroups(database, await copyGroups(group));

    expect(getWeights(database, nextGroup!.id)).toEqual(weights);
  });

  it('copies the period times', async () => {
    const { database, copyGroups, group, yearId } = await createYearFixture();
    const periodTimes = [{ startTime: '08:15', endTime: '09:10', isBreak: false }];
    savePeriods(database, yearId, periodTimes);

    expect(listPeriods(database, await copyGroups(group))).toMatchObject(periodTimes);
  });

  it('adds to the next year when it exists', async () => {
    const { copyGroups, group, otherLevelGroup } = await createYearFixture();
    expect(await copyGroups(otherLevelGroup)).toBe(await copyGroups(group));
  });

  it('copies only the new units when it runs again', async () => {
    const { database, copyGroups, group } = await createYearFixture();
    await copyGroups(group);
    createUnit(database, { groupId: group.id, title: 'Ratio' });

    const nextGroups = listGroups(database, await copyGroups(group));

    const titlesByGroup = nextGroups.map(({ id }) =>
      listUnits(database, id).map(({ title }) => title),
    );
    expect(titlesByGroup).toEqual([['Equations', 'Ratio']]);
  });

  it('marks the groups that the next year already has', async () => {
    const { database, copyGroups, group, yearId } = await createYearFixture();

    await copyGroups(group);

    const { sourceGroups } = planNextYear(database, yearId)!;
    expect(sourceGroups.filter(({ isCopied }) => isCopied).map(({ id }) => id)).toEqual([group.id]);
  });
});
