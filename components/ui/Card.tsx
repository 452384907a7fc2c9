import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, shadows, spacing } from '@/tokens';

import { Column, type StackProps } from './Stack';
import { createThemedStyles } from './theme';

/** A padded surface. */
export function Card({ style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.card, styles.padded, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.divider },
}));
