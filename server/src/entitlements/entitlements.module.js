import { Module } from '@nestjs/common'
import { AccountsModule } from '../accounts/accounts.module.js'
import { EntitlementsController } from './entitlements.controller.js'

@Module({ imports: [AccountsModule], controllers: [EntitlementsController] })
export class EntitlementsModule {}
