export interface Cell {
  /** As displayed: trimmed and NFC-normalised, with its line breaks. Never empty. */
  text: string;
  /** The stored value of a workbook's numeric cell. */
  number?: number;
  format?: 'date' | 'percent';
}

export interface SheetRow {
  /** From 1, counting blank rows. */
  rowNumber: number;
  /** Sparse, by column index. */
  cells: (Cell | undefined)[];
  /** Set in comma-separated text, where a comma outside quotes adds a field. */
  fieldCount?: number;
}

export interface Sheet {
  name: string;
  /** Without blank rows. */
  rows: SheetRow[];
  /** The columns that hold any cell, in ascending order. */
  columnIndexes: number[];
}

const ALPHABET_LENGTH = 26;
/** No-break spaces and full-width letters, digits and signs. */
const COMPATIBILITY_PATTERN = /[\u00a0\u202f\uff01-\uff5e]/g;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export function createTextCell(rawText: string): Cell | undefined {
  const text = rawText
    .normalize('NFC')
    .replace(/[\0-\x08\x0e-\x1f\u200b\u200e\u200f\u00ad\ufeff]/g, '')
    .replace(COMPATIBILITY_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/\r\n?/g, '\n')
    .trim();
  return text ? { text } : undefined;
}

export function createSheet(name: string, allRows: SheetRow[]): Sheet {
  const rows = allRows.filter(({ cells }) => cells.some(Boolean));
  const columnIndexes = new Set<number>();
  for (const { cells } of rows) cells.forEach((cell, index) => cell && columnIndexes.add(index));
  return { name, rows, columnIndexes: [...columnIndexes].sort((first, second) => first - second) };
}

/** The cell's text on one line, with single spaces. Empty for a blank cell. */
export function getCellText(row: SheetRow | undefined, columnIndex: number | null): string {
  return (columnIndex !== null && row?.cells[columnIndex]?.text.replace(/\s+/g, ' ')) || '';
}

/** The decimal separator may be a comma, a point or an apostrophe. */
export function parseDecimal(text: string): number | null {
  const canonicalText = text.replace(/[,'’´`]/, '.').replace(/^[−–]/, '-');
  return DECIMAL_PATTERN.test(canonicalText) ? Number(canonicalText) : null;
}

export function getCellNumber(cell: Cell | undefined): number | null {
  if (!cell || cell.format === 'date') return null;
  return cell.number ?? parseDecimal(cell.text);
}

/** `A` for 0, `AA` for 26. */
export function formatColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % ALPHABET_LENGTH));
  const prefixIndex = Math.floor(columnIndex / ALPHABET_LENGTH) - 1;
  return prefixIndex < 0 ? letter : formatColumnLetter(prefixIndex) + letter;
}

export function formatCellAddress(columnIndex: number, rowNumber: number): string {
  return `${formatColumnLetter(columnIndex)}${rowNumber}`;
}

export function findRow(sheet: Sheet, rowNumber: number | null): SheetRow | undefined {
  return sheet.rows.find((row) => row.rowNumber === rowNumber);
}

export function listRowsBelow(sheet: Sheet, rowNumber: number | null): SheetRow[] {
  return sheet.rows.filter((row) => row.rowNumber > (rowNumber ?? 0));
}
