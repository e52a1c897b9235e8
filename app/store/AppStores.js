import { ApiClient } from '../api/ApiClient'
import { openDatabase } from '../database/openDatabase'
import { AccountStore } from './AccountStore'
import { ArchiveStore } from './ArchiveStore'
import { AssistantStore } from './AssistantStore'
import { deleteUncommittedPhotos } from './backup/photoRollback'
import { BackupStore } from './BackupStore'
import { BillingStore } from './BillingStore'
import { ChatStore } from './ChatStore'
import { ClockStore } from './ClockStore'
import { CookingStore } from './CookingStore'
import { CookLogStore } from './CookLogStore'
import { DeletionStore } from './DeletionStore'
import { DraftStore } from './DraftStore'
import { ImportStore } from './ImportStore'
import { PhotoStore } from './PhotoStore'
import { PlannerStore } from './PlannerStore'
import { RecipeStore } from './RecipeStore'
import { RuleStore } from './RuleStore'
import { ScheduleStore } from './ScheduleStore'
import { SettingsStore } from './SettingsStore'
import { ShoppingStore } from './ShoppingStore'
import { TasteStore } from './TasteStore'
import { TimerStore } from './TimerStore'

/**
 * Creates every store. Each constructor destructures its dependencies from the fields assigned before it, and keeps
 * them after calling makeAutoObservable, so that only its class fields are observable.
 */
export class AppStores {
  constructor(services, database) {
    this.services = services
    this.database = database
    this.apiClient = new ApiClient({
      apiUrl: services.apiUrl,
      network: services.network,
      session: { getToken: () => this.accountStore.token, onExpired: token => this.accountStore.expireSession(token) },
    })

    this.clockStore = new ClockStore()
    this.settingsStore = new SettingsStore(this)
    this.accountStore = new AccountStore(this)
    this.billingStore = new BillingStore(this)
    this.ruleStore = new RuleStore(this)
    this.tasteStore = new TasteStore(this)

    this.recipeStore = new RecipeStore(this)
    this.photoStore = new PhotoStore(this)
    this.draftStore = new DraftStore(this)

    this.cookLogStore = new CookLogStore(this)
    this.timerStore = new TimerStore(this)
    this.cookingStore = new CookingStore(this)
    this.scheduleStore = new ScheduleStore(this)
    this.deletionStore = new DeletionStore(this, [this.photoStore, this.timerStore, this.scheduleStore])

    this.assistantStore = new AssistantStore(this)
    this.chatStore = new ChatStore(this)
    this.importStore = new ImportStore(this)
    this.plannerStore = new PlannerStore(this)
    this.shoppingStore = new ShoppingStore(this)

    this.archiveStore = new ArchiveStore(this)
    this.backupStore = new BackupStore(this, () => this.load())
  }

  /** Reads the stored state: at launch, and again after a backup is restored. */
  async load() {
    await this.settingsStore.load()
    const stores = [
      this.accountStore,
      this.ruleStore,
      this.tasteStore,
      this.draftStore,
      this.cookLogStore,
      this.timerStore,
      this.cookingStore,
      this.scheduleStore,
      this.chatStore,
      this.importStore,
      this.plannerStore,
      this.shoppingStore,
    ]
    await Promise.all(stores.map(store => store.load()))
  }
}

export async function openStores(services) {
  const database = await openDatabase(await services.connectDatabase())
  const stores = new AppStores(services, database)
  await deleteUncommittedPhotos(stores).catch(services.errorReporter.reportError)
  await stores.load()
  return stores
}
