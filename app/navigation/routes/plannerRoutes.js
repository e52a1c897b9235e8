import ChooseDinnerScreen from '../../screens/planner/ChooseDinnerScreen'
import ShoppingListScreen from '../../screens/shopping/ShoppingListScreen'
import { FROM_BOTTOM } from './transitions'

export const PLANNER_ROUTES = {
  ChooseDinner: { component: ChooseDinnerScreen, options: FROM_BOTTOM },
  ShoppingList: { component: ShoppingListScreen },
}
