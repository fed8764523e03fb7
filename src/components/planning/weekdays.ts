export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Seven columns leave no room for larger text on a phone. */
export const MAX_WEEK_FONT_SCALE = 1.3;
