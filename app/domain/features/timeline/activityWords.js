import { createWordSet } from '../../text/wordLists'

// The first four sets hold timer labels in lower case.

export const REST_LABELS = createWordSet(`
  bloom brine chill cool cure dehydrate drain dry ferment freeze infuse macerate marinate pickle proof prove refrigerate
  rest rise soak steep thaw wait
`)

export const UNATTENDED_LABELS = createWordSet('bake boil braise parboil poach preheat reduce simmer smoke steam stew')

export const MANUAL_LABELS = createWordSet('beat cream knead massage mix stir whip whisk')

/** These say nothing about where the food is. */
export const NEUTRAL_LABELS = createWordSet('bake baste braise check cook cover flip roast rotate timer toast turn')

export const ATTENTION_WORDS = createWordSet('constantly continually continuously frequently often ladle ladleful')

export const BAKING_PARTICIPLES = createWordSet('baking roasting')

export const BROILING_WORDS = createWordSet('broil broiler')

export const OTHER_APPLIANCE_WORDS = createWordSet(`
  airfryer barbecue bbq breadmaker cooker crock crockpot dehydrator fryer griddle grill microwave smoker waffle
`)

export const STOVETOP_WORDS = createWordSet('heat hob pot saucepan skillet stove wok')

export const OVEN_ENTRY_WORDS = createWordSet('in into to')

export const OVEN_EXIT_WORDS = createWordSet('from out')

export const OVEN_CONTROL_WORDS = createWordSet('heat pre preheat set')

/** A step of only these words does nothing but preheat the oven. */
export const PREHEAT_WORDS = createWordSet(`
  an and at c celsius convection conventional deg degree f fahrenheit fan first forced gas heat mark or oven pre preheat
  set standard the to your
`)

/** After one of these, a verb is a noun or is negated: "the rest", "no-cook", "do not boil". */
export const NON_INSTRUCTION_PREFIXES = createWordSet(
  '- a charcoal dont gas is no not of or preheat the they this will your',
)

/** A sentence that starts with one of these describes an option, and takes no time. */
export const OPTION_OPENERS = createWordSet('alternatively if optional optionally or')

export const NOTE_OPENERS = createWordSet('* note notes storage tip tips')

/** After an opening "To". */
export const STORAGE_VERBS = createWordSet('defrost freeze re thaw')

export const ADVICE_WORDS = createWordSet('leftovers keeps month months reheat store stored')

export const THAWING_VERBS = createWordSet('defrost thaw')

export const SERVING_OPENERS = createWordSet('enjoy garnish serve')

export const CONCURRENCY_WORDS = createWordSet('meantime meanwhile while whilst')

/** These open a clause about an earlier step: "Once the onions cook down, ...". */
export const SUBORDINATE_OPENERS = createWordSet('after as once when while whilst')

/** With one of these, the timers of a sentence run one after the other. */
export const SEQUENCE_WORDS = createWordSet('additional another further more then')

function createEstimates(type, minutesByVerb) {
  return Object.entries(minutesByVerb).map(([verb, minutes]) => [verb, { type, minutes, isEstimate: true }])
}

/** The phase of an instruction outside the oven that states no time. */
export const ESTIMATES_BY_VERB = new Map([
  ...createEstimates('unattended', { boil: 8, braise: 90, poach: 8, simmer: 10, steam: 8 }),
  ...createEstimates('attended', { cook: 5, fry: 5, grill: 8, knead: 8, saute: 4, sear: 5 }),
  ...createEstimates('rest', { chill: 30, cool: 15, cure: 60, ferment: 60, freeze: 60, marinate: 30 }),
  ...createEstimates('rest', { proof: 60, prove: 60, refrigerate: 30, rest: 5, rise: 60, soak: 20 }),
])
