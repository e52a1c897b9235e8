import PaywallScreen from '../../screens/account/PaywallScreen'
import SignInScreen from '../../screens/account/SignInScreen'
import EditRuleScreen from '../../screens/preferences/EditRuleScreen'
import SettingsScreen from '../../screens/preferences/SettingsScreen'
import { FROM_BOTTOM } from './transitions'

export const SETTINGS_ROUTES = {
  Settings: { component: SettingsScreen },
  EditRule: { component: EditRuleScreen, options: FROM_BOTTOM },
  SignIn: { component: SignInScreen, options: FROM_BOTTOM },
  Paywall: { component: PaywallScreen, options: FROM_BOTTOM },
}
