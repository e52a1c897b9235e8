export const REGISTER_LABELS = {
  weeknight: 'Weeknight',
  sunday_supper: 'Sunday supper',
  backyard_fire: 'Backyard fire',
  diner: 'Diner',
  bistro: 'Bistro',
  chefs_table: "Chef's table",
}

export const EFFORT_LABELS = {
  quick: 'Quick',
  standard: 'Standard',
  project: 'Project',
  multi_day: 'Multi-day',
}

export const REGISTER_DESCRIPTIONS = {
  weeknight: 'One pan, supermarket ingredients, on the table soon.',
  sunday_supper: 'Roasts, braises and bakes for a full table.',
  backyard_fire: 'Grilled, smoked or charred outdoors.',
  diner: 'Griddle classics: hot, fast and generous.',
  bistro: 'Neighborhood French: a few good things and a pan sauce.',
  chefs_table: 'One precise, composed plate, as in a restaurant.',
}

export const EFFORT_DESCRIPTIONS = {
  quick: 'About half an hour, with few steps.',
  standard: 'About an hour, or longer with little to do.',
  project: 'Several hours, with parts made from scratch.',
  multi_day: 'Starts a day or more ahead, and time does the work.',
}

export const REGISTERS = Object.keys(REGISTER_LABELS)
export const EFFORTS = Object.keys(EFFORT_LABELS)

export const EMPTY_STYLE = { register: null, effort: null }
