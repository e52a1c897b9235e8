import { Bind, Body, Controller, Dependencies, HttpCode, HttpStatus, Post, Res } from '@nestjs/common'
import { ApiOkResponse } from '@nestjs/swagger'
import { CurrentAccount } from '../auth/auth.decorators.js'
import { RequirePremium } from '../entitlements/premium.js'
import { BodyLimit } from '../http/bodyLimit.decorator.js'
import { createDisconnectSignal } from '../http/disconnectSignal.js'
import { AccountLimits } from '../load/accountLimits.decorator.js'
import { aiReplySchema, aiRequestSchema } from './ai.schemas.js'
import { AiService } from './ai.service.js'
import { MAX_BODY_MEGABYTES } from './limits.js'

const BODY_LIMIT = {
  bytes: MAX_BODY_MEGABYTES * 1024 * 1024,
  message: `That's too much to send to the assistant. The limit is ${MAX_BODY_MEGABYTES} MB.`,
}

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
  @ApiOkResponse({ standardSchema: aiReplySchema, description: "The assistant's reply, in one shape for every task." })
  @Bind(CurrentAccount(), Body({ schema: aiRequestSchema }), Res({ passthrough: true }))
  createReply(account, request, response) {
    return this.aiService.createReply({ account, request, signal: createDisconnectSignal(response) })
  }
}
