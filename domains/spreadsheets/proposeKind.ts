import { extractRubric, proposeRubricHeaderRowNumber } from './extractRubric';
import { createRubricContent, hasValidGrid } from './importRubric';
import type { ImportKind } from './mapping';
import { proposeMapping } from './proposeMapping';
import { findTitledHeaderRow, proposeHeaderRowNumber } from './proposeStudentMapping';
import type { Sheet } from './workbook';

/** For a file that arrives by "Open with", where the teacher has not yet said what it holds. */
export function proposeKind(sheet: Sheet): ImportKind {
  if (!findTitledHeaderRow(sheet)) {
    const rubric = extractRubric(sheet, proposeRubricHeaderRowNumber(sheet));
    const hasSentences = rubric.rows.some(({ descriptors }) =>
      descriptors.every((text) => text.includes(' ')),
    );
    if (hasSentences && hasValidGrid(createRubricContent('', rubric, []))) return 'rubric';
  }
  const { gradeColumns } = proposeMapping(sheet, 'grades', proposeHeaderRowNumber(sheet), []);
  return gradeColumns.some((column) => column.isIncluded) ? 'grades' : 'roster';
}
