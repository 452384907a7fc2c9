import { listPendingTasks } from '@/domains/planner/tasks';
import { listMaterials } from '@/domains/units/queries';
import { createUnit } from '@/domains/units/repository';
import { createToolFixture } from '@/test/fixtures/classTools';

import { convertIdeaToNote, convertIdeaToTask, createIdea, listIdeas } from './ideas';

it('rejects an empty idea', async () => {
  const { database } = await createToolFixture();
  expect(() => createIdea(database, '  ')).toThrow('Fill in this field.');
});

it('moves an idea to the tasks', async () => {
  const { database } = await createToolFixture();
  createIdea(database, 'Escape room\nwith equations');

  convertIdeaToTask(database, listIdeas(database)[0]);

  expect(listPendingTasks(database)).toMatchObject([{ title: 'Escape room with equations' }]);
  expect(listIdeas(database)).toEqual([]);
});

it('keeps an idea that is too long for a task title', async () => {
  const { database } = await createToolFixture();
  createIdea(database, 'word '.repeat(100));

  convertIdeaToTask(database, listIdeas(database)[0]);

  expect(listIdeas(database)).toHaveLength(1);
});

it('moves an idea to a unit note titled with its first line', async () => {
  const { database, groupId } = await createToolFixture();
  const unitId = createUnit(database, { groupId, title: 'Acids' });
  createIdea(database, 'Red cabbage\nAsk for vinegar');

  convertIdeaToNote(database, listIdeas(database)[0], unitId);

  expect(listMaterials(database, unitId)).toMatchObject([
    { kind: 'note', title: 'Red cabbage', body: 'Red cabbage\nAsk for vinegar' },
  ]);
});
