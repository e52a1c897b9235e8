// A `penalty` is the relative error that is worth accepting to avoid an awkward figure.

const OUNCE_SCALE = [
  { step: 1, max: 31, penalty: 0 },
  { step: 1 / 2, max: 31.5, penalty: 0.004 },
  { step: 1 / 4, max: 31.75, penalty: 0.008 },
]

/** What spoons, cups and kitchen scales can measure in each unit: the multiples of `step` from `min` to `max`. */
export const SCALES_BY_UNIT_NAME = {
  teaspoon: [
    { step: 1, max: 5, penalty: 0 },
    { step: 1 / 4, max: 2.75, penalty: 0.005 },
    { step: 1 / 8, max: 2.875, penalty: 0.04 },
  ],
  tablespoon: [
    { step: 1, max: 7, penalty: 0 },
    { step: 1 / 2, max: 7.5, penalty: 0.01 },
  ],
  cup: [
    { step: 1 / 4, penalty: 0 },
    { step: 1 / 3, penalty: 0 },
  ],
  'fluid ounce': OUNCE_SCALE,
  pint: [{ step: 1 / 4, penalty: 0 }],
  quart: [{ step: 1 / 4, min: 1, penalty: 0 }],
  gallon: [{ step: 1 / 4, min: 1 / 2, penalty: 0 }],
  ounce: [...OUNCE_SCALE, { step: 1 / 8, max: 1.125, penalty: 0.1 }],
  pound: [{ step: 1 / 4, penalty: 0 }],
  stick: [{ step: 1 / 4, penalty: 0 }],
}

/** For "1 cup plus 2 tbsp", by the unit of the first term: its steps, and the step and limit of the second term. */
export const TWO_TERM_SCALES_BY_UNIT_NAME = {
  cup: { steps: [1, 1 / 2, 1 / 4, 1 / 3], addendStep: 1, maxAddend: 3 },
  tablespoon: { steps: [1], max: 3, addendStep: 1 / 2, maxAddend: 2.5 },
  pound: { steps: [1], addendStep: 1, maxAddend: 15 },
}

export const TWO_TERM_PENALTY = 0.03
export const UNIT_CHANGE_PENALTY = 0.012

/** The preferred unit for a metric amount: the first row whose `minSize`, in milliliters or grams, it reaches. */
export const PREFERRED_UNITS = {
  mass: [
    { minSize: 445, name: 'pound' },
    { minSize: 0, name: 'ounce' },
  ],
  volume: [
    { minSize: 2800, name: 'quart' },
    { minSize: 56, name: 'cup' },
    { minSize: 14.5, name: 'tablespoon' },
    { minSize: 0, name: 'teaspoon' },
  ],
  packageVolume: [
    { minSize: 940, name: 'quart' },
    { minSize: 0, name: 'fluid ounce' },
  ],
  drinkVolume: [
    { minSize: 960, name: 'cup' },
    { minSize: 7, name: 'fluid ounce' },
    { minSize: 0, name: 'teaspoon' },
  ],
}
