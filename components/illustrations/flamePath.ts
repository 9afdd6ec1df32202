/** The outline of a flame in a 100 × 100 box. */
export const FLAME_PATH = "M55 4C52 26 78 38 78 63a28 28 0 0 1-56 0C22 40 38 22 55 4Z";
