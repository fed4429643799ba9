export const DIRECTION_SCENES = {};
