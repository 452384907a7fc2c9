import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HiddenWhileProjecting } from '@/components/gradebook/masking/HiddenWhileProjecting';
import {
  Badge,
  Banner,
  Card,
  Column,
  ListCard,
  ListRow,
  Row,
  Section,
  SelectField,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Flag } from '@/domains/spreadsheets/flags';
import {
  countChanges,
  getNewListNumbers,
  type ImportPlan,
} from '@/domains/spreadsheets/importPlan';
import type { GradeColumn } from '@/domains/spreadsheets/mapping';
import type { StudentMatch } from '@/domains/spreadsheets/matchStudents';

import { FlagList } from './FlagList';
import { PreviewList } from './PreviewList';

const INITIAL_STUDENT_COUNT = 40;
const MAX_SAMPLE_GRADE_COUNT = 8;

interface TablePreviewProps {
  plan: ImportPlan;
  flags: Flag[];
  unscaledColumns: GradeColumn[];
  shouldRound: boolean;
  onRoundChange: (shouldRound: boolean) => void;
  onAnswer: (rowNumber: number, studentId: string | null) => void;
}

function ChangeSummary({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const counts = countChanges(plan);
  const figures = [
    { label: t('preview.newStudents', { count: counts.students }), count: counts.students },
    {
      label: t('preview.matchedStudents'),
      count: plan.matches.filter(({ student }) => student).length,
    },
    ...(plan.targets.length > 0
      ? [
          {
            label: t('preview.newActivities', { count: counts.activities }),
            count: counts.activities,
          },
          { label: t('preview.grades', { count: counts.grades }), count: counts.grades },
        ]
      : []),
  ];
  return (
    <Card>
      <Row gap="lg" align="flex-start" wrap>
        {figures.map(({ label, count }) => (
          <Column key={label} style={styles.figure}>
            <Text variant="monoLarge" color={count > 0 ? 'textPrimary' : 'textSecondary'}>
              {count}
            </Text>
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function MatchQuestions({
  matches,
  onAnswer,
}: { matches: StudentMatch[] } & Pick<TablePreviewProps, 'onAnswer'>): ReactElement {
  const { t } = useTranslation('spreadsheets');
  return (
    <Section title={t('preview.ambiguous')}>
      <Card gap="lg">
        <Text variant="secondary" color="textSecondary">
          {t('preview.ambiguousHint')}
        </Text>
        {matches.map(({ imported: { rowNumber, displayName }, student, candidates }) => (
          <SelectField<string>
            key={rowNumber}
            label={`${t('row', { rowNumber })} · ${displayName}`}
            value={student === null ? '' : (student?.id ?? null)}
            options={[
              ...candidates.map((candidate) => ({
                value: candidate.id,
                label: `${candidate.listNumber}. ${candidate.displayName}`,
              })),
              { value: '', label: t('preview.newStudent') },
            ]}
            onChange={(studentId) => onAnswer(rowNumber, studentId || null)}
          />
        ))}
      </Card>
    </Section>
  );
}

function StudentPreviewRow({
  match: { imported, student },
  listNumber,
}: {
  match: StudentMatch;
  listNumber: number | undefined;
}): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { presentGrade } = useGradePresenter();
  const gradeTexts = imported.grades
    .slice(0, MAX_SAMPLE_GRADE_COUNT)
    .map((grade) => presentGrade(grade ?? { valueTenths: null }).text);
  if (imported.grades.length > MAX_SAMPLE_GRADE_COUNT) gradeTexts.push('…');
  function renderBadge(): ReactElement {
    if (student === undefined) return <Badge tone="warning" label={t('preview.isAmbiguous')} />;
    return student ? (
      <Badge label={t('preview.isMatched')} />
    ) : (
      <Badge tone="success" label={t('preview.isNew')} />
    );
  }
  return (
    <ListRow
      leading={
        <Text variant="mono" color="textSecondary" style={styles.listNumber}>
          {listNumber}
        </Text>
      }
      title={student?.displayName ?? imported.displayName}
      subtitle={gradeTexts.join('  ·  ')}
      trailing={renderBadge()}
    />
  );
}

/** What Confirm would change, and what it would leave out. */
export function TablePreview({
  plan,
  flags,
  unscaledColumns,
  shouldRound,
  onRoundChange,
  onAnswer,
}: TablePreviewProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { presentGrade } = useGradePresenter();
  const questionedMatches = plan.matches.filter(({ candidates }) => candidates.length > 0);
  const isUnchanged =
    questionedMatches.length === 0 &&
    Object.values(countChanges(plan)).every((count) => count === 0);
  const newListNumbers = getNewListNumbers(plan);
  const offersRounding = shouldRound || flags.some(({ code }) => code === 'precisionExceeded');
  return (
    <>
      <ChangeSummary plan={plan} />
      {unscaledColumns.length > 0 && (
        <Banner
          tone="warning"
          message={t('preview.maximumRequired', {
            titles: unscaledColumns
              .map(({ title }) => t('preview.quotation', { text: title }))
              .join(', '),
          })}
        />
      )}
      {isUnchanged && <Banner message={t('preview.unchanged')} />}
      {offersRounding && (
        <ListCard>
          <SwitchRow
            title={t('mapping.round')}
            subtitle={t('mapping.roundHint')}
            value={shouldRound}
            onChange={onRoundChange}
          />
        </ListCard>
      )}
      {questionedMatches.length > 0 && (
        <MatchQuestions matches={questionedMatches} onAnswer={onAnswer} />
      )}
      <PreviewList
        title={t('preview.overwritten')}
        items={plan.grades.flatMap(({ previous, ...planned }) =>
          previous ? { ...planned, previous } : [],
        )}
        renderItem={({ match, target, previous, grade }) => (
          <ListRow
            title={match.student?.displayName ?? ''}
            subtitle={target.activity?.title}
            trailing={
              <Text variant="monoStrong">{`${presentGrade(previous).text} → ${presentGrade(grade).text}`}</Text>
            }
          />
        )}
      />
      {flags.length > 0 && (
        <HiddenWhileProjecting>
          <FlagList flags={flags} />
        </HiddenWhileProjecting>
      )}
      <PreviewList
        title={t('preview.students')}
        items={plan.matches}
        initialCount={INITIAL_STUDENT_COUNT}
        renderItem={(match) => (
          <StudentPreviewRow
            match={match}
            listNumber={match.student?.listNumber ?? newListNumbers.get(match)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 120 },
  listNumber: { minWidth: 24 },
});
