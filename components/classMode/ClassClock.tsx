import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { toLocalDate, toTimeOfDay } from '@/core/dates';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import type { Occurrence } from '@/domains/planner/occurrences';

/** Returns the current time, and how long the class has left or when it takes place. */
export function useClassTimes(occurrence: Occurrence | null): {
  time: string;
  timeLeft: string | null;
} {
  const { t } = useTranslation('classMode');
  const nowMs = useCurrentMinute();
  const time = toTimeOfDay(nowMs);
  if (!occurrence) return { time, timeLeft: null };
  const { date, startTime, endTime } = occurrence;
  const minuteCount = differenceInMinutes(toLocalDate(date, endTime), nowMs);
  const isNow = minuteCount > 0 && toLocalDate(date, startTime).getTime() <= nowMs;
  return {
    time,
    timeLeft: isNow
      ? t('timeLeft', { minuteCount, endTime })
      : `${formatDate(date, 'weekdayDay')}, ${startTime}–${endTime}`,
  };
}

export function ClassClock({ occurrence }: { occurrence: Occurrence | null }): ReactElement {
  const { time, timeLeft } = useClassTimes(occurrence);
  const today = formatDate(useCurrentMinute(), 'full');
  return (
    <Column>
      <Text variant="monoLarge">{time}</Text>
      <Text variant="secondary" color="textSecondary">
        {occurrence ? joinDetails(occurrence.group.name, timeLeft) : today}
      </Text>
    </Column>
  );
}
