import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RubricGrid } from '@/components/rubrics/RubricGrid';
import { Banner, Card, ErrorState, showToast, TextField } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { titleSchema } from '@/core/validation';
import { listGroupCriteria } from '@/domains/curriculum/repository';
import { createRubric, deleteRubric } from '@/domains/rubrics/repository';
import { extractRubric } from '@/domains/spreadsheets/extractRubric';
import {
  createRubricContent,
  findIdenticalRubric,
  hasValidGrid,
} from '@/domains/spreadsheets/importRubric';

import { FlagList } from './FlagList';
import { ReviewLayout, type ReviewContext } from './ReviewLayout';

export function RubricReview({ context }: { context: ReviewContext }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const database = useDatabase();
  const { sheet, headerRowNumber, fileName, group } = context;
  const [title, setTitle] = useState(
    fileName.replace(/\.\w+$/, '') || sheet.name || t('kind.rubric'),
  );
  const imported = useMemo(() => extractRubric(sheet, headerRowNumber), [sheet, headerRowNumber]);
  const criteria = useLiveQuery(listGroupCriteria, group?.id ?? null);
  const content = createRubricContent(title, imported, criteria);
  const isDuplicate = useLiveQuery(findIdenticalRubric, content) !== null;
  const isValid = hasValidGrid(content);
  const titleError = titleSchema.safeParse(title).error?.issues[0]?.message;
  const unlinkedCodes = imported.rows.flatMap(({ criterionCode }, index) =>
    content.rows[index]?.criterionId ? [] : (criterionCode ?? []),
  );

  function confirmImport(): void {
    const rubricId = createRubric(database, content);
    router.dismissTo('/rubrics');
    showToast({ message: t('done.rubric'), onUndo: () => deleteRubric(database, rubricId) });
  }

  const preview = (
    <>
      {isDuplicate && <Banner message={t('preview.unchanged')} />}
      {unlinkedCodes.length > 0 && (
        <Banner
          tone="warning"
          message={t('preview.unlinkedCodes', { codes: unlinkedCodes.join(', ') })}
        />
      )}
      <FlagList flags={imported.flags} />
      <RubricGrid rubric={content} />
    </>
  );
  return (
    <ReviewLayout
      context={context}
      questions={context.layoutQuestions}
      mappingFields={
        <Card>
          <TextField
            label={t('mapping.rubricTitle')}
            value={title}
            error={titleError}
            onChangeText={setTitle}
          />
        </Card>
      }
      preview={
        isValid ? (
          preview
        ) : (
          <ErrorState title={t('refusal.title')} message={t('refusal.invalidRubric')} />
        )
      }
      onConfirm={isValid && !isDuplicate && !titleError ? confirmImport : undefined}
    />
  );
}
