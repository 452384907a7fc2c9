import { createDemoId } from '@/dev/demo/ids';

import { getButton, installApp, restartApp, setCondition } from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('rubrics', async ({ page, text: { rubrics, common }, capture }) => {
  await installApp(page, 'empty', '/rubrics');
  await capture('rubrics', 'empty');
  await installApp(page, 'demo', '/rubrics');
  await capture('rubrics', 'default');

  await restartApp(page, `/rubric/${createDemoId('rubric:poster')}`);
  await capture('rubric', 'default');
  await getButton(page, rubrics.edit).click();
  await capture('rubric', 'form');
  await page.getByLabel(rubrics.form.weight).nth(1).fill('25');
  await capture('rubric', 'form-rows');
  await getButton(page, common.action.save).click();
  await capture('rubric', 'past-grades');

  await restartApp(page, `/scoring/${createDemoId('activity:eso2B:poster')}`);
  await capture('rubric-scoring', 'default');
  await setCondition(page, 'display', 'connected');
  await capture('rubric-scoring', 'masked');
});

defineScreenshots('exams', async ({ page, text: { exams, common }, capture }) => {
  await installApp(page, 'empty', '/exams');
  await capture('exams', 'empty');
  await getButton(page, exams.new).click();
  await page.getByLabel(exams.header.title, { exact: true }).fill('Ecuaciones');
  await capture('exam', 'header');
  await getButton(page, common.action.create).click();
  await capture('exam', 'empty');
  await getButton(page, exams.question.add).click();
  await capture('exam-question', 'open');
  await page.getByRole('radio', { name: exams.question.kind.multipleChoice }).click();
  await getButton(page, common.action.save).click();
  await capture('exam-question', 'invalid');

  await installApp(page, 'demo', '/exams');
  await capture('exams', 'default');
  await restartApp(page, `/exam/${createDemoId('exam:equations')}`);
  await capture('exam', 'default');
  await getButton(page, new RegExp(`^${exams.header.summary}`)).click();
  await getButton(page, exams.header.clearDate).waitFor();
  await capture('exam', 'edit-header');
  await getButton(page, common.action.close).click();
  await getButton(page, exams.print.preview).click();
  await page.getByRole('dialog').locator('canvas').waitFor();
  await capture('exam', 'preview');
});
