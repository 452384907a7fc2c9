import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '@/tokens';

import { createThemedStyles } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
}

export function ProgressBar({ fraction, label, color }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }, !!color && { backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
