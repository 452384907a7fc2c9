import { i18n } from '@/core/i18n';
import { listActivities } from '@/domains/gradebook/activities';
import { getGrade, updateGrades } from '@/domains/gradebook/grades';
import { listStudents } from '@/domains/gradebook/students';
import { createTestServices, type TestServices } from '@/test/createTestServices';
import { createFakeCriteriaAssets } from '@/test/fakes/curriculum/criteriaAssets';
import { createGradebookFixture, type GradebookFixture } from '@/test/fixtures/gradebook';
import { createRubricCsv, encodeLines } from '@/test/fixtures/spreadsheets';

import { createGroupFile } from './exportFiles';
import { buildGradesSheet, buildRubricSheet } from './exportSheets';
import { extractRubric } from './extractRubric';
import { extractTable } from './extractTable';
import { applyImport, countChanges, planImport, type ImportPlan } from './importPlan';
import { createRubricContent } from './importRubric';
import type { MatchAnswers } from './matchStudents';
import { proposeMapping } from './proposeMapping';
import { readWorkbook } from './readWorkbook';
import { writeXlsx, type ExportFormat } from './writeWorkbook';
import { loadXlsx } from './xlsx';

const { read, utils } = loadXlsx();
const NO_CHANGES = { students: 0, activities: 0, grades: 0 };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await i18n.changeLanguage('en');
});

function createGroup(...names: string[]): GradebookFixture {
  return createGradebookFixture(services.database, names);
}

function createPlan(
  group: GradebookFixture,
  bytes: Uint8Array,
  answers: MatchAnswers = {},
  shouldRound = false,
): ImportPlan {
  const [sheet] = readWorkbook(bytes);
  const table = extractTable(sheet, { ...proposeMapping(sheet, 'grades', 1, []), shouldRound });
  return planImport(group.load(), table, answers, '2026-10-15');
}

function listMatchedNames({ matches }: ImportPlan): (string | null | undefined)[] {
  return matches.map(({ student }) => student && `${student.listNumber} ${student.displayName}`);
}

it('ticks the submissions that receive a grade', () => {
  const group = createGroup('Gil, Ana');
  const activityId = group.addActivity([], { title: 'Essay', type: 'submission' });
  applyImport(services.database, createPlan(group, encodeLines('Alumno;Essay', 'Ana Gil;7')));
  expect(getGrade(services.database, { activityId, studentId: group.studentId })).toMatchObject({
    valueTenths: 70,
    isSubmitted: true,
  });
});

describe('matching', () => {
  it.each(['MARTA ALONSO RUIZ', 'alonso  ruíz ,marta', 'Alonso Ruiz Marta'])(
    'recognises %s',
    (name) => {
      const plan = createPlan(
        createGroup('Alonso Ruiz, Marta'),
        encodeLines('Alumno;Test', `${name};7`),
      );
      expect(listMatchedNames(plan)).toEqual(['1 Alonso Ruiz, Marta']);
    },
  );

  it.each([
    ['two students have the name', ['Gil, Ana', 'Gil, Ana']],
    ['the name lacks a surname', ['Gil Paz, Ana']],
  ])('asks when %s', (_, names) => {
    expect(
      listMatchedNames(createPlan(createGroup(...names), encodeLines('Alumno;Test', 'Ana Gil;7'))),
    ).toEqual([undefined]);
  });

  it('uses the answer to an ambiguous match', () => {
    const group = createGroup('Gil, Ana', 'Gil, Ana');
    const plan = createPlan(group, encodeLines('Alumno;Test', 'Ana Gil;7'), {
      2: group.studentIds[1] ?? '',
    });
    expect(listMatchedNames(plan)).toEqual(['2 Gil, Ana']);
  });
});

describe('applyImport', () => {
  it('changes nothing the second time, even with duplicate names', () => {
    const group = createGroup();
    const bytes = encodeLines(
      'Alumno;Test;Test',
      'Gil, Ana;7;NP',
      'Gil, Ana;8;2',
      'Peña, Leo;;3',
      'Pena, Leo;1;',
    );
    applyImport(services.database, createPlan(group, bytes));
    const plan = createPlan(group, bytes);
    expect(countChanges(plan)).toEqual(NO_CHANGES);
    expect(listMatchedNames(plan)).toEqual([
      '1 Gil, Ana',
      '2 Gil, Ana',
      '3 Peña, Leo',
      '4 Pena, Leo',
    ]);
  });

  it('lists each grade that it would overwrite, and erases none for an empty cell', () => {
    const group = createGroup('Ana', 'Leo');
    group.addActivity([50, 60]);
    expect(createPlan(group, encodeLines('Alumno;exam', 'Ana;NP', 'Leo;')).grades).toMatchObject([
      { previous: { valueTenths: 50 }, grade: { valueTenths: null, status: 'notPresented' } },
    ]);
  });

  it('rounds half up when asked to', () => {
    const plan = createPlan(createGroup('Ana'), encodeLines('Alumno;Test', 'Ana;4,35'), {}, true);
    expect(plan.grades).toMatchObject([{ grade: { valueTenths: 44 } }]);
  });

  it('numbers a new student after the list when the number in the file is taken', () => {
    const group = createGroup('Ana', 'Leo');
    applyImport(services.database, createPlan(group, encodeLines('Nº;Alumno', '1;Noa')));
    expect(listStudents(services.database, group.groupId).at(-1)).toMatchObject({
      displayName: 'Noa',
      listNumber: 3,
    });
  });

  it('undoes students, activities and grades', () => {
    const group = createGroup('Ana');
    group.addActivity([50]);
    const sheetBefore = buildGradesSheet(group.load());
    const undoImport = applyImport(
      services.database,
      createPlan(group, encodeLines('Alumno;Exam;Test', 'Ana;9;8', 'Leo;7;6')),
    );
    undoImport();
    expect(buildGradesSheet(group.load())).toEqual(sheetBefore);
  });

  it('writes nothing when storage is full', () => {
    const group = createGroup('Ana');
    const activityId = group.addActivity([50]);
    const plan = createPlan(group, encodeLines('Alumno;Exam;Test', 'Ana;9;8'));
    services.storageSpace.isFull = true;
    expect(() => applyImport(services.database, plan)).toThrow();
    expect(listActivities(services.database, group.groupId)).toHaveLength(1);
    expect(
      getGrade(services.database, { activityId, studentId: group.studentId }).valueTenths,
    ).toBe(50);
  });
});

it('takes each activity’s term from the upper row of the header', () => {
  const group = createGroup('Ana');
  const [sheet] = readWorkbook(
    encodeLines('Alumno;2ª evaluación;;3ª evaluación', ';Examen;Cuaderno;Examen', 'Ana;7;8;9'),
  );
  const table = extractTable(sheet, proposeMapping(sheet, 'grades', 2, []));
  expect(
    planImport(group.load(), table, {}, '2026-10-15').targets.map(({ termId }) => termId),
  ).toEqual([group.termIds[1], group.termIds[1], group.termIds[2]]);
});

describe('export', () => {
  function createGradedGroup(): GradebookFixture {
    const group = createGroup('Muñoz, Íñigo', '=Ana+1');
    group.addActivity([5, 100], {
      title: 'Cuaderno',
      type: 'dailyWork',
      criterionIds: ['es-md:eso-2:matematicas:1.1'],
    });
    group.addActivity([0, null], {
      title: 'Cuaderno',
      type: 'project',
      termId: group.termIds[1],
      guidanceOnly: true,
    });
    const activityId = group.addActivity([], {
      title: '@Total; "final"',
      termId: group.termIds[2],
    });
    updateGrades(services.database, [
      { activityId, studentId: group.studentId, status: 'notPresented' },
      { activityId, studentId: group.studentIds[1] ?? '', status: 'exempt' },
    ]);
    return group;
  }

  async function exportGroup(
    { groupId }: GradebookFixture,
    format: ExportFormat,
  ): Promise<Uint8Array> {
    const uri = await createGroupFile(
      { ...services, criteriaAssets: createFakeCriteriaAssets() },
      groupId,
      format,
    );
    return services.files.readBytes(uri);
  }

  it.each([
    ['xlsx', 'en'],
    ['xlsx', 'es'],
    ['csv', 'en'],
    ['csv', 'es'],
  ] as const)('imports a %s file in language %s back unchanged', async (format, language) => {
    await i18n.changeLanguage(language);
    const group = createGradedGroup();
    const bytes = await exportGroup(group, format);
    const emptyGroup = createGroup();
    applyImport(services.database, createPlan(emptyGroup, bytes));
    expect(buildGradesSheet(emptyGroup.load())).toEqual(buildGradesSheet(group.load()));
    expect(countChanges(createPlan(group, bytes))).toEqual(NO_CHANGES);
  });

  it.each(['Examen (sobre 20)', 'Clase', 'Estado', 'Faltas'])(
    'imports an activity titled %s back unchanged',
    async (title) => {
      const group = createGroup('Ana', 'Leo');
      group.addActivity([80, 50], { title });
      const emptyGroup = createGroup();
      applyImport(services.database, createPlan(emptyGroup, await exportGroup(group, 'csv')));
      expect(buildGradesSheet(emptyGroup.load())).toEqual(buildGradesSheet(group.load()));
    },
  );

  it('writes CSV with a byte order mark, semicolons, decimal commas and no formula', async () => {
    const text = Buffer.from(await exportGroup(createGradedGroup(), 'csv')).toString();
    expect(text).toMatch(/^\ufeffNo\.;Student;/);
    expect(text).toContain('\r\n1;Muñoz, Íñigo;0,5;');
    expect(text).toContain(`\r\n2;"'=Ana+1";10;`);
  });

  it('writes numbers as numbers and formula-like names as text', async () => {
    const { Grades: sheet } = read(await exportGroup(createGradedGroup(), 'xlsx')).Sheets;
    expect(sheet?.C4).toMatchObject({ t: 'n', v: 0.5 });
    expect(sheet?.B5).toMatchObject({ t: 's', v: '=Ana+1' });
  });

  it('writes the grades by criterion and by competence', async () => {
    const workbook = read(await exportGroup(createGradedGroup(), 'xlsx'));
    expect(workbook.SheetNames).toEqual(['Grades', 'Averages', 'Criteria', 'Competences']);
    expect(utils.sheet_to_json(workbook.Sheets.Criteria ?? {}).at(-1)).toMatchObject({ '1.1': 10 });
  });

  it('imports an exported rubric back unchanged', () => {
    const importRubric = (bytes: Uint8Array) =>
      createRubricContent('Problemas', extractRubric(readWorkbook(bytes)[0], 1), []);
    const rubric = importRubric(createRubricCsv());
    expect(importRubric(writeXlsx([buildRubricSheet(services.database, rubric)]))).toEqual(rubric);
  });
});
