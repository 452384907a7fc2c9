import { zodResolver } from '@hookform/resolvers/zod';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  DateTimeDialog,
  Field,
  FormTextField,
  RecordSheet,
  Row,
  runAction,
  showToast,
} from '@/components/ui';
import { addCalendarDays, toCalendarDate, toLocalDate } from '@/core/dates';
import { formatDate } from '@/core/i18n/format';
import { useServices } from '@/core/services';
import {
  createTask,
  deleteTask,
  restoreTask,
  taskSchema,
  updateTask,
  type TaskDetails,
  type TaskValues,
} from '@/domains/planner/tasks';

import { LessonField, type TaskFieldProps } from './LessonField';

function DueDateField({
  today,
  value,
  hasLesson,
  onChange,
}: TaskFieldProps & { hasLesson: boolean }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const [isPicking, setIsPicking] = useState(false);
  const presets = [
    { date: null, label: t('section.noDate') },
    { date: today, label: t('common:date.today') },
    { date: addCalendarDays(today, 1), label: t('common:date.tomorrow') },
  ];
  const customDate = presets.some(({ date }) => date === value) ? null : value;
  return (
    <Field
      label={t('form.dueDate')}
      hint={hasLesson && !value ? t('form.dueWithLesson') : undefined}
    >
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
  const form = useForm({
    resolver: zodResolver(taskSchema),
    defaultValues: {
      title: task?.title ?? '',
      dueDate: task?.dueDate ?? null,
      lessonKey: task?.lesson ? task.lessonId : (lessonKey ?? null),
    },
  });
  const { control } = form;
  const hasLesson = !!useWatch({ control, name: 'lessonKey' });

  function saveTask(values: TaskValues): void {
    if (task) return updateTask(database, task.id, values);
    createTask(database, values);
    showToast({ message: t('added') });
  }

  const submitFromKeyboard = form.handleSubmit((values) => {
    saveTask(values);
    onClose();
  });

  function removeTask(taskId: string): void {
    deleteTask(database, taskId);
    onClose();
    showToast({ message: t('deleted'), onUndo: () => restoreTask(database, taskId) });
  }

  return (
    <RecordSheet
      title={t(task ? 'edit' : 'new')}
      submitLabel={task ? undefined : t('add')}
      form={form}
      onSave={saveTask}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={!task}
        returnKeyType="done"
        onSubmitEditing={() => runAction(submitFromKeyboard)}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => (
          <DueDateField
            today={today}
            hasLesson={hasLesson}
            value={field.value ?? null}
            onChange={field.onChange}
          />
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
    </RecordSheet>
  );
}
