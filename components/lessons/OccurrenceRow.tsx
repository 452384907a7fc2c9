import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { getPlanSummary } from '@/domains/planner/lessons';
import type { Occurrence } from '@/domains/planner/occurrences';

/** One class in a list of a single group's classes. */
export function OccurrenceRow({
  occurrence,
  onPress,
}: {
  occurrence: Occurrence;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('planner');
  const { date, startTime, lesson } = occurrence;
  return (
    <ListRow
      title={joinDetails(formatDate(date, 'weekdayDayMonth'), startTime)}
      subtitle={getPlanSummary(lesson) || t('status.noPlan')}
      onPress={onPress}
    />
  );
}
