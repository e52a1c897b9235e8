import { listDinners, listMainFoods, sortByStyle } from '../dishes.mjs'
import { isTextAllowed } from '../rules.mjs'

export function createPlanOutput(request) {
  const { style, rules, context } = request
  const { dates, plannedTitles, savedRecipes } = context.week
  const candidates = [
    ...sortByStyle(savedRecipes, style).map(({ id, title }) => ({ recipeId: id, title })),
    // A title can't show that a dish was adapted to the rules.
    ...listDinners(request)
      .filter(dish => !dish.adaptationNote)
      .map(({ recipe }) => ({ recipeId: null, title: recipe.title, mainFoods: listMainFoods(recipe) })),
  ]

  const takenTitles = [...plannedTitles, ...context.recentDinners.map(({ title }) => title)]
  const isAvailable = ({ title }) =>
    isTextAllowed(title, rules) && !takenTitles.some(takenTitle => takenTitle.toLowerCase() === title.toLowerCase())

  const planSuggestions = dates.map(date => {
    const candidate = candidates.find(isAvailable) ?? { recipeId: null, title: "Cook's choice" }
    takenTitles.push(candidate.title)
    return { date, ...candidate }
  })
  return { planSuggestions, text: 'Your saved recipes come first, then a few new ideas.', usedPreferenceIds: [] }
}
