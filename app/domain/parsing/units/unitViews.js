/** @typedef {'original' | 'imperial' | 'metric' | 'weight'} UnitView */

/** The ways to show amounts. `system` is null where each amount keeps its author's. */
export const UNIT_VIEWS = {
  original: { system: null, label: 'As written', description: "The author's own units" },
  imperial: { system: 'imperial', label: 'Imperial', description: 'Cups, spoons, ounces and °F' },
  metric: { system: 'metric', label: 'Metric', description: 'Millilitres, grams and °C' },
  weight: { system: 'metric', label: 'Weight', description: 'Grams in place of cups and tablespoons, and °C' },
}

/**
 * @param {UnitView} units
 * @returns {'imperial' | 'metric' | null}
 */
export function getViewSystem(units) {
  return UNIT_VIEWS[units].system
}
