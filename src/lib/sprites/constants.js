export const SPRITE_ALTITUDE_KM = 80;

// Closer, the storm's own cloud hides a sprite; farther, haze dims it.
export const MIN_SPRITE_DISTANCE_KM = 150;
export const MAX_SPRITE_DISTANCE_KM = 500;

export const CANDIDATE_WINDOW_MIN = 60;
export const MAX_CANDIDATE_COUNT = 6;
