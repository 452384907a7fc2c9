import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconFileUnknown from '@tabler/icons-react-native/IconFileUnknown';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, type AccentName } from '@/tokens';

import { Button } from './Button';
import type { Icon } from './icon';
import { IconIllustration } from './Illustration';
import type { Action } from './Section';
import { Column } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Drawn in the standard illustration. Pass either `icon` or `illustration`. */
  icon?: Icon;
  accent?: AccentName;
  illustration?: ReactNode;
  action?: Action;
  secondaryAction?: Action;
}

/** Centers itself in the remaining space of its parent. */
export function EmptyState({
  title,
  message,
  icon,
  accent,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="xl" style={styles.container}>
      {icon ? <IconIllustration icon={icon} accent={accent} /> : illustration}
      <Column gap="sm" style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="sm" style={styles.content}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

export function ErrorState(props: EmptyStateProps): ReactElement {
  return <EmptyState icon={IconAlertTriangle} accent="amber" {...props} />;
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = message ?? t('loading');
  return (
    <Column align="center" justify="center" gap="md" style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primaryText} />
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

/** The whole screen of a route whose record is deleted or unknown. */
export function MissingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon={IconFileUnknown}
        accent="slate"
        title={t('error.missingTitle')}
        message={t('error.missingMessage')}
        action={{ label: t('error.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxxl, paddingHorizontal: spacing.lg },
  content: { width: '100%', maxWidth: 360 },
});
