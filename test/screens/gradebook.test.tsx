import '@shopify/flash-list/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { updateAssessments } from '@/domains/gradebook/assessments';
import { getGradebookStore } from '@/domains/gradebook/gradebookStore';
import { getGrade, updateGrades } from '@/domains/gradebook/grades';
import { listStudents } from '@/domains/gradebook/students';
import { addStudentNote } from '@/domains/gradebook/studentNotes';
import { schoolYears } from '@/domains/school/schema';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';

import { createGradebookFixture } from '../fixtures/gradebook';
import { createScreenServices, renderApp } from './renderApp';

const TABLET_WINDOW = { width: 1194, height: 834, scale: 2, fontScale: 1 };
const TABLE_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 780, height: 640 } } };

async function createGroup(studentNames = ['Ana', 'Leo']) {
  Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });
  const services = await createScreenServices();
  await services.preferences.set(onboardingCompletedPreference, true);
  const fixture = createGradebookFixture(services.database, studentNames);
  return {
    ...fixture,
    services,
    async openGrid() {
      await renderApp(services, `/grades?groupId=${fixture.groupId}&termId=${fixture.termId}`);
      await fireEvent(await screen.findByTestId('frozen-table'), 'layout', TABLE_LAYOUT);
    },
  };
}

function pressButton(name: string | RegExp): Promise<void> {
  return fireEvent.press(screen.getByRole('button', { name }));
}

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

describe('while projecting', () => {
  async function createGradedGroup() {
    const group = await createGroup();
    const { database, studentId, termId, groupId } = group;
    const activityId = group.addActivity([23, 91]);
    updateGrades(database, [{ activityId, studentId, comment: 'Private comment' }]);
    updateAssessments(database, [
      { studentId, periodId: termId, mark: 'SU', comment: 'Private assessment' },
    ]);
    addStudentNote(database, studentId, 'Private note');
    const paths = {
      activity: `/activity/${activityId}`,
      student: `/student/${studentId}?periodId=${termId}`,
      meeting: `/meeting/${groupId}?periodId=${termId}`,
      roster: `/students/${groupId}`,
      grades: `/grades?groupId=${groupId}`,
    };
    return { ...group, activityId, paths };
  }

  it.each(['activity', 'student', 'meeting'] as const)(
    'masks every result on the %s screen',
    async (name) => {
      const { services, paths } = await createGradedGroup();
      const resultPattern = /\b(2\.30?|9\.10?|SU|SB)\b|Private|below 5/;
      const countResults = () =>
        screen.queryAllByText(resultPattern).length +
        screen.queryAllByLabelText(resultPattern).length;
      await renderApp(services, paths[name]);
      expect(countResults()).toBeGreaterThan(0);
      await act(() => services.externalDisplay.setStatus({ isDisplayConnected: true }));
      expect(countResults()).toBe(0);
    },
  );

  it('saves a grade entered while masked', async () => {
    const { services, paths, activityId, studentId } = await createGradedGroup();
    services.externalDisplay.setStatus({ isDisplayConnected: true });
    await renderApp(services, paths.activity);
    await pressButton('Ana, Exam: Hidden');
    await pressButton('7');
    await pressButton('Next');
    expect(getGrade(services.database, { activityId, studentId }).valueTenths).toBe(70);
  });

  it.each(['grades', 'activity', 'student', 'meeting', 'roster'] as const)(
    'covers the mirrored %s screen',
    async (name) => {
      const { services, paths } = await createGradedGroup();
      services.externalDisplay.setStatus({ isScreenCaptured: true });
      await renderApp(services, paths[name]);
      expect(screen.getByText('Hidden while your screen is shared')).toBeOnTheScreen();
      expect(screen.queryByText(/Ana|2º ESO B/)).toBeNull();
    },
  );

  it('requests a secure screen', async () => {
    const { services, paths } = await createGradedGroup();
    await renderApp(services, paths.grades);
    expect(services.externalDisplay.isScreenSecure).toBe(true);
  });
});
