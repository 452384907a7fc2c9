import type { ReactElement, ReactNode } from 'react';

import { Column } from './Stack';
import { useWindowLayout } from './theme';

/** The start column is slightly wider than the end one. */
const START_COLUMN_FLEX = 1.1;

/** Two columns on tablets, and `start` above `end` on phones. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    // One container type for both layouts, so that a rotation does not remount the children.
    <Column
      gap={isTablet ? 'xxl' : 'md'}
      style={isTablet && { flexDirection: 'row', alignItems: 'flex-start' }}
    >
      <Column gap="md" style={isTablet && { flex: START_COLUMN_FLEX }}>
        {start}
      </Column>
      <Column gap="md" fill={isTablet}>
        {end}
      </Column>
    </Column>
  );
}
