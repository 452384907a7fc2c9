import { millisecondsInDay } from 'date-fns/constants';

import { clearSyncState } from '@/domains/sync/syncState';
import { createSyncDevice } from '@/test/createSyncDevice';
import { createPage } from '@/test/syncSteps';

import { isBackupDue, saveBackupTime } from './backupTime';

let tablet;

beforeEach(async () => {
  tablet = await createSyncDevice();
});

describe('reminder', () => {
  const isDueAfter = (dayCount) =>
    isBackupDue(tablet.database, tablet.clock.now() + dayCount * millisecondsInDay);

  beforeEach(() => {
    createPage(tablet);
  });

  it('never shows while sync is on', () => {
    expect(isDueAfter(100)).toBe(false);
  });

  it('shows when work is over 30 days old and has no backup', () => {
    clearSyncState(tablet.database);

    expect([isDueAfter(30), isDueAfter(31)]).toEqual([false, true]);
  });

  it('counts from the last backup', () => {
    clearSyncState(tablet.database);
    saveBackupTime(tablet.database, tablet.clock.now() + 20 * millisecondsInDay);

    expect([isDueAfter(50), isDueAfter(51)]).toEqual([false, true]);
  });
});
