import { EMPTY_TAG_EDITS } from '../library/tagEdits'
import { createRecipeForm, hasLines } from './recipeForm'
import { splitLines } from './splitLines'

/** @import { TagEdits } from '../library/tagEdits' */
/** @import { PreferenceRef } from '../library/variant' */
/** @import { RecipeForm } from './recipeForm' */

/**
 * An unsaved variant.
 * @typedef {object} Draft
 * @property {string} id Becomes the id of the variant, so a draft can be saved only once.
 * @property {'editor' | 'check' | 'import' | 'assistant'} origin
 * @property {RecipeForm} form
 * @property {string | null} recipeId Null for a new recipe.
 * @property {string | null} parentVariantId
 * @property {string} label With no other change, a label that the cook typed renames the parent variant.
 * @property {string} changeSummary
 * @property {PreferenceRef[]} shapedBy
 * @property {string[]} labelChecks
 * @property {string[]} safetyNotes
 * @property {string[]} photoIds The photos that the recipe gains on save.
 * @property {TagEdits} tagEdits
 * @property {TagEdits} baseTagEdits Those of the recipe when the draft started.
 * @property {string} tagInput Tags that are typed but not yet submitted. A save includes them.
 * @property {string[]} dismissedFindingKeys
 * @property {string[]} assistantLines The lines that the assistant wrote, in any field.
 * @property {{ title?: string, servings?: string }} assumedValues What `form` started with where an import had no value.
 * @property {string[]} agreedChangeIds The agreed changes that the draft applies.
 * @property {{ text: string, imageUrl: string | null, isExtractedByModel: boolean, unplacedLineCount?: number } | null}
 *   source What was imported. Unplaced lines are in the author's notes.
 */

const EMPTY_RECIPE_TEXT = {
  title: '',
  kind: 'food',
  servings: 4,
  parts: [{ name: '', leadTimeMinutes: 0, ingredients: [], steps: [] }],
}

/** An import without lines opens in the editor, where an empty title field is easier to fill. */
function getAssumedValues(form) {
  return {
    ...(form.title === '' && hasLines(form) && { title: 'Untitled recipe' }),
    ...(form.servings === '' && { servings: String(form.kind === 'drink' ? 1 : EMPTY_RECIPE_TEXT.servings) }),
  }
}

function listNestedLines(value) {
  return typeof value === 'string' ? splitLines(value) : Object.values(value ?? {}).flatMap(listNestedLines)
}

/**
 * @param {Partial<Draft> & { recipe?: object, recipeText?: object, userLines?: string[] }} fields With `recipe`, the
 *   draft is the next variant of that saved recipe, and `recipeText` defaults to the text of its current variant.
 *   `userLines` are the lines that the assistant copied from the cook's recipe.
 * @returns {Draft}
 */
export function createDraft({
  recipe,
  recipeText = recipe?.variant.recipeText ?? EMPTY_RECIPE_TEXT,
  form = createRecipeForm(recipeText),
  userLines = [],
  ...fields
}) {
  const assumedValues = fields.origin === 'import' ? getAssumedValues(form) : {}
  return {
    form: { ...form, ...assumedValues },
    assumedValues,
    recipeId: recipe?.id ?? null,
    parentVariantId: recipe?.variant.id ?? null,
    label: '',
    changeSummary: '',
    shapedBy: recipe?.variant.shapedBy ?? [],
    labelChecks: recipe?.variant.labelChecks ?? [],
    safetyNotes: recipe?.variant.safetyNotes ?? [],
    photoIds: [],
    tagEdits: recipe?.tagEdits ?? EMPTY_TAG_EDITS,
    baseTagEdits: recipe?.tagEdits ?? EMPTY_TAG_EDITS,
    tagInput: '',
    dismissedFindingKeys: recipe?.dismissedFindingKeys ?? [],
    assistantLines:
      fields.origin === 'assistant' ? listNestedLines(form).filter(line => !userLines.includes(line)) : [],
    agreedChangeIds: [],
    source: null,
    ...fields,
  }
}

/**
 * Gives defaults to the fields that `storedDraft` lacks because an earlier release stored it.
 * @returns {Draft}
 */
export function upgradeDraft(storedDraft) {
  return createDraft({ ...storedDraft, form: { ...createRecipeForm(EMPTY_RECIPE_TEXT), ...storedDraft.form } })
}
