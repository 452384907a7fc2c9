import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionalTouchable } from '@/components/calendar/OptionalTouchable';
import {
  Badge,
  Checkbox,
  Column,
  Row,
  runAction,
  showToast,
  Text,
  type Tone,
} from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { formatDate, formatRelativeDate } from '@/core/i18n/format';
import { useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import {
  getTaskSectionName,
  setTaskCompleted,
  type TaskDetails,
  type TaskSectionName,
} from '@/domains/planner/tasks';
import { spacing } from '@/tokens';

import { TaskSheet } from './TaskSheet';

const dueTones: Partial<Record<TaskSectionName, Tone>> = { overdue: 'error', today: 'warning' };

interface TaskRowProps {
  task: TaskDetails;
  /** Hides the group and the date of the task's lesson, for lists inside that lesson. */
  isInLesson?: boolean;
  isReadOnly?: boolean;
}

/** The checkbox completes the task, and the rest of the row edits it. */
export function TaskRow({ task, isInLesson, isReadOnly }: TaskRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { database, haptics } = useServices();
  const nowMs = useCurrentMinute();
  const [isEditing, setIsEditing] = useState(false);
  const isCompleted = task.completedAt !== null;
  const { lesson } = task;
  const shownDeadline = isInLesson ? task.dueDate : task.deadline;
  const isLessonDateInBadge = !isCompleted && shownDeadline === lesson?.date;

  function toggleCompleted(isChecked: boolean): void {
    setTaskCompleted(database, task.id, isChecked);
    haptics.play(isChecked ? 'success' : 'selection');
    if (isChecked && !isInLesson)
      showToast({
        message: t('completed'),
        onUndo: () => setTaskCompleted(database, task.id, false),
      });
  }

  return (
    <Row style={styles.row}>
      <Checkbox
        label={task.title}
        isChecked={isCompleted}
        disabled={isReadOnly}
        onChange={(isChecked) => runAction(() => toggleCompleted(isChecked))}
      />
      <OptionalTouchable
        onPress={isReadOnly ? undefined : () => setIsEditing(true)}
        style={styles.content}
      >
        <Column fill>
          <Text
            numberOfLines={3}
            color={isCompleted ? 'textSecondary' : 'textPrimary'}
            style={isCompleted && styles.completed}
          >
            {task.title}
          </Text>
          {lesson && !isInLesson && (
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {joinDetails(
                lesson.groupName,
                !isLessonDateInBadge && lesson.date && formatDate(lesson.date, 'weekdayDayMonth'),
              )}
            </Text>
          )}
        </Column>
        {!!shownDeadline && !isCompleted && (
          <Badge
            label={formatRelativeDate(shownDeadline, nowMs)}
            tone={dueTones[getTaskSectionName(task, toCalendarDate(nowMs))]}
          />
        )}
      </OptionalTouchable>
      {isEditing && <TaskSheet task={task} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 6 },
  content: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  completed: { textDecorationLine: 'line-through' },
});
