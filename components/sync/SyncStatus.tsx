import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable, useTheme, useWindowLayout } from '@/components/ui';
import { useSyncPhase } from '@/domains/sync/hooks';
import { MIN_TARGET_SIZE, spacing } from '@/tokens';

import { phaseIcons } from './phaseIcons';

/** The state of sync in a screen header: an icon, with a word on tablets. Empty while sync is off. */
export function SyncStatus(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const { isTablet } = useWindowLayout();
  const phase = useSyncPhase();
  if (!phase) return null;
  const PhaseIcon = phaseIcons[phase].icon;
  const color = phase === 'paused' ? 'warning' : 'textSecondary';
  const status = t(`shortPhase.${phase}`);
  return (
    <Touchable
      aria-label={t('statusLabel', { status })}
      onPress={() => router.push('/settings/sync')}
      style={styles.status}
    >
      <PhaseIcon size={isTablet ? 18 : 22} color={colors[color]} />
      {isTablet && (
        <Text variant="secondary" color={color}>
          {status}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
