import { REGISTERS } from '../../recipe/styles'
import { splitList } from '../../text/wordLists'
import { buildAvoidList, findAvoidedConventions } from './avoidLists'
import { CONVENTIONS } from './conventions'

function createRecipe(title, ingredients) {
  return { title, parts: [{ name: '', ingredients, steps: [] }] }
}

describe('buildAvoidList', () => {
  test('each register has a list of its own', () => {
    const lists = REGISTERS.map(register => buildAvoidList(register).join())
    expect(new Set(lists.filter(Boolean)).size).toBe(REGISTERS.length)
  })

  test('nothing is avoided without a register', () => {
    expect(buildAvoidList(null)).toEqual([])
  })

  test.each([
    ['the input', { input: 'A cheeseburger on a BRIOCHE bun' }],
    ['an earlier message', { messages: [{ role: 'user', text: 'Can I use brioche?' }] }],
    ['an agreed change', { changes: ['Swap the rye for brioche'] }],
    ['the recipe', { recipe: createRecipe('Burger', ['4 brioche buns']) }],
    ['the title', { recipe: createRecipe('Brioche French toast', ['4 slices bread']) }],
  ])('a convention named in %s leaves the list, and no other does', (_, context) => {
    expect(buildAvoidList('diner', context)).toEqual(buildAvoidList('diner').filter(name => name !== 'brioche'))
  })

  test.each([
    ['the user rejects it', { input: 'A burger, no brioche' }],
    ['only the assistant named it', { messages: [{ role: 'assistant', text: 'Try brioche.' }] }],
  ])('a convention stays when %s', (_, context) => {
    expect(buildAvoidList('diner', context)).toContain('brioche')
  })

  test('a long effort allows long preparation on a weeknight', () => {
    expect(buildAvoidList('weeknight', { effort: 'multi_day' })).not.toContain('day-long preparation')
  })

  test('the user may ask in looser words than a reply is checked for', () => {
    expect(buildAvoidList('bistro', { input: 'Top it with a Parmesan foam' })).not.toContain('siphon foams')
  })
})

describe('findAvoidedConventions', () => {
  test.each(CONVENTIONS)('finds $name by its name and by each of its phrases', ({ name, phrases }) => {
    const isMissed = phrase => findAvoidedConventions([`Serve with ${phrase}.`], [name]).length === 0
    expect([name, ...splitList(phrases)].filter(isMissed)).toEqual([])
  })

  test.each([
    ['diner', 'Toast the brioche buns and top with micro-greens.', ['microgreens', 'brioche']],
    ['weeknight', 'Cook the eggs sous-vide at 63°C.', ['sous vide']],
    ['sunday_supper', 'Set a quenelle of cream on a smear of purée.', ['sauce smears', 'quenelles']],
    ['backyard_fire', 'Cut the shallot into a brunoise.', ['French kitchen jargon']],
    [
      'bistro',
      'Melt American cheese over Texas toast.',
      ['Texas toast, cornbread and garlic bread', 'processed cheese'],
    ],
    ['chefs_table', 'Serve family-style.', ['family-style serving']],
    ['chefs_table', 'Set the pan on the table for everyone to grab.', ['family-style serving']],
    ['bistro', 'Drag a spoonful of sauce across each plate.', ['sauce smears']],
    ['diner', 'Place the leaves with tweezers.', ['tweezer plating']],
    ['diner', '2 oz cave-aged Gruyère', ['artisan upgrades']],
    ['weeknight', 'Simmer the bones for 12 hours.', ['day-long preparation']],
    ['weeknight', 'Shave the white truffle over.', ['truffles and foie gras']],
    ['sunday_supper', '1 pouch instant mashed potatoes', ['instant and ready-made meals']],
    ['sunday_supper', 'Microwave the meatballs in the sauce.', ['microwave cooking']],
    ['backyard_fire', 'Use the slow cooker; there’s no need to light a grill.', ['cooking indoors with no fire']],
    ['backyard_fire', 'Sear the steak in a grill pan.', ['cooking indoors with no fire']],
  ])('in %s, "%s" is a violation', (register, text, expectedNames) => {
    expect(findAvoidedConventions([text], buildAvoidList(register))).toEqual(expectedNames)
  })

  test.each([
    ['weeknight', 'When the butter stops foaming, add the smoked paprika. Smear the toast with mustard.'],
    ['sunday_supper', 'Skim the foam, dot with butter, and serve family style with a baguette.'],
    ['backyard_fire', 'Wrap in butcher paper, return to the offset smoker, and serve with Texas toast.'],
    ['diner', 'Lay American cheese on each patty and serve in a paper-lined basket.'],
    ['bistro', 'Pull the pin bones with tweezers, monter au beurre, and serve with brioche.'],
    ['chefs_table', 'Cook sous vide, then finish with dots of gel and edible flowers.'],
    ['chefs_table', 'Siphon the batter into paper cups and microwave for 40 seconds.'],
    ['bistro', 'If the emulsion splits, whisk in a few drops of cold water.'],
    ['diner', 'Stack the hickory-smoked bacon on the toast, and serve with chips.'],
    ['weeknight', 'Braise in the slow cooker for 8 hours.'],
    ['sunday_supper', 'Serve with rice once an instant-read thermometer shows 165°F.'],
    ['sunday_supper', 'Melt the butter in the microwave.'],
    ['backyard_fire', 'Smoke the brisket, then hold it in a low oven.'],
  ])('in %s, "%s" is acceptable', (register, text) => {
    expect(findAvoidedConventions([text], buildAvoidList(register))).toEqual([])
  })

  test.each([
    '4 plain soft buns, not brioche',
    'No microgreens or edible flowers here.',
    'Use rye instead of brioche.',
    'Skip the sous vide.',
  ])('the negated mention "%s" is no violation', text => {
    expect(findAvoidedConventions([text], buildAvoidList('diner'))).toEqual([])
  })
})
