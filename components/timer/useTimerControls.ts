import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import { useTranslation } from 'react-i18next';

import { runAction, usePreference, type Action, type Icon } from '@/components/ui';
import { useServices } from '@/core/services';
import {
  addTimerMinute,
  getTimerStatus,
  pauseTimer,
  resetTimer,
  startTimer,
  timerPreference,
  type Timer,
  type TimerStatus,
} from '@/domains/timer/timer';

interface TimerControls {
  timer: Timer;
  status: TimerStatus;
  toggleButton: Action & { icon: Icon };
  resetButton: Action & { icon: Icon };
  addMinuteButton: Action;
}

/** The timer's state and the props of its buttons. It does not render on a tick. */
export function useTimerControls(): TimerControls {
  const { t } = useTranslation('timer');
  const services = useServices();
  const [timer] = usePreference(timerPreference);
  const status = getTimerStatus(timer);
  const isRunning = status === 'running';
  return {
    timer,
    status,
    toggleButton: {
      label: t(`toggle.${status}`),
      icon: isRunning ? IconPlayerPauseFilled : IconPlayerPlayFilled,
      onPress: () => runAction(() => (isRunning ? pauseTimer(services) : startTimer(services))),
    },
    resetButton: {
      label: t('reset'),
      icon: IconRotate,
      onPress: () => runAction(() => resetTimer(services)),
    },
    addMinuteButton: {
      label: t('addMinute'),
      onPress: () => runAction(() => addTimerMinute(services)),
    },
  };
}
