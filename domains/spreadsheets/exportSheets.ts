import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import { formatDecimal } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { listCriteria } from '@/domains/curriculum/repository';
import {
  buildOutcomes,
  calculateOutcomeGrade,
  linkActivities,
  type Outcome,
} from '@/domains/gradebook/attainment';
import {
  getAverage,
  getPeriodActivities,
  getRecord,
  getRecordGrade,
  YEAR_PERIOD,
} from '@/domains/gradebook/gradebook';
import type { Gradebook, StudentRecord } from '@/domains/gradebook/gradebook';
import { listGradingPeriods, type GradingPeriod } from '@/domains/gradebook/labels';
import type { Activity } from '@/domains/gradebook/schema';
import { listRubricCriterionIds } from '@/domains/rubrics/repository';
import type { RubricContent } from '@/domains/rubrics/schema';

import type { ExportSheet, ExportValue } from './writeWorkbook';

const t = i18n.getFixedT(null, 'spreadsheets');

interface Column {
  /** The cells above the students, from the title down. */
  headings: string[];
  getValue(record: StudentRecord): ExportValue;
}

function convertHundredths(hundredths: number | null): number | null {
  return hundredths === null ? null : hundredths / 100;
}

/** `headingLabels` name the rows between the titles and the students. */
function createStudentSheet(
  name: string,
  gradebook: Gradebook,
  headingLabels: string[],
  columns: Column[],
): ExportSheet {
  const headingRows = [t('export.student'), ...headingLabels].map((label, index) => [
    index === 0 ? t('export.listNumber') : null,
    label,
    ...columns.map(({ headings }) => headings[index] ?? null),
  ]);
  const studentRows = gradebook.structure.students.map(({ id, listNumber, displayName }) => [
    listNumber,
    displayName,
    ...columns.map((column) => column.getValue(getRecord(gradebook, id))),
  ]);
  return { name, rows: [...headingRows, ...studentRows] };
}

function createActivityColumn(
  { id, title, type, guidanceOnly }: Activity,
  term: GradingPeriod,
): Column {
  const typeLabel = joinDetails(
    i18n.t(`gradebook:type.${type}`),
    guidanceOnly && i18n.t('gradebook:activity.guidanceOnly'),
  );
  return {
    headings: [title, term.name, typeLabel],
    getValue(record) {
      const { valueTenths, status } = getRecordGrade(record, id);
      if (status) return i18n.t(`gradebook:statusShort.${status}`);
      return valueTenths === null ? null : valueTenths / 10;
    },
  };
}

function createAverageColumn({ id, shortName }: GradingPeriod): Column {
  return {
    headings: [t('export.average', { period: shortName })],
    getValue: (record) => convertHundredths(getAverage(record, id)),
  };
}

/** Each term's activities and average, then the final average. The importer reads this layout back. */
export function buildGradesSheet(gradebook: Gradebook): ExportSheet {
  const columns = listGradingPeriods(gradebook.structure.terms).flatMap((period) => {
    const activities =
      period.id === YEAR_PERIOD ? [] : getPeriodActivities(gradebook.structure, period.id);
    return [
      ...activities.map((activity) => createActivityColumn(activity, period)),
      createAverageColumn(period),
    ];
  });
  return createStudentSheet(
    t('export.grades'),
    gradebook,
    [t('export.term'), t('export.type')],
    columns,
  );
}

/** The year's counted activities, by the id of each criterion that they assess. */
export function linkYearActivities(
  database: Database,
  { structure }: Gradebook,
): Map<string, Activity[]> {
  return linkActivities(
    getPeriodActivities(structure, YEAR_PERIOD),
    listRubricCriterionIds(database),
  );
}

/** Grades and averages, then criteria and competences when an activity is linked to any. */
export function buildGroupSheets(database: Database, gradebook: Gradebook): ExportSheet[] {
  const links = linkYearActivities(database, gradebook);
  const outcomes = buildOutcomes(listCriteria(database, [...links.keys()]), links);
  function createOutcomeSheets(name: string, sheetOutcomes: Outcome[]): ExportSheet[] {
    const columns = sheetOutcomes.map((outcome) => ({
      headings: [outcome.code, outcome.text],
      getValue: (record: StudentRecord) =>
        convertHundredths(calculateOutcomeGrade(outcome, record.grades)),
    }));
    return columns.length > 0 ? [createStudentSheet(name, gradebook, [''], columns)] : [];
  }
  return [
    buildGradesSheet(gradebook),
    createStudentSheet(
      t('export.averages'),
      gradebook,
      [],
      listGradingPeriods(gradebook.structure.terms).map(createAverageColumn),
    ),
    ...createOutcomeSheets(t('export.criteria'), outcomes.criteria),
    ...createOutcomeSheets(t('export.competences'), [
      ...outcomes.specificCompetences,
      ...outcomes.keyCompetences,
    ]),
  ];
}

export function buildRubricSheet(database: Database, { levels, rows }: RubricContent): ExportSheet {
  const criteria = listCriteria(
    database,
    rows.flatMap((row) => row.criterionId ?? []),
  );
  const levelTitles = levels.map(({ label, score }) => `${label} (${formatDecimal(score)})`);
  return {
    name: t('kind.rubric'),
    rows: [
      [t('export.aspect'), t('export.criterion'), ...levelTitles, t('export.weight')],
      ...rows.map(({ title, criterionId, descriptors, weight }) => [
        title,
        criteria.find(({ id }) => id === criterionId)?.code ?? null,
        ...levels.map((_, index) => descriptors[index] ?? null),
        weight,
      ]),
    ],
  };
}
