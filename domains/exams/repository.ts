import { and, asc, count, desc, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createLastSortKey, createSortKeyAt } from '@/core/db/sortKeys';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { getActivity, type ActivityValues } from '@/domains/gradebook/activities';
import type { Activity } from '@/domains/gradebook/schema';
import { toHundredths } from '@/domains/rubrics/decimalText';
import {
  findTermForDate,
  getGroup,
  listGroups,
  listTerms,
  type GroupDetails,
} from '@/domains/school/queries';

import type { ExamValues } from './forms';
import { examQuestions, exams, type Exam, type Question, type QuestionContent } from './schema';

export interface LinkedExam extends Exam {
  /** Null without a link, or while the group is deleted. */
  group: GroupDetails | null;
}

export interface ExamDetails extends LinkedExam {
  /** Null without a link, or while the activity is deleted. */
  activity: Activity | null;
  questions: Question[];
  totalPoints: number;
}

function listQuestions({ orm }: Database, examId: string): Question[] {
  return orm
    .select()
    .from(examQuestions)
    .where(and(eq(examQuestions.examId, examId), isNull(examQuestions.deletedAt)))
    .orderBy(asc(examQuestions.sortKey), asc(examQuestions.id))
    .all();
}

/** Newest first. */
export function listExams(database: Database): (LinkedExam & { questionCount: number })[] {
  const groupsById = new Map(listGroups(database).map((group) => [group.id, group]));
  return database.orm
    .select({ exam: exams, questionCount: count(examQuestions.id) })
    .from(exams)
    .leftJoin(
      examQuestions,
      and(eq(examQuestions.examId, exams.id), isNull(examQuestions.deletedAt)),
    )
    .where(isNull(exams.deletedAt))
    .groupBy(exams.id)
    .orderBy(desc(exams.createdAt))
    .all()
    .map(({ exam, questionCount }) => ({
      ...exam,
      questionCount,
      group: groupsById.get(exam.groupId ?? '') ?? null,
    }));
}

/** The `heading` of the newest exam, which a new one repeats. */
export function getLatestHeading({ orm }: Database): string {
  const exam = orm
    .select({ heading: exams.heading })
    .from(exams)
    .where(isNull(exams.deletedAt))
    .orderBy(desc(exams.createdAt))
    .limit(1)
    .get();
  return exam?.heading ?? '';
}

export function getExam(database: Database, examId: string): ExamDetails | null {
  const exam = database.orm
    .select()
    .from(exams)
    .where(and(eq(exams.id, examId), isNull(exams.deletedAt)))
    .get();
  if (!exam) return null;
  const questions = listQuestions(database, examId);
  return {
    ...exam,
    group: exam.groupId ? getGroup(database, exam.groupId) : null,
    activity: exam.activityId ? getActivity(database, exam.activityId) : null,
    questions,
    totalPoints: questions.reduce((sum, { points }) => sum + toHundredths(points), 0) / 100,
  };
}

export function createExam(database: Database, values: ExamValues & { id?: string }): string {
  return database.runTransaction((transaction) =>
    transaction.insert(exams, { ...values, createdAt: transaction.nowMs }),
  );
}

export function updateExam(
  database: Database,
  examId: string,
  changes: Partial<ExamValues & Pick<Exam, 'activityId'>>,
): void {
  database.runTransaction((transaction) => transaction.update(exams, examId, changes));
}

export function deleteExam(database: Database, examId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(exams, examId));
}

export function restoreExam(database: Database, examId: string): void {
  database.runTransaction((transaction) => transaction.restore(exams, examId));
}

/** The copy has no date and no activity, and no group when the original's year is archived. */
export function duplicateExam(database: Database, exam: LinkedExam, title: string): string {
  return database.runTransaction((transaction) => {
    const examId = createExam(database, {
      title: title.slice(0, MAX_TITLE_LENGTH),
      heading: exam.heading,
      instructions: exam.instructions,
      groupId: exam.group?.year.isArchived ? null : exam.groupId,
      date: null,
    });
    transaction.insertMany(
      examQuestions,
      listQuestions(database, exam.id).map((question) => ({
        ...question,
        id: transaction.createId(),
        examId,
      })),
    );
    return examId;
  });
}

export function addQuestion(database: Database, examId: string, content: QuestionContent): string {
  const sortKey = createLastSortKey(listQuestions(database, examId));
  return database.runTransaction((transaction) =>
    transaction.insert(examQuestions, { ...content, examId, sortKey }),
  );
}

/** Returns the function that undoes the edit. */
export function updateQuestion(
  database: Database,
  question: Question,
  content: QuestionContent,
): () => void {
  const { id, text, points, answer, filePath, criterionIds } = question;
  const writeContent = (values: QuestionContent): void =>
    database.runTransaction((transaction) => transaction.update(examQuestions, id, values));
  writeContent(content);
  return () => writeContent({ text, points, answer, filePath, criterionIds });
}

export function duplicateQuestion(database: Database, question: Question): string {
  const siblings = listQuestions(database, question.examId);
  const sortKey = createSortKeyAt(siblings, siblings.findIndex(({ id }) => id === question.id) + 1);
  return database.runTransaction((transaction) =>
    transaction.insert(examQuestions, { ...question, id: transaction.createId(), sortKey }),
  );
}

/** `toIndex` is the index of the question after the move. Returns the function that undoes it. */
export function moveQuestion(database: Database, question: Question, toIndex: number): () => void {
  const siblings = listQuestions(database, question.examId).filter(({ id }) => id !== question.id);
  const writeSortKey = (sortKey: string): void =>
    database.runTransaction((transaction) =>
      transaction.update(examQuestions, question.id, { sortKey }),
    );
  writeSortKey(createSortKeyAt(siblings, toIndex));
  return () => writeSortKey(question.sortKey);
}

export function deleteQuestion(database: Database, questionId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(examQuestions, questionId));
}

export function restoreQuestion(database: Database, questionId: string): void {
  database.runTransaction((transaction) => transaction.restore(examQuestions, questionId));
}

/** The initial values of the exam's gradebook activity, with the criteria of all its questions. */
export function proposeActivity(
  database: Database,
  { title, date, group, questions }: ExamDetails,
): Partial<ActivityValues> {
  const term = date && group && findTermForDate(listTerms(database, group.year.id), date);
  return {
    title,
    type: 'exam',
    criterionIds: [...new Set(questions.flatMap((question) => question.criterionIds))],
    ...(date && { date }),
    ...(term && { termId: term.id }),
  };
}
