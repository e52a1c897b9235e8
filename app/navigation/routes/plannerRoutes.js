export const PLANNER_ROUTES = {}
