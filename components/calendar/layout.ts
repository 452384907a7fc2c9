/** Window width of a tablet in landscape, from which rows and headers have room for more. */
export const WIDE_LAYOUT_MIN_WIDTH = 1000;
