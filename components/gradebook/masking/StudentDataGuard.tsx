import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MirroringSwitchRow } from '@/components/projection/MirroringSwitchRow';
import { Column, EmptyState, hideToast, ListCard, useTheme } from '@/components/ui';
import { useDisplayStore, useProjectionMode } from '@/core/projectionMode';
import { useSecureScreen } from '@/core/useSecureScreen';
import { spacing } from '@/tokens';

function MirroringCover(): ReactElement {
  const { t } = useTranslation(['gradebook', 'common']);
  const { colors } = useTheme();
  const isMirroringForced = useDisplayStore((state) => state.isMirroringForced);
  // A toast outlives its screen, and can name a student.
  useEffect(() => hideToast(), []);
  return (
    <Column fill justify="center" style={{ backgroundColor: colors.background }}>
      <View>
        <EmptyState
          icon={IconEyeOff}
          accent="slate"
          title={t('masking.coveredTitle')}
          message={t('masking.coveredMessage')}
          secondaryAction={{
            label: t('common:error.goHome'),
            onPress: () => router.dismissTo('/'),
          }}
        />
      </View>
      {isMirroringForced && (
        <View style={styles.switch}>
          <ListCard>
            <MirroringSwitchRow />
          </ListCard>
        </View>
      )}
    </Column>
  );
}

/**
 * Wraps a whole screen that shows student data. While the screen is mirrored it unmounts
 * `children`, and with them their sheets, which a cover drawn on top would not hide.
 */
export function StudentDataGuard({ children }: { children: ReactNode }): ReactElement {
  useSecureScreen(useIsFocused());
  return useProjectionMode() === 'mirrored' ? <MirroringCover /> : <>{children}</>;
}

const styles = StyleSheet.create({
  switch: { width: '100%', maxWidth: 460, alignSelf: 'center', paddingHorizontal: spacing.xl },
});
