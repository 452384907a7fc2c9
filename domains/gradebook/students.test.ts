import { createTestServices } from '@/test/createTestServices';
import { createGradebookFixture } from '@/test/fixtures/gradebook';

import { getAverage, getRecord } from './gradebook';
import { buildMeeting } from './meeting';
import {
  addStudents,
  findDuplicateNames,
  listStudents,
  MAX_STUDENT_COUNT,
  parseStudentNames,
  renumberStudents,
  setListNumbers,
  updateStudent,
} from './students';

async function createGroup(names: string[]) {
  const fixture = createGradebookFixture((await createTestServices()).database, names);
  return {
    ...fixture,
    listNames: () =>
      listStudents(fixture.database, fixture.groupId).map(({ displayName }) => displayName),
  };
}

it('parses a pasted list without its numbers, bullets and blank lines', () => {
  expect(parseStudentNames('1. Lin, Wei\r\n\n2\tSoto\tIrene\n- Ana  Gil \n')).toEqual([
    'Lin, Wei',
    'Soto Irene',
    'Ana Gil',
  ]);
});

it('finds duplicates regardless of case and accents', () => {
  expect(findDuplicateNames(['ALVAREZ, Hugo', 'Ana', 'ana'], ['Álvarez, Hugo'])).toEqual([
    'ALVAREZ, Hugo',
    'ana',
  ]);
});

it('appends new students without renumbering', async () => {
  const { database, groupId, listNames } = await createGroup(['Zamora']);
  addStudents(database, groupId, ['Alonso']);
  expect(listNames()).toEqual(['Zamora', 'Alonso']);
});

it('renumbers in Spanish collation', async () => {
  const { database, groupId, listNames } = await createGroup([
    'Muzas',
    'Muñoz',
    'Álvarez',
    'Munuera',
  ]);
  renumberStudents(database, groupId);
  expect(listNames()).toEqual(['Álvarez', 'Munuera', 'Muñoz', 'Muzas']);
});

it('undoes a renumbering', async () => {
  const { database, groupId, listNames } = await createGroup(['Muzas', 'Munuera']);
  setListNumbers(database, renumberStudents(database, groupId));
  expect(listNames()).toEqual(['Muzas', 'Munuera']);
});

it('rejects more than MAX_STUDENT_COUNT students', async () => {
  const { database, groupId } = await createGroup(['Ana']);
  expect(() => addStudents(database, groupId, Array(MAX_STUDENT_COUNT).fill('Leo'))).toThrow(
    '200 students at most',
  );
});

describe('a withdrawn student', () => {
  async function createGroupWithWithdrawal() {
    const fixture = await createGroup(['Ana', 'Leo']);
    fixture.addActivity([20, 80]);
    updateStudent(fixture.database, fixture.studentId, { isWithdrawn: true });
    return fixture;
  }

  it('is out of the statistics', async () => {
    const meeting = buildMeeting((await createGroupWithWithdrawal()).getMeetingSource());
    expect(meeting).toMatchObject({
      groupAverage: 800,
      statistics: { gradedCount: 1, passPercent: 100 },
    });
  });

  it('keeps their grades', async () => {
    const { load, studentId, termId } = await createGroupWithWithdrawal();
    expect(getAverage(getRecord(load(), studentId), termId)).toBe(200);
  });
});
