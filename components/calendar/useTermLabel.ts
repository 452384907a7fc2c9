import { useTranslation } from 'react-i18next';

import { useWindowLayout } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { containsDate } from '@/domains/planner/dateRanges';
import type { Term } from '@/domains/school/schema';

/** Names the term that contains `date`, abbreviated to fit a phone's header. */
export function useTermLabel(terms: Term[], date: CalendarDate): string | undefined {
  const { t } = useTranslation(['planner', 'common']);
  const { isTablet } = useWindowLayout();
  const term = terms.find((candidate) => containsDate(candidate, date));
  return term && t(isTablet ? 'common:term' : 'termShort', { index: term.index });
}
