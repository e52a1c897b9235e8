export class TimerStore {
  async load() {}

  async releaseRecipe() {}
}
