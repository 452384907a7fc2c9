import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Student } from '@/domains/gradebook/schema';

import { useStructure } from '../GradebookProvider';
import { getRevealOffset } from '../layout';

interface StudentListProps {
  rowHeight: number;
  /** Scrolls this student's row, and the next one, into view. */
  selectedStudentId?: string;
  renderItem: ListRenderItem<Student>;
}

const getStudentKey = ({ id }: Student): string => id;

/** The active students as a virtualised list of rows with a fixed height. */
export function StudentList({
  rowHeight,
  selectedStudentId,
  renderItem,
}: StudentListProps): ReactElement {
  const { students } = useStructure();
  const listRef = useRef<FlashListRef<Student>>(null);
  const offsetRef = useRef(0);
  const [height, setHeight] = useState(0);
  const selectedIndex = students.findIndex(({ id }) => id === selectedStudentId);

  useEffect(() => {
    if (selectedIndex === -1) return;
    const start = selectedIndex * rowHeight;
    const offset = getRevealOffset(offsetRef.current, height, start, start + 2 * rowHeight);
    if (offset !== offsetRef.current) listRef.current?.scrollToOffset({ offset, animated: true });
  }, [selectedIndex, rowHeight, height]);

  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={students}
        keyExtractor={getStudentKey}
        renderItem={renderItem}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y;
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
