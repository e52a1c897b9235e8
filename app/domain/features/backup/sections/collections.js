import { z } from 'zod'

import { foldText } from '../../../text/foldText'
import { idSchema, instantSchema } from './fields'

export const COLLECTION_SECTIONS = {
  collections: {
    schema: z.object({ id: idSchema, name: z.string(), createdAt: instantSchema }),
    getMergeKey: collection => foldText(collection.name),
  },
  collectionRecipes: {
    schema: z.object({ collectionId: idSchema, recipeId: idSchema }),
    references: { collectionId: 'collections', recipeId: 'recipes' },
  },
}
