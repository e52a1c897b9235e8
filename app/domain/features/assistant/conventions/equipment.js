import { listOtherRegisters, RESTAURANT_REGISTERS } from './registerGroups'

const LIVE_FIRE_PHRASES = `grill, grilling, coal, charcoal, briquette, ember, smoker, the grate, the fire, a fire,
  campfire, fire pit, the barbecue for, on the barbecue, light the barbecue, on the bbq, barbecue for, indirect heat,
  two zone, wood chip, wood chunk, smoke at, smoke for, smoke over, smoke the`

export const EQUIPMENT_CONVENTIONS = [
  {
    name: 'sous vide',
    registers: RESTAURANT_REGISTERS,
    phrases: 'circulator, vacuum seal, vacuum sealer, vacuum pack, vacuum bag, chamber sealer, chamber vacuum',
    pairs: [['water bath', 'bag, pouch']],
  },
  {
    name: 'spherification and fluid gels',
    registers: ['chefs_table'],
    phrases: `spherification, spherify, spherified, alginate, calcium chloride, calcium lactate, calcium bath, fluid gel,
      gellan, methylcellulose, transglutaminase, meat glue, isomalt, pipette`,
    pairs: [['gel', 'pipe, piped, agar, dot, sphere, sheet, cube']],
    requestPhrases: 'gel, molecular',
  },
  {
    name: 'siphon foams',
    registers: ['chefs_table'],
    phrases: `espuma, siphon, syphon, isi, cream whipper, nitrous, lecithin, culinary foam, stable foam, spoon the foam,
      parmesan foam, herb foam, cheese foam, truffle foam`,
    pairs: [
      ['aerate', 'foam, froth, sauce, air'],
      ['foam', 'cloud of, veil, crown, immersion blender, hand blender, stick blender'],
    ],
    requestPhrases: 'foam, molecular',
  },
  {
    name: 'laboratory equipment',
    registers: ['chefs_table'],
    phrases: 'liquid nitrogen, dry ice, smoking gun, smoke gun, pacojet, centrifuge, rotovap, anti griddle',
  },
  {
    name: 'restaurant sauce work',
    registers: RESTAURANT_REGISTERS,
    phrases: `chinois, tamis, drum sieve, demi glace, veal stock, veal bone, veal jus, consomme, egg white raft,
      beurre blanc, beurre rouge, bordelaise, gastrique, mousseline, mount with butter, mount with cold butter, nap the,
      nap with, nap over, nappe`,
    maskingPhrases: 'beef consomme',
    requestPhrases: 'french sauce',
  },
  {
    name: 'wine pan sauces',
    registers: listOtherRegisters('diner', 'backyard_fire'),
    phrases: 'bearnaise, flambe, wine reduction, port reduction, wine jus',
    pairs: [['deglaze, pan sauce', 'wine, cognac, brandy, madeira, port, vermouth, champagne']],
  },
  {
    name: 'day-long preparation',
    registers: listOtherRegisters('weeknight'),
    phrases: `pasta machine, pasta roller, meat grinder, sausage stuffer, laminate, butter block, dry age, ballotine,
      day two, day 2, third day, over two days, over three days`,
    pairs: [
      [
        'simmer, braise, roast, cure, confit, ferment, reduce',
        `3 hours, 4 hours, 5 hours, 6 hours, 8 hours, 10 hours, 12 hours, 18 hours, 24 hours, 36 hours, 48 hours,
          72 hours, three hours, four hours, five hours, six hours, eight hours, twelve hours, all day, all afternoon`,
      ],
    ],
    exemptingPhrases: 'slow cooker, crock pot, crockpot',
    requestPhrases: 'from scratch, homemade, project, multi day',
  },
  {
    name: 'pit smoking',
    registers: ['backyard_fire'],
    phrases: `smoker, firebox, barbecue pit, mop sauce, wood chip, wood chunk, post oak, over hickory, over mesquite,
      over pecan, over oak`,
    pairs: [['hickory, mesquite, applewood, cherrywood, oak', 'chips, chunks, splits, logs, pellets']],
    maskingPhrases: 'hickory smoked, applewood smoked, applewood bacon, oak smoked',
    exemptingPhrases: 'smoking gun, cloche, cold smoke',
    requestPhrases: 'smoke, smoked, barbecue, bbq',
  },
  {
    name: 'charcoal grilling',
    registers: ['sunday_supper', 'backyard_fire', 'chefs_table'],
    phrases: 'charcoal, coals, briquette, embers, kettle grill, kettle barbecue, campfire, fire pit',
    requestPhrases: 'grill, grilled, barbecue, bbq',
  },
  {
    name: 'cooking indoors with no fire',
    registers: listOtherRegisters('backyard_fire'),
    phrases: `oven, sheet pan, baking sheet, baking tray, baking dish, bake at, bake for, broil, broiler, hob, stovetop,
      skillet, frying pan, pan fry, pan sear, saute, slow cooker, crock pot, crockpot, instant pot, pressure cooker,
      pressure cook, air fryer, air fry, microwave, grill pan, electric grill`,
    exemptingPhrases: LIVE_FIRE_PHRASES,
    requestPhrases: 'indoor, inside, rain, raining, leftover, cake, cookie, pie, bread, cornbread, dessert',
  },
  {
    name: 'slow cookers and air fryers',
    registers: listOtherRegisters(...RESTAURANT_REGISTERS),
    phrases: 'slow cooker, crock pot, crockpot, instant pot, air fryer, air fry, air fried',
  },
  {
    name: 'microwave cooking',
    registers: ['weeknight'],
    phrases: 'microwave, nuke, zap',
    maskingPhrases: 'microwave safe',
    // With one of these, the microwave is only a step on the way.
    exemptingPhrases: `oven, bake, braise, simmer, sear, fry, griddle, roast at, roast for, roast the, chill, siphon,
      melt, melted, soften, softened, ${LIVE_FIRE_PHRASES}`,
  },
]
