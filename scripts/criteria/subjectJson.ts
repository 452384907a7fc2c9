// Parses the one-subject files of elprofedelabata/curriculo-lomloe.
import type { BlockDraft, CriterionDraft, Stage } from '@/domains/curriculum/catalogueFile';

import { normalizeDescriptors } from './descriptors';
import excludedCriteria from './excludedCriteria.json';
import { createLevels, formatAgeVariant, getCycleYears } from './levels';
import type { Source } from './sourceFiles';

/** Keyed by the file's one language. */
type LocalizedText = Record<string, string>;

interface LevelEntry {
  curso?: number;
  ciclo?: number;
  cursoEnCiclo?: number;
  variante?: { codigo: string };
  criteriosEvaluacion: {
    id: string;
    codigoOficial: string | null;
    texto: LocalizedText;
    competenciaEspecificaRef: string;
    descriptoresOperativosRefs?: string[];
  }[];
}

interface SubjectFile {
  etapa: Stage;
  materia: { nombre: LocalizedText };
  competenciasEspecificas: {
    id: string;
    codigoOficial: string;
    enunciado: LocalizedText;
    descriptoresOperativosRefs?: string[];
  }[];
  desarrollos: LevelEntry[];
}

const AGE_BEFORE_SECOND_CYCLE = 2;
/** The heading of the guidance that follows a Balearic criterion. */
const TRAILING_HEADING_PATTERN = /(?<=\.) \p{Lu}[^.]{0,40}:$/u;

/** True for a row that differs from the gazette. `rowId` is its identifier in the source file. */
function isExcludedRow({ path }: Source, rowId: string): boolean {
  return (excludedCriteria as Record<string, string[]>)[path]?.includes(rowId) ?? false;
}

function getText(localizedText: LocalizedText): string {
  return (Object.values(localizedText)[0] ?? '').normalize('NFC').replace(/^[.,\s]+|\s+$/g, '');
}

/** Some Aragonese rows have the first letter of the text in the code: `2.1.e`, `xpresar…`. */
function parseCodeAndText(
  code: string | null,
  text: string,
): Pick<CriterionDraft, 'code' | 'text'> {
  const [, number, initial] = /^(\d+\.\d+)\.([a-z])$/.exec(code ?? '') ?? [];
  if (!number || !initial || !/^\p{Ll}/u.test(text)) return { code, text };
  return { code: number, text: `${initial.toUpperCase()}${text}` };
}

function getYears(stage: Stage, { curso, ciclo }: LevelEntry): number[] {
  if (curso) return [curso];
  // Without a year or a cycle, the criteria are those of the whole Infantil stage.
  return ciclo ? getCycleYears(stage, ciclo) : [1, 2];
}

function getVariant({ variante, cursoEnCiclo }: LevelEntry): string | null {
  if (cursoEnCiclo) return formatAgeVariant(AGE_BEFORE_SECOND_CYCLE + cursoEnCiclo);
  return variante?.codigo.toUpperCase() ?? null;
}

export function parseSubjectJson(json: string, source: Source): BlockDraft[] {
  const file = JSON.parse(json) as SubjectFile;
  const competences = file.competenciasEspecificas;
  return file.desarrollos.map((entry) => {
    const rows = entry.criteriosEvaluacion.filter(({ id }) => !isExcludedRow(source, id));
    return {
      subject: getText(file.materia.nombre),
      variant: getVariant(entry),
      levels: createLevels(file.etapa, getYears(file.etapa, entry)),
      legalReference: source.legalReference,
      isIncomplete: rows.length < entry.criteriosEvaluacion.length,
      competences: competences
        .filter(({ id }) => rows.some((row) => row.competenciaEspecificaRef === id))
        .map((competence) => ({
          code: competence.codigoOficial,
          text: getText(competence.enunciado),
        })),
      criteria: rows.map((row) => {
        const competence = competences.find(({ id }) => id === row.competenciaEspecificaRef);
        return {
          ...parseCodeAndText(
            row.codigoOficial,
            getText(row.texto).replace(TRAILING_HEADING_PATTERN, ''),
          ),
          specificCompetenceCode: competence?.codigoOficial ?? null,
          competenceCodes: normalizeDescriptors(
            row.descriptoresOperativosRefs ?? competence?.descriptoresOperativosRefs ?? [],
          ),
        };
      }),
    };
  });
}
