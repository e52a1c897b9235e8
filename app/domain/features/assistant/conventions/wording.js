import { listOtherRegisters, RESTAURANT_REGISTERS } from './registerGroups'

export const WORDING_CONVENTIONS = [
  {
    name: 'amuse-bouche',
    registers: RESTAURANT_REGISTERS,
    phrases: 'amuse gueule, mignardises, palate cleanser, intermezzo',
  },
  { name: 'deconstructed dishes', registers: ['weeknight', 'chefs_table'], phrases: 'deconstructed, deconstruct' },
  {
    name: 'French kitchen jargon',
    registers: RESTAURANT_REGISTERS,
    phrases: 'monter au beurre, monte au beurre, beurre monte, a la minute, brunoise, arroser, cuisson, tourne',
  },
  {
    name: 'short-order slang',
    registers: ['diner'],
    phrases: 'blue plate, greasy spoon, cup of joe, smothered and covered, order up, sling it',
  },
  { name: 'pitmaster slang', registers: ['backyard_fire'], phrases: 'pitmaster, pit master, texas crutch' },
  {
    name: 'dump-and-go wording',
    registers: ['weeknight'],
    phrases: `dump and go, dump and bake, dump dinner, weeknight hack, pans to wash, dishes to wash, busy weeknight,
      on the table in under, dinner in under`,
  },
  {
    name: 'careless wording',
    registers: listOtherRegisters('chefs_table'),
    phrases: `dump, plonk, slop, bung, eyeball, chuck everything, chuck it, chuck in, throw everything, throw it all,
      slap it, slap on, whatever you have`,
  },
]
