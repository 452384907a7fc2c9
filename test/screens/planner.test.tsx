import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { en } from '@/core/i18n/en';
import { endClass } from '@/domains/classMode/classSession';
import { saveEvent } from '@/domains/planner/events';
import { ensureLesson, setLessonStatus } from '@/domains/planner/lessons';
import { listPendingTasks } from '@/domains/planner/tasks';
import { listGroups, listYears } from '@/domains/school/queries';
import { deleteSchoolRecord, setYearArchived } from '@/domains/school/repository';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';
import { createUnit } from '@/domains/units/repository';

import { createEventValues, createPlannerFixture, type PlannerFixture } from '../fixtures/planner';
import { pressTwice } from './pressTwice';
import { createScreenServices, renderApp } from './renderApp';

let services: Awaited<ReturnType<typeof createScreenServices>>;
let fixture: PlannerFixture;

beforeEach(async () => {
  services = await createScreenServices();
  fixture = await createPlannerFixture(services);
  await services.preferences.set(onboardingCompletedPreference, true);
});

describe('Home', () => {
  it('follows the clock past midnight', async () => {
    services.clock.setTime('2027-01-20T23:59');
    await renderApp(services);
    expect(screen.getByText('No classes today')).toBeOnTheScreen();

    services.clock.advance(60_000);
    await act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText('Next · 08:30–09:25')).toBeOnTheScreen();
  });

  it('follows the clock on return from the background', async () => {
    services.clock.setTime('2027-01-19T08:40');
    await renderApp(services);
    expect(screen.getByText('45 min left')).toBeOnTheScreen();

    await act(() => services.lifecycle.setState('background'));
    services.clock.setTime('2027-01-19T15:00');
    await act(() => services.lifecycle.setState('active'));

    expect(screen.getByText('That’s all for today')).toBeOnTheScreen();
  });

  it('shows the note of the previous class', async () => {
    endClass(
      fixture.database,
      ensureLesson(fixture.database, fixture.getClass('2027-01-19').key),
      null,
      'Finish exercise 4',
    );
    services.clock.setTime('2027-01-21T08:00');
    await renderApp(services);
    expect(screen.getByText('Your note: Finish exercise 4')).toBeOnTheScreen();
  });

  it('offers to resume a class that was ended early', async () => {
    setLessonStatus(fixture.database, fixture.getClass('2027-01-19').key, 'done');
    services.clock.setTime('2027-01-19T09:15');
    await renderApp(services);
    expect(screen.getByRole('button', { name: 'Resume class' })).toBeOnTheScreen();
  });

  it('opens one class screen on a double tap of Start class', async () => {
    services.clock.setTime('2027-01-19T08:40');
    await renderApp(services);

    await pressTwice('Start class');
    await act(() => router.back());

    expect(router.canGoBack()).toBe(false);
  });

  it('opens the term dates from a day between terms', async () => {
    services.clock.setTime('2027-01-05T08:00');
    await renderApp(services);
    await fireEvent.press(screen.getByRole('button', { name: 'Change term dates' }));
    expect(screen.getByText('Edit school year')).toBeOnTheScreen();
  });

  it('offers the next year once this one is over', async () => {
    services.clock.setTime('2027-07-01T10:00');
    await renderApp(services);
    await fireEvent.press(screen.getByRole('button', { name: 'Start next year from this one' }));
    await userEvent.press(screen.getByRole('button', { name: 'Start the year' }));

    expect(await screen.findByRole('button', { name: '2027–28' })).toBeOnTheScreen();
  });

  it('lists a meeting when there is no school year', async () => {
    deleteSchoolRecord(fixture.database, 'year', fixture.yearId);
    saveEvent(
      fixture.database,
      createEventValues({ kind: 'meeting', title: 'Staff meeting', startDate: '2027-02-01' }),
    );
    await renderApp(services);
    expect(screen.getByText('Staff meeting')).toBeOnTheScreen();
  });
});

async function selectMenuItem(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole('menuitem', { name }));
  await act(() => jest.advanceTimersByTime(1000));
}

describe('a quick task that was not submitted', () => {
  async function typeTask(): Promise<void> {
    await renderApp(services, `/lesson/${fixture.getClass('2027-01-21').key}`);
    await fireEvent.changeText(screen.getByLabelText('Add a task'), 'Book the lab');
  }

  it('is added to its own lesson when stepping to the next', async () => {
    await typeTask();
    await fireEvent.press(screen.getByRole('button', { name: 'Next lesson' }));
    expect(listPendingTasks(fixture.database)).toMatchObject([{ lesson: { date: '2027-01-21' } }]);
  });

  it('is added once when the field blurs and the app enters the background', async () => {
    await typeTask();
    await fireEvent(screen.getByLabelText('Add a task'), 'blur');
    await act(() => services.lifecycle.setState('background'));
    expect(listPendingTasks(fixture.database)).toMatchObject([{ title: 'Book the lab' }]);
  });

  it('stays in the field when storage is full', async () => {
    await typeTask();
    services.storageSpace.isFull = true;
    await act(() => services.lifecycle.setState('background'));
    expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Book the lab');
  });
});

it.each(['/lesson/unknown', '/lesson/unknown_key', '/group/unknown', '/timetable-editor/unknown'])(
  'explains that the record of the link %s is missing',
  async (path) => {
    await renderApp(services, path);
    expect(screen.getByText(en.common.error.missingTitle)).toBeOnTheScreen();
  },
);

it('links a task to the last class of the year', async () => {
  await renderApp(services, '/tasks');
  await fireEvent.press(screen.getByRole('button', { name: 'New task' }));
  await fireEvent.changeText(screen.getByLabelText('Task'), 'Collect the books');
  await fireEvent.press(screen.getByRole('button', { name: /^For a lesson with/ }));
  await selectMenuItem('Mathematics · 2º ESO B');
  await fireEvent.press(screen.getByRole('button', { name: /^Lesson/ }));
  await selectMenuItem('Tue 22 Jun · 08:30');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Add task' }).at(-1)!);

  expect(listPendingTasks(fixture.database)).toMatchObject([{ lesson: { date: '2027-06-22' } }]);
});

describe('the list of years', () => {
  async function selectYearAction(name: string | RegExp): Promise<void> {
    await renderApp(services, '/years');
    await fireEvent.press(screen.getByRole('button', { name: 'Options for 2026–27' }));
    await selectMenuItem(name);
  }

  it('opens the dates of the year from one of its terms', async () => {
    await renderApp(services, '/years');
    await fireEvent.press(screen.getByRole('button', { name: /^Term 2/ }));
    expect(screen.getByRole('button', { name: /^Term 2 starts:/ })).toBeOnTheScreen();
  });

  it('renames a year', async () => {
    await selectYearAction('Edit school year');
    await fireEvent.changeText(screen.getByLabelText('Name'), 'First year');
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(listYears(fixture.database)).toMatchObject([{ name: 'First year' }]);
  });

  it('archives a year', async () => {
    await selectYearAction(/^Archive/);
    expect(screen.getByText('Archived')).toBeOnTheScreen();
  });

  it('starts next year with the groups of this one', async () => {
    await selectYearAction(en.units.nextYear.title);
    // Unlike `fireEvent`, `userEvent` does not await the handler, which waits for a fake timer.
    await userEvent.press(screen.getByRole('button', { name: en.units.nextYear.submit }));

    expect(await screen.findByText('2027–28')).toBeOnTheScreen();
    expect(listGroups(fixture.database).map(({ year, name }) => `${year.name} ${name}`)).toEqual([
      '2027–28 2º ESO B',
      '2026–27 2º ESO B',
    ]);
  });
});

describe('a subject', () => {
  it('shows its groups with their units', async () => {
    createUnit(fixture.database, { groupId: fixture.groupId, title: 'Fractions' });
    await renderApp(services, `/subject/${fixture.subjectId}`);
    expect(screen.getByText('2º ESO B')).toBeOnTheScreen();
    expect(screen.getByText('Fractions')).toBeOnTheScreen();
  });

  it('proposes the next group of the series, with its level', async () => {
    await renderApp(services, `/subject/${fixture.subjectId}?action=addGroup`);
    await fireEvent.press(screen.getByRole('button', { name: 'Create' }));
    expect(listGroups(fixture.database)[1]).toMatchObject({
      name: '2º ESO C',
      curriculumLevel: 'eso-2',
    });
  });
});

it('shows a new meeting in the timetable', async () => {
  await renderApp(services, '/timetable');
  await fireEvent.press(screen.getByRole('button', { name: 'Add to the calendar' }));
  await selectMenuItem(en.planner.event.add.meeting);
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Staff meeting');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(
    screen.getByRole('button', { name: 'Staff meeting · Tue 19 · 16:00–17:00' }),
  ).toBeOnTheScreen();
});

describe('the lesson plan', () => {
  async function openLesson(): Promise<void> {
    await renderApp(services, `/lesson/${fixture.getClass('2027-01-21').key}`);
  }

  it('saves typed text when the app leaves the foreground', async () => {
    await openLesson();
    await fireEvent.changeText(screen.getByLabelText('Plan'), 'Fractions');
    await act(() => services.lifecycle.setState('background'));
    expect(fixture.readPlans()).toEqual(['2027-01-21 Fractions']);
  });

  it('saves pending text to its own lesson when stepping to the next', async () => {
    await openLesson();
    await fireEvent.changeText(screen.getByLabelText('Plan'), 'Fractions');
    await fireEvent.press(screen.getByRole('button', { name: 'Next lesson' }));
    expect(fixture.readPlans()).toEqual(['2027-01-21 Fractions']);
  });

  it('keeps the text on screen when storage is full', async () => {
    await openLesson();
    services.storageSpace.isFull = true;
    await fireEvent.changeText(screen.getByLabelText('Plan'), 'Fractions');
    await act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Fractions');
  });

  it('is read-only in an archived year', async () => {
    setYearArchived(services.database, fixture.yearId, true);
    await openLesson();

    expect(screen.getByLabelText('Plan')).toHaveProp('readOnly', true);
    expect(screen.queryByRole('button', { name: 'Start class' })).toBeNull();
  });
});
