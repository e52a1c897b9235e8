import { CROUTON_FORMAT } from './crouton'
import { MEALIE_FORMAT } from './mealie'
import { MELA_FORMAT } from './mela'
import { NEXTCLOUD_FORMAT } from './nextcloud'
import { PAPRIKA_FORMAT } from './paprika'
import { RECIPE_KEEPER_NAME } from './recipeKeeper'
import { TANDOOR_FORMAT } from './tandoor'

// Nextcloud is last, since Mealie shares its schema.org keys.
const JSON_FORMATS = [PAPRIKA_FORMAT, MELA_FORMAT, CROUTON_FORMAT, MEALIE_FORMAT, TANDOOR_FORMAT, NEXTCLOUD_FORMAT]

export const APP_NAMES_TEXT = `${JSON_FORMATS.map(format => format.appName).join(', ')} and ${RECIPE_KEEPER_NAME}`

/** Mail and chat apps may append a second extension. */
export function findFormatByName(fileName) {
  const extensions = fileName.toLowerCase().split('.').slice(1).slice(-2)
  return JSON_FORMATS.find(format => extensions.includes(format.extension))
}

export function findFormatByContent(json) {
  return typeof json === 'object' && json !== null ? JSON_FORMATS.find(format => format.isRecipe(json)) : undefined
}
