import IconCircleCheckFilled from '@tabler/icons-react-native/IconCircleCheckFilled';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CriterionCode } from '@/components/curriculum/CriterionRow';
import { useSizeScale } from '@/components/gradebook/layout';
import {
  Card,
  Column,
  createThemedStyles,
  Row,
  Text,
  Touchable,
  useTheme,
  useWindowLayout,
} from '@/components/ui';
import { formatDecimal } from '@/core/i18n/format';
import { useCriteria } from '@/domains/curriculum/hooks';
import { calculateRowPercent } from '@/domains/rubrics/grading';
import type { Rubric, RubricLevel, Selections } from '@/domains/rubrics/schema';
import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

const TABLET_CELL_WIDTH = 130;
/** With larger text, half a phone's width would break a selected level's name mid-word. */
const MAX_TWO_COLUMN_SCALE = 1.15;

interface LevelCellProps {
  level: RubricLevel;
  descriptor: string | undefined;
  isSelected: boolean;
  onPress: (() => void) | undefined;
}

function LevelCell({ level, descriptor, isSelected, onPress }: LevelCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet } = useWindowLayout();
  const sizeScale = useSizeScale();
  const phoneCellWidth = sizeScale > MAX_TWO_COLUMN_SCALE ? '100%' : '45%';
  const Container = onPress ? Touchable : View;
  const color = isSelected ? 'primaryText' : 'textPrimary';
  return (
    <Container
      {...(onPress && { role: 'radio', 'aria-checked': isSelected, onPress })}
      style={[
        styles.cell,
        { flexBasis: isTablet ? TABLET_CELL_WIDTH * sizeScale : phoneCellWidth },
        isSelected && styles.selectedCell,
      ]}
    >
      <Row gap="xs">
        {isSelected && <IconCircleCheckFilled size={16} color={colors.primaryText} />}
        <Text variant="labelStrong" color={color} style={styles.fill}>
          {level.label}
        </Text>
        <Text variant="mono" color={isSelected ? color : 'textSecondary'}>
          {formatDecimal(level.score)}
        </Text>
      </Row>
      {!!descriptor && (
        <Text variant="secondary" color={isSelected ? 'textPrimary' : 'textSecondary'}>
          {descriptor}
        </Text>
      )}
    </Container>
  );
}

interface RubricGridProps {
  rubric: Pick<Rubric, 'levels' | 'rows'>;
  selections?: Selections;
  /** Without it the grid is read-only. */
  onPressLevel?: (rowIndex: number, levelIndex: number) => void;
}

/** One card per row, with a cell per level. */
export function RubricGrid({
  rubric: { rows, levels },
  selections,
  onPressLevel,
}: RubricGridProps): ReactElement {
  const { t } = useTranslation('rubrics');
  const styles = useStyles();
  const { criteria } = useCriteria(rows.flatMap((row) => row.criterionId ?? []));
  return (
    <Column gap="md">
      {rows.map((row, rowIndex) => {
        const criterion = criteria.find(({ id }) => id === row.criterionId);
        return (
          <Card key={rowIndex} gap="md">
            <Row gap="sm">
              {criterion && <CriterionCode code={criterion.code} />}
              <Row fill wrap justify="space-between" style={styles.heading}>
                <Text variant="bodyStrong" style={styles.title}>
                  {row.title}
                </Text>
                <Text variant="secondary" color="textSecondary">
                  {t('share', { percent: calculateRowPercent(rows, row) })}
                </Text>
              </Row>
            </Row>
            <Row
              {...(onPressLevel && { role: 'radiogroup', 'aria-label': row.title })}
              gap="sm"
              align="stretch"
              wrap
            >
              {levels.map((level, levelIndex) => (
                <LevelCell
                  key={levelIndex}
                  level={level}
                  descriptor={row.descriptors[levelIndex]}
                  isSelected={selections?.[rowIndex] === levelIndex}
                  onPress={onPressLevel && (() => onPressLevel(rowIndex, levelIndex))}
                />
              ))}
            </Row>
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  heading: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
  cell: {
    minHeight: MIN_TARGET_SIZE,
    flexGrow: 1,
    gap: 2,
    padding: spacing.md - 2,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  selectedCell: { borderColor: colors.primaryText, backgroundColor: colors.primaryContainer },
}));
