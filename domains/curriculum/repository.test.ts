import { demoGroupIds } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import type { Database } from '@/core/db/database';
import { setRegion, type Region } from '@/domains/school/region';
import { createTestServices } from '@/test/createTestServices';
import { createFakeCriteriaAssets } from '@/test/fakes/curriculum/criteriaAssets';
import { inventedCatalogues } from '@/test/fakes/curriculum/inventedCatalogues';

import { loadCatalogues } from './loadCatalogue';
import {
  getGroupCurriculum,
  listCriteria,
  listGroupCriteria,
  listLoadedCatalogues,
  setGroupCurriculum,
} from './repository';

const { eso2B, eso4C } = demoGroupIds;
const LINKED_ID = 'es-md:eso-2:matematicas:1.2';

let database: Database;

function loadScopes(scopes: Region[], catalogues = inventedCatalogues): Promise<void> {
  return loadCatalogues({ database, criteriaAssets: createFakeCriteriaAssets(catalogues) }, scopes);
}

beforeEach(async () => {
  const services = await createTestServices();
  database = services.database;
  await seedSchool(services);
  await loadScopes(['es-md', 'es']);
});

it('loads only the requested scopes', () => {
  expect(listLoadedCatalogues(database).map(({ scope }) => scope)).toEqual(['es', 'es-md']);
});

it('does not write an unchanged catalogue again', async () => {
  const onCommit = jest.fn();
  database.subscribe(onCommit);
  await loadScopes(['es-md']);
  expect(onCommit).not.toHaveBeenCalled();
});

it('matches a group to the regional subject of its name and level', () => {
  expect(getGroupCurriculum(database, eso2B).block?.id).toBe('es-md:eso-2:matematicas');
});

it('offers a national subject only where the region lacks it', () => {
  expect(getGroupCurriculum(database, eso2B).blocks.map(({ id }) => id)).toEqual([
    'es-md:eso-2:fisica-y-quimica',
    'es-md:eso-2:matematicas',
    'es:eso-1-2-3:musica',
  ]);
});

it('prefers the chosen subject to the match', () => {
  setGroupCurriculum(database, eso4C, 'es-md:eso-4:matematicas-b');
  expect(getGroupCurriculum(database, eso4C).block?.name).toBe('Matemáticas B');
});

it('matches again when the chosen subject belongs to the previous region', () => {
  setGroupCurriculum(database, eso4C, 'es-md:eso-4:matematicas-b');
  setRegion(database, 'es');
  expect(getGroupCurriculum(database, eso4C).block?.id).toBe('es:eso-4:matematicas-a');
});

it('resolves a link after the region changes', async () => {
  setRegion(database, 'es-an');
  await loadScopes(['es-an']);
  expect(listCriteria(database, [LINKED_ID])).toMatchObject([
    { code: '1.2', block: { scope: 'es-md' } },
  ]);
});

it('resolves, but no longer offers, a criterion that an update withdrew', async () => {
  const updatedCatalogues = inventedCatalogues.map((catalogue) => ({
    ...catalogue,
    criteria: catalogue.criteria.filter(({ id }) => id !== LINKED_ID),
  }));
  await loadScopes(['es-md'], updatedCatalogues);
  expect(listCriteria(database, [LINKED_ID])[0]?.text).toContain('estrategia');
  expect(listGroupCriteria(database, eso2B).map(({ code }) => code)).toEqual([
    '1.1',
    '1.3',
    '2.1',
    '2.2',
    '3.1',
    '3.2',
  ]);
});

it('keeps the code of a link that no catalogue resolves', () => {
  expect(listCriteria(database, ['es-ga:eso-1:musica:CA1.2~2'])).toMatchObject([
    { code: 'CA1.2', text: '' },
  ]);
});
