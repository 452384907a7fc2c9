import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import { activities } from '@/domains/gradebook/schema';
import { groups } from '@/domains/school/schema';

export const questionKinds = ['open', 'multipleChoice', 'trueFalse'] as const;
export const answerSpaces = ['lined', 'grid', 'blank'] as const;

/** How a question is answered, and its entry in the answer key. */
export type AnswerFormat =
  | { kind: 'open'; space: (typeof answerSpaces)[number]; lineCount: number; modelAnswer: string }
  | { kind: 'multipleChoice'; options: { text: string; isCorrect: boolean }[] }
  | { kind: 'trueFalse'; isTrue: boolean };

export const exams = sqliteTable(
  'exams',
  {
    ...syncedColumns,
    groupId: text().references(() => groups.id),
    /** The gradebook activity created from this exam. */
    activityId: text().references(() => activities.id),
    title: text().notNull(),
    /** Printed above the title, such as the name of the school. */
    heading: text().notNull(),
    date: text(),
    instructions: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('exams_group').on(table.groupId), index('exams_activity').on(table.activityId)],
);

export const examQuestions = sqliteTable(
  'exam_questions',
  {
    ...syncedColumns,
    examId: text()
      .notNull()
      .references(() => exams.id),
    sortKey: text().notNull(),
    text: text().notNull(),
    /** With at most two decimals. */
    points: real().notNull(),
    answer: text({ mode: 'json' }).$type<AnswerFormat>().notNull(),
    /** A JPEG printed under the text. */
    filePath: text(),
    criterionIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [index('exam_questions_exam').on(table.examId)],
);

export type Exam = typeof exams.$inferSelect;
export type Question = typeof examQuestions.$inferSelect;
export type QuestionContent = Pick<
  Question,
  'text' | 'points' | 'answer' | 'filePath' | 'criterionIds'
>;
