import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  Field,
  Row,
  SegmentedControl,
  Text,
  Touchable,
  type ChoiceProps,
} from '@/components/ui';
import {
  getPageSize,
  paperColors,
  paperSpacings,
  paperTypes,
  type Paper,
} from '@/domains/notebooks/paper';
import { radii } from '@/tokens';

import { PaperSample } from './PaperView';

function PaperOption<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View style={useStyles().option}>
      <Field label={props.label}>
        <SegmentedControl {...props} />
      </Field>
    </View>
  );
}

interface PaperPickerProps {
  value: Paper;
  onChange: (paper: Paper) => void;
}

/** Chooses a paper from samples, which follow the chosen spacing, color and margin. */
export function PaperPicker({ value, onChange }: PaperPickerProps): ReactElement {
  const { t } = useTranslation('notebooks');
  const styles = useStyles();
  return (
    <Column gap="md">
      <Field label={t('paper.title')}>
        <Row role="radiogroup" aria-label={t('paper.title')} gap="xs" align="flex-start">
          {paperTypes.map((type) => {
            const isSelected = type === value.type;
            return (
              <Touchable
                key={type}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange({ ...value, type })}
                style={styles.type}
              >
                <View style={[styles.ring, isSelected && styles.selectedRing]}>
                  <View style={styles.sample}>
                    <PaperSample paper={{ ...value, type }} {...getPageSize('portrait')} />
                  </View>
                </View>
                <Text
                  variant="caption"
                  align="center"
                  numberOfLines={1}
                  color={isSelected ? 'primaryText' : 'textSecondary'}
                  style={styles.typeLabel}
                >
                  {t(`paper.type.${type}`)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </Field>
      <Row gap="md" wrap>
        <PaperOption
          label={t('paper.spacing')}
          options={paperSpacings.map((spacing) => ({
            value: spacing,
            label: t(`paper.${spacing}`),
          }))}
          value={value.spacing}
          onChange={(spacing) => onChange({ ...value, spacing })}
        />
        <PaperOption
          label={t('paper.color')}
          options={paperColors.map((color) => ({ value: color, label: t(`paper.${color}`) }))}
          value={value.color}
          onChange={(color) => onChange({ ...value, color })}
        />
        <PaperOption
          label={t('paper.margin')}
          options={[
            { value: 'without', label: t('paper.withoutMargin') },
            { value: 'with', label: t('paper.withMargin') },
          ]}
          value={value.hasMargin ? 'with' : 'without'}
          onChange={(choice) => onChange({ ...value, hasMargin: choice === 'with' })}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  type: { flex: 1, gap: 2 },
  // With large text a label may be wider than its sample.
  typeLabel: { alignSelf: 'center', maxWidth: '130%' },
  ring: { padding: 2, borderRadius: radii.input - 1, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primaryText },
  sample: {
    aspectRatio: 0.9,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  option: { flexGrow: 1 },
}));
