import ChatHistoryScreen from '../../screens/assistant/ChatHistoryScreen'
import ElevateScreen from '../../screens/assistant/ElevateScreen'
import RecipeChatScreen from '../../screens/assistant/RecipeChatScreen'
import RegeneratePartScreen from '../../screens/assistant/RegeneratePartScreen'
import { FROM_BOTTOM } from './transitions'

export const ASSISTANT_ROUTES = {
  RecipeChat: { component: RecipeChatScreen },
  ChatHistory: { component: ChatHistoryScreen },
  Elevate: { component: ElevateScreen, options: FROM_BOTTOM },
  RegeneratePart: { component: RegeneratePartScreen, options: FROM_BOTTOM },
}
