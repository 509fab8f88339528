/** The font scale limit for text with little room. It is the largest standard size on iOS. */
export const COMPACT_FONT_SCALE = 1.35;
