import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  CheckMark,
  createThemedStyles,
  MenuButton,
  Row,
  Text,
  Touchable,
  useWindowLayout,
} from '@/components/ui';
import { MIN_TARGET_SIZE, radii, shadows, spacing } from '@/tokens';

import { splitIntoRows, useGrid } from '../grid';
import { getThumbnailHeight, PageThumbnail } from '../PageThumbnail';
import type { NotebookSession } from '../useNotebookSession';
import { usePageDrag } from './usePageDrag';
import type { PageMenu } from './usePageMenu';

const GAP = spacing.lg;

interface PageGridProps {
  session: NotebookSession;
  menu: PageMenu;
  currentPageId: string | undefined;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  onPressPage: (pageId: string) => void;
}

/** Every page of a notebook, reordered by holding and dragging, or by screen reader actions. */
export function PageGrid({
  session,
  menu,
  currentPageId,
  selectedIds,
  onPressPage,
}: PageGridProps): ReactElement {
  const { t } = useTranslation(['notebooks', 'common']);
  const styles = useStyles();
  const { pageIds, size, actions, isReadOnly } = session;
  const listRef = useRef<FlashListRef<string[]>>(null);
  const { columnCount, cellWidth, isMeasured, onLayout } = useGrid(
    useWindowLayout().isTablet ? 140 : 96,
    GAP,
  );
  const thumbnailHeight = getThumbnailHeight(size, cellWidth);
  const rowPitch = thumbnailHeight + MIN_TARGET_SIZE + spacing.xs;
  const rows = useMemo(() => splitIntoRows(pageIds, columnCount), [pageIds, columnCount]);
  // Releasing a pointer after a drag must not also open the page.
  const hasDraggedRef = useRef(false);
  const canReorder = !isReadOnly && !selectedIds;

  function movePage(fromIndex: number, toIndex: number): void {
    const pageId = pageIds[fromIndex];
    if (pageId && pageIds[toIndex]) actions.reorderPage(pageId, toIndex);
  }

  const { gesture, drag } = usePageDrag({
    listRef,
    metrics: { cellCount: pageIds.length, columnCount, columnPitch: cellWidth + GAP, rowPitch },
    isEnabled: canReorder,
    onStart: () => (hasDraggedRef.current = true),
    onDrop: movePage,
  });
  const draggedPageId = drag && pageIds[drag.fromIndex];

  function renderCell(pageId: string, pageIndex: number): ReactElement {
    const label = t('pageNumber', { number: pageIndex + 1 });
    const isSelected = selectedIds?.includes(pageId) ?? false;
    const isHighlighted = selectedIds ? isSelected : pageId === currentPageId;
    return (
      <View key={pageIndex % columnCount} style={{ width: cellWidth }}>
        <Touchable
          aria-label={label}
          {...(selectedIds && { role: 'checkbox', 'aria-checked': isSelected })}
          accessibilityActions={
            canReorder
              ? [
                  { name: 'moveEarlier', label: t('page.moveEarlier') },
                  { name: 'moveLater', label: t('page.moveLater') },
                ]
              : []
          }
          onAccessibilityAction={({ nativeEvent }) =>
            movePage(pageIndex, pageIndex + (nativeEvent.actionName === 'moveLater' ? 1 : -1))
          }
          onPressIn={() => (hasDraggedRef.current = false)}
          onPress={() => hasDraggedRef.current || onPressPage(pageId)}
          style={pageId === draggedPageId && styles.dragSource}
        >
          <PageThumbnail
            pageId={pageId}
            size={size}
            width={cellWidth}
            isHighlighted={isHighlighted}
          />
          <Row justify="space-between" style={styles.caption}>
            <Text variant="labelStrong" color={isHighlighted ? 'primaryText' : 'textSecondary'}>
              {pageIndex + 1}
            </Text>
            {selectedIds && <CheckMark isChecked={isSelected} />}
          </Row>
        </Touchable>
        {canReorder && (
          <MenuButton
            label={t('common:action.moreFor', { name: label })}
            title={label}
            items={menu.getPageItems(pageId)}
            style={styles.menu}
          />
        )}
        {drag?.toIndex === pageIndex && pageIndex !== drag.fromIndex && (
          <View
            style={[
              styles.dropMarker,
              { height: thumbnailHeight },
              pageIndex < drag.fromIndex ? styles.before : styles.after,
            ]}
          />
        )}
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.fill}>
        {/* `initialScrollIndex` depends on the measured number of columns. */}
        {isMeasured && (
          <FlashList
            ref={listRef}
            data={rows}
            scrollEnabled={!drag}
            maintainVisibleContentPosition={{ disabled: true }}
            initialScrollIndex={Math.floor(
              Math.max(0, pageIds.indexOf(currentPageId ?? '')) / columnCount,
            )}
            style={styles.list}
            renderItem={({ item: row, index: rowIndex }) => (
              <Row align="flex-start" style={[styles.row, { height: rowPitch }]}>
                {row.map((pageId, columnIndex) =>
                  renderCell(pageId, rowIndex * columnCount + columnIndex),
                )}
              </Row>
            )}
          />
        )}
        {draggedPageId && (
          <View
            testID="dragged-page"
            style={[
              styles.ghost,
              { left: drag.x - cellWidth / 2, top: drag.y - thumbnailHeight / 2 },
            ]}
          >
            <PageThumbnail pageId={draggedPageId} size={size} width={cellWidth} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  // The negative margin leaves room for the drop marker beside the outer columns.
  list: { marginHorizontal: -GAP },
  row: { gap: GAP, paddingHorizontal: GAP },
  caption: { height: MIN_TARGET_SIZE, paddingHorizontal: spacing.xs },
  menu: { position: 'absolute', right: -spacing.sm, bottom: 0 },
  dragSource: { opacity: 0.3 },
  dropMarker: {
    position: 'absolute',
    width: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  before: { left: -GAP / 2 - 2 },
  after: { right: -GAP / 2 - 2 },
  ghost: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: radii.small,
    boxShadow: shadows.floating,
    transform: [{ scale: 0.8 }, { rotate: '3deg' }],
  },
}));
