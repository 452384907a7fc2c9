import { normalizeText } from '@/core/text';
import { MAX_TITLE_LENGTH } from '@/core/validation';

import type { Flag } from './flags';
import type { RowFilter, StudentMapping } from './mapping';
import { getRowKind, isWithdrawnStatus, type RowKind } from './vocabulary';
import { findRow, getCellText, listRowsBelow, type Sheet, type SheetRow } from './workbook';

export interface StudentRows {
  rows: SheetRow[];
  /** Rows that describe the columns, such as `Points`. */
  labelledRows: Partial<Record<RowKind, SheetRow>>;
  flags: Flag[];
}

export function getDisplayName(row: SheetRow | undefined, nameColumnIndexes: number[]): string {
  const parts = nameColumnIndexes.map((columnIndex) => getCellText(row, columnIndex));
  const surnames = parts.slice(0, -1).filter(Boolean).join(' ');
  return [surnames, parts.at(-1)].filter(Boolean).join(', ');
}

export function matchesFilters(row: SheetRow, filters: RowFilter[]): boolean {
  return filters.every(
    ({ columnIndex, value }) =>
      value === null || normalizeText(getCellText(row, columnIndex)) === normalizeText(value),
  );
}

/** Separates the students of the chosen group from the other rows below the header. */
export function selectStudentRows(sheet: Sheet, mapping: StudentMapping): StudentRows {
  const { headerRowNumber, nameColumnIndexes, statusColumnIndex, filters } = mapping;
  const headerName = getDisplayName(findRow(sheet, headerRowNumber), nameColumnIndexes);
  const result: StudentRows = { rows: [], labelledRows: {}, flags: [] };
  for (const row of listRowsBelow(sheet, headerRowNumber)) {
    const text = getDisplayName(row, nameColumnIndexes);
    const rowKind = text.includes(',') ? null : getRowKind(text);
    const isStudent =
      /\p{L}/u.test(text) && !rowKind && text !== headerName && text.length <= MAX_TITLE_LENGTH;
    // A row such as a footer has no group, so it is outside no filter.
    const applicableFilters = filters.filter(
      ({ columnIndex }) => isStudent || row.cells[columnIndex],
    );
    if (!matchesFilters(row, applicableFilters)) continue;
    if (!isStudent) {
      if (rowKind) result.labelledRows[rowKind] = row;
      result.flags.push({ code: 'nonStudentRowSkipped', row: row.rowNumber, text });
    } else if (isWithdrawnStatus(getCellText(row, statusColumnIndex))) {
      result.flags.push({ code: 'withdrawnStudentSkipped', row: row.rowNumber, text });
    } else {
      result.rows.push(row);
    }
  }
  return result;
}
