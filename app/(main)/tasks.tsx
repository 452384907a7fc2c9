import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TasksScreen } from '@/components/tasks/TasksScreen';

export default function TasksRoute(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  return (
    <TasksScreen openTaskId={taskId} onTaskClose={() => router.setParams({ taskId: undefined })} />
  );
}
