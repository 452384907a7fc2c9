import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { normalizeText } from '@/core/text';

/** Latin, Greek and Cyrillic letters end below this code point. */
const LAST_LETTER_CODE_POINT = 0x45f;

/** Grave, acute, tilde, diaeresis and cedilla, which file names from Apple devices keep separate. */
const COMBINING_MARKS = ['\u0300', '\u0301', '\u0303', '\u0308', '\u0327'];

const lettersByBase = Object.groupBy(
  Array.from({ length: LAST_LETTER_CODE_POINT + 1 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ),
  normalizeText,
);

function toCharacterClass(character: string): string {
  // These two cannot stand alone in brackets, and are literal outside them.
  if (character === '^' || character === ']') return character;
  return `[${lettersByBase[character]?.join('') ?? character}]`;
}

function removeCombiningMarks(text: SQL): SQL {
  return COMBINING_MARKS.reduce(
    (expression, mark) => sql`replace(${expression}, ${mark}, '')`,
    text,
  );
}

/**
 * A condition that holds when the columns together contain every word of `query`, ignoring case and
 * accents. SQLite evaluates it, so rows that do not match never reach JavaScript.
 */
export function matchWords(query: string, ...columns: SQLiteColumn[]): SQL | undefined {
  const text = removeCombiningMarks(
    sql.join(
      columns.map((column) => sql`coalesce(${column}, '')`),
      sql` || ' ' || `,
    ),
  );
  const patterns = normalizeText(query)
    .split(' ')
    .map((word) => `*${[...word].map(toCharacterClass).join('')}*`);
  return and(...patterns.map((pattern) => sql`${text} glob ${pattern}`));
}
