import { i18n } from '@/core/i18n';
import { joinDetails } from '@/core/text';
import type { Rubric } from '@/domains/rubrics/schema';

const t = i18n.getFixedT(null, 'rubrics');

export function formatRubricSize({ rows, levels }: Rubric): string {
  return joinDetails(
    t('rowCount', { count: rows.length }),
    t('levelCount', { count: levels.length }),
  );
}
