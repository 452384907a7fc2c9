import { normalizeText } from '@/core/text';

import { classifyColumns, findHeader } from './header';
import type { RowFilter, StudentMapping } from './mapping';
import { matchesFilters, NUMBERED_NAME_PATTERN, selectStudentRows } from './studentRows';
import {
  getColumnKind,
  getMarkKind,
  isDocumentTitle,
  simplifyLabel,
  type ColumnKind,
} from './vocabulary';
import {
  findRow,
  getCellNumber,
  getCellText,
  listRowsBelow,
  type Sheet,
  type SheetRow,
} from './workbook';

export const HEADER_SEARCH_ROW_COUNT = 30;
const NAME_KINDS: (ColumnKind | null)[] = ['fullName', 'surname', 'givenName'];
const NAME_PATTERN = /^\p{L}[\p{L}\s,.'’·ª-]+$/u;
const MAX_NAME_COLUMN_COUNT = 3;

function isMajority<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

function isName(text: string): boolean {
  return (
    NAME_PATTERN.test(text.replace(NUMBERED_NAME_PATTERN, '')) &&
    !getMarkKind(text) &&
    !isDocumentTitle(text)
  );
}

/** The first run of adjacent columns that hold mostly names. */
function findNameColumnsByContent({ columnIndexes }: Sheet, rows: SheetRow[]): number[] {
  const nameIndexes = columnIndexes.filter((index) =>
    isMajority(rows, (row) => isName(getCellText(row, index))),
  );
  const [firstIndex = columnIndexes[0] ?? 0] = nameIndexes;
  if (isMajority(rows, (row) => getCellText(row, firstIndex).includes(','))) return [firstIndex];
  const adjacentIndexes = nameIndexes.filter((index, position) => index === firstIndex + position);
  return adjacentIndexes.length > 0
    ? adjacentIndexes.slice(0, MAX_NAME_COLUMN_COUNT)
    : [firstIndex];
}

/** The row with a title for names and the most other known titles. */
export function findTitledHeaderRow(sheet: Sheet): SheetRow | undefined {
  const candidates = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((row) => {
    const kinds = row.cells.flatMap((cell) => (cell ? [getColumnKind(cell.text)] : []));
    const knownCount = kinds.filter(Boolean).length;
    return kinds.some((kind) => NAME_KINDS.includes(kind))
      ? { row, knownCount, cellCount: kinds.length }
      : [];
  });
  candidates.sort(
    (first, second) => second.knownCount - first.knownCount || second.cellCount - first.cellCount,
  );
  return candidates[0]?.row;
}

/** Without known titles, the header is the row above the first one that is shaped like most rows. */
function findUntitledHeaderRow(sheet: Sheet): SheetRow | undefined {
  const [nameIndex = 0] = findNameColumnsByContent(sheet, sheet.rows);
  const traits = [
    (row: SheetRow) => isName(getCellText(row, nameIndex)),
    (row: SheetRow) => /,./.test(getCellText(row, nameIndex)),
    (row: SheetRow) => row.cells.filter(Boolean).length > 1,
    (row: SheetRow) =>
      row.cells.some((cell) => cell && (getCellNumber(cell) !== null || getMarkKind(cell.text))),
  ].filter((hasTrait) => isMajority(sheet.rows, hasTrait));
  return sheet.rows[sheet.rows.findIndex((row) => traits.every((hasTrait) => hasTrait(row))) - 1];
}

/** The second row of a header: it has no name, no number, and a title for a column without one. */
function findLowerHeaderRow(sheet: Sheet, upperRow: SheetRow): SheetRow | undefined {
  const row = findRow(sheet, upperRow.rowNumber + 1);
  const indexes = sheet.columnIndexes.filter((index) => row?.cells[index]);
  const isTitle = (index: number): boolean =>
    !NAME_KINDS.includes(getColumnKind(getCellText(upperRow, index))) &&
    getCellNumber(row?.cells[index]) === null;
  return indexes.every(isTitle) && indexes.some((index) => !upperRow.cells[index])
    ? row
    : undefined;
}

export function proposeTableHeaderRowNumber(sheet: Sheet): number | null {
  const titledRow = findTitledHeaderRow(sheet);
  const header = titledRow
    ? (findLowerHeaderRow(sheet, titledRow) ?? titledRow)
    : findUntitledHeaderRow(sheet);
  return header?.rowNumber ?? null;
}

/** Every value is a positive integer, and each is greater than the one before. */
function isAscendingSequence(rows: SheetRow[], columnIndex: number): boolean {
  const numbers = rows.map((row) => getCellNumber(row.cells[columnIndex]) ?? NaN);
  return (
    numbers[0] === 1 &&
    numbers.every((number, index) => Number.isInteger(number) && number > (numbers[index - 1] ?? 0))
  );
}

/** The distinct values of a column, ignoring case and accents, in the order of the rows. */
export function listColumnValues(rows: SheetRow[], columnIndex: number): string[] {
  const valuesByKey = new Map<string, string>();
  for (const value of new Set(rows.map((row) => getCellText(row, columnIndex)))) {
    if (!valuesByKey.has(normalizeText(value))) valuesByKey.set(normalizeText(value), value);
  }
  return [...valuesByKey.values()];
}

/** Index of the value that equals one of `preferredNames`, however it is punctuated; else -1. */
export function findPreferredIndex(values: string[], preferredNames: string[]): number {
  const createKey = (name: string): string =>
    simplifyLabel(name.replace(/[º°ª]/g, '')).replaceAll(' ', '');
  const preferredKeys = preferredNames.map(createKey);
  return values.findIndex((value) => preferredKeys.includes(createKey(value)));
}

/** One filter for each column that divides the rows further than the columns before it. */
function proposeFilters(
  rows: SheetRow[],
  columnIndexes: number[],
  preferredNames: string[],
): RowFilter[] {
  const countCombinations = (indexes: number[]): number =>
    new Set(
      rows.map((row) => normalizeText(indexes.map((index) => getCellText(row, index)).join('|'))),
    ).size;
  const filters: RowFilter[] = [];
  for (const columnIndex of columnIndexes) {
    const usedIndexes = filters.map((filter) => filter.columnIndex);
    const hasSeveralValues = listColumnValues(rows, columnIndex).filter(Boolean).length > 1;
    if (
      !hasSeveralValues ||
      countCombinations([...usedIndexes, columnIndex]) === countCombinations(usedIndexes)
    )
      continue;
    const values = listColumnValues(
      rows.filter((row) => matchesFilters(row, filters)),
      columnIndex,
    ).filter(Boolean);
    filters.push({
      columnIndex,
      value: values[findPreferredIndex(values, preferredNames)] ?? values[0] ?? null,
    });
  }
  return filters;
}

/** `preferredNames` are the names of the destination group and subject, which preselect the filters. */
export function proposeStudentMapping(
  sheet: Sheet,
  headerRowNumber: number | null,
  preferredNames: string[],
): StudentMapping {
  const header = findHeader(sheet, headerRowNumber);
  const bodyRows = listRowsBelow(sheet, headerRowNumber);
  const kinds = classifyColumns(sheet, headerRowNumber);
  const listColumns = (kind: ColumnKind): number[] =>
    sheet.columnIndexes.filter((index) => kinds.get(index) === kind);
  const findColumns = (...expectedKinds: ColumnKind[]): number[] =>
    expectedKinds.flatMap((kind) => listColumns(kind).slice(0, 1));

  const hasSeparateNames = findColumns('surname', 'givenName').length === 2;
  const titledNameIndexes = hasSeparateNames
    ? findColumns('surname', 'secondSurname', 'givenName')
    : findColumns('fullName', 'givenName', 'surname').slice(0, 1);
  const nameColumnIndexes =
    titledNameIndexes.length > 0 ? titledNameIndexes : findNameColumnsByContent(sheet, bodyRows);

  const unfilteredMapping = {
    headerRowNumber,
    nameColumnIndexes,
    listNumberColumnIndex: null,
    statusColumnIndex: null,
    filters: [],
  };
  const { rows } = selectStudentRows(sheet, unfilteredMapping);
  const isListNumberColumn = (index: number): boolean => {
    const title = simplifyLabel(getCellText(header, index));
    const isBeforeNames = index < Math.min(...nameColumnIndexes);
    if (!title) return isBeforeNames && isAscendingSequence(rows, index);
    // After the names, `Número` is part of an address.
    return (
      kinds.get(index) === 'listNumber' && (isBeforeNames || !title.match(/^(numero|number)$/))
    );
  };
  return {
    ...unfilteredMapping,
    listNumberColumnIndex: sheet.columnIndexes.find(isListNumberColumn) ?? null,
    statusColumnIndex: findColumns('status')[0] ?? null,
    filters: proposeFilters(rows, findColumns('group', 'course', 'subject'), preferredNames),
  };
}
