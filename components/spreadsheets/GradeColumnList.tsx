import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Checkbox, ListCard, ListRow, Section, Text } from '@/components/ui';
import { formatDecimal } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { getGradingPeriod } from '@/domains/gradebook/labels';
import { DEFAULT_MAXIMUM_SCORE } from '@/domains/spreadsheets/gradeValues';
import type { ColumnTarget, ImportPlan } from '@/domains/spreadsheets/importPlan';
import type { GradeColumn, TableMapping } from '@/domains/spreadsheets/mapping';

import { GradeColumnSheet } from './GradeColumnSheet';

interface GradeColumnListProps {
  mapping: TableMapping;
  plan: ImportPlan;
  unscaledColumns: GradeColumn[];
  onChange: (changes: Partial<TableMapping>) => void;
}

/** Each column that could hold grades, with the activity that receives it. */
export function GradeColumnList({
  unscaledColumns,
  mapping,
  plan,
  onChange,
}: GradeColumnListProps): ReactElement {
  const { t } = useTranslation(['spreadsheets', 'gradebook']);
  const [editedTarget, setEditedTarget] = useState<ColumnTarget | null>(null);

  function updateColumn(column: GradeColumn, changes: Partial<GradeColumn>): void {
    onChange({
      gradeColumns: mapping.gradeColumns.map((other) =>
        other.columnIndex === column.columnIndex ? { ...other, ...changes } : other,
      ),
    });
  }

  function describeTarget({ column, activity, termId }: ColumnTarget): string {
    return joinDetails(
      activity
        ? t('mapping.existingActivity', { title: activity.title })
        : t('mapping.newActivity'),
      !activity && t(`gradebook:type.${column.type}`),
      getGradingPeriod(plan.structure.terms, activity?.termId ?? termId ?? '').name,
      column.maximumScore !== DEFAULT_MAXIMUM_SCORE &&
        t('mapping.outOf', { maximumScore: formatDecimal(column.maximumScore) }),
    );
  }

  function renderColumn(column: GradeColumn): ReactElement {
    const target = plan.targets.find((candidate) => candidate.column === column);
    const needsMaximum = unscaledColumns.includes(column);
    const description = target ? describeTarget(target) : t('mapping.skipped');
    return (
      <ListRow
        key={column.columnIndex}
        title={column.title}
        titleColor={target ? 'textPrimary' : 'textSecondary'}
        subtitle={needsMaximum ? undefined : description}
        trailing={
          needsMaximum ? <Badge tone="warning" label={t('mapping.setMaximum')} /> : undefined
        }
        onPress={target && (() => setEditedTarget(target))}
        control={
          <Checkbox
            label={t('mapping.include', { title: column.title })}
            isChecked={column.isIncluded}
            onChange={(isIncluded) => updateColumn(column, { isIncluded })}
          />
        }
      />
    );
  }

  return (
    <Section title={t('mapping.gradeColumns')}>
      <Text variant="secondary" color="textSecondary">
        {mapping.gradeColumns.length > 0
          ? t('mapping.gradeColumnsHint')
          : t('mapping.noGradeColumns')}
      </Text>
      {mapping.gradeColumns.length > 0 && (
        <ListCard>{mapping.gradeColumns.map(renderColumn)}</ListCard>
      )}
      {editedTarget && (
        <GradeColumnSheet
          target={editedTarget}
          plan={plan}
          onSave={(changes) => updateColumn(editedTarget.column, changes)}
          onClose={() => setEditedTarget(null)}
        />
      )}
    </Section>
  );
}
