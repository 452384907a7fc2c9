import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { toLocalDate, toTimeOfDay } from '@/core/dates';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import type { Occurrence } from '@/domains/planner/occurrences';

/** Returns null before the class starts and after it ends. */
function getMinutesLeft({ date, startTime, endTime }: Occurrence, nowMs: number): number | null {
  const minuteCount = differenceInMinutes(toLocalDate(date, endTime), nowMs);
  return minuteCount > 0 && toLocalDate(date, startTime).getTime() <= nowMs ? minuteCount : null;
}

/** The time and the minutes left, for a header. */
export function CompactClassClock({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation('classMode');
  const nowMs = useCurrentMinute();
  const minuteCount = getMinutesLeft(occurrence, nowMs);
  return (
    <Column>
      <Text variant="monoStrong">{toTimeOfDay(nowMs)}</Text>
      {minuteCount !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t('minutesLeft', { minuteCount })}
        </Text>
      )}
    </Column>
  );
}

export function ClassClock({ occurrence }: { occurrence: Occurrence | null }): ReactElement {
  const { t } = useTranslation('classMode');
  const nowMs = useCurrentMinute();

  function formatDetail(): string {
    if (!occurrence) return formatDate(nowMs, 'full');
    const { group, date, startTime, endTime } = occurrence;
    const minuteCount = getMinutesLeft(occurrence, nowMs);
    return joinDetails(
      group.name,
      minuteCount === null
        ? `${formatDate(date, 'weekdayDay')}, ${startTime}–${endTime}`
        : t('timeLeft', { count: minuteCount, endTime }),
    );
  }

  return (
    <Column>
      <Text variant="monoLarge">{toTimeOfDay(nowMs)}</Text>
      <Text variant="secondary" color="textSecondary">
        {formatDetail()}
      </Text>
    </Column>
  );
}
