export const REVIEW_SCENES = {};
