import { deleteNotebook, restoreNotebook, updateNotebook } from '@/domains/notebooks/repository';
import { getNotebook } from '@/domains/notebooks/queries';
import { createFilledUnitFixture, createUnitFixture, findMaterial } from '@/test/fixtures/units';

import { listAnnotations } from './annotations';
import { getMaterial, listMaterials, listUnits } from './queries';
import * as repository from './repository';

describe('units and materials', () => {
  it('moves a material to toIndex', async () => {
    const { database, unitId } = await createUnitFixture();
    for (const title of ['A', 'B', 'C'])
      repository.addNoteMaterial(database, unitId, { title, body: '' });

    repository.reorderMaterial(database, findMaterial(database, unitId, 'note'), 2);

    expect(listMaterials(database, unitId).map(({ title }) => title)).toEqual(['B', 'C', 'A']);
  });

  it('moves a unit to toIndex', async () => {
    const { database, group } = await createUnitFixture();
    repository.createUnit(database, { groupId: group.id, title: 'Fractions' });

    repository.reorderUnit(database, listUnits(database, group.id)[1]!, 0);

    expect(listUnits(database, group.id).map(({ title }) => title)).toEqual([
      'Fractions',
      'Equations',
    ]);
  });

  it('restores a deleted material at its index', async () => {
    const { database, unitId } = await createFilledUnitFixture();
    const { id } = findMaterial(database, unitId, 'slides');

    repository.deleteMaterial(database, id);
    repository.restoreMaterial(database, id);

    expect(listMaterials(database, unitId)[1]?.id).toBe(id);
  });

  it('hides the materials of a deleted unit', async () => {
    const { database, unitId } = await createFilledUnitFixture();
    const { id } = findMaterial(database, unitId, 'pdf');

    repository.deleteUnit(database, unitId);

    expect(getMaterial(database, id)).toBeNull();
  });

  it('keeps the annotations of a material moved to another unit', async () => {
    const { database, unitId, group } = await createFilledUnitFixture();
    const otherUnitId = repository.createUnit(database, { groupId: group.id, title: 'Review' });

    repository.moveMaterialToUnit(database, findMaterial(database, unitId, 'pdf').id, otherUnitId);

    expect(listAnnotations(database, findMaterial(database, otherUnitId, 'pdf').id)).toHaveLength(
      1,
    );
  });
});

describe('a notebook material', () => {
  it('is hidden only while its notebook is deleted', async () => {
    const { database, unitId } = await createFilledUnitFixture();
    const { id, notebookId } = findMaterial(database, unitId, 'notebook');

    deleteNotebook(database, notebookId!);
    expect(getMaterial(database, id)).toBeNull();
    restoreNotebook(database, notebookId!);
    expect(getMaterial(database, id)).not.toBeNull();
  });

  it('takes the current title of its notebook', async () => {
    const { database, unitId } = await createFilledUnitFixture();

    updateNotebook(database, findMaterial(database, unitId, 'notebook').notebookId!, {
      title: 'Algebra',
    });

    expect(findMaterial(database, unitId, 'notebook').title).toBe('Algebra');
  });

  it('leaves its notebook in the library when deleted', async () => {
    const { database, unitId } = await createFilledUnitFixture();
    const { id, notebookId } = findMaterial(database, unitId, 'notebook');

    repository.deleteMaterial(database, id);

    expect(getNotebook(database, notebookId!)).not.toBeNull();
  });
});
