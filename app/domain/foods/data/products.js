import { createWordSet, splitList } from '../../text/wordLists'

/** Preparation words that name a product when they describe one of these families: "sliced almonds", "minced beef". */
export const PRODUCT_FAMILIES_BY_WORD = new Map([
  ['cracked', createWordSet('grain')],
  ['minced', createWordSet('beef game lamb meat pork poultry spice')],
  ['shredded', createWordSet('beef dried_fruit grain meat pork poultry')],
  ['sliced', createWordSet('bread nut')],
])

const GROUND_SPICE_IDS = splitList(`allspice, cayenne, cinnamon, cumin, nutmeg, paprika, smoked paprika, sumac,
  sweet paprika, turmeric, white pepper`)

/** Words that add nothing to one food's name: cumin is ground unless the line says otherwise. */
export const IMPLIED_WORDS_BY_FOOD_ID = new Map([
  ...GROUND_SPICE_IDS.map(id => [id, ['ground']]),
  ['all purpose flour', ['unbleached']],
  ['black pepper', ['coarse', 'fresh', 'ground']],
  ['flat leaf parsley', ['italian']],
  ['garlic', ['crushed']],
  ['granulated sugar', ['white']],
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
    scallion, serrano, shrimp, sour cream, superfine sugar, vanilla extract, vegetable oil, yellow onion, zucchini`),
)

/** What a recipe means by the general name. The list shows the more specific name of the two. */
export const GENERAL_NAMES_BY_FOOD_ID = new Map([
  ['all purpose flour', 'flour'],
  ['extra virgin olive oil', 'olive oil'],
  ['flat leaf parsley', 'parsley'],
  ['granulated sugar', 'sugar'],
])

/** What most kitchens always have. Their other kinds, such as garlic salt and truffle oil, are bought. */
export const STAPLE_FOOD_IDS = new Set(
  splitList(`black pepper, canola oil, cooking spray, extra virgin olive oil, flaky salt, kosher salt, oil, olive oil,
    peppercorn, rock salt, salt, sea salt, table salt, vegetable oil`),
)
