import type { Services } from '@/core/services';
import { updateActivity } from '@/domains/gradebook/activities';
import { updateGrades } from '@/domains/gradebook/grades';
import { listActiveStudents } from '@/domains/gradebook/students';
import { calculateRubricGrade } from '@/domains/rubrics/grading';
import { createRubric } from '@/domains/rubrics/repository';
import type { RubricLevel, RubricRow } from '@/domains/rubrics/schema';
import { storeSelections } from '@/domains/rubrics/scores';

import { createDemoCriterionIds } from './criterionIds';
import { createDemoId, demoGroupIds } from './ids';
import { selectText } from './selectText';

const POSTER_SELECTIONS = [
  [0, 1, 0, 1],
  [1, 1, 2, 0],
  [2, 3, 2, 2],
  [0, 0, 0, 1],
  [1, 2, 1, 1],
];

/** `english` and `spanish` hold the title and the descriptors, separated by `|`. */
function createRow(
  english: string,
  spanish: string,
  weight: number | null,
  criterionCode?: string,
): RubricRow {
  const [title = '', ...descriptors] = selectText(english, spanish).split('|');
  const criterionId = criterionCode && createDemoCriterionIds('eso2B', criterionCode)[0];
  return { title, descriptors, weight, criterionId: criterionId ?? null };
}

function createLevels(english: string, spanish: string): RubricLevel[] {
  return selectText(english, spanish)
    .split('|')
    .map((label, index, labels) => ({ label, score: labels.length - index }));
}

export async function seedRubrics({ database }: Pick<Services, 'database'>): Promise<void> {
  const poster = {
    id: createDemoId('rubric:poster'),
    title: selectText('Maths poster', 'Póster matemático'),
    levels: createLevels('Excellent|Good|Fair|Poor', 'Excelente|Bien|Regular|Insuficiente'),
    rows: [
      createRow(
        'Mathematical content|Correct, complete and justified|Correct, with small omissions|Some errors in the main ideas|Serious errors or missing',
        'Contenido matemático|Correcto, completo y justificado|Correcto, con pequeñas omisiones|Algunos errores en lo esencial|Errores graves o incompleto',
        40,
        '1.2',
      ),
      createRow(
        'Reasoning|Every step is explained|Most steps are explained|Gives results without the steps|No reasoning is shown',
        'Razonamiento|Explica todos los pasos|Explica casi todos los pasos|Da resultados sin los pasos|No muestra el razonamiento',
        30,
        '2.1',
      ),
      createRow(
        'Layout|Clear, with accurate graphs|Tidy and easy to follow|Hard to follow in places|Untidy or unreadable',
        'Presentación|Clara, con gráficas precisas|Ordenada y fácil de seguir|A veces cuesta seguirla|Desordenada o ilegible',
        20,
      ),
      createRow(
        'Teamwork|Shares the work and helps others|Does their part|Needs reminders|Does not take part',
        'Trabajo en equipo|Reparte el trabajo y ayuda|Hace su parte|Necesita recordatorios|No participa',
        10,
      ),
    ],
  };

  database.runTransaction(() => {
    createRubric(database, poster);
    createRubric(database, {
      id: createDemoId('rubric:labReport'),
      title: selectText('Lab report', 'Informe de laboratorio'),
      levels: createLevels('Achieved|In progress|Starting', 'Conseguido|En proceso|Iniciado'),
      rows: [
        createRow(
          'Method|Repeatable from the text|Some steps are missing|Not described',
          'Procedimiento|Se puede repetir|Faltan pasos|No se describe',
          null,
        ),
        createRow(
          'Data|Tabulated, with units|Units are missing|Incomplete',
          'Datos|En tabla y con unidades|Faltan unidades|Incompletos',
          null,
        ),
        createRow(
          'Conclusion|Follows from the data|Partly supported|Unrelated',
          'Conclusión|Se deduce de los datos|Justificada en parte|Sin relación',
          null,
        ),
      ],
    });

    const activityId = createDemoId('activity:eso2B:poster');
    updateActivity(database, activityId, { rubricId: poster.id });
    const students = listActiveStudents(database, demoGroupIds.eso2B);
    POSTER_SELECTIONS.forEach((selections, index) => {
      const address = { activityId, studentId: students[index]?.id ?? '' };
      storeSelections(database, poster.id, address, selections);
      updateGrades(database, [
        { ...address, valueTenths: calculateRubricGrade(poster, selections) },
      ]);
    });
  });
}
