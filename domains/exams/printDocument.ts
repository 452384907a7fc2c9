import { UserFacingError } from '@/core/errors';
import { getAttachmentUri } from '@/core/files';
import { i18n } from '@/core/i18n';
import { formatDate } from '@/core/i18n/format';
import type { FileStorage } from '@/core/ports/fileStorage';
import { html, type Html } from '@/core/print/html';
import { A4_PORTRAIT, type PrintDocument } from '@/core/print/pdf';
import { joinDetails } from '@/core/text';
import { buildStudentHeader, studentHeaderStyles } from '@/domains/rubrics/studentHeader';

import { formatCorrectAnswer, formatPoints, getOptionLetter } from './labels';
import type { ExamDetails } from './repository';
import type { AnswerFormat, Question } from './schema';

const t = i18n.getFixedT(null, 'exams');

const LINE_HEIGHT_PT = 24;
const GRID_COLUMN_COUNT = 41;

// prettier-ignore
const styles = html`${studentHeaderStyles}<style>
section + section { page-break-before: always; }
.instructions { margin: 0 0 8pt; padding: 7pt 9pt; background: #F3F4F6; white-space: pre-wrap; }
.total { margin: 0; color: #4B5563; text-align: right; }
.question { position: relative; padding: 13pt 0 0 22pt; page-break-inside: avoid; }
.question > b { position: absolute; left: 0; }
.points { float: right; margin-left: 12pt; color: #4B5563; font-size: 9pt; white-space: nowrap; }
.text { white-space: pre-wrap; }
.question img { display: block; max-width: 100%; max-height: 190pt; margin: 8pt auto 0; }
.option { position: relative; margin-top: 6pt; padding-left: 19pt; }
.option::before { content: ''; position: absolute; top: 2pt; left: 0; width: 10pt; height: 10pt; border: 0.75pt solid #374151; border-radius: 2pt; }
.inline { display: inline-block; margin-right: 28pt; }
.line { height: ${LINE_HEIGHT_PT}pt; border-bottom: 0.5pt solid #9CA3AF; }
.grid { display: block; width: 100%; margin-top: 7pt; overflow: visible; }
.key { margin-top: 12pt; table-layout: fixed; }
.key td { padding: 7pt; border: 0.75pt solid #9CA3AF; vertical-align: top; white-space: pre-wrap; }
.key small { display: block; color: #4B5563; }
</style>`;

/** Square cells, two to a line. */
function buildGrid(lineCount: number): Html {
  const rowCount = 2 * lineCount;
  const rows = Array.from({ length: rowCount + 1 }, (_, y) => `M0 ${y}H${GRID_COLUMN_COUNT}`);
  const columns = Array.from({ length: GRID_COLUMN_COUNT + 1 }, (_, x) => `M${x} 0V${rowCount}`);
  // prettier-ignore
  return html`<svg class="grid" viewBox="0 0 ${GRID_COLUMN_COUNT} ${rowCount}"><path d="${rows}${columns}" stroke="#C4CAD4" stroke-width="0.04"/></svg>`;
}

// prettier-ignore
function buildAnswerArea(answer: AnswerFormat): Html | null {
  if (answer.kind === 'trueFalse') {
    return html`<div class="option inline">${t('question.true')}</div><div class="option inline">${t('question.false')}</div>`;
  }
  if (answer.kind === 'multipleChoice') {
    return html`${answer.options.map(({ text }, index) => html`<div class="option">${getOptionLetter(index)}) ${text}</div>`)}`;
  }
  if (answer.lineCount === 0) return null;
  if (answer.space === 'grid') return buildGrid(answer.lineCount);
  if (answer.space === 'blank') return html`<div style="height: ${answer.lineCount * LINE_HEIGHT_PT}pt"></div>`;
  return html`${Array.from({ length: answer.lineCount }, () => html`<div class="line"></div>`)}`;
}

async function buildImage(files: FileStorage, filePath: string, number: number): Promise<Html> {
  const uri = getAttachmentUri(files, filePath);
  if (files.getSize(uri) === null) throw new UserFacingError(t('print.missingImage', { number }));
  // prettier-ignore
  return html`<img src="data:image/jpeg;base64,${await files.readBase64(uri)}">`;
}

async function buildQuestion(
  files: FileStorage,
  question: Question,
  number: number,
): Promise<Html> {
  const image = question.filePath && (await buildImage(files, question.filePath, number));
  // prettier-ignore
  return html`<div class="question"><b>${number}.</b><span class="points">${formatPoints(question.points)}</span>
<div class="text">${question.text}</div>${image}${buildAnswerArea(question.answer)}</div>`;
}

// prettier-ignore
function buildAnswerKey({ title, questions }: ExamDetails): Html {
  const rows = questions.map(({ text, answer, points }, index) => html`<tr><td style="width: 7%"><b>${index + 1}.</b></td>
<td><small>${text}</small><b>${formatCorrectAnswer(answer) || '–'}</b></td><td style="width: 16%">${formatPoints(points)}</td></tr>`);
  return html`<section><p class="context">${title}</p><h1>${t('print.answerKey')}</h1><table class="key">${rows}</table></section>`;
}

/** The answer key starts on its own sheet, so that it can be left out of the photocopies. */
export async function buildExamDocument(
  files: FileStorage,
  exam: ExamDetails,
  hasAnswerKey: boolean,
): Promise<PrintDocument> {
  const { title, heading, group, date, instructions, totalPoints } = exam;
  const questions = await Promise.all(
    exam.questions.map((question, index) => buildQuestion(files, question, index + 1)),
  );
  const header = buildStudentHeader({
    group: group?.name,
    date: date ? formatDate(date, 'medium') : undefined,
  });
  // prettier-ignore
  const body = html`<section><p class="context">${joinDetails(heading, group?.subject.name)}</p><h1>${title}</h1>${header}
${instructions && html`<p class="instructions">${instructions}</p>`}
<p class="total">${t('total')}: ${formatPoints(totalPoints)}</p>${questions}</section>${hasAnswerKey && buildAnswerKey(exam)}`;
  return { title, pageSize: A4_PORTRAIT, styles, body };
}
