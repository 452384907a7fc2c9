import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

import { Row } from './Stack';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Accessible name of the whole control. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Narrows the padding, for long labels in a control that fills a phone's width. */
  isDense?: boolean;
}

/** Two to four short, exclusive options. It fills a column and keeps its natural width in a row. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDense,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isDense && styles.paddedSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  track: {
    padding: TRACK_PADDING,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE - 2 * TRACK_PADDING,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - TRACK_PADDING,
  },
  paddedSegment: { paddingHorizontal: spacing.md },
  selectedSegment: {
    backgroundColor: scheme === 'dark' ? colors.divider : colors.surface,
    boxShadow: '0 1px 3px rgba(17, 24, 39, 0.14)',
  },
}));
