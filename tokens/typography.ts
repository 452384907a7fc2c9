export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.extrabold, fontSize: 32, lineHeight: 39, letterSpacing: -0.8 },
  heading: {
    fontFamily: fontFamilies.extrabold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  section: {
    fontFamily: fontFamilies.extrabold,
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 11.5, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.extrabold,
    fontSize: 11.5,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18 },
  monoStrong: { fontFamily: fontFamilies.monoBold, fontSize: 15, lineHeight: 21 },
  monoLarge: { fontFamily: fontFamilies.monoBold, fontSize: 32, lineHeight: 40 },
} as const;

export type TextVariant = keyof typeof typography;
