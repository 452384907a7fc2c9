import IconHistory from '@tabler/icons-react-native/IconHistory';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { listLostValues } from '@/domains/sync/lostValues';
import { listPurgeConflicts } from '@/domains/sync/purgeConflicts';

/** Shown only while there are lost values or purge conflicts. */
export function LostValuesLink(): ReactElement | null {
  const { t } = useTranslation('sync');
  const count =
    useLiveQuery(listLostValues, useCurrentMinute()).length +
    useLiveQuery(listPurgeConflicts).length;
  if (count === 0) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={IconHistory} accent="violet" />}
        title={t('lostValues.title')}
        subtitle={t('lostValues.count', { count })}
        onPress={() => router.push('/settings/replaced-edits')}
      />
    </ListCard>
  );
}
