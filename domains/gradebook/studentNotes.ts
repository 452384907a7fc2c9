import { and, desc, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';

import { studentNotes, type StudentNote } from './schema';

/** Newest first. */
export function listStudentNotes({ orm }: Database, studentId: string): StudentNote[] {
  return orm
    .select()
    .from(studentNotes)
    .where(and(eq(studentNotes.studentId, studentId), isNull(studentNotes.deletedAt)))
    .orderBy(desc(studentNotes.createdAt), desc(studentNotes.id))
    .all();
}

export function addStudentNote(database: Database, studentId: string, text: string): string {
  return database.runTransaction((transaction) =>
    transaction.insert(studentNotes, { studentId, text, createdAt: transaction.nowMs }),
  );
}

export function updateStudentNote(database: Database, noteId: string, text: string): void {
  database.runTransaction((transaction) => transaction.update(studentNotes, noteId, { text }));
}

export function deleteStudentNote(database: Database, noteId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(studentNotes, noteId));
}

export function restoreStudentNote(database: Database, noteId: string): void {
  database.runTransaction((transaction) => transaction.restore(studentNotes, noteId));
}
