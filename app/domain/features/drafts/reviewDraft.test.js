import { createRecipeText } from '../../../../test/recipes'
import { createDraft, upgradeDraft } from './draft'
import { createRecipeForm } from './recipeForm'
import { reviewDraft } from './reviewDraft'

const SESAME_RULES = [{ kind: 'allergy', subject: 'sesame', active: true }]
const HUMMUS = createRecipeText({ ingredients: ['3 tbsp tahini'], steps: ['Whisk well.'] })
const UNUSED_EGGS = createRecipeText({ ingredients: ['1 cup flour', '2 eggs'], steps: ['Sift the flour.'] })

test('an invalid form has no review', () => {
  expect(reviewDraft(createDraft({ origin: 'editor' }), [])).toBeNull()
})

test('an unused ingredient is a blocking finding', () => {
  expect(reviewDraft(createDraft({ origin: 'editor', recipeText: UNUSED_EGGS }), []).hasBlockingFinding).toBe(true)
})

test('a dismissed finding no longer blocks', () => {
  const draft = createDraft({ origin: 'editor', recipeText: UNUSED_EGGS })
  const dismissedFindingKeys = reviewDraft(draft, []).findings.map(finding => finding.key)

  expect(reviewDraft({ ...draft, dismissedFindingKeys }, []).hasBlockingFinding).toBe(false)
})

test.each([
  ['the assistant wrote', { origin: 'assistant' }, true],
  ['the assistant copied from the cook', { origin: 'assistant', userLines: ['3 tbsp tahini'] }, false],
  ['the cook typed', { origin: 'editor' }, false],
  ['the cook imported', { origin: 'import' }, false],
])('for a violation that %s, isBlockedByRule is as expected', (_, fields, expected) => {
  expect(reviewDraft(createDraft({ ...fields, recipeText: HUMMUS }), SESAME_RULES).isBlockedByRule).toBe(expected)
})

test("a violation that the cook typed into the assistant's draft does not block", () => {
  const draft = createDraft({ origin: 'assistant', recipeText: createRecipeText() })

  expect(reviewDraft({ ...draft, form: createRecipeForm(HUMMUS) }, SESAME_RULES).isBlockedByRule).toBe(false)
})

test("the assistant's violation still blocks in a draft that version 1.0 stored", () => {
  const draft = upgradeDraft({ origin: 'assistant', form: createRecipeForm(HUMMUS), userLines: [] })

  expect(reviewDraft(draft, SESAME_RULES).isBlockedByRule).toBe(true)
})

test('an import without a title or servings can be reviewed', () => {
  const draft = createDraft({ origin: 'import', recipeText: createRecipeText({ title: '', servings: null }) })

  expect(reviewDraft(draft, []).recipeText).toMatchObject({ title: 'Untitled recipe', servings: 4 })
})

test('a label check never blocks', () => {
  const recipeText = createRecipeText({ ingredients: ['4 burger buns'], steps: ['Toast the buns.'] })

  const review = reviewDraft(createDraft({ origin: 'assistant', recipeText }), SESAME_RULES)

  expect(review.violations[0].severity).toBe('check_label')
  expect(review.isBlockedByRule).toBe(false)
})
