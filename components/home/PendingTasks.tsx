import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickTaskInput } from '@/components/tasks/QuickTaskInput';
import { TaskRow } from '@/components/tasks/TaskRow';
import { ListCard, Section } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { listPendingTasks } from '@/domains/planner/tasks';

const MAX_TASK_COUNT = 5;

export function PendingTasks(): ReactElement {
  const { t } = useTranslation('home');
  const tasks = useLiveQuery(listPendingTasks);
  const label =
    tasks.length > MAX_TASK_COUNT ? `${t('allTasks')} (${tasks.length})` : t('allTasks');
  return (
    <Section title={t('pendingTasks')} action={{ label, onPress: () => router.navigate('/tasks') }}>
      <ListCard>
        {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        <QuickTaskInput key="input" />
      </ListCard>
    </Section>
  );
}
