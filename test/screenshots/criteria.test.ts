import { demoGroupIds } from '@/dev/demo/ids';

import { getButton, getText, installApp, setCondition } from '../e2e/preview';
import { DEMO_UNIT_PATH, EMPTY_UNIT_PATH } from '../e2e/unitSteps';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('criteria', async ({ page, text, capture }) => {
  const { curriculum } = text;
  const field = getButton(page, new RegExp(`^${curriculum.title}:`));
  await installApp(page, 'demo', DEMO_UNIT_PATH);
  await getText(page, /Decreto de ejemplo/).scrollIntoViewIfNeeded();
  await capture('criteria', 'unit');
  await field.click();
  await page.getByRole('checkbox').first().waitFor();
  await capture('criteria', 'picker');
  await getButton(page, curriculum.subject.change).click();
  await getText(page, curriculum.subject.hint).waitFor();
  await capture('criteria', 'subjects');

  await installApp(page, 'demo', `/group/${demoGroupIds.eso2B}`);
  await getButton(page, curriculum.coverage.showFullText).scrollIntoViewIfNeeded();
  await capture('criteria', 'coverage');

  await installApp(page, 'demo', EMPTY_UNIT_PATH);
  await setCondition(page, 'criteriaCatalogue', 'missing');
  await field.click();
  await getText(page, curriculum.missing.title).waitFor();
  await capture('criteria', 'missing');
});
