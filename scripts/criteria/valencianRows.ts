// Repairs the rows of the Valencian ESO file by moving their boundaries. No word is added.
import type { CriterionDraft } from '@/domains/curriculum/catalogueFile';

/** A leading number, a doubled full stop, the heading of the next row, or the next annex. */
const RESIDUE_PATTERN = /^[\d.]+\s*|(?<=\.) (\.|Criteri d’avaluació|Anexo I .*)$/gs;

/** Subjects that Decret 66/2024 replaces, by their key in the file. */
export const SUPERSEDED_VALENCIAN_SUBJECT_KEYS = ['BG', 'M', 'M2'];

function isContinuation(previous: CriterionDraft, next: CriterionDraft): boolean {
  return (
    previous.specificCompetenceCode === next.specificCompetenceCode &&
    /\p{Ll}$/u.test(previous.text) &&
    /^\p{Ll}/u.test(next.text)
  );
}

/** Removes residue from each row, and joins the rows that a page break cut in two. */
export function repairValencianRows(rows: CriterionDraft[]): CriterionDraft[] {
  const repairedRows: CriterionDraft[] = [];
  for (const row of rows) {
    const previous = repairedRows.at(-1);
    const next = { ...row, text: row.text.replace(RESIDUE_PATTERN, '') };
    if (previous && isContinuation(previous, next)) previous.text += ` ${next.text}`;
    else repairedRows.push(next);
  }
  return repairedRows;
}
