import type { Stage } from '@/domains/curriculum/catalogueFile';

import { splitColumns, UNCERTAIN_MARK } from './columns';
import { isNumberedStatement } from './competences';
import {
  COMPETENCE_HEADING_PATTERN,
  CRITERIA_HEADING_PATTERN,
  CRITERION_PATTERN,
  parseLevelHeadings,
  parseSubjectHeading,
  SYLLABUS_HEADING_PATTERN,
  type LevelHeading,
} from './headings';
import type { Lexicon } from './lexicon';
import { joinLines, joinSplitWords, type Line } from './lines';

/**
 * - `paragraphs`: one criterion per line.
 * - `wrapped`: lines wrap. A table of several levels repeats each code once per level, in order.
 * - `columns`: lines wrap. A table of several levels has side-by-side columns.
 */
export type Layout = 'paragraphs' | 'wrapped' | 'columns';

export interface ParserContext {
  stage: Stage;
  layout: Layout;
  lexicon: Lexicon;
  /** Set when the syllabus has bare lines that equal a subject's name. */
  hasUpperCaseSubjects?: boolean;
  /** The approximate character count of a full line in a table of justified columns. */
  justifiedWidth?: number;
}

export interface ParsedCriterion {
  code: string | null;
  specificCompetenceCode: string;
  text: string;
}

/** The criteria under one level heading; `level` is null when the subject has none. */
export interface CriteriaRun {
  level: LevelHeading | null;
  criteria: ParsedCriterion[];
}

/** Consecutive lines of criteria, between two headings. */
interface Passage {
  levels: LevelHeading[];
  competenceCode: string | null;
  lines: Line[];
}

/** A level heading further above `Criterios de evaluación` belongs to the syllabus or the introduction. */
const MAX_LEVEL_HEADING_DISTANCE = 4;
const LEADING_CODE_PATTERN = /^\d{1,2} ?\. ?\d{1,2}(?!\d)/;

function findPassages(lines: Line[], { stage, layout }: ParserContext): Passage[] {
  const passages: Passage[] = [];
  let passage: Passage | null = null;
  let levels: LevelHeading[] = [];
  let levelLineIndex = 0;
  let competenceCode: string | null = null;
  let isInCriteria = false;

  lines.forEach((line, lineIndex) => {
    const { text } = line;
    const levelHeadings = parseLevelHeadings(stage, text);
    const competenceHeading = COMPETENCE_HEADING_PATTERN.exec(text);
    if (levelHeadings.length > 0) {
      // A table's heading repeats at the top of each page.
      if (JSON.stringify(levelHeadings) !== JSON.stringify(levels)) passage = null;
      levels = levelHeadings;
      levelLineIndex = lineIndex;
      isInCriteria ||= /^criterios/i.test(text);
    } else if (CRITERIA_HEADING_PATTERN.test(text)) {
      if (!isInCriteria && lineIndex - levelLineIndex > MAX_LEVEL_HEADING_DISTANCE) levels = [];
      isInCriteria = true;
      competenceCode = null;
    } else if (competenceHeading) {
      isInCriteria = true;
      competenceCode = competenceHeading[1] ?? null;
      passage = null;
    } else if (SYLLABUS_HEADING_PATTERN.test(text)) {
      isInCriteria = false;
      passage = null;
    } else if (isNumberedStatement(text) || parseSubjectHeading(stage, text)) {
      passage = null;
    } else if (isInCriteria) {
      const isUnnumbered = layout === 'paragraphs' && competenceCode !== null;
      if (!passage && (LEADING_CODE_PATTERN.test(text) || isUnnumbered)) {
        passage = { levels, competenceCode, lines: [] };
        passages.push(passage);
      }
      passage?.lines.push(line);
    }
  });
  return passages;
}

function parseCriteria(
  lines: string[],
  competenceCode: string | null,
  { layout, lexicon }: ParserContext,
): ParsedCriterion[] {
  const items: { code: string | null; specificCompetenceCode: string; lines: string[] }[] = [];
  for (const line of lines) {
    const [, major, minor, text = ''] = CRITERION_PATTERN.exec(line) ?? [];
    // A misprinted code may name an earlier competence than its heading does.
    const specificCompetenceCode = String(Math.max(Number(major ?? 0), Number(competenceCode)));
    if (major) items.push({ code: `${major}.${minor}`, specificCompetenceCode, lines: [text] });
    else if (layout !== 'paragraphs') items.at(-1)?.lines.push(line);
    else items.push({ code: null, specificCompetenceCode, lines: [line] });
  }
  // A misprinted code may also name a later competence, between two criteria that agree with the heading.
  items.forEach((item, index) => {
    const previousCode = items[index - 1]?.specificCompetenceCode;
    const nextCode = items[index + 1]?.specificCompetenceCode;
    if (previousCode === competenceCode && nextCode === competenceCode)
      item.specificCompetenceCode = competenceCode;
  });
  return items.map(({ lines: itemLines, ...item }) => ({
    ...item,
    text:
      layout === 'paragraphs'
        ? itemLines.join('')
        : joinSplitWords(joinLines(itemLines, lexicon), lexicon),
  }));
}

/** The nth occurrence of a code belongs to the nth level. A code that some level lacks is ambiguous. */
function distributeByOccurrence(
  criteria: ParsedCriterion[],
  levelCount: number,
): ParsedCriterion[][] {
  const occurrenceLists = [...Map.groupBy(criteria, ({ code }) => code).values()];
  return Array.from({ length: levelCount }, (_, levelIndex) =>
    occurrenceLists.flatMap((occurrences) =>
      occurrences.length === levelCount
        ? occurrences.slice(levelIndex, levelIndex + 1)
        : occurrences.slice(0, 1).map((criterion) => ({ ...criterion, text: UNCERTAIN_MARK })),
    ),
  );
}

/** In a table, a cell without its full stop has lost text to a neighbouring cell. */
function markUnterminated(criteria: ParsedCriterion[]): ParsedCriterion[] {
  return criteria.map((criterion) =>
    criterion.text.endsWith('.')
      ? criterion
      : { ...criterion, text: criterion.text + UNCERTAIN_MARK },
  );
}

/** Returns the criteria of each of the passage's levels. */
function parsePassage(
  { levels, competenceCode, lines }: Passage,
  context: ParserContext,
): ParsedCriterion[][] {
  if (levels.length > 1 && context.layout === 'columns') {
    const columns = splitColumns(lines, levels.length, context);
    return columns.map((columnLines) =>
      markUnterminated(parseCriteria(columnLines, competenceCode, context)),
    );
  }
  const criteria = parseCriteria(
    lines.map(({ text }) => text),
    competenceCode,
    context,
  );
  if (levels.length > 1) return distributeByOccurrence(markUnterminated(criteria), levels.length);
  return [context.layout === 'columns' ? markUnterminated(criteria) : criteria];
}

/** Reads the criteria of one subject. Numbering that starts again begins a new run. */
export function parseCriteriaRuns(lines: Line[], context: ParserContext): CriteriaRun[] {
  const runs: CriteriaRun[] = [];
  for (const passage of findPassages(lines, context)) {
    parsePassage(passage, context).forEach((criteria, index) => {
      const level = passage.levels[index] ?? null;
      const run = runs.findLast(
        (candidate) => JSON.stringify(candidate.level) === JSON.stringify(level),
      );
      const isRestart =
        criteria[0]?.code === '1.1' && run?.criteria.at(-1)?.specificCompetenceCode !== '1';
      if (run && !isRestart) run.criteria.push(...criteria);
      else runs.push({ level, criteria });
    });
  }
  return runs;
}
