import IconFlag from '@tabler/icons-react-native/IconFlag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { OptionalTouchable } from '@/components/calendar/OptionalTouchable';
import type { AgendaNavigation } from '@/components/calendar/useAgendaNavigation';
import { Card, Column, createThemedStyles, Row, Text, useTheme } from '@/components/ui';
import { toCalendarDate, toTimeOfDay } from '@/core/dates';
import { formatDate } from '@/core/i18n/format';
import { getItemTiming, joinDaysOff, type AgendaDay } from '@/domains/planner/agenda';
import { containsTime, type TimeRange } from '@/domains/planner/dateRanges';
import { assignColumns, createTimeAxis } from '@/domains/planner/gridLayout';
import type { PeriodTimes } from '@/domains/planner/periods';
import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

import { DayOffBlock, GridBlock } from './GridBlock';

const GUTTER_WIDTH = 60;
const BLOCK_MARGIN = 3;
const BODY_PADDING = 10;
/** Limits of the vertical scale, in points per minute. */
const MIN_SCALE = 1.2;
const MAX_SCALE = 2.6;
/** The axis of a week that has neither periods nor entries. */
const DEFAULT_DAY: TimeRange = { startTime: '08:00', endTime: '15:00' };

interface WeekGridProps {
  days: AgendaDay[];
  periods: PeriodTimes[];
  nowMs: number;
  navigation: AgendaNavigation;
}

function DayHeading({
  day,
  isToday,
  navigation,
}: {
  day: AgendaDay;
  isToday: boolean;
  navigation: AgendaNavigation;
}): ReactElement {
  const styles = useStyles();
  const { accents } = useTheme();
  return (
    <Column fill align="center">
      <View style={[styles.dayName, isToday && styles.today]}>
        <Text variant="labelStrong" color={isToday ? 'onPrimary' : 'textPrimary'} numberOfLines={1}>
          {formatDate(day.date, 'weekdayDay')}
        </Text>
      </View>
      {day.markers.map(({ title, event }) => (
        <OptionalTouchable
          key={event?.id ?? title}
          onPress={navigation.getEventHandler(event, day)}
          style={[styles.marker, event && styles.editableMarker]}
        >
          <IconFlag size={14} color={accents.indigo} />
          <Text variant="caption" numberOfLines={2} style={styles.markerText}>
            {title}
          </Text>
        </OptionalTouchable>
      ))}
    </Column>
  );
}

/** A week to scale. It fills the available height, and scrolls when the day is too long for it. */
export function WeekGrid({ days, periods, nowMs, navigation }: WeekGridProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [today, time] = [toCalendarDate(nowMs), toTimeOfDay(nowMs)];

  const items = days.flatMap((day) => day.items);
  const ranges: TimeRange[] =
    periods.length + items.length > 0 ? [...periods, ...items] : [DEFAULT_DAY];
  const axis = createTimeAxis(ranges);
  const fittedScale = (viewportHeight - 2 * BODY_PADDING) / axis.length;
  const scale = Math.max(MIN_SCALE * fontScale, Math.min(MAX_SCALE, fittedScale));
  const getTop = (value: string): number => axis.getOffset(value) * scale;
  const getHeight = (range: TimeRange): number => getTop(range.endTime) - getTop(range.startTime);
  const offPeriodItems = items.filter(
    (item) => !periods.some((period) => containsTime(period, item.startTime)),
  );
  const lineTimes = [...new Set([...periods, ...offPeriodItems].map(({ startTime }) => startTime))];
  const isNowVisible =
    days.some(({ date }) => date === today) && ranges.some((range) => containsTime(range, time));

  /** Positions the items of `day` in a span of `dayCount` columns. */
  function renderItems(day: AgendaDay, dayIndex: number, dayCount: number): ReactElement[] {
    const dayPercent = 100 / dayCount;
    return assignColumns(day.items).map(({ item, columnIndex, columnCount }) => (
      <View
        key={item.key}
        style={[
          styles.frame,
          {
            top: getTop(item.startTime),
            height: getHeight(item),
            left: `${dayPercent * (dayIndex + columnIndex / columnCount)}%`,
            width: `${dayPercent / columnCount}%`,
          },
        ]}
      >
        <View style={styles.backing}>
          <GridBlock
            item={item}
            day={day}
            timing={getItemTiming(item, day, nowMs)}
            isNarrow={columnCount > 1}
            height={(getHeight(item) - 2 * BLOCK_MARGIN) / fontScale}
            onPress={navigation.getItemHandler(item, day)}
          />
        </View>
      </View>
    ));
  }

  return (
    <Card fill style={styles.card}>
      <Row align="flex-start" style={styles.header}>
        {days.map((day) => (
          <DayHeading
            key={day.date}
            day={day}
            isToday={day.date === today}
            navigation={navigation}
          />
        ))}
      </Row>
      <ScrollView
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={styles.body}
      >
        <Row align="stretch" style={[styles.columns, { height: axis.length * scale }]}>
          {lineTimes.map((lineTime) => (
            <Row key={lineTime} style={[styles.line, { top: getTop(lineTime) }]}>
              <Text
                variant="mono"
                color="textSecondary"
                align="right"
                maxFontSizeMultiplier={1.2}
                style={styles.time}
              >
                {lineTime}
              </Text>
              <View style={styles.rule} />
            </Row>
          ))}
          {periods
            .filter(({ isBreak }) => isBreak)
            .map((period) => (
              <View
                key={period.startTime}
                style={[
                  styles.breakBand,
                  { top: getTop(period.startTime), height: getHeight(period) },
                ]}
              >
                <Text variant="overline" color="textSecondary" align="center">
                  {t('slotKind.break')}
                </Text>
              </View>
            ))}
          {isNowVisible && <View style={[styles.nowDot, { top: getTop(time) }]} />}
          {joinDaysOff(days).map(({ firstDay, days: spanDays }) => (
            <View key={firstDay.date} style={{ flex: spanDays.length }}>
              {firstDay.dayOff && (
                <DayOffBlock
                  dayOff={firstDay.dayOff}
                  onPress={navigation.getDayOffHandler(firstDay)}
                />
              )}
              {spanDays.map((day, dayIndex) => renderItems(day, dayIndex, spanDays.length))}
            </View>
          ))}
        </Row>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  card: { padding: 0, marginBottom: spacing.xxl, overflow: 'hidden' },
  header: { paddingLeft: GUTTER_WIDTH, paddingRight: spacing.md, paddingTop: spacing.md },
  dayName: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.pill },
  today: { backgroundColor: colors.primary },
  marker: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  editableMarker: { minHeight: MIN_TARGET_SIZE },
  markerText: { flexShrink: 1 },
  body: { paddingVertical: BODY_PADDING, paddingRight: spacing.md },
  columns: { paddingLeft: GUTTER_WIDTH },
  line: { position: 'absolute', left: 0, right: 0, height: 18, marginTop: -9 },
  time: { width: GUTTER_WIDTH, paddingRight: spacing.md, fontSize: 11.5 },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  breakBand: { position: 'absolute', left: GUTTER_WIDTH, right: 0, justifyContent: 'center' },
  nowDot: {
    position: 'absolute',
    left: GUTTER_WIDTH - 7,
    width: 8,
    height: 8,
    marginTop: -4,
    borderRadius: radii.pill,
    backgroundColor: accents.rose,
  },
  frame: { position: 'absolute', minHeight: 30, padding: BLOCK_MARGIN },
  backing: { flex: 1, borderRadius: radii.input, backgroundColor: colors.surface },
}));
