import { formatMeasure } from '../../parsing/units/formatMeasure'
import { roundToImperial } from '../../parsing/units/roundToImperial'
import { roundToMetric } from '../../parsing/units/roundToMetric'
import { getUnit } from '../../parsing/units/units'
import { getViewSystem } from '../../parsing/units/unitViews'
import { DRINK_METHODS } from '../../recipe/drinkMethods'
import { listIngredients } from '../../recipe/parts'
import { calculateBatch } from './calculateBatch'

/**
 * @typedef {object} DrinkDescription
 * @property {{ label: string, value: string }[]} attributes
 * @property {{ title: string, text: string } | null} batchAdvice
 */

const MILLILITER = getUnit('milliliter')
const REFERENCE_VOLUMES_ML = { metric: 100, imperial: 300 }

/** As written, a batch is measured in the system of the drink's first weight or volume. */
function getBatchSystem(parsedRecipe, units) {
  const systems = listIngredients(parsedRecipe).map(({ unit }) => getUnit(unit)?.system)
  return getViewSystem(units) ?? systems.find(Boolean) ?? 'metric'
}

function formatVolume(volumeMl, system) {
  const roundVolume = system === 'metric' ? roundToMetric : roundToImperial
  return formatMeasure(roundVolume({ value: volumeMl, unit: MILLILITER }, { isDrink: true, isExact: false }))
}

function describeMeasuredBatch({ undilutedMl, waterMl }, system) {
  return {
    title: `Batching ahead? Add ${formatVolume(waterMl, system)} water`,
    text: `It stands in for the melted ice, so chill well. The batch comes to ${formatVolume(undilutedMl + waterMl, system)}.`,
  }
}

function describeUnmeasuredBatch(dilutionPct, system) {
  const referenceMl = REFERENCE_VOLUMES_ML[system]
  const water = formatVolume((referenceMl * dilutionPct) / 100, system)
  return {
    title: `Batching ahead? Add ${water} water per ${formatVolume(referenceMl, system)}`,
    text: 'It stands in for the melted ice, so chill well. Measure the mix first.',
  }
}

function describeBatch(parsedRecipe, { servings, units }) {
  const batch = calculateBatch(parsedRecipe, servings)
  if (!batch) return null
  const system = getBatchSystem(parsedRecipe, units)
  const { title, text } = batch.volumes
    ? describeMeasuredBatch(batch.volumes, system)
    : describeUnmeasuredBatch(parsedRecipe.drinkSpec.dilutionPct, system)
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
