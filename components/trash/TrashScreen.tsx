import { FlashList } from '@shopify/flash-list';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconFile from '@tabler/icons-react-native/IconFile';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { differenceInCalendarDays } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { searchKinds } from '@/components/search/searchKinds';
import {
  Button,
  Column,
  ConfirmSheet,
  EmptyState,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Row,
  runAction,
  Screen,
  showToast,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useProjectionMode } from '@/core/projectionMode';
import { useDatabase, useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import {
  listTrashItems,
  purgeTrashItems,
  restoreRecord,
  RETENTION_DAY_COUNT,
  trashTables,
  type TrashItem,
} from '@/domains/trash/repository';
import { purgeWithFiles } from '@/domains/trash/unusedFiles';
import { spacing } from '@/tokens';

const kindIcons = {
  ...searchKinds,
  page: { icon: IconFile, accent: 'blue' },
  year: { icon: IconCalendar, accent: 'violet' },
} as const;

interface TrashRowProps {
  item: TrashItem;
  nowMs: number;
  onPurge: () => void;
}

function TrashRow({ item, nowMs, onPurge }: TrashRowProps): ReactElement {
  const { t } = useTranslation('trash');
  const database = useDatabase();
  const { isTablet } = useWindowLayout();
  const kindLabel = t(`kind.${item.kind}`);
  const title = item.title || kindLabel;
  const remainingDayCount = RETENTION_DAY_COUNT - differenceInCalendarDays(nowMs, item.deletedAt);
  const details = joinDetails(item.title && kindLabel, item.parentTitle);
  // The purge can be postponed: see `purgeExpiredRecords`.
  const daysLeftText =
    remainingDayCount > 0 ? t('daysLeft', { count: remainingDayCount }) : t('expired');
  const { icon, accent } = kindIcons[item.kind];

  function restoreItem(): void {
    restoreRecord(database, trashTables[item.kind], item.id);
    showToast({ message: t('restored', { title }) });
  }

  return (
    <Column style={{ paddingBottom: spacing.sm }}>
      <ListCard>
        <ListRow
          leading={isTablet && <IconTile icon={icon} accent={accent} />}
          title={title}
          subtitle={details ? `${details}\n${daysLeftText}` : daysLeftText}
          control={
            <Row gap="xs">
              <Button
                variant="tonal"
                isCompact
                label={t('restore')}
                aria-label={t('restoreItem', { title })}
                onPress={() => runAction(restoreItem)}
              />
              <IconButton icon={IconTrash} label={t('purgeItem', { title })} onPress={onPurge} />
            </Row>
          }
        />
      </ListCard>
    </Column>
  );
}

export function TrashScreen(): ReactElement {
  const { t } = useTranslation('trash');
  const services = useServices();
  const nowMs = useCurrentMinute();
  const isMirrored = useProjectionMode() === 'mirrored';
  const items = useLiveQuery(listTrashItems).filter(
    ({ kind }) => !isMirrored || kind !== 'student',
  );
  const [itemsToPurge, setItemsToPurge] = useState<TrashItem[]>([]);

  function purgeItems(): Promise<void> {
    return purgeWithFiles(services, () => purgeTrashItems(services.database, itemsToPurge));
  }

  const emptyButton = (
    <Button variant="text" isCompact label={t('purgeAll')} onPress={() => setItemsToPurge(items)} />
  );
  return (
    <Screen
      title={t('title')}
      hasBackButton
      isNarrow
      isScrollable={items.length === 0}
      actions={items.length > 0 && emptyButton}
    >
      {items.length === 0 ? (
        <EmptyState icon={IconTrash} accent="slate" title={t('empty')} message={t('explanation')} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <Text color="textSecondary" style={{ paddingBottom: spacing.lg }}>
              {t('explanation')}
            </Text>
          }
          renderItem={({ item }) => (
            <TrashRow item={item} nowMs={nowMs} onPurge={() => setItemsToPurge([item])} />
          )}
        />
      )}
      {itemsToPurge.length > 0 && (
        <ConfirmSheet
          title={t('confirm.title', { count: itemsToPurge.length })}
          message={t('confirm.message')}
          confirmLabel={t('confirm.action')}
          isDestructive
          onConfirm={() => runAction(purgeItems)}
          onClose={() => setItemsToPurge([])}
        />
      )}
    </Screen>
  );
}
