import { yieldToEventLoop } from '@/core/async';
import { deleteTask, listPendingTasks } from '@/domains/planner/tasks';
import { createToolFixture } from '@/test/fixtures/classTools';

import { addRequestedTask, startInvocationHandler } from './taskRequests';

let services, database;
const invocation = { id: 'first', parameters: { title: 'Order chalk' } };

beforeEach(async () => {
  ({ services, database } = await createToolFixture());
});

it('adds a task with its due date', () => {
  addRequestedTask(database, { title: ' Order\nchalk ', due: '2027-02-01' });
  expect(listPendingTasks(database)).toMatchObject([
    { title: 'Order chalk', dueDate: '2027-02-01' },
  ]);
});

it.each([{}, { title: '  ' }, { title: ['a', 'b'] }, { title: 'Print', due: '2027-02-30' }])(
  'rejects the parameters %j',
  (parameters) => {
    expect(addRequestedTask(database, parameters)).toEqual({ status: 'invalid' });
  },
);

it('shortens a title that is too long', () => {
  addRequestedTask(database, { title: 'x'.repeat(5000) });
  expect(listPendingTasks(database)[0].title).toHaveLength(200);
});

it('ignores a repeated link while its task is pending', () => {
  addRequestedTask(database, { title: 'Print' });
  expect(addRequestedTask(database, { title: 'Print' })).toEqual({ status: 'duplicate' });
});

it('does not bring back a deleted task when its request is replayed', () => {
  const { taskId } = addRequestedTask(database, { title: 'Print', id: 'first' });
  deleteTask(database, taskId);
  addRequestedTask(database, { title: 'Print', id: 'first' });
  expect(listPendingTasks(database)).toEqual([]);
});

it('adds the task that was queued while the app was closed', async () => {
  services.voiceActions.invoke(invocation);
  startInvocationHandler(services, jest.fn());
  await yieldToEventLoop();

  expect(listPendingTasks(database)).toMatchObject([{ title: 'Order chalk' }]);
  expect(services.voiceActions.invocations).toEqual([]);
});

it('adds a task once when its invocation is delivered twice', async () => {
  const onResult = jest.fn();
  startInvocationHandler(services, onResult);
  services.voiceActions.invoke(invocation);
  services.voiceActions.invoke(invocation);
  await yieldToEventLoop();

  expect(listPendingTasks(database)).toHaveLength(1);
  expect(onResult).toHaveBeenCalledTimes(1);
});
