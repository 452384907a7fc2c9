import IconBookmarkFilled from '@tabler/icons-react-native/IconBookmarkFilled';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InkPageView } from '@/components/ink';
import { createThemedStyles } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import type { PageSize } from '@/domains/notebooks/paper';
import { getPage } from '@/domains/notebooks/queries';
import { accentColors, applyOpacity } from '@/tokens';

import { renderPaper } from './PagePaper';

interface PageThumbnailProps {
  pageId: string;
  size: PageSize;
  width: number;
  isHighlighted?: boolean;
}

export function getThumbnailHeight(size: PageSize, width: number): number {
  return Math.round((width * size.height) / size.width);
}

/** A decorative miniature of a page, with its bookmark ribbon. */
export const PageThumbnail = memo(function PageThumbnail({
  pageId,
  size,
  width,
  isHighlighted,
}: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  const isBookmarked = useLiveQuery(getPage, pageId)?.isBookmarked;
  const page = useMemo(() => ({ id: pageId, ...size }), [pageId, size]);
  return (
    <View aria-hidden style={[styles.frame, { width, height: getThumbnailHeight(size, width) }]}>
      <InkPageView page={page} width={width} renderBackground={renderPaper} />
      {isBookmarked && (
        <View style={styles.ribbon}>
          <IconBookmarkFilled size={20} color={accentColors.rose} />
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, styles.border, isHighlighted && styles.highlighted]} />
    </View>
  );
});

const CORNER_RADIUS = 7;

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.paper,
    pointerEvents: 'none',
  },
  ribbon: { position: 'absolute', top: -3, right: 4 },
  border: {
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: applyOpacity(colors.outline, 0.35),
  },
  highlighted: { borderWidth: 3, borderColor: colors.primary },
}));
