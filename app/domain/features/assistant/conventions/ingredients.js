// These lists name brands, grades and packaging, which signal a register and which the food table does not record.

import { CASUAL_REGISTERS, listOtherRegisters, RESTAURANT_REGISTERS } from './registerGroups'

export const INGREDIENT_CONVENTIONS = [
  {
    name: 'caviar, wagyu and sea urchin',
    registers: ['chefs_table'],
    phrases: 'caviar, osetra, ossetra, oscietra, wagyu, kobe beef, sea urchin, uni',
    maskingPhrases: 'cowboy caviar, texas caviar, eggplant caviar, aubergine caviar, caviar daubergine',
  },
  {
    name: 'truffles and foie gras',
    registers: RESTAURANT_REGISTERS,
    phrases: 'truffle, truffled, foie gras',
    maskingPhrases: 'chocolate truffle',
  },
  {
    name: 'artisan upgrades',
    registers: listOtherRegisters('diner'),
    phrases: `artisan, artisanal, small batch, cave aged, dry aged, heirloom, heritage, single origin, cultured butter,
      aged balsamic, year old balsamic, balsamic reduction, aged gouda, gruyere, comte, taleggio, brie, camembert,
      burrata, manchego, chevre, creme fraiche, aioli, prosciutto, pancetta, iberico, lardon, arugula, frisee, saffron,
      fleur de sel, fig jam, fig preserves, confit, yuzu, chanterelle, morel`,
  },
  {
    name: 'processed cheese',
    registers: CASUAL_REGISTERS,
    phrases: `american cheese, velveeta, cheez whiz, kraft, nacho cheese, spray cheese, cheese single, pre shredded,
      pre grated, green can`,
  },
  {
    name: 'condensed soup and packet mixes',
    registers: CASUAL_REGISTERS,
    phrases: `condensed cream of, cake mix, brownie mix, pudding mix, pancake mix, soup mix, gravy mix, sauce mix,
      gravy granules, instant gravy, seasoning packet, packet mix, bisquick, jell o, jello, cool whip, whipped topping,
      squirty cream, reddi wip`,
    pairs: [
      ['condensed, can, canned, tin, tinned, campbells', 'mushroom soup, chicken soup, celery soup, tomato soup'],
    ],
    requestPhrases: 'canned soup, condensed soup',
  },
  {
    name: 'bottled sauces and snack foods',
    registers: CASUAL_REGISTERS,
    phrases: `ranch, thousand island, miracle whip, margarine, bacon bits, pancake syrup, barbecue sauce, bbq sauce,
      buffalo sauce, yellow mustard, oreo, dorito, frito, cheeto, gummy, tater tot, curly fries, waffle fries,
      crinkle cut, oven chips, frozen fries, spam, hot dog, imitation crab, frozen mixed vegetables`,
    pairs: [['jar, jarred, bottled, store bought, shop bought', 'alfredo, marinara, pasta sauce, gravy, hollandaise']],
    requestPhrases: 'barbecue, bbq',
  },
  {
    name: 'instant and ready-made meals',
    registers: ['weeknight', 'diner'],
    phrases: `ready meal, frozen dinner, frozen lasagna, frozen lasagne, frozen pizza, frozen meatball, fish finger,
      fish stick, chicken nugget, frozen chicken tender, minute rice, microwave rice, microwave meal,
      stove top stuffing, hamburger helper, boxed mac, deli turkey, deli roast beef, flavor sachet,
      flavour sachet, ramen packet, pot noodle`,
    pairs: [['instant', 'ramen, noodle, mashed, mash, rice, stuffing']],
    maskingPhrases: 'instant read, instant yeast, instant pot',
    requestPhrases: 'ramen',
  },
]
