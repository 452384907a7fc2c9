import { FlashList } from '@shopify/flash-list';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Divider,
  EmptyState,
  IconButton,
  ListRow,
  runAction,
  Screen,
  showToast,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { formatGroupTitle } from '@/domains/school/labels';
import type { GroupDetails } from '@/domains/school/queries';
import { formatClockDuration } from '@/domains/timer/timer';
import {
  deleteNoiseSession,
  listNoiseSessions,
  rateNoiseSession,
  restoreNoiseSession,
} from '@/domains/tools/noiseRepository';
import type { NoiseSession } from '@/domains/tools/schema';
import { spacing } from '@/tokens';

import { openTool } from '../openTool';
import { CHARTED_SESSION_COUNT, RedTimeChart } from './RedTimeChart';

const ratingTones = { green: 'success', amber: 'warning', red: 'error' } as const;

function SessionRow({
  session,
  isReadOnly,
}: {
  session: NoiseSession;
  isReadOnly: boolean;
}): ReactElement {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const { id, startedAt, durationSec, redSeconds, amberDb, redDb } = session;
  const title = formatDate(startedAt, 'dateTime');
  function deleteSession(): void {
    deleteNoiseSession(database, id);
    showToast({ message: t('history.deleted'), onUndo: () => restoreNoiseSession(database, id) });
  }
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        durationSec < 60 ? `${durationSec} s` : `${Math.round(durationSec / 60)} min`,
        `${amberDb}/${redDb}\u00A0dB`,
      )}
      trailing={
        <Badge
          tone={ratingTones[rateNoiseSession(session)]}
          label={t('challenge.score.limitRed', { time: formatClockDuration(redSeconds) })}
        />
      }
      control={
        !isReadOnly && (
          <IconButton
            icon={IconTrash}
            label={t('history.delete', { date: title })}
            onPress={() => runAction(deleteSession)}
          />
        )
      }
    />
  );
}

function TrendCard({ sessions }: { sessions: NoiseSession[] }): ReactElement {
  const { t } = useTranslation('tools');
  const { isTablet } = useWindowLayout();
  const charted = sessions.slice(0, CHARTED_SESSION_COUNT);
  const dates = charted.map(({ startedAt }) => formatDate(startedAt, 'short'));
  return (
    <Card gap="md" style={styles.trend}>
      <Text variant="section">{t('history.chartTitle', { count: charted.length })}</Text>
      <RedTimeChart sessions={charted} height={isTablet ? 170 : 120} hasValues={isTablet} />

      <Text variant="secondary" color="textSecondary">
        {joinDetails([...new Set([dates.at(-1), dates[0]])].join(' – '), t('history.legend'))}
      </Text>
    </Card>
  );
}

export function HistoryScreen({ group }: { group: GroupDetails }): ReactElement {
  const { t } = useTranslation('tools');
  const sessions = useLiveQuery(listNoiseSessions, group.id);
  const isReadOnly = group.year.isArchived;
  return (
    <Screen
      title={t('name.history')}
      context={formatGroupTitle(group)}
      hasBackButton
      isNarrow
      isScrollable={sessions.length === 0}
    >
      {sessions.length === 0 ? (
        <EmptyState
          icon={IconChartBar}
          accent="green"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={
            isReadOnly
              ? undefined
              : { label: t('history.openNoise'), onPress: () => openTool('noise', group.id) }
          }
        />
      ) : (
        <Card fill style={styles.list}>
          <FlashList
            data={sessions}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<TrendCard sessions={sessions} />}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => <SessionRow session={item} isReadOnly={isReadOnly} />}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 0, overflow: 'hidden', marginBottom: spacing.xl },
  trend: { borderWidth: 0, borderBottomWidth: 1, borderRadius: 0, boxShadow: 'none' },
});
