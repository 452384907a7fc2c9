import Papa from 'papaparse';

import { loadXlsx } from './xlsx';

export type ExportValue = string | number | null;

export interface ExportSheet {
  name: string;
  rows: ExportValue[][];
}

export const exportMimeTypes = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export type ExportFormat = keyof typeof exportMimeTypes;

const MIN_COLUMN_WIDTH = 6;
const MAX_COLUMN_WIDTH = 48;
const BYTE_ORDER_MARK = '\ufeff';

function measureColumns(rows: ExportValue[][]): { wch: number }[] {
  return (rows[0] ?? []).map((_, index) => {
    const longestLength = Math.max(...rows.map((row) => String(row[index] ?? '').length));
    return { wch: Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, longestLength + 2)) };
  });
}

/** Strings become text cells, which no spreadsheet evaluates. */
export function writeXlsx(sheets: ExportSheet[]): Uint8Array {
  const { utils, write } = loadXlsx();
  const workbook = utils.book_new();
  for (const { name, rows } of sheets) {
    utils.book_append_sheet(
      workbook,
      { ...utils.aoa_to_sheet(rows), '!cols': measureColumns(rows) },
      name,
    );
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', compression: true }));
}

/** What Spanish Excel expects: a byte order mark, semicolons and decimal commas. */
export function writeCsv({ rows }: ExportSheet): Uint8Array {
  const records = rows.map((row) =>
    row.map((value) => (typeof value === 'number' ? String(value).replace('.', ',') : value)),
  );
  const text = Papa.unparse(records, { delimiter: ';', escapeFormulae: /^[=+\-@\t\r]/ });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
