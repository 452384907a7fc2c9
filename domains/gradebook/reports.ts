import { i18n } from '@/core/i18n';
import { formatDate } from '@/core/i18n/format';
import { html, type Html } from '@/core/print/html';
import { A4_LANDSCAPE, A4_PORTRAIT, type PrintDocument } from '@/core/print/pdf';
import { joinDetails } from '@/core/text';

import {
  getAverage,
  getPeriodActivities,
  getRecordGrade,
  YEAR_PERIOD,
  type GradebookStructure,
} from './gradebook';
import {
  formatActivityKind,
  formatMarkPassCount,
  formatPassRate,
  getGradingPeriod,
  listGradingPeriods,
} from './labels';
import { buildMeeting, buildMeetingRow, type MeetingRow, type MeetingSource } from './meeting';
import { unmaskedPresenter, type PresentedValue } from './presenter';
import type { Student } from './schema';

const t = i18n.getFixedT(null, 'gradebook');
const { presentAverage, presentGrade, presentMark } = unmaskedPresenter;

// prettier-ignore
const styles = html`<style>
header { margin-bottom: 14pt; padding-bottom: 9pt; border-bottom: 1.5pt solid #1D61E7; }
h2 { margin: 16pt 0 5pt; font-size: 11.5pt; break-after: avoid; page-break-after: avoid; }
p { margin: 0; }
.comment { white-space: pre-wrap; }
table { table-layout: fixed; font-size: 9.5pt; }
th { padding: 5pt 6pt; background: #EEF0F4; font-size: 8pt; text-align: left; text-transform: uppercase; }
td { padding: 4pt 6pt; border-bottom: 0.5pt solid #D5D9E0; vertical-align: top; }
section + section { break-before: page; page-break-before: always; }
.secondary { color: #5F6673; font-size: 9pt; }
.number { width: 54pt; text-align: center; font-variant-numeric: tabular-nums; white-space: nowrap; }
.wide { width: 76pt; }
.failing { color: #C81E1E; }
.tiles { display: flex; gap: 8pt; margin-bottom: 12pt; }
.tile { flex: 1 1 auto; padding: 7pt 10pt; border-radius: 7pt; background: #F5F6F8; }
.tile b { display: block; font-size: 15pt; white-space: nowrap; }
.legend { margin: -5pt 0 7pt; }
</style>`;

const FAILING_SYMBOL = '▼';

function renderValue({ text, isFailing }: PresentedValue): Html {
  return isFailing ? html`<span class="failing">${FAILING_SYMBOL} ${text}</span>` : html`${text}`;
}

function renderMark({ mark, isProposed }: MeetingRow): Html {
  return html`${renderValue(presentMark(mark))}${isProposed && '*'}`;
}

function renderComment({ comment }: MeetingRow): Html {
  return html`<p class="comment">${comment}</p>`;
}

function renderTile(label: string, value: Html | string | number): Html {
  return html`<div class="tile"><span class="secondary">${label}</span><b>${value}</b></div>`;
}

function renderHeader(title: string, details: string): Html {
  return html`<header>
    <h1>${title}</h1>
    <p class="secondary">${details}</p>
  </header>`;
}

/**
 * Explains only the symbols that `tiles` and `details` use. The legend goes between them: at the end
 * it could be alone on a page.
 */
function renderWithLegend(rows: readonly MeetingRow[], tiles: Html, details: Html): Html {
  const notes = [
    [tiles, details].some(({ markup }) => markup.includes(FAILING_SYMBOL)) &&
      t('report.flagNote', { symbol: FAILING_SYMBOL }),
    rows.some(({ isProposed }) => isProposed) && t('report.proposedNote'),
  ].filter(Boolean);
  return html`<div class="tiles">${tiles}</div>
    ${notes.length > 0 && html`<p class="secondary legend">${notes.join(' ')}</p>`} ${details}`;
}

function describeSource({ gradebook, periodId, today }: MeetingSource): string {
  const { group, terms } = gradebook.structure;
  return joinDetails(
    group.subject.name,
    group.name,
    getGradingPeriod(terms, periodId).name,
    group.year.name,
    formatDate(today, 'long'),
  );
}

export function buildGroupReport(source: MeetingSource): PrintDocument {
  const {
    gradebook: { structure },
    periodId,
  } = source;
  const { rows, statistics, groupAverage } = buildMeeting(source);
  const periods = listGradingPeriods(structure.terms);
  const renderRow = (row: MeetingRow): Html =>
    html`<tr>
      <td class="secondary">${row.student.listNumber}</td>
      <td>${row.student.displayName}</td>
      ${periods.map(({ id }) => html`<td class="number">${renderValue(presentAverage(getAverage(row.record, id)))}</td>`)}
      <td class="number">${row.missingActivities.length || ''}</td>
      <td class="number"><b>${renderMark(row)}</b></td>
      <td>${renderComment(row)}</td>
    </tr>`;
  const tiles = html`${renderTile(joinDetails(t('summary.passRate'), formatMarkPassCount(statistics)), formatPassRate(statistics))}
  ${renderTile(t('summary.groupAverage'), renderValue(presentAverage(groupAverage)))}
  ${statistics.distribution.map(({ mark, studentCount }) => renderTile(mark, studentCount))}`;
  const table = html`<table>
    <thead>
      <tr>
        <th style="width: 30pt">#</th>
        <th style="width: 165pt">${t('grid.student')}</th>
        ${periods.map(({ shortName }) => html`<th class="number">${shortName}</th>`)}
        <th class="number wide">${t('meeting.missing')}</th>
        <th class="number wide">${t('meeting.mark')}</th>
        <th>${t('entry.comment')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
  const body = html`${renderHeader(t('meeting.title'), describeSource(source))}
  ${renderWithLegend(rows, tiles, table)}`;
  const title = joinDetails(
    t('report.group'),
    structure.group.name,
    getGradingPeriod(structure.terms, periodId).name,
  );
  return { title, pageSize: A4_LANDSCAPE, styles, body };
}

function renderTermGrades(
  structure: GradebookStructure,
  termId: string,
  { record }: MeetingRow,
): Html {
  const activities = getPeriodActivities(structure, termId);
  if (activities.length === 0) return html``;
  const activityRows = activities.map((activity) => {
    const grade = presentGrade(getRecordGrade(record, activity.id));
    const text =
      grade.fraction === null && grade.isSubmitted && !grade.status
        ? t('entry.submitted')
        : grade.label;
    return html`<tr class="${activity.guidanceOnly && 'secondary'}">
      <td>${activity.title}</td>
      <td>${formatActivityKind(activity, structure.weights)}</td>
      <td>${formatDate(activity.date, 'short')}</td>
      <td class="number">
        ${renderValue({ ...grade, text, isFailing: grade.isFailing && !activity.guidanceOnly })}
      </td>
    </tr>`;
  });
  return html`<h2>${getGradingPeriod(structure.terms, termId).name}</h2>
    <table>
      <thead>
        <tr>
          <th>${t('report.activity')}</th>
          <th style="width: 125pt">${t('activity.type')}</th>
          <th class="wide">${t('activity.date')}</th>
          <th class="number wide">${t('activity.fillGrade')}</th>
        </tr>
      </thead>
      <tbody>
        ${activityRows}
      </tbody>
    </table>`;
}

/** One section per student. A section holds only that student's data, and no group statistics. */
export function buildStudentReports(
  source: MeetingSource,
  students: readonly Student[],
): PrintDocument {
  const {
    gradebook: { structure },
    periodId,
  } = source;
  const rows = students.map((student) => buildMeetingRow(source, student));
  const terms = structure.terms.filter(({ id }) => periodId === YEAR_PERIOD || id === periodId);
  const sections = rows.map((row) => {
    const averageTiles = listGradingPeriods(structure.terms).map(({ id, name }) =>
      renderTile(name, renderValue(presentAverage(getAverage(row.record, id)))),
    );
    const tiles = html`${averageTiles}${renderTile(t('meeting.officialMark'), renderMark(row))}`;
    const comment =
      row.comment !== '' &&
      html`<h2>${t('entry.comment')}</h2>
        ${renderComment(row)}`;
    const missingWork =
      row.missingActivities.length > 0 &&
      html`<h2>${t('meeting.missingWork')}</h2>
        <p>${joinDetails(...row.missingActivities.map(({ title }) => title))}</p>`;
    const termTables = terms.map(({ id }) => renderTermGrades(structure, id, row));
    return html`<section>
      ${renderHeader(row.student.displayName, describeSource(source))}
      ${renderWithLegend([row], tiles, html`${comment}${missingWork}${termTables}`)}
    </section>`;
  });
  const subject = rows.length === 1 ? rows[0]?.student.displayName : structure.group.name;
  const title = joinDetails(
    t('report.student'),
    subject,
    getGradingPeriod(structure.terms, periodId).name,
  );
  return { title, pageSize: A4_PORTRAIT, styles, body: html`${sections}` };
}
