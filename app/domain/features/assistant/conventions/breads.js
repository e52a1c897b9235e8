import { CASUAL_REGISTERS, listOtherRegisters, RESTAURANT_REGISTERS } from './registerGroups'

export const BREAD_CONVENTIONS = [
  { name: 'brioche', registers: listOtherRegisters('diner', 'backyard_fire') },
  {
    name: 'baguette',
    registers: listOtherRegisters('diner'),
    phrases: 'ficelle',
    requestPhrases: 'banh mi, french dip, french onion, crostini, bruschetta',
  },
  { name: 'pain de campagne', registers: ['sunday_supper', ...RESTAURANT_REGISTERS], phrases: 'pain au levain' },
  {
    name: 'artisan bread',
    registers: listOtherRegisters('diner'),
    phrases: 'ciabatta, focaccia, naturally leavened, levain, pain de mie, crostini',
    requestPhrases: 'sourdough, panini',
  },
  {
    name: 'Texas toast, cornbread and garlic bread',
    registers: CASUAL_REGISTERS,
    phrases: 'texas toast, cornbread, corn bread, garlic bread, hush puppy',
  },
  {
    name: 'supermarket white bread',
    registers: CASUAL_REGISTERS,
    phrases: 'wonder bread, squishy white bread, cheap white bread, supermarket sliced, saltine, ritz cracker',
    requestPhrases: 'white bread',
  },
  {
    name: 'soft supermarket buns',
    registers: CASUAL_REGISTERS,
    phrases: `hot dog bun, hotdog bun, hot dog roll, hamburger bun, potato roll, slider bun, hawaiian roll, hoagie roll,
      sub roll, squishy bun, supermarket bun, sesame seed bun`,
    maskingPhrases: 'brioche hamburger bun, brioche slider bun',
    requestPhrases: 'hot dog, hotdog, lobster roll, slider',
  },
]
