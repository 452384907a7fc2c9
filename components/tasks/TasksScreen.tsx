import { FlashList } from '@shopify/flash-list';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  EmptyState,
  IconButton,
  ListCard,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import {
  getTask,
  listTaskSections,
  type TaskDetails,
  type TaskSectionName,
} from '@/domains/planner/tasks';
import { radii, spacing } from '@/tokens';

import { QuickTaskInput } from './QuickTaskInput';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

const COMPLETED_PAGE_SIZE = 50;

type ListItem =
  | { type: 'heading'; key: TaskSectionName; taskCount: number }
  | { type: 'task'; key: string; task: TaskDetails; isFirst: boolean; isLast: boolean };

function TaskListItem({ item }: { item: ListItem }): ReactElement {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  if (item.type === 'task') {
    return (
      <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
        <TaskRow key={item.key} task={item.task} />
      </View>
    );
  }
  return (
    <Row gap="sm" style={styles.heading}>
      <Text
        role="heading"
        variant="section"
        color={item.key === 'overdue' ? 'error' : 'textPrimary'}
      >
        {t(`section.${item.key}`)}
      </Text>
      <Text variant="mono" color="textSecondary">
        {item.taskCount}
      </Text>
    </Row>
  );
}

interface TasksScreenProps {
  /** A task to show in its sheet. */
  openTaskId: string | undefined;
  onTaskClose: () => void;
}

export function TasksScreen({ openTaskId, onTaskClose }: TasksScreenProps): ReactElement {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const [maxCompletedCount, setMaxCompletedCount] = useState(COMPLETED_PAGE_SIZE);
  const sections = useLiveQuery(
    listTaskSections,
    toCalendarDate(useCurrentMinute()),
    maxCompletedCount,
  );
  const openTask = useLiveQuery(getTask, openTaskId ?? '');
  const [isCreating, setIsCreating] = useState(false);
  const pendingCount = sections.flatMap(({ name, tasks }) => (name === 'done' ? [] : tasks)).length;
  const items = sections.flatMap(({ name, tasks, taskCount }): ListItem[] => [
    { type: 'heading', key: name, taskCount },
    ...tasks.map((task, index): ListItem => ({
      type: 'task',
      key: task.id,
      task,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    })),
  ]);

  function loadMoreCompletedTasks(): void {
    if (sections.some(({ tasks, taskCount }) => tasks.length < taskCount))
      setMaxCompletedCount(maxCompletedCount + COMPLETED_PAGE_SIZE);
  }

  return (
    <Screen
      hasBackButton
      isNarrow
      isScrollable={false}
      title={t('title')}
      context={pendingCount > 0 ? t('pendingCount', { count: pendingCount }) : undefined}
      actions={
        <IconButton
          variant="primary"
          icon={IconPlus}
          label={t('new')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <ListCard>
        <QuickTaskInput />
      </ListCard>
      {items.length === 0 ? (
        <EmptyState
          icon={IconListCheck}
          accent="amber"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), onPress: () => setIsCreating(true) }}
        />
      ) : (
        <View style={styles.list}>
          <FlashList
            data={items}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={({ item }) => <TaskListItem item={item} />}
            onEndReached={loadMoreCompletedTasks}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.listContent}
          />
        </View>
      )}
      {isCreating && <TaskSheet onClose={() => setIsCreating(false)} />}
      {openTask && <TaskSheet key={openTask.id} task={openTask} onClose={onTaskClose} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1, marginTop: -spacing.md },
  listContent: { paddingBottom: 40 },
  heading: { paddingTop: spacing.xl, paddingBottom: 10 },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
