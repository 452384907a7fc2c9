import { reportError } from '@/core/errorReporting';
import { createFakeClock } from '@/test/fakes/device';
import { createFakeSystemAdapters } from '@/test/fakes/system';

import { describeError, listCrashReports, resetCrashLog, startCrashLog } from './crashReports';

let adapters;
const listReports = () => listCrashReports(adapters.crashLogFile.read());

beforeEach(() => {
  adapters = { ...createFakeSystemAdapters(), clock: createFakeClock() };
  startCrashLog(adapters);
});

it('keeps nothing by default', () => {
  adapters.runtime.emitUncaughtError(new Error('failure'));
  expect(adapters.crashLogFile.read()).toBeNull();
});

it('keeps the latest 20 errors when turned on', () => {
  resetCrashLog(adapters.crashLogFile, true);
  for (let index = 0; index < 25; index++) adapters.runtime.emitUncaughtError(new Error('failure'));
  adapters.runtime.emitUncaughtError(new RangeError('failure'));
  expect(listReports()).toHaveLength(20);
  expect(listReports()[0]).toContain('RangeError');
});

it('keeps an error that is reported before the database is open', () => {
  resetCrashLog(adapters.crashLogFile, true);
  jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());
  reportError(new SyntaxError('migration failed'));
  expect(listReports()).toEqual([expect.stringContaining('SyntaxError')]);
});

it('keeps only the type and the frames of a Hermes error', () => {
  const error = new TypeError('Ruiz, Ana has 4.5\n    at Ana (home:1:2)');
  error.stack = `TypeError: ${error.message}\n    at saveGrade (address at /data/Ana/index.android.bundle:1:2345)\n    at map (native)`;
  expect(describeError(error)).toBe('TypeError\n  at saveGrade 1:2345');
});

it('keeps only the type of a thrown value that is not an error', () => {
  expect(describeError('Ruiz, Ana')).toBe('Thrown string');
});
