import { normalizeText } from '@/core/text';
import type { Stage } from '@/domains/curriculum/catalogueFile';

import { getCycleYears } from '../levels';
import subjectYears from './subjectYears.json';

/** The years and variant that a run, or a table column, of criteria belongs to. */
export interface LevelHeading {
  years: number[];
  variant: string | null;
}

export interface SubjectHeading {
  name: string;
  /** The years of criteria that have no level heading. */
  years: number[];
}

const ORDINAL_PREFIXES = ['primer', 'segund', 'tercer', 'cuart'];
const ORDINAL = '(?:primero?|segundo|tercero?|cuarto|[1-4])';
const ORDINALS = `${ORDINAL}(?: [yao] ${ORDINAL})?`;
const LEVEL_PATTERN = new RegExp(
  `\\b(?:${ORDINAL} (?:ciclo|curso)|cursos? (?:de )?${ORDINALS}|${ORDINALS}(?: de)?(?: la)? (?:eso|bachillerato))\\b`,
  'g',
);
const FILLER_PATTERN = /\b(criterios de evaluacion|de|la|eso|bachillerato|educacion primaria)\b/g;
const MATHEMATICS_VARIANT_PATTERN = /\bmatematicas ([ab])\b/g;

/** Lower-case words without accents, punctuation or ordinal indicators. */
function simplifyHeading(text: string): string {
  return normalizeText(text.replace(/[º°ª]|(?<=\d)\.?er\b/g, ''))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function parseYears(stage: Stage, phrase: string): number[] {
  const [first = 1, last = first] = (phrase.match(new RegExp(ORDINAL, 'g')) ?? []).map(
    (word) => Number(word) || ORDINAL_PREFIXES.findIndex((prefix) => word.startsWith(prefix)) + 1,
  );
  if (phrase.includes('ciclo')) return getCycleYears(stage, first);
  if (phrase.includes(' a '))
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  return [...new Set([first, last])];
}

/** In Bachillerato, `Latín I` is the first year and `Latín II` the second. */
function parseNumberedSubject(heading: string): LevelHeading[] {
  const match = /^(.+?) (i|ii|i y (?:\1 )?ii)$/.exec(heading);
  if (!match || !subjectsByHeading.bachillerato.has(match[1] ?? '')) return [];
  return [{ years: match[2] === 'i' ? [1] : match[2] === 'ii' ? [2] : [1, 2], variant: null }];
}

/** Returns one entry per level that the line names, or none when it is not a level heading. */
export function parseLevelHeadings(stage: Stage, text: string): LevelHeading[] {
  if (!/^[\p{Lu}\d]/u.test(text)) return [];
  const heading = simplifyHeading(text);
  if (heading.startsWith('segunda lengua extranjera nivel')) {
    return (text.match(/Nivel [IV]+ y [IV]+/g) ?? []).map((variant) => ({
      years: [1, 2, 3, 4],
      variant,
    }));
  }
  const remainder = heading
    .replace(LEVEL_PATTERN, '')
    .replace(MATHEMATICS_VARIANT_PATTERN, '')
    .replace(FILLER_PATTERN, '');
  if (remainder.trim()) return stage === 'bachillerato' ? parseNumberedSubject(heading) : [];
  const variants = [...heading.matchAll(MATHEMATICS_VARIANT_PATTERN)];
  if (variants.length > 0)
    return variants.map(([, letter = '']) => ({ years: [4], variant: letter.toUpperCase() }));
  return (heading.match(LEVEL_PATTERN) ?? []).map((phrase) => ({
    years: parseYears(stage, phrase),
    variant: null,
  }));
}

function indexSubjects(yearsByName: Record<string, number[]>): Map<string, SubjectHeading> {
  return new Map(
    Object.entries(yearsByName).map(([name, years]) => [simplifyHeading(name), { name, years }]),
  );
}

const subjectsByHeading = {
  infantil: indexSubjects(subjectYears.infantil),
  primaria: indexSubjects(subjectYears.primaria),
  eso: indexSubjects(subjectYears.eso),
  bachillerato: indexSubjects(subjectYears.bachillerato),
};

/** Recognises a subject of subjectYears.json, optionally followed by its year: `Latín 4º ESO`. */
export function parseSubjectHeading(stage: Stage, text: string): SubjectHeading | null {
  if (!/^\p{Lu}/u.test(text) || (stage !== 'infantil' && /[.,;:]$/.test(text))) return null;
  const heading = simplifyHeading(text).replace(/^area (\d|i+|de) /, '');
  const [, name = heading, year] =
    /^(.+?)(?: de)? ([1-4])(?: de)?(?: la)? (?:eso|bachillerato)$/.exec(heading) ?? [];
  const subject = subjectsByHeading[stage].get(name);
  return subject ? { name: subject.name, years: year ? [Number(year)] : subject.years } : null;
}

/** `1.2. Text`, `1.2 Text`, `1.2.1. Text`. Captures the first number, the others and the text. */
export const CRITERION_PATTERN = /^(\d{1,2}) ?\. ?(\d{1,2}(?:\.\d)?)(?: ?[.:–-])* ?(\p{Lu}.*|)$/u;

/** `Competencia específica 3.`, `2.3. Competencia específica 3. Text`, `3. Competencia específica`. */
export const COMPETENCE_HEADING_PATTERN =
  /^(?:(?:2\.\d+\.? )?C(?:ompetencia|OMPETENCIA)(?: [eE]spec[ií]ficas?| ESPECÍFICA)? ?(\d+)(?: ?[.:] ?(.*))?|\d+\. Competencia específica\.?)$/;

export const CRITERIA_HEADING_PATTERN =
  /^(\d\.[– ]*)?(C(riterios de [eE]valuaci[oó]n|RITERIOS DE EVALUACI[OÓ]N))([.:].{0,60})?$/;

export const SYLLABUS_HEADING_PATTERN =
  /^(\d\.[– ]*)?(Saberes [bB][aá]sicos|SABERES B[AÁ]SICOS|Contenidos|CONTENIDOS|BLOQUES|SITUACIONES DE APRENDIZAJE|\p{L}+[ .–]+(Descriptores de contenido|DESCRIPTORES DE CONTENIDO))([.:].*| (\p{Lu}|\d|distribuidos).{0,40})?$/u;
