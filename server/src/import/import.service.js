import { Dependencies, Injectable } from '@nestjs/common'
import { ConfigService } from '@nestjs/config'

import { AiService } from '../ai/ai.service.js'
import { assertPremium } from '../entitlements/premium.js'
import { sendRequest } from './fetching/sendRequest.js'
import { FETCH_TIMEOUT_MS } from './import.constants.js'
import { ParserPool } from './parsing/parserPool.js'
import { SourceReader } from './sourceReader.js'

function createResult({ method, recipe = null, title = null, text, sourceUrl = null, imageUrl = null }) {
  return { method, recipe: recipe && { ...recipe, sourceUrl }, title, text, sourceUrl, imageUrl }
}

@Injectable()
@Dependencies(ConfigService, ParserPool, AiService)
export class ImportService {
  constructor(config, parserPool, aiService) {
    this.allowedOrigins = config.get('IMPORT_ALLOWED_ORIGINS')
    this.parserPool = parserPool
    this.aiService = aiService
  }

  async importRecipe({ useModel, rules, ...input }, account, signal) {
    if (useModel) assertPremium(account)

    const source = await this.readSource(input)
    if (!useModel || source.hasCompleteMarkup) return createResult(source)

    const text = source.title ? `${source.title}\n${source.text}` : source.text
    const recipe = await this.aiService.extractRecipe({ account, text, rules, signal })
    return createResult(recipe ? { ...source, method: 'model', recipe, title: recipe.title } : source)
  }

  readSource(input) {
    const options = { allowedOrigins: this.allowedOrigins, signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) }
    return new SourceReader(url => sendRequest(url, options), this.parserPool).readSource(input)
  }
}
