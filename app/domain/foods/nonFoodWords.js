import { createWordSet, splitList } from '../text/wordLists'

/** Phrases that include a food's name and are never food. */
export const NON_FOOD_PHRASES = splitList(`cake pan, cake tin, cake stand, cake board, cake ring, cake plate, cake rack,
  muffin pan, muffin tin, muffin tray, muffin cup, muffin case, muffin paper, cupcake pan, cupcake tin, cupcake case,
  cupcake paper, cookie sheet, cookie tray, cookie jar, jam jar, jelly jar, cookie scoop, biscuit tin, pie dish,
  pie pan, pie plate, pie tin, pie weight, tart pan, tart tin, tart ring, flan tin, flan dish, quiche dish, quiche pan,
  bread pan, bread tin, loaf pan, loaf tin, sandwich tin, sandwich bag, brownie pan, brownie tin, doughnut pan,
  donut pan, lamington tin, lamington pan, madeleine pan, madeleine tin, popover pan, crepe pan, omelet pan,
  omelette pan, lasagna pan, lasagne dish, paella pan, pizza stone, pizza steel, pizza peel, pizza pan, pizza oven,
  pizza wheel, jelly roll pan, jelly roll style, swiss roll tin, souffle dish, gratin dish, custard cup, pudding basin,
  waffle iron, pastry bag, pastry board, pastry wheel, pastry brush, pastry blender, ice cream scoop, pasta pot,
  soup pot, soup bowl, soup spoon, soup plate, stock pot, sauce pan, salad bowl, salad plate, cereal bowl, gravy boat,
  butter paper, butter muslin, cheese cloth, milk pan, nut milk bag, egg ring, fish kettle, garlic press,
  tortilla press, tofu press, citrus press, cookie press, panini press, sushi mat, tea towel, tea spoon, tea cup,
  coffee filter, coffee cup, coffee mug, wine glass, champagne glass, champagne flute, champagne coupe, beer glass,
  beer mug, whiskey glass, whisky glass, brandy glass, brandy snifter, sherry glass, baking bean, ceramic bean,
  wood chip, water bath, ice bath, plastic wrap, cling wrap, saran wrap, food wrap, beeswax wrap, wafer thin, sake of,
  at bay, sole purpose, seed and rib, stem and rib, rib and seed, rib and leaf, white rib, game changer, game day,
  sweet baby ray, selfish, unselfish, standoffish`)

/** After a food's name, these make it a tool or a measure: "potato masher", "walnut sized". */
export const NON_FOOD_SUFFIXES = createWordSet(`
  masher ricer peeler grater zester squeezer juicer reamer corer pitter baller knife cutter slicer grinder mill maker
  machine cooker thermometer spatula scraper hook mallet tenderizer tenderiser pounder spinner sifter strainer frother
  timer tester liner mold mould sized wood
`)

/** These make a comparison only after a hyphen: "walnut-size" is no food, but "2 eggs size M" are. */
export const HYPHENATED_NON_FOOD_SUFFIXES = createWordSet('size like shaped colored coloured')

/** Food names that are also common verbs, adjectives or other nouns: "toast the spices", "sweet and tart". */
export const HOMONYMS = createWordSet(`
  roll wrap toast tart chops mince crumble crumb crust char ray smelt fluke frank chuck game speck gummy brittle cheesy
  tare sponge starter rose date pulse spirit dripping crackling snag damper blood tongue nugget gluten alcohol chilly
`)

/**
 * Names that, in a step, are more often a homonym, a part of another food or whatever the recipe is making:
 * "remove the ribs", "pour in the batter".
 */
export const AMBIGUOUS_NAMES = new Set([
  ...HOMONYMS,
  ...splitList(`rib, breast, giblet, wing, thigh, shank, loin, fillet, filet, cutlet, steak, flank, marrow, meat, sole,
    perch, pike, skate, curd, dough, batter, battered, loaf, cake, sponge cake, cupcake, cookie, biscuit, muffin,
    brownie, pancake, waffle, crepe, pie, pastry, bun, scone, doughnut, donut, dumpling, fritter, pizza, sandwich,
    burger, patty, meatball, kebab, taco, frosting, icing, buttercream, custard, pudding, mousse, caramel, ganache,
    roux, gravy, sauce, dressing, vinaigrette, slaw, soup, broth, salad, curry, streusel, crumble topping, fudge,
    truffle, candy, chip, squash, juice, spice, seasoning, herb, vegetable, veggie, veg, fruit, seed, grain, greens,
    syrup, pickle, ice, flatbread, cracker, breading, breaded, stuffing, fries, sprout, liquor, starch, pectin,
    sourdough, butter cream, dairy, citrus, poultry, seafood, legume, masala, compote, carcass, jus`),
])
