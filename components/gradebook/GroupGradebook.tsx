import IconTable from '@tabler/icons-react-native/IconTable';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner, Column, EmptyState, Row, Screen } from '@/components/ui';
import { joinDetails } from '@/core/text';
import {
  getPeriodActivities,
  listZeroWeightActivities,
  YEAR_PERIOD,
} from '@/domains/gradebook/gradebook';
import { listGradingPeriods } from '@/domains/gradebook/labels';
import { spacing } from '@/tokens';

import { ActivityList } from './activities/ActivityList';
import { ActivitySheet } from './activities/ActivitySheet';
import { WeightsSheet } from './activities/WeightsSheet';
import { AttainmentView } from './attainment/AttainmentView';
import { EntryProvider } from './entry/EntryProvider';
import { KeypadPanel } from './entry/Keypad';
import { KeypadFrame } from './entry/KeypadFrame';
import { GradebookActions, GroupSwitcher } from './GradebookActions';
import {
  useGradebookSelector,
  useIsReadOnly,
  usePeriodId,
  useStructure,
} from './GradebookProvider';
import { useIsShort, useIsSpacious, useIsWide } from './layout';
import { Notices } from './Notices';
import { PeriodControl } from './PeriodControl';
import { NoStudentsState } from './students/NoStudentsState';
import { StudentAverages } from './students/StudentAverages';
import { ActivityGrid } from './table/ActivityGrid';
import { YearGrid } from './table/YearGrid';
import { GroupSummary } from './values/GroupSummary';
import { ViewControl, type GradebookView } from './ViewControl';
import { WithSidePanel } from './WithSidePanel';

/** A phone has no grid, so it lists the activities and the students in separate views. */
const PHONE_VIEWS: GradebookView[] = ['activities', 'students', 'criteria', 'competences'];
const TABLET_VIEWS = PHONE_VIEWS.filter((view) => view !== 'students');

function ZeroWeightNotice({
  periodId,
  onEditWeights,
}: {
  periodId: string;
  onEditWeights: () => void;
}): ReactElement | null {
  const { t } = useTranslation('gradebook');
  const titles = useGradebookSelector((gradebook) =>
    listZeroWeightActivities(gradebook, periodId)
      .map(({ title }) => title)
      .join(', '),
  );
  const action = useIsReadOnly()
    ? undefined
    : { label: t('weights.title'), onPress: onEditWeights };
  return titles === '' ? null : (
    <Banner tone="warning" message={t('grid.zeroWeight', { titles })} action={action} />
  );
}

interface ViewContentProps {
  view: GradebookView;
  periodId: string;
  onAddActivity: () => void;
}

function ViewContent({ view, periodId, onAddActivity }: ViewContentProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const hasGrid = useIsSpacious();
  const structure = useStructure();
  const isReadOnly = useIsReadOnly();
  const action = isReadOnly ? undefined : { label: t('activity.new'), onPress: onAddActivity };

  if (structure.students.length === 0) return <NoStudentsState />;
  if (view === 'criteria')
    return <AttainmentView periodId={periodId} emptyAction={action} kinds={['criteria']} />;
  if (view === 'competences')
    return (
      <AttainmentView
        periodId={periodId}
        emptyAction={action}
        kinds={['specificCompetences', 'keyCompetences']}
      />
    );
  if (view === 'students') return <StudentAverages periodId={periodId} />;
  if (getPeriodActivities(structure, periodId).length === 0) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={IconTable}
          accent="green"
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
          action={action}
        />
      </ScrollView>
    );
  }
  if (!hasGrid) return <ActivityList periodId={periodId} />;

  if (periodId === YEAR_PERIOD) {
    const summaries = listGradingPeriods(structure.terms).map(({ id }) => (
      <GroupSummary key={id} periodId={id} />
    ));
    return (
      <WithSidePanel panel={summaries}>
        <YearGrid />
      </WithSidePanel>
    );
  }
  const panel = (
    <>
      {!isReadOnly && <KeypadPanel />}
      <GroupSummary periodId={periodId} />
    </>
  );
  return (
    <WithSidePanel panel={panel}>
      <ActivityGrid periodId={periodId} />
    </WithSidePanel>
  );
}

interface GroupGradebookProps {
  requestedPeriodId?: string;
  onPeriodChange: (periodId: string) => void;
}

export function GroupGradebook({
  requestedPeriodId,
  onPeriodChange,
}: GroupGradebookProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const hasGrid = useIsSpacious();
  const isShort = useIsShort();
  const isWide = useIsWide();
  const { group, students } = useStructure();
  const periodId = usePeriodId(requestedPeriodId);
  const [selectedView, setSelectedView] = useState<GradebookView>('activities');
  const [openSheet, setOpenSheet] = useState<'activity' | 'weights' | null>(null);
  const views = hasGrid ? TABLET_VIEWS : PHONE_VIEWS;
  const view = views.includes(selectedView) ? selectedView : 'activities';
  const closeSheet = (): void => setOpenSheet(null);
  const addActivity = (): void => setOpenSheet('activity');
  const editWeights = (): void => setOpenSheet('weights');
  const hasInlineControls = hasGrid || isShort;
  const Controls = hasInlineControls ? Row : Column;

  return (
    <EntryProvider periodId={periodId}>
      <KeypadFrame hasPanel={isWide}>
        <Screen
          title={group.name}
          context={joinDetails(
            group.subject.name,
            t('students.count', { count: students.length }),
            group.year.isArchived && group.year.name,
          )}
          titleAccessory={<GroupSwitcher />}
          actions={
            <GradebookActions
              periodId={periodId}
              onAddActivity={addActivity}
              onEditWeights={editWeights}
            />
          }
          isScrollable={false}
        >
          <Column fill gap="md" style={{ paddingBottom: isShort ? spacing.sm : spacing.xl }}>
            {students.length > 0 && (
              <Controls justify="space-between" gap="sm" wrap={hasInlineControls}>
                <ViewControl
                  views={views}
                  value={view}
                  isFullWidth={!hasInlineControls}
                  onChange={setSelectedView}
                />
                <PeriodControl periodId={periodId} onChange={onPeriodChange} />
              </Controls>
            )}
            <Notices />
            <ZeroWeightNotice periodId={periodId} onEditWeights={editWeights} />
            <ViewContent view={view} periodId={periodId} onAddActivity={addActivity} />
          </Column>
        </Screen>
      </KeypadFrame>
      {openSheet === 'activity' && (
        <ActivitySheet
          groupId={group.id}
          initialValues={{ termId: periodId }}
          onCreated={(_activityId, { termId }) => onPeriodChange(termId)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'weights' && <WeightsSheet groupId={group.id} onClose={closeSheet} />}
    </EntryProvider>
  );
}
