import Papa from 'papaparse';

import { FileRefusalError, MAX_FILE_ROW_COUNT } from './refusal';
import { createSheet, createTextCell, type Sheet, type SheetRow } from './workbook';

/** A comma comes last, because names and decimals contain commas too. */
const DELIMITERS = ['\t', ';', '|', ','];
/** Splits nothing, for a file of one column. */
const UNIT_SEPARATOR = '\x1f';
const SAMPLE_ROW_COUNT = 50;

/** Excel's optional first line, which names the delimiter. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?\n/i;
/** The two ways to keep a spreadsheet from interpreting text: `="1.10"` and `'=text`. */
const TEXT_GUARD_PATTERN = /^="(.*)"$|^'([=+\-@].*)$/s;

function parseSample(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT, skipEmptyLines: true })
    .data;
}

function isDelimiter(text: string, delimiter: string): boolean {
  const records = parseSample(text, delimiter);
  const splitRecords = records.filter((fields) => fields.length > 1);
  const maxFieldCount = Math.max(0, ...splitRecords.map((fields) => fields.length));
  const widestRecords = splitRecords.filter((fields) => fields.length === maxFieldCount);
  if (splitRecords.length * 2 < records.length && widestRecords.length < 2) return false;
  if (delimiter !== ',' || text.includes('","')) return splitRecords.length > 0;
  // In a list of `Surnames, Given name` the comma is part of the only column.
  const nameRecords = splitRecords.filter(
    (fields) => fields.length === 2 && /^\s+\p{L}/u.test(fields[1] ?? ''),
  );
  return nameRecords.length * 2 < splitRecords.length;
}

/** Prefers a delimiter that gives every record the same fields: another may occur in free text. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.filter((delimiter) => isDelimiter(text, delimiter));
  const isUniform = (delimiter: string): boolean =>
    new Set(parseSample(text, delimiter).map((fields) => fields.length)).size === 1;
  return candidates.find(isUniform) ?? candidates[0] ?? UNIT_SEPARATOR;
}

/** Reads CSV or tab-separated text. Every cell stays text. */
export function readDelimitedText(rawText: string): Sheet {
  const fullText = rawText.replace(/\r+\n|\r/g, '\n');
  const text = fullText.replace(DELIMITER_LINE_PATTERN, '');
  const delimiter = DELIMITER_LINE_PATTERN.exec(fullText)?.[1] ?? detectDelimiter(text);

  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: fields, errors }) {
      if (errors.some(({ code }) => code === 'MissingQuotes'))
        throw new FileRefusalError('damaged');
      rowNumber++;
      const cells = fields.map((field) =>
        createTextCell(field.replace(TEXT_GUARD_PATTERN, '$1$2')),
      );
      const fieldCount = delimiter === ',' ? fields.length : undefined;
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, fieldCount });
      if (rows.length > MAX_FILE_ROW_COUNT) throw new FileRefusalError('tooManyRows');
    },
  });
  return createSheet('', rows);
}
