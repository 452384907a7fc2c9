import { act, fireEvent, screen } from '@testing-library/react-native';

import { setYearArchived } from '@/domains/school/repository';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';

import { createPlannerFixture, type PlannerFixture } from '../fixtures/planner';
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
