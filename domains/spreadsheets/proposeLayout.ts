import { extractRubric, proposeRubricHeaderRowNumber } from './extractRubric';
import { createRubricContent, hasValidGrid } from './importRubric';
import type { ImportKind, Question } from './mapping';
import { proposeMapping } from './proposeMapping';
import {
  findPreferredIndex,
  findTitledHeaderRow,
  proposeTableHeaderRowNumber,
} from './proposeStudentMapping';
import type { Sheet } from './workbook';

export function proposeHeaderRowNumber(sheet: Sheet, kind: ImportKind): number | null {
  return kind === 'rubric'
    ? proposeRubricHeaderRowNumber(sheet)
    : proposeTableHeaderRowNumber(sheet);
}

function hasStudentHeader(sheet: Sheet): boolean {
  return findTitledHeaderRow(sheet) !== undefined;
}

/** A grid of levels in which some row has several words in every cell. */
function hasRubric(sheet: Sheet): boolean {
  const rubric = extractRubric(sheet, proposeRubricHeaderRowNumber(sheet));
  const hasDescriptors = rubric.rows.some(({ descriptors }) =>
    descriptors.every((text) => text.includes(' ')),
  );
  return hasDescriptors && hasValidGrid(createRubricContent('', rubric, []));
}

/** The sheet that has one of `preferredNames`, else the first that holds data of this `kind`. */
export function proposeSheet(
  sheets: [Sheet, ...Sheet[]],
  kind: ImportKind,
  preferredNames: string[],
): Sheet {
  const namedSheet =
    sheets[
      findPreferredIndex(
        sheets.map(({ name }) => name),
        preferredNames,
      )
    ];
  return namedSheet ?? sheets.find(kind === 'rubric' ? hasRubric : hasStudentHeader) ?? sheets[0];
}

/** For a file that arrives by "Open with", where the teacher has not yet said what it holds. */
export function proposeKind(sheets: [Sheet, ...Sheet[]]): ImportKind {
  if (sheets.some((sheet) => !hasStudentHeader(sheet) && hasRubric(sheet))) return 'rubric';
  const sheet = proposeSheet(sheets, 'grades', []);
  const { gradeColumns } = proposeMapping(sheet, 'grades', proposeTableHeaderRowNumber(sheet), []);
  return gradeColumns.some((column) => column.isIncluded) ? 'grades' : 'roster';
}

export function listLayoutQuestions(
  sheetCount: number,
  headerRowNumber: number | null,
): Question[] {
  const questions: Question[] = [];
  if (sheetCount > 1) questions.push('sheet');
  if (headerRowNumber !== 1) questions.push('header');
  return questions;
}
