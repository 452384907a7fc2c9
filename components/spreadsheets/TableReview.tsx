import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorState, showToast } from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { loadGradebook } from '@/domains/gradebook/gradebook';
import { MAX_STUDENT_COUNT } from '@/domains/gradebook/students';
import { extractTable } from '@/domains/spreadsheets/extractTable';
import {
  applyImport,
  countChanges,
  planImport,
  type ImportPlan,
} from '@/domains/spreadsheets/importPlan';
import type { TableMapping } from '@/domains/spreadsheets/mapping';
import type { MatchAnswers } from '@/domains/spreadsheets/matchStudents';
import {
  listMappingQuestions,
  listUnscaledColumns,
  proposeMapping,
} from '@/domains/spreadsheets/proposeMapping';

import { FlagList } from './FlagList';
import { GradeColumnList } from './GradeColumnList';
import { ReviewLayout, type ReviewContext } from './ReviewLayout';
import { StudentFields } from './StudentFields';
import { TablePreview } from './TablePreview';

function canApply(plan: ImportPlan): boolean {
  const hasChanges = Object.values(countChanges(plan)).some((count) => count > 0);
  return hasChanges && plan.matches.every(({ student }) => student !== undefined);
}

/** The mapping and preview of a class list or a sheet of grades. */
export function TableReview({
  kind,
  context,
}: {
  kind: 'roster' | 'grades';
  context: ReviewContext;
}): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { clock, database } = useServices();
  const { sheet, headerRowNumber, group } = context;
  const [mapping, setMapping] = useState(() =>
    proposeMapping(sheet, kind, headerRowNumber, group ? [group.name, group.subject.name] : []),
  );
  const [mappingQuestions] = useState(() => listMappingQuestions(sheet, mapping));
  const [today] = useState(() => toCalendarDate(clock.now()));
  const [answers, setAnswers] = useState<MatchAnswers>({});
  const gradebook = useLiveQuery(loadGradebook, group?.id ?? '');
  const table = useMemo(() => extractTable(sheet, mapping), [sheet, mapping]);
  const plan = useMemo(
    () => gradebook && planImport(gradebook, table, answers, today),
    [gradebook, table, answers, today],
  );
  const unscaledColumns = useMemo(() => listUnscaledColumns(sheet, mapping), [sheet, mapping]);
  const updateMapping = (changes: Partial<TableMapping>): void =>
    setMapping((previous) => ({ ...previous, ...changes }));

  function confirmImport(confirmedPlan: ImportPlan): void {
    const onUndo = applyImport(database, confirmedPlan);
    const counts = countChanges(confirmedPlan);
    const summaries = (['students', 'activities', 'grades'] as const).map(
      (key) => counts[key] > 0 && t(`done.${key}`, { count: counts[key] }),
    );
    const [target] = confirmedPlan.targets;
    router.dismissTo({
      pathname: '/grades',
      params: { groupId: group?.id, termId: target?.activity?.termId ?? target?.termId },
    });
    showToast({ message: joinDetails(...summaries), onUndo });
  }

  function renderPreview(): ReactElement {
    if (table.rowCount > MAX_STUDENT_COUNT) {
      return (
        <ErrorState
          title={t('refusal.title')}
          message={t('refusal.rowLimit', { rowCount: table.rowCount, maxCount: MAX_STUDENT_COUNT })}
        />
      );
    }
    if (table.rowCount === 0)
      return (
        <>
          <ErrorState title={t('refusal.title')} message={t('refusal.noStudents')} />
          <FlagList flags={table.flags} />
        </>
      );
    if (!plan)
      return (
        <Banner
          tone="warning"
          message={context.hasGroups ? t('group.required') : t('group.missing')}
        />
      );
    return (
      <TablePreview
        plan={plan}
        flags={table.flags}
        unscaledColumns={unscaledColumns}
        shouldRound={mapping.shouldRound}
        onRoundChange={(shouldRound) => updateMapping({ shouldRound })}
        onAnswer={(rowNumber, studentId) =>
          setAnswers((previous) => ({ ...previous, [rowNumber]: studentId }))
        }
      />
    );
  }

  return (
    <ReviewLayout
      context={context}
      questions={[...context.layoutQuestions, ...mappingQuestions]}
      isMappingIncomplete={!group}
      mappingFields={
        <>
          <StudentFields sheet={sheet} mapping={mapping} onChange={updateMapping} />
          {kind === 'grades' && plan && (
            <GradeColumnList
              unscaledColumns={unscaledColumns}
              mapping={mapping}
              plan={plan}
              onChange={updateMapping}
            />
          )}
        </>
      }
      preview={renderPreview()}
      onConfirm={
        plan && canApply(plan) && unscaledColumns.length === 0
          ? () => confirmImport(plan)
          : undefined
      }
    />
  );
}
