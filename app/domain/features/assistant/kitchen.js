/**
 * What the assistant is told about where the cook works.
 * @typedef {{ usualServings: number | null, equipment: string[] }} Kitchen
 */

/** @type {Kitchen} */
export const EMPTY_KITCHEN = { usualServings: null, equipment: [] }

export const USUAL_SERVINGS_OPTIONS = [1, 2, 3, 4, 5, 6, 8, 10]

/** A stove, an oven and everyday pans are assumed. */
export const EQUIPMENT_OPTIONS = [
  'Air fryer',
  'Blender',
  'Cast-iron skillet',
  'Dutch oven',
  'Food processor',
  'Kitchen scale',
  'Microwave',
  'Outdoor grill',
  'Pressure cooker',
  'Rice cooker',
  'Slow cooker',
  'Smoker',
  'Sous vide',
  'Stand mixer',
  'Thermometer',
  'Wok',
]
