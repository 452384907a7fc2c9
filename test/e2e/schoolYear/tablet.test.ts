import type { Page } from '@playwright/test';

import { es } from '@/core/i18n/es';

import { getInkPaths } from '../pen';
import {
  captureSharedFile,
  expect,
  PHONE_VIEWPORT,
  pickFiles,
  setCondition,
  test,
} from '../preview';
import { selectSyncDirectory } from '../syncSteps';
import { defineAssessmentTests } from './assessment';
import { defineJanuaryTest, defineNextYearTest } from './changes';
import { EXAM, FIRST_DAY, FIRST_STUDENT, GROUP, NOTEBOOK, SECOND_STUDENT, TASK } from './data';
import { defineSeptemberTests } from './september';
import {
  expectStudentCount,
  getActiveText,
  getField,
  getGradeCell,
  installOnNewDevice,
  matchPrefix,
  openArea,
  openGradebook,
  openGrades,
  openMeeting,
  pressButtons,
  selectRadio,
  turnSyncOn,
  waitForSync,
} from './steps';

const { backup, classMode, common, gradebook, onboarding, planner, sync, tasks } = es;

const TABLET_VIEWPORT = { width: 1194, height: 834 };

const pageErrors: Error[] = [];
let tablet: Page;
let phone: Page;
let syncDirectoryUrl: string;

// One teacher's installation passes from each test to the next, and only taps navigate.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ browser }) => {
  tablet = await installOnNewDevice(browser, TABLET_VIEWPORT, FIRST_DAY, pageErrors);
});

test.afterEach(() => expect(pageErrors).toEqual([]));

test.afterAll(() => Promise.all([tablet?.close(), phone?.close()]));

defineSeptemberTests(() => tablet);
defineAssessmentTests(() => tablet);
defineJanuaryTest(() => tablet);

test('school year: a phone joins through sync and shows the grades', async ({ browser }) => {
  syncDirectoryUrl = await selectSyncDirectory(tablet);
  await turnSyncOn(tablet);

  phone = await installOnNewDevice(browser, PHONE_VIEWPORT, '2027-01-12T08:00', pageErrors);
  await selectSyncDirectory(phone, syncDirectoryUrl);
  await pressButtons(phone, onboarding.welcome.existing, sync.action.choose);
  await waitForSync(phone);

  await openGradebook(phone, GROUP);
  await selectRadio(phone, matchPrefix('1.ª'));
  await openGrades(phone, EXAM);
  await expect(getGradeCell(phone, FIRST_STUDENT, EXAM)).toContainText('8,5');
});

test('school year: a grade and a task changed on the phone reach the tablet', async () => {
  await getGradeCell(phone, SECOND_STUDENT, EXAM).click();
  await pressButtons(phone, '6', gradebook.entry.next);
  await pressButtons(phone, common.action.back);
  await openArea(phone, 'home');
  await phone.getByRole('checkbox', { name: TASK }).click();
  await expect(getActiveText(phone, tasks.completed)).toBeVisible();
  await waitForSync(phone);

  await setCondition(tablet, 'clock', '2027-01-12T09:00');
  await expect(getActiveText(tablet, TASK)).toBeHidden();
  await openGradebook(tablet, GROUP);
  await selectRadio(tablet, matchPrefix('1.ª'));
  await expect(getGradeCell(tablet, SECOND_STUDENT, EXAM)).toHaveText('6,0');
});

test('school year: the phone shows the confirmed mark, unchanged by the new grade', async () => {
  await openArea(phone, 'grades');
  await selectRadio(phone, matchPrefix('1.ª'));
  await openMeeting(phone);

  await expect(getGradeCell(phone, SECOND_STUDENT, gradebook.meeting.officialMark)).toHaveText(
    'IN',
  );
});

test('school year: a class is taught from the phone with the synced worksheet', async () => {
  await setCondition(phone, 'clock', '2027-01-13T09:26');
  await openArea(phone, 'home');
  await pressButtons(phone, planner.lesson.start);
  await pressButtons(phone, classMode.continue);

  await expect(getActiveText(phone, '2 / 3')).toBeVisible();
  await pressButtons(phone, classMode.end.button, classMode.end.confirm);
});

test('school year: a lost tablet is replaced from the backup made on the phone', async ({
  browser,
}) => {
  await tablet.close();
  await openArea(phone, 'settings');
  await pressButtons(phone, matchPrefix(backup.title));
  const backupFile = await captureSharedFile(phone, () =>
    pressButtons(phone, backup.create.action),
  );
  await pressButtons(phone, backup.confirmation.saved);

  tablet = await installOnNewDevice(browser, TABLET_VIEWPORT, '2027-03-02T17:00', pageErrors);
  await pressButtons(tablet, onboarding.welcome.existing);
  await pickFiles(tablet, [backupFile], () => pressButtons(tablet, backup.restore.action));
  await expect(getActiveText(tablet, '170')).toBeVisible();
  await pressButtons(tablet, backup.restore.confirm);
  await expect(getActiveText(tablet, backup.restore.restored)).toBeVisible();

  await pressButtons(tablet, matchPrefix(NOTEBOOK));
  await expect(getInkPaths(tablet)).toHaveCount(1);
  await pressButtons(tablet, common.action.back);
});

test('school year: the new tablet rejoins sync and receives only the later work', async () => {
  await openArea(phone, 'home');
  await getField(phone, tasks.quickAdd).fill('Pedir una funda');
  await phone.keyboard.press('Enter');
  await expect(getActiveText(phone, 'Pedir una funda')).toBeVisible();
  await waitForSync(phone);

  await selectSyncDirectory(tablet, syncDirectoryUrl);
  await turnSyncOn(tablet);

  await expect(getActiveText(tablet, 'Pedir una funda')).toBeVisible();
  await expectStudentCount(tablet, 'Matemáticas', 112);
});

defineNextYearTest(() => tablet);
