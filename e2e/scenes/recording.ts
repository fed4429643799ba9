export const RECORDING_SCENES = {};
