export const SPACE = { hair: 4, tight: 10, base: 16, roomy: 20, wide: 28, vast: 60 };

export const RADIUS = { tag: 5, card: 9, field: 16, button: 26, pill: 999 };

export const FONT_SIZE = { small: 13, body: 15, large: 17, title: 24 };

export const FONT_WEIGHT = { regular: '400', semibold: '600', heavy: '800' } as const;

export const ICON_SIZE = { small: 16, regular: 20, large: 24 };

/** The least that a thumb can hit. */
export const TARGET = 44;

/** For text inside a shape that can't grow with it. */
export const FIXED_SHAPE_FONT_SCALE = 1.3;

/** The schedule cards that fit on Home without scrolling. */
export const VISIBLE_CARD_COUNT = 2;

export const MOTION_MS = 180;
