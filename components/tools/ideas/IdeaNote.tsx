import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, useTheme } from '@/components/ui';
import { radii, spacing } from '@/tokens';

const noteColors = {
  light: { backgroundColor: '#FEF3C7', color: '#6B3410' },
  dark: { backgroundColor: '#3A2E12', color: '#FDE68A' },
};

/** An idea on a yellow note. */
export function IdeaNote({
  text,
  maxLineCount,
}: {
  text: string;
  maxLineCount: number;
}): ReactElement {
  const { scheme } = useTheme();
  return (
    <Text numberOfLines={maxLineCount} style={[styles.note, noteColors[scheme]]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, borderRadius: radii.input, overflow: 'hidden' },
});
