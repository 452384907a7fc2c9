// The samples imitate the gazettes' layouts with invented text.
import type { BlockDraft } from '@/domains/curriculum/catalogueFile';

import { validateBlocks } from '../validateBlocks';
import type { ParserContext } from './criteriaRuns';
import { createLexicon } from './lexicon';
import { parseGazette } from './parseGazette';

const lexicon = createLexicon([
  'Sumar fracciones sencillas con ayuda de dibujos y material manipulable.',
  'Restar fracciones de forma autónoma en el cuaderno.',
  'Usar el razonamiento lógico-matemático.',
]);

function parseSample(text: string, context: Partial<ParserContext> = {}): BlockDraft[] {
  return parseGazette(text, 'Decreto', { stage: 'eso', layout: 'wrapped', lexicon, ...context });
}

function parseCriterionTexts(body: string, context?: Partial<ParserContext>): string[][] {
  return parseSample(`MATEMÁTICAS\nCriterios de evaluación\n${body}`, context).map((block) =>
    block.criteria.map(({ text }) => text),
  );
}

it('links a criterion to its competence and to the descriptors of that competence', () => {
  const [block] = parseSample(`LATÍN
    1. Traducir frases breves
    al castellano.
    La traducción se explica aquí.
    Esta competencia específica se conecta con los siguientes descriptores: CCL1,
    CP2 y CPSAA3.1.
    Criterios de evaluación
    Competencia específica 1.
    1.1 Leer una frase en voz alta.`);
  expect(block).toMatchObject({
    subject: 'Latín',
    levels: ['eso-4'],
    competences: [{ code: '1', text: 'Traducir frases breves al castellano.' }],
    criteria: [
      { code: '1.1', specificCompetenceCode: '1', competenceCodes: ['CCL1', 'CP2', 'CPSAA3.1'] },
    ],
  });
});

it.each([
  ['eso', 'Cursos de primero a tercero', ['eso-1', 'eso-2', 'eso-3'], null],
  ['eso', 'Primero y tercero de ESO', ['eso-1', 'eso-3'], null],
  ['eso', 'Matemáticas B – 4º ESO', ['eso-4'], 'B'],
  ['primaria', 'SEGUNDO CICLO', ['primaria-3', 'primaria-4'], null],
  ['bachillerato', 'Matemáticas II', ['bachillerato-2'], null],
] as const)('reads the %s level heading "%s"', (stage, heading, levels, variant) => {
  const sample = `MATEMÁTICAS\n${heading}\nCriterios de evaluación\n1.1. Contar hasta cien.`;
  expect(parseSample(sample, { stage })).toMatchObject([{ levels, variant }]);
});

it('removes a page header from the middle of a criterion', () => {
  const body = '1.1. Contar hasta\nNÚMERO 164\nJueves 25 de agosto de 2022\n42669\ncien.';
  expect(parseCriterionTexts(body)).toEqual([['Contar hasta cien.']]);
});

it('joins a hyphenated word and keeps the hyphen of a compound', () => {
  const body = '1.1. Usar el razona-\nmiento lógico-\nmatemático.';
  expect(parseCriterionTexts(body)).toEqual([['Usar el razonamiento lógico-matemático.']]);
});

it('ignores numbered items of the syllabus', () => {
  expect(parseCriterionTexts('1.1. Contar hasta cien.\nSaberes básicos\n1.1. Números.')).toEqual([
    ['Contar hasta cien.'],
  ]);
});

it('keeps an unnumbered criterion of a national text without a code', () => {
  const sample = '# Latín\n### Criterios de evaluación\nCompetencia específica 5.\nLeer una frase.';
  expect(parseSample(sample, { layout: 'paragraphs' })[0]?.criteria).toMatchObject([
    { code: null, specificCompetenceCode: '5' },
  ]);
});

it('assigns the occurrences of a code in a flattened table to the levels in order', () => {
  const body = 'Primer curso Segundo curso\n1.1. Contar hasta diez.\n1.1. Contar hasta cien.';
  expect(parseCriterionTexts(body)).toEqual([['Contar hasta diez.'], ['Contar hasta cien.']]);
});

it('splits side-by-side columns, also where one space separates them', () => {
  const body = [
    '      Curso 1.º                          Curso 2.º',
    '1.1. Sumar fracciones senci-      1.1. Restar fracciones de',
    'llas con ayuda de dibujos y forma autónoma en el',
    'material manipulable.             cuaderno.',
  ].join('\n');
  expect(parseCriterionTexts(body, { layout: 'columns' })).toEqual([
    ['Sumar fracciones sencillas con ayuda de dibujos y material manipulable.'],
    ['Restar fracciones de forma autónoma en el cuaderno.'],
  ]);
});

it('keeps a criterion with a misprinted code under its heading’s competence', () => {
  const body = 'Competencia específica 2.\n2.1. Leer.\n3.2. Contar.\n2.3. Medir.';
  const [block] = parseSample(`LATÍN\nCriterios de evaluación\n${body}`);
  expect(block?.criteria[1]).toMatchObject({ code: '3.2', specificCompetenceCode: '2' });
});

it('reads a code of three numbers', () => {
  const [block] = parseSample('LATÍN\nCriterios de evaluación\n2.1.3. Leer una frase.');
  expect(block?.criteria).toMatchObject([{ code: '2.1.3', specificCompetenceCode: '2' }]);
});

it('reads a competence statement that does not start with an infinitive', () => {
  const [block] = parseSample(`LATÍN
    1. Usando un diccionario, traducir frases.
    Criterios de evaluación
    1.1 Leer una frase en voz alta.`);
  expect(block?.competences).toEqual([
    { code: '1', text: 'Usando un diccionario, traducir frases.' },
  ]);
});

describe('validateBlocks', () => {
  const SOUND_LINES = '1.1. Contar hasta diez sin ayuda.\n1.2. Contar hasta cien sin ayuda.';
  const validateSample = (body: string): BlockDraft[] =>
    validateBlocks(parseSample(`LATÍN\nCriterios de evaluación\n${body}`)).blocks;

  it.each([
    'Contar hasta mil con ayuda de',
    'Contar hasta mil BOCM sin ayuda.',
    'Contar hasta veinte. sin ayuda.',
  ])('leaves out "%s" and marks the block as incomplete', (text) => {
    expect(validateSample(`${SOUND_LINES}\n1.3. ${text}`)).toMatchObject([
      { isIncomplete: true, criteria: { length: 2 } },
    ]);
  });

  it('leaves out a block whose codes go backwards', () => {
    expect(validateSample(`2.1. Contar hasta mil sin ayuda.\n${SOUND_LINES}`)).toEqual([]);
  });
});
