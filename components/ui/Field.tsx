import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { radii, spacing } from '@/tokens';

import type { Icon } from './icon';
import { Column } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of its row. */
  fill?: boolean;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  // VoiceOver and TalkBack do not read an alert when it appears.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);
  return (
    <Column fill={fill} style={{ gap: 6 }}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="label" color="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder: string;
  icon: Icon;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueLabel,
  placeholder,
  icon: FieldIcon,
  onPress,
  disabled,
  ...field
}: PickerFieldProps): ReactElement {
  const styles = useInputStyles();
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${valueLabel ?? placeholder}`}
        onPress={onPress}
        disabled={disabled}
        style={[styles.input, styles.row, !!field.error && styles.invalid]}
      >
        <Text
          color={valueLabel ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueLabel ?? placeholder}
        </Text>
        <FieldIcon size={18} color={colors.textSecondary} />
      </Touchable>
    </Field>
  );
}

export const useInputStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.error },
}));
