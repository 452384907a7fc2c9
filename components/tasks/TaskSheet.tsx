import { zodResolver } from '@hookform/resolvers/zod';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  DateTimeDialog,
  Field,
  FormSheet,
  FormTextField,
  Row,
  runAction,
  SelectField,
  showToast,
} from '@/components/ui';
import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { getOccurrence, listOccurrences } from '@/domains/planner/occurrences';
import {
  createTask,
  deleteTask,
  restoreTask,
  taskSchema,
  updateTask,
  type TaskDetails,
} from '@/domains/planner/tasks';

/** How far ahead a task can be linked to a class from this sheet. */
const LESSON_CHOICE_DAY_COUNT = 14;

interface TaskFieldProps {
  today: CalendarDate;
  value: string | null;
  onChange: (value: string | null) => void;
}

function DueDateField({ today, value, onChange }: TaskFieldProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const [isPicking, setIsPicking] = useState(false);
  const presets = [
    { date: null, label: t('section.noDate') },
    { date: today, label: t('common:date.today') },
    { date: addCalendarDays(today, 1), label: t('common:date.tomorrow') },
  ];
  const customDate = presets.some(({ date }) => date === value) ? null : value;
  return (
    <Field label={t('form.dueDate')}>
      <Row role="radiogroup" aria-label={t('form.dueDate')} gap="sm" wrap>
        {presets.map(({ date, label }) => (
          <Chip
            key={label}
            role="radio"
            aria-checked={date === value}
            isSelected={date === value}
            label={label}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          role="radio"
          aria-checked={!!customDate}
          isSelected={!!customDate}
          icon={IconCalendar}
          label={customDate ? formatDate(customDate, 'weekdayDayMonth') : t('form.pickDate')}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <DateTimeDialog
          mode="date"
          title={t('form.dueDate')}
          value={toLocalDate(value ?? today, '12:00')}
          onConfirm={(date) => onChange(toCalendarDate(date))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

function LessonField({ today, value, onChange }: TaskFieldProps): ReactElement | null {
  const { t } = useTranslation('tasks');
  const upcoming = useLiveQuery(listOccurrences, {
    startDate: today,
    endDate: addCalendarDays(today, LESSON_CHOICE_DAY_COUNT),
  });
  const selected = useLiveQuery(getOccurrence, value ?? '');
  const occurrences =
    selected && !upcoming.some(({ key }) => key === selected.key)
      ? [selected, ...upcoming]
      : upcoming;
  if (occurrences.length === 0) return null;
  const options = occurrences.map(({ key, group, date, startTime }) => ({
    value: key,
    label: joinDetails(formatDate(date, 'weekdayDay'), startTime, group.name),
  }));
  return (
    <SelectField
      label={t('form.lesson')}
      options={[{ value: '', label: t('form.noLesson') }, ...options]}
      value={selected?.key ?? ''}
      onChange={(key) => onChange(key || null)}
    />
  );
}

interface TaskSheetProps {
  /** The task to edit. Without it the sheet creates one. */
  task?: TaskDetails;
  /** Occurrence key or lesson id that a new task starts with. */
  lessonKey?: string;
  onClose: () => void;
}

export function TaskSheet({ task, lessonKey, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { database, clock } = useServices();
  const today = toCalendarDate(clock.now());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(taskSchema),
    defaultValues: {
      title: task?.title ?? '',
      dueDate: task?.dueDate ?? null,
      lessonKey: task?.lesson ? task.lessonId : (lessonKey ?? null),
    },
  });

  const saveTask = handleSubmit((values) => {
    if (task) updateTask(database, task.id, values);
    else createTask(database, values);
    onClose();
    if (!task) showToast({ message: t('added') });
  });

  function removeTask(taskId: string): void {
    deleteTask(database, taskId);
    onClose();
    showToast({ message: t('deleted'), onUndo: () => restoreTask(database, taskId) });
  }

  return (
    <FormSheet
      title={t(task ? 'edit' : 'new')}
      submitLabel={task ? undefined : t('add')}
      isDirty={formState.isDirty}
      onSubmit={saveTask}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={!task}
        returnKeyType="done"
        onSubmitEditing={() => runAction(saveTask)}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => (
          <DueDateField today={today} value={field.value ?? null} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="lessonKey"
        render={({ field }) => (
          <LessonField today={today} value={field.value ?? null} onChange={field.onChange} />
        )}
      />
      {task && (
        <Button
          variant="secondary"
          icon={IconTrash}
          label={t('delete')}
          onPress={() => runAction(() => removeTask(task.id))}
        />
      )}
    </FormSheet>
  );
}
