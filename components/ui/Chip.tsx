import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

import type { Icon } from './icon';
import type { ChoiceProps } from './SegmentedControl';
import { Row } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Icon;
  isSelected?: boolean;
}

export function Chip({
  label,
  icon: ChipIcon,
  isSelected,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'primaryText' : 'textPrimary';
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected, style]} {...props}>
      {ChipIcon && <ChipIcon size={17} color={colors[color]} />}
      <Text variant="labelStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Exclusive options that wrap onto several lines. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryText },
  label: { flexShrink: 1 },
}));
