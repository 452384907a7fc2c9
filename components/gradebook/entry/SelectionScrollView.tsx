import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewInstance } from 'react-native';

import { useWindowLayout } from '@/components/ui';
import { spacing } from '@/tokens';

import { getRevealOffset } from '../layout';
import { useEntryState } from './EntryProvider';

interface SelectionScrollViewProps {
  /** The row of the selected cell, at any depth in `children`. */
  selectedRowRef: RefObject<ViewInstance | null>;
  children: ReactNode;
}

/** A screen's scrolling content, which keeps the selected row clear of the docked keypad. */
export function SelectionScrollView({
  selectedRowRef,
  children,
}: SelectionScrollViewProps): ReactElement {
  const { screenInset } = useWindowLayout();
  const cell = useEntryState((state) => state.cell);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!cell || !contentRef.current) return;
    selectedRowRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = getRevealOffset(offsetRef.current, viewportHeight, top, top + height + spacing.lg);
      scrollRef.current?.scrollTo({ y, animated: true });
    });
  }, [cell, viewportHeight, selectedRowRef]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      // It spans the screen's inset, which leaves room for the cards' shadows.
      style={{ marginHorizontal: -screenInset }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingHorizontal: screenInset }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingBottom: 40 } });
