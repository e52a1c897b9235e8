import { z } from 'zod'

import { importedRecipeSchema, rulesSchema } from '../ai/ai.schemas.js'
import { MAX_SOURCE_TEXT_LENGTH } from '../ai/limits.js'
import { MAX_IMAGE_COUNT, MAX_URL_LENGTH } from './import.constants.js'

export const importRequestSchema = z
  .object({
    url: z
      .url({ protocol: /^https?$/, error: "That doesn't look like a web link. It should start with https://." })
      .max(MAX_URL_LENGTH, 'That link is too long.')
      .optional()
      .describe('Fetched unless `page`, `text` or `images` is given.'),
    page: z
      .object({
        base64: z.string().describe('The undecoded bytes of the HTML.'),
        charset: z.string().optional().describe('From the Content-Type header.'),
      })
      .optional()
      .describe('The page at `url`, fetched by the app after `site_refused`.'),
    text: z.string().trim().max(MAX_SOURCE_TEXT_LENGTH, 'That text is too long. Paste just the recipe.').optional(),
    images: z
      .array(z.object({ base64: z.string().describe('The bytes of a JPEG, PNG or WebP file.') }))
      .max(MAX_IMAGE_COUNT, `Choose up to ${MAX_IMAGE_COUNT} photos.`)
      .default([])
      .describe('Photos of one recipe, in order. Requires `useModel`. They go to the model and are not stored.'),
    useModel: z.boolean().default(false).describe('Premium only. The model is skipped where the markup is complete.'),
    rules: rulesSchema.default([]),
  })
  .refine(({ url, text, images }) => url || text || images.length > 0, 'Add a link to the recipe, or paste its text.')
  .refine(({ images, useModel }) => useModel || images.length === 0, 'Only the assistant can read photos.')
  .meta({ id: 'ImportRequest' })

export const importResultSchema = z
  .object({
    method: z.enum(['markup', 'model', 'page_text', 'caption', 'text']),
    recipe: importedRecipeSchema.nullable().describe('Null unless `method` is `markup` or `model`.'),
    title: z.string().nullable(),
    text: z.string().describe('The source as plain text.'),
    sourceUrl: z.url().nullable(),
    imageUrl: z.url().nullable(),
    refusedUrl: z
      .url()
      .optional()
      .describe('The page that a caption links to for its recipe, if its site refused the server.'),
  })
  .meta({ id: 'ImportResult' })
