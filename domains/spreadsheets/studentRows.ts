import { normalizeText } from '@/core/text';
import { MAX_TITLE_LENGTH } from '@/core/validation';

import type { Flag } from './flags';
import { findHeader } from './header';
import type { RowFilter, StudentMapping } from './mapping';
import { getRowKind, isWithdrawnStatus, type RowKind } from './vocabulary';
import { getCellText, listRowsBelow, type Sheet, type SheetRow } from './workbook';

export interface StudentRows {
  rows: SheetRow[];
  /** Rows that describe the columns, such as `Points`. */
  labelledRows: Partial<Record<RowKind, SheetRow>>;
  flags: Flag[];
}

/** The list number in a name such as `4. Gil, Ana`. */
export const NUMBERED_NAME_PATTERN = /^(\d{1,3})[.)]-?\s+/;

export function getDisplayName(row: SheetRow | undefined, nameColumnIndexes: number[]): string {
  const parts = nameColumnIndexes.map((columnIndex) => getCellText(row, columnIndex));
  const surnames = parts.slice(0, -1).filter(Boolean).join(' ');
  return [surnames, parts.at(-1)].filter(Boolean).join(', ').replace(NUMBERED_NAME_PATTERN, '');
}

export function matchesFilters(row: SheetRow, filters: RowFilter[]): boolean {
  return filters.every(
    ({ columnIndex, value }) =>
      value === null || normalizeText(getCellText(row, columnIndex)) === normalizeText(value),
  );
}

/** True when a comma outside quotes, as in `7,5`, has pushed cells past the header's last field. */
function isMisaligned(row: SheetRow, header: SheetRow | undefined): boolean {
  return header?.fieldCount !== undefined && row.cells.slice(header.fieldCount).some(Boolean);
}

/** Separates the students of the chosen group from the other rows below the header. */
export function selectStudentRows(sheet: Sheet, mapping: StudentMapping): StudentRows {
  const { headerRowNumber, nameColumnIndexes, statusColumnIndex, filters } = mapping;
  const header = findHeader(sheet, headerRowNumber);
  const headerName = getDisplayName(header, nameColumnIndexes);
  const result: StudentRows = { rows: [], labelledRows: {}, flags: [] };
  for (const row of listRowsBelow(sheet, headerRowNumber)) {
    const text = getDisplayName(row, nameColumnIndexes);
    const rowKind = getRowKind(text);
    const isStudent =
      /\p{L}/u.test(text) && !rowKind && text !== headerName && text.length <= MAX_TITLE_LENGTH;
    // A row such as a footer has no group, so it is outside no filter.
    const applicableFilters = filters.filter(
      ({ columnIndex }) => isStudent || row.cells[columnIndex],
    );
    if (!matchesFilters(row, applicableFilters)) continue;
    if (!isStudent) {
      // Below the students, a row such as `Máximo` is a statistic.
      if (rowKind && result.rows.length === 0) result.labelledRows[rowKind] = row;
      result.flags.push({ code: 'nonStudentRowSkipped', row: row.rowNumber, text });
    } else if (isMisaligned(row, header)) {
      result.flags.push({ code: 'misalignedRowSkipped', row: row.rowNumber, text });
    } else if (isWithdrawnStatus(getCellText(row, statusColumnIndex))) {
      result.flags.push({ code: 'withdrawnStudentSkipped', row: row.rowNumber, text });
    } else {
      result.rows.push(row);
    }
  }
  return result;
}
