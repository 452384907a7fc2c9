import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CheckMark,
  Column,
  createThemedStyles,
  Row,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { toTimeOfDay } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate, formatFileSize } from '@/core/i18n/format';
import type { OpenedBackup } from '@/domains/backup/openBackup';
import type { RestoreMode } from '@/domains/backup/restoreBackup';
import { getSyncState } from '@/domains/sync/syncState';
import { radii, spacing } from '@/tokens';

const COUNTED_TABLE_NAMES = [
  'school_years',
  'groups',
  'students',
  'notebooks',
  'units',
  'grades',
] as const;

function BackupContents({ backup }: { backup: OpenedBackup }): ReactElement {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const { attachments } = backup.manifest;
  const byteCount = attachments.reduce((sum, attachment) => sum + attachment.byteCount, 0);
  return (
    <Row gap="sm" align="stretch" wrap>
      {COUNTED_TABLE_NAMES.map((tableName) => (
        <Column key={tableName} accessible style={[styles.tile, styles.countTile]}>
          <Text variant="heading">{backup.rowCounts[tableName] ?? 0}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`contents.${tableName}`, { count: backup.rowCounts[tableName] ?? 0 })}
          </Text>
        </Column>
      ))}
      <Row accessible gap="sm" justify="space-between" style={[styles.tile, styles.filesTile]}>
        <Text variant="secondary" color="textSecondary">
          {t('restore.files', { count: attachments.length })}
        </Text>
        {byteCount > 0 && <Text variant="labelStrong">{formatFileSize(byteCount)}</Text>}
      </Row>
    </Row>
  );
}

interface RestoreSheetProps {
  backup: OpenedBackup;
  onConfirm: (mode: RestoreMode) => void;
  onClose: () => void;
}

export function RestoreSheet({ backup, onConfirm, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const isSyncOn = useLiveQuery(getSyncState) !== null;
  const [mode, setMode] = useState<RestoreMode>('keepNewer');
  const { createdAt } = backup.manifest;
  const newerWorkText = t('restore.newerWork', { count: backup.newerRecordCount });
  return (
    <Sheet
      title={t('restore.title')}
      subtitle={t('restore.createdAt', {
        date: formatDate(createdAt, 'long'),
        time: toTimeOfDay(createdAt),
      })}
      onClose={onClose}
      footer={
        <Column fill gap="sm">
          {mode === 'revert' && (
            <Banner
              tone="warning"
              message={t(isSyncOn ? 'restore.revertSyncWarning' : 'restore.revertWarning')}
            />
          )}
          <Button
            variant={mode === 'revert' ? 'destructive' : 'primary'}
            label={t('restore.confirm')}
            onPress={() => onConfirm(mode)}
          />
        </Column>
      }
    >
      <BackupContents backup={backup} />
      {backup.newerRecordCount === 0 ? (
        <Text variant="secondary" color="textSecondary">
          {t('restore.syncNote')}
        </Text>
      ) : (
        <Column role="radiogroup" aria-label={newerWorkText} gap="sm">
          <Text variant="label" color="textSecondary">
            {newerWorkText}
          </Text>
          {(['keepNewer', 'revert'] as const).map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === mode}
              onPress={() => setMode(option)}
              style={[styles.option, option === mode && styles.selectedOption]}
            >
              <CheckMark isChecked={option === mode} />
              <Column fill>
                <Text variant="bodyStrong">{t(`restore.${option}`)}</Text>
                <Text variant="secondary" color="textSecondary">
                  {t(`restore.${option}Description`)}
                </Text>
              </Column>
            </Touchable>
          ))}
        </Column>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.surfaceVariant },
  countTile: { flexGrow: 1, flexBasis: '30%', alignItems: 'center', paddingHorizontal: spacing.xs },
  filesTile: { width: '100%' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selectedOption: { borderColor: colors.primaryText },
}));
