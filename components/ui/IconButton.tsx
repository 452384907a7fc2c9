import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE, radii } from '@/tokens';

import type { Icon } from './icon';
import { createThemedStyles, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  label: string;
  /** `outlined` is the round button of screen headers; `plain` belongs in toolbars and rows. */
  variant?: 'outlined' | 'plain' | 'primary';
  /** Marks a toggle as on. Leave it undefined on other buttons. */
  isSelected?: boolean;
  iconColor?: string;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  variant = 'plain',
  isSelected,
  iconColor,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const idleColor = variant === 'primary' ? colors.onPrimary : colors.textPrimary;
  return (
    <Touchable
      aria-label={label}
      {...(isSelected !== undefined && { role: 'switch', 'aria-checked': isSelected })}
      style={[styles.button, styles[variant], isSelected && styles.selected, style]}
      {...props}
    >
      <ButtonIcon size={21} color={iconColor ?? (isSelected ? colors.primaryText : idleColor)} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: radii.input },
  outlined: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  primary: { borderRadius: radii.pill, backgroundColor: colors.primary },
  selected: { backgroundColor: colors.primaryContainer },
}));
