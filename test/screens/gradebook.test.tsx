import { act, fireEvent, screen } from '@testing-library/react-native';

import { en } from '@/core/i18n/en';
import { listActivities } from '@/domains/gradebook/activities';
import { getGradebookStore } from '@/domains/gradebook/gradebookStore';
import { getGrade } from '@/domains/gradebook/grades';
import { listStudentNotes } from '@/domains/gradebook/studentNotes';
import { listStudents } from '@/domains/gradebook/students';
import { saveTimetable } from '@/domains/planner/timetable';
import { setRegion } from '@/domains/school/region';
import { createGroup as createSchoolGroup } from '@/domains/school/repository';
import { schoolYears } from '@/domains/school/schema';
import { palettes } from '@/tokens';

import { createClassSlot } from '../fixtures/planner';
import { createGroup, layOutTable, pressButton, selectMenuItem } from './gradebookSteps';
import { renderApp } from './renderApp';

describe('with 200 students and 100 activities', () => {
  async function openLargeGrid() {
    const group = await createGroup(Array.from({ length: 200 }, (_, index) => `Student ${index}`));
    const activityIds = Array.from({ length: 100 }, (_, index) =>
      group.addActivity([], { title: `Exam ${index}` }),
    );
    await group.openGrid();
    return { ...group, activityId: activityIds[0] ?? '' };
  }

  const listCells = () => screen.getAllByLabelText(/^Student \d+, (Exam|Average)/);

  it('mounts only the cells near the viewport', async () => {
    await openLargeGrid();
    expect(listCells().length).toBeLessThan(400);
  });

  it('re-renders only the edited row', async () => {
    const { database, groupId, studentId, activityId } = await openLargeGrid();
    // A host element receives a new props object each time that it renders.
    const previousProps = new Set(listCells().map(({ props }) => props));
    await act(() =>
      getGradebookStore(database, groupId).editGrades([{ studentId, activityId, valueTenths: 80 }]),
    );
    const renderedCells = listCells().filter(({ props }) => !previousProps.has(props));
    expect(
      new Set(renderedCells.map(({ props }) => props.accessibilityLabel.split(',')[0])),
    ).toEqual(new Set(['Student 0']));
  });
});

it('enters a one-tap value of daily work and moves on', async () => {
  const group = await createGroup();
  group.addActivity([], { title: 'Homework', type: 'dailyWork' });
  await group.openGrid();
  await pressButton('Ana, Homework: No grade');
  await pressButton('Give 10 and move on');
  await pressButton('Give 5 and move on');
  expect(screen.getAllByLabelText(/^(Ana, Homework: 10\.0|Leo, Homework: 5\.0)$/)).toHaveLength(2);
});

it('shows the calculation of an average', async () => {
  const group = await createGroup();
  group.addActivity([80]);
  group.addActivity([null]);
  group.addActivity([45], { type: 'dailyWork' });
  await group.openGrid();
  await pressButton(/^Ana, Average/);
  expect(screen.getByText('(50 × 8.00 + 20 × 4.50) ÷ 70')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 activities graded')).toBeOnTheScreen();
});

it('shows the initial weights with a group’s first activity', async () => {
  const { services, groupId } = await createGroup();
  await renderApp(services, `/grades?groupId=${groupId}`);
  await pressButton('New activity');
  expect(
    screen.getByText('Exam 50% · Daily work 20% · Submission 15% · Project 15%'),
  ).toBeOnTheScreen();
});

it('adds a pasted list in its order', async () => {
  const { services, groupId } = await createGroup([]);
  await renderApp(services, `/grades?groupId=${groupId}`);
  await pressButton('Add students');
  await fireEvent.changeText(screen.getByLabelText('Names'), 'Soto, Irene\nLin, Wei');
  await pressButton('Add 2 students');
  expect(listStudents(services.database, groupId).map(({ displayName }) => displayName)).toEqual([
    'Soto, Irene',
    'Lin, Wei',
  ]);
});

it('opens no keypad in an archived year', async () => {
  const group = await createGroup();
  group.addActivity([80]);
  group.database.runTransaction((transaction) =>
    transaction.update(schoolYears, group.load().structure.group.year.id, { isArchived: true }),
  );
  await group.openGrid();
  await pressButton('Ana, Exam: 8.0');
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

it('rejects a second decimal inline', async () => {
  const group = await createGroup();
  group.addActivity([]);
  await group.openGrid();
  for (const name of ['Ana, Exam: No grade', '7', en.gradebook.entry.separator, '2', '5', 'Next'])
    await pressButton(name);
  expect(screen.getByText(en.gradebook.entry.invalid)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ana, Exam: No grade')).toBeOnTheScreen();
});

it('saves the draft when the view changes', async () => {
  const group = await createGroup();
  const activityId = group.addActivity([]);
  await group.openGrid();
  await pressButton('Ana, Exam: No grade');
  await pressButton('7');
  await fireEvent.press(screen.getByRole('radio', { name: 'Criteria' }));
  expect(getGrade(group.database, { activityId, studentId: group.studentId }).valueTenths).toBe(70);
});

it('shows a guidance-only grade in grey, even below 5', async () => {
  const group = await createGroup();
  group.addActivity([30], { guidanceOnly: true });
  await group.openGrid();
  expect(screen.getByText('3.0')).toHaveStyle({ color: palettes.light.textSecondary });
});

it('undoes the creation of an activity', async () => {
  const { services, database, groupId } = await createGroup();
  await renderApp(services, `/grades?groupId=${groupId}`);
  await pressButton('New activity');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Angles');
  await pressButton('Create');
  await screen.findByText('Activity created');
  await pressButton('Undo');
  expect(listActivities(database, groupId)).toEqual([]);
});

it('undoes the creation of a note', async () => {
  const { services, database, studentId } = await createGroup();
  await renderApp(services, `/student/${studentId}`);
  await pressButton('Add note');
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Met the family');
  await pressButton('Save');
  await pressButton('Undo');
  expect(listStudentNotes(database, studentId)).toEqual([]);
});

it('shows the competences of the criteria linked in an activity’s form', async () => {
  const group = await createGroup();
  setRegion(group.database, 'es-md');
  group.addActivity([80]);
  await group.openGrid();
  await pressButton(/^Options for Exam/);
  await selectMenuItem('Edit activity');
  await fireEvent.press(await screen.findByRole('button', { name: /^Assessment criteria/ }));
  await fireEvent.press(await screen.findByRole('checkbox', { name: /1\.1/ }));
  await pressButton('Done');
  await pressButton('Save');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Competences' }));
  await layOutTable();
  expect(screen.getByLabelText('Ana, SC 1: 8.00')).toBeOnTheScreen();
});

it('flags only the averages below 5 in the assessment meeting', async () => {
  const { services, groupId, termId, addActivity } = await createGroup();
  addActivity([49, 50]);
  await renderApp(services, `/meeting/${groupId}?periodId=${termId}`);
  expect(screen.getByLabelText('Ana, Average Term 1: 4.90, below 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Leo, Average Term 1: 5.00')).toBeOnTheScreen();
});

it.each([
  ['a report', 'meeting/', 'Reports', /^Group report.*Export/],
  ['a spreadsheet', 'grades?groupId=', 'Export', /^Export to Excel/],
])('shows an error when storage is too full for %s', async (_, path, menuName, itemName) => {
  const { services, groupId } = await createGroup();
  await renderApp(services, `/${path}${groupId}`);
  services.storageSpace.isFull = true;
  await pressButton(menuName);
  await selectMenuItem(itemName);
  expect(await screen.findByText(en.common.error.storageFull)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

describe('when the next lesson starts', () => {
  /** Opens Grades at 10:23, during 2º ESO C, and moves the clock to the lesson of 2º ESO B. */
  async function openDuringLesson(): Promise<void> {
    const { services, database, groupId, load } = await createGroup();
    const { subject, year } = load().structure.group;
    const otherGroupId = createSchoolGroup(database, subject.id, {
      name: '2º ESO C',
      curriculumLevel: 'eso-2',
    });
    const slots = [createClassSlot(otherGroupId, 2, '10:20'), createClassSlot(groupId, 2, '11:45')];
    saveTimetable(database, year.id, { slots, periods: [] }, null);
    await renderApp(services, '/grades');
    services.clock.setTime('2027-01-19T11:50');
    // A change to the groups renders the screen again at the new time.
    await act(() =>
      createSchoolGroup(database, subject.id, { name: '2º ESO D', curriculumLevel: 'eso-2' }),
    );
  }

  it('keeps the open group', async () => {
    await openDuringLesson();
    expect(screen.getByRole('heading', { name: '2º ESO C' })).toBeOnTheScreen();
  });

  it('opens the new lesson’s group from the navigation', async () => {
    await openDuringLesson();
    await fireEvent.press(screen.getByRole('link', { name: 'Grades' }));
    expect(await screen.findByRole('heading', { name: '2º ESO B' })).toBeOnTheScreen();
  });
});
