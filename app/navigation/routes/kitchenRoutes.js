export const KITCHEN_ROUTES = {}
