import { desc, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { createTask } from '@/domains/planner/tasks';
import { addNoteMaterial } from '@/domains/units/repository';

import { ideas, type Idea } from './schema';
import { truncateText } from './truncateText';

const MAX_IDEA_LENGTH = 2000;
const MAX_NOTE_TITLE_LENGTH = 60;

export const ideaSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('form.required') })
    .max(MAX_IDEA_LENGTH, { error: () => i18n.t('form.tooLong', { maxLength: MAX_IDEA_LENGTH }) }),
});

/** Newest first. */
export function listIdeas({ orm }: Database): Idea[] {
  return orm
    .select()
    .from(ideas)
    .where(isNull(ideas.deletedAt))
    .orderBy(desc(ideas.createdAt), desc(ideas.hlcTimestamp))
    .all();
}

export function createIdea(database: Database, text: string): string {
  return database.runTransaction((transaction) =>
    transaction.insert(ideas, { ...ideaSchema.parse({ text }), createdAt: transaction.nowMs }),
  );
}

export function updateIdea(database: Database, ideaId: string, text: string): void {
  database.runTransaction((transaction) =>
    transaction.update(ideas, ideaId, ideaSchema.parse({ text })),
  );
}

export function deleteIdea(database: Database, ideaId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(ideas, ideaId));
}

export function restoreIdea(database: Database, ideaId: string): void {
  database.runTransaction((transaction) => transaction.restore(ideas, ideaId));
}

/** Moves the idea to the tasks. An idea too long for a title stays in the box, so no text is lost. */
export function convertIdeaToTask(database: Database, idea: Idea): void {
  const text = idea.text.replace(/\s+/g, ' ');
  database.runTransaction(() => {
    createTask(database, { title: truncateText(text, MAX_TITLE_LENGTH) });
    if (text.length <= MAX_TITLE_LENGTH) deleteIdea(database, idea.id);
  });
}

/** Moves the idea to a note of the unit, titled with its first line. */
export function convertIdeaToNote(database: Database, idea: Idea, unitId: string): void {
  const [firstLine = ''] = idea.text.split('\n');
  database.runTransaction(() => {
    addNoteMaterial(database, unitId, {
      title: truncateText(firstLine.trim(), MAX_NOTE_TITLE_LENGTH),
      body: idea.text,
    });
    deleteIdea(database, idea.id);
  });
}
