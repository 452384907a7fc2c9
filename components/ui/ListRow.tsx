import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { spacing, type Palette } from '@/tokens';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: keyof Palette;
  leading?: ReactNode;
  /** Non-interactive content after the text. It replaces the chevron of a tappable row. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside its tappable area. */
  control?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  control,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Row>
      <Container
        style={[styles.content, !!control && styles.beforeControl]}
        {...(onPress && { onPress })}
      >
        {leading}
        <Column fill>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" color="textSecondary" numberOfLines={4}>
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing ??
          (onPress && !control && <IconChevronRight size={18} color={colors.textSecondary} />)}
      </Container>
      {!!control && <View style={styles.control}>{control}</View>}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const control = (
    <Switch
      accessible
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={colors.onPrimary}
      style={styles.switch}
    />
  );
  return <ListRow {...rowProps} control={control} />;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  beforeControl: { paddingRight: spacing.xs },
  control: { paddingRight: spacing.sm },
  switch: { marginHorizontal: spacing.sm },
});
