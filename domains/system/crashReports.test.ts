import { createToolFixture } from '@/test/fixtures/classTools';

import {
  crashReportsPreference,
  describeError,
  listCrashReports,
  startCrashLog,
} from './crashReports';

it('keeps nothing by default', async () => {
  const { services, database } = await createToolFixture();
  startCrashLog(services);
  services.runtime.emitUncaughtError(new Error('failure'));
  expect(listCrashReports(database)).toEqual([]);
});

it('keeps the latest 20 errors when turned on', async () => {
  const { services, database } = await createToolFixture();
  startCrashLog(services);
  await services.preferences.set(crashReportsPreference, true);
  for (let index = 0; index < 25; index++) services.runtime.emitUncaughtError(new Error('failure'));
  expect(listCrashReports(database)).toHaveLength(20);
});

it('keeps only the type and the frames of a Hermes error', () => {
  const error = new TypeError('Ruiz, Ana has 4.5\n    at Ana (home:1:2)');
  error.stack = `TypeError: ${error.message}\n    at saveGrade (address at /data/Ana/index.android.bundle:1:2345)\n    at map (native)`;
  expect(describeError(error)).toBe('TypeError\n  at saveGrade 1:2345');
});

it('keeps only the type of a thrown value that is not an error', () => {
  expect(describeError('Ruiz, Ana')).toBe('Thrown string');
});
