import type { ReactElement } from 'react';

import {
  createThemedStyles,
  runAction,
  Text,
  Touchable,
  useTheme,
  type Icon,
  type TouchableProps,
} from '@/components/ui';
import { useServices } from '@/core/services';
import { fontFamilies, MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

interface KeyProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  text?: string;
  icon?: Icon;
  /** `digit` is filled; `action` is outlined; `shortcut` is tinted. */
  variant?: 'digit' | 'action' | 'shortcut';
  isActive?: boolean;
  onPress: () => unknown;
}

export function Key({
  text,
  icon: KeyIcon,
  variant = 'digit',
  isActive,
  onPress,
  ...props
}: KeyProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const color = isActive || variant === 'shortcut' ? 'primaryText' : 'textPrimary';

  function pressKey(): void {
    haptics.play('selection');
    runAction(onPress);
  }

  return (
    <Touchable
      onPress={pressKey}
      style={[styles.key, styles[variant], isActive && styles.active]}
      {...props}
    >
      {KeyIcon && <KeyIcon size={20} color={colors[color]} />}
      {!!text && (
        <Text
          variant="labelStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={variant === 'digit' && styles.digitText}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  digit: { backgroundColor: colors.surfaceVariant },
  action: { borderColor: colors.divider },
  shortcut: { backgroundColor: colors.primaryContainer },
  active: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryText },
  digitText: { fontFamily: fontFamilies.monoBold, fontSize: 20, lineHeight: 26 },
}));
