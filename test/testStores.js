import { openStores } from '../app/store/openStores'
import { createRecipeText } from './recipes'
import { createTestServices } from './testServices'

export async function createTestStores(serviceOverrides) {
  return openStores(await createTestServices(serviceOverrides))
}

/** Returns new stores that hold only what `stores` had written, as after the app is killed. */
export function relaunchStores(stores) {
  stores.services.shareIntake.endProcess()
  return openStores(stores.services)
}

/** Saves createRecipeText(`fields`) as the editor would, and resolves to the saved recipe. */
export async function saveRecipe({ draftStore, recipeStore }, fields) {
  const draftId = draftStore.startDraft({ origin: 'editor', recipeText: createRecipeText(fields) })
  return recipeStore.loadRecipe(await draftStore.saveDraft(draftId))
}

export function signIn({ accountStore }, entitlement = { plan: 'free', expiresAt: null }) {
  const account = { id: 'account-1', email: 'cook@example.com', entitlement }
  return accountStore.startSession({ token: 'token-1', account })
}

/** Passes every condition of the AI gate. */
export async function enableAssistant(stores) {
  await signIn(stores, { plan: 'premium', expiresAt: null })
  await stores.settingsStore.setAiConsent(true)
}
