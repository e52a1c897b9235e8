import { Bind, Body, Controller, Dependencies, HttpCode, HttpStatus, Post } from '@nestjs/common'
import { ApiNoContentResponse } from '@nestjs/swagger'
import { z } from 'zod'
import { MAX_MESSAGE_LENGTH } from '../ai/limits.js'
import { CurrentAccount } from '../auth/auth.decorators.js'
import { BodyLimit } from '../http/bodyLimit.decorator.js'
import { ReportsService } from './reports.service.js'

const BODY_LIMIT = { bytes: 64 * 1024, message: "That's too much to report. The limit is 64 KB." }

const reportSchema = z
  .object({
    reason: z.enum(['breaks_rule', 'unsafe', 'offensive', 'wrong']),
    replyText: z.string().min(1).max(MAX_MESSAGE_LENGTH),
  })
  .meta({ id: 'ReplyReport' })

@Controller('ai/reports')
@Dependencies(ReportsService)
export class ReportsController {
  constructor(reportsService) {
    this.reportsService = reportsService
  }

  @Post()
  @HttpCode(HttpStatus.NO_CONTENT)
  @BodyLimit(BODY_LIMIT)
  @ApiNoContentResponse({ description: 'The report was emailed to the operator. The server does not store it.' })
  @Bind(CurrentAccount(), Body({ schema: reportSchema }))
  reportReply(account, report) {
    return this.reportsService.sendReport(account.id, report)
  }
}
