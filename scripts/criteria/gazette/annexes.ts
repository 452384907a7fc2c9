// Where each gazette keeps its subjects, and the rewrites that bring it to the common layout.
import type { Stage } from '@/domains/curriculum/catalogueFile';
import type { Region } from '@/domains/school/region';

import type { Layout } from './criteriaRuns';

export type Rewrite = [pattern: RegExp, replacement: string | ((match: string) => string)];

interface AnnexFormat {
  /** The subjects lie between the first match of `start` and the next match of `end`. */
  start: RegExp;
  end: RegExp;
  layout?: Layout;
  hasUpperCaseSubjects?: boolean;
  /** They move line breaks and remove headings; none changes the words of a criterion. */
  rewrites?: Rewrite[];
}

function createAnnexRange(startNumeral: string, endNumeral: string, word = 'ANEXO'): AnnexFormat {
  const createPattern = (numeral: string): RegExp =>
    new RegExp(`^[#\\s]*${word} +${numeral}(\\.| *$| [\\p{Lu}])`, 'mu');
  return { start: createPattern(startNumeral), end: createPattern(endNumeral) };
}

const secondAnnex = createAnnexRange('II', 'III');
const thirdAnnex = createAnnexRange('III', 'IV');

const murciaAnnex = createAnnexRange('III', 'IV', 'Anexo');

/** For annexes without line breaks between their items. */
const RUN_ON_REWRITES: Rewrite[] = [
  [/ (?=\d{1,2}\.\d{1,2}\.? ?\p{Lu})/gu, '\n'],
  [/ (?=\d{1,2}\. \p{Lu}\p{Ll}+[aei]r(se)?\b)/gu, '\n'],
  // A competence that follows the descriptors of the previous one.
  [/(?<=\p{Lu}{2}\d\.?) (?=\d{1,2}\. \p{Lu}\p{Ll})/gu, '\n'],
  [/ (Competencia(?: específica)? \d+\.?|\d+\. Competencia específica)(?=\n)/g, '\n$1'],
  [
    / (Criterios de evaluación(?=\n)|CRITERIOS DE EVALUACIÓN|Saberes básicos|SABERES BÁSICOS)\s/g,
    '\n$1\n',
  ],
  [/ ((Primer|Segundo) ciclo|Primer curso Segundo curso)(?=\n)/g, '\n$1'],
];

const extremaduraAnnex: AnnexFormat = {
  ...thirdAnnex,
  hasUpperCaseSubjects: true,
  rewrites: [[/^\s*Criterio\.?\s+(?=\d)/gm, '']],
};

const madridTables: AnnexFormat = {
  ...createAnnexRange('II', 'III', 'Anexo'),
  rewrites: [[/^COMPETENCIAS ESPECÍFICAS *$/gm, '']],
};

const annexFormats: Partial<Record<`${Region}/${Stage}`, AnnexFormat>> = {
  'es-ex/primaria': extremaduraAnnex,
  'es-ex/eso': extremaduraAnnex,
  'es-ex/bachillerato': extremaduraAnnex,
  'es-ex/infantil': { start: /^ÁREAS DE EDUCACIÓN INFANTIL/m, end: /^## Relaciones Normativas/m },
  'es-md/infantil': { ...madridTables, start: /^Área I\. /m, end: /^## Relaciones Normativas/m },
  'es-md/primaria': madridTables,
  'es-mc/infantil': {
    ...createAnnexRange('II', 'III', 'Anexo'),
    rewrites: [...RUN_ON_REWRITES, [/ (Área \d\. .+?(?:Armonía|Entorno|Realidad)) /g, '\n$1\n']],
  },
  'es-mc/primaria': murciaAnnex,
  'es-mc/eso': {
    ...createAnnexRange('III', 'V', 'Anexo'),
    // Annex IV is the diversification programme, whose two years are the third and fourth of ESO.
    rewrites: [
      [
        /^ *Anexo IV *$[^]*/m,
        (annex) =>
          annex
            .replaceAll('Primer curso', 'Tercer curso')
            .replaceAll('Segundo curso', 'Cuarto curso'),
      ],
    ],
  },
  'es-mc/bachillerato': murciaAnnex,
  'es-ri/infantil': {
    ...secondAnnex,
    // The annex ends with the criteria of each area that apply to the foreign language.
    rewrites: [
      [
        /^ÁREA DE LENGUA EXTRANJERA[^]*/m,
        (tail) => tail.replace(/^Área \d.*/gm, '$& (lengua extranjera)'),
      ],
    ],
  },
  'es-ri/bachillerato': {
    ...secondAnnex,
    rewrites: [
      [/(?<=\.) +(?=\d\.\d\.? \p{Lu}|Competencia específica \d)/gu, '\n'],
      // The competences of Griego have lost their numbers after the first.
      [/^(?=Distinguir los étimos y formantes griegos)/m, '2. '],
      [/^(?=Leer, interpretar y comentar textos griegos)/m, '3. '],
      [/^(?=Analizar las características de la civilización griega)/m, '4. '],
      [/^(?=Valorar críticamente el patrimonio .* civilización griega)/m, '5. '],
    ],
  },
  'es-pv/eso': thirdAnnex,
  'es-pv/bachillerato': {
    ...secondAnnex,
    layout: 'wrapped',
    rewrites: [
      [/MATERIAS DE BACHILLERATO /, '\n'],
      ...RUN_ON_REWRITES,
      [/(?<=\s)(\p{Lu}[\p{Lu} ,:-]{3,}\p{Lu}) (?=[¿«]?\p{Lu}[\p{Ll} ])/gu, '\n$1\n'],
      // The subject's name repeats as the table's header on each page.
      [/(?<=\.) (?=\p{Lu}[^.\n]{3,120}\n)/gu, '\n'],
      [/El siguiente criterio de evaluación es específico[^:]*:/g, ''],
    ],
  },
  'es-vc/primaria': {
    start: /^22\. +Se modifica/m,
    end: /^29\. Se modifica/m,
    rewrites: [
      [/^ ?2\d\. +Se modifica .*?áreas? (.+), sobre criterios/gm, '$1\n'],
      // The language areas put a topic before each statement.
      [/(Competencia específica \d+\. )[^.\n]{5,60}\. (?=\p{Lu})/gu, '$1'],
    ],
  },
  'es-vc/bachillerato': {
    start: /^ANEXO ÚNICO/m,
    end: /^## Relaciones Normativas/m,
    rewrites: [[/^V ALENCIANO(: LENGUA Y LITERATURA) *\n/m, 'VALENCIANO$1 Y ']],
  },
};

function getDefaultLayout(scope: Region): Layout {
  if (scope === 'es') return 'paragraphs';
  return scope === 'es-nc' || scope === 'es-pv' ? 'columns' : 'wrapped';
}

export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement as string),
    text,
  );
}

export function extractAnnex(
  text: string,
  scope: Region,
  stage: Stage,
): { annex: string; layout: Layout; hasUpperCaseSubjects?: boolean } {
  const {
    start,
    end,
    layout,
    hasUpperCaseSubjects,
    rewrites = [],
  } = annexFormats[`${scope}/${stage}`] ?? secondAnnex;
  const normalizedText = text.normalize('NFC').replaceAll('\u00a0', ' ');
  const startIndex = normalizedText.search(start);
  if (startIndex < 0) throw new Error(`${scope} ${stage} has no match for annex start ${start}`);
  const remainder = normalizedText.slice(startIndex);
  const endIndex = remainder.search(end);
  const annex = applyRewrites(endIndex < 0 ? remainder : remainder.slice(0, endIndex), rewrites);
  return { annex, layout: layout ?? getDefaultLayout(scope), hasUpperCaseSubjects };
}
