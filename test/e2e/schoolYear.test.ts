import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { es } from '@/core/i18n/es';

import { createPdf } from '../fixtures/pdf';
import { createRosterWorkbook, createRubricCsv } from '../fixtures/spreadsheets';
import { getInkPaths, scribbleOnPage } from './pen';
import {
  captureSharedFile,
  expect,
  PHONE_VIEWPORT,
  pickFiles,
  selectMenuItem,
  setCondition,
  test,
  type TestFile,
} from './preview';
import {
  createStudentNames,
  EXAM,
  FIRST_STUDENT,
  GROUP,
  NOTEBOOK,
  OTHER_GROUPS,
  PROJECT,
  SECOND_STUDENT,
  SUBJECTS,
  TASK,
  UNIT,
  WORKSHEET,
} from './schoolYearData';
import {
  addTimetableSlot,
  excludeInactiveTabs,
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
  selectOption,
  selectRadio,
  switchGradebookGroup,
  turnSyncOn,
  waitForSync,
} from './schoolYearSteps';
import { chooseFile } from './spreadsheetSteps';
import { selectSyncDirectory } from './syncSteps';
import { addFiles, createFile, openItem } from './unitSteps';

const { backup, classMode, common, exams, gradebook, home, notebooks, onboarding } = es;
const { planner, rubrics, school, spreadsheets, sync, tasks, units } = es;

const TABLET_VIEWPORT = { width: 1194, height: 834 };

const pageErrors: Error[] = [];
let tablet: Page;
let phone: Page;
let syncDirectoryUrl: string;

function extractPdfText({ buffer }: TestFile): string {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: buffer, encoding: 'utf8' });
}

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

test('school year: 170 students are imported or pasted', async () => {
  await openArea(tablet, 'grades');
  await switchGradebookGroup(tablet, GROUP);
  await pressButtons(tablet, gradebook.students.import);
  await chooseFile(tablet, 'lista.xlsx', createRosterWorkbook(), es);
  await pressButtons(tablet, spreadsheets.preview.confirm);

  for (const { name, secondSurname } of OTHER_GROUPS) {
    await switchGradebookGroup(tablet, name);
    await pressButtons(tablet, gradebook.students.add);
    await getField(tablet, gradebook.students.names).fill(
      createStudentNames(secondSurname, 29).join('\n'),
    );
    await pressButtons(tablet, formatText(gradebook.students.addCount_other, { count: 29 }));
  }

  await openArea(tablet, 'home');
  await expectStudentCount(tablet, 'Matemáticas', 112);
  await expectStudentCount(tablet, 'Física y Química', 58);
});

test('school year: the timetable holds every group and a guardia', async () => {
  await pressButtons(tablet, planner.setup.action, common.action.done);
  await selectRadio(tablet, GROUP);
  await addTimetableSlot(tablet, 'martes', '10:20');
  await addTimetableSlot(tablet, 'jueves', '08:30');
  for (const { name, weekday } of OTHER_GROUPS) {
    await selectRadio(tablet, name);
    await addTimetableSlot(tablet, weekday, '11:45');
  }
  await selectRadio(tablet, planner.slotKind.duty);
  await addTimetableSlot(tablet, 'martes', '12:40');
  await pressButtons(tablet, common.action.save);

  await setCondition(tablet, 'clock', '2026-09-21T17:00');
  await openArea(tablet, 'timetable');
  await expect(
    excludeInactiveTabs(tablet.getByRole('button', { name: /^\dº ESO . · / })),
  ).toHaveCount(7);
  await expect(getActiveText(tablet, planner.slotKind.duty)).toBeVisible();
});

test('school year: the first unit gets a worksheet and a lesson plan', async () => {
  await openGroup(tablet, GROUP);
  await pressButtons(tablet, units.list.add);
  await getField(tablet, units.unit.title).fill(UNIT);
  await pressButtons(tablet, common.action.create);
  await addFiles(tablet, [createFile(`${WORKSHEET}.pdf`, await createPdf({ pageCount: 3 }))], es);

  await openArea(tablet, 'timetable');
  await getClass(tablet, GROUP, 'mar 22', '10:20').click();
  await getField(tablet, planner.lesson.plan).fill('Sumas con signo');
  await getField(tablet, planner.lesson.homework).fill('Ejercicios 1 a 5');
  await selectOption(tablet, units.unit.label, UNIT);
  await getField(tablet, tasks.quickAdd).fill(TASK);
  await tablet.keyboard.press('Enter');

  await openArea(tablet, 'home');
  await expect(getActiveButton(tablet, matchPrefix(home.nextClass))).toContainText(
    'Sumas con signo',
  );
  await expect(getActiveText(tablet, TASK)).toBeVisible();
});

test('school year: on an ordinary Tuesday, the class stops at page 2', async () => {
  await setCondition(tablet, 'clock', '2026-09-22T10:21');
  await pressButtons(tablet, planner.lesson.start);
  await expect(getActiveText(tablet, 'Ejercicios 1 a 5')).toBeVisible();
  await pressButtons(tablet, units.viewer.nextPage);
  await expect(getActiveText(tablet, '2 / 3')).toBeVisible();
  await pressButtons(tablet, classMode.end.button);
  await getField(tablet, classMode.end.note).fill('Falta el ejercicio 4');
  await pressButtons(tablet, classMode.end.confirm);

  await openArea(tablet, 'timetable');
  await getClass(tablet, GROUP, 'jue 24', '08:30').click();
  await expect(getActiveText(tablet, 'Ejercicios 1 a 5')).toBeVisible();
  await expect(getActiveText(tablet, /Falta el ejercicio 4/)).toBeVisible();
  await expect(
    getActiveText(tablet, formatText(planner.lesson.stoppedAtPage, { title: WORKSHEET, page: 2 })),
  ).toBeVisible();
});

test('school year: the next class continues there without being planned', async () => {
  await setCondition(tablet, 'clock', '2026-09-24T08:31');
  await openArea(tablet, 'home');
  await pressButtons(tablet, planner.lesson.start);
  await pressButtons(tablet, classMode.continue);

  await expect(getActiveText(tablet, '2 / 3')).toBeVisible();
  await pressButtons(tablet, classMode.end.button, classMode.end.confirm);
});

test('school year: a notebook of the group is written by hand', async () => {
  await openGroup(tablet, GROUP);
  await pressButtons(tablet, school.group.newNotebook);
  await getField(tablet, notebooks.notebook.title).fill(NOTEBOOK);
  await pressButtons(tablet, common.action.create);
  await scribbleOnPage(tablet);

  await expect(getInkPaths(tablet)).toHaveCount(1);
  await pressButtons(tablet, common.action.back);
});

test('school year: an exam is written, printed and graded', async () => {
  await setCondition(tablet, 'clock', '2026-10-20T17:00');
  await openGradebook(tablet, GROUP);
  await selectMoreOption(tablet, gradebook.group.exams);
  await pressButtons(tablet, exams.new);
  await getField(tablet, exams.header.title).fill(EXAM);
  await selectOption(tablet, notebooks.notebook.group, GROUP);
  await pressButtons(tablet, common.action.create, exams.question.add);
  await getField(tablet, exams.question.text).fill('Calcula el opuesto de -7');
  await pressButtons(tablet, common.action.save, matchPrefix(exams.activity.create));
  await pressButtons(tablet, common.action.create, exams.print.preview);
  const examFile = await captureSharedFile(tablet, () =>
    pressButtons(tablet, common.action.exportPdf),
  );
  expect(extractPdfText(examFile)).toContain('Calcula el opuesto de -7');
  await pressButtons(tablet, common.action.close);

  await openArea(tablet, 'grades');
  await getGradeCell(tablet, FIRST_STUDENT, EXAM).click();
  await tablet.keyboard.type('8,5\n3\n');
  await expect(getGradeCell(tablet, FIRST_STUDENT, gradebook.grid.average)).toHaveText('8,50');
  await expect(getGradeCell(tablet, SECOND_STUDENT, gradebook.grid.average)).toHaveText('3,00');
});

test('school year: an imported rubric grades a project by criterion', async () => {
  await selectMoreOption(tablet, gradebook.group.rubrics);
  await pressButtons(tablet, rubrics.import);
  await chooseFile(tablet, `${PROJECT}.csv`, createRubricCsv(), es);
  await selectOption(tablet, spreadsheets.group.criteriaLabel, GROUP);
  await pressButtons(tablet, spreadsheets.preview.confirm);
  await getActiveText(tablet, PROJECT).click();
  await pressButtons(tablet, rubrics.createActivity);
  await selectOption(tablet, gradebook.activity.group, GROUP);
  await pressButtons(tablet, common.action.create);
  await tablet
    .getByRole('radio', { name: /^Excelente / })
    .first()
    .click();
  await tablet
    .getByRole('radio', { name: /^Bien / })
    .last()
    .click();
  await pressButtons(tablet, common.action.back);

  await openArea(tablet, 'grades');
  await expect(getGradeCell(tablet, FIRST_STUDENT, PROJECT)).toHaveText('9,0');
  await selectRadio(tablet, gradebook.view.criteria);
  await expect(getActiveText(tablet, '1.1')).toBeVisible();
  await expect(getActiveText(tablet, '9,00')).toBeVisible();
  await selectRadio(tablet, gradebook.view.activities);
});

test('school year: the assessment meeting confirms the marks and exports a report', async () => {
  await setCondition(tablet, 'clock', '2026-12-16T16:00');
  await pressButtons(tablet, gradebook.meeting.title, gradebook.meeting.confirmAll);
  await expect(getGradeCell(tablet, SECOND_STUDENT, gradebook.meeting.officialMark)).toHaveText(
    'IN',
  );
  await pressButtons(tablet, gradebook.report.title);
  const report = await captureSharedFile(tablet, () =>
    selectMenuItem(tablet, gradebook.report.group),
  );

  expect(extractPdfText(report)).toMatch(/Zamora Gil, Hugo.*3,00.*IN/);
});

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
