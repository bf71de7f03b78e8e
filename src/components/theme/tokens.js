export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 12;
export const TARGET = 48;
export const MAIN_TARGET = 56;
export const MAX_WIDTH = 560;

/** `maxScale` is where a long word would stop fitting the narrowest phone. */
export const TYPE = {
  caption: { size: 13, maxScale: 2.5 },
  small: { size: 15, maxScale: 2.3 },
  body: { size: 17, maxScale: 2 },
  heading: { size: 22, maxScale: 1.65 },
  title: { size: 30, maxScale: 1.5 },
};

export const VERDICT_SIZE = 64;
