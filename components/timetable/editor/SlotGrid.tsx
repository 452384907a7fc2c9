import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  createThemedStyles,
  Row,
  Text,
  Touchable,
  useTheme,
  useWindowLayout,
} from '@/components/ui';
import { joinDetails } from '@/core/text';
import { formatWeekday, formatWeekdayInSentence } from '@/domains/planner/agenda';
import { compareStartTimes, isWeekend, type TimeRange } from '@/domains/planner/dateRanges';
import { hasSameTimes, type PeriodTimes } from '@/domains/planner/periods';
import type { SlotDraft } from '@/domains/planner/timetable';
import { applyOpacity, MIN_TARGET_SIZE, radii, spacing, TINT_OPACITY } from '@/tokens';

import { getSlotTypeId, type SlotType } from './slotTypes';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Five columns of a phone have no room for larger text. */
const MAX_GRID_FONT_SCALE = 1.05;

/** The periods, and one more row for each other time that a slot uses. */
function listRows(periods: PeriodTimes[], slots: SlotDraft[]): PeriodTimes[] {
  const rows = [...periods];
  for (const { startTime, endTime } of slots) {
    if (!rows.some((row) => hasSameTimes(row, { startTime, endTime })))
      rows.push({ startTime, endTime, isBreak: false });
  }
  return rows.sort(compareStartTimes);
}

interface SlotGridProps {
  periods: PeriodTimes[];
  slots: SlotDraft[];
  overlappingSlots: SlotDraft[];
  types: SlotType[];
  onAdd: (weekday: number, times: TimeRange) => void;
  onEdit: (slot: SlotDraft) => void;
}

export function SlotGrid({
  periods,
  slots,
  overlappingSlots,
  types,
  onAdd,
  onEdit,
}: SlotGridProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { accents, colors } = useTheme();
  const { isTablet } = useWindowLayout();
  const weekdays = WEEKDAYS.filter(
    (weekday) => !isWeekend(weekday) || slots.some((slot) => slot.weekday === weekday),
  );

  function renderSlot(slot: SlotDraft, index: number): ReactElement {
    const type = types.find(({ id }) => id === getSlotTypeId(slot));
    const title = slot.title || type?.label;
    const isOverlapping = overlappingSlots.includes(slot);
    const label = t('editor.filledCell', {
      title,
      weekday: formatWeekdayInSentence(slot.weekday),
      time: slot.startTime,
    });
    return (
      <Touchable
        key={index}
        aria-label={joinDetails(label, isOverlapping && t('status.overlap'))}
        onPress={() => onEdit(slot)}
        style={[
          styles.cell,
          { backgroundColor: applyOpacity(accents[type?.accent ?? 'slate'], TINT_OPACITY) },
          isOverlapping && styles.overlapping,
        ]}
      >
        {isOverlapping && <IconAlertTriangle size={14} color={colors.error} />}
        <Text
          variant={isTablet ? 'labelStrong' : 'caption'}
          align="center"
          numberOfLines={isTablet ? 2 : 3}
          maxFontSizeMultiplier={isTablet ? undefined : MAX_GRID_FONT_SCALE}
          style={styles.text}
        >
          {title}
        </Text>
        {isTablet && !!slot.room && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
            {slot.room}
          </Text>
        )}
      </Touchable>
    );
  }

  function renderCell(row: PeriodTimes, weekday: number): ReactElement | ReactElement[] {
    const cellSlots = slots.filter((slot) => slot.weekday === weekday && hasSameTimes(slot, row));
    if (cellSlots.length > 0) return cellSlots.map(renderSlot);
    return (
      <Touchable
        aria-label={t('editor.emptyCell', {
          weekday: formatWeekdayInSentence(weekday),
          time: row.startTime,
        })}
        onPress={() => onAdd(weekday, row)}
        style={[styles.cell, !row.isBreak && styles.emptyCell]}
      >
        {row.isBreak ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {t('slotKind.break')}
          </Text>
        ) : (
          <IconPlus size={16} color={colors.outline} />
        )}
      </Touchable>
    );
  }

  return (
    <Card gap="xs" style={!isTablet && styles.phoneCard}>
      <Row gap="xs" style={styles.header}>
        <Column style={styles.times} />
        {weekdays.map((weekday) => (
          <Column key={weekday} fill>
            <Text variant="labelStrong" align="center" numberOfLines={1}>
              {formatWeekday(weekday, isTablet ? 'weekday' : 'weekdayShort')}
            </Text>
          </Column>
        ))}
      </Row>
      {listRows(periods, slots).map((row) => (
        <Row
          key={row.startTime + row.endTime}
          gap="xs"
          align="stretch"
          style={!row.isBreak && styles.classRow}
        >
          {/* The label of each cell includes its time. */}
          <Column aria-hidden justify="center" style={styles.times}>
            <Text variant="mono" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={styles.time}>
              {row.startTime}
            </Text>
            <Text
              variant="mono"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.time}
            >
              {row.endTime}
            </Text>
          </Column>
          {weekdays.map((weekday) => (
            <Column key={weekday} fill gap="xs">
              {renderCell(row, weekday)}
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  phoneCard: { padding: spacing.sm, marginHorizontal: -spacing.sm },
  header: { paddingVertical: spacing.xs },
  times: { width: 40 },
  time: { fontSize: 11.5, lineHeight: 16 },
  classRow: { minHeight: 58 },
  cell: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: radii.input - 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  text: { maxWidth: '100%' },
  emptyCell: { borderStyle: 'dashed', borderColor: colors.divider },
  overlapping: { borderColor: colors.error },
}));
