export class PhotoStore {
  async importPhoto() {}

  async releaseRecipe() {}
}
