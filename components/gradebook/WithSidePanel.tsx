import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from '@/components/ui';
import { spacing } from '@/tokens';

import { useIsWide } from './layout';

const PANEL_WIDTH = 256;
/** Room for the cards' shadows, which the scroll view would clip. */
const SHADOW_MARGIN = spacing.md;

/** A table that fills the screen and, where it fits, a scrolling panel beside it. */
export function WithSidePanel({
  panel,
  children,
}: {
  panel: ReactNode;
  children: ReactNode;
}): ReactElement {
  const isWide = useIsWide();
  return (
    <Row fill align="stretch" gap="lg">
      {children}
      {isWide && (
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.panel}
          contentContainerStyle={styles.content}
        >
          {panel}
        </ScrollView>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    width: PANEL_WIDTH + 2 * SHADOW_MARGIN,
    margin: -SHADOW_MARGIN,
  },
  content: { flexGrow: 1, gap: spacing.md, padding: SHADOW_MARGIN },
});
