import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { TaskSheet } from '@/components/tasks/TaskSheet';
import { runAction } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { useLockState } from '@/domains/lock/hooks';
import { addRequestedTask } from '@/domains/system/taskRequests';

import { showTaskRequestResult } from './showTaskRequestResult';

function openTasks(): void {
  router.replace('/tasks');
}

/** The link's parameters, not validated. Without a `title`, the teacher types the task. */
export function AddTaskAction({
  title,
  due,
  id,
}: {
  title?: string;
  due?: string;
  id?: string;
}): ReactElement | null {
  const database = useDatabase();
  const isLocked = useLockState((state) => state.isLocked);

  useEffect(() => {
    if (!title || isLocked) return;
    runAction(() =>
      showTaskRequestResult(database, addRequestedTask(database, { title, due, id })),
    );
    openTasks();
  }, [database, due, id, isLocked, title]);

  return title || isLocked ? null : <TaskSheet onClose={openTasks} />;
}
