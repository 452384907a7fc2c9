import { utils } from 'xlsx';

import { createWorkbook, encodeLines } from '@/test/fixtures/spreadsheets';

import { describeImport } from './describeImport';

const ONE_STUDENT = [{ listNumber: 1, displayName: 'Gil Paz, Ana' }];

describe('class lists', () => {
  it.each([
    '01_NOM;02_PRIMER COGNOM;03_SEGON COGNOM',
    'T_NOMBRE;T_APELLIDO1;T_APELLIDO2',
    'Nom.;Ape1;Ape2',
    'First Name [Required];Last Name [Required];Second surname',
  ])('reads the name columns %s', (header) => {
    expect(describeImport(encodeLines(header, 'Ana;Gil;Paz'), 'roster').students).toEqual(
      ONE_STUDENT,
    );
  });

  it.each([
    'Nº de alumnos 1',
    'Generado el 12/09/2026, 10:15',
    'Tutora: Eva Sol',
    'Página 1 de 1',
    'Firma',
    'Desviación típica',
    '% aprobados',
  ])('skips the footer %s', (footer) => {
    expect(
      describeImport(encodeLines('Alumno;Grupo', 'Gil Paz, Ana;1A', `${footer};`), 'roster'),
    ).toMatchObject({
      students: ONE_STUDENT,
      flags: [{ code: 'nonStudentRowSkipped', row: 3 }],
    });
  });

  it('takes the list number from a numbered name', () => {
    expect(
      describeImport(encodeLines('1. Gil Paz, Ana', '4. Ruiz, Leo'), 'roster').students,
    ).toEqual([...ONE_STUDENT, { listNumber: 4, displayName: 'Ruiz, Leo' }]);
  });
});

describe('grades', () => {
  it('reads a header of two rows saved as text', () => {
    const bytes = encodeLines('Alumno;1ª evaluación;', ';Examen;Cuaderno', 'Gil Paz, Ana;7;8');
    expect(describeImport(bytes, 'grades')).toMatchObject({
      mapping: { headerRowNumber: 2 },
      students: ONE_STUDENT,
      activities: [{ title: 'Examen' }, { title: 'Cuaderno' }],
    });
  });

  it('does not rescale by the highest grade listed under the students', () => {
    expect(
      describeImport(encodeLines('Alumno;Examen', 'Ana;8', 'Máximo;8'), 'grades').activities,
    ).toMatchObject([{ values: [8] }]);
  });

  it.each(['Examen (sobre 20)', 'Calificación/20,00'])(
    'proposes the maximum in the title %s',
    (title) => {
      expect(describeImport(encodeLines(`Alumno;${title}`, 'Ana;8'), 'grades')).toMatchObject({
        outcome: 'needsMapping',
        activities: [{ values: [4] }],
      });
    },
  );

  it('proposes 8 for a cell that shows 80%', () => {
    const sheet = utils.aoa_to_sheet([
      ['Alumno', 'Examen'],
      ['Ana', { t: 'n', v: 0.8, z: '0%' }],
    ]);
    expect(describeImport(createWorkbook({ Notas: sheet }), 'grades')).toMatchObject({
      outcome: 'needsMapping',
      activities: [{ values: [8] }],
    });
  });

  it.each(['Clase', 'Puntos'])('reads a column of scores titled %s as an activity', (title) => {
    expect(
      describeImport(encodeLines(`Alumno;${title}`, 'Ana;8', 'Leo;5'), 'grades').activities,
    ).toEqual([{ title, values: [8, 5] }]);
  });

  it.each(['Course total (Real)', 'Calificación general', 'Faltas', 'Tarea (Retroalimentación)'])(
    'does not import %s as an activity',
    (title) => {
      expect(describeImport(encodeLines(`Alumno;${title}`, 'Ana;8'), 'grades').activities).toEqual(
        [],
      );
    },
  );

  it('reads a comma-separated file whose feedback has semicolons', () => {
    const bytes = encodeLines(
      'Alumno,Tema 1,Feedback',
      'Ana,7,"Bien, sigue&nbsp;"',
      'Leo,4,Repasa; ven a tutoría',
    );
    expect(describeImport(bytes, 'grades').activities).toEqual([
      { title: 'Tema 1', values: [7, 4] },
    ]);
  });

  it('skips and flags a row that an unquoted decimal comma has shifted', () => {
    expect(
      describeImport(encodeLines('Alumno,Tema 1,Tema 2', 'Ana,7,5,8', 'Leo,4,6'), 'grades'),
    ).toMatchObject({
      students: [{ displayName: 'Leo' }],
      flags: [{ code: 'misalignedRowSkipped', row: 2 }],
    });
  });
});

describe('rubrics', () => {
  it.each([
    ['1 - Flojo;3 - Bien', [1, 3]],
    ['Flojo: 1 punto;Bien 3 ptos.', [1, 3]],
    ['Nivel 1;Nivel 3', [1, 3]],
    ['Insuficiente;Bien', [1, 2]],
    ['Bien;Insuficiente', [2, 1]],
  ])('scores the levels %s as %j', (titles, expectedScores) => {
    expect(
      describeImport(encodeLines(`Aspecto;${titles}`, 'Voz;a;b'), 'rubric').rubric,
    ).toMatchObject({
      levels: expectedScores.map((score) => ({ score })),
    });
  });

  it.each([
    ['Nº', '1', null],
    ['Criterio', '1.1', '1.1'],
  ])('finds the row titles after a first column of %s', (title, text, criterionCode) => {
    const bytes = encodeLines(`${title};Indicador;Alto (2);Bajo (1)`, `${text};Voz;a;b`);
    expect(describeImport(bytes, 'rubric').rubric).toMatchObject({
      rows: [{ title: 'Voz', criterionCode }],
    });
  });

  it('ignores the lines to fill in around the grid', () => {
    const bytes = encodeLines(
      'Alumno:;Grupo:;Fecha:',
      'Aspecto;Alto (2);Bajo (1)',
      'Voz;a;b',
      'Nota final;;',
    );
    expect(describeImport(bytes, 'rubric').rubric).toMatchObject({
      levels: [{ label: 'Alto' }, { label: 'Bajo' }],
      rows: [{ title: 'Voz' }],
    });
  });
});
