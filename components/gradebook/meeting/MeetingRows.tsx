import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, createThemedStyles, Row, Text, Touchable, useWindowLayout } from '@/components/ui';
import { listGradingPeriods } from '@/domains/gradebook/labels';
import { MIN_TARGET_SIZE, spacing } from '@/tokens';

import { useStructure } from '../GradebookProvider';
import { useSizeScale } from '../layout';
import { openStudent } from '../navigation';
import { StudentName } from '../table/StudentName';
import { AverageButton } from '../values/AverageButton';
import { CommentCell, MarkCell, MissingWorkCell, type MeetingCellProps } from './MeetingCells';

function useColumnStyles(): Record<
  'average' | 'missing' | 'mark',
  { width: number; alignItems: 'center' }
> {
  const scale = useSizeScale();
  return {
    average: { width: 72 * scale, alignItems: 'center' },
    missing: { width: 104 * scale, alignItems: 'center' },
    mark: { width: 124, alignItems: 'center' },
  };
}

function NameCell({ row: { student }, periodId }: MeetingCellProps): ReactElement {
  return (
    <Touchable
      aria-label={student.displayName}
      onPress={() => openStudent(student.id, periodId)}
      style={useStyles().name}
    >
      <StudentName student={student} />
    </Touchable>
  );
}

export function MeetingHeader(): ReactElement {
  const { t } = useTranslation('gradebook');
  const styles = useStyles();
  const columnStyles = useColumnStyles();
  const renderTitle = (title: string): ReactElement => (
    <Text variant="overline" color="textSecondary" numberOfLines={1}>
      {title}
    </Text>
  );
  return (
    <Row style={[styles.row, styles.header]}>
      <Column fill>{renderTitle(t('grid.student'))}</Column>
      {listGradingPeriods(useStructure().terms).map(({ id, shortName }) => (
        <View key={id} style={columnStyles.average}>
          {renderTitle(shortName)}
        </View>
      ))}
      <View style={columnStyles.missing}>{renderTitle(t('meeting.missing'))}</View>
      <View style={columnStyles.mark}>{renderTitle(t('meeting.mark'))}</View>
      <Column fill>{renderTitle(t('entry.comment'))}</Column>
    </Row>
  );
}

/** One line under `MeetingHeader`. */
export function WideMeetingRow(props: MeetingCellProps): ReactElement {
  const styles = useStyles();
  const columnStyles = useColumnStyles();
  return (
    <Row style={styles.row}>
      <NameCell {...props} />
      {listGradingPeriods(useStructure().terms).map(({ id }) => (
        <AverageButton
          key={id}
          student={props.row.student}
          periodId={id}
          isSubtle={id !== props.periodId}
          style={columnStyles.average}
        />
      ))}
      <View style={columnStyles.missing}>
        <MissingWorkCell row={props.row} />
      </View>
      <View style={columnStyles.mark}>
        <MarkCell {...props} />
      </View>
      <CommentCell {...props} />
    </Row>
  );
}

/** The same content in two lines on a narrow tablet, and in three on a phone. */
export function StackedMeetingRow(props: MeetingCellProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const columnStyles = useColumnStyles();
  const averages = listGradingPeriods(useStructure().terms).map(({ id, shortName }) => (
    <Column key={id} align="center" style={isTablet ? columnStyles.average : styles.average}>
      <Text variant="caption" color="textSecondary" style={styles.averageTitle}>
        {shortName}
      </Text>
      <AverageButton student={props.row.student} periodId={id} isSubtle={id !== props.periodId} />
    </Column>
  ));
  return (
    <Column style={[styles.row, styles.stacked]}>
      <Row gap="sm">
        <NameCell {...props} />
        {isTablet && averages}
        <MarkCell {...props} />
      </Row>
      {!isTablet && <Row wrap>{averages}</Row>}
      <Row gap="sm">
        <CommentCell {...props} />
        <MissingWorkCell row={props.row} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  header: { minHeight: MIN_TARGET_SIZE },
  stacked: { paddingTop: spacing.sm },
  name: { flex: 1, minHeight: MIN_TARGET_SIZE },
  average: { flexGrow: 1, minWidth: '25%' },
  averageTitle: { marginBottom: -6 },
}));
