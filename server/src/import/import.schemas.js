import { z } from 'zod'

import { importedRecipeSchema, rulesSchema } from '../ai/ai.schemas.js'
import { MAX_SOURCE_TEXT_LENGTH } from '../ai/limits.js'
import { MAX_URL_LENGTH } from './import.constants.js'

export const importRequestSchema = z
  .object({
    url: z
      .url({ protocol: /^https?$/, error: "That doesn't look like a web link. It should start with https://." })
      .max(MAX_URL_LENGTH, 'That link is too long.')
      .optional()
      .describe('Fetched unless `page` or `text` is given.'),
    page: z
      .object({
        base64: z.string().describe('The undecoded bytes of the HTML.'),
        charset: z.string().optional().describe('From the Content-Type header.'),
      })
      .optional()
      .describe('The page at `url`, fetched by the app after `site_refused`.'),
    text: z.string().trim().max(MAX_SOURCE_TEXT_LENGTH, 'That text is too long. Paste just the recipe.').optional(),
    useModel: z.boolean().default(false).describe('Premium only. The model is skipped where the markup is complete.'),
    rules: rulesSchema.default([]),
  })
  .refine(({ url, text }) => url || text, 'Add a link to the recipe, or paste its text.')
  .meta({ id: 'ImportRequest' })

export const importResultSchema = z
  .object({
    method: z.enum(['markup', 'model', 'page_text', 'caption', 'text']),
    recipe: importedRecipeSchema.nullable().describe('Null unless `method` is `markup` or `model`.'),
    title: z.string().nullable(),
    text: z.string().describe('The source as plain text.'),
    sourceUrl: z.url().nullable(),
    imageUrl: z.url().nullable(),
  })
  .meta({ id: 'ImportResult' })
