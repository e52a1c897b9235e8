import { Bind, Body, Controller, Dependencies, HttpCode, HttpStatus, Post, Res } from '@nestjs/common'
import { ApiOkResponse } from '@nestjs/swagger'

import { CurrentAccount } from '../auth/auth.decorators.js'
import { BodyLimit } from '../http/bodyLimit.decorator.js'
import { createDisconnectSignal } from '../http/disconnectSignal.js'
import { AccountLimits } from '../load/accountLimits.decorator.js'
import { MAX_REQUEST_BYTES } from './import.constants.js'
import { importRequestSchema, importResultSchema } from './import.schemas.js'
import { ImportService } from './import.service.js'

@Controller('import')
@Dependencies(ImportService)
export class ImportController {
  constructor(importService) {
    this.importService = importService
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  @AccountLimits({
    maxPerAccount: 2,
    maxPerInstance: 16,
    hourlyLimit: {
      name: 'imports_per_account',
      settingName: 'IMPORT_HOURLY_LIMIT',
      message: "That's a lot of imports at once. Try again in an hour.",
    },
  })
  @BodyLimit({ bytes: MAX_REQUEST_BYTES, message: "That's too much to import. Paste just the recipe instead." })
  @ApiOkResponse({
    description: "The source's text, and its recipe where the markup or the model gives one.",
    standardSchema: importResultSchema,
  })
  @Bind(Body({ schema: importRequestSchema }), CurrentAccount(), Res({ passthrough: true }))
  importRecipe(request, account, response) {
    return this.importService.importRecipe(request, account, createDisconnectSignal(response))
  }
}
