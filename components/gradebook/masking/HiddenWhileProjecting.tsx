import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Text, useTheme } from '@/components/ui';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import { spacing } from '@/tokens';

/** Replaces content whose shape reveals results, such as a chart, with a notice while masked. */
export function HiddenWhileProjecting({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('gradebook');
  const { colors } = useTheme();
  if (!useGradePresenter().isMasked) return <>{children}</>;
  return (
    <Column align="center" justify="center" gap="sm" style={styles.notice}>
      <IconEyeOff size={22} color={colors.textSecondary} />
      <Text variant="label" color="textSecondary" align="center">
        {t('masking.hidden')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { flexGrow: 1, padding: spacing.md } });
