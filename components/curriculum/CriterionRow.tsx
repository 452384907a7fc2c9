import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CheckMark,
  Column,
  createThemedStyles,
  Row,
  Text,
  Touchable,
  useWindowLayout,
} from '@/components/ui';
import type { Criterion } from '@/domains/curriculum/repository';
import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

export function CriterionCode({ code }: { code: string }): ReactElement {
  return (
    <View style={useStyles().code}>
      <Text variant="mono" color="primaryText" align="center">
        {code || '·'}
      </Text>
    </View>
  );
}

interface CriterionContentProps {
  criterion: Criterion;
  /** Shortens the text and leaves out the descriptors. */
  isCompact?: boolean;
}

function CriterionText({ criterion, isCompact }: CriterionContentProps): ReactElement {
  const { t } = useTranslation('curriculum');
  return (
    <Column gap="xs">
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        color={criterion.text ? 'textPrimary' : 'textSecondary'}
        numberOfLines={isCompact ? 2 : undefined}
      >
        {criterion.text || t('unresolved')}
      </Text>
      {!isCompact && criterion.competenceCodes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {criterion.competenceCodes.join(' · ')}
        </Text>
      )}
    </Column>
  );
}

export function CriterionContent({ criterion, isCompact }: CriterionContentProps): ReactElement {
  return (
    <Row fill gap="md" align="flex-start">
      <CriterionCode code={criterion.code} />
      <Column fill>
        <CriterionText criterion={criterion} isCompact={isCompact} />
      </Column>
    </Row>
  );
}

interface CriterionOptionProps {
  criterion: Criterion;
  isChecked: boolean;
  onToggle: () => void;
}

export function CriterionOption({
  criterion,
  isChecked,
  onToggle,
}: CriterionOptionProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      style={[styles.option, isChecked && styles.checkedOption]}
    >
      <Row gap="md" align="flex-start" justify="space-between">
        {isTablet ? (
          <CriterionContent criterion={criterion} />
        ) : (
          <CriterionCode code={criterion.code} />
        )}
        <CheckMark isChecked={isChecked} />
      </Row>
      {/* An official text is several lines long, so it takes the whole width of a phone. */}
      {!isTablet && <CriterionText criterion={criterion} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: {
    minWidth: 40,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.small,
    backgroundColor: colors.primaryContainer,
  },
  option: {
    minHeight: MIN_TARGET_SIZE,
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  checkedOption: { borderColor: colors.primaryText },
}));
