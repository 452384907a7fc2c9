import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text, useWindowLayout } from '@/components/ui';
import { spacing } from '@/tokens';

import { splitIntoRows, useGrid } from './grid';

const DRAW_DISTANCE_DP = 250;

export interface TileSection<Item> {
  title?: string;
  items: Item[];
}

interface TileGridProps<Item> {
  sections: TileSection<Item>[];
  minTileWidth: number;
  gap: number;
  /** Returns an element with a `key`. */
  renderTile: (item: Item, width: number) => ReactElement;
}

/** A virtualized grid whose sections may have headings. It scrolls to the edges of the screen. */
export function TileGrid<Item>({
  sections,
  minTileWidth,
  gap,
  renderTile,
}: TileGridProps<Item>): ReactElement {
  const { screenInset } = useWindowLayout();
  const { columnCount, cellWidth, isMeasured, onLayout } = useGrid(minTileWidth, gap);
  // Rows below the screen wait for the first scroll, so a long list opens as fast as one screenful.
  const [hasScrolled, setHasScrolled] = useState(false);
  const rows = sections.flatMap(({ title, items }) => [
    ...(title ? [title] : []),
    ...splitIntoRows(items, columnCount),
  ]);
  return (
    <View testID="tile-grid" onLayout={onLayout} style={styles.fill}>
      <View style={[styles.fill, { marginHorizontal: -screenInset }]}>
        {isMeasured && (
          <FlashList
            data={rows}
            drawDistance={hasScrolled ? DRAW_DISTANCE_DP : 0}
            onScroll={() => setHasScrolled(true)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            getItemType={(row) => typeof row}
            contentContainerStyle={{ paddingHorizontal: screenInset, paddingVertical: spacing.sm }}
            renderItem={({ item: row }) =>
              typeof row === 'string' ? (
                <Text role="heading" variant="section" numberOfLines={2} style={styles.heading}>
                  {row}
                </Text>
              ) : (
                <Row align="flex-start" style={[styles.row, { gap }]}>
                  {row.map((item) => renderTile(item, cellWidth))}
                </Row>
              )
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingBottom: spacing.md },
  row: { paddingBottom: spacing.xxxl },
});
