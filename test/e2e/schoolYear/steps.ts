import type { Browser, Locator, Page, ViewportSize } from '@playwright/test';

import { es } from '@/core/i18n/es';
import { TABLET_MIN_WIDTH } from '@/tokens';

import { expect, installApp, selectMenuItem, setCondition } from '../preview';

const TAB_BAR_AREAS = ['home', 'timetable', 'grades', 'more'];

/** Replaces each `{{name}}` of a translation with `values[name]`. */
export function formatText(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}

/** Matches a name that starts with `prefix`, taken literally and in any case. */
export function matchPrefix(prefix: string): RegExp {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`, 'i');
}

/** Installs the app without data on a new Spanish device. Uncaught errors go to `pageErrors`. */
export async function installOnNewDevice(
  browser: Browser,
  viewport: ViewportSize,
  localDateTime: string,
  pageErrors: Error[],
): Promise<Page> {
  const page = await browser.newPage({ viewport, locale: 'es-ES' });
  page.on('pageerror', (error) => pageErrors.push(error));
  await installApp(page, 'empty');
  await setCondition(page, 'clock', localDateTime);
  return page;
}

export function isPhone(page: Page): boolean {
  return (page.viewportSize()?.width ?? 0) < TABLET_MIN_WIDTH;
}

/** Tabs that were opened earlier stay in the document, inert, and Playwright still matches them. */
function excludeInactiveTabs(locator: Locator): Locator {
  return locator.and(locator.page().locator(':not([inert] *)')).filter({ visible: true });
}

export function getActiveButton(page: Page, name: string | RegExp): Locator {
  return excludeInactiveTabs(page.getByRole('button', { name, exact: true })).last();
}

export function getActiveText(page: Page, text: string | RegExp): Locator {
  return excludeInactiveTabs(page.getByText(text, { exact: true })).last();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getActiveButton(page, name).click();
}

export function getField(page: Page, label: string): Locator {
  return excludeInactiveTabs(page.getByRole('textbox', { name: label, exact: true })).last();
}

/** Chooses an option of a `SelectField`, and waits until the field shows it. */
export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  const field = getActiveButton(page, matchPrefix(`${label}:`));
  await field.click();
  await selectMenuItem(page, option);
  await expect(field).toContainText(option);
}

export async function selectRadio(page: Page, name: string | RegExp): Promise<void> {
  await excludeInactiveTabs(page.getByRole('radio', { name, exact: true }))
    .last()
    .click();
}

export async function openArea(page: Page, name: keyof typeof es.common.navigation): Promise<void> {
  if (isPhone(page) && !TAB_BAR_AREAS.includes(name)) {
    await openArea(page, 'more');
    await pressButtons(page, es.common.navigation[name]);
  } else {
    await page.getByRole('link', { name: es.common.navigation[name], exact: true }).click();
  }
  await expect(page).toHaveURL(({ pathname }) => pathname === (name === 'home' ? '/' : `/${name}`));
}

export async function openGroup(page: Page, groupName: string): Promise<void> {
  await openArea(page, 'subjects');
  await pressButtons(page, matchPrefix(groupName));
}

export async function openGradebook(page: Page, groupName: string): Promise<void> {
  await openArea(page, 'grades');
  await switchGradebookGroup(page, groupName);
}

export async function switchGradebookGroup(page: Page, groupName: string): Promise<void> {
  await pressButtons(page, es.gradebook.group.switch);
  await selectMenuItem(page, groupName);
  await expect(page.getByRole('heading', { name: groupName })).toBeVisible();
}

export function getGradeCell(page: Page, studentName: string, column: string): Locator {
  return getActiveButton(page, matchPrefix(`${studentName}, ${column}`));
}

/** Shows the grades of an activity, which a tablet has in its grid already. */
export async function openGrades(page: Page, activityTitle: string): Promise<void> {
  if (isPhone(page)) await pressButtons(page, matchPrefix(activityTitle));
}

export async function openMeeting(page: Page): Promise<void> {
  if (isPhone(page)) await selectMoreOption(page, es.gradebook.meeting.title);
  else await pressButtons(page, es.gradebook.meeting.title);
}

/** Selects a weekday in a phone's week strip. A tablet shows the whole week. */
export async function showDay(page: Page, weekday: string): Promise<void> {
  if (isPhone(page)) await selectRadio(page, matchPrefix(`${weekday},`));
}

/** The panel of class mode is a sheet on a phone, which this opens and closes. */
export async function expectInLessonPanel(page: Page, ...texts: string[]): Promise<void> {
  await getActiveButton(page, es.classMode.end.button).waitFor();
  if (isPhone(page)) await page.getByRole('switch', { name: es.classMode.panel.title }).click();
  for (const text of texts) await expect(getActiveText(page, text)).toBeVisible();
  if (isPhone(page)) await pressButtons(page, es.common.action.close);
}

export async function addTimetableSlot(page: Page, weekday: string, time: string): Promise<void> {
  await pressButtons(page, matchPrefix(formatText(es.planner.editor.emptyCell, { weekday, time })));
}

/** A class in the timetable, whose label starts with its group, day and start time. */
export function getClass(page: Page, groupName: string, day: string, time: string): Locator {
  return getActiveButton(page, new RegExp(`^${groupName} · ${day}[ \\d]* · ${time}`, 'i'));
}

/** Waits until the status on Home reports that every change was exchanged. */
export async function waitForSync(page: Page): Promise<void> {
  const { statusLabel, shortPhase } = es.sync;
  await getActiveButton(page, formatText(statusLabel, { status: shortPhase.synced })).waitFor({
    timeout: 90_000,
  });
}

/** Turns sync on in Settings, and returns to Home once the first sync has finished. */
export async function turnSyncOn(page: Page): Promise<void> {
  await openArea(page, 'settings');
  await page.getByRole('switch', { name: es.sync.toggle.label }).click();
  await pressButtons(page, es.sync.action.choose);
  await openArea(page, 'home');
  await waitForSync(page);
}

export async function selectMoreOption(page: Page, label: string): Promise<void> {
  await pressButtons(page, es.common.action.more);
  await selectMenuItem(page, label);
}

export async function expectStudentCount(
  page: Page,
  rowTitle: string,
  count: number,
): Promise<void> {
  await expect(getActiveButton(page, matchPrefix(rowTitle))).toContainText(
    formatText(es.school.count.students_other, { count }),
  );
}
