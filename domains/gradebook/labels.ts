import { i18n } from '@/core/i18n';
import { formatDate, formatDecimal } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';

import type { Term } from '../school/schema';
import { YEAR_PERIOD } from './gradebook';
import { EMPTY_TEXT } from './presenter';
import type { Activity } from './schema';
import type { GroupStatistics } from './statistics';
import type { Weights } from './weights';

const t = i18n.getFixedT(null, 'gradebook');

export interface GradingPeriod {
  id: string;
  /** Term 2, or Year. */
  name: string;
  /** Heading of the period's average: T2, or Final. */
  shortName: string;
}

const getYearPeriod = (): GradingPeriod => ({
  id: YEAR_PERIOD,
  name: t('period.year'),
  shortName: t('period.final'),
});

/** The terms, then the year. */
export function listGradingPeriods(terms: readonly Term[]): GradingPeriod[] {
  const termPeriods = terms.map(({ id, index }) => ({
    id,
    name: i18n.t('term', { index }),
    shortName: t('period.termShort', { index }),
  }));
  return [...termPeriods, getYearPeriod()];
}

export function getGradingPeriod(terms: readonly Term[], periodId: string): GradingPeriod {
  return listGradingPeriods(terms).find(({ id }) => id === periodId) ?? getYearPeriod();
}

function formatPercent(percent: number): string {
  return t('value.percent', { value: formatDecimal(percent) });
}

export function formatPassCount({ passCount, gradedCount }: GroupStatistics): string {
  return gradedCount === 0
    ? t('summary.noGrades')
    : t('summary.passCount', { passCount, gradedCount });
}

/** For the meeting, which counts official marks and so may differ from the count of averages. */
export function formatMarkPassCount({ passCount, gradedCount }: GroupStatistics): string {
  return gradedCount === 0
    ? t('summary.noGrades')
    : t('summary.markPassCount', { passCount, gradedCount });
}

export function formatPassRate({ passPercent }: GroupStatistics): string {
  return passPercent === null ? EMPTY_TEXT : formatPercent(passPercent);
}

export function formatWeight(weightTenths: number): string {
  return formatPercent(weightTenths / 10);
}

/** Exam · 60%, or Guidance only. */
export function formatActivityKind({ type, guidanceOnly }: Activity, weights: Weights): string {
  return guidanceOnly
    ? t('activity.guidanceOnly')
    : joinDetails(t(`typeShort.${type}`), formatWeight(weights[type]));
}

/** Exam · 60% · 12 Jan. A line never breaks inside the date. */
export function formatActivityDetails(activity: Activity, weights: Weights): string {
  const date = formatDate(activity.date, 'short').replaceAll(' ', '\u00a0');
  return joinDetails(formatActivityKind(activity, weights), date);
}
