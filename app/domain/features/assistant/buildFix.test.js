import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { findExtractionFindings } from '../import/findExtractionFindings'
import { isFixable } from './buildFix'

test('an ingredient that an import added is fixable, and a food that it dropped is not', () => {
  const parsedRecipe = parseTestRecipe({ ingredients: ['1 cup rice', '2 leeks'] })
  const rules = [{ kind: 'allergy', subject: 'peanut', active: true }]

  const findings = findExtractionFindings(parsedRecipe, 'Top the rice with peanuts.', rules)

  expect(findings.map(finding => [finding.lineLabel, isFixable(finding)])).toEqual([
    ['Peanut allergy', false],
    ['2 leeks', true],
  ])
})
