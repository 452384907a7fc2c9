import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  IconTile,
  ProgressBar,
  Row,
  runAction,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { useSyncController, type SyncSummary } from '@/domains/sync/hooks';

import { phaseIcons } from './phaseIcons';

export function SyncStatusCard({ summary }: { summary: SyncSummary }): ReactElement {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const { isTablet } = useWindowLayout();
  const { phase, pauseReason, progress, lastSyncAt, isRunning } = summary;

  function getMessage(): string {
    if (pauseReason) return t(`pauseReason.${pauseReason}`);
    if (lastSyncAt === null) return t('firstSyncMessage');
    if (phase === 'incomplete') return t('incompleteMessage');
    return phase === 'pending' ? t('pendingMessage') : t('syncedMessage');
  }

  const button =
    pauseReason === 'accessLost' ? (
      <Button
        icon={IconFolder}
        label={t('action.chooseAgain')}
        onPress={() => runAction(controller.connect)}
      />
    ) : (
      <Button
        variant="tonal"
        icon={IconRefresh}
        label={t('action.syncNow')}
        disabled={isRunning}
        onPress={controller.requestSync}
      />
    );
  const progressLabel = progress && t(`progress.${progress.phase}`, { ...progress });
  return (
    <Card gap="lg">
      <Row gap="lg">
        <IconTile {...phaseIcons[phase]} size={56} isFilled />
        <Column fill aria-live="polite">
          <Text role="heading" variant="section">
            {t(`phase.${phase}`)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {getMessage()}
          </Text>
        </Column>
        {isTablet && button}
      </Row>
      {progress && !!progressLabel && (
        <Column gap="sm">
          <ProgressBar
            fraction={progress.completedCount / progress.totalCount}
            label={progressLabel}
          />
          <Text variant="label" color="textSecondary">
            {progressLabel}
          </Text>
        </Column>
      )}
      {!isTablet && button}
    </Card>
  );
}
