import type { Page } from '@playwright/test';

import { createDemoId, demoGroupIds, demoSubjectIds, demoTermIds } from '@/dev/demo/ids';

import {
  getButton,
  getText,
  installApp,
  restartApp,
  selectMenuItem,
  setCondition,
} from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

const GRADES_PATH = `/grades?groupId=${demoGroupIds.eso2B}`;

function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

defineScreenshots('gradebook', async ({ page, isPhone, text: { gradebook, common }, capture }) => {
  await installApp(page, 'demo', GRADES_PATH);
  await capture('gradebook', 'default');
  await selectOption(page, gradebook.view.criteria);
  await capture('gradebook', 'criteria');
  await selectOption(page, gradebook.view.competences);
  await capture('gradebook', 'competences');
  await getButton(page, 'Álvarez Peña, Hugo').click();
  await capture('gradebook', 'student-chart');
  await getButton(page, common.action.close).click();
  await selectOption(page, isPhone ? gradebook.view.students : gradebook.view.activities);
  await getButton(page, new RegExp(`^Alonso Ruiz, Marta, ${gradebook.grid.average}`)).click();
  await capture('gradebook', 'breakdown');
  await getButton(page, common.action.close).click();
  await selectOption(page, gradebook.period.year);
  await capture('gradebook', 'year');
  await getButton(page, isPhone ? gradebook.activity.new : gradebook.activity.add).click();
  await capture('activity-form', 'new');
  await getButton(page, common.action.close).click();
  await getButton(page, common.action.more).click();
  await selectMenuItem(page, gradebook.weights.title);
  await page.getByLabel(`${gradebook.type.dailyWork} (%)`).fill('30');
  await getButton(page, common.action.save).click();
  await capture('weights', 'invalid');

  await restartApp(
    page,
    isPhone ? `/activity/${createDemoId('activity:eso2B:notebook')}` : GRADES_PATH,
  );
  await getButton(page, /^Ferrer Vidal, Carla, (Notebook|Cuaderno)/).click();
  await capture('grade-entry', 'selected');
  await page.keyboard.type('11');
  await capture('grade-entry', 'invalid');
  await setCondition(page, 'display', 'connected');
  await capture('grade-entry', 'masked');
  await getButton(page, common.action.undo).click();
  await getButton(page, gradebook.entry.comment).click();
  await getText(page, gradebook.masking.commentHint).waitFor();
  await capture('grade-entry', 'masked-comment');
  await getButton(page, common.action.close).click();
  await setCondition(page, 'display', 'disconnected');
  await setCondition(page, 'screenCapture', 'on');
  await capture('gradebook', 'mirrored');
});

defineScreenshots(
  'students and meeting',
  async ({ page, text: { gradebook, school, common }, capture }) => {
    await installApp(page, 'demo', `/meeting/${demoGroupIds.eso2B}`);
    await capture('meeting', 'default');
    await getButton(
      page,
      new RegExp(`^Alonso Ruiz, Marta, ${gradebook.meeting.officialMark}`),
    ).click();
    await capture('meeting', 'mark');
    await page.keyboard.press('Escape');
    await getButton(page, 'Álvarez Peña, Hugo').click();
    await capture('student', 'default');
    await getButton(page, /^(Fractions|Fracciones)/).click();
    await capture('student', 'entry');

    await restartApp(page, `/meeting/${demoGroupIds.bachillerato1A}?periodId=${demoTermIds[1]}`);
    await getButton(page, gradebook.report.title).click();
    await capture('meeting', 'reports');

    await restartApp(page, `/students/${demoGroupIds.eso2B}`);
    await capture('roster', 'default');
    await getButton(page, gradebook.students.add).click();
    await page.getByLabel(gradebook.students.names).fill('Munuera Gil, Ana\nLin, Wei');
    await capture('roster', 'add');

    await restartApp(page, `${GRADES_PATH}&termId=${demoTermIds[2]}`);
    await capture('gradebook', 'no-activities');
    await getButton(page, common.action.more).click();
    await capture('gradebook', 'menu');

    await restartApp(page, `/subject/${demoSubjectIds.mathematics}`);
    await getButton(page, school.group.new).click();
    await page.getByRole('dialog').getByRole('textbox').first().fill('2º ESO D');
    await getButton(page, common.action.create).click();
    await getText(page, '2º ESO D').click();
    await page.waitForURL(/group\//);
    await restartApp(page, `/grades?groupId=${page.url().split('/').at(-1)}`);
    await capture('gradebook', 'no-students');

    await installApp(page, 'empty', '/grades');
    await capture('gradebook', 'no-groups');
  },
);
