import { ApiClient } from '../api/ApiClient'
import { openDatabase } from '../database/openDatabase'
import { AccountStore } from './AccountStore'
import { AssistantStore } from './AssistantStore'
import { deleteUncommittedPhotos } from './backup/photoRollback'
import { BackupStore } from './BackupStore'
import { BillingStore } from './BillingStore'
import { ChatSession } from './ChatSession'
import { ChatStore } from './ChatStore'
import { ClockStore } from './ClockStore'
import { CollectionStore } from './CollectionStore'
import { CookingStore } from './CookingStore'
import { CookLogStore } from './CookLogStore'
import { DeletionStore } from './DeletionStore'
import { DraftStore } from './DraftStore'
import { ImportStore } from './ImportStore'
import { KitchenStore } from './KitchenStore'
import { PhotoPickerStore } from './photos/PhotoPickerStore'
import { MealCookingStore } from './MealCookingStore'
import { MealStore } from './MealStore'
import { MenuStore } from './MenuStore'
import { PantryStore } from './PantryStore'
import { PhotoStore } from './PhotoStore'
import { PlannerStore } from './PlannerStore'
import { RecipeStore } from './RecipeStore'
import { RuleStore } from './RuleStore'
import { ScheduleStore } from './ScheduleStore'
import { SettingsStore } from './SettingsStore'
import { ShareStore } from './ShareStore'
import { ShoppingStore } from './ShoppingStore'
import { TasteStore } from './TasteStore'
import { TimerStore } from './TimerStore'

function createStores(services, database) {
  const { apiUrl, network } = services
  const session = { getToken: () => accountStore.token, onExpired: token => accountStore.expireSession(token) }
  const apiClient = new ApiClient({ apiUrl, network, session })

  const clockStore = new ClockStore()
  const settingsStore = new SettingsStore({ database, services })
  const accountStore = new AccountStore({ apiClient, services, clockStore, settingsStore })
  const billingStore = new BillingStore({ apiClient, services, accountStore })

  const ruleStore = new RuleStore({ database, services, clockStore })
  const tasteStore = new TasteStore({ database, services })
  const kitchenStore = new KitchenStore({ database })

  const recipeStore = new RecipeStore({ database })
  const collectionStore = new CollectionStore({ database, services })
  const photoStore = new PhotoStore({ apiClient, database, services, accountStore, settingsStore })
  const draftStore = new DraftStore({ database, services, photoStore, recipeStore, ruleStore })

  const cookLogStore = new CookLogStore({ database, clockStore })
  const timerStore = new TimerStore({ database, services, recipeStore })
  const cookingStore = new CookingStore({ database, services, clockStore, recipeStore, timerStore })
  const mealStore = new MealStore({ database, services })
  const menuStore = new MenuStore({ database, recipeStore, settingsStore })
  const scheduleStore = new ScheduleStore({ database, services, clockStore, mealStore, menuStore, timerStore })
  const mealCookingStore = new MealCookingStore({ database, services, scheduleStore, timerStore })

  const resourceOwners = [photoStore, timerStore]
  const deletionStore = new DeletionStore({ database, services, resourceOwners })

  const assistantStore = new AssistantStore({
    apiClient,
    database,
    services,
    clockStore,
    cookLogStore,
    draftStore,
    kitchenStore,
    ruleStore,
    settingsStore,
    tasteStore,
  })
  const createSession = state =>
    new ChatSession(
      { database, services, assistantStore, cookLogStore, draftStore, recipeStore, ruleStore, tasteStore },
      state,
    )
  const chatStore = new ChatStore({ database, services, clockStore, createSession })

  const importStore = new ImportStore({
    apiClient,
    database,
    services,
    accountStore,
    assistantStore,
    draftStore,
    photoStore,
    settingsStore,
  })
  const shareStore = new ShareStore({ services, importStore })
  const photoPickerStore = new PhotoPickerStore({
    database,
    services,
    draftStore,
    importStore,
    photoStore,
    recipeStore,
  })

  const plannerStore = new PlannerStore({
    database,
    services,
    assistantStore,
    clockStore,
    cookingStore,
    cookLogStore,
    mealCookingStore,
    mealStore,
    recipeStore,
    ruleStore,
  })
  const shoppingStore = new ShoppingStore({ database, services, clockStore, ruleStore, settingsStore })
  const pantryStore = new PantryStore({ database, recipeStore, ruleStore, shoppingStore })

  const backupStore = new BackupStore({ database, services, clockStore, deletionStore, photoStore, ruleStore })

  return {
    apiClient,
    database,
    services,
    accountStore,
    assistantStore,
    backupStore,
    billingStore,
    chatStore,
    clockStore,
    collectionStore,
    cookingStore,
    cookLogStore,
    deletionStore,
    draftStore,
    importStore,
    kitchenStore,
    photoPickerStore,
    mealCookingStore,
    mealStore,
    menuStore,
    pantryStore,
    photoStore,
    plannerStore,
    recipeStore,
    ruleStore,
    scheduleStore,
    settingsStore,
    shareStore,
    shoppingStore,
    tasteStore,
    timerStore,
  }
}

async function loadStoredState(stores) {
  await stores.settingsStore.loadSettings()
  await Promise.all([
    stores.accountStore.loadToken(),
    stores.ruleStore.loadRules(),
    stores.tasteStore.loadTastes(),
    stores.collectionStore.loadCollections(),
    stores.photoStore.trackUnsavedPhotos(),
    stores.kitchenStore.loadKitchen(),
    stores.draftStore.loadDrafts(),
    stores.cookLogStore.loadDinners(),
    stores.timerStore.loadTimers(),
    stores.cookingStore.loadSessions(),
    stores.menuStore.loadEstimates(),
    stores.scheduleStore.loadSchedules(),
    stores.chatStore.loadAskChat(),
    stores.importStore.loadImports(),
    stores.plannerStore.loadWeek(),
    stores.shoppingStore.list.loadList(),
  ])
}

/** @typedef {ReturnType<typeof createStores>} Stores */

/** @returns {Promise<Stores>} */
export async function openStores(services) {
  const { reportError } = services.errorReporter
  const database = await openDatabase(await services.connectDatabase(), { onListenerError: reportError })
  await deleteUncommittedPhotos({ database, services }).catch(reportError)
  const stores = createStores(services, database)
  await loadStoredState(stores)
  // Last, so that a failed attempt leaves no listener behind.
  stores.shareStore.startReceiving()
  return stores
}
