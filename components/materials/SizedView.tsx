import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domains/ink/geometry';

/** Fills its parent and centers content that needs to know the available size. */
export function SizedView({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="sized-view"
      style={styles.container}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {size && size.width > 0 && children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch' },
  content: { alignItems: 'center', justifyContent: 'center' },
});
