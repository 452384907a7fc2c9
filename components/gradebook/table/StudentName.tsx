import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import type { Student } from '@/domains/gradebook/schema';
import { fontFamilies } from '@/tokens';

/** The list number and the name, filling the width of their row. */
export function StudentName({ student }: { student: Student }): ReactElement {
  return (
    <Row fill gap="xs">
      <Text variant="mono" color="textSecondary" style={styles.number}>
        {student.listNumber}
      </Text>
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {student.displayName}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 21, fontSize: 11 },
  name: { flex: 1, fontFamily: fontFamilies.semibold, fontSize: 14 },
});
