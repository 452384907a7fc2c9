import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { es } from '@/core/i18n/es';

import { createRubricCsv } from '../fixtures/spreadsheets';
import {
  captureSharedFile,
  expect,
  selectMenuItem,
  setCondition,
  test,
  type TestFile,
} from './preview';
import { EXAM, FIRST_STUDENT, GROUP, PROJECT, SECOND_STUDENT } from './schoolYearData';
import {
  getActiveText,
  getField,
  getGradeCell,
  matchPrefix,
  openArea,
  openGradebook,
  pressButtons,
  selectMoreOption,
  selectRadio,
} from './schoolYearSteps';
import { chooseFile } from './spreadsheetSteps';

const { common, exams, gradebook, rubrics, spreadsheets } = es;

function extractPdfText({ buffer }: TestFile): string {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: buffer, encoding: 'utf8' });
}

/** From the first exam to the assessment meeting. `getTablet` returns the shared installation. */
export function defineAssessmentTests(getTablet: () => Page): void {
  test('school year: an exam is written, printed and graded', async () => {
    const tablet = getTablet();
    await setCondition(tablet, 'clock', '2026-10-20T17:00');
    await openGradebook(tablet, GROUP);
    await selectMoreOption(tablet, gradebook.group.exams);
    await pressButtons(tablet, exams.new);
    await getField(tablet, exams.header.title).fill(EXAM);
    await pressButtons(tablet, common.action.create, exams.question.add);
    await getField(tablet, exams.question.text).fill('Calcula el opuesto de -7');
    await pressButtons(tablet, common.action.save, matchPrefix(exams.activity.create));
    await pressButtons(tablet, common.action.create, exams.print.preview);
    const examFile = await captureSharedFile(tablet, () =>
      pressButtons(tablet, common.action.exportPdf),
    );
    expect(extractPdfText(examFile)).toContain('Calcula el opuesto de -7');
    await pressButtons(tablet, common.action.close);

    await openArea(tablet, 'grades');
    await getGradeCell(tablet, FIRST_STUDENT, EXAM).click();
    await tablet.keyboard.type('8,5\n3\n');
    await expect(getGradeCell(tablet, FIRST_STUDENT, gradebook.grid.average)).toHaveText('8,50');
    await expect(getGradeCell(tablet, SECOND_STUDENT, gradebook.grid.average)).toHaveText('3,00');
  });

  test('school year: an imported rubric grades a project by criterion', async () => {
    const tablet = getTablet();
    await selectMoreOption(tablet, gradebook.group.rubrics);
    await pressButtons(tablet, rubrics.import);
    await chooseFile(tablet, `${PROJECT}.csv`, createRubricCsv(), es);
    await pressButtons(tablet, spreadsheets.preview.confirm);
    await getActiveText(tablet, PROJECT).click();
    await pressButtons(tablet, rubrics.createActivity);
    await pressButtons(tablet, common.action.create);
    await tablet
      .getByRole('radio', { name: /^Excelente / })
      .first()
      .click();
    await tablet
      .getByRole('radio', { name: /^Bien / })
      .last()
      .click();
    await pressButtons(tablet, common.action.back);

    await openArea(tablet, 'grades');
    await expect(getGradeCell(tablet, FIRST_STUDENT, PROJECT)).toHaveText('9,0');
    await selectRadio(tablet, gradebook.view.criteria);
    await expect(getActiveText(tablet, '1.1')).toBeVisible();
    await expect(getActiveText(tablet, '9,00')).toBeVisible();
    await selectRadio(tablet, gradebook.view.activities);
  });

  test('school year: the assessment meeting confirms the marks and exports a report', async () => {
    const tablet = getTablet();
    await setCondition(tablet, 'clock', '2026-12-16T16:00');
    await pressButtons(tablet, gradebook.meeting.title, gradebook.meeting.confirmAll);
    await expect(getGradeCell(tablet, SECOND_STUDENT, gradebook.meeting.officialMark)).toHaveText(
      'IN',
    );
    await pressButtons(tablet, gradebook.report.title);
    const report = await captureSharedFile(tablet, () =>
      selectMenuItem(tablet, gradebook.report.group),
    );

    expect(extractPdfText(report)).toMatch(/Zamora Gil, Hugo.*3,00.*IN/);
  });
}
