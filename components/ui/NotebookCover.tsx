import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { accentColors, applyOpacity, palettes, type AccentName } from '@/tokens';

import { Text } from './Text';

interface NotebookCoverProps {
  color: AccentName;
  width: number;
  title?: string;
  caption?: string;
}

export const COVER_ASPECT_RATIO = 3 / 4;

/** A decorative cover: the control around it carries the accessible name. */
export function NotebookCover({
  color,
  width,
  title = ' ',
  caption = ' ',
}: NotebookCoverProps): ReactElement {
  const unit = width / 100;
  const fill = accentColors[color];
  return (
    <View
      aria-hidden
      style={{
        width,
        aspectRatio: COVER_ASPECT_RATIO,
        backgroundColor: fill,
        borderRadius: 3.5 * unit,
        borderTopRightRadius: 9 * unit,
        borderBottomRightRadius: 9 * unit,
        boxShadow: `0 ${4 * unit}px ${9 * unit}px ${applyOpacity(fill, 0.28)}`,
      }}
    >
      <View
        style={[
          styles.spine,
          { borderTopLeftRadius: 3.5 * unit, borderBottomLeftRadius: 3.5 * unit },
        ]}
      />
      <View style={styles.band} />
      <View
        style={[
          styles.label,
          { marginTop: 20 * unit, padding: 5.5 * unit, gap: 2.5 * unit, borderRadius: 4.5 * unit },
        ]}
      >
        <Text
          variant="section"
          numberOfLines={2}
          allowFontScaling={false}
          style={[styles.title, { fontSize: 7.8 * unit, lineHeight: 10.5 * unit }]}
        >
          {title}
        </Text>
        <View style={styles.rule} />
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.caption, { fontSize: 6.8 * unit, lineHeight: 9.5 * unit }]}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '7%',
    backgroundColor: 'rgba(0, 0, 0, 0.16)',
    borderRightWidth: 2,
    borderRightColor: 'rgba(255, 255, 255, 0.28)',
  },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: '8%',
    width: '3%',
    backgroundColor: 'rgba(0, 0, 0, 0.22)',
  },
  label: { marginLeft: '16%', marginRight: '18%', backgroundColor: palettes.light.paper },
  title: { color: palettes.light.textPrimary },
  rule: { height: 1, backgroundColor: '#D5DEF0' },
  caption: { color: palettes.light.textSecondary },
});
