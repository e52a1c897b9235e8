import { createWordSet } from '../../text/wordLists'

/**
 * Phrases that suggest a rule, by `type`:
 * - `prefix` takes the foods after it: "allergic to sesame".
 * - `suffix` takes the foods before it: "a sesame allergy".
 * - `abstention` takes the foods after it, but only allergens and meats. Not eating mushrooms is a dislike.
 * - `identity` is said of a person and has its own subjects: "I'm vegan".
 */
export const RULE_CUES = [
  {
    type: 'prefix',
    kind: 'allergy',
    phrases: `allergic to, alergic to, allergy to, allergy :, intolerant to, intolerant of, intolerance to,
      anaphylactic to`,
    acceptsUnknownFood: true,
  },
  {
    type: 'prefix',
    kind: 'allergy',
    phrases: 'sensitive to, reaction to, react to, react badly to, hive from, rash from, anaphylaxis from, epipen for',
  },
  {
    type: 'prefix',
    kind: 'diet',
    phrases: 'cant eat, cannot eat, can not eat, cant have, cannot have, cant drink, mustnt eat, cant tolerate',
  },
  {
    type: 'suffix',
    kind: 'allergy',
    phrases: `allergy, alergy, allergic, intolerance, intolerant, sensitivity, give me hive, give her hive,
      give him hive, give me a rash, make me sick, make me ill, make her sick, make him sick, make my throat,
      make my lips, make my tongue, could kill, can kill, doesnt agree with, dont agree with`,
  },
  {
    type: 'abstention',
    kind: 'diet',
    phrases: `dont eat, doesnt eat, do not eat, does not eat, never eat, stopped eating, gave up, given up, avoid,
      have to avoid, has to avoid, must avoid, dont do, doesnt do, cant do`,
  },
  { type: 'identity', kind: 'diet', subjects: 'vegetarian', phrases: 'vegetarian' },
  { type: 'identity', kind: 'diet', subjects: 'vegan', phrases: 'vegan, plant based' },
  { type: 'identity', kind: 'diet', subjects: 'pescatarian', phrases: 'pescatarian, pescetarian' },
  { type: 'identity', kind: 'diet', subjects: 'gluten-free', phrases: 'gluten free, gf, celiac, coeliac' },
  { type: 'identity', kind: 'diet', subjects: 'dairy-free', phrases: 'dairy free' },
  {
    type: 'identity',
    kind: 'diet',
    subjects: 'gluten-free, dairy-free',
    phrases: 'gluten and dairy free, dairy and gluten free',
  },
  { type: 'identity', kind: 'allergy', subjects: 'nut', phrases: 'nut free' },
  { type: 'identity', kind: 'allergy', subjects: 'peanut', phrases: 'peanut free' },
  { type: 'identity', kind: 'diet', subjects: 'halal', phrases: 'halal, keep halal, eat halal, only eat halal' },
  { type: 'identity', kind: 'diet', subjects: 'kosher', phrases: 'kosher, keep kosher, eat kosher, only eat kosher' },
  {
    type: 'identity',
    kind: 'diet',
    subjects: 'no alcohol',
    phrases: `sober, teetotal, dont drink, doesnt drink, do not drink, does not drink, dont drink alcohol,
      doesnt drink alcohol, do not drink alcohol, does not drink alcohol`,
  },
]

/** The usual name of the diet that goes without a food. */
export const DIETS_BY_FOOD_NAME = new Map([
  ['meat', 'vegetarian'],
  ['gluten', 'gluten-free'],
  ['dairy', 'dairy-free'],
  ['pork', 'no pork'],
  ['beef', 'no beef'],
  ['alcohol', 'no alcohol'],
])

/** Words that may stand before or between the foods of a list. */
export const RULE_LIST_WORDS = createWordSet('and or nor all any most some both also the raw fresh , / &')

/** After "allergic to", none of these is the name of a food that the lexicon lacks. */
export const NON_SUBJECT_WORDS = createWordSet(`
  it that this there here what them those these anything everything nothing something a an my our his her their so too
  as in on at for with from which is are has have can cant need needs please thanks sorry sadly unfortunately btw now
  though lots many several other stuff things cats dogs pollen dust bees penicillin cooking washing doing
`)

/** After a capitalized word, these show that it is a name. */
export const THIRD_PERSON_VERBS = createWordSet('is has does doesnt cant cannot gets keeps went who')

/** Words between a person and the remark about them: "my son, who is", "our guest tonight is". */
export const REMARK_FILLER_WORDS = createWordSet(', who whos tonight tomorrow gets')

/** Join the foods before a `suffix` cue: "milk and egg allergies". */
export const SUFFIX_JOINERS = createWordSet('and or - / &')
