export const SETTINGS_SCENES = {};
