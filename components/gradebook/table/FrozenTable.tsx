import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, Text, Touchable, useWindowLayout } from '@/components/ui';
import type { Student } from '@/domains/gradebook/schema';
import { spacing } from '@/tokens';

import { getRevealOffset, useSizeScale } from '../layout';
import { StudentList } from './StudentList';
import { StudentName } from './StudentName';
import { TableCard } from './TableCard';

const ROW_HEIGHT = 46;
const HEADER_HEIGHT = 72;
const TRAILING_WIDTH = 100;
const MIN_NAME_WIDTH = { tablet: 208, phone: 148 };
const MAX_COLUMN_STRETCH = 1.5;
/** The rendered columns change in steps of this size, with one step to spare on each side. */
const COLUMN_STEP = 3;

export interface TableLayout {
  nameWidth: number;
  columnWidth: number;
  trailingWidth: number;
  viewportWidth: number;
  rowHeight: number;
  /** The rendered columns: the visible ones and their neighbours. */
  columnIndexes: number[];
  /** Cancels the horizontal scroll, which keeps a cell in place. */
  frozenStyle: AnimatedStyle<ViewStyle>;
}

interface LineProps {
  layout: TableLayout;
  height: number;
  isSelected?: boolean;
  leading: ReactNode;
  trailing: ReactNode;
  renderCell: (columnIndex: number) => ReactNode;
}

function Line({
  layout,
  height,
  isSelected,
  leading,
  trailing,
  renderCell,
}: LineProps): ReactElement {
  const styles = useStyles();
  const { nameWidth, columnWidth, trailingWidth, viewportWidth, frozenStyle } = layout;
  const fillStyle = isSelected ? styles.selectedFill : styles.fill;
  return (
    <View style={[styles.line, fillStyle, { height }]}>
      <Animated.View
        style={[styles.cell, styles.frozen, fillStyle, { width: nameWidth }, frozenStyle]}
      >
        {leading}
      </Animated.View>
      {layout.columnIndexes.map((index) => (
        <View
          key={index}
          style={[styles.cell, { left: nameWidth + index * columnWidth, width: columnWidth }]}
        >
          {renderCell(index)}
        </View>
      ))}
      {trailingWidth > 0 && (
        <Animated.View
          style={[
            styles.cell,
            styles.frozen,
            styles.trailing,
            fillStyle,
            { left: viewportWidth - trailingWidth - 1, width: trailingWidth + 1 },
            frozenStyle,
          ]}
        >
          {trailing}
        </Animated.View>
      )}
    </View>
  );
}

interface TableRowProps extends Pick<LineProps, 'layout' | 'isSelected' | 'renderCell'> {
  student: Student;
  onPressName: () => void;
  trailing?: ReactNode;
}

export function TableRow({
  student,
  onPressName,
  trailing,
  ...props
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const name = (
    <Touchable aria-label={student.displayName} onPress={onPressName} style={styles.name}>
      <StudentName student={student} />
    </Touchable>
  );
  return <Line {...props} height={props.layout.rowHeight} leading={name} trailing={trailing} />;
}

interface FrozenTableProps {
  columnCount: number;
  minColumnWidth: number;
  /** Heading of a frozen last column. Without it there is no such column. */
  trailingTitle?: string;
  /** The cell to keep in view. */
  selectedStudentId?: string;
  selectedColumnIndex?: number;
  renderHeader: (columnIndex: number) => ReactNode;
  /** Returns a `TableRow`. A stable function keeps the rows from re-rendering. */
  renderRow: (student: Student, layout: TableLayout) => ReactElement;
}

function MeasuredTable({
  viewportWidth,
  columnCount,
  minColumnWidth,
  trailingTitle,
  selectedStudentId,
  selectedColumnIndex = -1,
  renderHeader,
  renderRow,
}: FrozenTableProps & { viewportWidth: number }): ReactElement {
  const { t } = useTranslation('gradebook');
  const styles = useStyles();
  const scale = useSizeScale();
  const minNameWidth = MIN_NAME_WIDTH[useWindowLayout().isTablet ? 'tablet' : 'phone'];
  const trailingWidth = trailingTitle ? Math.round(TRAILING_WIDTH * scale) : 0;
  const availableWidth = viewportWidth - minNameWidth - trailingWidth;
  const stretch = Math.min(
    MAX_COLUMN_STRETCH,
    Math.max(1, availableWidth / (columnCount * minColumnWidth * scale)),
  );
  const columnWidth = Math.floor(minColumnWidth * scale * stretch);
  const nameWidth = minNameWidth + Math.max(0, availableWidth - columnCount * columnWidth);

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  const [stepIndex, setStepIndex] = useState(0);
  const stepWidth = columnWidth * COLUMN_STEP;
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const nextStepIndex = Math.floor(contentOffset.x / stepWidth);
    if (nextStepIndex !== Math.floor(scrollX.get() / stepWidth))
      scheduleOnRN(setStepIndex, nextStepIndex);
    scrollX.set(contentOffset.x);
  });
  const frozenStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  useEffect(() => {
    if (selectedColumnIndex === -1) return;
    const start = selectedColumnIndex * columnWidth;
    scrollRef.current?.scrollTo({
      x: getRevealOffset(scrollX.get(), availableWidth, start, start + columnWidth),
    });
  }, [selectedColumnIndex, columnWidth, availableWidth, scrollRef, scrollX]);

  const layout = useMemo(() => {
    const startIndex = Math.max(0, (stepIndex - 1) * COLUMN_STEP);
    const endIndex = Math.min(
      columnCount,
      (stepIndex + 2) * COLUMN_STEP + Math.ceil(availableWidth / columnWidth),
    );
    const columnIndexes = Array.from(
      { length: endIndex - startIndex },
      (_, index) => startIndex + index,
    );
    return {
      nameWidth,
      columnWidth,
      trailingWidth,
      viewportWidth,
      rowHeight: Math.round(ROW_HEIGHT * scale),
      columnIndexes,
      frozenStyle,
    };
  }, [
    stepIndex,
    columnCount,
    availableWidth,
    nameWidth,
    columnWidth,
    trailingWidth,
    viewportWidth,
    scale,
    frozenStyle,
  ]);
  const renderItem = useCallback(
    ({ item }: { item: Student }) => renderRow(item, layout),
    [renderRow, layout],
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={1}
      onScroll={handleScroll}
    >
      <View style={{ width: nameWidth + columnCount * columnWidth + trailingWidth }}>
        <Line
          layout={layout}
          height={Math.round(HEADER_HEIGHT * scale)}
          leading={
            <View style={styles.name}>
              <Text variant="overline" color="textSecondary">
                {t('grid.student')}
              </Text>
            </View>
          }
          trailing={
            <Text variant="overline" color="textSecondary" align="center">
              {trailingTitle}
            </Text>
          }
          renderCell={renderHeader}
        />
        <StudentList
          rowHeight={layout.rowHeight}
          selectedStudentId={selectedStudentId}
          renderItem={renderItem}
        />
      </View>
    </Animated.ScrollView>
  );
}

/** Students by columns, virtualised on both axes, with the names, the header and the last column frozen. */
export function FrozenTable(props: FrozenTableProps): ReactElement {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(0);

  function measureWidth(width: number): void {
    // A hidden screen measures 0, which would reset the scroll position.
    if (width > 0) setViewportWidth(width);
  }

  return (
    <TableCard>
      <View
        testID="frozen-table"
        style={styles.viewport}
        onLayout={({ nativeEvent }) => measureWidth(nativeEvent.layout.width)}
      >
        {viewportWidth > 0 && <MeasuredTable {...props} viewportWidth={viewportWidth} />}
      </View>
    </TableCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1 },
  line: { borderBottomWidth: 1, borderColor: colors.divider },
  fill: { backgroundColor: colors.surface },
  selectedFill: { backgroundColor: colors.primaryContainer },
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  frozen: { zIndex: 1 },
  trailing: { borderRightWidth: 0, borderLeftWidth: 1 },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
}));
