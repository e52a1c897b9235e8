import { NEGATED_VERBS } from '../../../text/grammarWords'
import { createWordSet, splitList } from '../../../text/wordLists'

/** Phrases that state how a food is served, by the kind of food that each can describe. */
export const STATE_PHRASES = {
  egg: `runny, jammy, oozy, oozing, soft boiled, soft boil, soft yolk, stay soft, still soft, sunny side, over easy,
    poach, poached, coddled`,
  flesh: `rare, rosy, still pink, served pink, pink inside, pink in the middle, pink in the center, pink in the centre,
    pink at the center, pink at the centre, pink center, pink centre`,
  animal: `it raw, them raw, serve raw, served raw, eaten raw, raw in the middle, raw in the center, raw in the centre,
    raw inside, center raw, centre raw, middle raw, sushi grade, sashimi grade, tartare, carpaccio, crudo, tataki,
    on the half shell`,
  dairy: 'unpasteurized, unpasteurised, raw milk, lait cru',
}

export const NON_STATE_PHRASES = splitList('tartare sauce, sauce tartare, prosciutto crudo, a rare treat')

/** Shortly before a state, these deny it: "not medium-rare", "until no longer runny". */
export const DENIAL_WORDS = new Set([
  ...NEGATED_VERBS,
  ...createWordSet('no nor without than instead avoid skip if past beyond nothing'),
])

/** Lemmas that show that a sentence heats its food through. Melting and warming do not. */
export const COOKING_WORDS = createWordSet(`
  cook cooked cooking bake baked baking roast roasted fry fried frying saute sauteed sear seared brown browned grill
  grilled broil barbecue boil boiled boiling simmer simmering poach steam steaming braise stew scramble microwave
  blanch smoke render crisp reheat heat oven pan skillet wok pot saucepan griddle fryer cooker smoker iron bubbling
  golden thermometer vide
`)

/** Before "heat" or "pan", these take the food away from it. */
export const NON_COOKING_PHRASES = splitList(`off the heat, off heat, from the heat, from heat, no bake, no cook,
  baking sheet, baking paper, baking powder, baking soda, brown sugar, golden syrup, loaf pan, springform pan`)

/** A sentence with one of these puts its foods with those of the sentence before. */
export const COMBINING_WORDS = createWordSet('add stir fold mix whisk beat pour top dip dredge coat sprinkle sift')

export const MIXTURE_WORDS = createWordSet('mixture filling topping ingredient everything')

/** On an ingredient line, these show that the food is bought ready to eat. */
export const READY_TO_EAT_WORDS = createWordSet(`
  cooked precooked boiled fried roast roasted grilled poached steamed smoked cured pickled dried leftover rotisserie
  shredded deli canned tinned can tin jar pouch drained pasteurized pasteurised lion
`)

/** The green parts of scallions and leeks are low in FODMAPs. */
export const GREEN_PART_PHRASES = splitList(`green part, green top, green leaf, green end, greens only, green only,
  onion greens, scallion greens, leek greens, onion top, scallion top, leek top, leek leaf`)

/** After the last cooking, these show that it has ended. */
export const COOLING_PHRASES = splitList(
  'off the heat, off heat, from the heat, cool, cooled, chill, refrigerate, fridge',
)
