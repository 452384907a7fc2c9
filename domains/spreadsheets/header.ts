import { findActivityType, getColumnKind, getRowKind, type ColumnKind } from './vocabulary';
import {
  findRow,
  getCellNumber,
  getCellText,
  listRowsBelow,
  type Sheet,
  type SheetRow,
} from './workbook';

/** A title such as `Clase` or `Puntos` may also be an activity's. */
const AMBIGUOUS_KINDS: (ColumnKind | null)[] = ['group', 'course', 'subject', 'points'];
const LABELLED_ROW_SEARCH_COUNT = 3;
const MAX_NUMBERED_GROUP_COUNT = 6;

/**
 * The titles of a table. In a header of two rows, a known title such as `Alumno` spans both, and a
 * text file has it in the upper row only.
 */
export function findHeader(sheet: Sheet, headerRowNumber: number | null): SheetRow | undefined {
  const header = findRow(sheet, headerRowNumber);
  if (!header) return undefined;
  const cells = [...header.cells];
  findRow(sheet, header.rowNumber - 1)?.cells.forEach((upperCell, index) => {
    if (upperCell && getColumnKind(upperCell.text)) cells[index] ??= upperCell;
  });
  return { ...header, cells };
}

/** The text above a column's title, which may span several columns from its left. */
export function getUpperTitle(
  sheet: Sheet,
  headerRowNumber: number | null,
  columnIndex: number,
): string {
  const upperCells = findRow(sheet, (headerRowNumber ?? 0) - 1)?.cells ?? [];
  return upperCells.slice(0, columnIndex + 1).findLast(Boolean)?.text ?? '';
}

/** True when the column holds only numbers, and more distinct ones than a file has groups. */
function hasScores(rows: SheetRow[], columnIndex: number): boolean {
  const numbers = rows.flatMap(({ cells }) => cells[columnIndex] ?? []).map(getCellNumber);
  const distinctCount = new Set(numbers).size;
  const hasNumbers = numbers.filter((number) => number !== null).length * 2 > numbers.length;
  return (
    hasNumbers &&
    distinctCount > Math.min(MAX_NUMBERED_GROUP_COUNT, Math.max(1, numbers.length / 2))
  );
}

/** What each column holds, by column index. Null may be an activity. */
export function classifyColumns(
  sheet: Sheet,
  headerRowNumber: number | null,
): Map<number, ColumnKind | null> {
  const header = findHeader(sheet, headerRowNumber);
  const bodyRows = listRowsBelow(sheet, headerRowNumber);
  // An exported gradebook gives each activity's type, whatever its title resembles.
  const typeRow = bodyRows
    .slice(0, LABELLED_ROW_SEARCH_COUNT)
    .find(({ cells }) => cells.some((cell) => cell && getRowKind(cell.text) === 'type'));
  return new Map(
    sheet.columnIndexes.map((index) => {
      const kind = getColumnKind(getCellText(header, index));
      const isActivity =
        findActivityType(getCellText(typeRow, index)) !== null ||
        (AMBIGUOUS_KINDS.includes(kind) && hasScores(bodyRows, index));
      return [index, isActivity ? null : kind];
    }),
  );
}
