export class ScheduleStore {
  async load() {}

  async releaseRecipe() {}
}
