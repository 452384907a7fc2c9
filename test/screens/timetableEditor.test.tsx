import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getTimetable } from '@/domains/planner/timetable';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';

import { createPlannerFixture, type PlannerFixture } from '../fixtures/planner';
import { pressTwice } from './pressTwice';
import { createScreenServices, renderApp } from './renderApp';

let services: Awaited<ReturnType<typeof createScreenServices>>;
let fixture: PlannerFixture;

beforeEach(async () => {
  services = await createScreenServices();
  fixture = await createPlannerFixture(services);
  await services.preferences.set(onboardingCompletedPreference, true);
});

it('keeps a scheduled timetable when the current one is edited', async () => {
  fixture.setWeekdays([1], '2027-03-01');
  await renderApp(services, `/timetable-editor/${fixture.yearId}`);
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Add on Friday at 08:30' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Change timetable' }));

  expect(getTimetable(fixture.database, fixture.yearId).versions).toMatchObject([
    { validFrom: null },
    { validFrom: '2027-01-20', slots: [{ weekday: 2 }, { weekday: 4 }, { weekday: 5 }] },
    { validFrom: '2027-03-01', slots: [{ weekday: 1 }] },
  ]);
});

it('leaves only the timetable editor on a double tap of Save', async () => {
  fixture.setWeekdays([]);
  await renderApp(services, '/years');
  await act(() => router.navigate(`/timetable-editor/${fixture.yearId}`));
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  await pressTwice('Save');

  expect(screen.getByRole('heading', { name: 'School years' })).toBeOnTheScreen();
});

it('keeps a class that was stored while the editor was open', async () => {
  await renderApp(services, `/timetable-editor/${fixture.yearId}`);
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Add on Friday at 08:30' }));
  await act(() => fixture.setWeekdays([1, 2, 4], '2027-01-20'));

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Change timetable' }));

  const { slots } = getTimetable(fixture.database, fixture.yearId).versions.at(-1)!;
  expect(slots.map(({ weekday }) => weekday).sort()).toEqual([1, 2, 4, 5]);
});

it('edits the scheduled timetable when it is selected', async () => {
  fixture.setWeekdays([1], '2027-03-01');
  await renderApp(services, `/timetable-editor/${fixture.yearId}`);
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'From 1 March' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: '2º ESO B on Monday at 08:30' })).toBeOnTheScreen();
});
