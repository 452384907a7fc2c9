import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormTextField, RecordSheet, SelectField, showToast } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import {
  addStudents,
  deleteStudents,
  findDuplicateNames,
  listActiveStudents,
  listGroupsWithStudents,
  parseStudentNames,
  studentListFormSchema,
} from '@/domains/gradebook/students';
import { formatGroupTitle } from '@/domains/school/labels';

import { useStructure } from '../GradebookProvider';

/** Adds typed or pasted names, or those of another group, which can be edited first. */
export function AddStudentsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('gradebook');
  const database = useDatabase();
  const { group, students, withdrawnStudents } = useStructure();
  const otherGroups = useLiveQuery(listGroupsWithStudents).filter(({ id }) => id !== group.id);
  const form = useForm({
    resolver: zodResolver(studentListFormSchema),
    defaultValues: { names: '' },
  });
  const { control, setValue } = form;
  const names = parseStudentNames(useWatch({ control, name: 'names' }));
  const duplicateNames = findDuplicateNames(
    names,
    [...students, ...withdrawnStudents].map(({ displayName }) => displayName),
  );

  function copyNames(sourceGroupId: string): void {
    const copiedNames = listActiveStudents(database, sourceGroupId).map(
      ({ displayName }) => displayName,
    );
    setValue('names', [...names, ...copiedNames].join('\n'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function saveStudents(values: { names: string[] }): void {
    const studentIds = addStudents(database, group.id, values.names);
    showToast({
      message: t('students.added', { count: studentIds.length }),
      onUndo: () => deleteStudents(database, studentIds),
    });
  }

  return (
    <RecordSheet
      title={t('students.add')}
      subtitle={formatGroupTitle(group)}
      submitLabel={
        names.length === 0 ? t('students.add') : t('students.addCount', { count: names.length })
      }
      form={form}
      onSave={saveStudents}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="names"
        label={t('students.names')}
        hint={t('students.namesHint')}
        placeholder={t('students.namesPlaceholder')}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        style={{ height: 190 }}
      />
      {duplicateNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('students.duplicates', { names: joinDetails(...duplicateNames) })}
        />
      )}
      {otherGroups.length > 0 && (
        <SelectField
          label={t('students.copyFrom')}
          options={otherGroups.map((source) => ({
            value: source.id,
            label: joinDetails(formatGroupTitle(source), source.year.name),
          }))}
          value={null}
          onChange={copyNames}
        />
      )}
    </RecordSheet>
  );
}
