import { showToast } from '@/components/ui';
import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import { deleteTask } from '@/domains/planner/tasks';
import type { TaskRequestResult } from '@/domains/system/taskRequests';

export function showTaskRequestResult(database: Database, result: TaskRequestResult): void {
  if (result.status === 'added') {
    showToast({
      message: i18n.t('system:addTask.added', { title: result.title }),
      onUndo: () => deleteTask(database, result.taskId),
    });
  } else {
    showToast({
      message: i18n.t(`system:addTask.${result.status}`),
      isError: result.status === 'invalid',
    });
  }
}
