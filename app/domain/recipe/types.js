/**
 * The form in which every source (editor, import, assistant) supplies a recipe.
 * A line that starts with "# " is a section heading.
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
 */

/**
 * @typedef {object} DrinkSpec
 * @property {string} glass Empty when unknown.
 * @property {'shake' | 'stir' | 'build' | 'blend'} method
 * @property {number} dilutionPct Added water as a percentage of the undiluted volume.
 */

/**
 * RecipeText with every line parsed. Parts and lines keep their RecipeText indexes.
 * @typedef {Omit<RecipeText, 'parts'> & { parts: ParsedPart[] }} ParsedRecipe
 * @typedef {{ name: string, leadTimeMinutes: number, ingredients: Ingredient[], steps: Step[] }} ParsedPart
 */

/**
 * @typedef {object} Ingredient
 * @property {string} text The line as written.
 * @property {boolean} isHeading
 * @property {{ num: number, den: number } | null} quantity The first figure. `amounts` holds the rest of "1 lb 2 oz".
 * @property {{ num: number, den: number } | null} quantityMax Upper bound of a range.
 * @property {string | null} unit Singular US name, such as "tablespoon".
 * @property {string} name The food without amount, unit or note: "large eggs", "garlic". The title of a heading.
 * @property {string | null} note
 * @property {number | null} noteStart Offset in `text` at which the note starts.
 * @property {import('../text/tokenizeText').Token[]} tokens
 * @property {import('../parsing/amounts/findAmounts').Amount[]} amounts Every amount that scales or converts.
 * @property {import('../parsing/steps/findTemperatures').Temperature[]} temperatures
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
 * @property {{ type: 'amount' | 'text' | 'note', text: string }[]} segments
 */

/**
 * RecipeText at chosen servings and units, with a DisplayLine for every line.
 * @typedef {Omit<RecipeText, 'parts'> & { parts: DisplayPart[] }} DisplayRecipe
 * @typedef {{ name: string, leadTimeMinutes: number, ingredients: DisplayLine[], steps: DisplayLine[] }} DisplayPart
 */

export {}
