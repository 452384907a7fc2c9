import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  Field,
  Row,
  runAction,
  showError,
  Stepper,
  usePreference,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase, useServices } from '@/core/services';
import type { GroupDetails } from '@/domains/school/queries';
import { formatClockDuration } from '@/domains/timer/timer';
import { MAX_LEVEL_DB, MIN_LEVEL_DB, type Thresholds } from '@/domains/tools/noiseLevel';
import {
  getThresholds,
  MAX_SENSITIVITY_DB,
  MIN_THRESHOLD_GAP_DB,
  sensitivityPreference,
  setThresholds,
} from '@/domains/tools/noiseRepository';
import { startNoiseSession, useNoiseStore } from '@/domains/tools/noiseSession';

import { useJarReset } from '../jar/useJarReset';
import { Statistic } from '../Statistic';
import { ToolLayout } from '../ToolLayout';
import { ListenButton, useHasSession } from './ListenButton';
import { MicrophoneGate } from './microphoneAccess';

function formatDecibels(levelDb: number): string {
  return `${levelDb} dB`;
}

function SessionStatistics(): ReactElement {
  const { t } = useTranslation('tools');
  const durationSec = useNoiseStore((state) => Math.floor(state.measurement.durationMs / 1000));
  const redSeconds = useNoiseStore((state) => Math.floor(state.measurement.redMs / 1000));
  const quietMinuteCount = useNoiseStore((state) => state.measurement.quietMinuteCount);
  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <Statistic label={t('noise.listened')} value={formatClockDuration(durationSec)} />
        <Statistic label={t('noise.inRed')} value={formatClockDuration(redSeconds)} />
        <Statistic label={t('noise.quietMinutes')} value={String(quietMinuteCount)} />
      </Row>
    </Card>
  );
}

function ThresholdFields({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const { amberDb, redDb } = useLiveQuery(getThresholds, groupId);
  function saveThresholds(thresholds: Thresholds): void {
    runAction(() => setThresholds(database, groupId, thresholds));
  }
  return (
    <>
      <Field label={t('noise.amberFrom')}>
        <Stepper
          label={t('noise.amberFrom')}
          value={amberDb}
          min={MIN_LEVEL_DB + MIN_THRESHOLD_GAP_DB}
          max={redDb - MIN_THRESHOLD_GAP_DB}
          formatValue={formatDecibels}
          onChange={(value) => saveThresholds({ amberDb: value, redDb })}
        />
      </Field>
      <Field label={t('noise.redFrom')}>
        <Stepper
          label={t('noise.redFrom')}
          value={redDb}
          min={amberDb + MIN_THRESHOLD_GAP_DB}
          max={MAX_LEVEL_DB}
          formatValue={formatDecibels}
          onChange={(value) => saveThresholds({ amberDb, redDb: value })}
        />
      </Field>
    </>
  );
}

function NoiseTool({ group }: { group: GroupDetails | null }): ReactElement {
  const { t } = useTranslation('tools');
  const groupId = group?.id ?? null;
  const [sensitivityDb, setSensitivityDb] = usePreference(sensitivityPreference);
  const hasSession = useHasSession(groupId);
  const isOff = useNoiseStore((state) => state.status === 'off');
  useJarReset(groupId);
  return (
    <ToolLayout tool="noise" group={group} controls={<ListenButton groupId={groupId} />}>
      {!isOff && !hasSession && <Banner tone="warning" message={t('noise.otherGroup')} />}
      <SessionStatistics />
      <Card gap="md">
        {groupId && <ThresholdFields groupId={groupId} />}
        <Field label={t('noise.sensitivity')} hint={t('noise.sensitivityHint')}>
          <Stepper
            label={t('noise.sensitivity')}
            value={sensitivityDb}
            min={-MAX_SENSITIVITY_DB}
            max={MAX_SENSITIVITY_DB}
            step={2}
            formatValue={(value) => `${value > 0 ? '+' : ''}${formatDecibels(value)}`}
            onChange={setSensitivityDb}
          />
        </Field>
      </Card>
      {!groupId && <Banner message={t('noise.noGroup')} />}
    </ToolLayout>
  );
}

export function NoiseScreen({ group }: { group: GroupDetails | null }): ReactElement {
  const { t } = useTranslation('tools');
  const services = useServices();
  return (
    <MicrophoneGate
      title={t('name.noise')}
      onGrant={() => startNoiseSession(services, group?.id ?? null, showError)}
    >
      <NoiseTool group={group} />
    </MicrophoneGate>
  );
}
