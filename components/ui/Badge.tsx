import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/tokens';

import type { Icon } from './icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { getToneColors, type Tone } from './tone';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Badge({ label, tone = 'neutral', icon: BadgeIcon }: BadgeProps): ReactElement {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }]}>
      {BadgeIcon && <BadgeIcon size={13} color={foreground} />}
      <Text variant="caption" numberOfLines={1} style={{ color: foreground }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.small },
});
