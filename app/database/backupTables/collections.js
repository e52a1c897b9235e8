import { HAS_NO_DELETED_RECIPE } from './conditions'

export const COLLECTION_TABLES = {
  collections: { tableName: 'collections', condition: 'TRUE', columns: ['id', 'name', 'createdAt'] },
  collectionRecipes: {
    tableName: 'collectionRecipes',
    condition: HAS_NO_DELETED_RECIPE,
    columns: ['collectionId', 'recipeId'],
  },
}
