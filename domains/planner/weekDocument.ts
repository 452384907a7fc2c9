import type { CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import { formatDate } from '@/core/i18n/format';
import { html, type Html } from '@/core/print/html';
import { A4_LANDSCAPE, type PrintDocument } from '@/core/print/pdf';
import { joinDetails } from '@/core/text';
import { accentColors } from '@/tokens';

import {
  formatDayOff,
  formatDaysRange,
  formatTimeRange,
  getAgenda,
  isCancelledItem,
  selectVisibleDays,
  type AgendaDay,
  type AgendaItem,
} from './agenda';
import { getWeekRange } from './dateRanges';

const styles = html`<style>
  h1 {
    margin-bottom: 10pt;
    font-size: 16pt;
  }
  table {
    table-layout: fixed;
    font-size: 8.5pt;
    line-height: 1.3;
  }
  th,
  td {
    border: 0.5pt solid #d1d5db;
    padding: 4pt;
    text-align: left;
    vertical-align: top;
  }
  thead th {
    background: #f3f4f6;
    font-size: 9.5pt;
  }
  .time {
    width: 36pt;
    color: #5f6673;
    font-weight: 600;
  }
  .off {
    background: #f3f4f6;
  }
  .item {
    border-left: 2.5pt solid;
    padding-left: 4pt;
  }
  .item + .item {
    margin-top: 4pt;
  }
  .detail {
    color: #5f6673;
    font-size: 7.5pt;
    font-weight: 400;
  }
  .text {
    white-space: pre-wrap;
  }
</style>`;

function buildItem(item: AgendaItem): Html {
  const occurrence = item.type === 'class' ? item.occurrence : null;
  const lesson = occurrence?.isCancelled ? null : occurrence?.lesson;
  const details = joinDetails(
    formatTimeRange(item),
    occurrence?.group.subject.name,
    item.room,
    isCancelledItem(item) && i18n.t('planner:status.cancelled'),
  );
  // prettier-ignore
  return html`<div class="item" style="border-color: ${accentColors[occurrence?.group.subject.color ?? 'slate']}">
    <b>${item.title}</b><div class="detail">${details}</div>
    <div class="text">${lesson?.plan}</div>
    ${lesson?.homework && html`<div class="text"><b>${i18n.t('planner:lesson.homework')}:</b> ${lesson.homework}</div>`}
  </div>`;
}

function buildHeading({ date, dayOff, markers }: AgendaDay): Html {
  const notes = joinDetails(dayOff && formatDayOff(dayOff), ...markers.map(({ title }) => title));
  return html`<th>
    ${formatDate(date, 'weekdayDayMonth')}
    <div class="detail">${notes}</div>
  </th>`;
}

function buildCell({ dayOff, items }: AgendaDay, startTime: string): Html {
  return html`<td class="${dayOff && 'off'}">
    ${items.filter((item) => item.startTime === startTime).map(buildItem)}
  </td>`;
}

/** The week of `date` as a table of start times by days, with each plan and its homework. */
export function buildWeekDocument(database: Database, date: CalendarDate): PrintDocument {
  const agenda = getAgenda(database, getWeekRange(date));
  const days = selectVisibleDays(agenda.days);
  const startTimes = [
    ...new Set(days.flatMap(({ items }) => items.map(({ startTime }) => startTime))),
  ].sort();
  const title = joinDetails(
    i18n.t('planner:print.title'),
    formatDaysRange(days),
    agenda.year?.name,
  );
  const rows = startTimes.map(
    (startTime) =>
      html`<tr>
        <td class="time">${startTime}</td>
        ${days.map((day) => buildCell(day, startTime))}
      </tr>`,
  );
  const body = html`<h1>${title}</h1>
    <table>
      <thead>
        <tr>
          <th class="time"></th>
          ${days.map(buildHeading)}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
  return { title, pageSize: A4_LANDSCAPE, styles, body };
}
