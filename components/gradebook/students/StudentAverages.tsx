import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, Row, Touchable } from '@/components/ui';
import { spacing } from '@/tokens';

import { useStructure } from '../GradebookProvider';
import { openStudent } from '../navigation';
import { StudentName } from '../table/StudentName';
import { TableCard } from '../table/TableCard';
import { AverageButton } from '../values/AverageButton';

/** The students with their averages on a phone, each opening their own page. */
export function StudentAverages({ periodId }: { periodId: string }): ReactElement {
  const { students } = useStructure();
  return (
    <TableCard>
      <FlashList
        data={students}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <Row gap="sm" style={styles.row}>
            <Touchable
              aria-label={item.displayName}
              onPress={() => openStudent(item.id, periodId)}
              style={styles.name}
            >
              <StudentName student={item} />
            </Touchable>
            <AverageButton student={item} periodId={periodId} />
          </Row>
        )}
      />
    </TableCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  name: { flex: 1, minHeight: 50 },
});
