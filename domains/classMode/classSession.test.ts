import { demoGroupIds } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { createExtraClass, updateLesson } from '@/domains/planner/lessons';
import { getOccurrence } from '@/domains/planner/occurrences';
import { listMaterials } from '@/domains/units/queries';
import { addNoteMaterial, createUnit, deleteMaterial } from '@/domains/units/repository';
import { createTestServices } from '@/test/createTestServices';

import { endClass, getRunningClass, saveClassPosition, startClass } from './classSession';
import { getClassContent } from './position';

const groupId = demoGroupIds.eso2B;
const TODAY = '2027-01-19';

let database;
let unitId;
let materials;
let lessonId;

function createLesson(date, lessonUnitId) {
  const id = createExtraClass(database, {
    groupId,
    date,
    startTime: '10:20',
    endTime: '11:15',
    room: '',
  });
  updateLesson(database, id, { unitId: lessonUnitId });
  return id;
}

beforeEach(async () => {
  const services = await createTestServices();
  await seedSchool(services);
  database = services.database;
  unitId = createUnit(database, { groupId, title: 'Equations' });
  for (const title of ['First', 'Second', 'Third'])
    addNoteMaterial(database, unitId, { title, body: '' });
  materials = listMaterials(database, unitId);
  lessonId = createLesson(TODAY, unitId);
  startClass(database, lessonId);
});

const createPosition = (materialIndex, pageIndex) => ({
  material: materials[materialIndex],
  pageIndex,
});

it('moves a started lesson to inProgress', () => {
  expect(getRunningClass(database, TODAY)).toMatchObject({ key: lessonId, status: 'inProgress' });
});

it('saves the status, the position and the note at End', () => {
  endClass(database, lessonId, createPosition(1, 3), ' Exercise 4 ');
  expect(getOccurrence(database, lessonId).progress).toMatchObject({
    status: 'done',
    resumeMaterialId: materials[1].id,
    resumePage: 4,
    note: 'Exercise 4',
  });
});

it('resumes a done lesson at its saved position', () => {
  endClass(database, lessonId, createPosition(1, 3), '');
  startClass(database, lessonId);
  expect(getClassContent(database, lessonId).position).toMatchObject(createPosition(1, 3));
});

it('offers the position of an unended class to the next lesson', () => {
  saveClassPosition(database, lessonId, createPosition(1, 3));
  expect(getClassContent(database, createLesson('2027-01-20', unitId))).toMatchObject({
    position: createPosition(0, 0),
    previousPosition: createPosition(1, 3),
  });
});

it('lists a material continued in a lesson without a unit', () => {
  const nextLessonId = createLesson('2027-01-20', null);
  saveClassPosition(database, nextLessonId, createPosition(1, 3));
  expect(getClassContent(database, nextLessonId).materials).toMatchObject([materials[1]]);
});

it.each([
  [1, 2],
  [2, 1],
])('falls back from deleted material %i to material %i', (deletedIndex, expectedIndex) => {
  saveClassPosition(database, lessonId, createPosition(deletedIndex, 3));
  deleteMaterial(database, materials[deletedIndex].id);
  expect(getClassContent(database, lessonId).position).toMatchObject(
    createPosition(expectedIndex, 0),
  );
});

it('ends an unended class when another one starts', () => {
  startClass(database, createLesson('2027-01-20', unitId));
  expect(getOccurrence(database, lessonId).status).toBe('done');
});

it('reports no running class on the day after it started', () => {
  expect(getRunningClass(database, '2027-01-20')).toBeNull();
});
