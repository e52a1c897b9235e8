import { createWordSet, splitList } from './wordLists'

/** Phrases that include a food's name and are not food. */
export const NON_FOOD_PHRASES = splitList(`cake pan, cake tin, cake stand, cake board, cake ring, cake plate, cake rack,
  muffin pan, muffin tin, muffin tray, muffin cup, muffin case, muffin paper, cupcake pan, cupcake tin, cupcake case,
  cupcake paper, cookie sheet, cookie tray, cookie jar, biscuit tin, pie dish, pie pan, pie plate, pie tin, pie weight,
  tart pan, tart tin, tart ring, flan tin, flan dish, quiche dish, quiche pan, bread pan, bread tin, sandwich tin,
  sandwich bag, brownie pan, brownie tin, doughnut pan, donut pan, crepe pan, omelet pan, omelette pan, lasagna pan,
  lasagne dish, paella pan, pizza stone, pizza steel, pizza peel, pizza pan, pizza oven, pizza wheel, jelly roll pan,
  swiss roll tin, souffle dish, gratin dish, custard cup, pudding basin, waffle iron, pastry bag, pastry board,
  pastry wheel, pasta pot, pasta bowl, soup pot, soup bowl, soup spoon, soup plate, stock pot, sauce pan, salad bowl,
  salad plate, gravy boat, butter dish, butter paper, butter muslin, cheese cloth, milk pan, nut milk bag, egg cup,
  egg ring, fish slice, fish kettle, garlic press, tortilla press, tofu press, citrus press, cookie press, panini press,
  tea towel, tea spoon, tea cup, coffee filter, coffee cup, coffee mug, wine glass, champagne glass, champagne flute,
  champagne coupe, beer glass, beer mug, whiskey glass, whisky glass, brandy glass, brandy snifter, sherry glass,
  baking bean, ceramic bean, wood chip, water bath, ice bath, bain marie, hard crack, bite size, salt cellar,
  beef up, fish out, fish them out, fish it out, cream together, dab of, pan fry, pan fried, sole purpose,
  game changer, game day, game plan, in a nutshell, cold turkey, flour sack, egg shaped, pastry blender`)

/** After a food's name, these make it a tool or a comparison: "potato masher", "walnut-sized". */
export const NON_FOOD_SUFFIXES = createWordSet(`masher, ricer, peeler, grater, zester, squeezer, juicer, reamer, corer,
  pitter, baller, knife, cutter, slicer, grinder, mill, maker, machine, cooker, thermometer, spatula, brush, scraper,
  mallet, tenderizer, tenderiser, pounder, spinner, sifter, strainer, frother, timer, tester, liner, mold, mould,
  opener, sized, size`)

/**
 * Names that, in running text, are more often a verb, a part of another food or whatever the recipe is making:
 * "toast the spices", "remove the ribs", "pour in the batter".
 */
export const AMBIGUOUS_NAMES = createWordSet(`roll, wrap, toast, chops, mince, rib, breast, wing, thigh, shank, loin,
  fillet, filet, cutlet, steak, marrow, tongue, meat, dripping, crackling, game, sole, char, perch, ray, pike, skate,
  fluke, smelt, frank, chuck, flank, blood, curd, crumb, crumble, crust, dough, batter, battered, loaf, cake, cupcake,
  cookie, biscuit, muffin, brownie, pancake, waffle, crepe, pie, tart, pastry, bun, scone, doughnut, donut, dumpling,
  fritter, nugget, pizza, sandwich, burger, patty, meatball, kebab, taco, frosting, icing, custard, pudding, mousse,
  caramel, ganache, roux, gravy, sauce, dressing, vinaigrette, slaw, soup, broth, salad, curry, starter, sponge,
  streusel, fudge, truffle, candy, brittle, chip, squash, juice, spice, seasoning, herb, vegetable, veggie, veg, fruit,
  seed, grain, greens, syrup, pickle, date, rose, pulse, ice, flatbread, cracker, breading, breaded, stuffing, fries,
  sprout, cheesy, alcohol, spirit, liquor`)
