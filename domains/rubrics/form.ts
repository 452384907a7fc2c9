import { z } from 'zod';

import { i18n } from '@/core/i18n';
import { formatDecimal } from '@/core/i18n/format';
import { titleSchema } from '@/core/validation';

import { createDecimalTextSchema } from './decimalText';
import type { RubricContent } from './schema';

const t = i18n.getFixedT(null, 'rubrics');

export const MIN_LEVEL_COUNT = 2;
export const MAX_LEVEL_COUNT = 8;

/** Index in the stored rubric, which lets stored selections follow an edit. Null when added. */
const sourceIndexSchema = z.number().nullable();

const levelSchema = z.object({
  sourceIndex: sourceIndexSchema,
  label: titleSchema,
  score: createDecimalTextSchema(0, 100),
});

const rowSchema = z.object({
  sourceIndex: sourceIndexSchema,
  title: titleSchema,
  weight: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createDecimalTextSchema(0.01, 100).nullable()),
  criterionId: z.string().nullable(),
  descriptors: z.array(z.string().trim()),
});

export const rubricFormSchema = z.object({
  title: titleSchema,
  levels: z
    .array(levelSchema)
    .min(MIN_LEVEL_COUNT)
    .refine((levels) => levels.some((level) => level.score !== 0), {
      path: [0, 'score'],
      error: () => t('form.noPositiveScore'),
    }),
  rows: z.array(rowSchema).min(1),
});

export type RubricFormValues = z.input<typeof rubricFormSchema>;
export type RubricDraft = z.output<typeof rubricFormSchema>;

export function createEmptyRow(levelCount: number): RubricFormValues['rows'][number] {
  return {
    sourceIndex: null,
    title: '',
    weight: '',
    criterionId: null,
    descriptors: Array<string>(levelCount).fill(''),
  };
}

export function createDefaultFormValues(): RubricFormValues {
  const levels = (['first', 'second', 'third', 'fourth'] as const).map((name, index, names) => ({
    sourceIndex: null,
    label: t(`defaultLevels.${name}`),
    score: String(names.length - index),
  }));
  return { title: '', levels, rows: [createEmptyRow(levels.length)] };
}

export function toFormValues({ title, levels, rows }: RubricContent): RubricFormValues {
  return {
    title,
    levels: levels.map(({ label, score }, sourceIndex) => ({
      sourceIndex,
      label,
      score: formatDecimal(score),
    })),
    rows: rows.map((row, sourceIndex) => ({
      ...row,
      sourceIndex,
      weight: row.weight === null ? '' : formatDecimal(row.weight),
      descriptors: levels.map((_, levelIndex) => row.descriptors[levelIndex] ?? ''),
    })),
  };
}

export function toRubricContent({ title, levels, rows }: RubricDraft): RubricContent {
  return {
    title,
    levels: levels.map(({ label, score }) => ({ label, score })),
    rows: rows.map(({ title, weight, criterionId, descriptors }) => ({
      title,
      weight,
      criterionId,
      descriptors,
    })),
  };
}
