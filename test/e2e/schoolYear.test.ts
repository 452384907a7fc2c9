import type { Page } from '@playwright/test';

import { es } from '@/core/i18n/es';

import { getInkPaths } from './pen';
import {
  captureSharedFile,
  expect,
  PHONE_VIEWPORT,
  pickFiles,
  selectMenuItem,
  setCondition,
  test,
} from './preview';
import { defineAssessmentTests } from './schoolYearAssessment';
import {
  EXAM,
  FIRST_STUDENT,
  GROUP,
  NOTEBOOK,
  SECOND_STUDENT,
  SUBJECTS,
  TASK,
  UNIT,
  WORKSHEET,
} from './schoolYearData';
import { defineSeptemberTests } from './schoolYearSeptember';
import {
  addTimetableSlot,
  expectStudentCount,
  formatText,
  getActiveButton,
  getActiveText,
  getClass,
  getField,
  getGradeCell,
  installOnNewDevice,
  matchPrefix,
  openArea,
  openGradebook,
  openGroup,
  pressButtons,
  selectMoreOption,
  selectRadio,
  turnSyncOn,
  waitForSync,
} from './schoolYearSteps';
import { selectSyncDirectory } from './syncSteps';
import { openItem } from './unitSteps';

const { backup, classMode, common, gradebook, onboarding, planner, school, sync, tasks, units } =
  es;

const TABLET_VIEWPORT = { width: 1194, height: 834 };

const pageErrors: Error[] = [];
let tablet: Page;
let phone: Page;
let syncDirectoryUrl: string;

// One teacher's installation passes from each test to the next, and only taps navigate.
test.describe.configure({ mode: 'serial' });

test.afterEach(() => expect(pageErrors).toEqual([]));

test.afterAll(() => Promise.all([tablet?.close(), phone?.close()]));

test('school year: September starts with two subjects and six groups', async ({ browser }) => {
  tablet = await installOnNewDevice(browser, TABLET_VIEWPORT, '2026-09-02T10:00', pageErrors);
  await pressButtons(tablet, onboarding.welcome.start);
  await tablet
    .getByRole('combobox', { name: school.region.label })
    .selectOption({ label: school.region.names['es-md'] });
  await pressButtons(tablet, common.action.continue);
  await expect(getActiveText(tablet, onboarding.year.title)).toBeVisible();
  await pressButtons(tablet, common.action.continue, sync.action.notNow);

  for (const { name, groupNames } of SUBJECTS) {
    await openArea(tablet, 'subjects');
    await pressButtons(tablet, school.subject.new);
    await getField(tablet, school.subject.name).fill(name);
    await pressButtons(tablet, common.action.create);
    for (const groupName of groupNames) {
      await pressButtons(tablet, school.group.new);
      await getField(tablet, school.group.name).fill(groupName);
      await pressButtons(tablet, common.action.create);
    }
  }

  await openArea(tablet, 'home');
  await expect(getActiveButton(tablet, /^Matemáticas/)).toContainText(
    formatText(school.count.groups_other, { count: 4 }),
  );
  await expect(getActiveButton(tablet, /^Física y Química/)).toContainText(
    formatText(school.count.groups_other, { count: 2 }),
  );
});

defineSeptemberTests(() => tablet);
defineAssessmentTests(() => tablet);

test('school year: the January timetable change moves the plans and keeps September', async () => {
  await setCondition(tablet, 'clock', '2027-01-11T17:00');
  await openArea(tablet, 'timetable');
  await getClass(tablet, GROUP, 'mar 12', '10:20').click();
  await getField(tablet, planner.lesson.plan).fill('Fracciones equivalentes');
  await pressButtons(tablet, common.action.back, planner.view.options);
  await selectMenuItem(tablet, planner.editor.title);
  await pressButtons(
    tablet,
    matchPrefix(
      formatText(planner.editor.filledCell, { title: GROUP, weekday: 'martes', time: '10:20' }),
    ),
    planner.editor.removeSlot,
  );
  await selectRadio(tablet, GROUP);
  await addTimetableSlot(tablet, 'miércoles', '09:25');
  await pressButtons(tablet, common.action.save, planner.change.submit);

  await expect(getClass(tablet, GROUP, 'mié 13', '09:25')).toContainText('Fracciones equivalentes');
  await expect(getClass(tablet, GROUP, 'mar 12', '10:20')).toBeHidden();
  await openArea(tablet, 'home');
  await pressButtons(tablet, common.action.search);
  await tablet.getByRole('searchbox').fill('sumas con signo');
  await pressButtons(tablet, /Sumas con signo/);
  await expect(getActiveText(tablet, /22 de septiembre/)).toBeVisible();
  await expect(getActiveText(tablet, planner.status.done)).toBeVisible();
});

test('school year: a phone joins through sync and shows the grades', async ({ browser }) => {
  syncDirectoryUrl = await selectSyncDirectory(tablet);
  await turnSyncOn(tablet);

  phone = await installOnNewDevice(browser, PHONE_VIEWPORT, '2027-01-12T08:00', pageErrors);
  await selectSyncDirectory(phone, syncDirectoryUrl);
  await pressButtons(phone, onboarding.welcome.existing, sync.action.choose);
  await waitForSync(phone);

  await openGradebook(phone, GROUP);
  await selectRadio(phone, matchPrefix('1.ª'));
  await pressButtons(phone, matchPrefix(EXAM));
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
  await selectMoreOption(phone, gradebook.meeting.title);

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
  await openArea(phone, 'more');
  await pressButtons(phone, common.navigation.settings, matchPrefix(backup.title));
  const backupFile = await captureSharedFile(phone, () =>
    pressButtons(phone, backup.create.action),
  );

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

test('school year: the next year starts with the units and without the students', async () => {
  await setCondition(tablet, 'clock', '2027-07-01T10:00');
  await pressButtons(
    tablet,
    school.year.manage,
    formatText(common.action.moreFor, { name: '2026–27' }),
  );
  await selectMenuItem(tablet, units.nextYear.title);
  await pressButtons(tablet, units.nextYear.submit);
  await expect(
    getActiveText(tablet, formatText(units.nextYear.created, { name: '2027–28' })),
  ).toBeVisible();

  await setCondition(tablet, 'clock', '2027-09-02T10:00');
  await openArea(tablet, 'home');
  await openGroup(tablet, GROUP);
  await expectStudentCount(tablet, school.group.openGradebook, 0);
  await openItem(tablet, UNIT);
  await openItem(tablet, WORKSHEET);
  await expect(getActiveText(tablet, '1 / 3')).toBeVisible();
});
