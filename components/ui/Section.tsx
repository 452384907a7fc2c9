import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/tokens';

import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface SectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

/** A heading, with an optional link at its end, above its content. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row gap="md" style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" isCompact {...action} />}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TARGET_SIZE }, title: { flex: 1 } });
