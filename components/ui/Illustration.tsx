import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, shadows, spacing, type AccentName } from '@/tokens';

import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { NotebookCover } from './NotebookCover';
import { useTheme } from './theme';

/** Three fanned notebooks. */
export function CoversIllustration({ title }: { title?: string }): ReactElement {
  return (
    <View aria-hidden style={styles.covers}>
      <View style={[styles.layer, styles.leftCover]}>
        <NotebookCover color="green" width={96} />
      </View>
      <View style={[styles.layer, styles.rightCover]}>
        <NotebookCover color="amber" width={96} />
      </View>
      <NotebookCover color="blue" width={112} title={title} />
    </View>
  );
}

/** A ruled card with an icon, over two tinted sheets. */
export function IconIllustration({
  icon,
  accent = 'blue',
}: {
  icon: Icon;
  accent?: AccentName;
}): ReactElement {
  const { accents, colors } = useTheme();
  const tint = { backgroundColor: applyOpacity(accents[accent], 0.18) };
  const line = { backgroundColor: colors.divider };
  return (
    <View aria-hidden style={styles.sheets}>
      <View style={[styles.layer, styles.sheet, styles.leftSheet, tint]} />
      <View style={[styles.layer, styles.sheet, styles.rightSheet, tint]} />
      <View
        style={[
          styles.sheet,
          styles.frontSheet,
          { backgroundColor: colors.surface, borderColor: colors.divider },
        ]}
      >
        <IconTile icon={icon} accent={accent} size={46} isFilled />
        <View style={[styles.line, line, { width: 56 }]} />
        <View style={[styles.line, line, { width: 38 }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  covers: { width: 230, height: 164, alignItems: 'center', justifyContent: 'center' },
  leftCover: { transform: [{ translateX: -52 }, { translateY: 8 }, { rotate: '-11deg' }] },
  rightCover: { transform: [{ translateX: 52 }, { translateY: 8 }, { rotate: '11deg' }] },
  sheets: { width: 180, height: 128, alignItems: 'center', justifyContent: 'center' },
  sheet: { width: 92, height: 112, borderRadius: 18 },
  leftSheet: { transform: [{ translateX: -30 }, { rotate: '-12deg' }, { scale: 0.88 }] },
  rightSheet: { transform: [{ translateX: 30 }, { rotate: '12deg' }, { scale: 0.88 }] },
  frontSheet: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  line: { height: 6, borderRadius: radii.pill },
});
