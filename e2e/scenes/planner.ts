export const PLANNER_SCENES = {};
