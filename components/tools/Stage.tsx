import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui';

export interface StageSize {
  width: number;
  height: number;
  /** The shorter side. */
  side: number;
}

const UNMEASURED_SIZE = { width: 320, height: 320 };

/** Fills its parent and centers content that scales with the measured size. */
export function Stage({
  minHeight,
  children,
}: {
  minHeight?: number;
  children: (size: StageSize) => ReactNode;
}): ReactElement {
  const [layout, setLayout] = useState(UNMEASURED_SIZE);
  const { width, height } = layout;
  return (
    <View
      style={[styles.stage, { minHeight }, layout === UNMEASURED_SIZE && styles.hidden]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setLayout(nativeEvent.layout)}
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {children({ width, height, side: Math.min(width, height) })}
      </View>
    </View>
  );
}

const MIN_FONT_SIZE = 12;

/** Text sized by its stage instead of by the system's text size. */
export function StageText({ size, style, ...props }: TextProps & { size: number }): ReactElement {
  const fontSize = Math.max(MIN_FONT_SIZE, size);
  return (
    <Text
      variant="title"
      align="center"
      allowFontScaling={false}
      style={[
        {
          fontSize,
          lineHeight: fontSize * 1.25,
          letterSpacing: fontSize > 24 ? -0.02 * fontSize : 0,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  hidden: { opacity: 0 },
  content: { alignItems: 'center', justifyContent: 'center' },
});
