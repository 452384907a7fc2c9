import { i18n } from '@/core/i18n';
import { MIN_CLASS_MINUTES } from '@/domains/tools/challengeRun';
import type { Challenge, ChallengeKind } from '@/domains/tools/challenges';

const t = i18n.getFixedT(null, 'tools');

export function formatGoal({ kind, targetSec }: Challenge): string {
  return t(`challenge.goal.${kind}`, { count: kind === 'stayGreen' ? targetSec / 60 : targetSec });
}

export function formatPrize({ prize, prizeMarbleCount }: Challenge): string {
  return prize === 'spin' ? t('challenge.spinPrize') : t('marbles', { count: prizeMarbleCount });
}

export function formatProgress({ kind, targetSec }: Challenge, scoreSec: number): string {
  const unitSec = kind === 'stayGreen' ? 60 : 1;
  return t(`challenge.progress.${kind}`, {
    score: Math.floor(scoreSec / unitSec),
    count: targetSec / unitSec,
  });
}

export function formatRule(kind: ChallengeKind): string {
  return t(`challenge.rule.${kind}`, { minuteCount: MIN_CLASS_MINUTES });
}
