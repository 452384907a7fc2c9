// Every text here is invented for tests. None is an official criterion.
import { createCatalogueFile, type BlockDraft } from '@/domains/curriculum/catalogueFile';

type Content = Pick<BlockDraft, 'competences' | 'criteria'>;

function createContent(...rows: [text: string, codes: string[], criteria: string[]][]): Content {
  return {
    competences: rows.map(([text], index) => ({ code: `${index + 1}`, text })),
    criteria: rows.flatMap(([, competenceCodes, texts], competenceIndex) =>
      texts.map((text, index) => ({
        code: `${competenceIndex + 1}.${index + 1}`,
        specificCompetenceCode: `${competenceIndex + 1}`,
        text,
        competenceCodes,
      })),
    ),
  };
}

const mathematics = createContent(
  [
    'Plantear y resolver problemas del día a día eligiendo entre varias estrategias.',
    ['STEM1', 'STEM2', 'CD2', 'CPSAA5'],
    [
      'Leer un enunciado, separar los datos útiles y explicar con palabras propias qué se pregunta.',
      'Elegir una estrategia para cada problema y llevarla a cabo de forma ordenada.',
      'Operar con fracciones, porcentajes y ecuaciones hasta llegar a una solución.',
    ],
  ],
  [
    'Revisar las soluciones y decidir si tienen sentido.',
    ['STEM1', 'CPSAA4', 'CC3'],
    [
      'Comprobar un resultado por un segundo camino.',
      'Estimar el orden de magnitud de la respuesta antes de hacer el cálculo.',
    ],
  ],
  [
    'Buscar regularidades y comunicarlas con claridad.',
    ['CCL1', 'STEM4', 'CE3'],
    [
      'Describir el patrón de una serie numérica o geométrica y predecir el término siguiente.',
      'Exponer un razonamiento ante la clase con ayuda de tablas y gráficas.',
    ],
  ],
);

const physics = createContent(
  [
    'Explicar fenómenos cotidianos con las ideas de la física y la química.',
    ['CCL1', 'STEM2'],
    [
      'Relacionar un cambio de estado con el movimiento de las partículas.',
      'Calcular densidades y velocidades con las unidades adecuadas.',
    ],
  ],
  [
    'Trabajar en el laboratorio con método y seguridad.',
    ['STEM1', 'CPSAA3', 'CD1'],
    [
      'Diseñar un experimento sencillo en el que cambie una sola variable.',
      'Redactar un informe de prácticas con datos, gráfica y conclusión.',
    ],
  ],
);

const music = createContent([
  'Escuchar e interpretar piezas de estilos variados.',
  ['CCEC2'],
  ['Mantener el pulso al tocar en grupo.'],
]);

function createBlock(
  subject: string,
  levels: BlockDraft['levels'],
  content: Content,
  variant: string | null = null,
): BlockDraft {
  return {
    subject,
    variant,
    levels,
    legalReference: 'Decreto de ejemplo 1/2022',
    isIncomplete: false,
    ...content,
  };
}

const CREDITS = ['Invented test catalogue'];

export const inventedCatalogues = [
  createCatalogueFile('es', CREDITS, [
    createBlock('Matemáticas', ['primaria-1', 'primaria-2'], mathematics),
    createBlock('Matemáticas', ['eso-1', 'eso-2', 'eso-3'], mathematics),
    createBlock('Matemáticas', ['eso-4'], mathematics, 'A'),
    createBlock('Física y Química', ['eso-1', 'eso-2', 'eso-3'], physics),
    createBlock('Música', ['eso-1', 'eso-2', 'eso-3'], music),
  ]),
  createCatalogueFile('es-md', CREDITS, [
    createBlock('Matemáticas', ['eso-2'], mathematics),
    createBlock('Matemáticas', ['eso-4'], mathematics, 'A'),
    createBlock('Matemáticas', ['eso-4'], mathematics, 'B'),
    createBlock('Física y Química', ['eso-2'], physics),
    createBlock('Física y Química', ['eso-3'], physics),
    createBlock('Física y Química', ['bachillerato-1'], physics),
  ]),
  createCatalogueFile('es-an', CREDITS, [createBlock('Matemáticas', ['eso-2'], mathematics)]),
];
