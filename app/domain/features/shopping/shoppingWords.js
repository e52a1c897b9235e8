import { createWordSet, splitList } from '../../text/wordLists'

// A word that no list here drops keeps two names apart, so an unknown variety is never merged away.

/** Bring a second food into a line: "1/4 cup water mixed with 1 tbsp cornstarch". */
export const MIXING_WORDS = createWordSet('beaten combined diluted dissolved mixed soaked stirred thinned whisked')

/** Say what the cook does to a food. */
export const PREPARATION_WORDS = createWordSet(`
  beaten bruised chilled chopped cleaned coarsely cold cored cracked crumbled cubed deseeded deveined diced divided
  drained finely firmly freshly grated halved heaped heaping juiced julienned level lightly loosely lukewarm mashed
  melted minced packed peeled quartered rinsed room roughly scrubbed shaved shredded sifted sliced smashed snipped
  softened squeezed stemmed temp temperature thickly thinly tightly torn trimmed warm warmed washed whisked zested
`)

export const STOP_WORDS = createWordSet(`
  additional desired favorite favourite garnish good lots more optional preferred pure quality ripe some very your
`)

/** Preparation words that name a product when they describe one of these families: "sliced almonds", "minced beef". */
export const PRODUCT_FAMILIES_BY_WORD = new Map([
  ['cracked', createWordSet('grain')],
  ['minced', createWordSet('beef game lamb meat pork poultry spice')],
  ['shredded', createWordSet('beef dried_fruit grain meat pork poultry')],
  ['sliced', createWordSet('bread nut')],
])

/** Make no difference to what is bought among PRODUCE_FAMILIES. "Large shrimp" stay large. */
export const PRODUCE_DESCRIPTORS = createWordSet('big fresh large lg lrg md med medium size sized sm small whole')

export const PRODUCE_FAMILIES = createWordSet('egg fruit herb mushroom vegetable')

/** Families that are sold both fresh and canned. */
export const PRESERVED_FAMILIES = createWordSet('beef fish fruit legume mushroom pork poultry shellfish vegetable')

export const CAN_WORDS = createWordSet('can canned jar jarred tin tinned')

/** Change the product even from a note: "peas (frozen)", "butter, unsalted". */
export const VARIETY_WORDS = createWordSet(`
  and black bone boneless brown canned cooked dairy dark dried free fresh frozen gluten green ground in light on red
  salted skin skinless smoked sweetened tinned unsalted unsweetened vegan white yellow
`)

/** Left at either end of a name once its preparation words are dropped. */
export const CONNECTORS = createWordSet('& a an and in of or the to with')

export const LIST_SEPARATORS = createWordSet(', & + and')

/** End a list of foods: "salt and pepper, to taste". */
export const REMARK_STARTERS = createWordSet('as for if like optional plus such to with')

/** Introduce what a product comes with: "tuna in oil". */
export const ACCOMPANIMENT_STARTERS = createWordSet('in with')

/** Lemmas that show an herb to be fresh. */
export const FRESH_HERB_CUES = createWordSet(
  'bunch chopped cup fresh freshly garnish handful minced sliced snipped sprig stalk stem torn',
)

export const DRIED_HERB_CUES = createWordSet('dried dry flake frozen ground paste powder rubbed')

export const HERB_PARTS = createWordSet('leaves sprigs')

/** Herbs that are fresh unless the line says otherwise. */
export const SOFT_HERB_IDS = splitList('chervil, chive, cilantro, fennel frond, lemongrass, mint, parsley, thai basil')

const GROUND_SPICE_IDS = splitList(`allspice, cayenne, cinnamon, cumin, nutmeg, paprika, smoked paprika, sumac,
  sweet paprika, turmeric, white pepper`)

/** Words that add nothing to one food's name: cumin is ground unless the line says otherwise. */
export const IMPLIED_WORDS_BY_FOOD_ID = new Map([
  ...GROUND_SPICE_IDS.map(id => [id, ['ground']]),
  ['black pepper', ['coarse', 'fresh', 'ground']],
  ['flat leaf parsley', ['italian']],
  ['garlic', ['crushed']],
])

/**
 * The foods whose lexicon synonyms all name one product. The lexicon serves allergy checks, so others join products
 * that a shopper must tell apart, such as salmon fillets and salmon steaks.
 */
export const SYNONYMOUS_FOOD_IDS = new Set(
  splitList(`all purpose flour, allspice, apple cider vinegar, arugula, baking soda, bay leaf, beet, bell pepper,
    black pepper, bok choy, cayenne, celery, chard, chickpea, cilantro, cornstarch, cremini, dill, egg yolk, eggplant,
    extra virgin olive oil, flat leaf parsley, garlic, ginger, granulated sugar, greek yogurt, green bell pepper,
    ground beef, ground coriander, ground ginger, ground lamb, ground pork, half and half, heavy cream, jalapeno,
    ketchup, mayonnaise, panko, parmesan, poblano, powdered sugar, red bell pepper, red pepper flake, rice vinegar,
    scallion, serrano, shrimp, sour cream, superfine sugar, vanilla extract, yellow onion, zucchini`),
)

/** What a recipe means by the general name. The list shows the more specific name of the two. */
export const GENERAL_NAMES_BY_FOOD_ID = new Map([
  ['all purpose flour', 'flour'],
  ['extra virgin olive oil', 'olive oil'],
  ['flat leaf parsley', 'parsley'],
  ['granulated sugar', 'sugar'],
])

export const WORD_SYNONYMS = new Map([
  ['broth', 'stock'],
  ['chili', 'chile'],
  ['chilli', 'chile'],
  ['filet', 'fillet'],
  ['jarred', 'canned'],
  ['tinned', 'canned'],
  ['yoghurt', 'yogurt'],
])

/** Lemmas of the names for water and ice that nobody buys. */
export const TAP_WATER_WORDS = createWordSet(`
  and boiled boiling cooking cool crushed cube filtered fresh hot ice iced just or pasta plain reserved salted starchy
  tap tepid water
`)
