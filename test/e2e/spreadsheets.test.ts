import { demoGroupIds } from '@/dev/demo/ids';

import {
  createRosterWorkbook,
  createRubricCsv,
  encodeLines,
  rosterRows,
} from '../fixtures/spreadsheets';
import { openNewGroup } from './groupSteps';
import {
  captureSharedFile,
  expect,
  getButton,
  getText,
  installApp,
  PHONE_VIEWPORT,
  selectMenuItem,
  setCondition,
  test,
} from './preview';
import { chooseFile, IMPORT_GRADES_PATH } from './spreadsheetSteps';

test('acceptance 11: a spreadsheet of 25 students fills an empty group in list order', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1194, height: 1800 });
  await openNewGroup(page);
  await getButton(page, /^Open .*gradebook/).click();
  await getButton(page, 'Import from a spreadsheet').click();
  await chooseFile(page, 'lista.xlsx', createRosterWorkbook());
  await getButton(page, 'Confirm').click();

  await expect(getText(page, '25 students added')).toBeVisible();
  await getButton(page, 'More options').click();
  await selectMenuItem(page, 'Students');
  await expect(page.getByText(/^\S+ Gil, \S+$/).filter({ visible: true })).toHaveText(
    rosterRows.map(([, surnames, givenName]) => `${surnames}, ${givenName}`),
  );
});

test('spreadsheets: the preview shows a replaced grade, and Undo restores it', async ({ page }) => {
  await installApp(page, 'demo', IMPORT_GRADES_PATH);
  await chooseFile(page, 'notas.csv', encodeLines('Alumno;Equations', 'Marta Alonso Ruiz;9,5'));
  await expect(getText(page, '6.0 → 9.5')).toBeVisible();
  await getButton(page, 'Confirm').click();

  await expect(getButton(page, /^Alonso Ruiz, Marta, Equations: 9.5/)).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Alonso Ruiz, Marta, Equations: 6.0/)).toBeVisible();
});

test('spreadsheets: on a phone, the teacher sets a maximum score and answers an ambiguous name', async ({
  page,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await installApp(page, 'demo', IMPORT_GRADES_PATH);
  await chooseFile(page, 'test.csv', encodeLines('Alumno;Test', 'Alonso, Marta;17'));
  await getButton(page, /Set maximum/).click();
  await page.getByLabel('Maximum score').fill('20');
  await getButton(page, 'Save').click();
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await getButton(page, /^Row 2/).click();
  await selectMenuItem(page, 'Alonso Ruiz, Marta');
  await expect(getText(page, '8.5')).toBeVisible();
  await getButton(page, 'Confirm').click();
  await expect(getText(page, '1 activity created · 1 grade imported')).toBeVisible();
});

test('spreadsheets: an exported group imports back without a change', async ({ page }) => {
  await installApp(page, 'demo', `/grades?groupId=${demoGroupIds.eso2B}`);
  await getButton(page, 'Export').click();
  const file = await captureSharedFile(page, () => selectMenuItem(page, 'Export to Excel'));
  await getButton(page, 'Import').click();
  await selectMenuItem(page, 'Import grades');
  await chooseFile(page, file.name, file.buffer);

  await expect(getText(page, /There is nothing to import/)).toBeVisible();
});

test('spreadsheets: the preview hides grades while a display is connected', async ({ page }) => {
  await installApp(page, 'demo', IMPORT_GRADES_PATH);
  await chooseFile(page, 'notas.csv', encodeLines('Alumno;Equations', 'Marta Alonso Ruiz;9,5'));
  await expect(getText(page, '9.5')).toBeVisible();
  await setCondition(page, 'display', 'connected');

  await expect(getText(page, '••• → •••')).toBeVisible();
  await expect(page.getByText('9.5')).toHaveCount(0);
});

test('spreadsheets: a rubric is imported', async ({ page }) => {
  await installApp(page, 'demo', '/import/spreadsheet?kind=rubric');
  await chooseFile(page, 'Problemas.csv', createRubricCsv());
  await getButton(page, 'Confirm').click();

  await expect(getButton(page, 'Options for Problemas')).toBeVisible();
});

test('spreadsheets: a PDF is refused with what to do instead', async ({ page }) => {
  await installApp(page, 'demo', IMPORT_GRADES_PATH);
  await chooseFile(page, 'lista.xlsx', encodeLines('%PDF-1.7'));

  await expect(getText(page, /It is a PDF.*Export the list as Excel or CSV/)).toBeVisible();
});
