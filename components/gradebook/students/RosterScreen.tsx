import { FlashList } from '@shopify/flash-list';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSortAscendingLetters from '@tabler/icons-react-native/IconSortAscendingLetters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Divider,
  IconButton,
  ListRow,
  MenuButton,
  runAction,
  Screen,
  showToast,
  Text,
} from '@/components/ui';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import type { Student } from '@/domains/gradebook/schema';
import { renumberStudents, setListNumbers } from '@/domains/gradebook/students';
import { spacing } from '@/tokens';

import { GradebookProvider, useIsReadOnly, useStructure } from '../GradebookProvider';
import { openStudent } from '../navigation';
import { TableCard } from '../table/TableCard';
import { AddStudentsSheet } from './AddStudentsSheet';
import { NoStudentsState } from './NoStudentsState';
import { useStudentMenu } from './useStudentMenu';

function RosterRow({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation(['gradebook', 'common']);
  const isReadOnly = useIsReadOnly();
  const { items, sheet } = useStudentMenu(student);
  const name = student.displayName;
  return (
    <>
      <ListRow
        leading={
          <Text variant="mono" color="textSecondary" style={styles.number}>
            {student.listNumber}
          </Text>
        }
        title={name}
        titleColor={student.isWithdrawn ? 'textSecondary' : 'textPrimary'}
        trailing={student.isWithdrawn ? <Badge label={t('students.withdrawn')} /> : undefined}
        control={
          !isReadOnly && (
            <MenuButton label={t('common:action.moreFor', { name })} title={name} items={items} />
          )
        }
        onPress={() => openStudent(student.id)}
      />
      {sheet}
    </>
  );
}

function Roster(): ReactElement {
  const { t } = useTranslation('gradebook');
  const database = useDatabase();
  const { group, students, withdrawnStudents } = useStructure();
  const isReadOnly = useIsReadOnly();
  const [isAdding, setIsAdding] = useState(false);
  const allStudents = [...students, ...withdrawnStudents];

  function renumberList(): void {
    const previousPositions = renumberStudents(database, group.id);
    showToast({
      message: t('students.renumbered'),
      onUndo: () => setListNumbers(database, previousPositions),
    });
  }

  const canEdit = !isReadOnly && allStudents.length > 0;
  return (
    <>
      <Screen
        title={t('students.title')}
        context={joinDetails(group.name, t('students.count', { count: students.length }))}
        hasBackButton
        isNarrow
        isScrollable={false}
        actions={
          canEdit && (
            <IconButton
              variant="primary"
              icon={IconPlus}
              label={t('students.add')}
              onPress={() => setIsAdding(true)}
            />
          )
        }
        footer={
          canEdit && (
            <Button
              fill
              variant="secondary"
              isCompact
              icon={IconSortAscendingLetters}
              label={t('students.renumber')}
              onPress={() => runAction(renumberList)}
            />
          )
        }
      >
        {allStudents.length === 0 ? (
          <NoStudentsState />
        ) : (
          <TableCard>
            <FlashList
              data={allStudents}
              keyExtractor={({ id }) => id}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              ItemSeparatorComponent={Divider}
              renderItem={({ item }) => <RosterRow student={item} />}
            />
          </TableCard>
        )}
      </Screen>
      {isAdding && <AddStudentsSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

export function RosterScreen({ groupId }: { groupId: string }): ReactElement {
  return (
    <GradebookProvider groupId={groupId}>
      <Roster />
    </GradebookProvider>
  );
}

const styles = StyleSheet.create({ number: { minWidth: spacing.xxl } });
