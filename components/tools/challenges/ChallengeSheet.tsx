import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, SegmentedControl, Stepper } from '@/components/ui';
import { RecordSheet } from '@/components/ui/RecordSheet';
import { useDatabase } from '@/core/services';
import {
  challengeLimits,
  challengeSchema,
  MAX_PRIZE_MARBLE_COUNT,
  saveChallenge,
  type Challenge,
  type ChallengeKind,
  type CustomChallenge,
} from '@/domains/tools/challenges';
import { challengeKinds } from '@/domains/tools/schema';

import { formatRule } from './challengeText';

const NEW_CHALLENGE: Challenge = {
  kind: 'stayGreen',
  targetSec: challengeLimits.stayGreen.defaultSec,
  prize: 'marbles',
  prizeMarbleCount: 3,
};
const AS_EDIT = { shouldDirty: true };

interface ChallengeSheetProps {
  groupId: string;
  /** Null creates a challenge. */
  challenge: CustomChallenge | null;
  onClose: () => void;
}

export function ChallengeSheet({ groupId, challenge, onClose }: ChallengeSheetProps): ReactElement {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const form = useForm<Challenge>({
    resolver: zodResolver(challengeSchema),
    defaultValues: challenge ?? NEW_CHALLENGE,
  });
  const { control, setValue } = form;
  const [kind, targetSec, prize, prizeMarbleCount] = useWatch({
    control,
    name: ['kind', 'targetSec', 'prize', 'prizeMarbleCount'],
  });
  const { minSec, maxSec, stepSec } = challengeLimits[kind];

  function changeKind(nextKind: ChallengeKind): void {
    setValue('kind', nextKind, AS_EDIT);
    setValue('targetSec', challengeLimits[nextKind].defaultSec, AS_EDIT);
  }

  return (
    <RecordSheet
      title={t(challenge ? 'challenge.edit' : 'challenge.new')}
      width={440}
      form={form}
      isNew={!challenge}
      onSave={(values) => saveChallenge(database, groupId, values, challenge?.id)}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('challenge.kindLabel')}
        value={kind}
        options={challengeKinds.map((value) => ({ value, label: t(`challenge.kind.${value}`) }))}
        onChange={changeKind}
      />
      <Field label={t(`challenge.targetLabel.${kind}`)} hint={formatRule(kind)}>
        <Stepper
          label={t(`challenge.targetLabel.${kind}`)}
          value={targetSec}
          min={minSec}
          max={maxSec}
          step={stepSec}
          formatValue={(seconds) => (kind === 'stayGreen' ? `${seconds / 60} min` : `${seconds} s`)}
          onChange={(value) => setValue('targetSec', value, AS_EDIT)}
        />
      </Field>
      <Field label={t('challenge.prizeLabel')}>
        <SegmentedControl
          label={t('challenge.prizeLabel')}
          value={prize}
          options={(['marbles', 'spin'] as const).map((value) => ({
            value,
            label: t(`challenge.prize.${value}`),
          }))}
          onChange={(value) => setValue('prize', value, AS_EDIT)}
        />
        {prize === 'marbles' && (
          <Stepper
            label={t('challenge.prize.marbles')}
            value={prizeMarbleCount}
            min={1}
            max={MAX_PRIZE_MARBLE_COUNT}
            onChange={(value) => setValue('prizeMarbleCount', value, AS_EDIT)}
          />
        )}
      </Field>
    </RecordSheet>
  );
}
