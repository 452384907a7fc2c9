import { zodResolver } from '@hookform/resolvers/zod';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  FormSheet,
  runJob,
  SelectField,
  Sheet,
  showToast,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { copyUnit } from '@/domains/copying/copyUnit';
import type { GroupDetails } from '@/domains/school/queries';
import { dropsCriteria, getCriterionLinks } from '@/domains/units/criterionLinks';
import { copyFormSchema } from '@/domains/units/forms';
import { getUnit, listGroupsWithUnits } from '@/domains/units/queries';

import { AnnotationsSwitch } from './AnnotationsSwitch';
import { listGroupOptions } from './options';

/** The sheet asks for whichever of the two is not given. */
interface CopyUnitSheetProps {
  /** The unit to copy. */
  unitId?: string;
  /** The group that receives the copy. */
  groupId?: string;
  onCopied?: (copyId: string) => void;
  onClose: () => void;
}

/** Prefers a group of the target's subject and level, then one of its subject. */
function findClosestGroup(
  candidates: GroupDetails[],
  target: GroupDetails | undefined,
): GroupDetails | undefined {
  const subjectGroups = candidates.filter(({ subject }) => subject.name === target?.subject.name);
  const levelGroup = subjectGroups.find(
    (group) => group.curriculumLevel === target?.curriculumLevel,
  );
  return levelGroup ?? subjectGroups[0] ?? candidates[0];
}

export function CopyUnitSheet({
  unitId,
  groupId,
  onCopied,
  onClose,
}: CopyUnitSheetProps): ReactElement {
  const { t } = useTranslation('units');
  const database = useDatabase();
  const groups = useLiveQuery(listGroupsWithUnits, undefined);
  const sourceGroups = groups.filter(({ id, units }) => id !== groupId && units.length > 0);
  const [sourceGroupId, setSourceGroupId] = useState(
    () =>
      findClosestGroup(
        sourceGroups,
        groups.find(({ id }) => id === groupId),
      )?.id ?? null,
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(copyFormSchema),
    defaultValues: { unitId: unitId ?? '', groupId: groupId ?? '', includesAnnotations: false },
  });
  const { field: unitField } = useController({ control, name: 'unitId' });
  const { field: groupField } = useController({ control, name: 'groupId' });
  const { field: annotationsField } = useController({ control, name: 'includesAnnotations' });
  const unit = useLiveQuery(getUnit, unitField.value);
  const targetGroup = groups.find(({ id }) => id === groupField.value);
  const losesCriteria = unit && targetGroup && dropsCriteria(getCriterionLinks(unit), targetGroup);

  const submitCopy = handleSubmit(async ({ includesAnnotations }) => {
    if (!unit || !targetGroup) return;
    const copyId = await runJob(t('copy.copying'), (options) =>
      copyUnit(database, unit.id, targetGroup, { ...options, includesAnnotations }),
    );
    if (!copyId) return;
    onClose();
    onCopied?.(copyId);
    showToast({ message: t('copy.copied', { title: unit.title, group: targetGroup.name }) });
  });

  if (!unitId && sourceGroups.length === 0) {
    return (
      <Sheet title={t('copy.title')} onClose={onClose}>
        <EmptyState icon={IconCopy} title={t('copy.emptyTitle')} message={t('copy.emptyMessage')} />
      </Sheet>
    );
  }
  const sourceUnits = sourceGroups.find(({ id }) => id === sourceGroupId)?.units ?? [];
  return (
    <FormSheet
      title={t('copy.title')}
      subtitle={unitId && unit?.title}
      submitLabel={t('copy.submit')}
      isDirty={false}
      onSubmit={submitCopy}
      onClose={onClose}
    >
      {unitId ? (
        <SelectField
          label={t('copy.targetGroup')}
          options={listGroupOptions(groups.filter(({ year }) => !year.isArchived))}
          value={groupField.value}
          onChange={groupField.onChange}
          error={formState.errors.groupId?.message}
        />
      ) : (
        <>
          <SelectField
            label={t('copy.sourceGroup')}
            options={listGroupOptions(sourceGroups)}
            value={sourceGroupId}
            onChange={(id) => {
              setSourceGroupId(id);
              unitField.onChange('');
            }}
          />
          <SelectField
            label={t('unit.label')}
            options={sourceUnits.map(({ id, title }) => ({ value: id, label: title }))}
            value={unitField.value}
            onChange={unitField.onChange}
            error={formState.errors.unitId?.message}
          />
        </>
      )}
      <AnnotationsSwitch value={annotationsField.value} onChange={annotationsField.onChange} />
      {losesCriteria && <Banner tone="warning" message={t('copy.criteriaDropped')} />}
    </FormSheet>
  );
}
