import type { Locator, Page } from '@playwright/test';
import { PDFDocument } from '@cantoo/pdf-lib';

import { demoYearId } from '@/dev/demo/ids';

import {
  captureSharedFile,
  expect,
  getButton,
  getText,
  installApp,
  PHONE_VIEWPORT,
  pickDateTime,
  restartApp,
  selectMenuItem,
  setCondition,
  test,
} from './preview';

/** A class in the timetable, whose label starts with its group, day, times and plan. */
function getClass(page: Page, group: string, day: string, plan = ''): Locator {
  return getButton(page, new RegExp(`^${group} · ${day} · [\\d:–]+ · .*${plan}`));
}

async function completeOnboarding(page: Page, yearButtonName: string): Promise<void> {
  await installApp(page, 'empty');
  await setCondition(page, 'clock', '2027-01-18T07:00');
  await getButton(page, 'Get started').click();
  await page.getByRole('combobox', { name: 'Region' }).selectOption({ label: 'Madrid' });
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Your school year')).toBeVisible();
  await getButton(page, yearButtonName).click();
  await getButton(page, 'Not now').click();
}

test('acceptance 1: a fresh install shows "Create your first school year" on Home', async ({
  page,
}) => {
  await completeOnboarding(page, 'Skip for now');
  await expect(getText(page, 'Create your first school year')).toBeVisible();

  await restartApp(page, '/');
  await expect(getText(page, 'Create your first school year')).toBeVisible();
});

test('planner: from a fresh install to a planned week', async ({ page }) => {
  await completeOnboarding(page, 'Continue');
  await getButton(page, 'Add subject').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Geografía');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add group').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('3º ESO A');
  await getButton(page, 'Create').click();
  await expect(getText(page, '3º ESO · No units yet')).toBeVisible();

  await restartApp(page, '/timetable');
  await getButton(page, 'Set up timetable').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add on Monday at 08:30').click();
  await getButton(page, 'Add on Wednesday at 11:45').click();
  await getButton(page, 'Save').click();

  await getClass(page, '3º ESO A', 'Mon 18').click();
  await page.getByRole('textbox', { name: 'Plan' }).fill('Rivers');
  await page.getByRole('textbox', { name: 'Homework' }).fill('Map of the Ebro');
  await getButton(page, 'Next lesson').click();
  await expect(getText(page, 'Homework set last time · Mon 18 Jan')).toBeVisible();
  await page.getByRole('textbox', { name: 'Plan' }).fill('Mountains');
  await getButton(page, 'Back').click();

  await restartApp(page, '/timetable');
  await expect(getClass(page, '3º ESO A', 'Mon 18', 'Rivers')).toBeVisible();
  await expect(getClass(page, '3º ESO A', 'Wed 20', 'Mountains')).toBeVisible();
});

test('planner: Home has two columns on a tablet and one on a phone', async ({ page }) => {
  async function getColumnOffset(): Promise<number> {
    const [tasksBox, subjectsBox] = await Promise.all(
      ['Pending tasks', 'Subjects'].map((name) =>
        page.getByRole('heading', { name }).boundingBox(),
      ),
    );
    return (subjectsBox?.x ?? NaN) - (tasksBox?.x ?? NaN);
  }
  await installApp(page, 'demo');
  await expect.poll(getColumnOffset).toBeGreaterThan(400);

  await page.setViewportSize(PHONE_VIEWPORT);
  await expect.poll(getColumnOffset).toBe(0);
});

test('planner: a holiday moves the plans to the next classes, with Undo', async ({ page }) => {
  await installApp(page, 'demo', '/timetable');
  await getButton(page, 'Add to the calendar').click();
  await selectMenuItem(page, 'Add days off');
  await page.getByRole('textbox', { name: 'Title' }).fill('Snow day');
  await pickDateTime(page, 'First day', '2027-01-20');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Snow day')).toBeVisible();
  await expect(getClass(page, '2º ESO B', 'Thu 21', 'Word problems')).toBeVisible();
  await expect(getClass(page, '4º ESO C', 'Thu 21', 'Exam')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getClass(page, '2º ESO B', 'Wed 20', 'Word problems')).toBeVisible();
});

test('planner: a cancelled class passes its plan on', async ({ page }) => {
  await installApp(page, 'demo', '/timetable');
  await getClass(page, '2º ESO B', 'Wed 20').click();
  await getButton(page, 'Lesson options').click();
  await selectMenuItem(page, 'Cancel this class');
  await getButton(page, 'Cancel and move plans forward').click();
  await getButton(page, 'Back').click();

  await expect(getClass(page, '2º ESO B', 'Wed 20', 'Cancelled')).toBeVisible();
  await expect(getClass(page, '2º ESO B', 'Thu 21', 'Word problems')).toBeVisible();
});

test('planner: a January timetable change keeps the past and moves the future plans', async ({
  page,
}) => {
  await installApp(page, 'demo', '/timetable');
  await getButton(page, 'Timetable options').click();
  await selectMenuItem(page, 'Edit timetable');
  await getButton(page, '2º ESO B on Monday at 08:30').click();
  await getButton(page, 'Remove from timetable').click();
  await getButton(page, 'Add on Monday at 13:35').click();
  await getButton(page, 'Save').click();
  await pickDateTime(page, 'Change from this date', '2027-01-25');
  await getButton(page, 'Change timetable').click();

  await expect(
    getButton(page, /^2º ESO B · Mon 18 · 08:30–09:25 · What is an equation/),
  ).toBeVisible();
  await getButton(page, 'Next week').click();
  await expect(
    getButton(page, /^2º ESO B · Mon 25 · 13:35–14:30 · Equations with fractions/),
  ).toBeVisible();
  await expect(getButton(page, /^2º ESO B · Mon 25 · 08:30/)).toBeHidden();
});

test('planner: the editor asks before discarding changes', async ({ page }) => {
  await installApp(page, 'demo', `/timetable-editor/${demoYearId}`);
  await getButton(page, 'Add on Friday at 08:30').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getButton(page, '2º ESO B on Friday at 08:30')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getText(page, 'Later today')).toBeVisible();
});

test('planner: a plan is copied to another group', async ({ page }) => {
  await installApp(page, 'demo', '/timetable');
  await getClass(page, '2º ESO B', 'Thu 21').click();
  await getButton(page, 'Lesson options').click();
  await selectMenuItem(page, 'Copy plan to another group');
  await getButton(page, /^Tue 19 Jan · 12:40/).click();
  await getButton(page, 'Back').click();

  await expect(getClass(page, '4º ESO C', 'Tue 19', 'Brackets')).toBeVisible();
});

test('planner: on a phone, a task is added, deleted and restored', async ({ page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await installApp(page, 'demo', '/tasks');
  await page.getByRole('textbox', { name: 'Add a task' }).last().fill('Call Hugo’s family');
  await page.keyboard.press('Enter');
  await getButton(page, 'Call Hugo’s family').click();
  await getButton(page, 'Delete task').click();
  await expect(getText(page, 'Call Hugo’s family')).toBeHidden();

  await getButton(page, 'Undo').click();
  await expect(getText(page, 'Call Hugo’s family')).toBeVisible();
});

test('planner: deleting a year says what goes with it and can be undone', async ({ page }) => {
  await installApp(page, 'demo', '/years');
  await getButton(page, 'Options for 2026–27').click();
  await selectMenuItem(page, 'Delete');
  await expect(getText(page, /These go with it: 2 subjects, 4 groups/)).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Create your first school year')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Options for 2026–27')).toBeVisible();
});

test('planner: the week prints as one landscape page', async ({ page }) => {
  await installApp(page, 'demo', '/timetable');
  await getButton(page, 'Timetable options').click();
  const file = await captureSharedFile(page, () => selectMenuItem(page, 'Print the week'));

  const pages = (await PDFDocument.load(file.buffer)).getPages();
  expect(pages.map((pdfPage) => pdfPage.getWidth() > pdfPage.getHeight())).toEqual([true]);
});
