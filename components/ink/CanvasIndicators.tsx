import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createThemedStyles, Row, Text, Touchable, useTheme } from '@/components/ui';
import { useServices } from '@/core/services';
import type { InkEditor } from '@/domains/ink/editor';
import { MIN_TARGET_SIZE, palettes, radii, shadows, spacing } from '@/tokens';

const MIN_VISIBLE_PULL_PROGRESS = 0.3;

export function PullIndicator({ editor }: { editor: InkEditor }): ReactElement | null {
  const { t } = useTranslation('ink');
  const { haptics } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useStore(
    editor.viewport.motion,
    (state) => state.pullProgress > MIN_VISIBLE_PULL_PROGRESS,
  );
  const isReady = useStore(editor.viewport.motion, (state) => state.pullProgress === 1);

  useEffect(() => {
    if (isReady) haptics.play('selection');
  }, [haptics, isReady]);

  if (!isVisible) return null;
  const color = isReady ? 'onPrimary' : 'textPrimary';
  return (
    <Row
      gap="sm"
      style={[styles.pull, isReady && styles.readyPull, { bottom: insets.bottom + spacing.xl }]}
    >
      <IconFilePlus size={20} color={colors[color]} />
      <Text variant="labelStrong" color={color}>
        {t(isReady ? 'pull.release' : 'pull.continue')}
      </Text>
    </Row>
  );
}

export function ZoomBadge({ editor }: { editor: InkEditor }): ReactElement | null {
  const { t } = useTranslation('ink');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const percent = useStore(editor.viewport.frames, ({ zoom }) => Math.round(zoom * 100));
  if (percent === 100) return null;
  return (
    <Touchable
      aria-label={t('resetZoom', { percent })}
      onPress={editor.viewport.resetZoom}
      style={[styles.zoom, { bottom: insets.bottom + spacing.lg }]}
    >
      <Text variant="mono" color="onPrimary">
        {`${percent}%`}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pull: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  readyPull: { backgroundColor: colors.primary },
  zoom: {
    position: 'absolute',
    left: spacing.lg,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    // The badge is over the paper, which is light in both color schemes.
    backgroundColor: palettes.dark.surfaceVariant,
  },
}));
