// A backup as version 1 of the format wrote it, with a record in every section. Cooks hold files like this one, so
// never edit it: add a fixture for each new version.
import { PHOTO_BYTES } from './archives'

const NO_EXTRAS = { sourceUrl: null, drinkSpec: null, techniqueSummary: null, substitutionLadder: null }

function createVariant(fields, recipeText) {
  const defaults = { parentVariantId: null, label: 'Original', changeSummary: '', shapedBy: [] }
  return { ...defaults, createdAt: '2026-03-01T10:00:00.000Z', ...fields, recipeText: { ...NO_EXTRAS, ...recipeText } }
}

function createFlatbreadRecipe() {
  const dough = { name: 'Dough', leadTimeMinutes: 1440, ingredients: ['3 cups flour'], steps: ['Knead the flour.'] }
  const topping = { name: 'Topping', leadTimeMinutes: 0, ingredients: ['# To finish', '2 leeks'], steps: [] }
  const recipeText = { title: 'Flatbread', kind: 'food', servings: 4, register: 'bistro', effort: 'multi_day' }
  const shapedBy = [{ id: 'taste-1', kind: 'like', subject: 'leek' }]
  return {
    id: 'flatbread',
    currentVariantId: 'flatbread-2',
    createdAt: '2026-03-01T10:00:00.000Z',
    updatedAt: '2026-03-02T10:00:00.000Z',
    tagEdits: { added: ['party'], removed: ['bread'] },
    selectedServings: 8,
    notes: 'Zoë’s favourite 🍞\n"Thin" is best',
    variants: [
      createVariant({ id: 'flatbread-1' }, { ...recipeText, parts: [dough], sourceUrl: 'https://example.com/bread' }),
      createVariant(
        {
          id: 'flatbread-2',
          parentVariantId: 'flatbread-1',
          createdAt: '2026-03-02T10:00:00.000Z',
          label: 'Elevated',
          changeSummary: 'Adds leeks',
          shapedBy,
        },
        {
          ...recipeText,
          title: 'Leek flatbread',
          parts: [dough, topping],
          techniqueSummary: 'A cold rise.',
          substitutionLadder: [{ ingredient: 'leeks', options: ['scallions'] }],
        },
      ),
    ],
    findings: [
      { key: 'leek', variantId: 'flatbread-2', type: 'unused_ingredient', message: 'Unused.', state: 'dismissed' },
    ],
  }
}

function createGimletRecipe() {
  const recipeText = {
    title: 'Gimlet',
    kind: 'drink',
    servings: 1,
    register: null,
    effort: null,
    parts: [{ name: '', leadTimeMinutes: 0, ingredients: ['2 oz gin', '1 oz lime juice'], steps: ['Shake.'] }],
    drinkSpec: { method: 'shake', glass: 'Coupe', dilutionPct: 25 },
  }
  return {
    id: 'gimlet',
    currentVariantId: 'gimlet-1',
    createdAt: '2026-03-01T10:00:00.000Z',
    updatedAt: '2026-03-01T10:00:00.000Z',
    tagEdits: { added: [], removed: [] },
    selectedServings: null,
    notes: '',
    variants: [createVariant({ id: 'gimlet-1' }, recipeText)],
    findings: [],
  }
}

function createSections() {
  const preference = { active: true, createdAt: '2026-02-01T10:00:00.000Z' }
  const rule = { ...preference, confidence: 1, source: 'stated' }
  const message = { chatId: 'flatbread', createdAt: '2026-03-02T09:00:00.000Z' }
  const typedLine = { recipeId: null, planEntryId: null, servings: 1, baseServings: 1 }
  const plannedLine = { recipeId: 'flatbread', planEntryId: 'plan-1', servings: 6, baseServings: 4 }
  return {
    recipes: [createFlatbreadRecipe(), createGimletRecipe()],
    rules: [
      { ...rule, id: 'rule-1', kind: 'allergy', subject: 'sesame', member: 'Maya', endsOn: null },
      { ...rule, id: 'rule-2', kind: 'diet', subject: 'vegetarian', member: null, endsOn: '2099-12-31' },
    ],
    tastes: [{ ...preference, id: 'taste-1', kind: 'like', subject: 'leek', confidence: 0.6, source: 'learned' }],
    chats: [
      {
        id: 'flatbread',
        recipeId: 'flatbread',
        variantId: 'flatbread-1',
        register: 'bistro',
        effort: null,
        inputText: 'And with',
        updatedAt: '2026-03-02T09:00:00.000Z',
      },
    ],
    chatMessages: [
      { ...message, id: 'question', role: 'user', text: 'Leeks?', details: { isTyped: true, answeredHintKeys: [] } },
      { ...message, id: 'answer', role: 'assistant', text: 'Yes.', details: { recipe: null, shapedBy: [], ideas: [] } },
    ],
    chatChanges: [{ id: 'change-1', messageId: 'answer', text: 'Add leeks', status: 'applied' }],
    cookLog: [{ id: 'cook-1', recipeId: 'flatbread', variantId: 'flatbread-1', date: '2026-03-01' }],
    planEntries: [
      { id: 'plan-1', date: '2026-03-05', recipeId: 'flatbread', servings: 6, suggestionTitle: null },
      { id: 'plan-2', date: '2026-03-06', recipeId: null, servings: null, suggestionTitle: 'Lentil soup' },
    ],
    shoppingLines: [
      { ...plannedLine, id: 'line-1', text: '3 cups flour', isChecked: true },
      { ...typedLine, id: 'line-2', text: 'Foil', isChecked: false },
    ],
  }
}

/** Returns the contents by path, for packBackup. */
export function createVersion1Contents() {
  const sections = Object.entries(createSections())
  return {
    'saltbox-backup.json': {
      format: 'saltbox-backup',
      version: 1,
      createdAt: '2026-03-04T12:00:00.000Z',
      pageCounts: Object.fromEntries(sections.map(([name]) => [name, 1])),
      photoRecipeIds: ['flatbread'],
    },
    ...Object.fromEntries(sections.map(([name, records]) => [`data/${name}-1.json`, records])),
    'photos/flatbread.jpg': PHOTO_BYTES,
  }
}
