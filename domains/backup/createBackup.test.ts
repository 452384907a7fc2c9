import { tasks } from '@/domains/planner/schema';
import { createTask } from '@/domains/planner/tasks';
import { purgeRecord } from '@/domains/trash/purge';
import { createSyncDevice, dumpRecords } from '@/test/createSyncDevice';

import { createBackup } from './createBackup';
import { openBackup } from './openBackup';
import { restoreBackup } from './restoreBackup';

it('writes a restorable backup when a row is purged after its table was written', async () => {
  const tablet = await createSyncDevice();
  const newTablet = await createSyncDevice();
  createTask(tablet.database, { title: 'Kept' });
  const taskId = createTask(tablet.database, { title: 'Purged' });
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => purgeRecord(tablet.database, tasks, taskId));

  const uri = await createBackup(tablet, { onProgress });

  await newTablet.files.writeBytes(uri, await tablet.files.readBytes(uri));
  await restoreBackup(newTablet, await openBackup(newTablet, uri), 'keepNewer');
  expect(dumpRecords(newTablet)).toEqual(dumpRecords(tablet));
});
