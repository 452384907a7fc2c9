import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimerControls } from '@/components/timer/useTimerControls';
import {
  Button,
  Card,
  ChipGroup,
  Field,
  IconButton,
  runAction,
  SegmentedControl,
  Stepper,
} from '@/components/ui';
import { useServices } from '@/core/services';
import {
  MAX_TIMER_MINUTES,
  setTimerMinutes,
  setTimerMode,
  TIMER_PRESET_MINUTES,
} from '@/domains/timer/timer';

import { ToolLayout } from './ToolLayout';

export function TimerScreen(): ReactElement {
  const { t } = useTranslation('timer');
  const services = useServices();
  const { timer, status, toggleButton, resetButton, addMinuteButton } = useTimerControls();
  const isCountdown = timer.mode === 'countdown';
  const durationProps = {
    label: t('duration'),
    value: timer.presetMs / millisecondsInMinute,
    onChange: (minuteCount: number) => runAction(() => setTimerMinutes(services, minuteCount)),
  };
  const controls = (
    <>
      <IconButton {...resetButton} variant="outlined" disabled={status === 'idle'} />
      {isCountdown && status !== 'idle' && <Button {...addMinuteButton} variant="secondary" />}
      <Button {...toggleButton} fill />
    </>
  );
  return (
    <ToolLayout tool="timer" group={null} controls={controls}>
      <Card gap="lg">
        <SegmentedControl
          label={t('mode')}
          value={timer.mode}
          options={(['countdown', 'stopwatch'] as const).map((mode) => ({
            value: mode,
            label: t(mode),
          }))}
          onChange={(mode) => runAction(() => setTimerMode(services, mode))}
        />
        {isCountdown && (
          <Field label={t('duration')}>
            <Stepper
              {...durationProps}
              min={1}
              max={MAX_TIMER_MINUTES}
              formatValue={(count) => t('shortMinutes', { count })}
            />
          </Field>
        )}
        {isCountdown && (
          <ChipGroup
            {...durationProps}
            options={TIMER_PRESET_MINUTES.map((count) => ({
              value: count,
              label: t('shortMinutes', { count }),
            }))}
          />
        )}
      </Card>
    </ToolLayout>
  );
}
