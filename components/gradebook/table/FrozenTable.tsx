import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Column, useWindowLayout } from '@/components/ui';
import type { Student } from '@/domains/gradebook/schema';

import { getRevealOffset, useSizeScale } from '../layout';
import { StudentList } from './StudentList';
import { TableCard } from './TableCard';
import { TableHeader, type TableLayout } from './TableRow';

const ROW_HEIGHT = 46;
const TRAILING_WIDTH = 100;
const MIN_NAME_WIDTH = { tablet: 208, phone: 162 };
const MAX_COLUMN_STRETCH = 1.5;
/** The rendered columns change in steps of this size, with one step to spare on each side. */
const COLUMN_STEP = 3;

interface FrozenTableProps {
  columnCount: number;
  minColumnWidth: number;
  headerHeight?: number;
  /** Heading of a frozen last column. Without it there is no such column. */
  trailingTitle?: string;
  /** The cell to keep in view. */
  selectedStudentId?: string;
  selectedColumnIndex?: number;
  /** Scrolled into view when the table opens and whenever its width changes. */
  initialColumnIndex?: number;
  renderHeader: (columnIndex: number) => ReactNode;
  /** Returns a `TableRow`. A stable function keeps the rows from re-rendering. */
  renderRow: (student: Student, layout: TableLayout) => ReactElement;
}

function MeasuredTable({
  viewportWidth,
  columnCount,
  minColumnWidth,
  headerHeight = ROW_HEIGHT,
  trailingTitle,
  selectedStudentId,
  selectedColumnIndex = -1,
  initialColumnIndex = 0,
  renderHeader,
  renderRow,
}: FrozenTableProps & { viewportWidth: number }): ReactElement {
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

  const revealColumn = useCallback(
    (index: number, isAnimated: boolean) => {
      const x = getRevealOffset(
        scrollX.get(),
        availableWidth,
        index * columnWidth,
        (index + 1) * columnWidth,
      );
      scrollRef.current?.scrollTo({ x, animated: isAnimated });
    },
    [columnWidth, availableWidth, scrollRef, scrollX],
  );
  useEffect(() => {
    if (selectedColumnIndex !== -1) revealColumn(selectedColumnIndex, true);
  }, [selectedColumnIndex, revealColumn]);

  const contentWidthRef = useRef(0);
  function handleContentSize(width: number): void {
    if (width === 0 || width === contentWidthRef.current) return;
    contentWidthRef.current = width;
    if (selectedColumnIndex === -1) revealColumn(initialColumnIndex, false);
  }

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
      onContentSizeChange={handleContentSize}
    >
      <View style={{ width: nameWidth + columnCount * columnWidth + trailingWidth }}>
        <TableHeader
          layout={layout}
          height={Math.round(headerHeight * scale)}
          trailingTitle={trailingTitle}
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
  const [viewportWidth, setViewportWidth] = useState(0);

  function measureWidth(width: number): void {
    // A hidden screen measures 0, which would reset the scroll position.
    if (width > 0) setViewportWidth(width);
  }

  return (
    <TableCard>
      <Column
        fill
        testID="frozen-table"
        onLayout={({ nativeEvent }) => measureWidth(nativeEvent.layout.width)}
      >
        {viewportWidth > 0 && <MeasuredTable {...props} viewportWidth={viewportWidth} />}
      </Column>
    </TableCard>
  );
}
