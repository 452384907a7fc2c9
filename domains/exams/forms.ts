import { z } from 'zod';

import { i18n } from '@/core/i18n';
import { formatDecimal } from '@/core/i18n/format';
import { titleSchema } from '@/core/validation';
import { createDecimalTextSchema } from '@/domains/rubrics/decimalText';

import { answerSpaces, questionKinds, type AnswerFormat, type QuestionContent } from './schema';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 8;
/** The most lines that fit on one sheet under a question. */
export const MAX_LINE_COUNT = 26;

export const examFormSchema = z.object({
  title: titleSchema,
  heading: z.string().trim(),
  groupId: z.string().nullable(),
  date: z.iso.date().nullable(),
  instructions: z.string().trim(),
});

export type ExamValues = z.infer<typeof examFormSchema>;

/** The form holds the fields of every kind, so that switching kind loses nothing typed. */
const questionFieldsSchema = z.object({
  kind: z.enum(questionKinds),
  text: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('form.required') }),
  points: createDecimalTextSchema(0, 100),
  space: z.enum(answerSpaces),
  lineCount: z.number().int().min(0).max(MAX_LINE_COUNT),
  modelAnswer: z.string().trim(),
  options: z.array(z.object({ text: z.string().trim(), isCorrect: z.boolean() })),
  isTrue: z.boolean(),
  filePath: z.string().nullable(),
  criterionIds: z.array(z.string()),
});

function toAnswerFormat({
  kind,
  space,
  lineCount,
  modelAnswer,
  options,
  isTrue,
}: z.output<typeof questionFieldsSchema>): AnswerFormat {
  if (kind === 'open') return { kind, space, lineCount, modelAnswer };
  return kind === 'multipleChoice' ? { kind, options } : { kind, isTrue };
}

export const questionFormSchema = questionFieldsSchema
  .superRefine(({ kind, options }, context) => {
    if (kind !== 'multipleChoice') return;
    options.forEach(({ text }, index) => {
      if (!text)
        context.addIssue({
          code: 'custom',
          path: ['options', index, 'text'],
          message: i18n.t('form.required'),
        });
    });
    if (options.every(({ text, isCorrect }) => text && !isCorrect)) {
      context.addIssue({
        code: 'custom',
        path: ['options', options.length - 1, 'text'],
        message: i18n.t('exams:question.chooseCorrect'),
      });
    }
  })
  .transform((values): QuestionContent => {
    const { text, points, filePath, criterionIds } = values;
    return { text, points, filePath, criterionIds, answer: toAnswerFormat(values) };
  });

export type QuestionFormValues = z.input<typeof questionFormSchema>;

export const EMPTY_OPTION = { text: '', isCorrect: false };

export function toQuestionFormValues(question?: QuestionContent): QuestionFormValues {
  return {
    kind: 'open',
    space: 'lined',
    lineCount: 4,
    modelAnswer: '',
    options: [EMPTY_OPTION, EMPTY_OPTION, EMPTY_OPTION],
    isTrue: true,
    ...question?.answer,
    text: question?.text ?? '',
    points: formatDecimal(question?.points ?? 1),
    filePath: question?.filePath ?? null,
    criterionIds: question?.criterionIds ?? [],
  };
}
