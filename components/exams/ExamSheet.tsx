import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDefaultGroup } from '@/components/gradebook/useDefaultGroup';
import { OptionalGroupField } from '@/components/notebooks/OptionalGroupField';
import { DateField, FormSheet, FormTextField, showToast } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { examFormSchema } from '@/domains/exams/forms';
import { createExam, listExams, updateExam } from '@/domains/exams/repository';
import type { Exam } from '@/domains/exams/schema';

/** Edits the header of `exam`, or creates an exam and opens it. */
export function ExamSheet({ exam, onClose }: { exam?: Exam; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['exams', 'common']);
  const database = useDatabase();
  const defaultGroup = useDefaultGroup();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(examFormSchema),
    defaultValues: exam ?? {
      title: '',
      heading: listExams(database)[0]?.heading ?? '',
      groupId: defaultGroup?.id ?? null,
      date: null,
      instructions: '',
    },
  });

  const saveExam = handleSubmit((values) => {
    if (exam) {
      updateExam(database, exam.id, values);
      showToast({
        message: t('header.saved'),
        onUndo: () => updateExam(database, exam.id, examFormSchema.parse(exam)),
      });
    } else {
      router.push(`/exam/${createExam(database, values)}`);
    }
    onClose();
  });

  return (
    <FormSheet
      title={t(exam ? 'header.edit' : 'new')}
      submitLabel={t(exam ? 'common:action.save' : 'common:action.create')}
      isDirty={formState.isDirty}
      onSubmit={saveExam}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('header.title')}
        placeholder={t('header.titlePlaceholder')}
        autoFocus={!exam}
      />
      <FormTextField control={control} name="heading" label={t('header.heading')} />
      <Controller
        control={control}
        name="groupId"
        render={({ field }) => <OptionalGroupField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField label={t('header.date')} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('header.instructions')}
        placeholder={t('header.instructionsPlaceholder')}
        multiline
      />
    </FormSheet>
  );
}
