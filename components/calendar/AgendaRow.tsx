import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconPin from '@tabler/icons-react-native/IconPin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Row, Text, useTheme, useWindowLayout, type Tone } from '@/components/ui';
import { joinDetails } from '@/core/text';
import { hasOverlap, type AgendaDay, type AgendaItem } from '@/domains/planner/agenda';
import { formatGroupTitle } from '@/domains/school/labels';
import { radii, spacing } from '@/tokens';

import {
  formatItemLabel,
  getItemAccent,
  getItemStatus,
  getItemSummary,
  type ItemStatus,
} from './agendaPresentation';
import { WIDE_LAYOUT_MIN_WIDTH } from './layout';
import { OptionalTouchable } from './OptionalTouchable';

const statusTones: Record<ItemStatus, Tone> = {
  cancelled: 'neutral',
  inProgress: 'primary',
  done: 'success',
  noPlan: 'warning',
};

interface AgendaRowProps {
  item: AgendaItem;
  day: AgendaDay;
  /** A past class needs no plan. */
  isPast: boolean;
  isNow?: boolean;
  hasEndTime?: boolean;
  onPress: (() => void) | undefined;
}

export function AgendaRow({
  item,
  day,
  isPast,
  isNow,
  hasEndTime,
  onPress,
}: AgendaRowProps): ReactElement {
  const { t } = useTranslation('planner');
  const { accents, colors } = useTheme();
  const isWide = useWindowLayout().width >= WIDE_LAYOUT_MIN_WIDTH;
  const status = getItemStatus(item);
  const occurrence = item.type === 'class' ? item.occurrence : null;
  const details =
    joinDetails(item.room, getItemSummary(item)) || (!isWide && occurrence?.group.subject.name);
  const badges = (
    <Row gap="xs" wrap style={styles.badges}>
      {occurrence?.lesson?.isPinned && <IconPin size={17} color={colors.textSecondary} />}
      {hasOverlap(item, day) && <Badge tone="error" label={t('status.overlap')} />}
      {status && !(status === 'noPlan' && (isPast || isNow)) && (
        <Badge
          tone={statusTones[status]}
          icon={status === 'done' ? IconCheck : undefined}
          label={t(`status.${status}`)}
        />
      )}
    </Row>
  );
  return (
    <OptionalTouchable
      label={formatItemLabel(item, day)}
      onPress={onPress}
      style={[styles.row, isNow && { backgroundColor: colors.primaryContainer }]}
    >
      <Column>
        <Text variant="mono" color={hasEndTime ? 'textPrimary' : 'textSecondary'}>
          {item.startTime}
        </Text>
        {hasEndTime && (
          <Text variant="mono" color="textSecondary">
            {item.endTime}
          </Text>
        )}
      </Column>
      <View style={[styles.bar, { backgroundColor: accents[getItemAccent(item)] }]} />
      <Column fill>
        <Row gap="xs" justify="space-between" wrap>
          <Text
            variant="bodyStrong"
            numberOfLines={2}
            color={status === 'cancelled' ? 'textSecondary' : 'textPrimary'}
            style={[styles.title, status === 'cancelled' && styles.cancelled]}
          >
            {occurrence && isWide ? formatGroupTitle(occurrence.group) : item.title}
          </Text>
          {!isWide && badges}
        </Row>
        {!!details && (
          <Text variant="secondary" color="textSecondary" numberOfLines={isWide ? 1 : 2}>
            {details}
          </Text>
        )}
      </Column>
      {isWide && badges}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  bar: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: radii.pill },
  title: { maxWidth: '100%' },
  badges: { maxWidth: '100%' },
  cancelled: { textDecorationLine: 'line-through' },
});
