import { createToolFixture, insertTaughtGroup } from '@/test/fixtures/classTools';

import { addMarbles, getJar } from './jar';

it('keeps a separate jar for each group', async () => {
  const { database, groupId } = await createToolFixture();
  const otherGroupId = insertTaughtGroup(database);

  addMarbles(database, groupId, 3);

  expect(getJar(database, groupId).marbleCount).toBe(3);
  expect(getJar(database, otherGroupId).marbleCount).toBe(0);
});
