import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'

import { AiService } from '../ai/ai.service.js'
import { assertPremium } from '../entitlements/premium.js'
import { encodePhoto } from '../media/encodePhoto.js'
import { sendRequest } from './fetching/sendRequest.js'
import { FETCH_TIMEOUT_MS } from './import.constants.js'
import { createImportError } from './import.errors.js'
import { ParserPool } from './parsing/parserPool.js'
import { SourceReader } from './sourceReader.js'

function createResult({ method, recipe = null, title = null, text, sourceUrl = null, imageUrl = null, refusedUrl }) {
  return { method, recipe: recipe && { ...recipe, sourceUrl }, title, text, sourceUrl, imageUrl, refusedUrl }
}

/** Re-encoding validates the file, and removes metadata such as the location before the model's host gets it. */
async function createImageUrl({ base64 }) {
  const jpeg = await encodePhoto(Buffer.from(base64, 'base64'))
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`
}

@Injectable()
@Dependencies(ConfigService, ParserPool, AiService)
export class ImportService {
  constructor(config, parserPool, aiService) {
    this.allowedOrigins = config.get('IMPORT_ALLOWED_ORIGINS')
    this.parserPool = parserPool
    this.aiService = aiService
  }

  async importRecipe({ useModel, rules, images, ...input }, account, signal) {
    if (useModel) assertPremium(account)
    if (images.length > 0) return this.transcribeImages({ ...input, images, rules }, account, signal)

    const source = await this.readSource(input)
    if (!useModel || source.hasCompleteMarkup) return createResult(source)

    const text = source.title ? `${source.title}\n${source.text}` : source.text
    const recipe = await this.aiService.extractRecipe({ account, text, rules, signal })
    return createResult(recipe ? { ...source, method: 'model', recipe, title: recipe.title } : source)
  }

  async transcribeImages({ images, text = '', url, rules }, account, signal) {
    const imageUrls = await Promise.all(images.map(createImageUrl))
    const recipe = await this.aiService.extractRecipe({ account, text, imageUrls, rules, signal })
    if (!recipe) throw createImportError('photo_unreadable')
    return createResult({ method: 'model', recipe, title: recipe.title, text, sourceUrl: url })
  }

  readSource(input) {
    const options = { allowedOrigins: this.allowedOrigins, signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) }
    return new SourceReader((url, headers) => sendRequest(url, { ...options, headers }), this.parserPool).readSource(
      input,
    )
  }
}
