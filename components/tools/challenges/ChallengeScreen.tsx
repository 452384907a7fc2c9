import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Row, runAction, showError, Text } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import type { GroupDetails } from '@/domains/school/queries';
import { formatClockDuration } from '@/domains/timer/timer';
import {
  clearChallenge,
  finishChallenge,
  selectCanFinish,
  useChallengeStore,
  type ChallengeRun,
} from '@/domains/tools/challengeRun';
import { getBestScores, type CustomChallenge } from '@/domains/tools/challenges';
import { startNoiseSession } from '@/domains/tools/noiseSession';
import { challengeKinds } from '@/domains/tools/schema';
import { updateWheel } from '@/domains/tools/wheel';

import { useHasSession } from '../noise/ListenButton';
import { MicrophoneGate } from '../noise/microphoneAccess';
import { openTool } from '../openTool';
import { Statistic } from '../Statistic';
import { ToolLayout } from '../ToolLayout';
import { ChallengeList } from './ChallengeList';
import { ChallengeSheet } from './ChallengeSheet';
import { useChallengeRun } from './ChallengeStage';
import { formatRule } from './challengeText';

function BestScores({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('tools');
  const bestScores = useLiveQuery(getBestScores, groupId);
  return (
    <Card gap="sm">
      <Text variant="overline" color="textSecondary" align="center">
        {t('challenge.best')}
      </Text>
      <Row gap="sm" align="flex-start">
        {challengeKinds.map((kind) => {
          const scoreSec = bestScores[kind];
          return (
            <Statistic
              key={kind}
              label={t(`challenge.bestLabel.${kind}`)}
              value={scoreSec === null ? '–' : formatClockDuration(scoreSec)}
            />
          );
        })}
      </Row>
    </Card>
  );
}

function RunControls({
  run: { groupId, challenge, outcome },
}: {
  run: ChallengeRun;
}): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const services = useServices();
  const { database } = services;
  const hasSession = useHasSession(groupId);
  const canFinish = useChallengeStore(selectCanFinish);
  const clearRun = () => runAction(() => clearChallenge(database));
  if (outcome === 'running') {
    return (
      <>
        <Button fill variant="secondary" label={t('common:action.cancel')} onPress={clearRun} />
        {!hasSession && (
          <Button
            fill
            label={t('challenge.resume')}
            onPress={() => startNoiseSession(services, groupId, showError)}
          />
        )}
        {hasSession && challenge.kind === 'limitRed' && (
          <Button
            fill
            label={t('challenge.finish')}
            disabled={!canFinish}
            onPress={() => runAction(() => finishChallenge(database))}
          />
        )}
      </>
    );
  }
  const prizeTool = challenge.prize === 'spin' ? 'wheel' : 'jar';
  function openPrize(): void {
    if (prizeTool === 'wheel') updateWheel(database, groupId, { source: 'prizes' });
    openTool(prizeTool, groupId);
  }
  return (
    <>
      <Button fill variant="secondary" label={t('common:action.done')} onPress={clearRun} />
      {outcome === 'won' && (
        <Button
          fill
          label={t(prizeTool === 'jar' ? 'challenge.openJar' : 'wheel.spinWheel')}
          onPress={() => runAction(openPrize)}
        />
      )}
    </>
  );
}

export function ChallengeScreen({ group }: { group: GroupDetails }): ReactElement {
  const { t } = useTranslation('tools');
  const run = useChallengeRun(group.id);
  const [editedChallenge, setEditedChallenge] = useState<CustomChallenge | 'new' | null>(null);
  const controls = run ? (
    <RunControls run={run} />
  ) : (
    <Button
      fill
      variant="tonal"
      icon={IconPlus}
      label={t('challenge.new')}
      onPress={() => setEditedChallenge('new')}
    />
  );
  return (
    <MicrophoneGate title={t('name.challenges')}>
      <>
        <ToolLayout tool="challenges" group={group} controls={controls} isIdle={!run}>
          <BestScores groupId={group.id} />
          {!run && <ChallengeList groupId={group.id} onEdit={setEditedChallenge} />}
          {run?.outcome === 'running' && <Banner message={formatRule(run.challenge.kind)} />}
        </ToolLayout>
        {editedChallenge && (
          <ChallengeSheet
            groupId={group.id}
            challenge={editedChallenge === 'new' ? null : editedChallenge}
            onClose={() => setEditedChallenge(null)}
          />
        )}
      </>
    </MicrophoneGate>
  );
}
