export class PlannerStore {
  async load() {}
}
