import ImportScreen from '../../screens/import/ImportScreen'
import SourceTextScreen from '../../screens/import/SourceTextScreen'
import { FROM_BOTTOM } from './transitions'

export const IMPORT_ROUTES = {
  // Each share gets its own screen, so that it does not interrupt an import that is running.
  Import: { component: ImportScreen, options: FROM_BOTTOM, getId: ({ params }) => params?.importId },
  SourceText: { component: SourceTextScreen },
}
