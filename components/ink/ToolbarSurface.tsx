import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Row, type StackProps } from '@/components/ui';
import { MIN_TARGET_SIZE, radii, shadows, spacing } from '@/tokens';

const PADDING = 5;

export const TOOLBAR_HEIGHT = MIN_TARGET_SIZE + 2 * (PADDING + 1);

/** The height at the top of a canvas that the toolbar and its margins cover. */
export const TOOLBAR_INSET = TOOLBAR_HEIGHT + 2 * spacing.md;

/** A row of controls that floats over the pages. */
export function ToolbarSurface({ style, ...props }: StackProps): ReactElement {
  return <Row role="toolbar" style={[useStyles().surface, style]} {...props} />;
}

export function ToolbarDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    padding: PADDING,
    borderRadius: radii.input + PADDING,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  divider: {
    width: 1,
    height: spacing.xxl,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.divider,
  },
}));
