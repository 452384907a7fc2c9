import type { Page } from '@playwright/test';

import { es } from '@/core/i18n/es';

import { expect, selectMenuItem, setCondition, test } from '../preview';
import { openItem } from '../unitSteps';
import { GROUP, UNIT, WORKSHEET } from './data';
import {
  addTimetableSlot,
  expectStudentCount,
  formatText,
  getActiveText,
  getClass,
  getField,
  matchPrefix,
  openArea,
  openGroup,
  pressButtons,
  showDay,
} from './steps';

const { common, planner, school, units } = es;

/** `getPage` returns the shared installation. */
export function defineJanuaryTest(getPage: () => Page): void {
  test('school year: the January timetable change moves the plans and keeps September', async () => {
    const page = getPage();
    await setCondition(page, 'clock', '2027-01-11T17:00');
    await openArea(page, 'timetable');
    await showDay(page, 'martes');
    await getClass(page, GROUP, 'mar 12', '10:20').click();
    await getField(page, planner.lesson.plan).fill('Fracciones equivalentes');
    await pressButtons(page, common.action.back, planner.view.options);
    await selectMenuItem(page, planner.editor.title);
    await pressButtons(
      page,
      matchPrefix(
        formatText(planner.editor.filledCell, { title: GROUP, weekday: 'martes', time: '10:20' }),
      ),
      planner.editor.removeSlot,
    );
    await expect(page.getByRole('radio', { name: GROUP })).toBeChecked();
    await addTimetableSlot(page, 'miércoles', '09:25');
    await pressButtons(page, common.action.save, planner.change.submit);

    await expect(getClass(page, '2º ESO C', 'mar 12', '11:45')).toBeVisible();
    await expect(getClass(page, GROUP, 'mar 12', '10:20')).toBeHidden();
    await showDay(page, 'miércoles');
    await expect(getClass(page, GROUP, 'mié 13', '09:25')).toContainText('Fracciones equivalentes');
    await openArea(page, 'home');
    await pressButtons(page, common.action.search);
    await page.getByRole('searchbox').fill('sumas con signo');
    await pressButtons(page, /Sumas con signo/);
    await expect(getActiveText(page, /22 de septiembre/)).toBeVisible();
    await expect(getActiveText(page, planner.status.done)).toBeVisible();
  });
}

/** `getPage` returns the shared installation. */
export function defineNextYearTest(getPage: () => Page): void {
  test('school year: the next year starts with the units and without the students', async () => {
    const page = getPage();
    await setCondition(page, 'clock', '2027-07-01T10:00');
    await openArea(page, 'home');
    await pressButtons(page, units.nextYear.title, units.nextYear.submit);
    await expect(
      getActiveText(page, formatText(units.nextYear.created, { name: '2027–28' })),
    ).toBeVisible();

    await setCondition(page, 'clock', '2027-09-02T10:00');
    await openGroup(page, GROUP);
    await expectStudentCount(page, school.group.openGradebook, 0);
    await openItem(page, UNIT);
    await openItem(page, WORKSHEET);
    await expect(getActiveText(page, '1 / 3')).toBeVisible();
  });
}
