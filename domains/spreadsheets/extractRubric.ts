import { toHundredths } from '@/domains/rubrics/decimalText';
import type { RubricLevel } from '@/domains/rubrics/schema';

import type { Flag } from './flags';
import { getRubricColumnKind, simplifyLabel } from './vocabulary';
import {
  findRow,
  formatCellAddress,
  formatColumnLetter,
  getCellNumber,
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
const POINTS_SUFFIX_PATTERN = /\s*(puntos?|punts?|points?|ptos?|pts?|p)\.?$/i;
const LABELLED_SCORE_PATTERN = /^(.*?)\s*\(([^()]+)\)$/;

function parseScore(text: string): number | null {
  return parseDecimal(text.trim().replace(POINTS_SUFFIX_PATTERN, ''));
}

function readScore(cell: Cell | undefined): number | null {
  return getCellNumber(cell) ?? parseScore(cell?.text ?? '');
}

/** The first row that has at least two cells after the column of row titles. */
export function proposeRubricHeaderRowNumber({
  rows,
  columnIndexes: [titleIndex],
}: Sheet): number | null {
  const header = rows.find(
    ({ cells }) => cells.filter((cell, index) => cell && index !== titleIndex).length > 1,
  );
  return (header ?? rows[0])?.rowNumber ?? null;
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

function readLevel(
  label: string,
  scoreCell: Cell | undefined,
): { label: string; score: number | null } {
  const [, name, scoreText = ''] = LABELLED_SCORE_PATTERN.exec(label) ?? [];
  const labelledScore = parseScore(scoreText);
  if (name && labelledScore !== null) return { label: name, score: labelledScore };
  return { label, score: readScore(scoreCell) ?? parseScore(label) };
}

export function extractRubric(sheet: Sheet, headerRowNumber: number | null): ImportedRubric {
  const header = findRow(sheet, headerRowNumber);
  const bodyRows = listRowsBelow(sheet, headerRowNumber);
  const [titleIndex = 0, ...otherIndexes] = sheet.columnIndexes;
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
    return { label, score: score ?? levelIndexes.length - position };
  });

  function readRow(row: SheetRow): ImportedRubricRow[] {
    const title = getCellText(row, titleIndex);
    if (!title || /^(puntuacion )?total$/.test(simplifyLabel(title))) {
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
