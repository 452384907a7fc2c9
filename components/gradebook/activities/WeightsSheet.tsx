import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  FormTextField,
  RecordSheet,
  Row,
  showToast,
  Text,
  useTheme,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDecimal } from '@/core/i18n/format';
import { useDatabase } from '@/core/services';
import { formatWeight } from '@/domains/gradebook/labels';
import { activityTypes, type ActivityType } from '@/domains/gradebook/schema';
import {
  getWeights,
  parseWeight,
  setWeights,
  TOTAL_WEIGHT_TENTHS,
  weightsFormSchema,
  type Weights,
} from '@/domains/gradebook/weights';
import { radii } from '@/tokens';

import { typeAccents } from './TypeTile';

const FIELD_ROWS = [activityTypes.slice(0, 2), activityTypes.slice(2)];

export function WeightsSheet({
  groupId,
  onClose,
}: {
  groupId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('gradebook');
  const styles = useStyles();
  const { accents } = useTheme();
  const database = useDatabase();
  const savedWeights = useLiveQuery(getWeights, groupId);
  const formatField = (type: ActivityType): string => formatDecimal(savedWeights[type] / 10);
  const savedTexts = {
    exam: formatField('exam'),
    dailyWork: formatField('dailyWork'),
    submission: formatField('submission'),
    project: formatField('project'),
  };
  const form = useForm({
    resolver: zodResolver(weightsFormSchema),
    defaultValues: { weights: savedTexts },
  });
  const { control, formState } = form;
  const texts = useWatch({ control, name: 'weights' });
  const getWeight = (type: ActivityType): number => parseWeight(texts[type]) ?? 0;
  const totalTenths = activityTypes.reduce((sum, type) => sum + getWeight(type), 0);
  const hasValidTotal = totalTenths === TOTAL_WEIGHT_TENTHS;

  function saveWeights({ weights }: { weights: Weights }): void {
    setWeights(database, groupId, weights);
    showToast({
      message: t('weights.saved'),
      onUndo: () => setWeights(database, groupId, savedWeights),
    });
  }

  return (
    <RecordSheet
      title={t('weights.title')}
      subtitle={t('weights.subtitle')}
      width={460}
      form={form}
      onSave={saveWeights}
      onClose={onClose}
    >
      {FIELD_ROWS.map((types, index) => (
        <Row key={index} gap="md" align="flex-start">
          {types.map((type) => (
            <FormTextField
              key={type}
              control={control}
              name={`weights.${type}`}
              label={`${t(`type.${type}`)} (%)`}
              inputMode="decimal"
              selectTextOnFocus
              fill
            />
          ))}
        </Row>
      ))}
      <Column gap="sm">
        <Row style={styles.track}>
          {activityTypes.map((type) => (
            <View
              key={type}
              style={[
                styles.segment,
                { flex: getWeight(type), backgroundColor: accents[typeAccents[type]] },
              ]}
            />
          ))}
          <View style={{ flex: Math.max(0, TOTAL_WEIGHT_TENTHS - totalTenths) }} />
        </Row>
        <Row justify="space-between">
          <Text variant="bodyStrong">{t('weights.total')}</Text>
          <Text variant="monoStrong" color={hasValidTotal ? 'success' : 'error'} aria-live="polite">
            {formatWeight(totalTenths)}
          </Text>
        </Row>
        {formState.isSubmitted && !hasValidTotal && (
          <Text role="alert" variant="label" color="error">
            {t('weights.invalidTotal')}
          </Text>
        )}
      </Column>
    </RecordSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
  segment: { height: 10 },
}));
