import type { Page } from '@playwright/test';

import { demoGroupIds } from '@/dev/demo/ids';

import { NEW_GROUP_NAME, openNewGroup } from './groupSteps';
import {
  expect,
  getButton,
  getText,
  installApp,
  restartApp,
  selectMenuItem,
  setCondition,
  test,
} from './preview';
import { EMPTY_UNIT_PATH, openItem, selectScreenAction } from './unitSteps';

const CRITERION_TEXT = 'Estimar el orden de magnitud de la respuesta antes de hacer el cálculo.';

async function linkCriterion(page: Page): Promise<void> {
  await getButton(page, /^Assessment criteria:/).click();
  await page.getByRole('searchbox').fill('calculo');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: CRITERION_TEXT }).click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await getButton(page, 'Done').click();
  await getButton(page, 'Assessment criteria: 1 criterion linked').waitFor();
}

async function chooseCopyTarget(page: Page, groupName: string): Promise<void> {
  await selectScreenAction(page, 'Copy to another group');
  await getButton(page, /^To group:/).click();
  await selectMenuItem(page, groupName);
  await getButton(page, new RegExp(`^To group:.*${groupName}`)).waitFor();
}

test('criteria: a criterion found without accents is linked to a unit and counts as covered', async ({
  page,
}) => {
  await installApp(page, 'demo', EMPTY_UNIT_PATH);
  await linkCriterion(page);
  await expect(getText(page, CRITERION_TEXT)).toBeVisible();

  await restartApp(page, `/group/${demoGroupIds.eso2B}`);
  await expect(getText(page, 'Units cover 5 of 7 criteria')).toBeVisible();
});

test('criteria: a unit copied to the same level keeps its links', async ({ page }) => {
  await openNewGroup(page);
  await getButton(page, 'Copy from another group or year').waitFor();
  const groupUrl = page.url();
  await restartApp(page, EMPTY_UNIT_PATH);
  await linkCriterion(page);
  await chooseCopyTarget(page, NEW_GROUP_NAME);
  await getButton(page, 'Copy').click();
  await expect(getText(page, /copied to/)).toBeVisible();

  await restartApp(page, groupUrl);
  await openItem(page, 'Proportionality');
  await expect(getButton(page, 'Assessment criteria: 1 criterion linked')).toBeVisible();
  await expect(getText(page, CRITERION_TEXT)).toBeVisible();
});

test('criteria: a unit copied to another level loses its links, with a notice', async ({
  page,
}) => {
  await installApp(page, 'demo', EMPTY_UNIT_PATH);
  await linkCriterion(page);
  await chooseCopyTarget(page, '4º ESO C');
  await expect(getText(page, /links to criteria are left out/)).toBeVisible();
  await getButton(page, 'Copy').click();
  await expect(getText(page, /copied to/)).toBeVisible();

  await restartApp(page, `/group/${demoGroupIds.eso4C}`);
  await openItem(page, 'Proportionality');
  await expect(getButton(page, 'Assessment criteria: Link criteria')).toBeVisible();
});

test('criteria: a subject that the region lacks is offered as national', async ({ page }) => {
  await installApp(page, 'demo', `/group/${demoGroupIds.eso2B}`);
  await getButton(page, 'Change').click();
  await getButton(page, /^Música.*National curriculum/).click();

  await expect(getText(page, 'Units cover 0 of 1 criterion')).toBeVisible();
  await expect(getText(page, /National curriculum/)).toBeVisible();
});

test('criteria: the picker explains that a build has no catalogue', async ({ page }) => {
  await installApp(page, 'demo', EMPTY_UNIT_PATH);
  await setCondition(page, 'criteriaCatalogue', 'missing');
  await getButton(page, /^Assessment criteria:/).click();

  await expect(getText(page, 'This build has no catalogue')).toBeVisible();
});
