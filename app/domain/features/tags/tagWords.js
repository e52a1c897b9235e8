import { createWordSet, splitList } from '../../text/wordLists'

// Each table maps a tag to the phrases that suggest it, in the singular and without accents.

/** Matched against the title. */
export const COURSE_PHRASES = {
  breakfast: `breakfast, brunch, pancake, waffle, crepe, french toast, avocado toast, omelet, omelette, frittata,
    granola, muesli, oatmeal, porridge, overnight oat, scrambled egg, benedict, shakshuka, huevo, hash brown, muffin,
    scone, cinnamon roll, sweet roll, chia pudding, yogurt bowl, smoothie bowl`,
  appetizer: `appetizer, canape, bruschetta, crostini, deviled egg, dip, hummus, guacamole, nacho, spring roll,
    egg roll, pate, tapa, ceviche, crab cake, scallion pancake`,
  soup: `soup, chowder, bisque, broth, gazpacho, minestrone, ramen, pho, laksa, consomme, borscht, pozole`,
  stew: `stew, chili, chilli, con carne, goulash, gumbo, tagine, cassoulet, bourguignon, coq au vin, hot pot, birria`,
  curry: 'curry, masala, korma, vindaloo, dal, dhal, rendang, butter chicken',
  salad: 'salad, slaw, coleslaw, tabbouleh, panzanella, leek vinaigrette',
  sandwich: `sandwich, burger, cheeseburger, hamburger, slider, melt, panini, toastie, grilled cheese, blt, reuben,
    hoagie, banh mi, sloppy joe, croque`,
  pizza: 'pizza, calzone',
  side: 'side dish, fries, mashed potato, roast potato, roasted potato, baked bean, gratin, pilaf, stuffing',
  bread: `bread, loaf, roll, bun, baguette, focaccia, brioche, challah, bagel, croissant, flatbread, naan, cornbread,
    sourdough, ciabatta, tortilla, dough`,
  dessert: `dessert, cake, cupcake, cheesecake, shortcake, cookie, shortbread, snickerdoodle, brownie, blondie, cobbler,
    crumble, mousse, custard, brulee, ice cream, gelato, sorbet, trifle, tiramisu, pavlova, meringue, macaron, macaroon,
    fudge, brittle, toffee, donut, doughnut, panna cotta, posset, flan, baklava, frosting, icing, fondant, sundae, pie,
    tart, cake roll, swiss roll, smore`,
  sauce: 'sauce, dressing, vinaigrette, gravy, pesto, salsa, chutney, marinade, mayonnaise, aioli, chimichurri, glaze',
  preserve: 'jam, marmalade, pickle, pickled, sauerkraut',
  snack: 'snack, popcorn, energy bite, energy ball, trail mix, granola bar, cracker',
  main: `casserole, pot pie, shepherds pie, cottage pie, meat loaf, meatloaf, lasagna, lasagne, risotto, paella, taco,
    taquito, burrito, enchilada, fajita, quesadilla, stir fry, fried rice, jambalaya, bolognese, mac and cheese, quiche,
    fish cake, cabbage roll, gnocchi, pierogi`,
}

/** Matched against the title. Only a name or a dish that belongs to one cuisine is listed. */
export const CUISINE_PHRASES = {
  italian: `italian, tuscan, sicilian, risotto, lasagna, lasagne, carbonara, bolognese, puttanesca, cacio e pepe,
    amatriciana, cacciatore, parmigiana, piccata, osso buco, gnocchi, minestrone, focaccia, tiramisu, panna cotta,
    margherita, bruschetta, caprese, panzanella, gelato`,
  french: `french, provencal, nicoise, bourguignon, coq au vin, cassoulet, ratatouille, bouillabaisse, tatin, brulee,
    au poivre, frites, croque, meuniere, dauphinoise, clafoutis`,
  mexican: `mexican, taco, taquito, burrito, enchilada, quesadilla, fajita, tamale, pozole, birria, carnitas, barbacoa,
    al pastor, rancheros, chilaquiles, guacamole, elote`,
  indian: 'indian, tikka, masala, tandoori, korma, vindaloo, biryani, dal, dhal, saag, samosa, naan, butter chicken',
  chinese: 'chinese, sichuan, szechuan, cantonese, kung pao, mapo, chow mein, lo mein, char siu, wonton, dan dan',
  japanese: `japanese, ramen, udon, soba, sushi, teriyaki, tempura, katsu, tonkatsu, yakitori, sukiyaki, onigiri, gyoza,
    okonomiyaki`,
  korean: 'korean, bulgogi, bibimbap, kimchi, japchae, tteokbokki, jjigae',
  thai: 'thai, tom yum, tom kha, massaman, panang, larb, pad see ew',
  vietnamese: 'vietnamese, pho, banh mi',
  filipino: 'filipino, sinigang, pancit, lumpia',
  greek: 'greek, souvlaki, moussaka, spanakopita, tzatziki, gyro',
  spanish: 'spanish, basque, paella, gazpacho, patatas bravas',
  'middle eastern': 'middle eastern, lebanese, persian, falafel, shawarma, hummus, tabbouleh, fattoush, baba ganoush',
  turkish: 'turkish, lahmacun, menemen',
  moroccan: 'moroccan, tagine',
  'west african': 'west african, nigerian, ghanaian, jollof',
  caribbean: 'caribbean, jamaican, cuban, jerk',
  cajun: 'cajun, creole, jambalaya, gumbo, etouffee',
  german: 'german, sauerbraten, spaetzle',
  polish: 'polish, pierogi',
  hungarian: 'hungarian, goulash, paprikash',
}

/** Phrases with a cuisine's name that say nothing about the cuisine. */
export const NON_CUISINE_PHRASES = splitList(`french toast, french fries, french bean, french press, french dip,
  greek yogurt, greek yoghurt, italian sausage, german chocolate, thai basil, spanish onion`)

/** Matched against the title and the steps. The first tag that matches is used, so the most specific come first. */
export const METHOD_PHRASES = {
  'sous vide': 'sous vide',
  'slow cooker': 'slow cooker, crockpot, crock pot',
  'pressure cooker': 'pressure cooker, instant pot, pressure cook',
  'air fryer': 'air fryer, airfryer, air fry',
  smoker: 'smoker',
  grill: `the grill, a grill, your grill, preheat grill, heat grill, on grill, gas grill, hot grill, outdoor grill,
    grill grate, grill over, grill for, grill until, the barbecue, a barbecue, charcoal, coals`,
  griddle: 'griddle, flat top',
  'stir-fry': 'stir fry, stir fried',
  'deep-fry': 'deep fry, deep fried, deep fryer, deep frying, deep fat',
  braise: 'braise, braised',
  'no-bake': 'no bake',
  bake: 'bake',
  roast: 'roast for, roast until, roast in, roast at, roast the, and roast, to roast, oven roasted',
  'pan-fry': 'pan fry, pan fried, pan seared, shallow fry',
  broil: 'broil, broiler, under the grill, under a grill, under a hot grill, under the hot grill',
  steam: 'steamer',
  poach: 'poach',
}

/** Matched against the title only: in a step, "roasted" more often describes an ingredient. */
export const TITLE_METHOD_PHRASES = { bake: 'baked', roast: 'roasted', grill: 'grilled', steam: 'steamed' }

/** Phrases with a method's name that do not use the method. */
export const NON_METHOD_PHRASES = splitList(`a grill pan, the grill pan, hot grill pan, or pressure cooker,
  or instant pot, or slow cooker, or air fryer, grilled cheese, dry roast, pan roasted, skillet roasted`)

/** Matched against a drink's title. */
export const DRINK_TYPE_PHRASES = {
  syrup: 'syrup, cordial, shrub, grenadine, orgeat, oleo saccharum, sour mix',
  infusion: 'infusion, tincture, bitters, solution, liqueur',
  garnish: `garnish, rim, twist, wheel, peel, cherries, salt, sugar, ice cube, candied, dehydrated`,
  smoothie: 'smoothie, milkshake, shake, lassi',
  coffee: 'coffee, latte, cappuccino, espresso, mocha, cold brew, cafe',
  tea: 'tea, chai, matcha',
  'hot chocolate': 'hot chocolate, cocoa',
  'soft drink': 'lemonade, limeade, juice, agua fresca, horchata',
}

/** Matched against the title. */
export const REGISTER_PHRASES = {
  weeknight: 'weeknight, sheet pan, one pan, one pot, traybake, tray bake, stir fry, fried rice',
  sunday_supper: `sunday, pot roast, roast chicken, roast beef, roast pork, pork roast, roast lamb, roast turkey,
    roasted turkey, leg of lamb, prime rib, lasagna, lasagne, pot pie, shepherds pie, cottage pie, ragu, braised,
    chicken and dumpling, sauerbraten`,
  backyard_fire: 'campfire, cookout',
  diner: `diner, patty melt, tuna melt, grilled cheese, club sandwich, blt, reuben, sloppy joe, cheeseburger, burger,
    hamburger, meatloaf, hash brown, corned beef hash, home fries, buttermilk pancake, french toast,
    chicken fried steak, biscuit and gravy, milkshake`,
  bistro: `bistro, coq au vin, bourguignon, frites, au poivre, french onion soup, nicoise, croque, confit, cassoulet,
    moules, meuniere, tatin, brulee, tartare, leek vinaigrette, lyonnaise, quiche lorraine`,
  chefs_table: 'chefs table, tasting menu, espuma, veloute, consomme, gelee, crudo, ballotine',
}

/** The least effort that a phrase in the title or the steps implies, whatever times the steps state. */
export const EFFORT_PHRASES = {
  standard: 'overnight, knead, doubled in size, double in size, until doubled, several hours, few hours',
  project: 'laminate, lamination, temper the chocolate, pasta machine, smoker, bulk ferment, bulk fermentation',
}

export const NON_EFFORT_PHRASES = splitList('or overnight, to overnight, even overnight')

/** In a step, these show that the recipe is a mixed drink. */
export const MIXING_WORDS = createWordSet('ice shaker rock')

/** In a title, these start the accompaniment or the subtitle. */
export const DISH_NAME_BOUNDARIES = createWordSet('with in on over for ( { [ |')

/** Spirits that are added by the dash. */
export const ACCENT_SPIRIT_WORDS = createWordSet('bitter absinthe dash drop rinse spray')

/** A protein with one of these on its line only flavours the dish, unless the title names it. */
export const ACCENT_MEAT_WORDS = createWordSet(`
  bacon chorizo pancetta prosciutto anchovy bonito lard dripping optional
`)

/** A line with one of these is an imitation of the meat that it names. */
export const IMITATION_MEAT_WORDS = createWordSet('vegan vegetarian veggie meatless plant')

/** Too general to be the tag of a main ingredient. */
export const GENERAL_TAGS = createWordSet('wheat gluten fruit vegetable')
