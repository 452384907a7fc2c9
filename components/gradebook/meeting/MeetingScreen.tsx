import { FlashList } from '@shopify/flash-list';
import IconChecks from '@tabler/icons-react-native/IconChecks';
import IconFileTypePdf from '@tabler/icons-react-native/IconFileTypePdf';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  Menu,
  Row,
  runAction,
  Screen,
  Text,
  useMenuAnchor,
  useWindowLayout,
} from '@/components/ui';
import { buildMeeting, type Meeting } from '@/domains/gradebook/meeting';
import { formatGroupTitle } from '@/domains/school/labels';
import { spacing } from '@/tokens';

import { GroupSwitcher } from '../GradebookActions';
import { GradebookProvider, useIsReadOnly, usePeriodId, useStructure } from '../GradebookProvider';
import { useIsShort, useIsSpacious, useIsWide } from '../layout';
import { Notices } from '../Notices';
import { PeriodControl } from '../PeriodControl';
import { NoStudentsState } from '../students/NoStudentsState';
import { TableCard } from '../table/TableCard';
import { useSaveAssessments } from './MeetingCells';
import { MeetingHeader, StackedMeetingRow, WideMeetingRow } from './MeetingRows';
import { MeetingSummary } from './MeetingSummary';
import { useMeetingSource } from './useMeetingSource';
import { useReportMenus } from './useReportMenus';

function ReportsButton({ periodId }: { periodId: string }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const { listGroupItems } = useReportMenus(periodId);
  const Control = useIsSpacious() ? Button : IconButton;
  return (
    <>
      <Control
        ref={anchorRef}
        variant="primary"
        icon={IconFileTypePdf}
        label={t('report.title')}
        onPress={openMenu}
      />
      {isOpen && (
        <Menu
          title={t('report.title')}
          items={listGroupItems()}
          anchorRef={anchorRef}
          onClose={closeMenu}
        />
      )}
    </>
  );
}

function ProposedMarksNotice({ meeting: { rows, periodId } }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation('gradebook');
  const isReadOnly = useIsReadOnly();
  const saveAssessments = useSaveAssessments();
  const Layout = useWindowLayout().isTablet ? Row : Column;
  const changes = rows
    .filter(({ isProposed }) => isProposed)
    .map(({ student, mark }) => ({ studentId: student.id, periodId, mark }));
  return (
    <Layout gap="md" justify="space-between">
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {t('meeting.proposedHint')}
      </Text>
      {!isReadOnly && changes.length > 0 && (
        <Button
          variant="tonal"
          isCompact
          icon={IconChecks}
          label={t('meeting.confirmAll')}
          onPress={() => runAction(() => saveAssessments(changes, t('meeting.confirmed')))}
        />
      )}
    </Layout>
  );
}

function MeetingTable({ periodId }: { periodId: string }): ReactElement {
  const isWide = useIsWide();
  const source = useMeetingSource(periodId);
  const meeting = useMemo(() => buildMeeting(source), [source]);
  const MeetingRow = isWide ? WideMeetingRow : StackedMeetingRow;
  const summary = <MeetingSummary meeting={meeting} />;
  const notice = <ProposedMarksNotice meeting={meeting} />;
  return (
    <>
      {isWide && <Card style={styles.summaryCard}>{summary}</Card>}
      <TableCard>
        {isWide && <MeetingHeader />}
        <FlashList
          data={meeting.rows}
          keyExtractor={({ student }) => student.id}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            isWide ? null : (
              <>
                <Column style={styles.listBlock}>{summary}</Column>
                <Divider />
              </>
            )
          }
          ListFooterComponent={isWide ? null : <Column style={styles.listBlock}>{notice}</Column>}
          renderItem={({ item }) => <MeetingRow row={item} periodId={periodId} />}
        />
      </TableCard>
      {isWide && notice}
    </>
  );
}

function MeetingPage({ requestedPeriodId }: { requestedPeriodId?: string }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { group, students } = useStructure();
  const isWide = useIsWide();
  const isPeriodInHeader = useIsShort() || isWide;
  const periodId = usePeriodId(requestedPeriodId);
  const hasStudents = students.length > 0;
  const periodControl = (
    <PeriodControl periodId={periodId} onChange={(id) => router.setParams({ periodId: id })} />
  );
  return (
    <Screen
      title={t('meeting.title')}
      context={formatGroupTitle(group)}
      titleAccessory={<GroupSwitcher />}
      hasBackButton
      isScrollable={false}
      actions={
        hasStudents && (
          <>
            {isPeriodInHeader && periodControl}
            <ReportsButton periodId={periodId} />
          </>
        )
      }
    >
      {hasStudents ? (
        <Column fill gap="md" style={styles.content}>
          {!isPeriodInHeader && periodControl}
          <Notices />
          <MeetingTable periodId={periodId} />
        </Column>
      ) : (
        <NoStudentsState />
      )}
    </Screen>
  );
}

export function MeetingScreen({
  groupId,
  periodId,
}: {
  groupId: string;
  periodId?: string;
}): ReactElement {
  return (
    <GradebookProvider groupId={groupId}>
      <MeetingPage requestedPeriodId={periodId} />
    </GradebookProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  summaryCard: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
  listBlock: { padding: spacing.lg },
  hint: { flexShrink: 1 },
});
