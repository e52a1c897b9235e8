import Fraction from 'fraction.js'

import { getHeadingTitle } from '../text/headings'
import { tokenizeText } from '../text/tokenizeText'

const UNITS = {
  cup: 'cup',
  tbsp: 'tablespoon',
  tablespoon: 'tablespoon',
  tsp: 'teaspoon',
  teaspoon: 'teaspoon',
  g: 'gram',
  ml: 'milliliter',
  oz: 'ounce',
  ounce: 'ounce',
  lb: 'pound',
  pound: 'pound',
  can: 'can',
  clove: 'clove',
}
const LINE = new RegExp(
  `^(?:(\\d+ \\d/[1-9]|\\d/[1-9]|\\d+(?:\\.\\d+)?)\\s*(?:(${Object.keys(UNITS).join('|')})s?\\s)?)?([^,]*),?([^]*)$`,
)

export function parseIngredient(text) {
  const [, number, unit, name, note] = LINE.exec(text.trim())
  const value = number && new Fraction(number)
  const quantity = value ? { num: Number(value.n), den: Number(value.d) } : null
  const isHeading = getHeadingTitle(text) !== null
  return {
    text,
    tokens: tokenizeText(text),
    isHeading,
    quantity,
    quantityMax: null,
    unit: UNITS[unit] ?? null,
    name: name.trim(),
    note: note.trim() || null,
  }
}
