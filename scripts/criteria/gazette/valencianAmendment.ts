// Parses Decret 66/2024, which replaces three Valencian ESO subjects and adds a fourth.
import type { BlockDraft } from '@/domains/curriculum/catalogueFile';

import { applyRewrites, type Rewrite } from './annexes';
import type { Lexicon } from './lexicon';
import { splitLines } from './lines';
import { parseGazette } from './parseGazette';

/** Each curriculum is quoted whole. The Spanish edition, which follows, has other headings. */
const SUBJECT_PATTERN =
  /(?<=“)(?:BIOLOGIA I GEOLOGIA|MATEMÀTIQUES|MÚSICA(?=\s+1\. Presentació\s)|FINANCES I CONSUM RESPONSABLES)[^]*?(?=^ *\d\d\. (?:Es modifica|S’inclou))/gm;
const ADDENDUM_PATTERN = /^.*\. ADDENDA PER AL 4T CURS/m;

/** Characters in a full line of a cell, by the first word of the subject. */
const JUSTIFIED_WIDTHS: Record<string, number> = { BIOLOGIA: 48, MATEMÀTIQUES: 30, MÚSICA: 41 };
/** A pronoun keeps its hyphen when the line breaks before it: `valorar-les`. */
const SPLIT_PRONOUN_PATTERN = /(?<=r|nt)- (?=(l[oae]s?|ne|se)\b)/g;

/** The columns of the table that links specific competences to key competences. */
const KEY_COMPETENCE_HEADER_PATTERN = /^ *CCL +CP +CTEM.*$/m;
const MAX_MARK_OFFSET = 4;

/** They keep the statements of the competences, and translate the headings for `parseGazette`. */
const STATEMENT_REWRITES: Rewrite[] = [
  [/^ *1\. Presentació[^]*?(?=^ *2\.1\. )/m, ''],
  [/^ *2\.\d+\.1\. +Descripció[^]*?(?=^ *(2\.\d+\. +Competència|6\. Criteris))/gm, ''],
  [/^ *2\.\d+\. +Competència específica/gm, 'Competencia específica'],
];

const TABLE_REWRITES: Rewrite[] = [
  [/^ *6\. Criteris d’avaluació/m, 'Criterios de evaluación'],
  [/^ *(?:CE|(?:6\.\d\. )?Competència(?: específica)?) (\d+)\b.*/gm, 'Competencia específica $1'],
  [/^ *1r curs de l’ESO +3r curs de l’ESO/gm, '1º ESO 3º ESO'],
  [/^ *1r i 2n ESO +3r ESO/gm, '1º y 2º ESO 3º ESO'],
  // Mathematics states its first criteria for the end of the second year.
  [/^ *2n ESO +3r ESO +4t ESO/gm, '1º y 2º ESO 3º ESO 4º ESO'],
  [/CE(\d\.\d\.?)/g, '$1  '],
  [/”\s*$/gm, ''],
];

/** The fourth-year addendum lists unnumbered criteria as bullets. Each becomes one line. */
const ADDENDUM_REWRITES: Rewrite[] = [
  [/^[^]*CRITERIS D’AVALUACIÓ/, 'Criterios de evaluación'],
  [/\n(?!•|CE\d)/g, ' '],
  [/^CE(?=\d)/gm, 'Competencia específica '],
  [/• |”/g, ''],
];

/** Returns the key competences that are marked in the table row of `competenceCode`. */
function readKeyCompetences(subjectText: string, competenceCode: string | null): string[] {
  const header = KEY_COMPETENCE_HEADER_PATTERN.exec(subjectText)?.[0] ?? '';
  const row = new RegExp(`^ *CE ?${competenceCode} +x\\b.*`, 'im').exec(subjectText)?.[0] ?? '';
  return [...header.matchAll(/\w+/g)]
    .filter(({ 0: code, index }) => {
      const center = index + Math.floor(code.length / 2);
      return /x/i.test(row.slice(center - MAX_MARK_OFFSET, center + MAX_MARK_OFFSET + 1));
    })
    .map(([code]) => (code === 'CTEM' ? 'CMCT' : code));
}

function parseSubject(subjectText: string, legalReference: string, lexicon: Lexicon): BlockDraft[] {
  const [curriculum = '', addendum] = subjectText.split(ADDENDUM_PATTERN);
  const tables = applyRewrites(curriculum, [...STATEMENT_REWRITES, ...TABLE_REWRITES]);
  const context = { stage: 'eso', lexicon } as const;
  const blocks = parseGazette(tables, legalReference, {
    ...context,
    layout: 'columns',
    justifiedWidth: JUSTIFIED_WIDTHS[tables.split(/\s/, 1)[0] ?? ''],
  });
  const [firstBlock] = blocks;
  if (!addendum || !firstBlock) return blocks;

  const addendumLines = splitLines(addendum).map(({ text }) => text);
  const paragraphs = applyRewrites(addendumLines.join('\n'), ADDENDUM_REWRITES);
  const addendumBlocks = parseGazette(
    `${firstBlock.subject} 4º ESO\n${paragraphs}`,
    legalReference,
    {
      ...context,
      layout: 'paragraphs',
    },
  );
  const competencesByCode = new Map(
    blocks.flatMap((block) => block.competences).map((competence) => [competence.code, competence]),
  );
  const competences = [...competencesByCode.values()].sort(
    (first, second) => Number(first.code) - Number(second.code),
  );
  return [...blocks, ...addendumBlocks.map((block) => ({ ...block, competences }))];
}

/** The result is not yet validated. `lexicon` is in Valencian. */
export function parseValencianAmendment(
  text: string,
  legalReference: string,
  lexicon: Lexicon,
): BlockDraft[] {
  const subjectTexts = text.normalize('NFC').replaceAll('\f', '').match(SUBJECT_PATTERN) ?? [];
  return subjectTexts.flatMap((subjectText) =>
    parseSubject(subjectText, legalReference, lexicon).map((block) => ({
      ...block,
      criteria: block.criteria.map((criterion) => ({
        ...criterion,
        text: criterion.text.replace(SPLIT_PRONOUN_PATTERN, '-'),
        competenceCodes: readKeyCompetences(subjectText, criterion.specificCompetenceCode),
      })),
    })),
  );
}
