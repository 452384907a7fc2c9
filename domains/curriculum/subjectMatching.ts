import { normalizeText } from '@/core/text';

const STOP_WORDS = new Set(
  'a al als and as ao de del do da e el en for i ii in la las les los of o the to y educacion educacio education ed eso bach bachillerato primaria'.split(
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
  naturaleza: /^natur/,
  sociales: /^socia/,
  literatura: /^literatur/,
  valores: /^(valor|values)/,
  arte: /^(art|arte|arts|artistica)$/,
};

const ABBREVIATIONS: Record<string, string> = {
  fyq: 'fisica quimica',
  byg: 'biologia geologia',
  gyh: 'geografia historia',
  lcl: 'lengua castellana literatura',
  epva: 'plastica visual audiovisual',
  cono: 'conocimiento medio',
  lengua: 'lengua castellana literatura',
  spanish: 'lengua castellana literatura',
};

const PHYSICAL_EDUCATION_PATTERN =
  /^(ef|pe|e\.? ?f\.?|(ed\.?|educacion?) fisica|physical education)$/;
const FOREIGN_LANGUAGES = ['ingles', 'frances', 'aleman'];
const MIN_SIMILARITY = 0.5;

function listConcepts(name: string): Set<string> {
  const normalizedName = normalizeText(name);
  // Its words would otherwise make it a kind of physics.
  if (PHYSICAL_EDUCATION_PATTERN.test(normalizedName)) return new Set(['educacionFisica']);
  const concepts = new Set(
    (ABBREVIATIONS[normalizedName] ?? normalizedName)
      .split(/[^a-z]+/)
      .filter((word) => word.length > 1 && !STOP_WORDS.has(word))
      .map(
        (word) =>
          Object.entries(SYNONYM_PATTERNS).find(([, pattern]) => pattern.test(word))?.[0] ?? word,
      ),
  );
  // Most decrees have one curriculum for every foreign language.
  if (FOREIGN_LANGUAGES.some((language) => concepts.has(language))) {
    concepts.add('lengua').add('extranjera');
  }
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

/** True when both names denote one subject, in any of the supported languages. */
export function isSameSubject(firstName: string, secondName: string): boolean {
  return calculateSimilarity(listConcepts(firstName), listConcepts(secondName)) === 1;
}
