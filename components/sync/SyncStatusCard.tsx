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
import { useSyncActivity, useSyncController, useSyncPhase } from '@/domains/sync/hooks';

import { phaseIcons } from './phaseIcons';

function SyncProgressBar(): ReactElement | null {
  const { t } = useTranslation('sync');
  const progress = useSyncActivity((activity) => activity.progress);
  if (!progress) return null;
  const label = t(`progress.${progress.phase}`, { ...progress });
  return (
    <Column gap="sm">
      <ProgressBar fraction={progress.completedCount / progress.totalCount} label={label} />
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function SyncStatusCard({ isFirstSync }: { isFirstSync: boolean }): ReactElement | null {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const { isTablet } = useWindowLayout();
  const phase = useSyncPhase();
  const pauseReason = useSyncActivity((activity) => activity.pauseReason);
  const isRunning = useSyncActivity((activity) => activity.isRunning);
  if (!phase) return null;

  function getMessage(): string {
    if (pauseReason) return t(`pauseReason.${pauseReason}`);
    if (isFirstSync) return t('firstSyncMessage');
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
      <SyncProgressBar />
      {!isTablet && button}
    </Card>
  );
}
