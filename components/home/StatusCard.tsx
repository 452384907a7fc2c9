import type { ReactElement, ReactNode } from 'react';

import { Column, IconTile, ListCard, Row, Text, type Icon } from '@/components/ui';
import { spacing, type AccentName } from '@/tokens';

export interface Status {
  icon: Icon;
  accent: AccentName;
  title: string;
  message: string;
}

/** The card at the top of Home when there is no class to start. `children` are its list rows. */
export function StatusCard({
  icon,
  accent,
  title,
  message,
  children,
}: Status & { children: ReactNode }): ReactElement {
  return (
    <ListCard>
      <Row gap="lg" style={{ padding: spacing.lg, paddingVertical: spacing.xl }}>
        <IconTile icon={icon} accent={accent} size={56} isFilled />
        <Column fill>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
      {children}
    </ListCard>
  );
}
