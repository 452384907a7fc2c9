import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, type ViewInstance, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '@/tokens';

import { Appear } from './Appear';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { createThemedStyles, useWindowLayout } from './theme';
import { useWindowInsets } from './windowInsets';

export interface PopoverProps {
  /** Heading of the sheet on phones, and accessible name on tablets. */
  title: string;
  anchorRef: RefObject<ViewInstance | null>;
  onClose: () => void;
  width?: number;
  children: ReactNode;
}

/** Options beside their button on tablets, and in a bottom sheet on phones. */
export function Popover(props: PopoverProps): ReactElement {
  if (useWindowLayout().isTablet) return <AnchoredPopover {...props} />;
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      {props.children}
    </Sheet>
  );
}

const WINDOW_MARGIN = spacing.md;

function AnchoredPopover({
  title,
  anchorRef,
  onClose,
  width = 320,
  children,
}: PopoverProps): ReactElement {
  const styles = useStyles();
  const window = useWindowLayout();
  const insets = useWindowInsets();
  const [position, setPosition] = useState<ViewStyle>({ left: -width });

  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, anchorWidth, anchorHeight) => {
      const centeredLeft = x + (anchorWidth - width) / 2;
      const left = Math.max(
        WINDOW_MARGIN,
        Math.min(centeredLeft, window.width - width - WINDOW_MARGIN),
      );
      const top = y + anchorHeight + spacing.xs;
      const spaceBelow = window.height - top - insets.bottom - WINDOW_MARGIN;
      const spaceAbove = y - insets.top - WINDOW_MARGIN;
      const bottom = window.height - y + spacing.xs;
      setPosition(
        spaceBelow >= spaceAbove
          ? { left, top, maxHeight: spaceBelow }
          : { left, bottom, maxHeight: spaceAbove },
      );
    });
  }, [anchorRef, width, window.width, window.height, insets.top, insets.bottom]);

  return (
    <Overlay label={title} onClose={onClose} hasScrim={false}>
      <Appear offsetY={-6} style={[styles.popover, { width }, position]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Appear>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  popover: {
    position: 'absolute',
    borderRadius: radii.card - spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.lg, padding: spacing.lg },
}));
