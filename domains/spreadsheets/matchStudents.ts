import type { Student } from '@/domains/gradebook/schema';

import type { ImportedStudent } from './extractTable';
import { listLooseNameWords, listNameKeys } from './names';

/** The teacher's answers by row number: a student's id, or null for a new student. */
export type MatchAnswers = Record<number, string | null>;

export interface StudentMatch {
  imported: ImportedStudent;
  /** Null for a new student, and undefined while the match is ambiguous. */
  student: Student | null | undefined;
  /** The students to choose from. Empty when the match needs no answer. */
  candidates: Student[];
}

const MIN_SHARED_WORD_COUNT = 2;

/** True when one name has every word of the other: `Ruiz, Marta` and `Marta Ruiz Gil`. */
function isSimilarName(firstWords: string[], secondWords: string[]): boolean {
  const [shorter, longer] =
    firstWords.length < secondWords.length ? [firstWords, secondWords] : [secondWords, firstWords];
  return shorter.length >= MIN_SHARED_WORD_COUNT && shorter.every((word) => longer.includes(word));
}

/** Pairs a row with the one student of its name, or with the namesake who has its list number. */
function findCertainMatches(
  rows: ImportedStudent[],
  students: Student[],
): Map<ImportedStudent, Student> {
  const keyedStudents = students.map((student) => ({
    student,
    keys: listNameKeys(student.displayName),
  }));
  const namesakeLists = rows.map(({ displayName }) => {
    const rowKeys = listNameKeys(displayName);
    return keyedStudents
      .filter(({ keys }) => keys.some((key) => rowKeys.includes(key)))
      .map(({ student }) => student);
  });
  const matches = new Map<ImportedStudent, Student>();
  rows.forEach((row, index) => {
    const namesakes = namesakeLists[index] ?? [];
    const rivalCount = namesakeLists.filter((others) =>
      others.some((other) => namesakes.includes(other)),
    ).length;
    const isUnique = namesakes.length === 1 && rivalCount === 1;
    // In a partial list a row's number may be its position, which says nothing about namesakes.
    const student = namesakes.find(
      (namesake) =>
        isUnique ||
        (rivalCount >= namesakes.length &&
          namesake.listNumber === row.listNumber &&
          ![...matches.values()].includes(namesake)),
    );
    if (student) matches.set(row, student);
  });
  return matches;
}

export function matchStudents(
  rows: ImportedStudent[],
  students: Student[],
  answers: MatchAnswers,
): StudentMatch[] {
  const certainMatches = findCertainMatches(rows, students);
  const matchedStudents = new Set(certainMatches.values());
  const freeStudents = students
    .filter((student) => !matchedStudents.has(student))
    .map((student) => ({
      student,
      words: listLooseNameWords(student.displayName),
      keys: listNameKeys(student.displayName),
    }));

  return rows.map((imported) => {
    const certainStudent = certainMatches.get(imported);
    if (certainStudent) return { imported, student: certainStudent, candidates: [] };
    const rowWords = listLooseNameWords(imported.displayName);
    const rowKeys = listNameKeys(imported.displayName);
    const candidates = freeStudents
      .filter(
        ({ words, keys }) =>
          isSimilarName(words, rowWords) || keys.some((key) => rowKeys.includes(key)),
      )
      .map(({ student }) => student);
    const answer = answers[imported.rowNumber];
    if (candidates.length === 0 || answer === null) return { imported, student: null, candidates };
    // A student who is the answer for an earlier row leaves this row ambiguous.
    const student = candidates.find(
      (candidate) => candidate.id === answer && !matchedStudents.has(candidate),
    );
    if (student) matchedStudents.add(student);
    return { imported, student, candidates };
  });
}
