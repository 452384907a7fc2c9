import type { CurriculumLevel } from '@/domains/school/curriculumLevels';
import type { Region } from '@/domains/school/region';

import { createBlockId, createCriterionId } from './ids';

export const stages = ['infantil', 'primaria', 'eso', 'bachillerato'] as const;

export type Stage = (typeof stages)[number];

export interface CriterionDraft {
  /** Null when the legal text does not number the criterion. */
  code: string | null;
  text: string;
  specificCompetenceCode: string | null;
  /** Key-competence descriptors, such as `CCL1`. */
  competenceCodes: string[];
}

/** A block is the curriculum of one subject for one year or one run of years. */
export interface BlockDraft {
  subject: string;
  /** Separates parallel curricula of a subject, such as Matemáticas `A` and `B`. */
  variant: string | null;
  /** Levels of one stage, in ascending order. */
  levels: CurriculumLevel[];
  legalReference: string;
  /** True when criteria of the legal text were left out because their source is damaged. */
  isIncomplete: boolean;
  competences: { code: string; text: string }[];
  criteria: CriterionDraft[];
}

interface BlockKey {
  scope: Region;
  stage: Stage;
  /** The stage and its years: `eso-4`, `primaria-1-2`. */
  level: string;
  subject: string;
}

/** The content of `assets/criteria/<scope>.json`. */
export interface CatalogueFile {
  scope: Region;
  credits: string[];
  legalReferences: string[];
  blocks: (BlockKey & {
    id: string;
    name: string;
    levels: CurriculumLevel[];
    legalReference: string;
    isIncomplete: boolean;
  })[];
  specificCompetences: { id: string; blockId: string; code: string; text: string }[];
  criteria: (BlockKey & {
    id: string;
    blockId: string;
    code: string | null;
    text: string;
    specificCompetenceId: string | null;
    competenceCodes: string[];
  })[];
}

/** The version file holds a hash of the content, so an unchanged catalogue is not read again. */
export function getCatalogueFileNames(scope: Region): { content: string; version: string } {
  return { content: `${scope}.json`, version: `${scope}.version` };
}

export function getStage(levels: CurriculumLevel[]): Stage {
  const stage = stages.find((candidate) => levels[0]?.startsWith(candidate));
  if (!stage) throw new RangeError(`levels [${levels.join(', ')}] belong to no stage`);
  return stage;
}

export function getLevelYears(levels: CurriculumLevel[]): number[] {
  return levels.map((level) => Number(level.slice(-1)));
}

export function getBlockName({ subject, variant }: BlockDraft): string {
  return variant ? `${subject} ${variant}` : subject;
}

function appendBlock(file: CatalogueFile, draft: BlockDraft): void {
  const { subject, levels, legalReference, isIncomplete } = draft;
  const stage = getStage(levels);
  const level = [stage, ...getLevelYears(levels)].join('-');
  const key = { scope: file.scope, stage, level, subject };
  const name = getBlockName(draft);
  const blockId = createBlockId(file.scope, level, name);
  if (file.blocks.some(({ id }) => id === blockId)) throw new Error(`blockId ${blockId} repeats`);
  file.blocks.push({ id: blockId, ...key, name, levels, legalReference, isIncomplete });

  const competences = draft.competences.map((competence) => ({
    id: `${blockId}:ce${competence.code}`,
    blockId,
    ...competence,
  }));
  file.specificCompetences.push(...competences);

  const codeCounts = new Map<string | null, number>();
  for (const { code, text, specificCompetenceCode, competenceCodes } of draft.criteria) {
    const ordinal = (codeCounts.get(code) ?? 0) + 1;
    codeCounts.set(code, ordinal);
    const competence = competences.find((candidate) => candidate.code === specificCompetenceCode);
    file.criteria.push({
      id: createCriterionId(blockId, code, ordinal),
      ...key,
      code,
      text,
      competenceCodes,
      specificCompetenceId: competence?.id ?? null,
      blockId,
    });
  }
}

/** Assigns the ids, which depend only on each draft's own content. */
export function createCatalogueFile(
  scope: Region,
  credits: string[],
  drafts: BlockDraft[],
): CatalogueFile {
  const legalReferences = [...new Set(drafts.map((draft) => draft.legalReference))];
  const file: CatalogueFile = {
    scope,
    credits,
    legalReferences,
    blocks: [],
    specificCompetences: [],
    criteria: [],
  };
  for (const draft of drafts) appendBlock(file, draft);
  return file;
}
