import { zodResolver } from '@hookform/resolvers/zod';
import IconX from '@tabler/icons-react-native/IconX';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDefaultGroup } from '@/components/gradebook/useDefaultGroup';
import { OptionalGroupField } from '@/components/notebooks/OptionalGroupField';
import { DateField, FormTextField, IconButton, RecordSheet, Row, showToast } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { examFormSchema, type ExamValues } from '@/domains/exams/forms';
import { createExam, getLatestHeading, updateExam } from '@/domains/exams/repository';
import type { Exam } from '@/domains/exams/schema';

/** Edits the header of `exam`, or creates an exam and opens it. */
export function ExamSheet({ exam, onClose }: { exam?: Exam; onClose: () => void }): ReactElement {
  const { t } = useTranslation('exams');
  const database = useDatabase();
  const defaultGroup = useDefaultGroup();
  const latestHeading = useLiveQuery(getLatestHeading);
  const form = useForm<ExamValues>({
    resolver: zodResolver(examFormSchema),
    defaultValues: exam ?? {
      title: '',
      heading: latestHeading,
      groupId: defaultGroup?.id ?? null,
      date: null,
      instructions: '',
    },
  });
  const { control } = form;

  function saveExam(values: ExamValues): void {
    if (!exam) return router.push(`/exam/${createExam(database, values)}`);
    updateExam(database, exam.id, values);
    showToast({
      message: t('header.saved'),
      onUndo: () => updateExam(database, exam.id, examFormSchema.parse(exam)),
    });
  }

  return (
    <RecordSheet
      title={t(exam ? 'header.edit' : 'new')}
      form={form}
      isNew={!exam}
      onSave={saveExam}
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
          <Row gap="xs" align="flex-end">
            <DateField
              fill
              label={t('header.date')}
              value={field.value}
              onChange={field.onChange}
            />
            {field.value && (
              <IconButton
                icon={IconX}
                label={t('header.clearDate')}
                onPress={() => field.onChange(null)}
              />
            )}
          </Row>
        )}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('header.instructions')}
        placeholder={t('header.instructionsPlaceholder')}
        multiline
      />
    </RecordSheet>
  );
}
