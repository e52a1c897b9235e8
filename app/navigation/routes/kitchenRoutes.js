import BuildScheduleScreen from '../../screens/kitchen/BuildScheduleScreen'
import CookScreen from '../../screens/kitchen/CookScreen'
import { FROM_BOTTOM } from './transitions'

export const KITCHEN_ROUTES = {
  Cook: { component: CookScreen, options: FROM_BOTTOM },
  BuildSchedule: { component: BuildScheduleScreen },
}
