import ImportScreen from '../../screens/import/ImportScreen'
import { FROM_BOTTOM } from './transitions'

export const IMPORT_ROUTES = {
  Import: { component: ImportScreen, options: FROM_BOTTOM },
}
