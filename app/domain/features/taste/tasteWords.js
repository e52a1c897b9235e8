import { createWordSet } from '../../text/wordLists'

export const WEIGHTS = { strongOpinion: 0.6, opinion: 0.45, request: 0.2, incidental: 0.1 }

/**
 * Phrases that express a taste, by `type`:
 * - `verb` needs a person before it and takes the foods after it: "we love garlic".
 * - `predicate` takes the foods before it: "olives are gross".
 * - `noun` takes the foods before it and needs a person before them: "I'm a cheese person".
 * - `request` takes the foods after it: "extra garlic".
 * - `swap` has one food going out and one coming in.
 */
export const TASTE_CUES = [
  {
    type: 'verb',
    kind: 'like',
    weight: WEIGHTS.strongOpinion,
    phrases: 'love, luv, adore, crazy about, mad about, obsessed with, cant get enough, sucker for, could live on',
  },
  {
    type: 'verb',
    kind: 'like',
    weight: WEIGHTS.opinion,
    phrases: 'like, liked, loved, enjoy, enjoyed, prefer, into, fan of, fond of, keen on, partial to, care for, big on',
  },
  {
    type: 'verb',
    kind: 'dislike',
    weight: WEIGHTS.strongOpinion,
    phrases: `hate, hated, detest, loathe, despise, cant stand, cannot stand, can not stand, cant bear, cant stomach,
      wont eat, wont touch, wont go near, will not eat, refuse to eat`,
  },
  {
    type: 'verb',
    kind: 'dislike',
    weight: WEIGHTS.opinion,
    phrases: `dislike, disliked, dont eat, doesnt eat, do not eat, does not eat, never eat, gone off, cant handle,
      cant do`,
  },
  {
    type: 'predicate',
    kind: 'like',
    weight: WEIGHTS.opinion,
    phrases: 'my favorite, my favourite, our favorite, our favourite, the best, delicious',
  },
  {
    type: 'predicate',
    kind: 'dislike',
    weight: WEIGHTS.opinion,
    phrases: `gross, disgusting, revolting, vile, nasty, awful, horrible, the worst, not my thing, not for me,
      not for us, isnt my thing, arent my thing, isnt for me, arent for me, taste like soap, hard no`,
  },
  { type: 'noun', kind: 'like', weight: WEIGHTS.opinion, phrases: 'person, people, fan, lover, fiend, addict' },
  { type: 'noun', kind: 'dislike', weight: WEIGHTS.opinion, phrases: 'hater' },
  {
    type: 'request',
    kind: 'like',
    weight: WEIGHTS.request,
    phrases: 'more, extra, double, add, increase, plenty of, load of, make it',
  },
  {
    type: 'request',
    kind: 'dislike',
    weight: WEIGHTS.request,
    phrases: `no, no more, without, omit, skip, leave out, leave off, take out, remove, drop, hold the, less, fewer,
      reduce, cut back on, cut down on, easy on, too, not too, nothing too, nothing`,
  },
  {
    type: 'swap',
    phrases: 'swap, replace, substitute, sub, switch, trade, instead of, in place of, rather than',
  },
]

/** Tastes that are no single food, each with its wordings. */
export const PHRASES_BY_FLAVOR = {
  'spicy food': 'spicy, spicier, spiciness, fiery',
  'sweet flavors': 'sweet, sweeter, sweetness, sugary',
  'sour flavors': 'sour, tangy, tangier, acidic, acidity',
  'bitter flavors': 'bitterness, bitter flavor, bitter flavour, bitter food, bitter drink',
  'smoky flavors': 'smoky, smokey, smokier',
  'salty food': 'salty, saltier',
  'creamy food': 'creamy, creamier',
  'crispy food': 'crispy, crispier, crunchy, crunchier',
  'fried food': 'fried food, deep fried food',
  'greasy food': 'greasy, oily',
}

/** These narrow the food after them into another subject: disliking raw onion is not disliking onion. */
export const PREPARATION_WORDS = createWordSet(`
  raw cooked boiled steamed fried grilled roasted smoked pickled canned tinned frozen dried overcooked undercooked burnt
  soggy mushy runny rare cold dry
`)

/** Words that may stand between a cue and its foods, or between two foods of a list. */
export const LIST_FILLER_WORDS = createWordSet(`
  and or nor the a an any all most some of much many lot bit little really very especially even kind taste flavor
  flavour texture smell food dish thing stuff anything everything eating fresh good chopped sliced grated toasted cup
  tbsp tablespoon tsp teaspoon g oz ml lb pinch handful it / &
`)

export const COPULA_WORDS = createWordSet('is are isnt arent')

export const THIRD_PERSON_AUXILIARIES = createWordSet('does doesnt cant wont')

/** Before a verb, these carry its person over from the previous verb. */
export const CONJUNCTIONS = createWordSet('and but ,')

/** With no person before them, these are prepositions: "like pad thai". */
export const PREPOSITION_CUES = createWordSet('like into')

/** Join two foods into one subject: "pineapple on pizza". */
export const COMPOUND_PREPOSITIONS = createWordSet('on in')
