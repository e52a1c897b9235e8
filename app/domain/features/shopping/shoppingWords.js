import { createWordSet } from '../../text/wordLists'

// A word that no list here drops keeps two names apart, so an unknown variety is never merged away.

/** Say what the cook does to a food. */
export const PREPARATION_WORDS = createWordSet(`
  beaten bruised chilled chopped cleaned coarsely cold cooled cored cracked crumbled cubed defrosted deseeded deveined
  diced divided drained finely firmly freshly grated halved heaped heaping hulled juiced julienned level lightly
  loosely lukewarm mashed melted minced packed peeled quartered rinsed room roughly scalded scrubbed shaved shredded
  sifted sliced smashed snipped softened squeezed stemmed temp temperature thawed thickly thinly tightly torn trimmed
  warm warmed washed whisked zested
`)

export const STOP_WORDS = createWordSet(`
  additional as desired favorite favourite garnish good lots more needed optional overripe preferred pure quality ripe
  some taste very your
`)

/** Make no difference to what is bought for a food that is sold ungraded. "Large shrimp" stay large. */
export const PRODUCE_DESCRIPTORS = createWordSet('big fresh large lg lrg md med medium size sized sm small whole')

/** What the cook cuts a fruit or vegetable into. */
export const CUT_NOUNS = createWordSet('chunks cubes florets pieces slices wedges')

export const CAN_WORDS = createWordSet('can canned jar jarred tin tinned')

export const PACKAGED_WORDS = createWordSet('bottle bottled candied carton dried liquid powder preserved')

/** Describe rice or pasta that is bought dry. */
export const HOME_COOKED_WORDS = createWordSet('boiled cooked day hot leftover old steamed')

/** Lemmas that show that it is bought cooked. */
export const SOLD_COOKED_WORDS = createWordSet(
  'frozen microwavable microwave pack package packet pouch pre precooked ready',
)

/** Change the product even from a note: "peas (frozen)", "butter, unsalted". */
export const VARIETY_WORDS = createWordSet(`
  and black bone boneless brown canned cooked dairy dark dried free fresh frozen gluten green ground in light on red
  salted skin skinless smoked sweetened tinned unsalted unsweetened vegan white yellow
`)

/** Left at either end of a name once its preparation words are dropped. */
export const CONNECTORS = createWordSet('& a an and in of or the to with')

/** Lemmas that show an herb to be fresh. */
export const FRESH_HERB_CUES = createWordSet(
  'bunch chopped cup fresh freshly garnish handful leaf minced sliced snipped sprig stalk stem torn',
)

export const DRIED_HERB_CUES = createWordSet('dried dry flake frozen ground paste powder rubbed')

export const HERB_PARTS = createWordSet('leaves sprigs')

export const WORD_SYNONYMS = new Map([
  ['broth', 'stock'],
  ['chili', 'chile'],
  ['chilli', 'chile'],
  ['filet', 'fillet'],
  ['jarred', 'canned'],
  ['tinned', 'canned'],
  ['yoghurt', 'yogurt'],
])

/** Water or ice with any other keyword is bought: "kewra water". */
export const TAP_WATER_KEYWORDS = createWordSet('ice pasta starchy tap tepid water')
