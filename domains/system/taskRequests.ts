import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { reportError } from '@/core/errorReporting';
import type { Services } from '@/core/services';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { tasks } from '@/domains/planner/schema';
import { createTask, listPendingTasks } from '@/domains/planner/tasks';
import { truncateText } from '@/domains/tools/truncateText';

const taskRequestSchema = z.object({
  title: z
    .string()
    .transform((title) => truncateText(title.replace(/\s+/g, ' ').trim(), MAX_TITLE_LENGTH))
    .pipe(z.string().min(1)),
  due: z.iso.date().optional(),
  /** Requests with the same `id` add one task. */
  id: z.string().min(1).max(200).optional(),
});

export type TaskRequestResult =
  { status: 'added'; taskId: string; title: string } | { status: 'duplicate' | 'invalid' };

/**
 * Adds the task that an assistant or another app requests. Without an `id`, a request is a
 * duplicate while a pending task has the same title and due date.
 */
export function addRequestedTask(database: Database, parameters: unknown): TaskRequestResult {
  const { data } = taskRequestSchema.safeParse(parameters);
  if (!data) return { status: 'invalid' };
  const { title, due: dueDate = null } = data;
  const requestedId = data.id && createDeterministicId('taskRequest', data.id);
  const isDuplicate = requestedId
    ? database.orm.select().from(tasks).where(eq(tasks.id, requestedId)).get() !== undefined
    : listPendingTasks(database).some((task) => task.title === title && task.dueDate === dueDate);
  if (isDuplicate) return { status: 'duplicate' };
  return { status: 'added', title, taskId: createTask(database, { title, dueDate }, requestedId) };
}

/** Adds the tasks that Siri queued, now and as they arrive. Returns the stop function. */
export function startInvocationHandler(
  { database, lifecycle, voiceActions }: Pick<Services, 'database' | 'lifecycle' | 'voiceActions'>,
  onResult: (result: TaskRequestResult) => void,
): () => void {
  async function drainInvocations(): Promise<void> {
    for (const { id, parameters } of await voiceActions.listInvocations()) {
      const result = addRequestedTask(database, { ...parameters, id });
      if (result.status === 'added') onResult(result);
      // Removed after the commit: if the app ends in between, the retry finds the task by its id.
      await voiceActions.removeInvocation(id);
    }
  }
  function handleInvocations(): void {
    drainInvocations().catch(reportError);
  }
  handleInvocations();
  const unsubscribers = [
    voiceActions.subscribe(handleInvocations),
    lifecycle.subscribe(handleInvocations),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
