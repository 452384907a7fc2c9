import IconTrophy from '@tabler/icons-react-native/IconTrophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFreezable } from '@/components/projection/freeze';
import { ProgressRing } from '@/components/timer/ProgressRing';
import { IconTile, useTheme } from '@/components/ui';
import { joinDetails } from '@/core/text';
import { formatClockDuration } from '@/domains/timer/timer';
import { selectScoreSec, useChallengeStore, type ChallengeRun } from '@/domains/tools/challengeRun';
import type { Challenge } from '@/domains/tools/challenges';
import { selectLiveZone, useNoiseStore } from '@/domains/tools/noiseSession';

import { Confetti } from '../Celebration';
import { TrafficLight } from '../noise/TrafficLight';
import { Stage, StageText, type StageSize } from '../Stage';
import { formatGoal, formatPrize } from './challengeText';

export function useChallengeRun(groupId: string | null): ChallengeRun | null {
  return useChallengeStore((state) => (state.run?.groupId === groupId ? state.run : null));
}

function ChallengeRing({
  challenge: { kind, targetSec },
  size,
}: {
  challenge: Challenge;
  size: number;
}): ReactElement {
  const { t } = useTranslation('tools');
  const { accents } = useTheme();
  const scoreSec = useFreezable('challengeScore', useChallengeStore(selectScoreSec));
  const isStayGreen = kind === 'stayGreen';
  return (
    <ProgressRing
      size={size}
      fraction={scoreSec / targetSec}
      color={isStayGreen ? accents.green : accents.rose}
    >
      <StageText variant="monoLarge" size={size * 0.21}>
        {formatClockDuration(isStayGreen ? targetSec - scoreSec : scoreSec)}
      </StageText>
      <StageText size={size * 0.07} color="textSecondary">
        {t(`challenge.ringCaption.${kind}`)}
      </StageText>
    </ProgressRing>
  );
}

function RunningChallenge({
  challenge,
  size: { side },
}: {
  challenge: Challenge;
  size: StageSize;
}): ReactElement {
  const { t } = useTranslation('tools');
  const zone = useFreezable('noiseZone', useNoiseStore(selectLiveZone));
  return (
    <>
      <StageText size={side * 0.066}>{formatGoal(challenge)}</StageText>
      <View style={{ flexDirection: 'row', gap: side * 0.08 }}>
        <TrafficLight zone={zone} height={side * 0.52} />
        <ChallengeRing challenge={challenge} size={side * 0.52} />
      </View>
      <StageText size={side * 0.045} color="primaryText">
        {t('challenge.prizeLine', { prize: formatPrize(challenge) })}
      </StageText>
    </>
  );
}

function ChallengeSummary({
  run,
  size: { side },
}: {
  run: ChallengeRun | null;
  size: StageSize;
}): ReactElement {
  const { t } = useTranslation('tools');
  const scoreSec = useFreezable('challengeScore', useChallengeStore(selectScoreSec));
  const isWon = run?.outcome === 'won';
  const details = run
    ? joinDetails(
        t(`challenge.score.${run.challenge.kind}`, { time: formatClockDuration(scoreSec) }),
        run.isNewBest && t('challenge.newBest'),
      )
    : t('challenge.idleMessage');
  return (
    <>
      <IconTile
        icon={IconTrophy}
        accent={run && !isWon ? 'slate' : 'amber'}
        size={side * 0.28}
        isFilled={isWon}
      />
      <View role="status" style={{ gap: side * 0.015 }}>
        <StageText size={side * 0.085}>
          {t(run ? (isWon ? 'challenge.won' : 'challenge.lost') : 'challenge.idleTitle')}
        </StageText>
        <StageText variant="bodyStrong" size={side * 0.04} color="textSecondary">
          {details}
        </StageText>
      </View>
      {isWon && (
        <StageText size={side * 0.06} color="primaryText">
          {t('challenge.prizeLine', { prize: formatPrize(run.challenge) })}
        </StageText>
      )}
    </>
  );
}

export function ChallengeStage({ groupId }: { groupId: string }): ReactElement {
  const run = useFreezable('challengeRun', useChallengeRun(groupId));
  return (
    <Stage>
      {(size) => (
        <>
          {run?.outcome === 'won' && <Confetti size={size} />}
          <View
            style={{
              alignItems: 'center',
              gap: size.side * 0.05,
              paddingHorizontal: size.side * 0.05,
            }}
          >
            {run?.outcome === 'running' ? (
              <RunningChallenge challenge={run.challenge} size={size} />
            ) : (
              <ChallengeSummary run={run} size={size} />
            )}
          </View>
        </>
      )}
    </Stage>
  );
}
