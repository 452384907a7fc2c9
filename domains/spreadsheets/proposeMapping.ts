import { i18n } from '@/core/i18n';
import { MAX_TITLE_LENGTH } from '@/core/validation';

import { DEFAULT_MAXIMUM_SCORE } from './gradeValues';
import { classifyColumns, findHeader, getUpperTitle } from './header';
import type { GradeColumn, Question, StudentMapping, TableMapping } from './mapping';
import { proposeStudentMapping } from './proposeStudentMapping';
import { selectStudentRows } from './studentRows';
import {
  findActivityType,
  findMaximumScoreText,
  findTermIndex,
  isGuidanceLabel,
} from './vocabulary';
import {
  createTextCell,
  formatColumnLetter,
  getCellNumber,
  getCellText,
  type Cell,
  type Sheet,
  type SheetRow,
} from './workbook';

/** Identifiers, telephone numbers, e-mail addresses and dates. */
const PERSONAL_VALUE_PATTERN =
  /^\D?[\d ]{5,}\D?$|^\+\d[\d ]{7,}$|\S@\S|^\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}/;

export function getColumnTitle(header: SheetRow | undefined, columnIndex: number): string {
  const title = getCellText(header, columnIndex).slice(0, MAX_TITLE_LENGTH);
  return title || i18n.t('spreadsheets:column', { letter: formatColumnLetter(columnIndex) });
}

function listCells(rows: SheetRow[], columnIndex: number): Cell[] {
  return rows.flatMap((row) => row.cells[columnIndex] ?? []);
}

function hasPersonalValues(cells: Cell[]): boolean {
  return (
    cells.filter((cell) => cell.format === 'date' || PERSONAL_VALUE_PATTERN.test(cell.text))
      .length *
      2 >
    cells.length
  );
}

/** A cell that shows 80% stores 0.8, so the maximum of its column is 1. */
function hasPercentages(cells: Cell[]): boolean {
  const numericCells = cells.filter((cell) => getCellNumber(cell) !== null);
  return (
    numericCells.length > 0 &&
    numericCells.every(({ format, number = 0 }) => format === 'percent' && number <= 1)
  );
}

function findPositiveNumber(cells: (Cell | undefined)[]): number | undefined {
  return cells.map((cell) => getCellNumber(cell) ?? 0).find((number) => number > 0);
}

function proposeGradeColumns(sheet: Sheet, mapping: StudentMapping): GradeColumn[] {
  const header = findHeader(sheet, mapping.headerRowNumber);
  const { rows, labelledRows } = selectStudentRows(sheet, mapping);
  const kinds = classifyColumns(sheet, mapping.headerRowNumber);
  const reservedIndexes = [...mapping.nameColumnIndexes, mapping.listNumberColumnIndex];
  const columnIndexes = sheet.columnIndexes.filter((index) => !reservedIndexes.includes(index));

  function isActivity(columnIndex: number): boolean {
    const cells = listCells(rows, columnIndex);
    const hasContent =
      header?.cells[columnIndex] !== undefined ||
      cells.some((cell) => getCellNumber(cell) !== null);
    return hasContent && kinds.get(columnIndex) === null && !hasPersonalValues(cells);
  }
  const activityIndexes = columnIndexes.filter(isActivity);

  /** A `Points` column describes the activity before it or, when there is none, the one after it. */
  function listPointsCells(columnIndex: number): Cell[] {
    const pointsIndex = columnIndexes.find(
      (index) =>
        kinds.get(index) === 'points' &&
        (activityIndexes.findLast((other) => other < index) ?? activityIndexes[0]) === columnIndex,
    );
    return pointsIndex === undefined ? [] : listCells(rows, pointsIndex);
  }
  const hasPointsColumn = columnIndexes.some((index) => kinds.get(index) === 'points');

  return columnIndexes.map((columnIndex) => {
    const title = getColumnTitle(header, columnIndex);
    const typeLabel = getCellText(labelledRows.type, columnIndex);
    // The grades of an exported gradebook, which has a type row, are already out of 10.
    const titlePointsCell = typeLabel ? undefined : createTextCell(findMaximumScoreText(title));
    const pointsCells = [
      labelledRows.points?.cells[columnIndex],
      ...(hasPointsColumn ? listPointsCells(columnIndex) : []),
      titlePointsCell,
    ];
    const isIncluded = activityIndexes.includes(columnIndex);
    return {
      columnIndex,
      title,
      isIncluded,
      isSummary: !isIncluded && kinds.get(columnIndex) === 'summary',
      maximumScore:
        findPositiveNumber(pointsCells) ??
        (hasPercentages(listCells(rows, columnIndex)) ? 1 : DEFAULT_MAXIMUM_SCORE),
      type: findActivityType(typeLabel || title) ?? 'exam',
      guidanceOnly: isGuidanceLabel(typeLabel),
      termIndex:
        findTermIndex(getCellText(labelledRows.term, columnIndex) || title) ??
        findTermIndex(getUpperTitle(sheet, mapping.headerRowNumber, columnIndex)) ??
        findTermIndex(sheet.name),
    };
  });
}

export function proposeMapping(
  sheet: Sheet,
  kind: 'roster' | 'grades',
  headerRowNumber: number | null,
  preferredNames: string[],
): TableMapping {
  const mapping = proposeStudentMapping(sheet, headerRowNumber, preferredNames);
  // Every group's rows decide what a column holds, so that changing the filter keeps the columns.
  const gradeColumns =
    kind === 'grades' ? proposeGradeColumns(sheet, { ...mapping, filters: [] }) : [];
  return { ...mapping, gradeColumns, shouldRound: false };
}

/** The included columns in which more than half of the numbers exceed an unconfirmed maximum score. */
export function listUnscaledColumns(sheet: Sheet, mapping: TableMapping): GradeColumn[] {
  const { rows } = selectStudentRows(sheet, mapping);
  return mapping.gradeColumns.filter(
    ({ columnIndex, isIncluded, isMaximumConfirmed, maximumScore }) => {
      if (!isIncluded || isMaximumConfirmed) return false;
      const numbers = listCells(rows, columnIndex).flatMap((cell) => getCellNumber(cell) ?? []);
      return numbers.filter((number) => number > maximumScore).length * 2 > numbers.length;
    },
  );
}

export function listMappingQuestions(sheet: Sheet, mapping: TableMapping): Question[] {
  const isRescaled = mapping.gradeColumns.some(
    (column) => column.isIncluded && column.maximumScore !== DEFAULT_MAXIMUM_SCORE,
  );
  const questions: Question[] = [];
  if (mapping.filters.length > 0) questions.push('filter');
  if (isRescaled || listUnscaledColumns(sheet, mapping).length > 0) questions.push('maximumScore');
  return questions;
}
