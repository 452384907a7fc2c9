import IconBeach from '@tabler/icons-react-native/IconBeach';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconUsers from '@tabler/icons-react-native/IconUsers';

import { i18n } from '@/core/i18n';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import {
  formatTimeRange,
  hasOverlap,
  type AgendaDay,
  type AgendaItem,
} from '@/domains/planner/agenda';
import { getPlanSummary } from '@/domains/planner/lessons';
import type { AccentName } from '@/tokens';

export const eventIcons = {
  meeting: { icon: IconUsers, accent: 'violet' },
  holiday: { icon: IconBeach, accent: 'amber' },
  termDate: { icon: IconFlag, accent: 'indigo' },
} as const;

export function getItemAccent(item: AgendaItem): AccentName {
  if (item.type === 'class') return item.occurrence.group.subject.color;
  return item.type === 'meeting' || item.slot.kind === 'meeting' ? 'violet' : 'slate';
}

export function getItemSummary(item: AgendaItem): string {
  return item.type === 'class' ? getPlanSummary(item.occurrence.lesson) : '';
}

export type ItemStatus = 'cancelled' | 'inProgress' | 'done' | 'noPlan';

export function getItemStatus(item: AgendaItem): ItemStatus | null {
  if (item.type !== 'class') return null;
  const { isCancelled, status, lesson } = item.occurrence;
  if (isCancelled) return 'cancelled';
  if (status !== 'planned') return status;
  return getPlanSummary(lesson) === '' && !lesson?.unitId ? 'noPlan' : null;
}

/** Everything that the item's block shows by position, color or icon. */
export function formatItemLabel(item: AgendaItem, day: AgendaDay): string {
  const status = getItemStatus(item);
  return joinDetails(
    item.title,
    formatDate(day.date, 'weekdayDay'),
    formatTimeRange(item),
    getItemSummary(item),
    item.room,
    status && i18n.t(`planner:status.${status}`),
    item.type === 'class' && item.occurrence.lesson?.isPinned && i18n.t('planner:status.pinned'),
    hasOverlap(item, day) && i18n.t('planner:status.overlap'),
  );
}
