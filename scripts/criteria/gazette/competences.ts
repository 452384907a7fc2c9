import { normalizeDescriptors } from '../descriptors';
import { COMPETENCE_HEADING_PATTERN } from './headings';
import type { Lexicon } from './lexicon';
import { joinLines, joinSplitWords } from './lines';

export interface Competence {
  code: string;
  text: string;
  descriptors: string[];
}

const INFINITIVE_PATTERN = /^\p{Lu}\p{Ll}*[aeií]r(se)?\b/u;
/** A few statements start with a gerund, a present tense or a Valencian infinitive in `-re`. */
const OTHER_VERB_PATTERN = /^\p{Lu}\p{Ll}+(ndo|iza|re)\b/u;
const NUMBERED_PATTERN = /^(\d{1,2}) ?[.–-]* ?(\p{Lu}.*)$/u;
const MAX_STATEMENT_LINE_COUNT = 24;
const MAX_STATEMENT_LENGTH = 1400;

/** The statement is one sentence. Where its full stop is missing, the explanation starts with an article. */
const STATEMENT_END_PATTERN =
  /(?<=\.) (?=[\p{Lu}\d¿«])|(?<=\p{Ll}) (?=(?:La|El|Las|Los|Esta|En) \p{Ll})/u;
const DESCRIPTOR_LIST_PATTERN =
  /(?:conecta|vincula|relaciona)n? con[^.]{0,40}descriptor[^:]{0,160}:((?:[\s,;.]*(?:y )?[A-Z]{2,5} ?\d(?:\.\d)?)+)/;

/** `3. Text`, the start of a competence's statement. */
export function isNumberedStatement(text: string): boolean {
  return INFINITIVE_PATTERN.test(NUMBERED_PATTERN.exec(text)?.[2] ?? '');
}

/** Returns the lines from `index` without the number, when competence `code` may be stated there. */
function readStatementLines(lines: string[], index: number, code: string): string[] {
  const line = lines[index] ?? '';
  const [, number, text] =
    COMPETENCE_HEADING_PATTERN.exec(line) ?? NUMBERED_PATTERN.exec(line) ?? [];
  if (number !== code) return [];
  const nextLines = lines.slice(index + 1, index + MAX_STATEMENT_LINE_COUNT);
  const endIndex = nextLines.findIndex((nextLine) => COMPETENCE_HEADING_PATTERN.test(nextLine));
  return [...(text ? [text] : []), ...(endIndex < 0 ? nextLines : nextLines.slice(0, endIndex))];
}

/** Returns the index of the line after `previousIndex` that states competence `code`, or -1. */
function findStatementIndex(lines: string[], previousIndex: number, code: string): number {
  const findIndex = (pattern: RegExp): number =>
    lines.findIndex(
      (_, index) =>
        index > previousIndex && pattern.test(readStatementLines(lines, index, code)[0] ?? ''),
    );
  const infinitiveIndex = findIndex(INFINITIVE_PATTERN);
  return infinitiveIndex >= 0 ? infinitiveIndex : findIndex(OTHER_VERB_PATTERN);
}

/** Reads the first statement of each specific competence of a subject, and the descriptors after it. */
export function parseCompetences(lines: string[], lexicon: Lexicon): Competence[] {
  const statements: { code: string; text: string; lineIndex: number }[] = [];
  for (;;) {
    const code = String(statements.length + 1);
    const lineIndex = findStatementIndex(lines, statements.at(-1)?.lineIndex ?? -1, code);
    if (lineIndex < 0) break;
    const statementLines = readStatementLines(lines, lineIndex, code);
    const [text = ''] = joinLines(statementLines, lexicon).split(STATEMENT_END_PATTERN);
    statements.push({
      code,
      text: text.length > MAX_STATEMENT_LENGTH ? '' : joinSplitWords(text, lexicon),
      lineIndex,
    });
  }
  return statements.map(({ code, text, lineIndex }, index) => {
    const explanation = lines
      .slice(lineIndex, statements[index + 1]?.lineIndex)
      .join(' ')
      .replace(/(?<=\p{Ll})[-\u00ad] /gu, '');
    const descriptorList = DESCRIPTOR_LIST_PATTERN.exec(explanation)?.[1] ?? '';
    return {
      code,
      text,
      descriptors: normalizeDescriptors(descriptorList.match(/[A-Z]{2,5} ?\d(\.\d)?/g) ?? []),
    };
  });
}
