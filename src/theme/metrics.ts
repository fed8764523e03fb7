export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADIUS = { tile: 12, row: 16, card: 20, pill: 999 };

export const SIZE = {
  touch: 44,
  band: 48,
  control: 52,
  row: 56,
  tabBar: 80,
  wideGutter: 40,
  narrowContent: 720,
  largeTextBreakpoint: 290,
  wideBreakpoint: 900,
  extraWideBreakpoint: 1200,
  maxContent: 1360,
};

/** Keeps seven days at the touch size. On a 320 point screen, the row extends into the gutters. */
export const WEEK_ROW_STYLE = {
  alignSelf: 'center',
  width: '100%',
  minWidth: 7 * SIZE.touch,
} as const;
