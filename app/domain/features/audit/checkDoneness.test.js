import { parseTestRecipe } from '../../../../test/parseTestRecipe'
import { auditRecipe } from './auditRecipe'

function listAdvice(ingredients, ...steps) {
  return auditRecipe(parseTestRecipe({ ingredients, steps }))
    .filter(finding => finding.type === 'other')
    .map(finding => finding.message)
}

test.each([
  ['4 chicken thighs', 'Grill until the thighs register 150°F.', '150°F', 'poultry: 165°F (74°C)'],
  ['1 lb ground turkey', 'Cook to an internal temperature of 70°C.', '70°C', 'poultry: 165°F (74°C)'],
  ['1 chicken', 'Roast at 425°F until it reads 155°F (68°C).', '155°F', 'poultry: 165°F (74°C)'],
  ['1 chicken', 'Grill the chicken to 150°F.', '150°F', 'poultry: 165°F (74°C)'],
  ['1 chicken', 'Cook until the breast is 150°F and the thigh 175°F.', '150°F', 'poultry: 165°F (74°C)'],
  ['1 chicken', 'Simmer the chicken in the sauce until it reaches 150°F.', '150°F', 'poultry: 165°F (74°C)'],
  ['1 lb ground beef, 20% fat', 'Cook the patties to 145°F.', '145°F', 'ground meat: 160°F (71°C)'],
  ['2 pork chops, fat trimmed', 'Sear until 130°F in the center.', '130°F', 'pork: 145°F (63°C), then a 3-minute rest'],
  ['1 lb salmon', 'Cook the salmon until it reaches 50°C.', '50°C', 'fish: 145°F (63°C)'],
])('advises on %s in "%s"', (ingredient, step, temperature, minimum) => {
  expect(listAdvice([ingredient], step)).toEqual([`${temperature} is below the USDA minimum for ${minimum}.`])
})

test.each([
  ['1 chicken', 'Cook until the chicken reads 165°F.'],
  ['1 chicken', 'Cook until the chicken reads 74°C.'],
  ['2 pork chops', 'Cook the pork to 145°F.'],
  ['1 chicken', 'Pull the chicken at 160°F and rest it until it reaches 165°F.'],
  ['1 chicken', 'Heat the milk until it reaches 110°F.'],
  ['1 chicken', 'Cool the chicken until it reaches 40°F.'],
  ['1 chicken', 'Keep the chicken warm at 140°F.'],
  ['1 cooked ham', 'Heat the ham until it reads 140°F.'],
])('accepts %s in "%s"', (ingredient, step) => {
  expect(listAdvice([ingredient], step)).toEqual([])
})

test('judges a meat by its last temperature', () => {
  expect(listAdvice(['1 ribeye'], 'Cook the ribeye to 115°F.', 'Sear until it reads 145°F.')).toEqual([])
})

test('judges each meat by its own minimum', () => {
  const advice = listAdvice(['1 ribeye', '1 chicken'], 'Cook the ribeye to 150°F.', 'Cook the chicken to 150°F.')
  expect(advice).toEqual([expect.stringContaining('poultry')])
})
