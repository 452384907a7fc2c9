import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  Menu,
  Text,
  Touchable,
  useMenuAnchor,
  useTheme,
} from '@/components/ui';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { getPeriodActivities, getRecordGrade } from '@/domains/gradebook/gradebook';
import { formatActivityKind } from '@/domains/gradebook/labels';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Activity, Student } from '@/domains/gradebook/schema';
import { radii, spacing } from '@/tokens';

import { typeAccents } from '../activities/TypeTile';
import { useActivityMenu } from '../activities/useActivityMenu';
import { useEntryState } from '../entry/EntryProvider';
import { GradeCell } from '../entry/GradeCell';
import { useIsReadOnly, useRecord, useStructure } from '../GradebookProvider';
import { openStudent } from '../navigation';
import { AverageButton } from '../values/AverageButton';
import { FrozenTable } from './FrozenTable';
import { TableRow, type TableLayout } from './TableRow';

const MIN_COLUMN_WIDTH = 114;
const HEADER_HEIGHT = 80;

function ActivityHeader({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accents, colors } = useTheme();
  const { weights } = useStructure();
  const isReadOnly = useIsReadOnly();
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const { items, sheet } = useActivityMenu(activity);
  const kind = formatActivityKind(activity, weights);
  const date = formatDate(activity.date, 'short');
  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={joinDetails(t('action.moreFor', { name: activity.title }), kind, date)}
        onPress={isReadOnly ? undefined : openMenu}
        style={[styles.cell, styles.header, activity.guidanceOnly && styles.guidance]}
      >
        <View
          style={[
            styles.typeBar,
            {
              backgroundColor: activity.guidanceOnly
                ? colors.outline
                : accents[typeAccents[activity.type]],
            },
          ]}
        />
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.detail}>
          {date}
        </Text>
        <Text
          variant="labelStrong"
          color={activity.guidanceOnly ? 'textSecondary' : 'textPrimary'}
          align="center"
          numberOfLines={2}
        >
          {activity.title}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          style={styles.detail}
        >
          {kind}
        </Text>
      </Touchable>
      {isOpen && (
        <Menu title={activity.title} items={items} anchorRef={anchorRef} onClose={closeMenu} />
      )}
      {sheet}
    </>
  );
}

interface GridRowProps {
  student: Student;
  periodId: string;
  layout: TableLayout;
}

/** Subscribes to its own student's record and selection, so an edit re-renders no other row. */
function GridRow({ student, periodId, layout }: GridRowProps): ReactElement {
  const styles = useStyles();
  const { presentGrade } = useGradePresenter();
  const activities = getPeriodActivities(useStructure(), periodId);
  const record = useRecord(student.id);
  const selectedActivityId = useEntryState(({ cell }) =>
    cell?.studentId === student.id ? cell.activityId : null,
  );

  function renderCell(columnIndex: number): ReactElement | null {
    const activity = activities[columnIndex];
    if (!activity) return null;
    const grade = presentGrade(getRecordGrade(record, activity.id));
    const isSelected = activity.id === selectedActivityId;
    return (
      <GradeCell
        student={student}
        activity={activity}
        grade={grade}
        isSelected={isSelected}
        style={[
          styles.cell,
          activity.guidanceOnly && styles.guidance,
          isSelected && styles.selected,
        ]}
      />
    );
  }

  return (
    <TableRow
      student={student}
      layout={layout}
      isSelected={selectedActivityId !== null}
      onPressName={() => openStudent(student.id, periodId)}
      renderCell={renderCell}
      trailing={<AverageButton student={student} periodId={periodId} />}
    />
  );
}

/** One term's students by activities. */
export function ActivityGrid({ periodId }: { periodId: string }): ReactElement {
  const { t } = useTranslation('gradebook');
  const activities = getPeriodActivities(useStructure(), periodId);
  const cell = useEntryState((state) => state.cell);
  const latestCreatedAt = Math.max(...activities.map(({ createdAt }) => createdAt));
  const renderRow = useCallback(
    (student: Student, layout: TableLayout) => (
      <GridRow student={student} periodId={periodId} layout={layout} />
    ),
    [periodId],
  );
  return (
    <FrozenTable
      key={periodId}
      columnCount={activities.length}
      minColumnWidth={MIN_COLUMN_WIDTH}
      headerHeight={HEADER_HEIGHT}
      trailingTitle={t('grid.average')}
      initialColumnIndex={activities.findIndex(({ createdAt }) => createdAt === latestCreatedAt)}
      selectedStudentId={cell?.studentId}
      selectedColumnIndex={activities.findIndex(({ id }) => id === cell?.activityId)}
      renderHeader={(index) =>
        activities[index] && (
          <ActivityHeader key={activities[index].id} activity={activities[index]} />
        )
      }
      renderRow={renderRow}
    />
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  header: { paddingHorizontal: spacing.xs },
  detail: { fontSize: 11.5, lineHeight: 15, letterSpacing: -0.1 },
  typeBar: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  guidance: { backgroundColor: scheme === 'dark' ? colors.surfaceVariant : colors.background },
  selected: {
    backgroundColor: colors.surface,
    borderWidth: 2,
    borderColor: colors.primaryText,
    borderRadius: radii.small,
  },
}));
