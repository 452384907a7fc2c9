import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getItemAccent } from '@/components/calendar/agendaPresentation';
import { createThemedStyles, Row, Text, Touchable, useTheme } from '@/components/ui';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { formatDayOff, isCancelledItem, type AgendaDay } from '@/domains/planner/agenda';
import { radii } from '@/tokens';

const MAX_DOT_COUNT = 4;

interface DayCellProps {
  day: AgendaDay;
  isSelected?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The button of one day in the week strip and the month grid. */
export function DayCell({ day, isSelected, ...props }: DayCellProps): ReactElement {
  const { t } = useTranslation('planner');
  const label = joinDetails(
    t('view.dayLabel', { date: formatDate(day.date, 'full'), count: day.items.length }),
    day.dayOff && formatDayOff(day.dayOff),
    ...day.markers.map(({ title }) => title),
  );
  return (
    <Touchable
      aria-label={label}
      {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
      {...props}
    />
  );
}

interface DayNumberProps {
  day: AgendaDay;
  isToday: boolean;
  isFilled: boolean;
  isMuted?: boolean;
}

export function DayNumber({ day, isToday, isFilled, isMuted }: DayNumberProps): ReactElement {
  const styles = useStyles();
  const restingColor = isMuted || day.dayOff ? 'textSecondary' : 'textPrimary';
  const color = isToday ? 'primaryText' : restingColor;
  return (
    <View style={[styles.number, isToday && styles.today, isFilled && styles.filled]}>
      <Text
        variant={isMuted ? 'body' : 'bodyStrong'}
        color={isFilled ? 'onPrimary' : color}
        maxFontSizeMultiplier={1.2}
      >
        {Number(day.date.slice(-2))}
      </Text>
    </View>
  );
}

/** One dot per entry, or a dash on a day off within the year. */
export function DayDots({ day }: { day: AgendaDay }): ReactElement {
  const styles = useStyles();
  const { accents } = useTheme();
  const items = day.items.filter((item) => !isCancelledItem(item));
  const dotAccents = [...day.markers.map(() => 'indigo' as const), ...items.map(getItemAccent)];
  return (
    <Row style={styles.dots}>
      {day.dayOff && day.dayOff.reason !== 'outsideYear' && (
        <View style={[styles.dot, styles.dash]} />
      )}
      {dotAccents.slice(0, MAX_DOT_COUNT).map((accent, index) => (
        <View key={index} style={[styles.dot, { backgroundColor: accents[accent] }]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  number: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.primaryContainer },
  filled: { backgroundColor: colors.primary },
  dots: { height: 5, gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  dash: { width: 14, height: 3, backgroundColor: accents.amber },
}));
