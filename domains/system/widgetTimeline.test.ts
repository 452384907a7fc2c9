import { getLockController } from '@/domains/lock/lockController';
import { createTask, setTaskCompleted } from '@/domains/planner/tasks';
import { createToolFixture } from '@/test/fixtures/classTools';

import { PUBLISH_DELAY_MS, startSnapshotPublisher } from './snapshotPublisher';
import { selectWidgetContent } from './widgetTimeline';

let services, database;

function getContent() {
  jest.advanceTimersByTime(PUBLISH_DELAY_MS);
  return selectWidgetContent(services.taskWidget.timeline, services.clock.now());
}

let stopPublisher: () => void;

beforeEach(async () => {
  jest.useRealTimers();
  ({ services, database } = await createToolFixture());
  jest.useFakeTimers();
  stopPublisher = startSnapshotPublisher(services);
  jest.advanceTimersByTime(PUBLISH_DELAY_MS);
});

afterEach(() => stopPublisher());

it('has an empty state', () => {
  expect(getContent()).toMatchObject({
    pendingCount: 0,
    rows: [],
    message: 'Nothing pending. Enjoy it!',
  });
});

it('lists overdue tasks first', () => {
  createTask(database, { title: 'Undated' });
  createTask(database, { title: 'Next', dueDate: '2027-01-20' });
  createTask(database, { title: 'Late', dueDate: '2027-01-18' });

  expect(getContent().rows).toMatchObject([
    { title: 'Late', dueLabel: 'Yesterday', isOverdue: true },
    { title: 'Next', dueLabel: 'Tomorrow', isOverdue: false },
    { title: 'Undated', dueLabel: '', isOverdue: false },
  ]);
});

it('links each row to its task', () => {
  const taskId = createTask(database, { title: 'Print' });
  expect(getContent().rows[0].url).toBe(`pauta://tasks?taskId=${taskId}`);
});

it('drops a task when it is completed', () => {
  const taskId = createTask(database, { title: 'Print' });
  expect(getContent().pendingCount).toBe(1);
  setTaskCompleted(database, taskId, true);
  expect(getContent().pendingCount).toBe(0);
});

it('makes a task overdue at midnight without running the app', () => {
  createTask(database, { title: 'Print', dueDate: '2027-01-19' });
  services.clock.setTime('2027-01-19T23:59');
  expect(getContent().rows[0].isOverdue).toBe(false);
  services.clock.setTime('2027-01-20T00:00');
  expect(getContent().rows[0].isOverdue).toBe(true);
});

it('publishes only the count while the lock is on', async () => {
  createTask(database, { title: 'Call Ana’s family' });
  await getLockController(services).setEnabled(true);

  expect(JSON.stringify(services.taskWidget.timeline)).not.toContain('Ana');
  expect(getContent().message).toBe('1 pending task');
});

it('publishes without a delay when the app leaves the foreground', () => {
  createTask(database, { title: 'Print' });
  services.lifecycle.setState('background');
  expect(services.taskWidget.timeline[0].content.pendingCount).toBe(1);
});
