import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '@/core/i18n/format';
import { radii } from '@/tokens';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface StepperProps {
  /** Names the value in the buttons' accessible labels. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = formatDecimal,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.track}>
      <IconButton
        icon={IconMinus}
        label={t('form.decrease', { name: label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="monoStrong" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={IconPlus}
        label={t('form.increase', { name: label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radii.input, backgroundColor: colors.surfaceVariant },
  value: { minWidth: 36 },
}));
