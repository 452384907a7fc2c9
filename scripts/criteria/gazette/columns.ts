// Splits tables whose levels are side-by-side columns of plain text.
import { splitTokens, type Lexicon } from './lexicon';
import { joinLines, type Line } from './lines';

/** Marks text whose column boundary could not be established. Validation rejects it. */
export const UNCERTAIN_MARK = '\ufffd';

const MIN_COLUMN_WIDTH = 22;
const MAX_SHIFT = 26;
const BEAM_WIDTH = 60;
/** Log-likelihood cost of each character between a boundary and its column's offset. */
const SHIFT_COST = 0.25;
/** Cost of each character by which a justified line misses the width of its column. */
const MISFIT_COST = 1;
const MAX_FREE_MISFIT = 3;
/** The best reading must be about 50 times as likely as the next one. */
const MIN_SCORE_MARGIN = 4;

const CODE_PATTERN = /(?<=^|\s)\d{1,2}\. ?\d{1,2}\.?\s*(?=\p{Lu})/gu;

interface ColumnOptions {
  lexicon: Lexicon;
  /** The approximate character count of a full line, when the text is justified. */
  justifiedWidth?: number;
}

interface Reading {
  /** The lines of each column. */
  columns: string[][];
  layoutCost: number;
  score: number;
}

function findIndexes(raw: string, pattern: RegExp): number[] {
  return [...raw.matchAll(pattern)].map((match) => match.index);
}

/** The offsets at which text most often starts after a gap, for every column but the first. */
function findColumnOffsets(pageLines: Line[], columnCount: number): number[] {
  const counts = new Map<number, number>();
  for (const { raw } of pageLines) {
    for (const index of new Set([
      ...findIndexes(raw, /(?<= {2})\S/g),
      ...findIndexes(raw, CODE_PATTERN),
    ])) {
      counts.set(index, (counts.get(index) ?? 0) + 1);
    }
  }
  const offsets = [0];
  for (const [index] of [...counts].sort(
    (first, second) => second[1] - first[1] || second[0] - first[0],
  )) {
    const isApart = offsets.every((offset) => Math.abs(offset - index) >= MIN_COLUMN_WIDTH);
    if (isApart && offsets.length < columnCount) offsets.push(index);
  }
  return offsets.sort((first, second) => first - second).slice(1);
}

/** Where the gap between two columns shrinks to one space, every nearby word may start the cell. */
function listBoundaries(raw: string, offset: number, isJustified: boolean): number[] {
  const isNear = (index: number): boolean => Math.abs(index - offset) <= MAX_SHIFT - 6;
  const codeIndex = findIndexes(raw, CODE_PATTERN).find(isNear);
  if (codeIndex !== undefined) return [codeIndex];
  const wordIndexes = findIndexes(raw, /(?<=^|\s)\S/g);
  const alignedIndex = wordIndexes.find(
    (index) => Math.abs(index - offset) <= 1 && raw.slice(index - 2, index) === '  ',
  );
  if (alignedIndex !== undefined) return [alignedIndex];
  if (raw.slice(offset - MAX_SHIFT / 2, offset + 1).trim() === '') return [offset];
  // A justified cell can run past the offset to the end of the line.
  const nearIndexes = [...wordIndexes, ...(isJustified ? [raw.length] : [])].filter(
    (index) => index >= offset - MAX_SHIFT && index <= offset + (isJustified ? 12 : 8),
  );
  return raw.slice(offset - 1, offset + 1).trim() === '' ? [...nearIndexes, offset] : nearIndexes;
}

/** Justified lines fill their column, except the last line of a sentence. */
function calculateMisfit(cell: string, justifiedWidth: number): number {
  const excess = cell.length - justifiedWidth;
  const misfit = /[^.]$/.test(cell) ? Math.abs(excess) : excess;
  return Math.max(0, misfit - MAX_FREE_MISFIT);
}

function listSplits(
  raw: string,
  offsets: number[],
  { justifiedWidth }: ColumnOptions,
): { cells: string[]; cost: number }[] {
  let splits = [{ boundaries: [0], shift: 0 }];
  for (const offset of offsets) {
    const candidates = listBoundaries(raw, offset, justifiedWidth !== undefined);
    splits = splits.flatMap(({ boundaries, shift }) =>
      (candidates.length > 0 ? candidates : [offset]).map((boundary) => ({
        boundaries: [...boundaries, boundary],
        shift: shift + Math.abs(boundary - offset),
      })),
    );
  }
  return splits
    .filter(({ boundaries }) =>
      boundaries.every((boundary, index) => boundary >= (boundaries[index - 1] ?? 0)),
    )
    .map(({ boundaries, shift }) => {
      const cells = boundaries.map((boundary, index) =>
        raw
          .slice(boundary, boundaries[index + 1])
          .replace(/\s+/g, ' ')
          .trim(),
      );
      const misfit = justifiedWidth
        ? cells.reduce((sum, cell) => sum + calculateMisfit(cell, justifiedWidth), 0)
        : 0;
      return { cells, cost: shift * SHIFT_COST + misfit * MISFIT_COST };
    });
}

function createColumnScorer(lexicon: Lexicon): (lines: string[]) => number {
  const scores = new Map<string, number>();
  return (lines) => {
    const key = lines.join('\n');
    if (!scores.has(key)) {
      const tokens = splitTokens(joinLines(lines, lexicon).replace(/\p{L}+-$/u, ''));
      const wordScores = tokens.map((token, index) =>
        lexicon.scoreWord(tokens.slice(Math.max(0, index - 2), index), token),
      );
      scores.set(
        key,
        wordScores.reduce((sum, score) => sum + score, 0),
      );
    }
    return scores.get(key) ?? 0;
  };
}

/** Beam search for the most likely reading of one table row. */
function readRow(
  rowLines: Line[],
  getOffsets: (line: Line) => number[],
  columnCount: number,
  options: ColumnOptions,
): string[][] {
  const scoreColumn = createColumnScorer(options.lexicon);
  let readings: Reading[] = [
    { columns: Array.from({ length: columnCount }, () => []), layoutCost: 0, score: 0 },
  ];
  for (const line of rowLines) {
    const splits = listSplits(line.raw, getOffsets(line), options);
    readings = readings
      .flatMap((reading) =>
        splits.map(({ cells, cost }) => {
          const columns = reading.columns.map((lines, index) =>
            cells[index] ? [...lines, cells[index]] : lines,
          );
          const layoutCost = reading.layoutCost + cost;
          return {
            columns,
            layoutCost,
            score: columns.reduce((sum, lines) => sum + scoreColumn(lines), -layoutCost),
          };
        }),
      )
      .sort((first, second) => second.score - first.score)
      .slice(0, BEAM_WIDTH);
  }
  const [best, ...others] = readings;
  const rivals = others.filter(({ score }) => (best?.score ?? 0) - score < MIN_SCORE_MARGIN);
  return (best?.columns ?? []).map((lines, index) => {
    const isUncertain = rivals.some(({ columns }) => columns[index]?.join(' ') !== lines.join(' '));
    return isUncertain ? [...lines, `${UNCERTAIN_MARK}.`] : lines;
  });
}

/** Returns the lines of each of the `columnCount` columns. */
export function splitColumns(
  tableLines: Line[],
  columnCount: number,
  options: ColumnOptions,
): string[][] {
  const pages = Map.groupBy(tableLines, (line) => line.pageIndex);
  const pageOffsets = new Map(
    [...pages].map(([pageIndex, lines]) => [pageIndex, findColumnOffsets(lines, columnCount)]),
  );
  const getOffsets = (line: Line): number[] => pageOffsets.get(line.pageIndex) ?? [];

  const rows: Line[][] = [];
  for (const line of tableLines) {
    if (rows.length === 0 || findIndexes(line.raw, CODE_PATTERN).length > 0) rows.push([]);
    rows.at(-1)?.push(line);
  }
  const rowCells = rows.map((rowLines) => readRow(rowLines, getOffsets, columnCount, options));
  return Array.from({ length: columnCount }, (_, index) =>
    rowCells.flatMap((cells) => cells[index] ?? []),
  );
}
