import { FlashList, type FlashListRef } from '@shopify/flash-list';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TeacherControls } from '@/components/projection/TeacherControls';
import { createThemedStyles, Divider, Text, Touchable, useTheme } from '@/components/ui';
import { spacing } from '@/tokens';

import { PageThumbnail } from '../PageThumbnail';
import type { NotebookSession } from '../useNotebookSession';

const STRIP_WIDTH = 132;
const THUMBNAIL_WIDTH = 94;

interface ThumbnailStripProps {
  session: NotebookSession;
  pageIndex: number;
  onShowPage: (pageId: string) => void;
  onOpenOverview: () => void;
}

/** The pages beside the canvas. It keeps the current page in view. */
export function ThumbnailStrip({
  session,
  pageIndex,
  onShowPage,
  onOpenOverview,
}: ThumbnailStripProps): ReactElement {
  const { t } = useTranslation('notebooks');
  const styles = useStyles();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<string>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!isLoaded || !list || pageIndex < 0) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (pageIndex > startIndex && pageIndex < endIndex) return;
    void list.scrollToIndex({ index: pageIndex, viewPosition: 0.5 });
  }, [isLoaded, pageIndex]);

  return (
    <TeacherControls style={styles.strip}>
      <FlashList
        ref={listRef}
        data={session.pageIds}
        keyExtractor={(pageId) => pageId}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item: pageId, index }) => (
          <Touchable
            aria-label={t('pageNumber', { number: index + 1 })}
            onPress={() => onShowPage(pageId)}
            style={[styles.item, index === 0 && styles.firstItem]}
          >
            <PageThumbnail
              pageId={pageId}
              size={session.size}
              width={THUMBNAIL_WIDTH}
              isHighlighted={index === pageIndex}
            />
            <Text variant="caption" color={index === pageIndex ? 'primaryText' : 'textSecondary'}>
              {index + 1}
            </Text>
          </Touchable>
        )}
      />
      <Divider />
      <Touchable onPress={onOpenOverview} style={styles.overview}>
        <IconLayoutGrid size={20} color={colors.primaryText} />
        <Text variant="caption" color="primaryText" align="center">
          {t('page.overview')}
        </Text>
      </Touchable>
    </TeacherControls>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { width: STRIP_WIDTH, borderRightWidth: 1, borderColor: colors.divider },
  item: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  firstItem: { paddingTop: spacing.lg },
  overview: { alignItems: 'center', gap: 2, padding: spacing.sm },
}));
