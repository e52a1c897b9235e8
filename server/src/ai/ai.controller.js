import { Bind, Body, Controller, Dependencies, HttpCode, HttpStatus, Post, Res } from '@nestjs/common'
import { ApiOkResponse } from '@nestjs/swagger'
import { CurrentAccount } from '../auth/auth.decorators.js'
import { RequirePremium } from '../entitlements/premium.js'
import { BodyLimit } from '../http/bodyLimit.decorator.js'
import { createDisconnectSignal } from '../http/disconnectSignal.js'
import { EVENT_STREAM_TYPE, prefersEventStream, sendEvent } from '../http/eventStream.js'
import { AccountLimits } from '../load/accountLimits.decorator.js'
import { aiReplySchema, aiRequestSchema } from './ai.schemas.js'
import { AiService } from './ai.service.js'
import { MAX_BODY_MEGABYTES } from './limits.js'

const BODY_LIMIT = {
  bytes: MAX_BODY_MEGABYTES * 1024 * 1024,
  message: `That's too much to send to the assistant. The limit is ${MAX_BODY_MEGABYTES} MB.`,
}

const RESPONSE_DESCRIPTION =
  `The assistant's reply, in one shape for every task. With "Accept: ${EVENT_STREAM_TYPE}" it comes as server-sent ` +
  'events: any number of `text` (`{ text }`, the next characters of its text) and `progress` (`{ stage }`), then one ' +
  '`reply` (an AiReply) or `error` (an ErrorResponse).'

@Controller('ai')
@RequirePremium()
@Dependencies(AiService)
export class AiController {
  constructor(aiService) {
    this.aiService = aiService
  }

  @Post('chat')
  @HttpCode(HttpStatus.OK)
  @AccountLimits({ maxPerAccount: 4, maxPerInstance: 1000 })
  @BodyLimit(BODY_LIMIT)
  @ApiOkResponse({ standardSchema: aiReplySchema, description: RESPONSE_DESCRIPTION })
  @Bind(CurrentAccount(), Body({ schema: aiRequestSchema }), Res())
  async createReply(account, request, response) {
    const options = { account, request, signal: createDisconnectSignal(response) }
    if (prefersEventStream(response.req)) {
      const onEvent = (name, data) => sendEvent(response, name, data)
      onEvent('reply', await this.aiService.createReply({ ...options, onEvent }))
      response.end()
    } else {
      // `response.json` would hash each reply for an ETag, which a POST cannot use.
      const content = JSON.stringify(await this.aiService.createReply(options))
      response.type('json').end(content)
    }
  }
}
