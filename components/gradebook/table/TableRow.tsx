import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, Text, Touchable } from '@/components/ui';
import type { Student } from '@/domains/gradebook/schema';
import { spacing } from '@/tokens';

import { StudentName } from './StudentName';

export interface TableLayout {
  nameWidth: number;
  columnWidth: number;
  trailingWidth: number;
  viewportWidth: number;
  rowHeight: number;
  /** The rendered columns: the visible ones and their neighbours. */
  columnIndexes: number[];
  /** Cancels the horizontal scroll, which keeps a cell in place. */
  frozenStyle: AnimatedStyle<ViewStyle>;
}

interface LineProps {
  layout: TableLayout;
  height: number;
  isSelected?: boolean;
  leading: ReactNode;
  trailing: ReactNode;
  renderCell: (columnIndex: number) => ReactNode;
}

function Line({
  layout,
  height,
  isSelected,
  leading,
  trailing,
  renderCell,
}: LineProps): ReactElement {
  const styles = useStyles();
  const { nameWidth, columnWidth, trailingWidth, viewportWidth, frozenStyle } = layout;
  const fillStyle = isSelected ? styles.selectedFill : styles.fill;
  return (
    <View style={[styles.line, fillStyle, { height }]}>
      <Animated.View
        style={[styles.cell, styles.frozen, fillStyle, { width: nameWidth }, frozenStyle]}
      >
        {leading}
      </Animated.View>
      {layout.columnIndexes.map((index) => (
        <View
          key={index}
          style={[styles.cell, { left: nameWidth + index * columnWidth, width: columnWidth }]}
        >
          {renderCell(index)}
        </View>
      ))}
      {trailingWidth > 0 && (
        <Animated.View
          style={[
            styles.cell,
            styles.frozen,
            styles.trailing,
            fillStyle,
            { left: viewportWidth - trailingWidth - 1, width: trailingWidth + 1 },
            frozenStyle,
          ]}
        >
          {trailing}
        </Animated.View>
      )}
    </View>
  );
}

interface TableRowProps extends Pick<LineProps, 'layout' | 'isSelected' | 'renderCell'> {
  student: Student;
  onPressName: () => void;
  trailing?: ReactNode;
}

export function TableRow({
  student,
  onPressName,
  trailing,
  ...props
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const name = (
    <Touchable aria-label={student.displayName} onPress={onPressName} style={styles.name}>
      <StudentName student={student} />
    </Touchable>
  );
  return <Line {...props} height={props.layout.rowHeight} leading={name} trailing={trailing} />;
}

interface TableHeaderProps extends Pick<LineProps, 'layout' | 'height' | 'renderCell'> {
  trailingTitle?: string;
}

export function TableHeader({ trailingTitle, ...props }: TableHeaderProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const styles = useStyles();
  return (
    <Line
      {...props}
      leading={
        <View style={styles.name}>
          <Text variant="overline" color="textSecondary">
            {t('grid.student')}
          </Text>
        </View>
      }
      trailing={
        <Text variant="overline" color="textSecondary" align="center">
          {trailingTitle}
        </Text>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { borderBottomWidth: 1, borderColor: colors.divider },
  fill: { backgroundColor: colors.surface },
  selectedFill: { backgroundColor: colors.primaryContainer },
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  frozen: { zIndex: 1 },
  trailing: { borderRightWidth: 0, borderLeftWidth: 1 },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
}));
