import { Dependencies, Injectable } from '@nestjs/common'
import { assertPremium } from '../entitlements/premium.js'
import { ApiError } from '../http/apiError.js'
import { AiQuota } from './aiQuota.js'
import { buildExtractedRecipe, buildReply } from './buildReply.js'
import { MAX_CONTEXT_LENGTH, MAX_SOURCE_TEXT_LENGTH } from './limits.js'
import { ModelClient } from './modelClient.js'
import { createProgressReporter } from './progressEvents.js'

function assertMaxLength(text, maxLength) {
  if (text.length <= maxLength) return
  const limit = `${maxLength.toLocaleString('en-US')} characters`
  throw new ApiError('too_large', `That's more than the assistant can read at once. The limit is ${limit}.`)
}

@Injectable()
@Dependencies(AiQuota, ModelClient)
export class AiService {
  constructor(aiQuota, modelClient) {
    this.aiQuota = aiQuota
    this.modelClient = modelClient
  }

  /**
   * Answers an AiRequest with an AiReply. Aborting `signal` cancels the model call.
   * With `onEvent`, the model's output is streamed, and `onEvent` gets the events of createProgressReporter.
   */
  async createReply({ account, request, signal, onEvent }) {
    assertMaxLength(JSON.stringify(request.context), MAX_CONTEXT_LENGTH)
    return this.aiQuota.chargeOperation(account.id, async () => {
      const output = await this.modelClient.generateOutput(request, signal, onEvent && createProgressReporter(onEvent))
      return buildReply(request, output)
    })
  }

  /**
   * Transcribes the recipe in `text` and in the data URLs `imageUrls`, with no substitution. Requires Premium and counts
   * towards the daily quota.
   * @returns RecipeText, with null `servings` when the source gives none; null if it has no recipe.
   */
  async extractRecipe({ account, text, imageUrls, rules, signal }) {
    assertPremium(account)
    assertMaxLength(text, MAX_SOURCE_TEXT_LENGTH)
    return this.aiQuota.chargeOperation(account.id, async () => {
      const output = await this.modelClient.generateOutput({ task: 'import', input: text, imageUrls, rules }, signal)
      return buildExtractedRecipe(output)
    })
  }
}
