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
    /([,;:-]|\s(de|del|el|la|las|los|y|e|o|a|en|con|que|para|por|su|sus|un|una|\p{L}+ndo))$/u.test(
      text,
    ) ||
    /\. \p{Lu}[^.]*[^.)]$/u.test(text),
  'excessive length': (text) => text.length > MAX_TEXT_LENGTH,
} satisfies TextFaults;

/** A missing full stop is no fault: Biologia i Geologia has none. */
export const VALENCIAN_FAULTS: TextFaults = {
  'heading or syllabus': (text) =>
    /•|^Bloc \d|Compet[eè]ncia específica|Criteris d.avaluació/.test(text),
  'embedded code': (text) => /\s(C\d\.\d|\d\.) \p{Lu}/u.test(text),
  'incomplete sentence': (text) =>
    !/^\p{Lu}/u.test(text) || /\s(de|del|el|la|les|i|en)$|\. \p{Lu}[^.]*$|^[^.]{0,42}$/u.test(text),
  'text after the full stop': GAZETTE_FAULTS['text after the full stop'],
  'excessive length': GAZETTE_FAULTS['excessive length'],
};

function findTextFault(text: string, faults: TextFaults): string | undefined {
  return Object.entries(faults).find(([, hasFault]) => hasFault(text))?.[0];
}

/** Gazettes skip or repeat a number now and then, but never return to an earlier competence. */
function isInSequence(criteria: CriterionDraft[]): boolean {
  const numbers = criteria.map((criterion) => Number(criterion.specificCompetenceCode));
  return numbers.every((number, index) => number >= (numbers[index - 1] ?? 0));
}

function hasNumberingGap(criteria: CriterionDraft[]): boolean {
  const competenceGroups = Map.groupBy(criteria, (criterion) => criterion.specificCompetenceCode);
  return [...competenceGroups.values()].some(
    (group) => Number(group.at(-1)?.code?.split('.')[1] ?? 1) > group.length,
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
    const label = `${draft.levels.join('+')} ${getBlockName(draft)}`;
    const criteria = draft.criteria.filter(({ code, text }) => {
      const fault = findTextFault(text, faults);
      if (fault) result.omissions.push(`${label} ${code}: ${fault}: ${text}`);
      return !fault;
    });
    const omittedCount = draft.criteria.length - criteria.length;
    const blockFault = [
      (criteria.length === 0 || draft.levels.length === 0) && 'no criteria or no level',
      acceptedLabels.has(label) && 'repeated subject and level',
      !isInSequence(criteria) && 'codes out of sequence',
      omittedCount > draft.criteria.length * MAX_OMITTED_FRACTION && 'too many damaged criteria',
    ].find(Boolean);
    if (blockFault) {
      result.omissions.push(
        `${label}: ${blockFault}: ${draft.criteria.map(({ code }) => code).join(' ')}`,
      );
      continue;
    }
    acceptedLabels.add(label);
    result.blocks.push({
      ...draft,
      criteria,
      isIncomplete: draft.isIncomplete || omittedCount > 0 || hasNumberingGap(criteria),
    });
  }
  return result;
}
