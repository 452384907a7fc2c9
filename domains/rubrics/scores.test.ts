import { demoGroupIds, demoTermIds } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { createActivity, getActivity, updateActivity } from '@/domains/gradebook/activities';
import { getGrade, updateGrades } from '@/domains/gradebook/grades';
import { addStudents, listActiveStudents } from '@/domains/gradebook/students';
import { createTestServices } from '@/test/createTestServices';

import { rubricFormSchema, toFormValues, type RubricDraft } from './form';
import { buildBlankRubricDocument, buildScoredRubricDocument } from './printDocument';
import { createRubric, getRubric, listRubricCriterionIds, listRubrics } from './repository';
import { reviseRubric } from './revision';
import { listSelections, selectLevel } from './scores';

const groupId = demoGroupIds.eso2B;

async function setUpScoring() {
  const services = await createTestServices();
  await seedSchool(services);
  const { database } = services;
  const rubricId = createRubric(database, {
    title: 'Poster <b>&"',
    levels: [
      { label: 'High', score: 4 },
      { label: 'Low', score: 2 },
    ],
    rows: [
      {
        title: 'Content',
        weight: null,
        criterionId: 'first',
        descriptors: ['Complete', 'Partial'],
      },
      { title: 'Layout', weight: null, criterionId: null, descriptors: ['Tidy', 'Untidy'] },
    ],
  });
  const rubric = getRubric(database, rubricId);
  if (!rubric) throw new Error('createRubric stored no rubric');
  const addActivity = () =>
    createActivity(database, {
      groupId,
      termId: demoTermIds[0],
      title: 'Poster',
      type: 'project',
      date: '2026-11-02',
      rubricId,
    });
  const [studentId = ''] = addStudents(database, groupId, ['Ana Gil', 'Luis Sanz']);
  const address = { activityId: addActivity(), studentId };
  return {
    database,
    rubric,
    address,
    addActivity,
    draft: rubricFormSchema.parse(toFormValues(rubric)),
    scoreRows: (...levelIndexes: (number | null)[]) =>
      levelIndexes.map((levelIndex, rowIndex) =>
        selectLevel(database, rubric, address, rowIndex, levelIndex),
      ),
    getTenths: () => getGrade(database, address).valueTenths,
  };
}

function tripleFirstWeight(draft: RubricDraft): RubricDraft {
  return {
    ...draft,
    rows: draft.rows.map((row, index) =>
      index === 0 ? { ...row, weight: 3, criterionId: 'second' } : row,
    ),
  };
}

describe('selectLevel', () => {
  it('ticks a submission once it has a grade', async () => {
    const { database, address, scoreRows } = await setUpScoring();
    updateActivity(database, address.activityId, { type: 'submission' });
    scoreRows(0, 1);
    expect(getGrade(database, address).isSubmitted).toBe(true);
  });

  it('stores the selections, and the grade once every row has a level', async () => {
    const { database, rubric, address, scoreRows, getTenths } = await setUpScoring();
    scoreRows(0);
    expect(getTenths()).toBeNull();
    scoreRows(0, 1);
    expect(getTenths()).toBe(75);
    expect(listSelections(database, address.activityId, rubric.id)).toEqual({
      [address.studentId]: [0, 1],
    });
  });

  it('clears the grade that the rubric set when a row is cleared', async () => {
    const { scoreRows, getTenths } = await setUpScoring();
    scoreRows(0, 1);
    scoreRows(null);
    expect(getTenths()).toBeNull();
  });

  it('keeps a typed grade while the rubric is incomplete', async () => {
    const { database, address, scoreRows, getTenths } = await setUpScoring();
    updateGrades(database, [{ ...address, valueTenths: 62 }]);
    scoreRows(0);
    expect(getTenths()).toBe(62);
  });

  it('undoes the selection together with the grade', async () => {
    const { database, rubric, address, scoreRows, getTenths } = await setUpScoring();
    updateGrades(database, [{ ...address, valueTenths: 62 }]);
    scoreRows(0, 1).at(-1)?.();
    expect(getTenths()).toBe(62);
    expect(listSelections(database, address.activityId, rubric.id)[address.studentId]).toEqual([
      0,
      null,
    ]);
  });
});

describe('reviseRubric', () => {
  it('updates a rubric without scores under the same id', async () => {
    const { database, rubric, draft } = await setUpScoring();
    reviseRubric(database, rubric, { ...draft, title: 'Mural' }, 'keep');
    expect(listRubrics(database)).toMatchObject([{ id: rubric.id, title: 'Mural' }]);
  });

  it('keeps the grade and the criteria of a scored activity under the keep policy', async () => {
    const { database, rubric, address, draft, scoreRows, getTenths } = await setUpScoring();
    scoreRows(0, 1);
    reviseRubric(database, rubric, tripleFirstWeight(draft), 'keep');
    expect(getTenths()).toBe(75);
    expect(
      listRubricCriterionIds(database)[getActivity(database, address.activityId)?.rubricId ?? ''],
    ).toEqual(['first']);
  });

  it('moves an unscored activity to the new version, which replaces the old one in the list', async () => {
    const { database, rubric, draft, scoreRows, addActivity } = await setUpScoring();
    scoreRows(0, 1);
    const unscoredId = addActivity();
    const { rubricId } = reviseRubric(database, rubric, tripleFirstWeight(draft), 'keep');
    expect(getActivity(database, unscoredId)?.rubricId).toBe(rubricId);
    expect(listRubrics(database).map(({ id }) => id)).toEqual([rubricId]);
  });

  it('recalculates and counts grades under the recalculate policy', async () => {
    const { database, rubric, draft, scoreRows, getTenths } = await setUpScoring();
    scoreRows(0, 1);
    expect(
      reviseRubric(database, rubric, tripleFirstWeight(draft), 'recalculate').changedGradeCount,
    ).toBe(1);
    expect(getTenths()).toBe(88);
  });

  it('restores the grades and the version when a recalculation is undone', async () => {
    const { database, rubric, address, draft, scoreRows, getTenths } = await setUpScoring();
    scoreRows(0, 1);
    reviseRubric(database, rubric, tripleFirstWeight(draft), 'recalculate').undo();
    expect(getTenths()).toBe(75);
    expect(getActivity(database, address.activityId)?.rubricId).toBe(rubric.id);
    expect(listRubrics(database).map(({ id }) => id)).toEqual([rubric.id]);
  });

  it('never recalculates a typed grade', async () => {
    const { database, rubric, address, draft, scoreRows, getTenths } = await setUpScoring();
    scoreRows(0, 1);
    updateGrades(database, [{ ...address, valueTenths: 62 }]);
    reviseRubric(database, rubric, tripleFirstWeight(draft), 'recalculate');
    expect(getTenths()).toBe(62);
  });

  it('keeps each selection with its row after the rows are reordered', async () => {
    const { database, rubric, address, draft, scoreRows } = await setUpScoring();
    scoreRows(0, 1);
    const { rubricId } = reviseRubric(
      database,
      rubric,
      { ...draft, rows: [...draft.rows].reverse() },
      'recalculate',
    );
    expect(listSelections(database, address.activityId, rubricId)[address.studentId]).toEqual([
      1, 0,
    ]);
  });

  it('keeps the grade of a student whose selected level was removed', async () => {
    const { database, rubric, draft, scoreRows, getTenths } = await setUpScoring();
    scoreRows(0, 1);
    reviseRubric(database, rubric, { ...draft, levels: draft.levels.slice(0, 1) }, 'recalculate');
    expect(getTenths()).toBe(75);
  });
});

describe('print documents', () => {
  it('escapes the title', async () => {
    const { database, rubric } = await setUpScoring();
    expect(buildBlankRubricDocument(database, rubric).body.markup).toContain(
      'Poster &#60;b&#62;&#38;&#34;',
    );
  });

  it('marks the selected cells of one student and names no classmate', async () => {
    const { database, rubric, address, scoreRows } = await setUpScoring();
    scoreRows(0, 1);
    const activity = getActivity(database, address.activityId);
    const markup =
      activity &&
      buildScoredRubricDocument(
        database,
        rubric,
        activity,
        listActiveStudents(database, groupId).slice(0, 1),
      ).body.markup;
    expect(markup?.match(/(?<=✓<\/span>)\w+/g)).toEqual(['Complete', 'Untidy']);
    expect(markup?.match(/Ana Gil|Luis Sanz/g)).toEqual(['Ana Gil']);
  });
});
