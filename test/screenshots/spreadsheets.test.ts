import { getButton, getText, installApp } from '../e2e/preview';
import { chooseFile, IMPORT_GRADES_PATH } from '../e2e/spreadsheetSteps';
import { createRubricCsv, encodeLines } from '../fixtures/spreadsheets';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('spreadsheets', async ({ page, text, capture }) => {
  const { spreadsheets, common } = text;
  const existingTitle = common.action.save === 'Save' ? 'Equations' : 'Ecuaciones';
  const gradesFile = encodeLines(
    `Alumno/a;Grupo;DNI;${existingTitle};Test 3;Media`,
    'Marta Alonso Ruiz;2º ESO B;11111111H;7,5;18;8',
    'Álvarez Peña, Hugo;2º ESO B;22222222J;NP;15;7',
    'Benali, Yasmin;2º ESO B;33333333P;9,25;falta;9',
    'Castro, Daniel;2º ESO B;44444444A;7;12;6',
    'Oliva Sanz, Teo;2º ESO B;55555555K;5;9;5',
    'Prats Mir, Ona;2º ESO C;66666666Q;6;11;6',
  );

  await installApp(page, 'demo', IMPORT_GRADES_PATH);
  await capture('import', 'start');
  await chooseFile(page, 'lista.pdf', encodeLines('%PDF-1.7'), text);
  await getText(page, spreadsheets.refusal.title).waitFor();
  await capture('import', 'refused');
  await chooseFile(page, 'notas.csv', gradesFile, text);
  await getText(page, spreadsheets.question.title).waitFor();
  await capture('import', 'mapping');
  await getButton(page, /^Test 3/).scrollIntoViewIfNeeded();
  await capture('import', 'columns');
  await getButton(page, /^Test 3/).click();
  await page.getByLabel(spreadsheets.mapping.maximumScore).fill('20');
  await capture('import', 'column');
  await getButton(page, common.action.save).click();
  // A narrow window shows the mapping and the preview as two steps.
  const continueButton = getButton(page, common.action.continue);
  if (await continueButton.isVisible()) await continueButton.click();
  await capture('import', 'preview');
  await getText(page, 'Oliva Sanz, Teo').scrollIntoViewIfNeeded();
  await capture('import', 'students');

  await installApp(page, 'demo', IMPORT_GRADES_PATH.replace('kind=grades', 'kind=rubric'));
  await chooseFile(page, 'Problemas.csv', createRubricCsv(), text);
  await getText(page, 'Omite datos.').waitFor();
  await capture('import', 'rubric');
});
