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
  /** Receives the rubric's id, which changes when an edit of a scored rubric is saved or undone. */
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

  function reviseWithUndo(original: Rubric, draft: RubricDraft, policy: PastGradePolicy): string {
    const { rubricId, changedGradeCount, undo } = reviseRubric(database, original, draft, policy);
    showToast({
      message:
        policy === 'recalculate'
          ? t('revision.recalculated', { count: changedGradeCount })
          : t('saved'),
      onUndo: () => {
        undo();
        onSaved(original.id);
      },
    });
    return rubricId;
  }

  function saveDraft(draft: RubricDraft, policy: PastGradePolicy): void {
    const rubricId = rubric
      ? reviseWithUndo(rubric, draft, policy)
      : createRubric(database, toRubricContent(draft));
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
