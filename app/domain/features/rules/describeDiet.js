import { parseSubject } from '../../foods/parseSubject'

const NO_ANIMAL_FLESH = 'No meat, poultry, fish or shellfish, nor their stock, fat, gelatin, rennet or sauces.'

/** By key of RULE_GROUPS. Each covers at least what the phone checks, so that a reply that follows it passes. */
const DIET_DESCRIPTIONS = {
  vegetarian: `${NO_ANIMAL_FLESH} Eggs, dairy and honey are fine.`,
  lacto_vegetarian: `${NO_ANIMAL_FLESH} No eggs. Dairy is fine.`,
  ovo_vegetarian: `${NO_ANIMAL_FLESH} No dairy. Eggs are fine.`,
  vegan: `${NO_ANIMAL_FLESH} No dairy, eggs, honey or other animal product.`,
  jain: `${NO_ANIMAL_FLESH} No eggs, honey, onion, garlic, leek, potato or other root vegetable.`,
  pescatarian: 'No meat or poultry, nor their stock, fat, gelatin or rennet. Seafood, eggs and dairy are fine.',
  gluten: 'No wheat, spelt, barley or rye, nor soy sauce, malt or beer made from them. Oats must be gluten-free.',
  milk: 'No animal milk or anything made from it, including butter, ghee, cheese, whey and lactose-free milk.',
  pork: 'Nothing from a pig, including bacon, ham, lard, pork sausage and pork gelatin.',
  red_meat: 'No beef, veal, pork, lamb, goat or game, nor their stock or fat.',
  alcohol: 'No wine, beer, spirits, liqueurs, bitters, mirin or cooking wine, even when cooked.',
  halal: 'No pork, blood or alcohol, even when cooked. Meat, poultry and gelatin must be certified halal.',
  kosher:
    'No pork, rabbit, shellfish, blood or fish without scales. Never meat or poultry (or their stock or fat) in the ' +
    'same dish or meal as dairy. Meat must be certified kosher. Fish and eggs may go with dairy.',
  pregnancy:
    'No alcohol, even when cooked. No raw or runny egg, and no raw or undercooked fish, shellfish or meat. No liver ' +
    'or pâté. No shark, swordfish, marlin, king mackerel, tilefish, orange roughy or bigeye tuna. No unpasteurized ' +
    'dairy. Mold-ripened or blue soft cheese, cold-cured meat and cold-smoked fish only if cooked until steaming hot.',
  low_fodmap:
    'No onion, garlic, shallot or leek (garlic-infused oil and scallion greens are fine); wheat, rye or barley; ' +
    'beans, lentils, chickpeas or peas; milk, cream, yogurt or fresh cheese unless lactose-free (butter and hard ' +
    'cheese are fine); honey or agave; cashews or pistachios; apple, pear, mango, watermelon, figs, dates or stone ' +
    'fruit; cauliflower, asparagus, artichoke, or mushrooms other than oyster.',
}

/** Returns what the diets in `rule.subject` mean, for the model, or null for an allergy or an unknown diet. */
export function describeDiet({ kind, subject }) {
  if (kind !== 'diet') return null
  const descriptions = parseSubject(subject).groupKeys.flatMap(key => DIET_DESCRIPTIONS[key] ?? [])
  // One diet's allowances could contradict another's restrictions.
  return descriptions.length > 1
    ? `The strictest of these applies. ${descriptions.join(' ')}`
    : (descriptions[0] ?? null)
}
