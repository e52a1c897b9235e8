import { createWordSet } from '../../text/wordLists'

/** Keyed by lemma. */
export const SECONDS_BY_UNIT = new Map(
  Object.entries({ second: 1, sec: 1, minute: 60, min: 60, hour: 3600, hr: 3600, h: 3600, day: 86400 }),
)

/** May stand between a number and its time unit: "five more minutes". */
export const DURATION_MODIFIERS = createWordSet('- + additional extra full further good more whole')

export const STORAGE_TERMS = createWordSet(`
  consume keep keeps kept last lasts leftover leftovers stay stays store stored stores storing
`)

/** After a duration, these make it advice or an age: "2 hours ahead", "3 days old". */
export const NON_TIMER_FOLLOWERS = createWordSet('advance ago ahead beforehand earlier old')

/** Verbs that name a timed process wherever they stand: "let the dough rise". */
export const PROCESS_VERBS = createWordSet(`
  bake blanch boil braise broil chill cook cool cure ferment freeze fry infuse knead macerate marinate muddle poach proof prove
  refrigerate reheat rest rise saute sear shake simmer sit soak stand steep thaw
`)

/** Verbs that are also nouns or adjectives ("golden brown"), so they label a timer only at the start of a clause. */
export const COOKING_VERBS = createWordSet(`
  barbecue beat blend blitz bloom brine brown caramelise caramelize char churn cream dehydrate drain dry griddle grill heat
  melt microwave mix parboil pickle preheat press process pulse puree reduce render roast scramble sizzle smoke soften
  steam stew sweat toast warm whip whisk wilt
`)

/** Verbs that label a timer only if its sentence has no other: "Cook, stir and flip for 5 minutes" is "Cook". */
export const HANDLING_VERBS = createWordSet('baste check cover flip leave massage rotate stir toss turn wait')

/** Terms after which a verb starts a clause. */
export const CLAUSE_STARTERS = createWordSet(', : ( - – — & and it just let now or them then to')

export const LABEL_OVERRIDES = new Map(
  Object.entries({
    saute: 'Sauté',
    sit: 'Rest',
    stand: 'Rest',
    leave: 'Rest',
    aside: 'Rest',
    oven: 'Bake',
    fridge: 'Chill',
    refrigerator: 'Chill',
    freezer: 'Freeze',
    microwave: 'Microwave',
  }),
)

/** After a cooking verb, these show that it is part of a name: "brown sugar", "cream cheese", "warm water". */
export const NOUN_FOLLOWERS = createWordSet('cheese ingredients rice sugar water')

/** After one of these, a verb is a noun: "the rest", "a stand mixer". */
export const DETERMINERS = createWordSet('a an the your')

/** Nouns that still name the timed process: "bring to a boil". */
export const PROCESS_NOUNS = createWordSet('boil simmer')
