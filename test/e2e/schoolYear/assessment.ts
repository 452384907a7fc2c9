import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { es } from '@/core/i18n/es';

import { createRubricCsv } from '../../fixtures/spreadsheets';
import {
  captureSharedFile,
  expect,
  selectMenuItem,
  setCondition,
  test,
  type TestFile,
} from '../preview';
import { EXAM, FIRST_STUDENT, GROUP, PROJECT, SECOND_STUDENT } from './data';
import {
  getActiveText,
  getField,
  getGradeCell,
  isPhone,
  matchPrefix,
  openArea,
  openGradebook,
  openGrades,
  openMeeting,
  pressButtons,
  selectMoreOption,
  selectRadio,
} from './steps';
import { chooseFile } from '../spreadsheetSteps';

const { common, exams, gradebook, rubrics, spreadsheets } = es;

function extractPdfText({ buffer }: TestFile): string {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: buffer, encoding: 'utf8' });
}

/** From the first exam to the assessment meeting. `getPage` returns the shared installation. */
export function defineAssessmentTests(getPage: () => Page): void {
  test('school year: an exam is written, printed and graded', async () => {
    const page = getPage();
    await setCondition(page, 'clock', '2026-10-20T17:00');
    await openGradebook(page, GROUP);
    await selectMoreOption(page, gradebook.group.exams);
    await pressButtons(page, exams.new);
    await getField(page, exams.header.title).fill(EXAM);
    await pressButtons(page, common.action.create, exams.question.add);
    await getField(page, exams.question.text).fill('Calcula el opuesto de -7');
    await pressButtons(page, common.action.save, matchPrefix(exams.activity.create));
    await pressButtons(page, common.action.create, exams.print.preview);
    const examFile = await captureSharedFile(page, () =>
      pressButtons(page, common.action.exportPdf),
    );
    expect(extractPdfText(examFile)).toContain('Calcula el opuesto de -7');
    await pressButtons(page, common.action.close);

    await openArea(page, 'grades');
    await openGrades(page, EXAM);
    await getGradeCell(page, FIRST_STUDENT, EXAM).click();
    const { separator, next } = gradebook.entry;
    await pressButtons(page, '8', separator, '5', next, '3', next);
    if (isPhone(page)) {
      await pressButtons(page, common.action.back);
      await selectRadio(page, gradebook.view.students);
    }
    await expect(getGradeCell(page, FIRST_STUDENT, gradebook.grid.average)).toHaveText('8,50');
    await expect(getGradeCell(page, SECOND_STUDENT, gradebook.grid.average)).toHaveText('3,00');
    await selectRadio(page, gradebook.view.activities);
  });

  test('school year: an imported rubric grades a project by criterion', async () => {
    const page = getPage();
    await selectMoreOption(page, gradebook.group.rubrics);
    await pressButtons(page, rubrics.import);
    await chooseFile(page, `${PROJECT}.csv`, createRubricCsv(), es);
    await pressButtons(page, spreadsheets.preview.confirm);
    await getActiveText(page, PROJECT).click();
    await pressButtons(page, rubrics.createActivity);
    await pressButtons(page, common.action.create);
    await page
      .getByRole('radio', { name: /^Excelente / })
      .first()
      .click();
    await page
      .getByRole('radio', { name: /^Bien / })
      .last()
      .click();
    await pressButtons(page, common.action.back);

    await openArea(page, 'grades');
    await openGrades(page, PROJECT);
    await expect(getGradeCell(page, FIRST_STUDENT, PROJECT)).toContainText('9,0');
    if (isPhone(page)) await pressButtons(page, common.action.back);
    await selectRadio(page, gradebook.view.criteria);
    await expect(getActiveText(page, '1.1')).toBeVisible();
    await expect(getActiveText(page, '9,00')).toBeVisible();
    await selectRadio(page, gradebook.view.activities);
  });

  test('school year: the assessment meeting confirms the marks and exports a report', async () => {
    const page = getPage();
    await setCondition(page, 'clock', '2026-12-16T16:00');
    await openMeeting(page);
    await expect(getGradeCell(page, SECOND_STUDENT, gradebook.meeting.officialMark)).toHaveText(
      'IN',
    );
    await pressButtons(page, gradebook.meeting.confirmAll);
    await expect(getActiveText(page, gradebook.meeting.confirmed)).toBeVisible();
    await pressButtons(page, gradebook.report.title);
    const report = await captureSharedFile(page, () =>
      selectMenuItem(page, gradebook.report.group),
    );

    expect(extractPdfText(report)).toMatch(/Zamora Gil, Hugo.*3,00.*IN/);
  });
}
