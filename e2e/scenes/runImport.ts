export const RUN_IMPORT_SCENES = {};
