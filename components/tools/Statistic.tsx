import type { ReactElement } from 'react';

import { Column, Text } from '@/components/ui';

/** A figure above its label. It shares the width of its row. */
export function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column fill align="center">
      <Text variant="monoStrong" style={{ fontSize: 20, lineHeight: 28 }}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}
