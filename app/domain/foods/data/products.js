import { createListMap, createWordSet, splitList } from '../../text/wordLists'

/** Preparation words that name a product when they describe one of these families: "sliced almonds", "minced beef". */
export const PRODUCT_FAMILIES_BY_WORD = new Map([
  ['cracked', createWordSet('grain')],
  ['minced', createWordSet('beef game lamb meat pork poultry spice')],
  ['shredded', createWordSet('beef dried_fruit grain meat pork poultry')],
  ['sliced', createWordSet('bread nut')],
])

const GROUND_SPICE_IDS = splitList(`allspice, cayenne, cinnamon, cumin, nutmeg, paprika, smoked paprika, sumac,
  sweet paprika, turmeric, white pepper`)

/** Words that add nothing to the name of any food of a family. */
export const IMPLIED_WORDS_BY_FAMILY = createListMap({
  egg: 'boiled, extra, hard, soft',
  grain: 'dry, uncooked',
  nut: 'halves, pieces, toasted',
  pasta: 'dried, dry, uncooked',
  seed: 'toasted',
  stock: 'boiling, hot',
})

/** Words that add nothing to the name of a food and its kinds: cumin is ground unless the line says otherwise. */
export const IMPLIED_WORDS_BY_FOOD_ID = new Map([
  ...GROUND_SPICE_IDS.map(id => [id, ['ground']]),
  ['all purpose flour', ['unbleached']],
  ['black pepper', ['coarse', 'crushed', 'fresh', 'ground']],
  ['butter', ['soft']],
  ['flat leaf parsley', ['italian']],
  ['garlic', ['crushed']],
  ['granulated sugar', ['white']],
  ['milk', ['hot']],
  ['parmesan', ['fresh']],
])

/**
 * The foods whose lexicon synonyms all name one product. The lexicon serves allergy checks, so others join products
 * that a shopper must tell apart, such as salmon fillets and salmon steaks.
 */
export const SYNONYMOUS_FOOD_IDS = new Set(
  splitList(`all purpose flour, allspice, apple cider vinegar, arugula, baking soda, bay leaf, beet, bell pepper,
    black pepper, bok choy, breadcrumb, cayenne, celery, chard, chickpea, cilantro, cornstarch, cremini,
    dijon mustard, dill, egg yolk, eggplant, extra virgin olive oil, flat leaf parsley, garlic, ginger,
    granulated sugar, greek yogurt, green bell pepper, ground beef, ground coriander, ground ginger, ground lamb,
    ground pork, half and half, heavy cream, jalapeno, ketchup, mayonnaise, mustard powder, panko, parmesan,
    poblano, powdered sugar, red bell pepper, red pepper flake, rice vinegar, rolled oat, scallion, serrano, shrimp,
    sour cream, superfine sugar, unsalted butter, vanilla extract, vegetable oil, whole milk, yellow onion, zucchini`),
)

/** What a recipe means by the general name. The list shows the more specific name of the two. */
export const GENERAL_NAMES_BY_FOOD_ID = new Map([
  ['all purpose flour', 'flour'],
  ['extra virgin olive oil', 'olive oil'],
  ['flat leaf parsley', 'parsley'],
  ['granulated sugar', 'sugar'],
])

/** The first product of each pair also serves a line that asks for the second. Both are written in lemmas. */
export const GENERAL_PRODUCT_NAMES = new Map([
  ...GENERAL_NAMES_BY_FOOD_ID,
  ['baby spinach', 'spinach'],
  ['boneless skinless chicken breast', 'chicken breast'],
  ['canned chopped tomato', 'canned diced tomato'],
  ['dry red wine', 'red wine'],
  ['dry white wine', 'white wine'],
  ['fine salt', 'salt'],
  ['fine sea salt', 'sea salt'],
  ['light brown sugar', 'brown sugar'],
  ['skinless boneless chicken breast', 'chicken breast'],
  ['table salt', 'salt'],
  ['toasted sesame oil', 'sesame oil'],
  ['unsalted butter', 'butter'],
  ['unsweetened cocoa', 'cocoa'],
  ['white sesame', 'sesame'],
  ['whole milk', 'milk'],
  ['yellow onion', 'onion'],
])

/**
 * Grades and brands, in lemmas. A product with one also serves a line without it. None may stand for a dietary
 * substitute, which a shopper must be able to tell apart.
 */
export const PRODUCT_GRADES = splitList(`cage free, extra lean, extra sharp, free range, full fat, grass fed, lean,
  low salt, low sodium, lower sodium, natural, no salt added, of choice, organic, pasture raised, plain, reduced salt,
  reduced sodium, regular, sharp, store bought,
  diamond crystal, gold medal, heinz, kerrygold, kikkoman, king arthur, lurpak, mccormick, morton`)

/** What most kitchens always have. Their other kinds, such as garlic salt and truffle oil, are bought. */
export const STAPLE_FOOD_IDS = new Set(
  splitList(`black pepper, canola oil, cooking spray, extra virgin olive oil, flaky salt, kosher salt, oil, olive oil,
    peppercorn, rock salt, salt, sea salt, table salt, vegetable oil`),
)
