import { createWordSet, splitList } from '../../text/wordLists'

const ALLERGY_REASON = { type: 'reason', kind: 'allergy' }
const REACTION = { ...ALLERGY_REASON, takesNearestFood: true }
const OBJECT_PRONOUNS = ['me', 'him', 'her', 'us', 'them']
const NAMED_DIETS = splitList(
  'jain, keto, paleo, diabetic, low sodium, low salt, low potassium, low carb, low histamine',
)

/** Expands the "*" in `patterns` to each of `words`. */
function expandPhrases(patterns, words) {
  return words.map(word => patterns.replaceAll('*', word)).join(', ')
}

/**
 * Phrases that suggest a rule, by `type`:
 * - `prefix` takes the foods after it: "allergic to sesame".
 * - `suffix` takes the foods before it: "a sesame allergy".
 * - `abstention` takes the foods after it, but only allergens and meats. Not eating mushrooms is a dislike.
 * - `identity` is said of a person and has its own subjects: "I'm vegan".
 * - `reason` explains the foods that the message excludes, or with `takesNearestFood` any food: "it gives her hives".
 *
 * An identity with `impliesPerson` needs no person before it, one with `isLasting` holds even if said of one meal, and
 * one with `isIntransitive` counts only without an object.
 */
export const RULE_CUES = [
  {
    type: 'prefix',
    kind: 'allergy',
    phrases: `allergic to, alergic to, allergy to, allergy :, intolerant to, intolerant of, intolerance to,
      anaphylactic to, allergic 2, allergy are, allergy include, intollerant to`,
    acceptsUnknownFood: true,
    fallback: REACTION,
  },
  {
    type: 'prefix',
    kind: 'allergy',
    phrases: `sensitive to, sensitivity to, reaction to, react to, reacted to, react badly to, hive from, rash from,
      anaphylaxis from, anaphylaxis to, epipen for`,
  },
  {
    type: 'prefix',
    kind: 'diet',
    phrases: `${expandPhrases('cant *, cannot *, can not *', splitList('eat, have, drink, tolerate, digest, touch'))},
      ${expandPhrases('mustnt *, must not *, must never *, no longer *, not allowed to *, unable to *', ['eat', 'have'])},
      not allowed, isnt allowed, arent allowed, cant be near, cant be around`,
  },
  {
    type: 'suffix',
    kind: 'allergy',
    phrases: 'allergy, alergy, allergey, intolerance, intollerance, sensitivity',
    fallback: ALLERGY_REASON,
  },
  {
    type: 'suffix',
    kind: 'allergy',
    phrases: 'allergic, alergic, intolerant, intollerant, intolerent',
    fallback: REACTION,
  },
  {
    ...REACTION,
    phrases: `anaphylactic, anaphylaxis, epipen, epi pen, into shock, allergic reaction, bad reaction, hives, a rash,
      eczema, itchy, itch, tingle, swell up, swell shut, throat swell, lip swell, face swell, tongue swell, swelled,
      swelling, swollen, wheeze, wheezy, throat close, cant breathe, stomach pain, stomach ache, stomach cramp,
      upset my stomach, bloated, bloating, throw up, throwing up, migraine, flare up, violently ill, violently sick,
      seriously ill, really ill, really sick, very ill, very sick, could kill, can kill, dangerous for,
      life threatening, to hospital, in hospital, in the hospital, to the hospital, a and e, the er,
      ${expandPhrases('make * sick, make * ill, make * vomit, doesnt agree with *, dont agree with *', OBJECT_PRONOUNS)}`,
  },
  {
    type: 'reason',
    kind: 'diet',
    phrases: `religious, religion, faith, muslim, jewish, hindu, buddhist, sikh, mormon, lds, adventist, medical,
      medication, meds, doctor, gp, dietitian, dietician, allergist, cardiologist, gastroenterologist, specialist,
      midwife, nurse, for health, health reason, ethical, ibs, gout, policy, in recovery`,
  },
  {
    type: 'abstention',
    kind: 'diet',
    phrases: `dont eat, doesnt eat, do not eat, does not eat, never eat, stopped eating, gave up, given up, avoid,
      have to avoid, has to avoid, must avoid, dont do, doesnt do, cant do, avoiding, stay off, stay away from, quit,
      ive cut out, weve cut out, to cut out, none of us eat, neither of us eat, nobody here eat, dont touch,
      havent eaten`,
  },
  { type: 'identity', kind: 'diet', subjects: 'vegetarian', phrases: 'vegetarian, vegeterian, vegitarian' },
  {
    type: 'identity',
    kind: 'diet',
    subjects: 'vegetarian',
    phrases: expandPhrases('* veggie', splitList('is, are, been, gone, went, both, all')),
  },
  { type: 'identity', kind: 'diet', subjects: 'vegetarian', phrases: 'im veggie, were veggie', impliesPerson: true },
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
  { type: 'identity', kind: 'allergy', subjects: 'milk', phrases: 'cmpa, cmpi' },
  { type: 'identity', kind: 'allergy', subjects: 'alpha-gal', phrases: 'alpha gal' },
  { type: 'identity', kind: 'diet', subjects: 'low FODMAP', phrases: 'fodmap, low fodmap' },
  {
    type: 'identity',
    kind: 'diet',
    subjects: 'pregnancy',
    phrases: 'pregnant, preggers, expecting a baby, expecting our',
    isLasting: true,
  },
  {
    type: 'identity',
    kind: 'diet',
    subjects: 'pregnancy',
    phrases:
      'trimester, baby is due, baby due, week pregnant, week along, my pregnancy, currently pregnant, pregnant here',
    impliesPerson: true,
    isLasting: true,
  },
  {
    type: 'identity',
    kind: 'diet',
    subjects: 'pregnancy',
    phrases: 'expecting',
    isLasting: true,
    isIntransitive: true,
  },
  ...NAMED_DIETS.map(name => ({ type: 'identity', kind: 'diet', subjects: name, phrases: name })),
  ...['vegetarian', 'vegan', 'pescatarian', 'halal', 'kosher'].map(name => ({
    type: 'identity',
    kind: 'diet',
    subjects: name,
    phrases: expandPhrases('as a *, being *, * here, * household, * kitchen, lifelong *, has to be *, must be *', [
      name,
    ]),
    impliesPerson: true,
  })),
  { type: 'identity', kind: 'diet', subjects: 'halal', phrases: 'halal, halal meat, halal food' },
  {
    type: 'identity',
    kind: 'diet',
    subjects: 'kosher',
    phrases: 'kosher, kashrut, kosher meat, kosher food, dont mix meat and dairy, dont mix meat and milk',
  },
  {
    type: 'identity',
    kind: 'diet',
    subjects: 'no alcohol',
    phrases: `sober, teetotal, teetotaler, teetotaller, recovering alcoholic, quit drinking, stopped drinking,
      dont drink, doesnt drink, do not drink, does not drink, dont drink alcohol, doesnt drink alcohol,
      do not drink alcohol, does not drink alcohol`,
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
export const RULE_LIST_WORDS = createWordSet(
  'and or nor all any most some both also the raw fresh anything with containing eating , / &',
)

/** After "allergic to", none of these is the name of a food that the lexicon lacks. */
export const NON_SUBJECT_WORDS = createWordSet(`
  it that this there here what them those these anything everything nothing something a an my our his her their so too
  as in on at for with from which is are has have can cant need needs please thanks sorry sadly unfortunately btw now
  though lots many several other stuff things cats dogs pollen dust bees penicillin cooking washing doing
`)

/** After a capitalized word, these show that it is a name. */
export const THIRD_PERSON_VERBS = createWordSet(
  'is was has had does doesnt cant cannot gets keeps went who reacts carries needs must follows eats',
)

/** Join the foods before a `suffix` cue: "milk and egg allergies". */
export const SUFFIX_JOINERS = createWordSet('and or - / & protein')

/** Between a person and a diet word, these show that it describes a dish, a wish or a joke. They are lemmas. */
export const NON_IDENTITY_WORDS = createWordSet(`
  want wanted like love fancy prefer make made making cook cooking bake buy bought find use using try tried ate look
  looking feel think thinking considering might should could would something it
`)

/** After a diet word, these show that it describes no person. They are lemmas. */
export const MEAL_NOUNS = createWordSet(`
  dinner lunch breakfast meal dish recipe idea option version menu place restaurant cafe cookbook food night aisle
  alternative substitute swap main side
`)

/** In a clause, these show that a restriction has ended or never held. */
export const PAST_PHRASES = splitList(`used to, outgrew, outgrown, grew out of, grown out of, got over, cleared,
  tested negative, came back negative, when i was pregnant, when she was pregnant, as a kid, as a child, as a baby,
  thought i, thought he, thought she, i wish, if i was, if i were`)

/** These show that someone from outside the household will eat with it. */
export const DINING_PHRASES = splitList(
  'coming, visiting, staying, joining, invited, cooking for, for dinner, for lunch',
)

export const CAUSE_PREPOSITIONS = createWordSet('to of 2')
export const FOOD_PRONOUNS = createWordSet('it them those these that both')
export const RELATIVE_PRONOUNS = createWordSet('who whos')

/** After a verb, these show that it has no object: "expecting in March", but not "expecting guests". */
export const NON_OBJECT_WORDS = createWordSet('so and in again now too')

/** With no subject, these are said of the writer: "been vegan for years". */
export const SUBJECTLESS_VERBS = createWordSet('diagnosed been went gone turned became raised')
