import PaywallScreen from '../screens/account/PaywallScreen'
import SignInScreen from '../screens/account/SignInScreen'
import ChatHistoryScreen from '../screens/assistant/ChatHistoryScreen'
import ElevateScreen from '../screens/assistant/ElevateScreen'
import RecipeChatScreen from '../screens/assistant/RecipeChatScreen'
import RegeneratePartScreen from '../screens/assistant/RegeneratePartScreen'
import BackupScreen from '../screens/backup/BackupScreen'
import OpenFileScreen from '../screens/backup/OpenFileScreen'
import CookMealScreen from '../screens/cooking/CookMealScreen'
import CookReviewScreen from '../screens/cooking/CookReviewScreen'
import CookScreen from '../screens/cooking/CookScreen'
import TimelineScreen from '../screens/cooking/TimelineScreen'
import ImportScreen from '../screens/import/ImportScreen'
import SourceTextScreen from '../screens/import/SourceTextScreen'
import AddToCollectionScreen from '../screens/library/AddToCollectionScreen'
import CollectionRecipesScreen from '../screens/library/CollectionRecipesScreen'
import CollectionScreen from '../screens/library/CollectionScreen'
import CollectionsScreen from '../screens/library/CollectionsScreen'
import EditCollectionScreen from '../screens/library/EditCollectionScreen'
import PantryScreen from '../screens/library/PantryScreen'
import TagRecipesScreen from '../screens/library/TagRecipesScreen'
import TagScreen from '../screens/library/TagScreen'
import PhotosScreen from '../screens/photos/PhotosScreen'
import AddDishScreen from '../screens/planner/AddDishScreen'
import MealScreen from '../screens/planner/MealScreen'
import EditPersonScreen from '../screens/preferences/EditPersonScreen'
import EditRuleScreen from '../screens/preferences/EditRuleScreen'
import PreferencesScreen from '../screens/preferences/PreferencesScreen'
import SettingsScreen from '../screens/preferences/SettingsScreen'
import AuditScreen from '../screens/recipe/AuditScreen'
import CompareVariantsScreen from '../screens/recipe/CompareVariantsScreen'
import EditRecipeScreen from '../screens/recipe/EditRecipeScreen'
import RecipeDetailScreen from '../screens/recipe/RecipeDetailScreen'
import ScaleByAmountScreen from '../screens/scaling/ScaleByAmountScreen'
import ScaleByPanScreen from '../screens/scaling/ScaleByPanScreen'
import AislesScreen from '../screens/shopping/AislesScreen'
import EditShoppingItemScreen from '../screens/shopping/EditShoppingItemScreen'

export const FROM_RIGHT = { animation: 'slide_from_right' }

// A native modal presentation would cover the sheets and toasts on iOS, so editors are ordinary screens that slide up.
const FROM_BOTTOM = { animation: 'slide_from_bottom' }

/** The screens that open over the tabs, by route name. */
export const ROUTES = {
  RecipeDetail: { component: RecipeDetailScreen },
  CompareVariants: { component: CompareVariantsScreen },
  EditRecipe: { component: EditRecipeScreen, options: FROM_BOTTOM },
  Photos: { component: PhotosScreen, options: FROM_BOTTOM },
  Audit: { component: AuditScreen },
  ScaleByAmount: { component: ScaleByAmountScreen, options: FROM_BOTTOM },
  ScaleByPan: { component: ScaleByPanScreen, options: FROM_BOTTOM },

  Collections: { component: CollectionsScreen },
  Collection: { component: CollectionScreen },
  EditCollection: { component: EditCollectionScreen, options: FROM_BOTTOM },
  CollectionRecipes: { component: CollectionRecipesScreen, options: FROM_BOTTOM },
  AddToCollection: { component: AddToCollectionScreen, options: FROM_BOTTOM },
  Tag: { component: TagScreen },
  TagRecipes: { component: TagRecipesScreen, options: FROM_BOTTOM },
  Pantry: { component: PantryScreen },

  Cook: { component: CookScreen, options: FROM_BOTTOM },
  CookMeal: { component: CookMealScreen, options: FROM_BOTTOM },
  CookReview: { component: CookReviewScreen, options: FROM_BOTTOM },
  Timeline: { component: TimelineScreen },

  RecipeChat: { component: RecipeChatScreen },
  ChatHistory: { component: ChatHistoryScreen },
  Elevate: { component: ElevateScreen, options: FROM_BOTTOM },
  RegeneratePart: { component: RegeneratePartScreen, options: FROM_BOTTOM },

  // Each share gets its own screen, so that it does not interrupt an import that is running.
  Import: { component: ImportScreen, options: FROM_BOTTOM, getId: ({ params }) => params?.importId },
  SourceText: { component: SourceTextScreen },

  Meal: { component: MealScreen },
  AddDish: { component: AddDishScreen, options: FROM_BOTTOM },
  EditShoppingItem: { component: EditShoppingItemScreen, options: FROM_BOTTOM },
  Aisles: { component: AislesScreen, options: FROM_BOTTOM },

  Preferences: { component: PreferencesScreen },
  Settings: { component: SettingsScreen },
  EditPerson: { component: EditPersonScreen, options: FROM_BOTTOM },
  EditRule: { component: EditRuleScreen, options: FROM_BOTTOM },
  SignIn: { component: SignInScreen, options: FROM_BOTTOM },
  Paywall: { component: PaywallScreen, options: FROM_BOTTOM },

  Backup: { component: BackupScreen },
  Restore: { component: OpenFileScreen },
  ArchiveImport: { component: OpenFileScreen },
  // Each incoming file gets its own screen, so that it does not interrupt an import or a restore.
  OpenFile: { component: OpenFileScreen, getId: ({ params }) => params?.file?.uri },
}
