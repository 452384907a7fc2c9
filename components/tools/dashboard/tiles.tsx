import IconTrophy from '@tabler/icons-react-native/IconTrophy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TimerDial } from '@/components/timer/TimerDial';
import {
  Card,
  Column,
  IconTile,
  ProgressBar,
  Text,
  Touchable,
  usePreference,
  useTheme,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatClockDuration, getTimerStatus, timerPreference } from '@/domains/timer/timer';
import { selectScoreSec, useChallengeStore } from '@/domains/tools/challengeRun';
import { getBestScores, type Challenge } from '@/domains/tools/challenges';
import { listIdeas } from '@/domains/tools/ideas';
import { getJar, isJarFull } from '@/domains/tools/jar';
import { listNoiseSessions } from '@/domains/tools/noiseRepository';
import type { ToolName } from '@/domains/tools/toolNames';
import { getWheel } from '@/domains/tools/wheel';
import { spacing } from '@/tokens';

import { useChallengeRun } from '../challenges/ChallengeStage';
import { formatGoal, formatProgress } from '../challenges/challengeText';
import { CHARTED_SESSION_COUNT, RedTimeChart } from '../history/RedTimeChart';
import { IdeaNote } from '../ideas/IdeaNote';
import { MarbleJar } from '../jar/MarbleJar';
import { openTool } from '../openTool';
import { Stage } from '../Stage';
import { PrizeWheel } from '../wheel/PrizeWheel';

/** Large text makes a tile taller instead of shrinking its picture below this. */
const MIN_PICTURE_HEIGHT = 80;

/** Without a group, the queries match no row and the tiles show their empty state. */
interface GroupProps {
  groupId: string | null;
}

function Tile({
  tool,
  groupId,
  subtitle,
  children,
}: GroupProps & { tool: ToolName; subtitle: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation('tools');
  const { isTablet } = useWindowLayout();
  const name = t(`name.${tool}`);
  return (
    <Touchable
      aria-label={`${name}, ${subtitle}`}
      onPress={() => openTool(tool, groupId)}
      style={styles.tile}
    >
      <Card gap="sm" style={[styles.card, !isTablet && styles.compactCard]}>
        <Column style={styles.header}>
          {/* With large text, a single word shrinks instead of breaking. */}
          <Text
            variant={isTablet ? 'section' : 'bodyStrong'}
            numberOfLines={name.split(' ').length}
            adjustsFontSizeToFit
          >
            {name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        </Column>
        {children}
      </Card>
    </Touchable>
  );
}

export function JarTile({ groupId }: GroupProps): ReactElement {
  const { t } = useTranslation('tools');
  const jar = useLiveQuery(getJar, groupId ?? '');
  const subtitle = isJarFull(jar)
    ? t('jar.full')
    : t('jar.progress', { marbleCount: jar.marbleCount, count: jar.target });
  return (
    <Tile tool="jar" groupId={groupId} subtitle={subtitle}>
      <Stage minHeight={MIN_PICTURE_HEIGHT}>
        {({ side }) => <MarbleJar key={groupId} jar={jar} height={side * 0.96} />}
      </Stage>
    </Tile>
  );
}

export function WheelTile({ groupId }: GroupProps): ReactElement {
  const { t } = useTranslation('tools');
  const { entries, source, earnedSpinCount } = useLiveQuery(getWheel, groupId ?? '');
  const subtitle =
    earnedSpinCount > 0
      ? t('wheel.earnedSpins', { count: earnedSpinCount })
      : t(`wheel.count.${source}`, { count: entries.length });
  return (
    <Tile tool="wheel" groupId={groupId} subtitle={subtitle}>
      <Stage minHeight={MIN_PICTURE_HEIGHT}>
        {({ side }) => <PrizeWheel entries={entries} size={side * 0.94} />}
      </Stage>
    </Tile>
  );
}

export function TimerTile(): ReactElement {
  const { t } = useTranslation('tools');
  const [timer] = usePreference(timerPreference);
  return (
    <Tile tool="timer" groupId={null} subtitle={t(`timerStatus.${getTimerStatus(timer)}`)}>
      <Stage minHeight={MIN_PICTURE_HEIGHT}>{({ side }) => <TimerDial size={side * 0.9} />}</Stage>
    </Tile>
  );
}

function ChallengeProgress({ challenge }: { challenge: Challenge }): ReactElement {
  const { accents } = useTheme();
  const scoreSec = useChallengeStore(selectScoreSec);
  const label = formatProgress(challenge, scoreSec);
  return (
    <>
      <ProgressBar fraction={scoreSec / challenge.targetSec} label={label} color={accents.amber} />
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </>
  );
}

export function ChallengeTile({ groupId }: GroupProps): ReactElement {
  const { t } = useTranslation('tools');
  const run = useChallengeRun(groupId);
  const bestSec = useLiveQuery(getBestScores, groupId ?? '').stayGreen;
  const status =
    run?.outcome === 'running'
      ? formatGoal(run.challenge)
      : t(`challenge.${run?.outcome ?? 'idleTitle'}`);
  return (
    <Tile tool="challenges" groupId={groupId} subtitle={status}>
      <Stage minHeight={MIN_PICTURE_HEIGHT}>
        {({ side }) => (
          <IconTile icon={IconTrophy} accent="amber" size={Math.min(96, side * 0.8)} />
        )}
      </Stage>
      {run && <ChallengeProgress challenge={run.challenge} />}
      {!run && bestSec !== null && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('challenge.bestGreen', { time: formatClockDuration(bestSec) })}
        </Text>
      )}
    </Tile>
  );
}

export function HistoryTile({ groupId }: GroupProps): ReactElement {
  const { t } = useTranslation('tools');
  const sessions = useLiveQuery(listNoiseSessions, groupId ?? '', CHARTED_SESSION_COUNT);
  const isEmpty = sessions.length === 0;
  return (
    <Tile
      tool="history"
      groupId={groupId}
      subtitle={
        isEmpty ? t('history.emptyTitle') : t('history.chartTitle', { count: sessions.length })
      }
    >
      <RedTimeChart sessions={sessions} height={84} />
    </Tile>
  );
}

export function IdeasTile({ groupId }: GroupProps): ReactElement {
  const { t } = useTranslation('tools');
  const ideas = useLiveQuery(listIdeas);
  return (
    <Tile tool="ideas" groupId={groupId} subtitle={t('ideas.count', { count: ideas.length })}>
      <Column justify="center" style={styles.card}>
        <IdeaNote text={ideas[0]?.text ?? t('ideas.emptyTitle')} maxLineCount={2} />
      </Column>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1 },
  header: { marginRight: -spacing.xs },
  compactCard: { paddingHorizontal: spacing.md },
});
