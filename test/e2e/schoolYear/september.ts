import type { Page } from '@playwright/test';

import { es } from '@/core/i18n/es';

import { createPdf } from '../../fixtures/pdf';
import { createRosterWorkbook } from '../../fixtures/spreadsheets';
import { getInkPaths, scribbleOnPage } from '../pen';
import { expect, setCondition, test } from '../preview';
import {
  createStudentNames,
  GROUP,
  NOTEBOOK,
  OTHER_GROUPS,
  SUBJECTS,
  TASK,
  UNIT,
  WORKSHEET,
} from './data';
import {
  addTimetableSlot,
  expectInLessonPanel,
  expectStudentCount,
  formatText,
  getActiveButton,
  getActiveText,
  getClass,
  getField,
  matchPrefix,
  openArea,
  openGroup,
  pressButtons,
  selectOption,
  selectRadio,
  showDay,
  switchGradebookGroup,
} from './steps';
import { chooseFile } from '../spreadsheetSteps';
import { addFiles, createFile } from '../unitSteps';

const {
  classMode,
  common,
  gradebook,
  home,
  notebooks,
  onboarding,
  planner,
  school,
  spreadsheets,
  sync,
  tasks,
  units,
} = es;

/** From a fresh install to the first classes. `getPage` returns the shared installation. */
export function defineSeptemberTests(getPage: () => Page): void {
  test('school year: September starts with two subjects and six groups', async () => {
    const page = getPage();
    await pressButtons(page, onboarding.welcome.start);
    await page
      .getByRole('combobox', { name: school.region.label })
      .selectOption({ label: school.region.names['es-md'] });
    await pressButtons(page, common.action.continue);
    await expect(getActiveText(page, onboarding.year.title)).toBeVisible();
    await pressButtons(page, common.action.continue, sync.action.notNow);

    for (const { name, groupNames } of SUBJECTS) {
      await openArea(page, 'subjects');
      await pressButtons(page, school.subject.new);
      await getField(page, school.subject.name).fill(name);
      await pressButtons(page, common.action.create);
      for (const [index, groupName] of groupNames.entries()) {
        await pressButtons(page, index === 0 ? school.group.add : school.group.new);
        await getField(page, school.group.name).fill(groupName);
        await pressButtons(page, common.action.create);
      }
    }

    await openArea(page, 'home');
    await expect(getActiveButton(page, /^Matemáticas/)).toContainText(
      formatText(school.count.groups_other, { count: 4 }),
    );
    await expect(getActiveButton(page, /^Física y Química/)).toContainText(
      formatText(school.count.groups_other, { count: 2 }),
    );
  });

  test('school year: 170 students are imported or pasted', async () => {
    const page = getPage();
    await openArea(page, 'grades');
    await switchGradebookGroup(page, GROUP);
    await pressButtons(page, gradebook.students.import);
    await chooseFile(page, 'lista.xlsx', createRosterWorkbook(), es);
    await pressButtons(page, spreadsheets.preview.confirm);

    for (const { name, secondSurname } of OTHER_GROUPS) {
      await switchGradebookGroup(page, name);
      await pressButtons(page, gradebook.students.add);
      await getField(page, gradebook.students.names).fill(
        createStudentNames(secondSurname, 29).join('\n'),
      );
      await pressButtons(page, formatText(gradebook.students.addCount_other, { count: 29 }));
    }

    await openArea(page, 'home');
    await expectStudentCount(page, 'Matemáticas', 112);
    await expectStudentCount(page, 'Física y Química', 58);
  });

  test('school year: the timetable holds every group and a guardia', async () => {
    const page = getPage();
    await pressButtons(page, planner.setup.action, common.action.done);
    await selectRadio(page, GROUP);
    await addTimetableSlot(page, 'martes', '10:20');
    await addTimetableSlot(page, 'jueves', '08:30');
    for (const { name, weekday } of OTHER_GROUPS) {
      await selectRadio(page, name);
      await addTimetableSlot(page, weekday, '11:45');
    }
    await selectRadio(page, planner.slotKind.duty);
    await addTimetableSlot(page, 'martes', '12:40');
    await pressButtons(page, common.action.save);

    await setCondition(page, 'clock', '2026-09-21T17:00');
    await openArea(page, 'timetable');
    for (const { name, weekday } of OTHER_GROUPS) {
      await showDay(page, weekday);
      await expect(getClass(page, name, weekday.slice(0, 3), '11:45')).toBeVisible();
    }
    await showDay(page, 'martes');
    await expect(getActiveText(page, planner.slotKind.duty)).toBeVisible();
  });

  test('school year: the first unit gets a worksheet and a lesson plan', async () => {
    const page = getPage();
    await openGroup(page, GROUP);
    await pressButtons(page, units.list.add);
    await getField(page, units.unit.title).fill(UNIT);
    await pressButtons(page, common.action.create);
    await addFiles(page, [createFile(`${WORKSHEET}.pdf`, await createPdf({ pageCount: 3 }))], es);

    await openArea(page, 'timetable');
    await showDay(page, 'martes');
    await getClass(page, GROUP, 'mar 22', '10:20').click();
    await getField(page, planner.lesson.plan).fill('Sumas con signo');
    await getField(page, planner.lesson.homework).fill('Ejercicios 1 a 5');
    await selectOption(page, units.unit.label, UNIT);
    await getField(page, tasks.quickAdd).fill(TASK);
    await page.keyboard.press('Enter');

    await openArea(page, 'home');
    await expect(getActiveButton(page, matchPrefix(home.nextClass))).toContainText(
      'Sumas con signo',
    );
    await expect(getActiveText(page, TASK)).toBeVisible();
  });

  test('school year: on an ordinary Tuesday, the class stops at page 2', async () => {
    const page = getPage();
    await setCondition(page, 'clock', '2026-09-22T10:21');
    await pressButtons(page, planner.lesson.start);
    await expectInLessonPanel(page, 'Ejercicios 1 a 5');
    await pressButtons(page, units.viewer.nextPage);
    await expect(getActiveText(page, '2 / 3')).toBeVisible();
    await pressButtons(page, classMode.end.button);
    await getField(page, classMode.end.note).fill('Falta el ejercicio 4');
    await pressButtons(page, classMode.end.confirm);

    await openArea(page, 'timetable');
    await showDay(page, 'jueves');
    await getClass(page, GROUP, 'jue 24', '08:30').click();
    await expect(getActiveText(page, 'Ejercicios 1 a 5')).toBeVisible();
    await expect(getActiveText(page, /Falta el ejercicio 4/)).toBeVisible();
    await expect(
      getActiveText(page, formatText(planner.lesson.stoppedAtPage, { title: WORKSHEET, page: 2 })),
    ).toBeVisible();
  });

  test('school year: the next class continues there without being planned', async () => {
    const page = getPage();
    await setCondition(page, 'clock', '2026-09-24T08:31');
    await openArea(page, 'home');
    await pressButtons(page, planner.lesson.start);
    await expectInLessonPanel(page, 'Ejercicios 1 a 5', 'Falta el ejercicio 4');
    await pressButtons(page, classMode.continue);

    await expect(getActiveText(page, '2 / 3')).toBeVisible();
    await pressButtons(page, classMode.end.button, classMode.end.confirm);
  });

  test('school year: a notebook of the group is written by hand', async () => {
    const page = getPage();
    await openGroup(page, GROUP);
    await pressButtons(page, school.group.newNotebook);
    await getField(page, notebooks.notebook.title).fill(NOTEBOOK);
    await pressButtons(page, common.action.create);
    await scribbleOnPage(page);

    await expect(getInkPaths(page)).toHaveCount(1);
    await pressButtons(page, common.action.back);
  });
}
