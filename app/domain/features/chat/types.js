/**
 * @typedef {object} ChatState
 * @property {string} id
 * @property {string | null} recipeId Null for a chat on the Ask tab.
 * @property {string | null} variantId The variant that the chat was last about.
 * @property {string | null} register
 * @property {string | null} effort
 * @property {string} inputText What is typed and not yet sent.
 * @property {string} updatedAt
 */

/**
 * @typedef {object} UserMessage
 * @property {'user'} role
 * @property {boolean} isTyped False for the text of a shortcut or an idea card, which says nothing about the household.
 * @property {string[]} answeredHintKeys The rule offers beneath the message that the cook accepted or declined.
 */

/**
 * @typedef {object} AssistantMessage
 * @property {'assistant'} role
 * @property {import('../../recipe/types').RecipeText | null} recipe
 * @property {import('../library/variant').PreferenceRef[]} shapedBy
 * @property {{ title: string, description: string, mainFoods?: string[] }[]} ideas
 * @property {{ id: string, title: string }[]} savedRecipes The cook's own recipes that the reply recommends.
 * @property {{ text: string, removes: string[], adds: string[] }[]} changeDetails
 * @property {string[]} labelChecks
 * @property {string[]} safetyNotes
 * @property {string} [draftId] The last draft that was made from `recipe`.
 * @property {string | null} savedRecipeId Set while the recipe that was saved from that draft exists.
 */

/** @typedef {{ id: string, text: string, createdAt: string } & (UserMessage | AssistantMessage)} ChatMessage */

/**
 * A change to the chat's recipe. `pending` means agreed and not yet part of a saved variant.
 * @typedef {object} ChatChange
 * @property {string} id
 * @property {string} messageId The reply that first stated it.
 * @property {string} text
 * @property {'suggested' | 'skipped' | 'pending' | 'removed' | 'applied'} status
 * @property {string[]} [removes] From the `changeDetails` of its reply.
 * @property {string[]} [adds]
 */

export {}
