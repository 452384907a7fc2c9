import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconPin from '@tabler/icons-react-native/IconPin';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import {
  formatItemLabel,
  getItemAccent,
  getItemStatus,
  getItemSummary,
} from '@/components/calendar/agendaPresentation';
import { WIDE_LAYOUT_MIN_WIDTH } from '@/components/calendar/layout';
import { OptionalTouchable } from '@/components/calendar/OptionalTouchable';
import { createThemedStyles, Row, Text, useTheme, useWindowLayout } from '@/components/ui';
import {
  formatDayOff,
  hasOverlap,
  type AgendaDay,
  type AgendaItem,
  type ItemTiming,
} from '@/domains/planner/agenda';
import type { DayOff } from '@/domains/planner/schoolCalendar';
import { applyOpacity, radii, shadows, spacing, TINT_OPACITY, typography } from '@/tokens';

const VERTICAL_PADDING = 8;

const ICON_SIZE = 16;

interface ItemProps {
  item: AgendaItem;
  day: AgendaDay;
}

function StatusIcon({ item, day, isNow }: ItemProps & { isNow: boolean }): ReactElement | null {
  const { accents, colors } = useTheme();
  const status = getItemStatus(item);
  const color = isNow ? colors.onPrimary : accents[getItemAccent(item)];
  if (status === 'done') return <IconCheck size={ICON_SIZE} color={color} />;
  if (status === 'inProgress') return <IconPlayerPlay size={ICON_SIZE} color={color} />;
  if (hasOverlap(item, day))
    return <IconAlertTriangle size={ICON_SIZE} color={isNow ? color : colors.error} />;
  return item.type === 'class' && item.occurrence.lesson?.isPinned ? (
    <IconPin size={ICON_SIZE} color={color} />
  ) : null;
}

interface GridBlockProps extends ItemProps {
  timing: ItemTiming;
  height: number;
  /** True when the block shares its column, which leaves room only for the title. */
  isNarrow: boolean;
  onPress: (() => void) | undefined;
}

export function GridBlock({
  item,
  day,
  timing,
  height,
  isNarrow,
  onPress,
}: GridBlockProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { accents } = useTheme();
  const isWindowWide = useWindowLayout().width >= WIDE_LAYOUT_MIN_WIDTH;
  const status = getItemStatus(item);
  const isCancelled = status === 'cancelled';
  const isNow = timing === 'now' && item.type === 'class' && !isCancelled;
  const hasStatusText = isCancelled || (status === 'noPlan' && timing !== 'past');
  const summary = hasStatusText ? t(`status.${status}`) : getItemSummary(item);
  const detailLineCount =
    Math.floor((height - VERTICAL_PADDING) / typography.secondary.lineHeight) - 1;
  const hasRoomLine = !!item.room && !isCancelled && detailLineCount > (summary ? 1 : 0);
  const spareLineCount = detailLineCount - Number(isNarrow || hasRoomLine);
  const detailColor = isNow ? 'onPrimary' : 'textSecondary';

  const icon = <StatusIcon item={item} day={day} isNow={isNow} />;
  const title = (
    <Text
      variant={isNarrow ? 'caption' : 'labelStrong'}
      color={isNow ? 'onPrimary' : 'textPrimary'}
      numberOfLines={summary && !isNarrow ? 1 : Math.max(1, spareLineCount + 1)}
      style={[
        !isNarrow && styles.title,
        !isNarrow && isWindowWide && styles.wideTitle,
        isCancelled && styles.cancelledTitle,
      ]}
    >
      {item.title}
    </Text>
  );
  const fullContent = (
    <>
      <Row gap="xs" align="flex-start">
        {title}
        {icon}
      </Row>
      {!!summary && spareLineCount > 0 && (
        <Text
          variant="secondary"
          color={hasStatusText || isNow ? detailColor : 'textPrimary'}
          numberOfLines={spareLineCount}
        >
          {summary}
        </Text>
      )}
      {hasRoomLine && (
        <Text variant="secondary" color={detailColor} numberOfLines={1}>
          {item.room}
        </Text>
      )}
    </>
  );

  return (
    <OptionalTouchable
      label={formatItemLabel(item, day)}
      onPress={onPress}
      style={[
        styles.block,
        { backgroundColor: applyOpacity(accents[getItemAccent(item)], TINT_OPACITY) },
        isNow && styles.current,
        isCancelled && styles.cancelled,
      ]}
    >
      <View
        style={[
          styles.content,
          isWindowWide && styles.wideContent,
          isNarrow && styles.narrowContent,
          detailLineCount < 1 && styles.centeredContent,
        ]}
      >
        {isNarrow ? (
          <>
            {title}
            {icon}
          </>
        ) : (
          fullContent
        )}
      </View>
    </OptionalTouchable>
  );
}

/** The hatched area of one or more days without classes. */
export function DayOffBlock({
  dayOff,
  onPress,
}: {
  dayOff: DayOff;
  onPress: (() => void) | undefined;
}): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <OptionalTouchable onPress={onPress} style={styles.dayOff}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={16}
            height={16}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={8} height={16} fill={colors.surfaceVariant} opacity={0.7} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={colors.surfaceVariant} opacity={0.4} />
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <Text variant="bodyStrong" align="center" style={styles.dayOffText}>
        {t('dayOff.title')}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center" style={styles.dayOffText}>
        {formatDayOff(dayOff)}
      </Text>
    </OptionalTouchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { flex: 1, borderRadius: radii.input },
  content: { flex: 1, paddingHorizontal: 7, paddingTop: VERTICAL_PADDING, overflow: 'hidden' },
  wideContent: { paddingHorizontal: 11 },
  narrowContent: { paddingHorizontal: 5, gap: 2 },
  centeredContent: { paddingTop: 0, justifyContent: 'center' },
  current: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  cancelled: {
    backgroundColor: colors.surface,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  title: { flex: 1 },
  wideTitle: { fontSize: 14 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  dayOff: {
    flex: 1,
    margin: 3,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  dayOffText: { paddingHorizontal: spacing.sm },
}));
