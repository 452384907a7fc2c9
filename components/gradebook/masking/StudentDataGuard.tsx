import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';

import { Column, EmptyState, useTheme } from '@/components/ui';
import { useProjectionMode } from '@/core/projectionMode';

/**
 * Wraps a whole screen that shows student data. While the screen is mirrored it unmounts
 * `children`, and with them their sheets, which a cover drawn on top would not hide.
 */
export function StudentDataGuard({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['gradebook', 'common']);
  const { colors } = useTheme();
  if (useProjectionMode() !== 'mirrored') return <>{children}</>;
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon={IconEyeOff}
        accent="slate"
        title={t('masking.coveredTitle')}
        message={t('masking.coveredMessage')}
        secondaryAction={{ label: t('common:error.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Column>
  );
}
