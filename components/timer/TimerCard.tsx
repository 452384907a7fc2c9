import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  createThemedStyles,
  IconButton,
  MenuButton,
  Row,
  Text,
  useTheme,
} from '@/components/ui';
import { useServices } from '@/core/services';
import { setTimerMinutes, setTimerMode, TIMER_PRESET_MINUTES } from '@/domains/timer/timer';
import { radii, spacing } from '@/tokens';

import { TimerDial } from './TimerDial';
import { useTimerControls } from './useTimerControls';

/** The timer of the lesson panel. It fits a width of 240. */
export function TimerCard(): ReactElement {
  const { t } = useTranslation('timer');
  const styles = useStyles();
  const { colors } = useTheme();
  const services = useServices();
  const { timer, status, toggleButton, resetButton, addMinuteButton } = useTimerControls();
  const isCountdown = timer.mode === 'countdown';
  const presetItems = [
    ...TIMER_PRESET_MINUTES.map((count) => ({
      label: t('minutes', { count }),
      isSelected: isCountdown && timer.presetMs === count * millisecondsInMinute,
      onPress: () => setTimerMinutes(services, count),
    })),
    {
      label: t('stopwatch'),
      isSelected: !isCountdown,
      onPress: () => setTimerMode(services, 'stopwatch'),
    },
  ];
  const canAddMinute = isCountdown && (status === 'running' || status === 'finished');
  return (
    <Row gap="md" style={styles.card}>
      <TimerDial size={76} />
      <Column fill gap="xs">
        <Text variant="overline" color={status === 'finished' ? 'error' : 'textSecondary'}>
          {t(status === 'finished' ? 'finished' : timer.mode)}
        </Text>
        <Row gap="xs" wrap>
          <IconButton {...toggleButton} iconColor={colors.primaryText} style={styles.toggle} />
          {canAddMinute && <Button {...addMinuteButton} variant="secondary" isCompact />}
          {status === 'paused' && <IconButton {...resetButton} style={styles.secondary} />}
          {status !== 'running' && (
            <MenuButton
              icon={IconChevronDown}
              label={t('chooseDuration')}
              items={presetItems}
              style={styles.secondary}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card - spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  toggle: { backgroundColor: colors.primaryContainer },
  secondary: { backgroundColor: colors.surfaceVariant },
}));
