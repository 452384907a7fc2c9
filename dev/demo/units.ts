import { ATTACHMENT_DIRECTORY, getAttachmentUri } from '@/core/files';
import type { Services } from '@/core/services';
import { addStrokes } from '@/domains/ink/repository';
import { getNotebook } from '@/domains/notebooks/queries';
import { ensureAnnotation } from '@/domains/units/annotations';
import { readPageRuns } from '@/domains/units/pdfPages';
import { addMaterial, createUnit, type NewMaterial } from '@/domains/units/repository';

import { createDemoCriterionIds } from './criterionIds';
import { createPageWriter } from './handwriting/pageWriter';
import { createDemoId, demoGroupIds } from './ids';
import { selectText } from './selectText';
import { createBalanceSlides, createWorksheet } from './unitPdfs';

type DemoServices = Pick<Services, 'database' | 'files'>;

interface DemoUnit {
  name: string;
  group: keyof typeof demoGroupIds;
  title: string;
  criterionCodes: string[];
  materials: NewMaterial[];
}

function defineNote(name: string, title: string, lines: string[]): NewMaterial {
  return { id: createDemoId(`material:${name}`), kind: 'note', title, body: lines.join('\n') };
}

function defineNotebook(database: Services['database'], name: string): NewMaterial {
  const notebookId = createDemoId(`notebook:${name}`);
  const title = getNotebook(database, notebookId)?.title ?? name;
  return { id: createDemoId(`material:${name}`), kind: 'notebook', title, notebookId };
}

/** Units that have only a title, in English and Spanish. */
function defineEmptyUnits(group: DemoUnit['group'], titles: [string, string][]): DemoUnit[] {
  return titles.map(([english, spanish]) => ({
    name: `${group}:${english}`,
    group,
    title: selectText(english, spanish),
    criterionCodes: [],
    materials: [],
  }));
}

async function storePdf(
  files: Services['files'],
  name: string,
  title: string,
  bytes: Uint8Array,
): Promise<NewMaterial> {
  const id = createDemoId(`material:${name}`);
  const filePath = `${ATTACHMENT_DIRECTORY}${id}.pdf`;
  const uri = getAttachmentUri(files, filePath);
  await files.writeBytes(uri, bytes);
  return { id, kind: 'pdf', title, filePath, pageRuns: await readPageRuns(files, uri) };
}

async function listDemoUnits({ database, files }: DemoServices): Promise<DemoUnit[]> {
  const slidesTitle = selectText('The balance method', 'El método de la balanza');
  const worksheetTitle = selectText('Practice sheet', 'Ficha de ejercicios');
  const exercises = [
    '1/2 + 1/3 =',
    '3/4 - 2/5 =',
    '2/3 · 9/8 =',
    '5/6 : 1/4 =',
    '2 - 3/7 =',
    '(1/2 + 1/4) · 8 =',
  ];
  return [
    {
      name: 'integers',
      group: 'eso2B',
      title: selectText('Integers', 'Números enteros'),
      criterionCodes: ['1.1'],
      materials: [
        defineNote('signRules', selectText('Rules of signs', 'Regla de los signos'), [
          '| × | + | − |',
          '| - | - | - |',
          '| **+** | + | − |',
          '| **−** | − | + |',
        ]),
      ],
    },
    {
      name: 'fractions',
      group: 'eso2B',
      title: selectText('Fractions', 'Fracciones'),
      criterionCodes: ['1.1', '1.3'],
      materials: [
        defineNotebook(database, 'fractions'),
        await storePdf(
          files,
          'practiceSheet',
          worksheetTitle,
          await createWorksheet(worksheetTitle, exercises),
        ),
      ],
    },
    {
      name: 'linearEquations',
      group: 'eso2B',
      title: selectText('Linear equations', 'Ecuaciones de primer grado'),
      criterionCodes: ['1.1', '1.2', '2.1'],
      materials: [
        defineNote('warmUp', selectText('Warm-up', 'Para empezar'), [
          selectText('# Think of a number', '# Piensa un número'),
          selectText('Work these out **in your head**.', 'Resuélvelos **de cabeza**.'),
          '',
          selectText('1. I add 7 and get 12.', '1. Le sumo 7 y obtengo 12.'),
          selectText('2. I double it and get 18.', '2. Lo duplico y obtengo 18.'),
          selectText('3. I triple it, add 5 and get 20.', '3. Lo triplico, sumo 5 y obtengo 20.'),
          '',
          selectText('> How did you undo each step?', '> ¿Cómo has deshecho cada paso?'),
        ]),
        await storePdf(files, 'balanceMethod', slidesTitle, await createBalanceSlides()),
        defineNotebook(database, 'equations'),
      ],
    },
    {
      name: 'proportionality',
      group: 'eso2B',
      title: selectText('Proportionality', 'Proporcionalidad'),
      criterionCodes: [],
      materials: [],
    },
    ...defineEmptyUnits('eso2B', [
      ['Functions', 'Funciones'],
      ['Geometry', 'Geometría'],
      ['Statistics', 'Estadística'],
    ]),
    ...defineEmptyUnits('eso4C', [
      ['Real numbers', 'Números reales'],
      ['Polynomials', 'Polinomios'],
      ['Inequalities', 'Inecuaciones'],
    ]),
    {
      name: 'trigonometry',
      group: 'eso4C',
      title: selectText('Trigonometry', 'Trigonometría'),
      criterionCodes: ['1.1', '1.2'],
      materials: [defineNotebook(database, 'trigonometry')],
    },
    ...defineEmptyUnits('eso4C', [
      ['Vectors', 'Vectores'],
      ['Functions', 'Funciones'],
      ['Probability', 'Probabilidad'],
    ]),
    ...defineEmptyUnits('eso3A', [
      ['The scientific method', 'El método científico'],
      ['Measurement', 'La medida'],
    ]),
    {
      name: 'matter',
      group: 'eso3A',
      title: selectText('Properties of matter', 'Propiedades de la materia'),
      criterionCodes: ['1.1', '2.1'],
      materials: [
        defineNote('labRules', selectText('Lab rules', 'Normas del laboratorio'), [
          selectText('- Goggles on before you start', '- Ponte las gafas antes de empezar'),
          selectText('- Read the scale at eye level', '- Lee la escala a la altura de los ojos'),
        ]),
        defineNotebook(database, 'labNotes'),
      ],
    },
    ...defineEmptyUnits('eso3A', [
      ['The atom', 'El átomo'],
      ['Chemical reactions', 'Reacciones químicas'],
      ['Energy', 'La energía'],
    ]),
    ...defineEmptyUnits('bachillerato1A', [
      ['Chemical bonds', 'El enlace químico'],
      ['Solutions', 'Disoluciones'],
      ['Stoichiometry', 'Estequiometría'],
      ['Carbon chemistry', 'Química del carbono'],
    ]),
    {
      name: 'kinematics',
      group: 'bachillerato1A',
      title: selectText('Kinematics', 'Cinemática'),
      criterionCodes: ['1.2'],
      materials: [defineNotebook(database, 'kinematics')],
    },
    ...defineEmptyUnits('bachillerato1A', [
      ['Dynamics', 'Dinámica'],
      ['Work and energy', 'Trabajo y energía'],
    ]),
  ];
}

export async function seedUnits(services: DemoServices): Promise<void> {
  const { database } = services;
  const demoUnits = await listDemoUnits(services);
  const writer = createPageWriter(5);
  writer.writeText('- 5', [378, 304], { color: 'red', size: 28 });
  writer.writeText('- 5', [520, 304], { color: 'red', size: 28 });
  writer.writeText('3x = 15', [352, 378], { color: 'blue', size: 36 });
  database.runTransaction((transaction) => {
    for (const { name, group, title, criterionCodes, materials } of demoUnits) {
      const unitId = createUnit(database, {
        id: createDemoId(`unit:${name}`),
        groupId: demoGroupIds[group],
        title,
        criterionIds: createDemoCriterionIds(group, ...criterionCodes),
      });
      for (const material of materials) addMaterial(database, unitId, material);
    }
    const surfaceId = ensureAnnotation(transaction, createDemoId('material:balanceMethod'), 3);
    addStrokes(database, surfaceId, writer.strokes);
  });
}
