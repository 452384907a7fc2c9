import { deleteSchoolRecord } from '@/domains/school/repository';
import { createPlannerFixture, type PlannerFixture } from '@/test/fixtures/planner';

import {
  createTask,
  deleteTask,
  listPendingTasks,
  listTaskSections,
  restoreTask,
  setTaskCompleted,
} from './tasks';

let fixture: PlannerFixture;

beforeEach(async () => {
  fixture = await createPlannerFixture();
});

it('groups tasks as overdue, today, upcoming, no date and done', () => {
  const { database } = fixture;
  setTaskCompleted(database, createTask(database, { title: 'E', dueDate: '2027-01-01' }), true);
  createTask(database, { title: 'D' });
  createTask(database, { title: 'C', dueDate: '2027-01-20' });
  createTask(database, { title: 'B', dueDate: '2027-01-19' });
  createTask(database, { title: 'A', dueDate: '2027-01-18' });

  const sections = listTaskSections(database, '2027-01-19').map(
    ({ name, tasks }) => `${name} ${tasks.map(({ title }) => title)}`,
  );

  expect(sections).toEqual(['overdue A', 'today B', 'upcoming C', 'noDate D', 'done E']);
});

describe('a task of a lesson', () => {
  it('is overdue after that lesson when it has no dueDate', () => {
    createTask(fixture.database, { title: 'A', lessonKey: fixture.getClass('2027-01-14').key });
    expect(listTaskSections(fixture.database, '2027-01-19')).toMatchObject([{ name: 'overdue' }]);
  });

  it('keeps its own dueDate as its deadline', () => {
    const lessonKey = fixture.getClass('2027-01-14').key;
    createTask(fixture.database, { title: 'A', dueDate: '2027-01-25', lessonKey });
    expect(listPendingTasks(fixture.database)).toMatchObject([{ deadline: '2027-01-25' }]);
  });

  it('is ordered by the date of that lesson', () => {
    const { database } = fixture;
    createTask(database, { title: 'B', dueDate: '2027-01-22' });
    createTask(database, { title: 'A', lessonKey: fixture.getClass('2027-01-21').key });
    expect(listPendingTasks(database).map(({ title }) => title)).toEqual(['A', 'B']);
  });
});

it('counts the completed tasks beyond maxCompletedCount', () => {
  const { database, services } = fixture;
  for (const title of ['A', 'B', 'C']) {
    services.clock.advance(1000);
    setTaskCompleted(database, createTask(database, { title }), true);
  }
  expect(listTaskSections(database, '2027-01-19', 2)).toMatchObject([
    { name: 'done', taskCount: 3, tasks: [{ title: 'C' }, { title: 'B' }] },
  ]);
});

it('rejects a blank title', () => {
  expect(() => createTask(fixture.database, { title: '  ' })).toThrow('Fill in this field.');
});

it('hides a deleted task until it is restored', () => {
  const { database } = fixture;
  const taskId = createTask(database, { title: 'A' });
  deleteTask(database, taskId);
  expect(listPendingTasks(database)).toEqual([]);

  restoreTask(database, taskId);
  expect(listPendingTasks(database)).toHaveLength(1);
});

it('keeps a task, without its lesson, when the group is deleted', () => {
  createTask(fixture.database, { title: 'A', lessonKey: fixture.getClass('2027-01-21').key });
  deleteSchoolRecord(fixture.database, 'group', fixture.groupId);
  expect(listPendingTasks(fixture.database)).toMatchObject([
    { title: 'A', lesson: null, deadline: null },
  ]);
});
