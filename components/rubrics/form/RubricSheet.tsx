import { zodResolver } from '@hookform/resolvers/zod';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSheet,
  FormTextField,
  ListCard,
  ListRow,
  runAction,
  runAfterDismissal,
  Section,
  Sheet,
  showToast,
  Text,
} from '@/components/ui';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { useDatabase } from '@/core/services';
import {
  createDefaultFormValues,
  createEmptyRow,
  rubricFormSchema,
  toFormValues,
  toRubricContent,
  type RubricDraft,
} from '@/domains/rubrics/form';
import { createRubric } from '@/domains/rubrics/repository';
import { hasScores, reviseRubric, type PastGradePolicy } from '@/domains/rubrics/revision';
import type { Rubric } from '@/domains/rubrics/schema';

import { RubricLevelFields } from './RubricLevelFields';
import { RubricRowFields } from './RubricRowFields';

function PastGradesSheet({
  onChoose,
  onClose,
}: {
  onChoose: (policy: PastGradePolicy) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('rubrics');
  function choosePolicy(policy: PastGradePolicy): void {
    onClose();
    runAfterDismissal(() => runAction(() => onChoose(policy)));
  }
  return (
    <Sheet title={t('revision.title')} onClose={onClose}>
      <ListCard>
        {(['keep', 'recalculate'] as const).map((policy) => (
          <ListRow
            key={policy}
            title={t(`revision.${policy}`)}
            subtitle={t(`revision.${policy}Hint`)}
            onPress={() => choosePolicy(policy)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

interface RubricSheetProps {
  /** The rubric to edit. Without it the sheet creates one. */
  rubric?: Rubric;
  /** The group whose criteria are offered first. */
  groupId?: string | null;
  /** Receives the id of the saved rubric, which is new after editing a rubric with scores. */
  onSaved: (rubricId: string) => void;
  onClose: () => void;
}

export function RubricSheet({
  rubric,
  groupId = null,
  onSaved,
  onClose,
}: RubricSheetProps): ReactElement {
  const { t } = useTranslation('rubrics');
  const database = useDatabase();
  const form = useForm({
    resolver: zodResolver(rubricFormSchema),
    defaultValues: rubric ? toFormValues(rubric) : createDefaultFormValues(),
  });
  const { control, formState, getValues, handleSubmit } = form;
  const { isDirty } = formState;
  const rows = useFieldArray({ control, name: 'rows' });
  const [pendingDraft, setPendingDraft] = useState<RubricDraft | null>(null);

  function saveDraft(draft: RubricDraft, policy: PastGradePolicy): void {
    const { rubricId, changedGradeCount } = rubric
      ? reviseRubric(database, rubric, draft, policy)
      : { rubricId: createRubric(database, toRubricContent(draft)), changedGradeCount: 0 };
    if (policy === 'recalculate')
      showToast({ message: t('revision.recalculated', { count: changedGradeCount }) });
    onClose();
    onSaved(rubricId);
  }

  const submitRubric = handleSubmit((draft) => {
    if (rubric && !isDirty) onClose();
    else if (rubric && hasScores(database, rubric.id)) setPendingDraft(draft);
    else saveDraft(draft, 'keep');
  });

  return (
    <FormSheet
      title={t(rubric ? 'edit' : 'new')}
      width={900}
      isDirty={isDirty}
      onSubmit={submitRubric}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      <RubricLevelFields form={form} />
      <Section title={t('form.rows')}>
        <Text variant="secondary" color="textSecondary">
          {t('form.weightHint')}
        </Text>
        <ReorderableList
          items={rows.fields}
          gap="md"
          getLabel={(row) => t('form.row', { number: rows.fields.indexOf(row) + 1 })}
          onMove={(row, toIndex) => rows.move(rows.fields.indexOf(row), toIndex)}
          renderItem={(_, dragHandle, rowIndex) => (
            <RubricRowFields
              control={control}
              rowIndex={rowIndex}
              groupId={groupId}
              dragHandle={dragHandle}
              onRemove={rows.fields.length > 1 ? () => rows.remove(rowIndex) : undefined}
            />
          )}
        />
        <Button
          variant="tonal"
          icon={IconPlus}
          label={t('form.addRow')}
          onPress={() => rows.append(createEmptyRow(getValues('levels').length))}
        />
      </Section>
      {pendingDraft && (
        <PastGradesSheet
          onChoose={(policy) => saveDraft(pendingDraft, policy)}
          onClose={() => setPendingDraft(null)}
        />
      )}
    </FormSheet>
  );
}
