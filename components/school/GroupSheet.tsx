import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, RecordSheet, SelectField } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { curriculumLevels, inferCurriculumLevel } from '@/domains/school/curriculumLevels';
import { formatCurriculumLevel } from '@/domains/school/labels';
import {
  createGroup,
  groupSchema,
  updateGroup,
  type GroupValues,
} from '@/domains/school/repository';
import type { Group } from '@/domains/school/schema';

interface GroupSheetProps {
  subjectId: string;
  /** The group to edit. Without it the sheet creates one. */
  group?: Group;
  /** The name that a new group starts with. */
  proposedName?: string;
  onClose: () => void;
}

export function GroupSheet({
  subjectId,
  group,
  proposedName = '',
  onClose,
}: GroupSheetProps): ReactElement {
  const { t } = useTranslation('school');
  const database = useDatabase();
  const form = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: {
      name: group?.name ?? proposedName,
      curriculumLevel: group?.curriculumLevel ?? inferCurriculumLevel(proposedName),
    },
  });
  const { control, formState, getValues, setValue } = form;

  function saveGroup(values: GroupValues): void {
    if (group) updateGroup(database, group.id, values);
    else createGroup(database, subjectId, values);
  }

  /** The level of a new group follows its name, unless another level was chosen. */
  function changeName(name: string): void {
    const previous = getValues();
    const level = inferCurriculumLevel(name);
    const isLevelInferred =
      !previous.curriculumLevel || previous.curriculumLevel === inferCurriculumLevel(previous.name);
    setValue('name', name, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    if (!group && level && isLevelInferred)
      setValue('curriculumLevel', level, { shouldValidate: true });
  }

  return (
    <RecordSheet
      title={t(group ? 'group.edit' : 'group.new')}
      width={440}
      form={form}
      isNew={!group}
      onSave={saveGroup}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('group.name')}
        placeholder={t('group.namePlaceholder')}
        autoFocus={!group}
        selectTextOnFocus={!group}
        onChangeText={changeName}
      />
      <Controller
        control={control}
        name="curriculumLevel"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('group.level')}
            hint={t('group.levelHint')}
            options={curriculumLevels.map((value) => ({
              value,
              label: formatCurriculumLevel(value),
            }))}
            value={field.value ?? null}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </RecordSheet>
  );
}
