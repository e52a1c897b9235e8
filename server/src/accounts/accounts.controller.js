import { Bind, Controller, Delete, Dependencies, Get, HttpCode, HttpStatus } from '@nestjs/common'
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger'
import { CurrentAccount } from '../auth/auth.decorators.js'
import { accountSchema } from './accounts.schemas.js'
import { AccountsService } from './accounts.service.js'

@Controller('account')
@Dependencies(AccountsService)
export class AccountsController {
  constructor(accountsService) {
    this.accountsService = accountsService
  }

  @Get()
  @ApiOkResponse({ description: "The session's account.", standardSchema: accountSchema })
  @Bind(CurrentAccount())
  getAccount(account) {
    return account
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The account, its sessions and its photos are deleted.' })
  @Bind(CurrentAccount())
  deleteAccount(account) {
    return this.accountsService.deleteAccount(account.id)
  }
}
