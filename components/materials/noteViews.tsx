import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

import { useAreControlsHidden } from '@/components/projection/useProjection';
import { createThemedStyles, Text, useWindowLayout } from '@/components/ui';
import type { Size } from '@/domains/ink/geometry';
import type { Material } from '@/domains/units/schema';
import { radii, spacing } from '@/tokens';

import { MarkdownText } from './MarkdownText';
import { SizedView } from './SizedView';
import { getScrollFraction, useViewState, useViewStatePublisher } from './viewStateStore';

/** Gives lines of about 65 characters, legible from the back of a classroom. */
const PROJECTED_FONT_SIZE_PER_WIDTH = 1 / 40;

export function NotePane({ material }: { material: Material }): ReactElement {
  const styles = useStyles();
  const { isTablet, width } = useWindowLayout();
  const isProjected = useAreControlsHidden();
  const fontSize = Math.max(
    isTablet ? 19 : 16,
    isProjected ? width * PROJECTED_FONT_SIZE_PER_WIDTH : 0,
  );
  const publishViewState = useViewStatePublisher(material.id);
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.pane}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        publishViewState({ scrollFraction: getScrollFraction(nativeEvent) })
      }
    >
      <View
        style={[styles.sheet, isTablet && styles.tabletSheet, isProjected && styles.fullWidthSheet]}
      >
        <MarkdownText text={material.body ?? ''} fontSize={fontSize} />
      </View>
    </ScrollView>
  );
}

function ProjectedNote({ material, size }: { material: Material; size: Size }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const { scrollFraction = 0 } = useViewState(material.id);
  const fontSize = size.width * PROJECTED_FONT_SIZE_PER_WIDTH;
  const offsetY = scrollFraction * Math.max(0, contentHeight - size.height);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
  }, [offsetY]);

  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.projected, { width: size.width }]}
      contentContainerStyle={{ paddingHorizontal: fontSize * 3, paddingVertical: fontSize * 1.5 }}
    >
      <Text
        variant="overline"
        color="primaryText"
        style={{ fontSize: fontSize * 0.7, lineHeight: fontSize }}
      >
        {material.title}
      </Text>
      <MarkdownText text={material.body ?? ''} fontSize={fontSize} />
    </ScrollView>
  );
}

export function NotePageView({ material }: { material: Material }): ReactElement {
  return <SizedView>{(size) => <ProjectedNote material={material} size={size} />}</SizedView>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flexGrow: 1, alignItems: 'center', padding: spacing.lg },
  sheet: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 820,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabletSheet: { paddingHorizontal: 56, paddingVertical: 36 },
  fullWidthSheet: { maxWidth: '100%' },
  projected: { backgroundColor: colors.surface },
}));
