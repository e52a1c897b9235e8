export const PEANUT_RULE = { id: 'r1', kind: 'allergy', subject: 'peanut', member: 'Maya', endsOn: null, active: true }

export const RECIPE = {
  title: 'Garlic flatbread',
  kind: 'food',
  servings: 4,
  register: 'weeknight',
  effort: 'standard',
  parts: [
    { name: 'Dough', leadTimeMinutes: 60, ingredients: ['2 cups flour'], steps: ['Knead the flour with water.'] },
    { name: 'Topping', leadTimeMinutes: 10, ingredients: ['2 garlic cloves'], steps: ['Rub on the garlic.'] },
  ],
  drinkSpec: null,
  techniqueSummary: 'A 45-minute rest relaxes the dough.',
  substitutionLadder: [{ ingredient: 'Garlic', options: ['1/2 tsp garlic powder'] }],
}

const CONTEXT_BY_TASK = {
  chat: {},
  rebuild: { recipe: RECIPE, changes: ['Double the garlic'] },
  elevate: { recipe: RECIPE },
  regenerate_part: { recipe: RECIPE, partIndex: 1 },
  fix_finding: {
    recipe: RECIPE,
    finding: { type: 'no_oven_temp', message: 'No oven temperature.', lineText: 'Bake.' },
  },
  fill_week: {
    week: { dates: ['2027-03-01', '2027-03-02'], plannedTitles: [], savedRecipes: [{ id: 's1', title: 'Dal' }] },
  },
}

const VARIANT_FIELDS = { variantLabel: 'Extra garlic', changeSummary: 'Doubled the garlic.' }

const OUTPUT_BY_TASK = {
  chat: { recipe: RECIPE, ideas: [], suggestedChanges: [], agreedChanges: [] },
  rebuild: { recipe: RECIPE, ...VARIANT_FIELDS },
  elevate: { recipe: RECIPE, ...VARIANT_FIELDS },
  regenerate_part: { part: RECIPE.parts[1], ...VARIANT_FIELDS },
  fix_finding: { recipe: RECIPE, ...VARIANT_FIELDS },
  fill_week: {
    planSuggestions: [
      { date: '2027-03-01', recipeId: 's1', title: 'Dal', mainFoods: ['lentils'] },
      { date: '2027-03-02', recipeId: null, title: 'Bean tacos', mainFoods: ['beans', 'corn tortillas'] },
    ],
  },
}

/** Returns a valid AiRequest for `task`. `context` is merged into the task's own. */
export function createAiRequest({ task = 'chat', context, ...fields } = {}) {
  return {
    task,
    input: 'Something with garlic',
    style: { register: null, effort: null },
    avoidList: [],
    rules: [PEANUT_RULE],
    violations: [],
    context: { units: 'imperial', preferences: [], ...CONTEXT_BY_TASK[task], ...context },
    ...fields,
  }
}

/** Returns a valid model output for the request that `createAiRequest({ task })` returns. */
export function createModelOutput({ task = 'chat', ...fields } = {}) {
  const commonFields = { text: 'Here you are.', labelChecks: [], safetyNotes: [], usedPreferenceIds: [] }
  return { ...commonFields, ...OUTPUT_BY_TASK[task], ...fields }
}
