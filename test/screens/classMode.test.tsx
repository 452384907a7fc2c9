import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { showToast } from '@/components/ui';
import { toTimeOfDay } from '@/core/dates';
import { demoGroupIds } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { startClass } from '@/domains/classMode/classSession';
import { createNotebook } from '@/domains/notebooks/repository';
import { createExtraClass, updateLesson } from '@/domains/planner/lessons';
import { createTask } from '@/domains/planner/tasks';
import {
  selectAudienceContent,
  stopProjecting,
  useAudienceStore,
} from '@/domains/projection/audienceStore';
import { startTimer } from '@/domains/timer/timer';
import { addMaterial, addNoteMaterial, createUnit } from '@/domains/units/repository';

import { createScreenServices, renderApp } from './renderApp';

const groupId = demoGroupIds.eso2B;

function createLesson(database, date) {
  return createExtraClass(database, {
    groupId,
    date,
    startTime: '10:20',
    endTime: '11:15',
    room: '',
  });
}

async function createLessonFixture() {
  const services = await createScreenServices();
  const { database } = services;
  await seedSchool(services);
  const unitId = createUnit(database, { groupId, title: 'Equations' });
  addMaterial(database, unitId, {
    kind: 'notebook',
    title: 'Notes',
    notebookId: createNotebook(database, { title: 'Notes' }),
  });
  const noteId = addNoteMaterial(database, unitId, { title: 'Warm-up', body: 'Think of a number' });
  const lessonId = createLesson(database, '2027-01-19');
  updateLesson(database, lessonId, { unitId });
  return { services, lessonId, noteId };
}

async function renderClass() {
  const { services, lessonId } = await createLessonFixture();
  await renderApp(services, `/class/${lessonId}`);
  return services;
}

/** Runs the timer for three seconds, and returns the props of `getElement` before and after. */
async function getPropsAroundTicks(services, getElement) {
  await act(() => startTimer(services));
  const propsBefore = getElement().props;
  for (let tickIndex = 0; tickIndex < 3; tickIndex++) {
    services.clock.advance(1000);
    await act(() => jest.advanceTimersByTime(1000));
  }
  expect(screen.getByText('4:57')).toBeOnTheScreen();
  return { propsBefore, propsAfter: getElement().props };
}

const openPanel = () => fireEvent.press(screen.getByLabelText('Lesson panel'));

// React gives an element a new props object whenever its owner renders.
it('does not render the canvas when the timer ticks', async () => {
  const services = await renderClass();
  await openPanel();
  const { propsBefore, propsAfter } = await getPropsAroundTicks(services, () =>
    screen.getByTestId('ink-canvas'),
  );
  expect(propsAfter).toBe(propsBefore);
});

it('does not render the material when the timer ticks', async () => {
  const services = await renderClass();
  await fireEvent.press(screen.getByText('Warm-up'));
  await openPanel();
  const { propsBefore, propsAfter } = await getPropsAroundTicks(services, () =>
    screen.getByText('Think of a number'),
  );
  expect(propsAfter).toBe(propsBefore);
});

it('keeps the screen awake', async () => {
  const services = await renderClass();
  expect(services.keepAwake.activeTags.size).toBe(1);
});

it('changes the material and reports the failed save when storage is full', async () => {
  const services = await renderClass();
  services.storageSpace.isFull = true;
  await fireEvent.press(screen.getByText('Warm-up'));

  expect(screen.getByText('Think of a number')).toBeOnTheScreen();
  expect(screen.getByText(/no storage space left/)).toBeOnTheScreen();
});

it('offers the way back from a full-screen material', async () => {
  const { services, lessonId, noteId } = await createLessonFixture();
  startClass(services.database, lessonId);
  await renderApp(services, `/material/${noteId}`);
  await fireEvent.press(screen.getByText('Back to the class with 2º ESO B'));

  expect(screen.getByText('End')).toBeOnTheScreen();
});

it('stays off the projector after a tool closes, when the teacher had stopped projecting', async () => {
  await renderClass();
  await act(stopProjecting);
  await act(() => router.push('/tool/timer'));
  await act(() => router.back());

  expect(selectAudienceContent(useAudienceStore.getState())).toBeNull();
});

it.each([
  [false, 0],
  [true, 1],
])(
  'on a mirrored screen, a toast with isError %s shows %d times',
  async (isError, expectedCount) => {
    const services = await renderClass();
    await act(() => services.externalDisplay.setStatus({ isScreenCaptured: true }));
    await act(() => showToast({ message: 'Toast text', isError }));

    expect(screen.queryAllByText('Toast text')).toHaveLength(expectedCount);
  },
);

it('closes the panel’s sheet when mirroring starts', async () => {
  const services = await renderClass();
  await openPanel();
  expect(screen.getByText('No plan yet')).toBeOnTheScreen();
  await act(() => services.externalDisplay.setStatus({ isScreenCaptured: true }));

  expect(screen.queryByText('No plan yet')).toBeNull();
});

it('shows the current time, the timer and the lesson’s tasks in the panel', async () => {
  const { services, lessonId } = await createLessonFixture();
  createTask(services.database, { title: 'Collect the forms', dueDate: null, lessonKey: lessonId });
  await renderApp(services, `/class/${lessonId}`);
  await openPanel();

  expect(screen.getAllByText(toTimeOfDay(services.clock.now()))).not.toHaveLength(0);
  expect(screen.getByText('5:00')).toBeOnTheScreen();
  expect(screen.getByText('Collect the forms')).toBeOnTheScreen();
});

it('shows the homework that the previous class set', async () => {
  const { services, lessonId } = await createLessonFixture();
  updateLesson(services.database, createLesson(services.database, '2027-01-18'), {
    homework: 'Page 84',
  });
  await renderApp(services, `/class/${lessonId}`);
  await openPanel();

  expect(screen.getByText('Page 84')).toBeOnTheScreen();
});
