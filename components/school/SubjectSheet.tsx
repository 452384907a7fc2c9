import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AccentPicker,
  Field,
  FormTextField,
  IconTile,
  RecordSheet,
  Row,
  Touchable,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import {
  createSubject,
  listSubjects,
  subjectSchema,
  updateSubject,
  type SubjectValues,
} from '@/domains/school/repository';
import type { Subject } from '@/domains/school/schema';
import { inferSubjectIconName, subjectIconNames } from '@/domains/school/subjectIconNames';
import { accentNames, MIN_TARGET_SIZE, spacing } from '@/tokens';

import { getSubjectIcon } from './subjectIcons';

interface SubjectSheetProps {
  yearId: string;
  /** The subject to edit. Without it the sheet creates one and opens it. */
  subject?: Subject;
  onClose: () => void;
}

export function SubjectSheet({ yearId, subject, onClose }: SubjectSheetProps): ReactElement {
  const { t } = useTranslation('school');
  const database = useDatabase();
  const usedColors = useLiveQuery(listSubjects, yearId).map(({ color }) => color);
  const form = useForm<SubjectValues>({
    resolver: zodResolver(subjectSchema),
    defaultValues: {
      name: subject?.name ?? '',
      color: subject?.color ?? accentNames.find((name) => !usedColors.includes(name)) ?? 'blue',
      icon: subject?.icon ?? 'book',
    },
  });
  const { control, formState, getValues, setValue } = form;
  const [color, icon] = useWatch({ control, name: ['color', 'icon'] });

  function saveSubject(values: SubjectValues): void {
    if (subject) updateSubject(database, subject.id, values);
    else router.navigate(`/subject/${createSubject(database, yearId, values)}`);
  }

  /** The icon of a new subject follows its name, unless another icon was chosen. */
  function changeName(name: string): void {
    const isIconInferred = getValues('icon') === inferSubjectIconName(getValues('name'));
    setValue('name', name, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    if (!subject && isIconInferred) setValue('icon', inferSubjectIconName(name));
  }

  return (
    <RecordSheet
      title={t(subject ? 'subject.edit' : 'subject.new')}
      width={440}
      form={form}
      isNew={!subject}
      onSave={saveSubject}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('subject.name')}
        placeholder={t('subject.namePlaceholder')}
        autoFocus={!subject}
        onChangeText={changeName}
      />
      <AccentPicker
        label={t('subject.color')}
        value={color}
        onChange={(value) => setValue('color', value, { shouldDirty: true })}
      />
      <Field label={t('subject.icon')}>
        <Row role="radiogroup" aria-label={t('subject.icon')} wrap>
          {subjectIconNames.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`icon.${name}`)}
              aria-checked={name === icon}
              onPress={() => setValue('icon', name, { shouldDirty: true })}
              style={styles.icon}
            >
              <IconTile
                icon={getSubjectIcon(name)}
                accent={name === icon ? color : 'slate'}
                isFilled={name === icon}
                size={MIN_TARGET_SIZE}
              />
            </Touchable>
          ))}
        </Row>
      </Field>
    </RecordSheet>
  );
}

const styles = StyleSheet.create({
  // Six icons to a row.
  icon: { flexBasis: '16%', flexGrow: 1, alignItems: 'center', paddingVertical: spacing.xs },
});
