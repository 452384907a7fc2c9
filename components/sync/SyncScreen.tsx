import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconKey from '@tabler/icons-react-native/IconKey';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListCard, ListRow, runAction, Screen, Section, Text } from '@/components/ui';
import { toTimeOfDay } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatRelativeDate } from '@/core/i18n/format';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { useSyncActivity, useSyncController } from '@/domains/sync/hooks';
import { countPendingChanges } from '@/domains/sync/outbox';
import { getSyncState, type SyncState } from '@/domains/sync/syncState';

import { LostValuesLink } from './LostValuesLink';
import { ExplanationRow, PrivacyRow, ProvidersRow, SyncIntroduction } from './SyncIntroduction';
import { SyncNotices } from './SyncNotices';
import { SyncStatusCard } from './SyncStatusCard';
import { SyncSwitchRow } from './SyncSwitchRow';

function DetailValue({ text, isLink }: { text: string; isLink?: boolean }): ReactElement {
  return (
    <Text color={isLink ? 'primaryText' : 'textSecondary'} numberOfLines={1} style={styles.value}>
      {text}
    </Text>
  );
}

function PendingCount(): ReactElement {
  return <DetailValue text={String(useLiveQuery(countPendingChanges))} />;
}

function SyncDetails({ directoryName, lastSyncAt }: SyncState): ReactElement {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const nowMs = useCurrentMinute();
  const report = useSyncActivity((activity) => activity.report);
  const lastSyncText =
    lastSyncAt === null
      ? t('details.never')
      : `${formatRelativeDate(lastSyncAt, nowMs)}, ${toTimeOfDay(lastSyncAt)}`;
  return (
    <>
      <SyncStatusCard isFirstSync={lastSyncAt === null} />
      {report && <SyncNotices report={report} />}
      <ListCard>
        <ListRow
          title={t('details.folder')}
          trailing={<DetailValue text={directoryName} isLink />}
          onPress={() => runAction(controller.connect)}
        />
        <ListRow title={t('details.lastSync')} trailing={<DetailValue text={lastSyncText} />} />
        <ListRow title={t('details.pending')} trailing={<PendingCount />} />
      </ListCard>
      <LostValuesLink />
      <ListCard>
        <SyncSwitchRow />
      </ListCard>
      <Section title={t('help.title')}>
        <ListCard>
          <PrivacyRow />
          <ExplanationRow
            icon={IconKey}
            accent="violet"
            title={t('help.accessTitle')}
            message={t('help.accessMessage')}
          />
          <ProvidersRow />
        </ListCard>
      </Section>
    </>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const state = useLiveQuery(getSyncState);
  const footer = !state && (
    <Button
      fill
      icon={IconFolder}
      label={t('action.choose')}
      onPress={() => runAction(controller.connect)}
    />
  );
  return (
    <Screen title={t('title')} hasBackButton isNarrow footer={footer}>
      {state ? (
        <SyncDetails {...state} />
      ) : (
        <>
          <SyncIntroduction />
          <LostValuesLink />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%' } });
