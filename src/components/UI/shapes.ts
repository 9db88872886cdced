/** A four-pointed star of radius 7 around the origin. */
export const SPARKLE_PATH = 'M0 -7Q1 -1 7 0Q1 1 0 7Q-1 1 -7 0Q-1 -1 0 -7Z';
