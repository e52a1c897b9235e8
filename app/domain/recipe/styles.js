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

export const REGISTERS = Object.keys(REGISTER_LABELS)
export const EFFORTS = Object.keys(EFFORT_LABELS)

export const EMPTY_STYLE = { register: null, effort: null }
