import { VERB_PREFIXES } from '../../../text/grammarWords'
import { createWordSet, splitList } from '../../../text/wordLists'

export const BAKING_VERBS = createWordSet('bake roast prebake parbake')

/** Words after which "bake" or "roast" is an instruction. It is one after any punctuation too. */
export const INSTRUCTION_OPENERS = new Set([
  ...VERB_PREFIXES,
  ...createWordSet('to blind par pre slow oven let it them will should'),
])

/** In a part that names one of these and no oven, nothing needs an oven temperature. */
export const APPLIANCE_PHRASES = splitList(`bread machine, bread maker, breadmaker, waffle iron, waffle maker, the iron,
  smoker, campfire, spit`)

/** In a sentence that names one of these, baking or roasting happens outside the oven. */
export const NON_OVEN_BAKING_PHRASES = splitList(`microwave, slow cooker, pressure cooker, griddle, grill, barbecue,
  coal, ember, stovetop`)
export const NON_OVEN_ROASTING_PHRASES = splitList(`dry roast, pan roast, skillet, frying pan, dry pan, saucepan, wok,
  kadai, tawa, tava, comal, plancha, flame, burner, fire, stove, hob, broiler, low heat, medium heat, high heat`)

/** A temperature in a sentence with one of these is that of the food's inside. */
export const DONENESS_WORDS = createWordSet(`
  internal internally inside thermometer register read reach hit center centre thickest probe rare doneness until pull
  cooked done
`)

/** So is one that follows "to" in a sentence with one of these: "grill to 150°F". */
export const COOKING_VERBS = createWordSet('cook grill roast bake sear smoke fry broil poach')

/** A temperature that follows one of these more closely than any meat is not the meat's. */
export const HEATED_MEDIUM_WORDS = createWordSet(`
  oil water bath vide circulator milk cream sugar syrup mixture custard sauce broth stock brine dough cool cooled reheat
  warm
`)

/** In a sentence with one of these, the meat ends at the highest temperature stated. */
export const CARRYOVER_WORDS = createWordSet('rest resting rise climb carry carryover')

export const GROUND_MEAT_WORDS = createWordSet('ground mince minced sausage burger hamburger patty meatball')
export const PRECOOKED_MEAT_WORDS = createWordSet(`
  cooked precooked smoked cured leftover rotisserie canned ham bacon pancetta prosciutto salami pepperoni anchovy
`)

/** End the instruction that a finding quotes. */
export const INSTRUCTION_BOUNDARIES = createWordSet(', ; : ( ) or and then')

/** In a step that sets a low oven, these show that it only holds or proofs the food. */
export const HOLDING_WORDS = createWordSet('warm proof prove rise')

/** With one of these, a part uses the oven as another part has set it. */
export const SAME_OVEN_PHRASES = splitList(
  'same oven, same temperature, same temp, same heat, oven still, oven on, alongside the',
)
