import recipes from './01-recipes'
import preferences from './02-preferences'
import chats from './03-chats'
import kitchen from './04-kitchen'
import photos from './05-photos'
import imports from './06-imports'
import plans from './07-plans'
import dropPlanTrigger from './08-dropPlanTrigger'
import recipeDetails from './09-recipeDetails'
import recipePhotos from './10-recipePhotos'
import importPhotos from './11-importPhotos'
import people from './12-people'
import assistant from './13-assistant'
import meals from './14-meals'
import mealCooking from './15-mealCooking'
import library from './16-library'
import recipeViews from './17-recipeViews'

/**
 * SQL scripts, or functions of the transaction, in order. `PRAGMA user_version` counts those applied, so append; never
 * edit a released one.
 */
export const MIGRATIONS = [
  recipes,
  preferences,
  chats,
  kitchen,
  photos,
  imports,
  plans,
  dropPlanTrigger,
  recipeDetails,
  recipePhotos,
  importPhotos,
  people,
  assistant,
  meals,
  mealCooking,
  library,
  recipeViews,
]
