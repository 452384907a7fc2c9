import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import { formatDate, formatDecimal } from '@/core/i18n/format';
import { html, type Html } from '@/core/print/html';
import { A4_LANDSCAPE, type PrintDocument } from '@/core/print/pdf';
import { joinDetails } from '@/core/text';
import { listCriteria } from '@/domains/curriculum/repository';
import { getGrade } from '@/domains/gradebook/grades';
import { unmaskedPresenter } from '@/domains/gradebook/presenter';
import type { Activity, Student } from '@/domains/gradebook/schema';
import { getGroup } from '@/domains/school/queries';

import { calculateRowPercent } from './grading';
import type { Rubric, RubricRow, Selections } from './schema';
import { listSelections } from './scores';
import { buildStudentHeader, studentHeaderStyles, type StudentHeader } from './studentHeader';

const t = i18n.getFixedT(null, 'rubrics');

// prettier-ignore
const styles = html`${studentHeaderStyles}<style>
section + section { page-break-before: always; }
.rubric { table-layout: fixed; font-size: 9.5pt; }
.rubric th, .rubric td { padding: 6pt 7pt; border: 0.75pt solid #9CA3AF; text-align: left; vertical-align: top; white-space: pre-line; }
.rubric thead th { background: #EEF0F4; }
.rubric td { height: 46pt; }
.rubric small { display: block; color: #4B5563; font-weight: 400; }
.rubric .selected { background: #DCE8FD; border: 2pt solid #1D61E7; font-weight: 600; }
.mark { float: right; margin-left: 4pt; color: #1D61E7; }
.comments { margin-top: 10pt; white-space: pre-line; page-break-inside: avoid; }
</style>`;

interface RubricSheet {
  header: StudentHeader;
  context?: string;
  selections?: Selections;
  comment?: string;
}

function buildRow(
  database: Database,
  { rows, levels }: Rubric,
  row: RubricRow,
  selectedIndex?: number | null,
): Html {
  const [criterion] = listCriteria(database, row.criterionId ? [row.criterionId] : []);
  const details = joinDetails(
    criterion?.code,
    t('share', { percent: calculateRowPercent(rows, row) }),
  );
  // prettier-ignore
  const cells = levels.map((_, index) => index === selectedIndex
    ? html`<td class="selected"><span class="mark">✓</span>${row.descriptors[index]}</td>`
    : html`<td>${row.descriptors[index]}</td>`);
  // prettier-ignore
  return html`<tr><th>${row.title}<small>${details}</small></th>${cells}</tr>`;
}

function buildSheet(
  database: Database,
  rubric: Rubric,
  { header, context, selections, comment }: RubricSheet,
): Html {
  // prettier-ignore
  const levelCells = rubric.levels.map(({ label, score }) => html`<th>${label}<small>${formatDecimal(score)}</small></th>`);
  const rows = rubric.rows.map((row, index) =>
    buildRow(database, rubric, row, selections?.[index]),
  );
  // prettier-ignore
  return html`<section><p class="context">${context}</p><h1>${rubric.title}</h1>${buildStudentHeader(header)}
<table class="rubric"><thead><tr><th></th>${levelCells}</tr></thead><tbody>${rows}</tbody></table>
${comment && html`<p class="comments"><b>${t('print.comments')}:</b> ${comment}</p>`}</section>`;
}

export function buildBlankRubricDocument(database: Database, rubric: Rubric): PrintDocument {
  return {
    title: rubric.title,
    pageSize: A4_LANDSCAPE,
    styles,
    body: buildSheet(database, rubric, { header: {} }),
  };
}

/** Each student starts on a new sheet, which holds no classmate's data. */
export function buildScoredRubricDocument(
  database: Database,
  rubric: Rubric,
  activity: Activity,
  students: Student[],
): PrintDocument {
  const group = getGroup(database, activity.groupId);
  const selectionsByStudent = listSelections(database, activity.id, rubric.id);
  const sheets = students.map((student) => {
    const grade = getGrade(database, { activityId: activity.id, studentId: student.id });
    return buildSheet(database, rubric, {
      header: {
        name: student.displayName,
        group: group?.name,
        date: formatDate(activity.date, 'medium'),
        grade: unmaskedPresenter.presentGrade(grade).text,
      },
      context: joinDetails(group?.subject.name, activity.title),
      selections: selectionsByStudent[student.id],
      comment: grade.comment,
    });
  });
  const title = `${activity.title} - ${students.length === 1 ? students[0]?.displayName : group?.name}`;
  return { title, pageSize: A4_LANDSCAPE, styles, body: html`${sheets}` };
}
