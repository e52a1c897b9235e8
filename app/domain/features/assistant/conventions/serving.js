import { CASUAL_REGISTERS, listOtherRegisters, RESTAURANT_REGISTERS } from './registerGroups'

const SERVING_VERBS = 'serve, served, pile, piled, heap, heaped, dump, tip, throw, hand, eat, slap'

export const SERVING_CONVENTIONS = [
  {
    name: 'tasting-menu portions',
    registers: ['chefs_table'],
    phrases: `tasting menu, tasting portion, tasting spoon, tasting course, tasting plate, degustation, single bite,
      one bite per, fourth course, fifth course, each morsel, cloche`,
    pairs: [['tableside, table side, in front of the guest, in front of each guest', 'pour, poured, shave']],
    maskingPhrases: 'metal cloche, melting cloche',
  },
  {
    name: 'plating individually in the kitchen',
    registers: listOtherRegisters('sunday_supper', 'backyard_fire'),
    phrases: `plate individually, plated individually, individually plated, present individually, plate each portion,
      plate each serving, plate in the kitchen, plated in the kitchen, individual plate, individual warmed plate,
      porcelain plate, chilled china, center of each plate, centre of each plate`,
    pairs: [['a single, one medallion, one slice, one cube', 'per guest, each plate, per plate']],
  },
  {
    name: 'formal table settings',
    registers: ['sunday_supper', ...RESTAURANT_REGISTERS],
    phrases: 'white tablecloth, linen napkin, white linen, fine china, bone china, silver service, fish knife',
  },
  {
    name: 'paper-lined baskets',
    registers: ['diner', 'backyard_fire'],
    phrases: `diner basket, burger basket, plastic basket, red basket, checkered paper, chequered paper, deli paper,
      basket with fries, basket with the fries, basket with chips`,
    pairs: [['basket', 'wax paper, waxed paper, pickle spear']],
  },
  {
    name: 'disposable tableware',
    registers: ['weeknight', 'diner', 'backyard_fire'],
    phrases: `paper plates, on a paper plate, onto a paper plate, paper boat,
      paper tray, styrofoam, polystyrene, plastic fork, plastic spoons, plastic cutlery,
      plastic cup, solo cup, disposable cup, disposable plate, disposable bowl, takeout box, takeout container,
      takeaway box, takeaway container, to go box`,
  },
  { name: 'frilled toothpicks', registers: ['diner'], phrases: 'frilly toothpick, frilled pick, frill pick' },
  {
    name: 'serving on butcher paper',
    registers: ['backyard_fire'],
    phrases: 'butcher paper lined, picnic table',
    pairs: [['on butcher paper, onto butcher paper, on newspaper, onto newspaper', SERVING_VERBS]],
    requestPhrases: 'butcher paper, picnic',
  },
  {
    name: 'messy finger food',
    registers: CASUAL_REGISTERS,
    phrases: `wet wipe, wet nap, roll of paper towel, lots of napkins, plenty of napkins, stack of napkins,
      extra napkins, eat with your hands, eat with their hands, no cutlery, no forks, squirt of ketchup,
      ketchup on the side, ketchup packet, ketchup bottle`,
  },
  {
    name: 'family-style serving',
    registers: listOtherRegisters('chefs_table'),
    phrases: `family style, middle of the table, center of the table, centre of the table, help themselves,
      serve themselves, help yourself, buffet, potluck, dig in, tuck in and, tear in and, pass around the table,
      big platter, large platter, huge platter, serving platter, serving bowl, straight from the pot,
      straight from the pan, straight from the skillet, straight from the dish, casserole dish, 9 x 13`,
    pairs: [
      ['everyone, everybody, people', 'grab, scoop, pile, dig, tear, help, spoon, ladle'],
      ['pot, pan, tin, skillet, tray, platter', 'on the table, to the table'],
    ],
  },
  {
    name: 'heaped portions',
    registers: listOtherRegisters('chefs_table'),
    phrases: 'pile high, piled high, pile it high, plates high, for seconds, second helping, all you can eat',
    pairs: [
      ['huge, giant, big, heaping, hearty, massive, enormous', 'helping, portion, bowlful, plateful, scoop, slab'],
      ['pile, heap, mound, dump', 'platter, into bowls, onto plates, basket'],
    ],
  },
  {
    name: 'eating alone or on the go',
    registers: ['weeknight', 'diner'],
    phrases: `at your desk, on the couch, on the sofa, in front of the tv, in front of the telly, eat on the go,
      grab and go, in the car, from the mug, eat standing, eat over the sink, tv dinner, meal prep container`,
    requestPhrases: 'meal prep, packed lunch, for one',
  },
]
