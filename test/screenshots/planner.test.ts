import { createDemoId, demoGroupIds, demoSubjectIds, demoYearId } from '@/dev/demo/ids';

import {
  getButton,
  getText,
  installApp,
  pickDateTime,
  restartApp,
  selectMenuItem,
  setCondition,
} from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('onboarding', async ({ page, text, capture }) => {
  await installApp(page, 'empty');
  await capture('onboarding', 'welcome');
  await getButton(page, text.onboarding.welcome.existing).click();
  await capture('onboarding', 'existing');
  await getButton(page, text.common.action.back).click();
  await getButton(page, text.onboarding.welcome.start).click();
  await capture('onboarding', 'region');
  await getButton(page, text.common.action.continue).click();
  await capture('onboarding', 'year');
  await getButton(page, text.onboarding.year.skip).click();
  await capture('onboarding', 'sync');
  await getButton(page, text.sync.action.notNow).click();
  await capture('home', 'empty');
  await getButton(page, text.common.navigation.create).click();
  await getButton(page, text.common.create.meeting).click();
  await page.getByRole('textbox', { name: text.planner.field.title }).fill('Claustro');
  await getButton(page, text.common.action.save).click();
  await capture('home', 'meeting-without-year');
  await getButton(page, text.school.year.create).click();
  await getButton(page, text.common.action.create).click();
  await getButton(page, text.school.subject.add).click();
  await page.getByLabel(text.school.subject.name).fill('Lengua Castellana y Literatura');
  await capture('subject', 'form');
  await getButton(page, text.common.action.create).click();
  await capture('subject', 'empty');
  await restartApp(page, '/');
  await capture('home', 'no-groups');
  await getButton(page, text.school.group.add).click();
  await page.getByRole('textbox', { name: text.school.group.name }).fill('1º Bachillerato A');
  await capture('group', 'form');
  await getButton(page, text.common.action.create).click();
  await getText(page, '1º Bachillerato A').waitFor();
  await restartApp(page, '/');
  await capture('home', 'no-timetable');
  await getButton(page, text.planner.setup.action).click();
  await getText(page, text.planner.periods.subtitle).waitFor();
  await capture('timetable-editor', 'periods');
  await restartApp(page, '/tasks');
  await capture('tasks', 'empty');
});

defineScreenshots('timetable', async ({ page, text, capture }) => {
  const { planner } = text;
  await installApp(page, 'demo');
  await capture('home', 'default');
  await getButton(page, planner.lesson.title).click();
  await capture('lesson', 'default');
  await getButton(page, planner.lesson.options).click();
  await capture('lesson', 'menu');
  await selectMenuItem(page, planner.copy.action);
  await capture('lesson', 'copy');
  await getButton(page, text.common.action.close).click();
  await getButton(page, planner.lesson.options).click();
  await selectMenuItem(page, planner.lesson.cancel);
  await getText(page, planner.lesson.cancelTitle).waitFor();
  await capture('lesson', 'cancel');
  await restartApp(page, '/timetable');
  await capture('timetable', 'week');
  await page.getByRole('radio', { name: planner.view.month, exact: true }).click();
  await capture('timetable', 'month');
  await getButton(page, planner.event.addToCalendar).click();
  await selectMenuItem(page, planner.event.add.holiday);
  await capture('timetable', 'holiday-form');
  await getButton(page, text.common.action.close).click();
  await getButton(page, planner.event.addToCalendar).click();
  await selectMenuItem(page, planner.extra.add);
  await getText(page, planner.field.starts).waitFor();
  await capture('timetable', 'extra-class-form');
  await restartApp(page, `/timetable-editor/${demoYearId}`);
  await capture('timetable-editor', 'default');
  await getButton(page, planner.editor.otherTime).click();
  await capture('timetable-editor', 'slot');
  await getButton(page, text.common.action.done).click();
  await getButton(page, text.common.action.save).click();
  await capture('timetable-editor', 'change-date');
  await pickDateTime(page, planner.change.dateLabel, '2027-03-01');
  await getButton(page, planner.change.submit).click();
  await restartApp(page, `/timetable-editor/${demoYearId}`);
  await capture('timetable-editor', 'versions');
  await getButton(page, planner.editor.otherTime).click();
  await getButton(page, text.common.action.done).click();
  await getButton(page, text.common.action.save).click();
  await page.getByRole('checkbox').click();
  await capture('timetable-editor', 'replace-warning');
  await restartApp(page, '/timetable?date=2027-01-05');
  await capture('timetable', 'between-terms');
});

defineScreenshots('school', async ({ page, text, capture }) => {
  await installApp(page, 'demo', '/subjects');
  await capture('subjects', 'default');
  await getButton(page, text.school.year.listTitle).click();
  await capture('years', 'default');
  await getButton(page, text.common.action.moreFor.replace('{{name}}', '2026–27')).click();
  await selectMenuItem(page, text.common.action.delete);
  await capture('years', 'delete');
  await restartApp(page, `/subject/${demoSubjectIds.mathematics}`);
  await capture('subject', 'default');
  await restartApp(page, `/group/${demoGroupIds.eso2B}`);
  await capture('group', 'default');
  await restartApp(page, '/tasks');
  await capture('tasks', 'default');
  await getButton(page, text.tasks.new).click();
  await getButton(page, new RegExp(`^${text.tasks.form.group}`)).click();
  await selectMenuItem(page, '2º ESO B');
  await capture('tasks', 'form');
  await restartApp(page, '/');
  await setCondition(page, 'clock', '2027-01-19T11:30');
  await capture('home', 'next-with-note');
  await setCondition(page, 'clock', '2027-01-19T18:00');
  await capture('home', 'finished');
  await setCondition(page, 'clock', '2027-01-22T09:00');
  await capture('home', 'day-off');
  await setCondition(page, 'clock', '2027-03-23T09:00');
  await capture('home', 'between-terms');
  await setCondition(page, 'clock', '2027-07-01T09:00');
  await capture('home', 'year-over');
});

defineScreenshots('overflow', async ({ page, text, capture }) => {
  const { planner } = text;
  await installApp(page, 'demo', `/lesson/${createDemoId('slot:2:10:20')}_2027-06-22`);
  await capture('lesson', 'empty');
  await page.getByRole('textbox', { name: planner.lesson.plan }).fill('Kahoot');
  await getButton(page, planner.lesson.options).click();
  await selectMenuItem(page, planner.shift.action);
  await getButton(page, text.common.action.undo).waitFor();
  await restartApp(page, '/timetable');
  await capture('timetable', 'overflow');
  await getButton(page, planner.unscheduled.view).click();
  await getButton(page, /^Kahoot/).click();
  await capture('lesson', 'unscheduled');
  await restartApp(page, '/years');
  await getButton(page, text.common.action.moreFor.replace('{{name}}', '2026–27')).click();
  await selectMenuItem(page, text.school.year.archive);
  await getButton(page, /^2026–27/).click();
  await capture('subjects', 'archived');
});
