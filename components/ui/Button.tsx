import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing, type Palette } from '@/tokens';

import type { Icon } from './icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'textPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primaryText' },
  destructive: { background: 'destructive', foreground: 'onPrimary' },
  /** For use on a colored card. */
  inverse: { background: 'onPrimary', foreground: 'primary' },
  text: { background: null, foreground: 'primaryText' },
} satisfies Record<string, { background: keyof Palette | null; foreground: keyof Palette }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  icon?: Icon;
  isCompact?: boolean;
  /** Shares the width of its row. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: LeadingIcon,
  isCompact,
  fill,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = variants[variant];
  return (
    <Touchable
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && styles.fill,
        background ? { backgroundColor: colors[background] } : styles.text,
        style,
      ]}
      {...props}
    >
      {LeadingIcon && (
        <View>
          <LeadingIcon size={isCompact ? 18 : 20} color={colors[foreground]} />
        </View>
      )}
      <Text
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  text: { paddingHorizontal: spacing.xs, minWidth: MIN_TARGET_SIZE },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
});
