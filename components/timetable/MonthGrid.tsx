import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getItemAccent } from '@/components/calendar/agendaPresentation';
import { Card, createThemedStyles, Row, Text, useTheme, useWindowLayout } from '@/components/ui';
import type { TimeOfDay } from '@/core/dates';
import { i18n } from '@/core/i18n';
import { formatDate } from '@/core/i18n/format';
import { compareText } from '@/core/text';
import { isCancelledItem, type AgendaDay } from '@/domains/planner/agenda';
import { isWeekend } from '@/domains/planner/dateRanges';
import { applyOpacity, radii, spacing, TINT_OPACITY, type AccentName } from '@/tokens';

import { DayCell, DayDots, DayNumber } from './DayCell';
import type { DayPickerProps } from './WeekStrip';

const EN_SPACE = '\u2002';
const DAYS_PER_WEEK = 7;
const MAX_LINE_COUNTS = { landscape: 4, portrait: 6 };

function formatShortDayOff({ dayOff, weekday }: AgendaDay): string | null {
  if (dayOff?.reason === 'holiday') return dayOff.event.title;
  return dayOff?.reason === 'betweenTerms' && !isWeekend(weekday)
    ? i18n.t('planner:dayOff.title')
    : null;
}

interface Line {
  text: string;
  accent: AccentName;
  /** Absent for an entry of the whole day. */
  startTime?: TimeOfDay;
}

/** By priority: one-off entries first, because the weekly ones are the same in every row. */
function listLines(day: AgendaDay): Line[] {
  const items = day.items.filter((item) => item.type !== 'slot' && !isCancelledItem(item));
  const dayOffText = formatShortDayOff(day);
  return [
    ...(dayOffText ? [{ text: dayOffText, accent: 'amber' as const }] : []),
    ...day.markers.map(({ title }) => ({ text: title, accent: 'indigo' as const })),
    ...[
      ...items.filter(({ type }) => type === 'meeting'),
      ...items.filter(({ type }) => type === 'class'),
    ].map((item) => ({
      text: `${item.startTime}${EN_SPACE}${item.title}`,
      accent: getItemAccent(item),
      startTime: item.startTime,
    })),
  ];
}

function DayLines({ day }: { day: AgendaDay }): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { accents } = useTheme();
  const { width, height } = useWindowLayout();
  const lines = listLines(day);
  const maxLineCount = MAX_LINE_COUNTS[height > width ? 'portrait' : 'landscape'];
  const visibleLines = lines
    .slice(0, lines.length > maxLineCount ? maxLineCount - 1 : maxLineCount)
    .sort((first, second) => compareText(first.startTime ?? '', second.startTime ?? ''));
  return (
    <>
      {visibleLines.map(({ text, accent }, index) => (
        <Text
          key={index}
          variant="caption"
          numberOfLines={1}
          style={[styles.line, { backgroundColor: applyOpacity(accents[accent], TINT_OPACITY) }]}
        >
          {text}
        </Text>
      ))}
      {lines.length > visibleLines.length && (
        <Text variant="caption" color="textSecondary" style={styles.line}>
          {t('view.moreItems', { count: lines.length - visibleLines.length })}
        </Text>
      )}
    </>
  );
}

/** `days` are whole weeks. Tablets list each day's entries, and phones draw dots. */
export function MonthGrid({ days, selectedDate, today, onSelect }: DayPickerProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
  const getWidthStyle = (day: AgendaDay) =>
    isTablet && isWeekend(day.weekday) ? styles.weekendColumn : styles.column;
  return (
    <Card style={[styles.card, isTablet && styles.growing]}>
      <Row style={styles.header}>
        {weeks[0]?.map((day) => (
          <View key={day.date} style={getWidthStyle(day)}>
            <Text
              variant={isTablet ? 'labelStrong' : 'caption'}
              color="textSecondary"
              align="center"
              numberOfLines={1}
            >
              {formatDate(day.date, 'weekdayShort')}
            </Text>
          </View>
        ))}
      </Row>
      {weeks.map((week, index) => (
        <Row key={index} align="stretch" style={isTablet && [styles.tabletWeek, styles.growing]}>
          {week.map((day) => (
            <View
              key={day.date}
              style={[getWidthStyle(day), isTablet && day.dayOff && styles.dayOff]}
            >
              <DayCell
                day={day}
                isSelected={isTablet ? undefined : day.date === selectedDate}
                onPress={() => onSelect(day.date)}
                style={isTablet ? styles.tabletDay : styles.phoneDay}
              >
                <View style={styles.number}>
                  <DayNumber
                    day={day}
                    isToday={day.date === today}
                    isFilled={day.date === (isTablet ? today : selectedDate)}
                    isMuted={day.date.slice(0, 7) !== selectedDate.slice(0, 7)}
                  />
                </View>
                {isTablet ? <DayLines day={day} /> : <DayDots day={day} />}
              </DayCell>
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  growing: { flexGrow: 1 },
  header: { paddingVertical: spacing.md },
  column: { flex: 1 },
  weekendColumn: { flex: 0.55 },
  tabletWeek: { minHeight: 112, borderTopWidth: 1, borderTopColor: colors.divider },
  tabletDay: { flexGrow: 1, gap: 2, padding: spacing.xs },
  phoneDay: { alignItems: 'center', gap: 2, paddingBottom: spacing.sm },
  dayOff: { backgroundColor: applyOpacity(colors.surfaceVariant, 0.6) },
  number: { alignItems: 'center' },
  line: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.small / 2,
    overflow: 'hidden',
  },
}));
