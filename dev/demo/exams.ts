import type { Services } from '@/core/services';
import { addQuestion, createExam } from '@/domains/exams/repository';
import type { AnswerFormat } from '@/domains/exams/schema';

import { createDemoCriterionIds } from './criterionIds';
import { createDemoId, demoGroupIds } from './ids';
import { selectText } from './selectText';

export async function seedExams({ database }: Pick<Services, 'database'>): Promise<void> {
  const examId = createDemoId('exam:equations');

  function addDemoQuestion(
    text: string,
    points: number,
    answer: AnswerFormat,
    ...codes: string[]
  ): void {
    addQuestion(database, examId, {
      text,
      points,
      answer,
      filePath: null,
      criterionIds: createDemoCriterionIds('eso2B', ...codes),
    });
  }

  database.runTransaction(() => {
    createExam(database, {
      id: examId,
      title: selectText('Linear equations', 'Ecuaciones de primer grado'),
      heading: 'IES Los Olmos',
      groupId: demoGroupIds.eso2B,
      date: '2027-01-28',
      instructions: selectText(
        'Show every step and check your solutions. Calculators are not allowed.',
        'Escribe todos los pasos y comprueba las soluciones. No se permite calculadora.',
      ),
    });
    addDemoQuestion(
      `${selectText('Solve these equations.', 'Resuelve estas ecuaciones.')}\na) 4x − 3 = 17      b) 2(x − 3) = x + 1`,
      3,
      { kind: 'open', space: 'grid', lineCount: 5, modelAnswer: 'a) x = 5; b) x = 7' },
      '1.3',
    );
    addDemoQuestion(
      selectText(
        'Which equation has the solution x = 4?',
        '¿Qué ecuación tiene por solución x = 4?',
      ),
      1.5,
      {
        kind: 'multipleChoice',
        options: ['2x + 1 = 7', '3x − 2 = 10', 'x / 2 = 8'].map((text, index) => ({
          text,
          isCorrect: index === 1,
        })),
      },
    );
    addDemoQuestion(
      selectText(
        'Adding 5 to both sides of an equation changes its solution.',
        'Sumar 5 a los dos miembros de una ecuación cambia su solución.',
      ),
      1.5,
      { kind: 'trueFalse', isTrue: false },
      '2.1',
    );
    addDemoQuestion(
      selectText(
        'Marta is three times as old as her brother. Their ages add up to 20. How old is each?',
        'Marta tiene el triple de edad que su hermano. Sus edades suman 20. ¿Cuántos años tiene cada uno?',
      ),
      4,
      {
        kind: 'open',
        space: 'lined',
        lineCount: 6,
        modelAnswer: selectText(
          'x + 3x = 20: they are 15 and 5.',
          'x + 3x = 20: tienen 15 y 5 años.',
        ),
      },
      '1.1',
      '1.2',
    );
  });
}
