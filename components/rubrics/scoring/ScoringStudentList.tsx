import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Text, Touchable } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getGrade } from '@/domains/gradebook/grades';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Student } from '@/domains/gradebook/schema';
import { MIN_TARGET_SIZE, radii, spacing } from '@/tokens';

interface ScoringStudentListProps {
  activityId: string;
  students: Student[];
  currentIndex: number;
  onSelect: (student: Student) => void;
}

function StudentRow({
  activityId,
  student,
  isCurrent,
  onPress,
}: {
  activityId: string;
  student: Student;
  isCurrent: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const grade = useGradePresenter().presentGrade(
    useLiveQuery(getGrade, { activityId, studentId: student.id }),
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Text variant="mono" color="textSecondary" style={styles.number}>
        {student.listNumber}
      </Text>
      <Text
        variant="label"
        color={isCurrent ? 'primaryText' : 'textPrimary'}
        numberOfLines={1}
        style={styles.name}
      >
        {student.displayName}
      </Text>
      <Text variant="mono" color={grade.isFailing ? 'error' : 'textPrimary'}>
        {grade.text}
      </Text>
    </Touchable>
  );
}

/** The students with their grades in the activity. It keeps the current one in view. */
export function ScoringStudentList({
  activityId,
  students,
  currentIndex,
  onSelect,
}: ScoringStudentListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Student>>(null);

  useEffect(() => {
    const list = listRef.current;
    if (!list?.getLayout(currentIndex)) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (currentIndex <= startIndex || currentIndex >= endIndex)
      void list.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
  }, [currentIndex]);

  return (
    <View style={styles.card}>
      <FlashList
        ref={listRef}
        data={students}
        keyExtractor={(student) => student.id}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <StudentRow
            activityId={activityId}
            student={item}
            isCurrent={index === currentIndex}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    width: 280,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.sm },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  currentRow: { backgroundColor: colors.primaryContainer },
  number: { minWidth: 20, textAlign: 'right' },
  name: { flex: 1 },
}));
