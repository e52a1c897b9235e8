import { Bind, Body, Controller, Dependencies, HttpCode, HttpStatus, Put, UseGuards } from '@nestjs/common'
import { ApiBearerAuth, ApiNoContentResponse } from '@nestjs/swagger'
import { z } from 'zod'
import { emailSchema, planSchema } from '../accounts/accounts.schemas.js'
import { AccountsService } from '../accounts/accounts.service.js'
import { SkipSessionGuard } from '../auth/auth.decorators.js'
import { WebhookSecretGuard } from './webhookSecret.guard.js'

// Years outside this range do not survive the round trip through PostgreSQL's text format.
const timestampSchema = z.iso.datetime({ offset: true }).refine(timestamp => {
  const year = new Date(timestamp).getUTCFullYear()
  return year >= 1970 && year <= 9999
})

const entitlementRequestSchema = z
  .object({ email: emailSchema, plan: planSchema, expiresAt: timestampSchema.nullable() })
  .meta({ id: 'EntitlementRequest', description: 'A null `expiresAt` never expires.' })

@Controller('entitlements')
@SkipSessionGuard()
@UseGuards(WebhookSecretGuard)
@ApiBearerAuth('billingWebhookSecret')
@Dependencies(AccountsService)
export class EntitlementsController {
  constructor(accountsService) {
    this.accountsService = accountsService
  }

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: "The account's plan and expiry are set." })
  @Bind(Body({ schema: entitlementRequestSchema }))
  setEntitlement(entitlement) {
    return this.accountsService.setEntitlement(entitlement)
  }
}
