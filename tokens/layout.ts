export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 28 } as const;

export const radii = { small: 9, input: 14, button: 15, card: 24, sheet: 30, pill: 999 } as const;

export const shadows = {
  card: '0 6px 16px rgba(11, 27, 59, 0.06)',
  floating: '0 10px 30px rgba(11, 27, 59, 0.18)',
  primary: '0 8px 18px rgba(29, 97, 231, 0.3)',
} as const;

export const durationsMs = { short: 150, medium: 220, long: 300 } as const;

export const MIN_TARGET_SIZE = 44;

/** Window width from which the navigation rail, dialogs and popovers are used. */
export const TABLET_MIN_WIDTH = 768;
