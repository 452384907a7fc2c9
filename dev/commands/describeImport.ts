import { z } from 'zod';

import { normalizeText } from '@/core/text';
import { MAX_STUDENT_COUNT } from '@/domains/gradebook/students';
import { extractRubric } from '@/domains/spreadsheets/extractRubric';
import { extractTable } from '@/domains/spreadsheets/extractTable';
import type { Flag } from '@/domains/spreadsheets/flags';
import { DEFAULT_MAXIMUM_SCORE } from '@/domains/spreadsheets/gradeValues';
import { createRubricContent, hasValidGrid } from '@/domains/spreadsheets/importRubric';
import { findHeader } from '@/domains/spreadsheets/header';
import type { ImportKind, TableMapping } from '@/domains/spreadsheets/mapping';
import {
  getColumnTitle,
  listMappingQuestions,
  proposeMapping,
} from '@/domains/spreadsheets/proposeMapping';
import {
  listLayoutQuestions,
  proposeHeaderRowNumber,
  proposeSheet,
} from '@/domains/spreadsheets/proposeLayout';
import { readWorkbook } from '@/domains/spreadsheets/readWorkbook';
import { FileRefusalError } from '@/domains/spreadsheets/refusal';
import type { Sheet } from '@/domains/spreadsheets/workbook';

export const answersSchema = z.strictObject({
  headerRowNumber: z.number().int().positive().nullable().optional(),
  sheetName: z.string().optional(),
  /** Column title to value. */
  filter: z.record(z.string(), z.string()).optional(),
  /** Activity title to maximum score. */
  maximumScores: z.record(z.string(), z.number().positive()).optional(),
});

type Answers = z.infer<typeof answersSchema>;

export interface ImportReport {
  kind: ImportKind;
  outcome: 'imported' | 'needsMapping' | 'refused';
  mapping?: Answers;
  students?: { listNumber: number; displayName: string }[];
  activities?: { title: string; values: (number | null)[] }[];
  rubric?: object;
  flags: object[];
}

function findByName<Item>(items: Item[], getName: (item: Item) => string, name: string): Item {
  const item = items.find((candidate) => normalizeText(getName(candidate)) === normalizeText(name));
  if (item === undefined)
    throw new RangeError(
      `mapping names "${name}", which is not one of: ${items.map(getName).join(', ')}`,
    );
  return item;
}

function applyAnswers(
  sheet: Sheet,
  mapping: TableMapping,
  { filter, maximumScores }: Answers,
): TableMapping {
  const getTitle = (columnIndex: number): string =>
    getColumnTitle(findHeader(sheet, mapping.headerRowNumber), columnIndex);
  const findColumn = (title: string): number => findByName(sheet.columnIndexes, getTitle, title);
  const scoresByColumn = new Map(
    Object.entries(maximumScores ?? {}).map(([title, score]) => [findColumn(title), score]),
  );
  return {
    ...mapping,
    filters: filter
      ? Object.entries(filter).map(([title, value]) => ({ columnIndex: findColumn(title), value }))
      : mapping.filters,
    gradeColumns: mapping.gradeColumns.map((column) =>
      maximumScores
        ? {
            ...column,
            maximumScore: scoresByColumn.get(column.columnIndex) ?? DEFAULT_MAXIMUM_SCORE,
          }
        : column,
    ),
  };
}

function describeMapping(
  sheet: Sheet,
  { headerRowNumber, filters, gradeColumns }: TableMapping,
): Answers {
  const filterEntries = filters.map(({ columnIndex, value }) => [
    getColumnTitle(findHeader(sheet, headerRowNumber), columnIndex),
    value,
  ]);
  const rescaledColumns = gradeColumns.filter(
    (column) => column.isIncluded && column.maximumScore !== DEFAULT_MAXIMUM_SCORE,
  );
  return {
    ...(filters.length > 0 && { filter: Object.fromEntries(filterEntries) }),
    ...(rescaledColumns.length > 0 && {
      maximumScores: Object.fromEntries(
        rescaledColumns.map(({ title, maximumScore }) => [title, maximumScore]),
      ),
    }),
  };
}

/** Keeps the code and the position. The report has no code for an exemption, which is not a number. */
function describeFlag(flag: Flag): object {
  const position = Object.entries(flag).filter(([key]) =>
    ['cell', 'row', 'rows', 'column'].includes(key),
  );
  return {
    code: flag.code === 'exempt' ? 'notNumeric' : flag.code,
    ...Object.fromEntries(position),
  };
}

function createRefusal(kind: ImportKind, ...flags: object[]): ImportReport {
  return { kind, outcome: 'refused', ...(kind !== 'rubric' && { students: [] }), flags };
}

function describeSheets(
  sheets: [Sheet, ...Sheet[]],
  kind: ImportKind,
  answers: Answers,
): ImportReport {
  const sheet = answers.sheetName
    ? findByName(sheets, ({ name }) => name, answers.sheetName)
    : proposeSheet(sheets, kind, []);
  const proposedRowNumber = proposeHeaderRowNumber(sheet, kind);
  const { headerRowNumber = proposedRowNumber } = answers;
  const questions = listLayoutQuestions(sheets.length, proposedRowNumber);
  const layout = {
    ...(headerRowNumber !== 1 && { headerRowNumber }),
    ...(sheets.length > 1 && { sheetName: sheet.name }),
  };
  function describeOutcome(mapping: Answers): Pick<ImportReport, 'kind' | 'outcome' | 'mapping'> {
    return questions.length > 0
      ? { kind, outcome: 'needsMapping', mapping }
      : { kind, outcome: 'imported' };
  }

  if (kind === 'rubric') {
    const imported = extractRubric(sheet, headerRowNumber);
    if (!hasValidGrid(createRubricContent('', imported, [])))
      return createRefusal(kind, { code: 'invalidRubric' });
    const { flags, ...rubric } = imported;
    return { ...describeOutcome(layout), rubric, flags: flags.map(describeFlag) };
  }

  questions.push(
    ...listMappingQuestions(sheet, proposeMapping(sheet, kind, proposedRowNumber, [])),
  );
  const mapping = applyAnswers(sheet, proposeMapping(sheet, kind, headerRowNumber, []), answers);
  const { rowCount, students, columns, flags } = extractTable(sheet, mapping);
  if (rowCount > MAX_STUDENT_COUNT)
    return createRefusal(kind, { code: 'rowLimitExceeded', rowCount });
  if (rowCount === 0)
    return createRefusal(kind, { code: 'noStudents' }, ...flags.map(describeFlag));
  const activities = columns.map(({ title }, index) => ({
    title,
    values: students.map(({ grades }) => {
      const valueTenths = grades[index]?.valueTenths ?? null;
      return valueTenths === null ? null : valueTenths / 10;
    }),
  }));
  return {
    ...describeOutcome({ ...layout, ...describeMapping(sheet, mapping) }),
    students: students.map(({ listNumber, displayName }) => ({ listNumber, displayName })),
    ...(kind === 'grades' && { activities }),
    flags: flags.map(describeFlag),
  };
}

/** What the app would import from `bytes` into an empty group, once `answers` replace its proposals. */
export function describeImport(
  bytes: Uint8Array,
  kind: ImportKind,
  answers: Answers = {},
): ImportReport {
  try {
    return describeSheets(readWorkbook(bytes), kind, answers);
  } catch (error) {
    if (error instanceof FileRefusalError)
      return createRefusal(kind, { code: error.reason, message: error.message });
    throw error;
  }
}
