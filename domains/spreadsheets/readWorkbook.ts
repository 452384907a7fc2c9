import { analyse } from 'chardet';
import { unzipSync } from 'fflate';
import { decode as decodeHtmlEntities } from 'html-entities';
import type { CellObject, WorkBook, WorkSheet } from 'xlsx';

import { readDelimitedText } from './readDelimitedText';
import { FileRefusalError, MAX_FILE_BYTE_COUNT, MAX_FILE_ROW_COUNT } from './refusal';
import { createSheet, createTextCell, type Cell, type Sheet, type SheetRow } from './workbook';
import { loadXlsx } from './xlsx';

const SUPPORTED_ENCODINGS = [
  'ASCII',
  'UTF-8',
  'UTF-16LE',
  'UTF-16BE',
  'ISO-8859-1',
  'windows-1252',
];
const ENCODING_SAMPLE_BYTE_COUNT = 256 * 1024;

const BINARY_SAMPLE_BYTE_COUNT = 4096;

const PDF_SIGNATURE = '%PDF';
/** xlsx and ods. */
const ZIP_SIGNATURE = 'PK\x03\x04';
/** xls and encrypted xlsx. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
/** The xlsx library unpacks a whole workbook into memory. */
const MAX_UNPACKED_BYTE_COUNT = 150 * 1024 * 1024;
const MARKUP_PATTERN = /^\s*(?=<)[^]*?<(\w+:)?table\b/i;
const CONTROL_CHARACTER_PATTERN = /[\x01-\x08\x0e-\x1f]/;
/** Text may hold a stray control character. In binary data about one byte in ten is one. */
const MAX_CONTROL_CHARACTER_FRACTION = 0.03;

/** Rows past the limit are not parsed. The margin finds a longer sheet even if a row is blank there. */
const PARSED_ROW_COUNT = MAX_FILE_ROW_COUNT + 100;

function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes.subarray(0, ENCODING_SAMPLE_BYTE_COUNT));
  return new TextDecoder(
    matches.find(({ name }) => SUPPORTED_ENCODINGS.includes(name))?.name,
  ).decode(bytes);
}

function isBinary(bytes: Uint8Array): boolean {
  const sample = bytes.subarray(0, BINARY_SAMPLE_BYTE_COUNT);
  const controlBytes = sample.filter((byte) =>
    CONTROL_CHARACTER_PATTERN.test(String.fromCharCode(byte)),
  );
  return controlBytes.length > sample.length * MAX_CONTROL_CHARACTER_FRACTION;
}

function convertCell({
  t: type,
  v: value,
  w: displayedText,
  z: numberFormat,
}: CellObject): Cell | undefined {
  if (value === undefined) return undefined;
  if (type !== 'n' && type !== 'd')
    return createTextCell(type === 's' ? String(value) : (displayedText ?? String(value)));
  const text = displayedText?.trim() || String(value);
  if (type === 'd' || loadXlsx().SSF.is_date(String(numberFormat ?? '')))
    return { text, format: 'date' };
  return { text, number: Number(value), format: text.endsWith('%') ? 'percent' : undefined };
}

/** Visits the stored cells only, whatever range the sheet declares. */
function convertSheet(name: string, worksheet: WorkSheet, isHtml: boolean): Sheet {
  const rows: (SheetRow | undefined)[] = [];
  for (const [address, cellObject] of Object.entries(worksheet)) {
    const cell = address.startsWith('!') ? undefined : convertCell(cellObject);
    if (!cell) continue;
    const { r: rowIndex, c: columnIndex } = loadXlsx().utils.decode_cell(address);
    if (rowIndex >= MAX_FILE_ROW_COUNT) throw new FileRefusalError('tooManyRows');
    const row = (rows[rowIndex] ??= { rowNumber: rowIndex + 1, cells: [] });
    row.cells[columnIndex] = isHtml ? createTextCell(decodeHtmlEntities(cell.text)) : cell;
  }
  // A cell merged downwards, such as a title over two header rows, belongs to each of its rows.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      if (row) row.cells[start.c] = rows[start.r]?.cells[start.c];
    }
  }
  return createSheet(
    name,
    rows.filter((row) => row !== undefined),
  );
}

function parseWithXlsx(content: Uint8Array | string): WorkBook {
  const type = typeof content === 'string' ? 'string' : 'array';
  try {
    // Without `raw`, the library reads the text `0,5` as 5.
    return loadXlsx().read(content, {
      type,
      raw: true,
      cellNF: true,
      cellFormula: false,
      cellHTML: false,
      sheetRows: PARSED_ROW_COUNT,
    });
  } catch (cause) {
    throw new FileRefusalError(/password|encrypt/i.test(String(cause)) ? 'encrypted' : 'damaged', {
      cause,
    });
  }
}

function readVisibleSheets(content: Uint8Array | string): Sheet[] {
  const workbook = parseWithXlsx(content);
  return workbook.SheetNames.flatMap((name, index) => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet) throw new FileRefusalError('damaged');
    return workbook.Workbook?.Sheets?.[index]?.Hidden
      ? []
      : convertSheet(name, worksheet, workbook.bookType === 'html');
  });
}

/** Sums the sizes that the archive declares, without unpacking any entry. */
function getUnpackedByteCount(bytes: Uint8Array): number {
  let byteCount = 0;
  try {
    unzipSync(bytes, {
      filter({ originalSize }) {
        byteCount += originalSize;
        return false;
      },
    });
  } catch (cause) {
    throw new FileRefusalError('damaged', { cause });
  }
  return byteCount;
}

function readSheets(bytes: Uint8Array): Sheet[] {
  const signature = String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length));
  if (signature === PDF_SIGNATURE) throw new FileRefusalError('pdf');
  if (signature === ZIP_SIGNATURE && getUnpackedByteCount(bytes) > MAX_UNPACKED_BYTE_COUNT)
    throw new FileRefusalError('fileTooLarge');
  if (signature === ZIP_SIGNATURE || signature === COMPOUND_FILE_SIGNATURE)
    return readVisibleSheets(bytes);
  if (isBinary(bytes)) throw new FileRefusalError('damaged');
  const text = decodeText(bytes);
  return MARKUP_PATTERN.test(text)
    ? readVisibleSheets(text.trimStart())
    : [readDelimitedText(text)];
}

/** Returns the non-empty sheets. The format is detected from the content. Throws `FileRefusalError`. */
export function readWorkbook(bytes: Uint8Array): [Sheet, ...Sheet[]] {
  if (bytes.length > MAX_FILE_BYTE_COUNT) throw new FileRefusalError('fileTooLarge');
  const [firstSheet, ...otherSheets] = readSheets(bytes).filter(({ rows }) => rows.length > 0);
  if (!firstSheet) throw new FileRefusalError('empty');
  return [firstSheet, ...otherSheets];
}
