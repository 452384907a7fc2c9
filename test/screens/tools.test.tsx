import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { Profiler } from 'react';

import { TimerCard } from '@/components/timer/TimerCard';
import { ToolAudienceView } from '@/components/tools/ToolAudienceView';
import { useTimerControls } from '@/components/timer/useTimerControls';
import { tools } from '@/core/i18n/en/tools';
import { advanceChallenge } from '@/domains/tools/challengeRun';
import { getJar, updateJar } from '@/domains/tools/jar';
import { startNoiseSession, stopNoiseSession } from '@/domains/tools/noiseSession';
import { toolNames } from '@/domains/tools/toolNames';
import { updateWheel } from '@/domains/tools/wheel';

import { insertTaughtGroup } from '../fixtures/classTools';
import { createScreenServices, renderApp, renderComponent } from './renderApp';

afterEach(() => act(stopNoiseSession));

/** A host element gets a new props object each time that the component above it renders. */
function listElementProps() {
  return screen.container
    .queryAll(() => true)
    .map((element) => ({ element, props: element.props }));
}

it('renders only the level readout when the level changes', async () => {
  const services = await createScreenServices();
  const groupId = insertTaughtGroup(services.database);
  services.microphone.permission = 'granted';
  await renderApp(services, '/tools');
  await act(async () => startNoiseSession(services, groupId, jest.fn()));
  await act(() => services.microphone.emitLevel(45, 1000));
  const previous = listElementProps();

  await act(() => services.microphone.emitLevel(52, 1000));

  const readout = screen.getByTestId('noise-level').parent;
  const changed = previous
    .filter(({ element, props }) => element.props !== props)
    .map(({ element }) => element);
  expect(readout).toHaveTextContent('≈52dB');
  expect(changed).toContain(readout);
  expect(
    changed.filter((element) => element !== readout && element.parent !== readout),
  ).toHaveLength(0);
});

it('does not render the timer’s controls on a tick', async () => {
  const services = await createScreenServices();
  const onControlsRender = jest.fn();
  function Controls() {
    useTimerControls();
    return null;
  }
  jest.useFakeTimers();
  await renderComponent(
    services,
    <>
      <TimerCard />
      <Profiler id="controls" onRender={onControlsRender}>
        <Controls />
      </Profiler>
    </>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  onControlsRender.mockClear();

  services.clock.advance(1000);
  await act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('4:59')).toBeOnTheScreen();
  expect(onControlsRender).not.toHaveBeenCalled();
});

it('asks for the microphone again after a one-time permission expires', async () => {
  const services = await createScreenServices();
  services.microphone.permission = 'requestable';
  await renderApp(services, '/tool/noise');

  await fireEvent.press(await screen.findByRole('button', { name: 'Allow the microphone now' }));

  expect(await screen.findByRole('button', { name: 'Stop listening' })).toBeOnTheScreen();
});

it('celebrates a full jar, then empties it', async () => {
  const services = await createScreenServices();
  const groupId = insertTaughtGroup(services.database);
  updateJar(services.database, groupId, { marbleCount: 4, target: 5 });
  await renderApp(services, '/tool/jar');

  await fireEvent.press(screen.getByRole('button', { name: 'Add a marble' }));
  expect(screen.getByText('The jar is full!')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(10_000));
  expect(getJar(services.database, groupId).marbleCount).toBe(0);
});

it('opens the prizes, not the students, for a spin that the class won', async () => {
  const services = await createScreenServices();
  const { database } = services;
  const groupId = insertTaughtGroup(database);
  services.microphone.permission = 'granted';
  updateWheel(database, groupId, { source: 'students' });
  await renderApp(services, '/tool/challenges');
  await fireEvent.press(await screen.findByText('Stay green for 20 minutes'));
  await act(() => advanceChallenge(database, 'green', 20 * millisecondsInMinute));

  await fireEvent.press(screen.getByRole('button', { name: 'Spin the wheel' }));

  expect(await screen.findByText('1 spin won')).toBeOnTheScreen();
});

it.each(['noise', 'jar', 'challenges', 'wheel', 'timer'] as const)(
  'projects the %s tool without a control or a router',
  async (tool) => {
    const services = await createScreenServices();
    await renderComponent(
      services,
      <ToolAudienceView tool={tool} groupId={insertTaughtGroup(services.database)} />,
    );

    expect(screen.container.queryAll(() => true).length).toBeGreaterThan(3);
    expect(screen.queryAllByRole('button')).toEqual([]);
  },
);

it('has a dashboard tile for each tool', async () => {
  await renderApp(await createScreenServices(), '/tools');

  for (const tool of toolNames) expect(screen.getByText(tools.name[tool])).toBeOnTheScreen();
});

it('plays a haptic when the teacher adds a marble', async () => {
  const services = await createScreenServices();
  const playHaptic = jest.spyOn(services.haptics, 'play');
  insertTaughtGroup(services.database);
  await renderApp(services, '/tool/jar');

  await fireEvent.press(screen.getByRole('button', { name: 'Add a marble' }));

  expect(playHaptic).toHaveBeenCalledWith('impact');
});
