import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

import { Column } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

/** The round mark of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <IconCheck size={15} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

/** A checkbox whose `label` is read by screen readers only. */
export function Checkbox({ label, isChecked, onChange, disabled }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  disabled,
}: CheckboxProps & { description?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <Column fill>
        <Text variant="bodyStrong">{label}</Text>
        {!!description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  mark: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedMark: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
