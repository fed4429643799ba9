export const LOG_SCENES = {};
