import { RESTAURANT_REGISTERS } from './registerGroups'

const PLATE_SURFACES = `across the plate, across each, across a plate, across the rim, along the plate, down each plate,
  down the plate, around the plate, around each plate, around the rim of, over the plate, over each plate, porcelain,
  slate`
const DECORATIVE_SAUCES = 'puree, gel, coulis, reduction, jus, emulsion, gastrique, herb oil, chive oil, basil oil'
const PLAIN_PUREES = 'tomato puree, garlic puree, ginger puree, pumpkin puree'
const RING_MOLDS = 'ring mold, ring mould, metal ring'
const PLACEMENT_VERBS = `arrange, place, placed, position, set, lay, lean, stand, garnish, finish, top, crown, add, plate,
  plated, align, perch, serve, present`

export const PLATING_CONVENTIONS = [
  {
    name: 'tweezer plating',
    registers: ['chefs_table'],
    phrases: 'plating tweezers, plating tongs, tweezered, tweezed, by tweezer',
    pairs: [['tweezer, tweeze', 'arrange, placed, position, garnish, plate, flower, petal, herb, leaf, shoot, frond']],
    maskingPhrases: 'bones with tweezers, fish with tweezers',
    requestPhrases: 'tweezers',
  },
  {
    name: 'sauce smears',
    registers: ['chefs_table'],
    phrases: 'brushstroke, brush stroke, paint the plate, paint each plate',
    pairs: [
      ['smear, smeared, swoosh, swipe, swiped, drag, paint, streak, sweep, swoop, stripe, zigzag', PLATE_SURFACES],
      ['smear, smeared, swoosh, swipe, swiped, drag, streak of, swoop, stripe of, zigzag', DECORATIVE_SAUCES],
    ],
    maskingPhrases: `${PLAIN_PUREES}, across each slice, across each bun, across each tortilla`,
    requestPhrases: 'smear, swoosh',
  },
  {
    name: 'dots of sauce',
    registers: ['chefs_table'],
    phrases: 'dot the plate, dot each plate, precise dots, pipe dots, piped dots, tiny dots, droplets of',
    pairs: [
      ['dots of, beads of, drops of', DECORATIVE_SAUCES],
      ['dots of, dot the sauce, dot the oil, dot the puree', 'around, surround, ring, rim, plate, squeeze bottle'],
    ],
    maskingPhrases: `${PLAIN_PUREES}, droplets of water, dots of butter, drops of water, drops of cold water,
      drops of warm water, drops of lemon, drops of vinegar, drops of oil`,
  },
  {
    name: 'microgreens',
    registers: ['chefs_table'],
    phrases: 'micro, microherb, microcress, sea herb, oxalis',
    maskingPhrases: 'micro plane',
  },
  {
    name: 'edible flowers',
    registers: ['chefs_table'],
    phrases: 'borage, viola, nasturtium, pansy, marigold petal, flower petal, chive blossom, chive flower, with petals',
    pairs: [['edible', 'petal, violet, blossom, orchid']],
  },
  {
    name: 'gold leaf',
    registers: ['chefs_table'],
    phrases: 'edible gold, gold flake, gold dust, silver leaf, karat, carat',
  },
  { name: 'quenelles', registers: RESTAURANT_REGISTERS, phrases: 'rocher of' },
  {
    name: 'plating rings',
    registers: RESTAURANT_REGISTERS,
    phrases: 'presentation ring, chefs ring',
    pairs: [[RING_MOLDS, 'each plate, the plate, punch']],
  },
  {
    name: 'ring-molded towers',
    registers: ['chefs_table'],
    pairs: [
      [RING_MOLDS, 'a stack, tower, layer, tall, cylinder'],
      ['tower', 'center of, centre of, each plate, surround'],
    ],
  },
  {
    name: 'geometric plating',
    registers: ['chefs_table'],
    phrases:
      'negative space, compose each plate, compose the plate, composed plate, in an arc, rectangular plate, slate',
    pairs: [
      ['off center, off centre, asymmetrically, geometric, geometrically, equidistant', PLACEMENT_VERBS],
      ['precise, identical, perfect, exact', 'cylinder, rectangle, inch cube, cm cube, lozenge, disc of'],
    ],
  },
  {
    name: 'tuiles, soils and dusts',
    registers: ['chefs_table'],
    phrases: `tuile, edible soil, olive soil, chocolate soil, mushroom soil, bacon dust, bacon powder, oil powder,
      leek ash, onion ash, maltodextrin, dehydrator`,
  },
]
