export const RUN_SCENES = {};
