import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CriteriaField } from '@/components/curriculum/CriteriaField';
import { ChipGroup, FormTextField, RecordSheet, showToast } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { questionFormSchema, toQuestionFormValues } from '@/domains/exams/forms';
import {
  addQuestion,
  deleteQuestion,
  updateQuestion,
  type ExamDetails,
} from '@/domains/exams/repository';
import { questionKinds, type Question, type QuestionContent } from '@/domains/exams/schema';

import { answerFields } from './answerFields';
import { QuestionImageField } from './QuestionImage';

interface QuestionSheetProps {
  exam: ExamDetails;
  /** The question to edit. Without it the sheet adds one. */
  question?: Question;
  onClose: () => void;
}

export function QuestionSheet({ exam, question, onClose }: QuestionSheetProps): ReactElement {
  const { t } = useTranslation('exams');
  const database = useDatabase();
  const form = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: toQuestionFormValues(question),
  });
  const { control } = form;
  const AnswerFields = answerFields[useWatch({ control, name: 'kind' })];

  function saveQuestion(content: QuestionContent): void {
    if (question) {
      showToast({
        message: t('question.saved'),
        onUndo: updateQuestion(database, question, content),
      });
    } else {
      const questionId = addQuestion(database, exam.id, content);
      showToast({
        message: t('question.added'),
        onUndo: () => deleteQuestion(database, questionId),
      });
    }
  }

  return (
    <RecordSheet
      title={t(question ? 'question.edit' : 'question.add')}
      width={620}
      form={form}
      onSave={saveQuestion}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChipGroup
            label={t('question.kindLabel')}
            options={questionKinds.map((value) => ({ value, label: t(`question.kind.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField control={control} name="text" label={t('question.text')} multiline />
      <FormTextField
        control={control}
        name="points"
        label={t('question.points')}
        inputMode="decimal"
        selectTextOnFocus
      />
      <AnswerFields control={control} />
      <Controller
        control={control}
        name="filePath"
        render={({ field }) => <QuestionImageField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="criterionIds"
        render={({ field }) => (
          <CriteriaField
            groupId={exam.group?.id ?? null}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </RecordSheet>
  );
}
