import { buildPhraseIndex, findPhrases } from '../../text/findPhrases'
import { tokenizeText } from '../../text/tokenizeText'
import { createWordSet, splitList } from '../../text/wordLists'

const DRINK_NAMES =
  splitList(`cocktail, mocktail, martini, margarita, mojito, daiquiri, negroni, spritz, spritzer, sangria, punch,
    julep, fizz, collins, gimlet, mule, highball, toddy, mimosa, bellini, colada, eggnog, mulled wine, smoothie,
    milkshake, shake, lassi, lemonade, limeade, latte, coffee, tea, chai, hot chocolate, hot cocoa, agua fresca,
    horchata, drink`)
const DISH_NAMES = splitList('shrimp cocktail, prawn cocktail, seafood cocktail, fruit cocktail')
const TITLE_SUFFIX = / (?:with|in|for|recipe)\b.*$| ?[(|:].*$/i

const BAR_PHRASES =
  splitList(`cocktail shaker, shaker tin, mixing glass, muddle, double strain, fine strain, shake with ice,
    stir with ice, with ice and strain, pour over ice, serve over ice, filled with ice, ice filled, with ice cube,
    fresh ice, coupe, highball, collins glass, rock glass, martini glass, cocktail glass, old fashioned glass,
    chilled glass, champagne flute`)
const KITCHEN_WORDS = createWordSet('oven bake fry saute skillet plate platter bowl dough batter')

const nameIndex = buildPhraseIndex([
  [DRINK_NAMES, true],
  [DISH_NAMES, false],
])
const barIndex = buildPhraseIndex([[BAR_PHRASES]])

/** Only the last words name the dish: "margarita cupcakes" are no drink. */
function hasDrinkTitle(title) {
  const tokens = tokenizeText(title.replace(TITLE_SUFFIX, ''))
  return findPhrases(nameIndex, tokens).some(match => match.value && match.endIndex === tokens.length)
}

/** Whether a RecipeText has a drink's title, or steps with BAR_PHRASES and no KITCHEN_WORDS. */
export function isDrinkRecipe({ title, parts }) {
  if (hasDrinkTitle(title)) return true
  const tokens = tokenizeText(parts.flatMap(part => part.steps).join('\n'))
  return !tokens.some(token => KITCHEN_WORDS.has(token.lemma)) && findPhrases(barIndex, tokens).length > 0
}
