import { formatDecimal } from '@/core/i18n/format';
import { MAX_STUDENT_COUNT } from '@/domains/gradebook/students';

import type { Flag } from './flags';
import { DEFAULT_MAXIMUM_SCORE, readGrade, type ImportedGrade } from './gradeValues';
import type { GradeColumn, TableMapping } from './mapping';
import { createNameKey } from './names';
import { getDisplayName, NUMBERED_NAME_PATTERN, selectStudentRows } from './studentRows';
import {
  formatCellAddress,
  formatColumnLetter,
  getCellNumber,
  getCellText,
  type Sheet,
  type SheetRow,
} from './workbook';

/** A larger number is an identifier. */
const MAX_LIST_NUMBER = 999;

export interface ImportedStudent {
  rowNumber: number;
  listNumber: number;
  displayName: string;
  /** Parallel to the table's `columns`. */
  grades: (ImportedGrade | null)[];
}

export interface ImportedTable {
  /** The student rows of the chosen group. Above `MAX_STUDENT_COUNT`, the other fields are empty. */
  rowCount: number;
  /** Ordered by `listNumber`. */
  students: ImportedStudent[];
  columns: GradeColumn[];
  flags: Flag[];
}

/** Reads the list-number column or, without one, a number before the name. 0 when there is none. */
function readListNumber(
  row: SheetRow,
  { listNumberColumnIndex, nameColumnIndexes }: TableMapping,
): number {
  const number =
    listNumberColumnIndex === null
      ? Number(NUMBERED_NAME_PATTERN.exec(getCellText(row, nameColumnIndexes[0] ?? null))?.[1])
      : (getCellNumber(row.cells[listNumberColumnIndex]) ?? 0);
  return Number.isInteger(number) && number > 0 && number <= MAX_LIST_NUMBER ? number : 0;
}

/** Keeps the file's numbers. A 0 follows the row above or, if that number is taken, the rest. */
function assignListNumbers(fileNumbers: number[]): number[] {
  const listNumbers: number[] = [];
  for (const fileNumber of fileNumbers) {
    const usedNumbers = [...fileNumbers, ...listNumbers];
    const nextNumber = (listNumbers.at(-1) ?? 0) + 1;
    listNumbers.push(
      fileNumber || (usedNumbers.includes(nextNumber) ? Math.max(...usedNumbers) + 1 : nextNumber),
    );
  }
  return listNumbers;
}

function listDuplicateFlags(students: ImportedStudent[]): Flag[] {
  const namesakeLists = Object.values(
    Object.groupBy(students, ({ displayName }) => createNameKey(displayName)),
  );
  return namesakeLists.flatMap((namesakes = []) =>
    namesakes.length > 1
      ? {
          code: 'duplicateName',
          rows: namesakes.map(({ rowNumber }) => rowNumber),
          text: namesakes[0]?.displayName ?? '',
        }
      : [],
  );
}

function listColumnFlags({
  columnIndex,
  title: text,
  isIncluded,
  isSummary,
  maximumScore,
}: GradeColumn): Flag[] {
  const column = formatColumnLetter(columnIndex);
  if (!isIncluded) return isSummary ? [{ code: 'summaryColumnSkipped', column, text }] : [];
  return maximumScore === DEFAULT_MAXIMUM_SCORE ? [] : [{ code: 'columnRescaled', column, text }];
}

/** Reads the students and grades that `mapping` selects. No other cell leaves the sheet. */
export function extractTable(sheet: Sheet, mapping: TableMapping): ImportedTable {
  const { rows, flags: rowFlags } = selectStudentRows(sheet, mapping);
  if (rows.length > MAX_STUDENT_COUNT)
    return { rowCount: rows.length, students: [], columns: [], flags: [] };

  const columns = mapping.gradeColumns.filter((column) => column.isIncluded);
  const listNumbers = assignListNumbers(rows.map((row) => readListNumber(row, mapping)));
  const cellFlags: Flag[] = [];
  const students = rows.map((row, rowIndex) => {
    const displayName = getDisplayName(row, mapping.nameColumnIndexes);
    const grades = columns.map(({ columnIndex, maximumScore }) => {
      const { grade, flagCode } = readGrade(
        row.cells[columnIndex],
        maximumScore,
        mapping.shouldRound,
      );
      if (flagCode) {
        const cell = formatCellAddress(columnIndex, row.rowNumber);
        const text =
          flagCode === 'precisionExceeded'
            ? formatDecimal(getCellNumber(row.cells[columnIndex]) ?? 0)
            : getCellText(row, columnIndex);
        cellFlags.push({ code: flagCode, cell, text, rowTitle: displayName });
      }
      return grade;
    });
    return {
      rowNumber: row.rowNumber,
      listNumber: listNumbers[rowIndex] ?? 0,
      displayName,
      grades,
    };
  });
  const flags = [
    ...listDuplicateFlags(students),
    ...cellFlags,
    ...mapping.gradeColumns.flatMap(listColumnFlags),
    ...rowFlags,
  ];
  students.sort((first, second) => first.listNumber - second.listNumber);
  return { rowCount: rows.length, students, columns, flags };
}
