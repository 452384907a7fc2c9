import type { Page } from '@playwright/test';

import { es } from '@/core/i18n/es';

import { createPdf } from '../fixtures/pdf';
import { createRosterWorkbook } from '../fixtures/spreadsheets';
import { getInkPaths, scribbleOnPage } from './pen';
import { expect, setCondition, test } from './preview';
import {
  createStudentNames,
  GROUP,
  NOTEBOOK,
  OTHER_GROUPS,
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
  matchPrefix,
  openArea,
  openGroup,
  pressButtons,
  selectOption,
  selectRadio,
  switchGradebookGroup,
} from './schoolYearSteps';
import { chooseFile } from './spreadsheetSteps';
import { addFiles, createFile } from './unitSteps';

const {
  classMode,
  common,
  gradebook,
  home,
  notebooks,
  planner,
  school,
  spreadsheets,
  tasks,
  units,
} = es;

/** From six empty groups to the first classes. `getTablet` returns the shared installation. */
export function defineSeptemberTests(getTablet: () => Page): void {
  test('school year: 170 students are imported or pasted', async () => {
    const tablet = getTablet();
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
    const tablet = getTablet();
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
    const tablet = getTablet();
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
    const tablet = getTablet();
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
      getActiveText(
        tablet,
        formatText(planner.lesson.stoppedAtPage, { title: WORKSHEET, page: 2 }),
      ),
    ).toBeVisible();
  });

  test('school year: the next class continues there without being planned', async () => {
    const tablet = getTablet();
    await setCondition(tablet, 'clock', '2026-09-24T08:31');
    await openArea(tablet, 'home');
    await pressButtons(tablet, planner.lesson.start);
    await expect(getActiveText(tablet, 'Ejercicios 1 a 5')).toBeVisible();
    await expect(getActiveText(tablet, 'Falta el ejercicio 4')).toBeVisible();
    await pressButtons(tablet, classMode.continue);

    await expect(getActiveText(tablet, '2 / 3')).toBeVisible();
    await pressButtons(tablet, classMode.end.button, classMode.end.confirm);
  });

  test('school year: a notebook of the group is written by hand', async () => {
    const tablet = getTablet();
    await openGroup(tablet, GROUP);
    await pressButtons(tablet, school.group.newNotebook);
    await getField(tablet, notebooks.notebook.title).fill(NOTEBOOK);
    await pressButtons(tablet, common.action.create);
    await scribbleOnPage(tablet);

    await expect(getInkPaths(tablet)).toHaveCount(1);
    await pressButtons(tablet, common.action.back);
  });
}
