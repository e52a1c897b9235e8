import { createWordSet } from '../../text/wordLists'

function indexByWord(wordsByKey) {
  return new Map(Object.entries(wordsByKey).flatMap(([key, words]) => words.split(' ').map(word => [word, key])))
}

/** Keyed by the lemmas that select a table of FIGURE_TABLES_BY_FORM when they precede the name of a food. */
export const FORMS_BY_WORD = indexByWord({
  canned: 'can canned tin tinned',
  cooked: 'boiled cooked day leftover precooked ready steamed',
  dried: 'dehydrated dried dry',
  fresh: 'fresh',
  ground: 'ground powdered',
  lean: 'lean',
  skinless: 'boneless skinless',
  sweetened: 'sweetened',
  unpopped: 'popping unpopped',
  usual: 'raw uncooked',
})

/** These describe what is bought, so they select a table from after the name too: "chicken thighs, skinless". */
export const FORMS_BY_TRAILING_WORD = indexByWord({
  canned: 'canned tinned',
  lean: 'lean',
  skinless: 'boneless skinless',
  unpopped: 'kernel unpopped',
})

/** Keyed by the lemmas that change how much a cup holds. The two brands of kosher salt differ by over half. */
export const PREPARATIONS_BY_WORD = indexByWord({
  chopped: 'chopped chunk cube cubed diced minced',
  diamond: 'diamond',
  grated: 'grated shredded',
  ground: 'ground milled',
  halved: 'half halved',
  mashed: 'mashed pureed',
  morton: 'morton',
  packed: 'packed',
  sifted: 'sifted',
  sliced: 'flaked slice sliced',
  slivered: 'slivered',
  whole: 'whole',
})

export const SIZES_BY_WORD = indexByWord({ small: 'baby little mini sm small', large: 'big jumbo large lg' })

/** After the name of a food, these lemmas name another product: "mango powder", "flour mixture". */
export const PRODUCT_WORDS = createWordSet(`
  batter brine chip concentrate crisp dough essence extract fat filling liquid mix mixture nectar paste peel powder
  puree replacement rind seasoning skin substitute zest
`)
