/**
 * @import { Food } from '../foods/buildLexicon'
 * @import { TokenRange } from '../text/negation'
 */

/**
 * The form in which every source (editor, import, assistant) supplies a recipe.
 * A line that starts with "# " is a section heading. There is always one part, which may have no lines.
 * @typedef {object} RecipeText
 * @property {string} title
 * @property {'food' | 'drink'} kind
 * @property {number} servings
 * @property {{ name: string, leadTimeMinutes: number, ingredients: string[], steps: string[] }[]} parts
 * @property {string | null} [register] One of REGISTERS.
 * @property {string | null} [effort] One of EFFORTS.
 * @property {DrinkSpec | null} [drinkSpec]
 * @property {string | null} [techniqueSummary]
 * @property {{ ingredient: string, options: string[] }[] | null} [substitutionLadder]
 * @property {string | null} [sourceUrl]
 * @property {string | null} [sourceName] "Grandma's card, 1962".
 * @property {string | null} [description]
 * @property {string | null} [authorNotes] Plain text with line breaks.
 * @property {number | null} [prepMinutes] Whole minutes as the author gave them, like the next two.
 * @property {number | null} [cookMinutes]
 * @property {number | null} [totalMinutes]
 * @property {string | null} [yieldText] The yield as written for `servings`: "Makes 24 cookies".
 */

/**
 * @typedef {object} DrinkSpec
 * @property {string} glass Empty when unknown.
 * @property {'shake' | 'stir' | 'build' | 'blend'} method
 * @property {number} dilutionPct Added water as a percentage of the undiluted volume.
 */

/**
 * RecipeText with every line parsed. Parts and lines keep their RecipeText indexes.
 * @typedef {Omit<RecipeText, 'parts'> & { parts: ParsedPart[], sentences: Sentence[] } & UnitConventions} ParsedRecipe
 * @typedef {{ name: string, leadTimeMinutes: number, ingredients: Ingredient[], steps: Step[] }} ParsedPart
 */

/**
 * @typedef {object} UnitConventions
 * @property {boolean} isMetric Whether the author weighs in grams and uses no cups.
 * @property {'uk' | 'au' | null} region Whose pints and tablespoons the recipe is read in. Null for the US.
 * @property {import('../parsing/units/units').Unit[]} regionalUnits The units in use that `region` resized.
 */

/**
 * @typedef {object} Ingredient
 * @property {string} text The line as written.
 * @property {boolean} isHeading
 * @property {{ num: number, den: number } | null} quantity The first figure. `amounts` holds the rest of "1 lb 2 oz".
 * @property {{ num: number, den: number } | null} quantityMax Upper bound of a range.
 * @property {string | null} unit Singular US name, such as "tablespoon".
 * @property {string} name The food without amount, unit or note: "large eggs", "garlic". The title of a heading.
 * @property {import('../text/tokenizeText').Token[]} nameTokens
 * @property {string | null} note
 * @property {number | null} noteStart Offset in `text` at which the note starts.
 * @property {import('../text/tokenizeText').Token[]} tokens
 * @property {import('../parsing/amounts/findAmounts').Amount[]} amounts Every amount that scales or converts.
 * @property {import('../parsing/steps/findTemperatures').Temperature[]} temperatures
 * @property {LinePhrase[]} phrases
 * @property {TokenRange[]} absentRanges The words that name an absent food: "gluten-free", "no nuts".
 * @property {Food | null} food The main food.
 * @property {Food[]} foods Every food that the line supplies, alternatives included.
 * @property {Set<string>} keywords Lemmas that can identify the line, as "Dijon" can and "chopped" cannot.
 * @property {Set<string>} headWords The last word of the name and of each food.
 * @property {LineLocation} location
 * @property {string[]} sectionWords The lemmas of the heading above the line.
 * @property {boolean} isRecipeResult Whether the recipe itself makes it: "pesto (from above)".
 */

/**
 * A food that an ingredient line names.
 * @typedef {TokenRange & object} LinePhrase
 * @property {Food} food
 * @property {'main' | 'further' | 'alternative' | 'modifier' | 'mention' | 'addition'} role A `modifier` is part of the
 *   next food: "chicken sausage". A food in a remark ("for frying the steak") is a `mention` if the recipe accounts for
 *   it, and otherwise an `addition`.
 * @property {string[]} [excludedIds] The foods that a qualifier such as "vegan" removes from it.
 * @property {boolean} isUncertain For a guessed spelling, and for an imitation such as "egg substitute".
 */

/**
 * @typedef {object} Step
 * @property {string} text The line as written.
 * @property {boolean} isHeading
 * @property {number | null} ovenTempC
 * @property {{ seconds: number, minSeconds: number | null, label: string }[]} timers `minSeconds` is the lower bound
 *   of a range.
 * @property {import('../text/tokenizeText').Token[]} tokens
 * @property {import('../parsing/amounts/findAmounts').Amount[]} amounts Every amount that scales or converts.
 * @property {import('../parsing/steps/findTemperatures').Temperature[]} temperatures
 * @property {LineLocation} location
 * @property {string[]} sectionWords The lemmas of the last heading or label: "sauce" from "For the sauce: …".
 * @property {import('../parsing/amounts/findAmounts').Amount[]} yieldAmounts Counts of what the recipe makes.
 * @property {boolean} isLabel Whether the step is nothing but a heading or label.
 */

/**
 * @typedef {object} Sentence
 * @property {Step} step
 * @property {string} text The whole step, which the offsets of `tokens` refer to.
 * @property {LineLocation} location
 * @property {import('../text/tokenizeText').Token[]} tokens
 * @property {StepPhrase[]} phrases Their indexes are into `tokens`.
 * @property {TokenRange[]} absentRanges The words that name an absent food, or are a verb.
 */

/**
 * A phrase of a step that names a food, or shares a keyword with an ingredient line.
 * @typedef {TokenRange & object} StepPhrase
 * @property {Food | null} food
 * @property {'reference' | 'addition' | 'result' | 'mention'} role It means listed lines, adds an unlisted food, means
 *   what the recipe makes, or is a comparison, negation, tool or colour.
 * @property {Ingredient[]} lines The fewest lines that explain a reference. Empty for other roles.
 * @property {Ingredient[]} candidates Every line that the words could name, whatever the role.
 * @property {boolean} isChoice Whether the text leaves open which one of `lines` is meant.
 * @property {boolean} isPortion Whether it may take only part of its line: "half the butter", "1 tbsp butter".
 * @property {boolean} isMoreSpecific Whether it says more than its line: "the walnuts" for "1 cup nuts".
 * @property {boolean} isUncertain Whether it may or may not bring `food` into the dish.
 * @property {string[]} [excludedIds]
 * @property {import('../parsing/amounts/findAmounts').Amount | null} amount The step's own amount for it.
 */

/**
 * The address of one line in a recipe.
 * @typedef {{ partIndex: number, field: 'ingredients' | 'steps', lineIndex: number }} LineLocation
 */

/**
 * A scaled and converted line. `text` is the concatenation of `segments`; a heading's text has no "# " prefix.
 * @typedef {object} DisplayLine
 * @property {string} text
 * @property {boolean} isHeading
 * @property {{ type: 'amount' | 'text' | 'note', text: string, isApproximate?: true }[]} segments
 * @property {string | null} [hint] How to measure an ingredient's scaled amount: "Use about 25 g beaten egg".
 * @property {LineLocation | null} [scalableLocation] Set for an ingredient by whose amount the recipe can be scaled.
 * @property {{ start: number, end: number, text: string }[]} edits What replaced each range of the text as written.
 */

/**
 * RecipeText at chosen servings and units, with a DisplayLine for every line.
 * @typedef {Omit<RecipeText, 'parts'> & { parts: DisplayPart[] }} DisplayRecipe
 * @typedef {{ name: string, leadTimeMinutes: number, ingredients: DisplayLine[], steps: DisplayLine[] }} DisplayPart
 */

export {}
