import { parseExeLearningJson } from './exeLearningJson';
import type { Source } from './sourceFiles';
import { parseSubjectJson } from './subjectJson';
import { repairValencianRows } from './valencianRows';
import { omitCutCriteria, VALENCIAN_FAULTS, validateBlocks } from './validateBlocks';

function createSource(overrides: Partial<Source>): Source {
  const fields = {
    repository: '',
    commit: '',
    repositoryPath: '',
    sha256: '',
    legalReference: 'Decreto',
  };
  return { path: 'sample.json', scope: 'es-an', stages: ['eso'], ...fields, ...overrides };
}

function createSubjectJson(etapa: string, level: object, criterionIds = ['cri-1']): string {
  return JSON.stringify({
    etapa,
    materia: { nombre: { es: 'Matemáticas' } },
    competenciasEspecificas: [
      {
        id: 'ce-1',
        codigoOficial: '1',
        enunciado: { es: 'Contar.' },
        descriptoresOperativosRefs: ['CPSSA1', 'CCE3', 'STEM2'],
      },
    ],
    desarrollos: [
      {
        ...level,
        criteriosEvaluacion: criterionIds.map((id) => ({
          id,
          codigoOficial: '1.1',
          competenciaEspecificaRef: 'ce-1',
          texto: { es: 'Sumar peras.' },
        })),
      },
    ],
  });
}

function createRegionJson(stageKey: string, levelKey: string, criterion: object): string {
  const competence = {
    descripcion: 'Contar.',
    criterios_evaluacion: [{ competencias_clave: [], ...criterion }],
  };
  const subject = {
    denominacion: 'FÍSICA I QUÍMICA',
    competencias_especificas: { CE01: competence },
  };
  return JSON.stringify({ [stageKey]: { [levelKey]: { FQ: subject } } });
}

describe('parseSubjectJson', () => {
  it('applies a Primaria cycle to both of its years', () => {
    const [block] = parseSubjectJson(createSubjectJson('primaria', { ciclo: 2 }), createSource({}));
    expect(block?.levels).toEqual(['primaria-3', 'primaria-4']);
  });

  it('corrects misspelt descriptors and drops ambiguous ones', () => {
    const [block] = parseSubjectJson(createSubjectJson('eso', { curso: 1 }), createSource({}));
    expect(block?.criteria[0]?.competenceCodes).toEqual(['CPSAA1', 'STEM2']);
  });

  it('returns a first letter that the source moved into the code', () => {
    const json = createSubjectJson('eso', { curso: 1 })
      .replace('"1.1"', '"1.1.s"')
      .replace('Sumar', 'umar');
    const [block] = parseSubjectJson(json, createSource({}));
    expect(block?.criteria).toMatchObject([{ code: '1.1', text: 'Sumar peras.' }]);
  });

  it('removes the heading that follows a criterion', () => {
    const json = createSubjectJson('eso', { curso: 1 }).replace('peras.', 'peras. Estrategias:');
    expect(parseSubjectJson(json, createSource({}))[0]?.criteria[0]?.text).toBe('Sumar peras.');
  });

  it.each(['Sumar las peras de', 'Sumar las pe-', 'con las peras.'])(
    'leaves out the cut criterion "%s"',
    (text) => {
      const json = createSubjectJson('eso', { curso: 1 }).replace('Sumar peras.', text);
      const { blocks } = omitCutCriteria(parseSubjectJson(json, createSource({})));
      expect(blocks).toMatchObject([{ isIncomplete: true, criteria: [] }]);
    },
  );

  it('leaves out an excluded criterion and marks its block as incomplete', () => {
    const json = createSubjectJson('bachillerato', { curso: 1 }, ['cri-1-9-2', 'cri-1-9-3']);
    const [block] = parseSubjectJson(
      json,
      createSource({ path: 'sources/es-ar/bachillerato/matematicas.json' }),
    );
    expect(block).toMatchObject({ isIncomplete: true, criteria: { length: 1 } });
  });
});

describe('parseExeLearningJson', () => {
  it.each([
    ['es-cn', { codigo: 'SFQ02CE1.4', descripcion: 'Medir.' }, '1.4'],
    ['es-ga', { codigo: 'CR01', descripcion: 'CA2.3. Medir.' }, 'CA2.3'],
    ['es-vc', { codigo: 'CR01', descripcion: 'Medir.' }, null],
    ['es-vc', { codigo: 'CR01', descripcion: 'Medir. Criteri d’avaluació' }, null],
  ] as const)('reads the official code of %s', (scope, criterion, code) => {
    const [block] = parseExeLearningJson(
      createRegionJson('ESO', '2º ESO', criterion),
      createSource({ scope }),
    );
    expect(block?.criteria).toMatchObject([{ code, text: 'Medir.', specificCompetenceCode: '1' }]);
  });

  it('imports only the stages of the manifest', () => {
    const json = createRegionJson('Batxillerat', '1r de Batxillerat', {
      codigo: '',
      descripcion: 'Medir.',
    });
    expect(parseExeLearningJson(json, createSource({ scope: 'es-vc' }))).toEqual([]);
  });
});

it.each([
  ['Comptar les peres i les pomes de la cistella de casa', 1],
  ['Comptar les peres i les pomes de la cistella de', 0],
  ['pomes de la cistella de casa, amb ajuda del professorat.', 0],
  ['Comptar les peres de la cistella. • Nombres naturals.', 0],
])('validates the Valencian row "%s"', (descripcion, expectedBlockCount) => {
  const json = createRegionJson('ESO', '2n ESO', { codigo: '', descripcion });
  const drafts = parseExeLearningJson(json, createSource({ scope: 'es-vc' }));
  expect(validateBlocks(drafts, VALENCIAN_FAULTS).blocks).toHaveLength(expectedBlockCount);
});

it('joins a Valencian row that a page break cut in two', () => {
  const rows = ['Comptar les peres de', 'la cistella.', 'Pesar les pomes.'].map((text) => ({
    code: null,
    text,
    specificCompetenceCode: '1',
    competenceCodes: [],
  }));
  expect(repairValencianRows(rows).map(({ text }) => text)).toEqual([
    'Comptar les peres de la cistella.',
    'Pesar les pomes.',
  ]);
});
