import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialIcon } from '@/components/materials/MaterialIcon';
import { QuickTaskInput } from '@/components/tasks/QuickTaskInput';
import { TaskRow } from '@/components/tasks/TaskRow';
import {
  Button,
  Checkbox,
  Column,
  ListCard,
  ListRow,
  runAction,
  Section,
  Text,
} from '@/components/ui';
import { UnitField } from '@/components/units/UnitField';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { updateLesson } from '@/domains/planner/lessons';
import { listLessonTasks } from '@/domains/planner/tasks';
import { getUnit, listMaterials } from '@/domains/units/queries';
import { spacing } from '@/tokens';

import type { LessonContentProps } from './PlanFields';

interface MaterialsSectionProps extends LessonContentProps {
  groupId: string;
  /** The unit of the group's previous lesson, offered while this one has none. */
  suggestedUnitId?: string | null;
}

export function MaterialsSection({
  lessonKey,
  content,
  isReadOnly,
  groupId,
  suggestedUnitId,
}: MaterialsSectionProps): ReactElement | null {
  const { t } = useTranslation('planner');
  const database = useDatabase();
  const unit = useLiveQuery(getUnit, content.unitId ?? '');
  const suggestedUnit = useLiveQuery(getUnit, suggestedUnitId ?? '');
  const materials = useLiveQuery(listMaterials, unit?.id ?? '');
  const { excludedMaterialIds } = content;
  if (isReadOnly && !unit) return null;

  function selectUnit(unitId: string | null): void {
    if (unitId !== content.unitId)
      runAction(() => updateLesson(database, lessonKey, { unitId, excludedMaterialIds: [] }));
  }

  function setMaterialUsed(materialId: string, isUsed: boolean): void {
    const otherIds = excludedMaterialIds.filter((id) => id !== materialId);
    runAction(() =>
      updateLesson(database, lessonKey, {
        excludedMaterialIds: isUsed ? otherIds : [...otherIds, materialId],
      }),
    );
  }

  return (
    <Section
      title={t('lesson.materials')}
      action={
        unit
          ? { label: t('lesson.openUnit'), onPress: () => router.navigate(`/unit/${unit.id}`) }
          : undefined
      }
    >
      <ListCard>
        <Column gap="md" style={{ padding: spacing.lg }}>
          {isReadOnly ? (
            <Text variant="bodyStrong">{unit?.title}</Text>
          ) : (
            <UnitField groupId={groupId} value={unit?.id ?? null} onChange={selectUnit} />
          )}
          {!unit && suggestedUnit && (
            <Button
              variant="tonal"
              isCompact
              icon={IconArrowRight}
              label={t('lesson.continueUnit', { title: suggestedUnit.title })}
              onPress={() => selectUnit(suggestedUnit.id)}
            />
          )}
          {unit && materials.length === 0 && (
            <Text variant="secondary" color="textSecondary">
              {t('lesson.noMaterials')}
            </Text>
          )}
        </Column>
        {materials.map(({ id, title, kind }) => {
          const isUsed = !excludedMaterialIds.includes(id);
          return (
            <ListRow
              key={id}
              title={title}
              titleColor={isUsed ? 'textPrimary' : 'textSecondary'}
              leading={<MaterialIcon kind={kind} />}
              control={
                <Checkbox
                  label={t('lesson.useMaterial', { title })}
                  isChecked={isUsed}
                  disabled={isReadOnly}
                  onChange={(isChecked) => setMaterialUsed(id, isChecked)}
                />
              }
              onPress={() => router.navigate(`/material/${id}`)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function TasksSection({
  lessonKey,
  lessonId,
  isReadOnly,
}: Omit<LessonContentProps, 'content'> & { lessonId: string | null }): ReactElement | null {
  const { t } = useTranslation('planner');
  const tasks = useLiveQuery(listLessonTasks, lessonId);
  if (isReadOnly && tasks.length === 0) return null;
  return (
    <Section title={t('lesson.tasks')}>
      <ListCard>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} isInLesson isReadOnly={isReadOnly} />
        ))}
        {!isReadOnly && <QuickTaskInput key="input" lessonKey={lessonKey} />}
      </ListCard>
    </Section>
  );
}
