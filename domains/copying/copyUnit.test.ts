import { addStrokes } from '@/domains/ink/repository';
import { deleteNotebook } from '@/domains/notebooks/repository';
import { getUnit } from '@/domains/units/queries';
import { deleteUnit, updateMaterial } from '@/domains/units/repository';
import {
  countStrokes,
  createFilledUnitFixture,
  describeContents,
  findMaterial,
  getSurfaceIds,
  RED_LINE,
} from '@/test/fixtures/units';

import { copyUnit } from './copyUnit';

async function createCopy(includesAnnotations = true) {
  const fixture = await createFilledUnitFixture();
  const { database, unitId, sameLevelGroup } = fixture;
  return {
    ...fixture,
    copyId: await copyUnit(database, unitId, sameLevelGroup, { includesAnnotations }),
  };
}

describe('copyUnit', () => {
  it('copies every material in order', async () => {
    const { services, unitId, copyId } = await createCopy();
    expect(describeContents(services, copyId)).toEqual(describeContents(services, unitId));
  });

  it.each([
    [true, { pdf: 1, notebook: 1 }],
    [false, { pdf: 0, notebook: 1 }],
  ])('with includesAnnotations %s copies the strokes %j', async (includesAnnotations, expected) => {
    const { database, copyId } = await createCopy(includesAnnotations);
    expect(countStrokes(database, copyId)).toEqual(expected);
  });

  it('keeps the criteria in a group of the same level', async () => {
    const { database, copyId } = await createCopy();
    expect(getUnit(database, copyId)?.criterionIds).toEqual(['criterion-1']);
  });

  it('drops the criteria in a group of another level', async () => {
    const { database, unitId, otherLevelGroup } = await createFilledUnitFixture();
    const copyId = await copyUnit(database, unitId, otherLevelGroup, {
      includesAnnotations: false,
    });
    expect(getUnit(database, copyId)?.criterionIds).toEqual([]);
  });

  it('leaves the source unchanged when the copy is edited', async () => {
    const { services, database, unitId, copyId } = await createCopy();
    const expectedContents = describeContents(services, unitId);

    updateMaterial(database, findMaterial(database, copyId, 'note').id, { body: 'Changed' });
    for (const id of Object.values(getSurfaceIds(database, copyId)))
      addStrokes(database, id, [RED_LINE]);

    expect(describeContents(services, unitId)).toEqual(expectedContents);
    expect(countStrokes(database, unitId)).toEqual({ pdf: 1, notebook: 1 });
  });

  it('leaves the copy unchanged when the source and its notebook are deleted', async () => {
    const { services, database, unitId, copyId } = await createCopy();
    const expectedContents = describeContents(services, copyId);

    deleteNotebook(database, findMaterial(database, unitId, 'notebook').notebookId!);
    deleteUnit(database, unitId);

    expect(describeContents(services, copyId)).toEqual(expectedContents);
  });
});
