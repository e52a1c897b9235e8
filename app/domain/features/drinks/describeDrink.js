import { Fraction } from 'fraction.js'

import { formatMeasure } from '../../parsing/units/formatMeasure'
import { roundMeasure } from '../../parsing/units/roundMeasure'
import { convertValue, getUnit } from '../../parsing/units/units'
import { DRINK_METHODS } from '../../recipe/drinkMethods'
import { calculateBatch } from './calculateBatch'

/**
 * @typedef {object} DrinkDescription
 * @property {{ label: string, value: string }[]} attributes
 * @property {{ title: string, text: string } | null} batchAdvice
 */

const MILLILITER = getUnit('milliliter')
const REFERENCE_VOLUMES_ML = { metric: 100, imperial: 300 }

function formatVolume(volumeMl, units) {
  // roundMeasure keeps a whole, unconverted amount exact (144 ml), so the volume enters in the other system.
  const unit = units === 'metric' ? getUnit('fluid ounce') : MILLILITER
  const value = convertValue(new Fraction(volumeMl.toFixed(3)), MILLILITER, unit)
  return formatMeasure(roundMeasure({ value, unit }, { units, isDrink: true }))
}

function describeMeasuredBatch({ undilutedMl, waterMl }, units) {
  return {
    title: `Batching ahead? Add ${formatVolume(waterMl, units)} water`,
    text: `It stands in for the melted ice, so chill well. The batch comes to ${formatVolume(undilutedMl + waterMl, units)}.`,
  }
}

function describeUnmeasuredBatch(dilutionPct, units) {
  const referenceMl = REFERENCE_VOLUMES_ML[units]
  const water = formatVolume((referenceMl * dilutionPct) / 100, units)
  return {
    title: `Batching ahead? Add ${water} water per ${formatVolume(referenceMl, units)}`,
    text: 'It stands in for the melted ice, so chill well. Measure the mix first.',
  }
}

function describeBatch(parsedRecipe, { servings, units }) {
  const batch = calculateBatch(parsedRecipe, servings)
  if (!batch) return null
  const { title, text } = batch.volumes
    ? describeMeasuredBatch(batch.volumes, units)
    : describeUnmeasuredBatch(parsedRecipe.drinkSpec.dilutionPct, units)
  if (batch.topperNames.length === 0) return { title, text }
  return { title, text: `${text} Leave out the ${batch.topperNames.join(' and ')} until you serve.` }
}

/**
 * Describes the build of a drink and, for more than one serving, how to batch it.
 * @param {import('../../recipe/types').ParsedRecipe} parsedRecipe Must have a `drinkSpec`.
 * @param {import('../../recipe/buildDisplayRecipe').FormatOptions} options
 * @returns {DrinkDescription}
 */
export function describeDrink(parsedRecipe, options) {
  const { method, glass, dilutionPct } = parsedRecipe.drinkSpec
  const attributes = [
    { label: 'Method', value: DRINK_METHODS[method].label },
    { label: 'Glass', value: glass },
    { label: 'Dilution', value: `${dilutionPct}%` },
  ]
  return {
    attributes: attributes.filter(attribute => attribute.value),
    batchAdvice: options.servings > 1 ? describeBatch(parsedRecipe, options) : null,
  }
}
