export const NOTE_SCENES = {};
