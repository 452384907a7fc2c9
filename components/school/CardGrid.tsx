import type { ReactElement } from 'react';

import { Column, Row, useWindowLayout } from '@/components/ui';

/** Deals the cards into two columns on tablets, and lists them on phones. */
export function CardGrid({ children }: { children: ReactElement[] }): ReactElement {
  const { isTablet } = useWindowLayout();
  if (!isTablet) return <Column gap="lg">{children}</Column>;
  return (
    <Row gap="xl" align="flex-start">
      {[0, 1].map((columnIndex) => (
        <Column key={columnIndex} fill gap="xl">
          {children.filter((_, index) => index % 2 === columnIndex)}
        </Column>
      ))}
    </Row>
  );
}
