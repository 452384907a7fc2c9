import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/tokens';

import { Button } from './Button';
import type { Icon } from './icon';
import type { Action } from './Section';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useTheme, useWindowLayout } from './theme';
import { getToneColors, type Tone } from './tone';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action;
}

/** An inline notice. */
export function Banner({
  message,
  title,
  tone = 'primary',
  icon,
  action,
}: BannerProps): ReactElement {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  const { isTablet } = useWindowLayout();
  const isProblem = tone === 'warning' || tone === 'error';
  const BannerIcon = icon ?? (isProblem ? IconAlertTriangle : IconInfoCircle);
  return (
    <Row
      role={isProblem ? 'alert' : undefined}
      gap="md"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <BannerIcon size={20} color={foreground} />
      <Column fill style={styles.text}>
        {!!title && <Text variant="labelStrong">{title}</Text>}
        <Text variant="secondary">{message}</Text>
        {action && !isTablet && (
          <Button variant="text" isCompact style={styles.stackedAction} {...action} />
        )}
      </Column>
      {action && isTablet && <Button variant="text" isCompact style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: radii.button },
  text: { paddingVertical: spacing.md },
  stackedAction: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginLeft: -spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  action: { maxWidth: '40%' },
});
