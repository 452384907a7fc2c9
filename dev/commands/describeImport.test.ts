import * as fc from 'fast-check';
import { CFB, utils } from 'xlsx';

import { createRubricCsv, createWorkbook, encodeLines } from '@/test/fixtures/spreadsheets';

import { describeImport, type ImportReport } from './describeImport';

const GRADE_ROWS = [
  ['Nº', 'Alumno/a', 'Exposición', '1.10'],
  ['1', 'Muñoz Peña, Íñigo', '0,5', 'NP'],
  ['3', 'Álvarez Gil, María José', '7,50', '10'],
];
const EXPECTED_DATA = {
  students: [
    { listNumber: 1, displayName: 'Muñoz Peña, Íñigo' },
    { listNumber: 3, displayName: 'Álvarez Gil, María José' },
  ],
  activities: [
    { title: 'Exposición', values: [0.5, 7.5] },
    { title: '1.10', values: [null, 10] },
  ],
};

const describeGrades = (...lines: string[]): ImportReport =>
  describeImport(encodeLines(...lines), 'grades');
const describeRoster = (...lines: string[]): ImportReport =>
  describeImport(encodeLines(...lines), 'roster');
const listNames = ({ students = [] }: ImportReport): string[] =>
  students.map(({ displayName }) => displayName);

describe('formats', () => {
  it.each(['xlsx', 'biff8', 'ods', 'xlml'] as const)('reads a workbook of type %s', (bookType) => {
    expect(describeImport(createWorkbook({ Notas: GRADE_ROWS }, bookType), 'grades')).toMatchObject(
      EXPECTED_DATA,
    );
  });

  it('decodes the entities of an HTML table', () => {
    const html =
      '<table><tr><th>Alumno</th><th>Control</th></tr><tr><td>Mu&ntilde;oz,&nbsp;&#193;lex</td><td>0,5</td></tr></table>';
    expect(describeGrades(html)).toMatchObject({
      students: [{ displayName: 'Muñoz, Álex' }],
      activities: [{ values: [0.5] }],
    });
  });

  it('reads the same data with any separator, encoding, header case, line ending and preamble', () => {
    const options = fc.record({
      delimiter: fc.constantFrom(';', ',', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      encoding: fc.constantFrom('utf8', 'latin1', 'utf16le'),
      hasByteOrderMark: fc.boolean(),
      isUpperCase: fc.boolean(),
      preamble: fc.constantFrom([], [''], ['Notas de 2º B, primer trimestre', ''], ['Alumnado']),
    });
    fc.assert(
      fc.property(
        options,
        ({ delimiter, newline, encoding, hasByteOrderMark, isUpperCase, preamble }) => {
          const lines = GRADE_ROWS.map((row, rowIndex) =>
            row
              .map((text, index) =>
                isUpperCase && rowIndex === 0 && index < 2 ? text.toUpperCase() : text,
              )
              .map((text) => (text.includes(delimiter) ? `"${text}"` : text))
              .join(delimiter),
          );
          const mark =
            encoding === 'utf16le' || (encoding === 'utf8' && hasByteOrderMark) ? '\ufeff' : '';
          const bytes = Buffer.from(mark + [...preamble, ...lines].join(newline), encoding);
          expect(describeImport(bytes, 'grades')).toMatchObject(EXPECTED_DATA);
        },
      ),
      { seed: 9, numRuns: 200 },
    );
  });

  it('reads a sheet that declares a huge empty range', () => {
    const sheet = { ...utils.aoa_to_sheet(GRADE_ROWS), '!ref': 'A1:H60000' };
    expect(describeImport(createWorkbook({ Notas: sheet }), 'grades')).toMatchObject(EXPECTED_DATA);
  });
});

describe('refusals', () => {
  function createEncryptedWorkbook(): Uint8Array {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptedPackage', [0]);
    return Uint8Array.from(CFB.write(container, { type: 'buffer' }));
  }
  function createOversizedArchive(): Uint8Array {
    const bytes = Buffer.from(createWorkbook({ Notas: GRADE_ROWS }));
    const unpackedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(2 ** 31, unpackedSizeOffset);
    return bytes;
  }
  const createNameLines = (count: number): string[] =>
    Array.from({ length: count }, (_, index) => `Gil, Ana ${index}`);

  it.each([
    ['pdf', () => encodeLines('%PDF-1.7')],
    ['encrypted', createEncryptedWorkbook],
    ['damaged', () => createWorkbook({ Notas: GRADE_ROWS }).slice(0, 900)],
    ['damaged', () => Uint8Array.from({ length: 4000 }, (_, index) => (index * 37) % 256)],
    ['empty', () => encodeLines(';;', '')],
    ['fileTooLarge', () => new Uint8Array(21 * 1024 * 1024)],
    ['fileTooLarge', createOversizedArchive],
    ['tooManyRows', () => encodeLines(...createNameLines(20_001))],
    ['rowLimitExceeded', () => encodeLines('Alumno', ...createNameLines(201))],
  ])('refuses with %s', (code, createBytes) => {
    expect(describeImport(createBytes(), 'roster')).toMatchObject({
      outcome: 'refused',
      flags: [{ code }],
    });
  });

  it('accepts exactly 200 students', () => {
    expect(describeRoster('Alumno', ...createNameLines(200)).students).toHaveLength(200);
  });
});

describe('students', () => {
  it('keeps the comma of a one-column list in the name', () => {
    expect(
      listNames(describeRoster('Apellidos y nombre', 'Gil Paz, Ana', 'Wei Lin', 'Ruiz, Leo')),
    ).toEqual(['Gil Paz, Ana', 'Wei Lin', 'Ruiz, Leo']);
  });

  it('asks about a list without a header, and keeps its first row', () => {
    expect(describeRoster('Gil, Ana', 'Ruiz, Leo')).toMatchObject({
      outcome: 'needsMapping',
      mapping: { headerRowNumber: null },
      students: { length: 2 },
    });
  });

  it('does not take the title above a list for a student', () => {
    expect(listNames(describeRoster('Listado de clase', 'Ana Gil', 'Leo Ruiz'))).toEqual([
      'Ana Gil',
      'Leo Ruiz',
    ]);
  });

  it('joins two surnames and the given name, and ignores those of the guardian', () => {
    const report = describeRoster(
      'Nombre Primer tutor;Nom;Primer Cognom;Segon Cognom',
      'Eva;Ana;Gil;Paz',
    );
    expect(listNames(report)).toEqual(['Gil Paz, Ana']);
  });

  it('does not take a street number for the list number', () => {
    expect(describeRoster('Alumno;Calle;Número', 'Gil, Ana;Mayor;39').students).toMatchObject([
      { listNumber: 1 },
    ]);
  });

  it('keeps a row without a list number in its position', () => {
    expect(listNames(describeRoster('Nº;Alumno', '1;Ana', ';Leo', '3;Noa'))).toEqual([
      'Ana',
      'Leo',
      'Noa',
    ]);
  });

  it('flags duplicates regardless of case and accents, but tells ñ from n', () => {
    const { flags } = describeRoster('Alumno', 'Peña, Raúl', 'Pena, Raúl', 'PEÑA, RAUL');
    expect(flags).toEqual([{ code: 'duplicateName', rows: [2, 4] }]);
  });

  it('filters by group, and flags only the withdrawn students of that group', () => {
    const bytes = encodeLines(
      'Alumno;Grupo;Estado',
      'Ana;1A;Baja',
      'Leo;1B;',
      'Noa;1b;Trasladada',
      'Eva;1A;',
    );
    expect(describeImport(bytes, 'roster', { filter: { Grupo: '1B' } })).toMatchObject({
      outcome: 'needsMapping',
      students: [{ listNumber: 1, displayName: 'Leo' }],
      flags: [{ code: 'withdrawnStudentSkipped', row: 4 }],
    });
  });
});

describe('grades', () => {
  it.each([
    ["8'5", 8.5, undefined],
    ['0', 0, undefined],
    ['-', null, undefined],
    ['10,5', null, 'outOfRange'],
    ['-1', null, 'outOfRange'],
    ['6,25', null, 'precisionExceeded'],
    ['n.p.', null, 'notPresented'],
    ['SB', null, 'qualitativeMark'],
    ['7/10', null, 'notNumeric'],
  ])('reads %s as %s with flag %s', (text, value, code) => {
    const { activities, flags } = describeGrades('Alumno;Examen', `Ana;${text}`, 'Leo;5');
    expect(activities?.[0]?.values[0]).toBe(value);
    expect(flags).toEqual(code ? [{ code, cell: 'B2' }] : []);
  });

  it('rescales by the Points row', () => {
    expect(describeGrades('Alumno;Ensayo', 'Points;100', 'Ana;8')).toMatchObject({
      outcome: 'needsMapping',
      activities: [{ values: [0.8] }],
    });
  });

  it('asks, and does not guess, when most numbers exceed 10', () => {
    expect(describeGrades('Alumno;Test', 'Ana;18', 'Leo;15')).toMatchObject({
      outcome: 'needsMapping',
      activities: [{ values: [null, null] }],
    });
  });

  it('imports neither personal data nor averages as activities', () => {
    const report = describeGrades(
      'Alumno;DNI;Contacto;Tutor legal 1;Comentario de texto;Media',
      'Ana;12345678Z;600111222;Eva;7;7',
    );
    expect(report.activities).toEqual([{ title: 'Comentario de texto', values: [7] }]);
  });
});

describe('rubrics', () => {
  it('reads scores from the labels, with codes, weights and empty descriptors', () => {
    expect(describeImport(createRubricCsv(), 'rubric')).toMatchObject({
      rubric: {
        levels: [{ label: 'Excelente', score: 10 }, { score: 7.5 }, { score: 4 }],
        rows: [{ title: 'Planteamiento', criterionCode: '1.1', weight: 60 }, { weight: 40 }],
      },
      flags: [{ code: 'emptyDescriptor', cell: 'E3' }],
    });
  });

  it('reads weights that total 1 as percentages', () => {
    const bytes = encodeLines(
      'Aspecto;Alto (2);Bajo (1);Peso',
      'Voz;Se oye.;No se oye.;0,35',
      'Ritmo;Fluido.;Lento.;0,65',
    );
    expect(describeImport(bytes, 'rubric').rubric).toMatchObject({
      rows: [{ weight: 35 }, { weight: 65 }],
    });
  });

  it('leaves out a total row and a column of remarks', () => {
    const bytes = encodeLines(
      'Aspecto;Alto (2);Bajo (1);Observaciones',
      'Voz;Se oye.;No se oye.;Repasar',
      'Total;;;',
    );
    expect(describeImport(bytes, 'rubric').rubric).toMatchObject({
      levels: { length: 2 },
      rows: { length: 1 },
    });
  });

  it('reads scores from the row below the labels', () => {
    expect(
      describeImport(encodeLines(';Alto;Bajo', ';4;1', 'Voz;Se oye.;No se oye.'), 'rubric').rubric,
    ).toMatchObject({
      levels: [{ score: 4 }, { score: 1 }],
      rows: [{ title: 'Voz', weight: null }],
    });
  });
});
