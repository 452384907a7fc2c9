import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { foregroundAccents, palettes, spacing, TABLET_MIN_WIDTH } from '@/tokens';
import type { AccentName, ColorScheme, Palette } from '@/tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** Accent colors for icons, bars and tints in this scheme. */
  accents: Record<AccentName, string>;
}

function createTheme(scheme: ColorScheme): Theme {
  return { scheme, colors: palettes[scheme], accents: foregroundAccents[scheme] };
}

const themes = { light: createTheme('light'), dark: createTheme('dark') };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return themes[use(ColorSchemeContext)];
}

/** Builds the style sheet of each scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}

export interface WindowLayout {
  isTablet: boolean;
  width: number;
  height: number;
  /** Horizontal padding of a screen. */
  screenInset: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  return { isTablet, width, height, screenInset: isTablet ? spacing.xxxl : spacing.xl };
}
