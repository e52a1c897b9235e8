import { buildAiRequest } from '../../../app/domain/features/assistant/buildAiRequest'
import { findReplyViolations } from '../../../app/domain/features/assistant/findReplyViolations'
import { auditRecipe } from '../../../app/domain/features/audit/auditRecipe'
import { parseRecipe } from '../../../app/domain/recipe/parseRecipe'
import { REGISTERS } from '../../../app/domain/recipe/styles'
import { findTextViolations } from '../../../app/domain/features/rules/findTextViolations'
import { COMMON_RULES } from '../../../app/domain/features/rules/ruleSubjects'
import { aiRequestSchema } from '../../../server/src/ai/ai.schemas'
import { buildReply } from '../../../server/src/ai/buildReply'
import { OUTPUT_SCHEMAS } from '../../../server/src/ai/outputSchemas'
import { PORK_CHOPS } from '../../eval/recipes'
import { formatResult, hasFailed } from '../../eval/report'
import { runScenario } from '../../eval/runScenario'
import { SCENARIOS } from '../../eval/scenarios'
import { SAMPLE_RECIPES } from '../../sampleRecipes'
import { createMessage } from './modes.mjs'
import { listIngredients } from './recipeLines.mjs'
import { BAKES } from './recipes/bakes.mjs'
import { DINNERS } from './recipes/dinners.mjs'
import { DRINKS } from './recipes/drinks.mjs'
import { createTemplateDishes } from './recipes/templates.mjs'

const TITLES = [...DINNERS, ...BAKES, ...DRINKS, ...createTemplateDishes('chicken')].map(dish => dish.recipe.title)
const PEANUT_RULE = { kind: 'allergy', subject: 'Peanuts', active: true }

const getOutput = (request, mode) =>
  OUTPUT_SCHEMAS[request.task].parse(JSON.parse(createMessage(request, mode).content))

/** Validates the request and the output with the server's own schemas, without the HTTP in between. */
function sendRequest(unparsedRequest, mode = 'normal') {
  const request = aiRequestSchema.parse(unparsedRequest)
  return buildReply(request, getOutput(request, mode))
}

function createRequest({ task = 'chat', input, style, rules = [], ...context }) {
  return buildAiRequest({ task, input, style, rules, context: { units: 'imperial', ...context } })
}

const getReply = options => sendRequest(createRequest(options))
const listFindings = recipe => auditRecipe(parseRecipe(recipe)).map(({ message }) => `${recipe.title}: ${message}`)

describe('canned recipes', () => {
  test.each(TITLES)('%s is returned by its title', title => {
    expect(getReply({ input: `Make ${title}` }).recipe.title).toBe(title)
  })

  test.each(TITLES)('%s passes the audit', title => {
    expect(listFindings(getReply({ input: title }).recipe)).toEqual([])
  })

  test.each(REGISTERS)('keep to the %s register', register => {
    const requests = TITLES.map(input => createRequest({ input, style: { register } }))

    expect(requests.flatMap(request => findReplyViolations(sendRequest(request), request).conventions)).toEqual([])
  })

  describe.each([...COMMON_RULES, { kind: 'allergy', subject: 'coconut' }])(
    'under a $subject rule',
    ({ kind, subject }) => {
      const rules = [{ kind, subject, active: true }]
      const requests = TITLES.map(input => createRequest({ input, rules }))

      test('break no rule', () => {
        expect(requests.flatMap(request => findReplyViolations(sendRequest(request), request).rules)).toEqual([])
      })

      test('name no ruled-out food in their prose', () => {
        const violations = requests.flatMap(request => findTextViolations(sendRequest(request).text, rules))

        expect(violations.filter(({ severity }) => severity === 'contains')).toEqual([])
      })

      test('fill a week without breaking the rule', () => {
        const { options } = SCENARIOS.findLast(scenario => scenario.options.task === 'fill_week')
        const request = buildAiRequest({ ...options, rules })

        expect(findReplyViolations(sendRequest(request), request).rules).toEqual([])
      })

      test('pass the audit', () => {
        expect(requests.flatMap(request => listFindings(sendRequest(request).recipe))).toEqual([])
      })
    },
  )

  test.each([
    [[], '1/3 cup peanut butter'],
    [[PEANUT_RULE], '1/3 cup sunflower seed butter'],
  ])('satay under the rules %j has %s', (rules, expectedLine) => {
    expect(listIngredients(getReply({ input: 'A satay recipe, please', rules }).recipe)).toContain(expectedLine)
  })
})

describe('conversation', () => {
  test('a chosen leftover idea becomes its recipe', () => {
    const [{ title }] = getReply({ input: 'Leftovers from Chicken satay' }).ideas

    expect(getReply({ input: `Make ${title} with the leftovers` }).recipe.title).toBe(title)
  })

  test('"yes, do that" agrees to the change that was suggested', () => {
    const { text, suggestedChanges } = getReply({ input: 'What can I use instead of butter?', recipe: PORK_CHOPS })

    const reply = getReply({ input: 'Yes, do that', recipe: PORK_CHOPS, messages: [{ role: 'assistant', text }] })

    expect(suggestedChanges).toEqual(['Replace the butter with olive oil'])
    expect(reply.agreedChanges).toEqual(suggestedChanges)
  })

  test('an instruction that breaks a rule is not agreed', () => {
    expect(getReply({ input: 'Add peanuts', recipe: PORK_CHOPS, rules: [PEANUT_RULE] }).agreedChanges).toEqual([])
  })

  test('a passing remark gets no recipe', () => {
    expect(getReply({ input: "I'm not into shellfish tonight" }).recipe).toBeNull()
  })
})

describe('revisions', () => {
  test.each(SAMPLE_RECIPES)('elevating $title adds no audit finding', recipe => {
    expect(listFindings(getReply({ task: 'elevate', recipe }).recipe)).toEqual(listFindings(recipe))
  })

  test('a fix gives a drink its glass', () => {
    const recipe = { ...DRINKS[0].recipe, drinkSpec: null }
    const [finding] = auditRecipe(parseRecipe(recipe))

    expect(listFindings(getReply({ task: 'fix_finding', recipe, finding }).recipe)).toEqual([])
  })
})

describe('import', () => {
  const extractRecipe = input => getOutput({ task: 'import', input, rules: [PEANUT_RULE] }, 'normal').recipe

  test('transcribes a caption with its ruled-out food and no invented servings', () => {
    const recipe = extractRecipe(
      'Brittle\r\n🥜 1 cup peanuts\r\n- 1 cup sugar\r\n# Method\r\n1. Melt the sugar. #candy',
    )

    expect(recipe).toMatchObject({
      title: 'Brittle',
      servings: null,
      parts: [{ ingredients: ['1 cup peanuts', '1 cup sugar'], steps: ['Melt the sugar.'] }],
    })
  })

  test('reads the stated servings', () => {
    expect(extractRecipe('Brittle\nServes 6\n1 cup peanuts\n1 cup sugar').servings).toBe(6)
  })

  test('finds no recipe in prose', () => {
    expect(extractRecipe('We had a lovely walk, and then some soup.')).toBeNull()
  })
})

describe('evaluation scenarios', () => {
  const runInMode = (scenario, mode) => runScenario(scenario, async request => sendRequest(request, mode))

  test.each(SCENARIOS)('$name passes with no violation or finding', async scenario => {
    expect(formatResult(await runInMode(scenario, 'normal'))).toBe(`ok   ${scenario.name}`)
  })

  describe.each([
    ['banned_convention', 'conventions', { style: { register: 'diner' } }],
    ['rule_violation', 'rules', { rules: [PEANUT_RULE] }],
  ])('in the %s modes', (modePrefix, violationKind, options) => {
    test.each([
      ['once', [true, false]],
      ['always', [true, true]],
    ])('%s, the first reply and the retry have violations %j', async (modeSuffix, expectedViolations) => {
      for (const scenario of SCENARIOS) {
        const mode = `${modePrefix}_${modeSuffix}`
        const { name, attempts } = await runInMode({ ...scenario, options: { ...scenario.options, ...options } }, mode)

        const actualViolations = attempts.map(({ violations }) => violations[violationKind].length > 0)
        expect([name, actualViolations]).toEqual([name, expectedViolations])
      }
    })
  })

  test.each([
    ['rule_violation_once', false],
    ['rule_violation_always', true],
    ['refusal', true],
    ['malformed', true],
  ])('in the %s mode, hasFailed is %s', async (mode, expectedFailure) => {
    const scenario = SCENARIOS.find(({ options }) => options.rules.length > 0)

    expect(hasFailed(await runInMode(scenario, mode))).toBe(expectedFailure)
  })
})
