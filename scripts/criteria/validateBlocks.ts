import {
  getBlockName,
  type BlockDraft,
  type CriterionDraft,
} from '@/domains/curriculum/catalogueFile';

import { UNCERTAIN_MARK } from './gazette/columns';

export interface ValidationResult {
  blocks: BlockDraft[];
  /** One line for each criterion or block that was left out. */
  omissions: string[];
}

const MAX_TEXT_LENGTH = 1000;
/** A block that loses a larger share of its criteria is left out whole. */
const MAX_OMITTED_FRACTION = 1 / 3;

const CUT_ENDING_PATTERN =
  /([,;:-]|\s(de|del|el|la|las|los|y|e|o|a|en|con|que|para|por|su|sus|un|una|\p{L}+ndo))$/u;

/** Tests of a criterion's text, by the name of the fault that each finds. */
type TextFaults = Record<string, (text: string) => boolean>;

const GAZETTE_FAULTS = {
  'uncertain column or level': (text) => text.includes(UNCERTAIN_MARK),
  'page header or heading': (text) =>
    /BOCM|BOLETÍN|NPE:|Núm\. ?\d|Pág\. ?\d|Página \d|Competencia específica|Criterios de evaluación|Saberes básicos|\p{Lu}{4,} \p{Lu}{2,} \p{Lu}{4,}/u.test(
      text,
    ),
  'embedded code': (text) => /(^|\s)\d{1,2}\.(\d{1,2}\.?)? \p{Lu}\p{Ll}/u.test(text),
  'text after the full stop': (text) => /\p{L}{4}\. \p{Ll}/u.test(text),
  'unjoined hyphen': (text) =>
    /\p{Ll}{2}[-\u00ad] \p{Ll}{2}/u.test(text) && !/\s-\p{L}/u.test(text),
  'incomplete sentence': (text) =>
    !/^\p{Lu}.{15}/u.test(text) ||
    CUT_ENDING_PATTERN.test(text) ||
    /\. \p{Lu}[^.]*[^.)]$/u.test(text),
  'excessive length': (text) => text.length > MAX_TEXT_LENGTH,
} satisfies TextFaults;

/** A missing full stop is no fault: some subjects have none. */
export const VALENCIAN_FAULTS: TextFaults = {
  'heading or syllabus': (text) =>
    /•|^Bloc \d|Compet[eè]ncia específica|Criteris d.avaluació/.test(text),
  'embedded code': (text) => /\s(C\d\.\d|\d\.) \p{Lu}/u.test(text),
  'incomplete sentence': (text) =>
    !/^\p{Lu}/u.test(text) || /\s(de|del|el|la|les|i|en)$|\. \p{Lu}[^.]*$|^[^.]{0,42}$/u.test(text),
  'text after the full stop': GAZETTE_FAULTS['text after the full stop'],
  'excessive length': GAZETTE_FAULTS['excessive length'],
};

const STRUCTURED_SOURCE_FAULTS: TextFaults = {
  'incomplete sentence': (text) => /^\p{Ll}/u.test(text) || CUT_ENDING_PATTERN.test(text),
};

function getBlockLabel(draft: BlockDraft): string {
  return `${draft.levels.join('+')} ${getBlockName(draft)}`;
}

function omitFaultyCriteria(
  draft: BlockDraft,
  faults: TextFaults,
): { block: BlockDraft; omissions: string[] } {
  const omissions: string[] = [];
  const criteria = draft.criteria.filter(({ code, text }) => {
    const fault = Object.entries(faults).find(([, hasFault]) => hasFault(text))?.[0];
    if (fault) omissions.push(`${getBlockLabel(draft)} ${code}: ${fault}: ${text}`);
    return !fault;
  });
  const isIncomplete = draft.isIncomplete || omissions.length > 0;
  return { block: { ...draft, criteria, isIncomplete }, omissions };
}

/** For a source whose structure is reliable: leaves out only the criteria that are cut short. */
export function omitCutCriteria(drafts: BlockDraft[]): ValidationResult {
  const results = drafts.map((draft) => omitFaultyCriteria(draft, STRUCTURED_SOURCE_FAULTS));
  return {
    blocks: results.map(({ block }) => block),
    omissions: results.flatMap(({ omissions }) => omissions),
  };
}

/** Gazettes skip or repeat a number now and then, but never return to an earlier competence. */
function isInSequence(criteria: CriterionDraft[]): boolean {
  const numbers = criteria.map((criterion) => Number(criterion.specificCompetenceCode));
  return numbers.every((number, index) => number >= (numbers[index - 1] ?? 0));
}

function hasNumberingGap(criteria: CriterionDraft[]): boolean {
  const competenceGroups = Map.groupBy(criteria, (criterion) => criterion.specificCompetenceCode);
  return [...competenceGroups.values()].some(
    (group) => Number(group.at(-1)?.code?.split('.').at(-1) ?? 1) > group.length,
  );
}

/** Leaves out the criteria that have one of `faults`, and the blocks that are unreliable. */
export function validateBlocks(
  drafts: BlockDraft[],
  faults: TextFaults = GAZETTE_FAULTS,
): ValidationResult {
  const result: ValidationResult = { blocks: [], omissions: [] };
  const acceptedLabels = new Set<string>();
  for (const draft of drafts) {
    const label = getBlockLabel(draft);
    const { block, omissions } = omitFaultyCriteria(draft, faults);
    const { criteria } = block;
    result.omissions.push(...omissions);
    const blockFault = [
      (criteria.length === 0 || draft.levels.length === 0) && 'no criteria or no level',
      acceptedLabels.has(label) && 'repeated subject and level',
      !isInSequence(criteria) && 'codes out of sequence',
      omissions.length > draft.criteria.length * MAX_OMITTED_FRACTION &&
        'too many damaged criteria',
    ].find(Boolean);
    if (blockFault) {
      result.omissions.push(
        `${label}: ${blockFault}: ${draft.criteria.map(({ code }) => code).join(' ')}`,
      );
      continue;
    }
    acceptedLabels.add(label);
    result.blocks.push({ ...block, isIncomplete: block.isIncomplete || hasNumberingGap(criteria) });
  }
  return result;
}
