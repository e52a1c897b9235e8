/**
 * @typedef {object} TimelineDish
 * @property {string} recipeId
 * @property {string} variantId
 * @property {import('../../recipe/types').ParsedRecipe} parsedRecipe
 * @property {import('../../parsing/units/unitViews').UnitView} units
 */

/**
 * @typedef {object} OvenSetting
 * @property {'stated' | 'unstated' | 'broil'} type
 * @property {number} celsius Assumed unless `type` is "stated".
 * @property {number} [fahrenheit]
 * @property {'C' | 'F'} [scale] The one that the author gives first.
 */

/**
 * An uninterrupted part of a step. `prep` and `attended` occupy the cook, and `oven` an oven. `unattended` is cooking
 * that needs neither, and `rest` is a wait off the heat.
 * @typedef {object} Phase
 * @property {'prep' | 'attended' | 'unattended' | 'oven' | 'rest'} type
 * @property {number} minutes
 * @property {boolean} isEstimate
 * @property {OvenSetting} [ovenSetting]
 */

/**
 * One step of a dish.
 * @typedef {object} Task
 * @property {string} key The result of getStepKey.
 * @property {TimelineDish} dish
 * @property {number} stepIndex
 * @property {import('../cooking/listCookSteps').CookStep} cookStep
 * @property {Phase[]} phases Empty for a step that takes no time, such as "Serve hot".
 * @property {number} minutes
 * @property {boolean} isEdited Whether `minutes` is the cook's own estimate.
 * @property {boolean} isConcurrent Whether it may run during the final wait of the step before it.
 * @property {boolean} preheatsOven
 */

/**
 * Tasks that run in order: a part with a lead time, or all the parts of a dish that have none.
 * @typedef {{ dish: TimelineDish, name: string, leadTimeMinutes: number, tasks: Task[] }} Chain
 */

/**
 * The use of the cook or an oven. `start` and `end` are minutes after the serve time, so neither is positive.
 * @typedef {{ start: number, end: number, chain?: Chain, task?: Task, phaseIndex?: number,
 *   ovenSetting?: OvenSetting }} Reservation
 */

/**
 * A Task at its time, or a change of an oven's temperature, which takes no time and has `ovenChange`. A change has a
 * `cookStep` only if it stands for a step that does nothing else. Instants are milliseconds since the epoch.
 * @typedef {Task & object} TimelineEntry
 * @property {number} startsAt
 * @property {number} endsAt
 * @property {number} ovenIndex
 * @property {{ setting: OvenSetting, previousSetting: OvenSetting | null }} [ovenChange]
 * @property {number} [ovenDueAt] Set if the step's text preheats the oven before the timeline does.
 */

/**
 * Why a chain starts earlier than it would on its own, or than its lead time.
 * @typedef {object} Move
 * @property {Chain} chain
 * @property {'oven' | 'cook' | 'night' | 'duration'} cause
 * @property {number} minutes
 * @property {number} holdMinutes How long the finished chain waits because of the move.
 * @property {Reservation} [reservation] The one that displaced it.
 * @property {OvenSetting} [ovenSetting] The chain's own.
 */

/**
 * @typedef {object} Timeline
 * @property {TimelineDish[]} dishes
 * @property {number} ovenCount
 * @property {number} startsAt
 * @property {number} serveAt
 * @property {TimelineEntry[]} entries In order of start.
 * @property {{ dish: TimelineDish, partIndex: number, name: string, leadTimeMinutes: number, startsAt: number,
 *   stepIndex?: number }[]} partStarts In order of start.
 * @property {Move[]} moves
 * @property {{ dishes: TimelineDish[], setting: OvenSetting, isCompromise: boolean }[]} sharedOvens
 */

export {}
