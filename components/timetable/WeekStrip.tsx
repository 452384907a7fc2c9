import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { formatDate } from '@/core/i18n/format';
import { formatDaysRange, type AgendaDay } from '@/domains/planner/agenda';
import { spacing } from '@/tokens';

import { DayCell, DayDots, DayNumber } from './DayCell';

export interface DayPickerProps {
  days: AgendaDay[];
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function WeekStrip({ days, selectedDate, today, onSelect }: DayPickerProps): ReactElement {
  return (
    <Card role="radiogroup" aria-label={formatDaysRange(days)} style={styles.strip}>
      {days.map((day) => (
        <DayCell
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
          style={styles.day}
        >
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatDate(day.date, 'weekdayShort')}
          </Text>
          <DayNumber day={day} isToday={day.date === today} isFilled={day.date === selectedDate} />
          <DayDots day={day} />
        </DayCell>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', padding: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
