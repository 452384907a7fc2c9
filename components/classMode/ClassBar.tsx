import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PictureToggles } from '@/components/projection/ProjectButton';
import {
  useAreControlsHidden,
  useIsProjectingOnDisplay,
  useProjectionStatus,
} from '@/components/projection/useProjection';
import {
  Column,
  createThemedStyles,
  getToneColors,
  Row,
  Text,
  Touchable,
  useTheme,
  useWindowLayout,
} from '@/components/ui';
import { useAudienceStore } from '@/domains/projection/audienceStore';
import { MIN_TARGET_SIZE, spacing } from '@/tokens';

import { useRunningClass } from './useRunningClass';

interface ClassBarProps {
  /** False when Back already returns to the class. */
  hasReturnButton?: boolean;
  /** Keeps the content clear of what overlaps the bar's lower edge. */
  paddingBottom: number;
}

/** The way back to the running class, and Blank and Freeze where no header has them. */
export function ClassBar({
  hasReturnButton = true,
  paddingBottom,
}: ClassBarProps): ReactElement | null {
  const { t } = useTranslation(['classMode', 'projection']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet } = useWindowLayout();
  const runningClass = useRunningClass();
  const hasProjectButton = useAudienceStore((state) => state.offeredContent !== null);
  const hasToggles = useIsProjectingOnDisplay() && !(isTablet && hasProjectButton);
  const status = useProjectionStatus();
  const lessonId = hasReturnButton && runningClass?.lesson?.id;

  if (useAreControlsHidden() || (!lessonId && !hasToggles)) return null;
  return (
    <View style={styles.bar}>
      <Row style={[styles.content, { paddingBottom }]}>
        {lessonId ? (
          <Touchable
            onPress={() => router.navigate(`/class/${lessonId}`)}
            style={styles.returnButton}
          >
            <IconPlayerPlayFilled size={16} color={colors.success} />
            <Text variant="labelStrong" style={styles.label}>
              {t('returnToClass', { groupName: runningClass?.group.name })}
            </Text>
          </Touchable>
        ) : (
          <Text variant="labelStrong" style={styles.status}>
            {t(`projection:status.${status}`)}
          </Text>
        )}
        {hasToggles && <PictureToggles />}
      </Row>
    </View>
  );
}

interface ClassBarLayoutProps {
  routeName: string;
  children: ReactNode;
}

const CLASS_ROUTE_NAME = 'class/[lessonId]';

/** `(main)` places the bar itself, above its tab bar. */
const ROUTE_NAMES_WITHOUT_BAR = ['(main)', 'onboarding', CLASS_ROUTE_NAME];

/** Adds the bar under a screen of the root stack. */
export function ClassBarLayout({ routeName, children }: ClassBarLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveClass = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === CLASS_ROUTE_NAME),
  );
  if (ROUTE_NAMES_WITHOUT_BAR.includes(routeName)) return children;
  return (
    <Column fill>
      {/* Its own provider, so that the screen adds no inset where it meets the bar. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      <ClassBar hasReturnButton={!isAboveClass} paddingBottom={insets.bottom} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  content: {
    paddingHorizontal: spacing.sm,
    backgroundColor: getToneColors(colors, 'success').background,
  },
  returnButton: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  label: { flexShrink: 1 },
  status: { flex: 1, paddingLeft: spacing.md },
}));
