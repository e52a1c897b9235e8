import { createWordSet, splitList } from '../../text/wordLists'

export const WEIGHTS = { strongOpinion: 0.6, opinion: 0.45, request: 0.2, incidental: 0.1 }

/**
 * Phrases that express a taste, by `type`:
 * - `verb` needs a person before it and takes the foods after it: "we love garlic".
 * - `idiom` takes the foods after it: "nothing beats a ripe mango".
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
    phrases: `love, luv, adore, crazy about, crazy for, mad about, mad for, nuts about, nuts for, wild about,
      obsessed with, addicted to, hooked on, in love with, cant get enough, cant get enough of, cannot get enough,
      cant resist, cant live without, cant say no to, sucker for, could live on, would live on, could live off,
      would live off, live for, go mad for, go crazy for, go wild for, go nuts for, soft spot for, weakness for,
      a thing for, all about, swear by, could happily eat, never get tired of, never tire of, never get sick of,
      never say no to, will eat anything with`,
  },
  {
    type: 'verb',
    kind: 'like',
    weight: WEIGHTS.opinion,
    phrases: `like, liked, loved, loving, adored, enjoy, enjoyed, prefer, into, fan of, lover of, fond of, keen on,
      partial to, care for, cared for, big on, huge on, devour, devoured, wolf down, gobble up, get on with, will touch,
      able to stomach`,
  },
  {
    type: 'idiom',
    kind: 'like',
    weight: WEIGHTS.opinion,
    phrases: `nothing beat, cant beat, never have too much, never have too many, no such thing as too much,
      cant go wrong with, nothing better than, nothing make me happier than`,
  },
  {
    type: 'verb',
    kind: 'dislike',
    weight: WEIGHTS.strongOpinion,
    phrases: `hate, hated, detest, loathe, despise, cant stand, cannot stand, can not stand, cant bear, cant stomach,
      wont eat, wont touch, wont go near, wont go anywhere near, cant be doing with, will not eat, refuse to eat,
      refuse to touch, refuse, cant abide, cannot abide, cannot bear, cannot stomach, cant face, aversion to,
      grossed out by, repulsed by`,
  },
  {
    type: 'verb',
    kind: 'dislike',
    weight: WEIGHTS.opinion,
    phrases: `dislike, disliked, dislike of, dislike for, dont eat, doesnt eat, do not eat, does not eat, never eat,
      gone off, cant handle, cant do, went off, cant deal with, cant get on with,
      pick out, turn his nose up at, turn her nose up at,
      turn their nose up at, could do without, sick of, tired of, fed up with, gag at, gag on`,
  },
  {
    type: 'predicate',
    kind: 'like',
    weight: WEIGHTS.opinion,
    phrases: `favorite, favourite, fave, fav, the best, delicious, amazing, heaven, heavenly, yum, yummy, my weakness,
      my jam, my thing, my happy place, hit, winner, goes down well, go down well, went down well, go down a treat,
      goes down a treat, popular here, popular with, grown on me, make everything better,
      do it for me, does it for me, done it for me, on everything, in everything`,
  },
  {
    type: 'predicate',
    kind: 'dislike',
    weight: WEIGHTS.opinion,
    phrases: `gross, disgusting, revolting, vile, nasty, awful, horrible, the worst, not for me, not for us,
      isnt for me, arent for me, isnt for us, arent for us, like soap, of soap, hard no, hard pass, no from me,
      no from us, least favorite, least favourite, foul, grim, horrid, repulsive, yuck, yucky, ew, eww, ick, my nemesis,
      gross me out, grossed me out, make me gag, make him gag, make her gag, put me off, turn my stomach,
      do nothing for me, does nothing for me, not my cup of tea, isnt my cup of tea, arent my cup of tea, overrated,
      evil, unpleasant, terrible, inedible, ruin`,
  },
  {
    type: 'noun',
    kind: 'like',
    weight: WEIGHTS.opinion,
    phrases: 'person, people, family, household, fan, fanatic, lover, fiend, addict',
  },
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
  raw cooked boiled steamed fried grilled roasted smoked pickled canned tinned frozen dried overcooked undercooked
  burnt soggy mushy runny rare cold dry
`)

/** Words that may stand between a cue and its foods, or between two foods of a list. */
export const LIST_FILLER_WORDS = createWordSet(`
  and or nor the a an any all most some of much many lot bit little really very especially even kind taste flavor
  flavour texture smell food dish thing stuff anything everything eating fresh good chopped sliced grated toasted cup
  tbsp tablespoon tsp teaspoon g oz ml lb pinch handful it every roast ripe proper nice decent strong with sort type /
  &
`)

export const COPULA_WORDS = createWordSet('is are isnt arent')

export const THIRD_PERSON_AUXILIARIES = createWordSet('does doesnt cant wont')

/** Before a verb, these carry its person over from the previous verb. */
export const CONJUNCTIONS = createWordSet('and but ,')

/** With no person before them, these are prepositions: "like pad thai". */
export const PREPOSITION_CUES = createWordSet('like into')

/** Join two foods into one subject: "pineapple on pizza". */
export const COMPOUND_PREPOSITIONS = createWordSet('on in')

/** Words that may stand between a food and what is said of it, besides AUXILIARY_WORDS. They are lemmas. */
export const LINKING_WORDS = createWordSet(`
  my our his her their the kid family absolute time it theyre they think find taste smell thing dish by far hand down
  of two three top ? , = - :
`)

/** After a verb, these stand for an earlier food: "I hate the stuff". */
export const ANAPHORIC_OBJECTS = splitList('it, them, em, the stuff, the taste, the texture, the smell, the things')

/** After one of those, these show that it stands for something else: "I love it when…". */
export const CLAUSAL_COMPLEMENTS = createWordSet('when if that to of with in on')

export const SUBJECT_PRONOUNS = createWordSet('it they theyre')
