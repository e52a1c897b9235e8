import { Module } from '@nestjs/common'
import { APP_GUARD } from '@nestjs/core'
import { AuthController } from './auth.controller.js'
import { AuthRepository } from './auth.repository.js'
import { AuthService } from './auth.service.js'
import { SessionGuard } from './session.guard.js'
import { SignInMailer } from './signInMailer.js'

@Module({
  controllers: [AuthController],
  providers: [AuthRepository, AuthService, SignInMailer, { provide: APP_GUARD, useClass: SessionGuard }],
})
export class AuthModule {}
