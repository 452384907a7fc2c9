import { normalizeText } from '@/core/text';

const STOP_WORDS = new Set(
  'a al als and as ao de del do da e el en for i ii in la las les los of o the to y educacion educacio education ed eso bach bachillerato primaria primera'.split(
    ' ',
  ),
);

/** Spanish, Catalan, Galician and English words for one concept, after `normalizeText`. */
const SYNONYM_PATTERNS: Record<string, RegExp> = {
  matematicas: /^(mate(s$|m)|math)/,
  lengua: /^(lengua|llengua|lingua|language)s?$/,
  castellana: /^(castel|spanish)/,
  extranjera: /^(extranjer|estranger|estranxeir|foreign)/,
  ingles: /^(ingles|angles|english)/,
  frances: /^(frances|french)/,
  aleman: /^(aleman|german)/,
  biologia: /^bio($|lo)/,
  geologia: /^[gx]eolo/,
  geografia: /^[gx]eogra/,
  historia: /^histor/,
  fisica: /^(fisic|physic)/,
  quimica: /^(quimic|chemi)/,
  tecnologia: /^tech?no/,
  digitalizacion: /^di[gx]ital/,
  musica: /^music/,
  filosofia: /^(filo|philo)/,
  economia: /^econom/,
  latin: /^l?latin?$/,
  griego: /^(griego|grec|grego|greek)$/,
  dibujo: /^(dibujo|dibuix|debuxo|drawing)$/,
  tecnico: /^(tecnico?|technical)$/,
  ciencias: /^(cienci|science)/,
  conocimiento: /^(conocimiento|coneixement|conecemento)$/,
  naturaleza: /^natur/,
  sociales: /^socia/,
  literatura: /^literatur/,
  segunda: /^(segunda|segona|second)$/,
  valores: /^(valor|values)/,
  arte: /^(art|arte|arts|artistica)$/,
};

const ABBREVIATIONS: Record<string, string> = {
  fyq: 'fisica quimica',
  byg: 'biologia geologia',
  gyh: 'geografia historia',
  lcl: 'lengua castellana literatura',
  epva: 'plastica visual audiovisual',
  naturales: 'ciencias naturaleza conocimiento medio',
  sociales: 'ciencias sociales conocimiento medio',
  cono: 'conocimiento medio',
  lengua: 'lengua castellana literatura',
  spanish: 'lengua castellana literatura',
};

const PHYSICAL_EDUCATION_PATTERN =
  /^(ef|pe|e\.? ?f\.?|(ed\.?|educacion?) fisica|physical education)$/;
const FOREIGN_LANGUAGES = ['ingles', 'frances', 'aleman'];
const MIN_SIMILARITY = 0.5;
const MAX_EXTRA_CONCEPT_COUNT = 2;
const STEM_LENGTH = 4;

/** Other words are compared by their stem, which the Romance languages mostly share. */
function findConcept(word: string): string {
  return (
    Object.entries(SYNONYM_PATTERNS).find(([, pattern]) => pattern.test(word))?.[0] ??
    word.slice(0, STEM_LENGTH)
  );
}

function parseConcepts(name: string): Set<string> {
  const normalizedName = normalizeText(name);
  // Its words would otherwise make it a kind of physics.
  if (PHYSICAL_EDUCATION_PATTERN.test(normalizedName)) return new Set(['educacionFisica']);
  const words = (ABBREVIATIONS[normalizedName] ?? normalizedName).split(/[^a-z]+/);
  const concepts = new Set(
    words.filter((word) => word.length > 1 && !STOP_WORDS.has(word)).map(findConcept),
  );
  // Most decrees have one curriculum for every foreign language.
  if (FOREIGN_LANGUAGES.some((language) => concepts.has(language)))
    concepts.add('lengua').add('extranjera');
  return concepts;
}

const conceptsByName = new Map<string, Set<string>>();

function listConcepts(name: string): Set<string> {
  const concepts = conceptsByName.get(name) ?? parseConcepts(name);
  conceptsByName.set(name, concepts);
  return concepts;
}

/** Sørensen–Dice coefficient. */
function calculateSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((concept) => second.has(concept)).length;
  return (2 * sharedCount) / (first.size + second.size);
}

function getVariantLetter(name: string): string | undefined {
  return /\s([ab])$/.exec(normalizeText(name))?.[1];
}

/** Returns the candidate whose name is most similar to `subjectName`; the earliest wins a tie. */
export function findMatchingSubject<Candidate extends { name: string }>(
  subjectName: string,
  candidates: Candidate[],
): Candidate | null {
  const concepts = listConcepts(subjectName);
  const letter = getVariantLetter(subjectName);
  const matches = candidates
    .filter(({ name }) => !letter || (getVariantLetter(name) ?? letter) === letter)
    .map((candidate) => ({
      candidate,
      similarity: calculateSimilarity(concepts, listConcepts(candidate.name)),
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);
  return matches[0]?.candidate ?? null;
}

/**
 * True when the regional subject stands for the national one, in any of the supported languages.
 * Its name may be a little longer: `Ciències Socials: Geografia i Història`.
 */
export function isRegionalVersion(regionalName: string, nationalName: string): boolean {
  const regional = listConcepts(regionalName);
  const national = listConcepts(nationalName);
  const maxExtraCount = national.size > 1 && !regional.has('segunda') ? MAX_EXTRA_CONCEPT_COUNT : 0;
  return (
    [...national].every((concept) => regional.has(concept)) &&
    regional.size - national.size <= maxExtraCount
  );
}
