import { toHundredths } from '@/domains/rubrics/decimalText';
import type { RubricLevel } from '@/domains/rubrics/schema';

import type { Flag } from './flags';
import { proposeScores, readLevel, readScore } from './rubricLevels';
import { getRubricColumnKind, isRubricFooter, isRubricTitleColumn } from './vocabulary';
import {
  findRow,
  formatCellAddress,
  formatColumnLetter,
  getCellText,
  listRowsBelow,
  parseDecimal,
} from './workbook';
import type { Cell, Sheet, SheetRow } from './workbook';

export interface ImportedRubricRow {
  title: string;
  criterionCode: string | null;
  /** A percentage. */
  weight: number | null;
  descriptors: string[];
}

export interface ImportedRubric {
  levels: RubricLevel[];
  rows: ImportedRubricRow[];
  flags: Flag[];
}

const SCORE_SEARCH_ROW_COUNT = 2;
const CRITERION_CODE_PATTERN = /^\d+[.,]\d+$/;

/** The first row with two cells after the column of row titles that is not a line such as `Fecha:`. */
export function proposeRubricHeaderRowNumber({
  rows,
  columnIndexes: [titleIndex],
}: Sheet): number | null {
  const countCells = ({ cells }: SheetRow): number =>
    cells.filter((cell, index) => cell && index !== titleIndex).length;
  const isFormLine = ({ cells }: SheetRow): boolean =>
    cells.some((cell) => cell?.text.endsWith(':'));
  return (
    (rows.find((row) => countCells(row) > 1 && !isFormLine(row)) ?? rows[0])?.rowNumber ?? null
  );
}

/** The first column or, when that one holds list numbers or criterion codes, the second. */
function findTitleIndex(
  { columnIndexes }: Sheet,
  header: SheetRow | undefined,
  bodyRows: SheetRow[],
): number {
  const [firstIndex = 0, secondIndex = 0] = columnIndexes;
  const kind = getRubricColumnKind(getCellText(header, firstIndex));
  const hasCodes = bodyRows.some((row) =>
    CRITERION_CODE_PATTERN.test(getCellText(row, firstIndex)),
  );
  const isSecondTitles = isRubricTitleColumn(getCellText(header, secondIndex));
  return kind === 'listNumber' || (hasCodes && isSecondTitles) ? secondIndex : firstIndex;
}

/** `40`, `40 %` and a cell of 0.4 formatted as a percentage are all 40. */
function readWeight(cell: Cell | undefined): number | null {
  const number = cell?.number ?? parseDecimal(cell?.text.replace(/\s*%$/, '') ?? '');
  if (number === null || number <= 0 || cell?.format === 'date') return null;
  return cell?.format === 'percent' ? number * 100 : number;
}

/** Weights that total 1 are fractions. Each is kept to the two decimals that a rubric stores. */
function convertToPercentages(rows: ImportedRubricRow[]): ImportedRubricRow[] {
  const total = rows.reduce((sum, { weight }) => sum + (weight ?? 0), 0);
  const factor = toHundredths(total) === 100 ? 100 : 1;
  return rows.map((row) => ({
    ...row,
    weight: row.weight && toHundredths(row.weight * factor) / 100,
  }));
}

export function extractRubric(sheet: Sheet, headerRowNumber: number | null): ImportedRubric {
  const header = findRow(sheet, headerRowNumber);
  const bodyRows = listRowsBelow(sheet, headerRowNumber);
  const titleIndex = findTitleIndex(sheet, header, bodyRows);
  const otherIndexes = sheet.columnIndexes.filter((index) => index !== titleIndex);
  const listColumns = (kind: ReturnType<typeof getRubricColumnKind>): number[] =>
    otherIndexes.filter(
      (index) => header?.cells[index] && getRubricColumnKind(getCellText(header, index)) === kind,
    );
  const levelIndexes = listColumns(null);
  const [criterionIndex = null] = listColumns('criterion');
  const [weightIndex] = listColumns('weight');
  const scoreRow = bodyRows
    .slice(0, SCORE_SEARCH_ROW_COUNT)
    .find((row) => levelIndexes.every((index) => readScore(row.cells[index]) !== null));
  const flags: Flag[] = [];

  const proposedScores = proposeScores(levelIndexes.map((index) => getCellText(header, index)));
  const levels = levelIndexes.map((columnIndex, position) => {
    const { label, score } = readLevel(
      getCellText(header, columnIndex),
      scoreRow?.cells[columnIndex],
    );
    if (score === null)
      flags.push({
        code: 'levelScoreAssumed',
        column: formatColumnLetter(columnIndex),
        text: label,
      });
    return { label, score: score ?? proposedScores[position] ?? 0 };
  });

  function readRow(row: SheetRow): ImportedRubricRow[] {
    const title = getCellText(row, titleIndex);
    if (!title || isRubricFooter(title)) {
      flags.push({ code: 'nonAspectRowSkipped', row: row.rowNumber, text: title });
      return [];
    }
    const flagCell = (code: 'emptyDescriptor' | 'notNumeric', index: number): void => {
      flags.push({
        code,
        cell: formatCellAddress(index, row.rowNumber),
        text: getCellText(row, index),
        rowTitle: title,
      });
    };
    for (const index of levelIndexes) if (!row.cells[index]) flagCell('emptyDescriptor', index);
    const weight = weightIndex === undefined ? null : readWeight(row.cells[weightIndex]);
    if (weightIndex !== undefined && row.cells[weightIndex] && weight === null)
      flagCell('notNumeric', weightIndex);
    const descriptors = levelIndexes.map((index) => row.cells[index]?.text ?? '');
    return [
      {
        title,
        criterionCode: getCellText(row, criterionIndex).replace(/^(\d+),(\d+)$/, '$1.$2') || null,
        weight,
        descriptors,
      },
    ];
  }

  return {
    levels,
    rows: convertToPercentages(bodyRows.filter((row) => row !== scoreRow).flatMap(readRow)),
    flags,
  };
}
