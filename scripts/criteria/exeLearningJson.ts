// Parses the one-region files of exelearning/exelearning.
import type { BlockDraft, CriterionDraft, Stage } from '@/domains/curriculum/catalogueFile';

import { normalizeDescriptors } from './descriptors';
import { createLevels, formatAgeVariant } from './levels';
import type { Source } from './sourceFiles';
import { repairValencianRows, SUPERSEDED_VALENCIAN_SUBJECT_KEYS } from './valencianRows';

interface CriterionEntry {
  codigo: string;
  descripcion: string;
  competencias_clave: string[];
}

interface SubjectEntry {
  denominacion: string;
  competencias_especificas: Record<
    string,
    { descripcion: string; criterios_evaluacion: CriterionEntry[] }
  >;
}

/** Keyed by stage, level and subject, in the regional language. */
type RegionFile = Record<string, Record<string, Record<string, SubjectEntry>>>;

const STAGE_KEY_PATTERNS: Record<Stage, RegExp> = {
  infantil: /Infantil/,
  primaria: /Prim[aà]ria/,
  eso: /ESO|Secund/,
  bachillerato: /^Ba/,
};

const FIRST_AGE_OF_SECOND_CYCLE = 3;
const GALICIAN_CODE_PATTERN = /^(CA ?\d+\.\d+)[.,\s]*/;
const GALICIAN_OBJECTIVE_PATTERN = /^OBX ?(\d+)\.?\s*/;
const LOWER_CASE_WORD_PATTERN = /^(i|de|en|la|a|al|per)$/;

function parseLevelKey(stage: Stage, levelKey: string): Pick<BlockDraft, 'levels' | 'variant'> {
  if (stage !== 'infantil')
    return { levels: createLevels(stage, [parseInt(levelKey)]), variant: null };
  const age = /de (\d) año/.exec(levelKey)?.[1];
  const isFirstCycle = age ? Number(age) < FIRST_AGE_OF_SECOND_CYCLE : levelKey.includes('0-3');
  return {
    levels: createLevels(stage, [isFirstCycle ? 1 : 2]),
    variant: age ? formatAgeVariant(Number(age)) : null,
  };
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The Valencian file has its subject names in capitals. */
function formatSubjectName(name: string): string {
  if (name !== name.toUpperCase()) return capitalize(name);
  return name
    .toLowerCase()
    .replace(/(?<![\p{L}·])(?![dl]’)\p{L}+/gu, (word) =>
      LOWER_CASE_WORD_PATTERN.test(word) ? word : capitalize(word),
    );
}

/** Valencian `codigo` values are positional, so those criteria have no code. */
function parseCodeAndText(
  { scope }: Source,
  { codigo, descripcion }: CriterionEntry,
): Pick<CriterionDraft, 'code' | 'text'> {
  const text = descripcion.normalize('NFC').trim();
  if (scope === 'es-cn') return { code: /CE(\d+\.\d+)$/.exec(codigo)?.[1] ?? null, text };
  if (scope === 'es-vc') return { code: null, text };
  const code = GALICIAN_CODE_PATTERN.exec(text)?.[1]?.replace(' ', '') ?? null;
  return { code, text: text.replace(GALICIAN_CODE_PATTERN, '') };
}

function parseSubject(
  source: Source,
  stage: Stage,
  entry: SubjectEntry,
): Pick<BlockDraft, 'competences' | 'criteria'> {
  // The Valencian Infantil decree links its criteria to no competence.
  const hasLinks = !(source.scope === 'es-vc' && stage === 'infantil');
  const competences = Object.entries(entry.competencias_especificas).map(
    ([key, { descripcion, criterios_evaluacion: rows }]) => ({
      code:
        GALICIAN_OBJECTIVE_PATTERN.exec(descripcion)?.[1] ?? String(Number(/\d+$/.exec(key)?.[0])),
      text: descripcion.normalize('NFC').replace(GALICIAN_OBJECTIVE_PATTERN, '').trim(),
      rows,
    }),
  );
  const criteria = competences.flatMap(({ code, rows }) =>
    rows.map((row) => ({
      ...parseCodeAndText(source, row),
      specificCompetenceCode: hasLinks ? code : null,
      competenceCodes: normalizeDescriptors(row.competencias_clave),
    })),
  );
  return {
    competences: competences.map(({ code, text }) => ({ code, text })),
    criteria: source.scope === 'es-vc' ? repairValencianRows(criteria) : criteria,
  };
}

function isSuperseded({ scope }: Source, stage: Stage, subjectKey: string): boolean {
  return (
    scope === 'es-vc' && stage === 'eso' && SUPERSEDED_VALENCIAN_SUBJECT_KEYS.includes(subjectKey)
  );
}

export function parseExeLearningJson(json: string, source: Source): BlockDraft[] {
  const stageEntries = Object.entries(JSON.parse(json) as RegionFile);
  return source.stages.flatMap((stage) => {
    const levelEntries =
      stageEntries.find(([key]) => STAGE_KEY_PATTERNS[stage].test(key))?.[1] ?? {};
    return Object.entries(levelEntries).flatMap(([levelKey, subjects]) =>
      Object.entries(subjects)
        .filter(([key]) => !isSuperseded(source, stage, key))
        .map(([, entry]) => ({
          subject: formatSubjectName(entry.denominacion),
          ...parseLevelKey(stage, levelKey),
          legalReference: source.legalReference,
          isIncomplete: false,
          ...parseSubject(source, stage, entry),
        })),
    );
  });
}
