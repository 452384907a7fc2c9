import { createPlannerFixture } from '@/test/fixtures/planner';

import { createGroup } from '../school/repository';
import { getDefaultGroup } from './defaultGroup';

/** 2º ESO B has a lesson on Tuesday 19 January from 08:30 to 09:25. 2º ESO C has none. */
it.each([
  ['the group being taught', '08:40', '08:00', '2º ESO B'],
  ['a group opened during the lesson', '08:40', '08:35', '2º ESO C'],
  ['the group opened last, before the lesson', '08:10', '08:00', '2º ESO C'],
  ['the group opened last, after the lesson', '09:25', '08:00', '2º ESO C'],
])('returns %s', async (_, time, openedTime, expectedName) => {
  const { database, subjectId } = await createPlannerFixture();
  const groupId = createGroup(database, subjectId, { name: '2º ESO C', curriculumLevel: 'eso-2' });
  const lastOpened = { groupId, openedAtMs: Date.parse(`2027-01-19T${openedTime}`) };
  expect(getDefaultGroup(database, Date.parse(`2027-01-19T${time}`), lastOpened)?.name).toBe(
    expectedName,
  );
});
