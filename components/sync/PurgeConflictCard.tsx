import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, runAction, showToast } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { getKindLabel } from '@/domains/sync/lostValuePresenter';
import { discardPurgeConflict, restorePurgeConflict } from '@/domains/sync/purgeConflicts';
import type { PurgeConflict } from '@/domains/trash/schema';

import { ConflictCard } from './ConflictCard';

export function PurgeConflictCard({ conflict }: { conflict: PurgeConflict }): ReactElement {
  const { t } = useTranslation('sync');
  const database = useDatabase();
  const [isConfirming, setIsConfirming] = useState(false);

  function restoreConflict(): void {
    restorePurgeConflict(database, conflict);
    showToast({ message: t('purgeConflict.restored') });
  }

  return (
    <>
      <ConflictCard
        kindLabel={getKindLabel(conflict.tableName)}
        timeMs={conflict.createdAt}
        names={conflict.names}
        onRestore={restoreConflict}
        onDiscard={() => setIsConfirming(true)}
      >
        <Banner tone="warning" message={t('purgeConflict.explanation')} />
      </ConflictCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('purgeConflict.discardTitle')}
          message={t('purgeConflict.discardMessage')}
          confirmLabel={t('lostValues.discard')}
          isDestructive
          onConfirm={() => runAction(() => discardPurgeConflict(database, conflict))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
