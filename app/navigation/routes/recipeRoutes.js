import AuditScreen from '../../screens/recipe/AuditScreen'
import EditRecipeScreen from '../../screens/recipe/EditRecipeScreen'
import RecipeDetailScreen from '../../screens/recipe/RecipeDetailScreen'
import { FROM_BOTTOM } from './transitions'

export const RECIPE_ROUTES = {
  RecipeDetail: { component: RecipeDetailScreen },
  EditRecipe: { component: EditRecipeScreen, options: FROM_BOTTOM },
  Audit: { component: AuditScreen },
}
