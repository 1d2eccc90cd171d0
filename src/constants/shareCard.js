/** The size of the shared PNG in pixels: the 4:5 portrait format of social feeds. */
export const CARD_IMAGE_SIZE = { width: 1080, height: 1350 };

/** The card is designed at this size in points, and every length scales with its actual width. */
export const CARD_DESIGN_SIZE = { width: 360, height: 450 };
