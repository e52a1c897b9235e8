import { Bind, Body, Controller, Delete, Dependencies, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common'
import { ApiCreatedResponse, ApiNoContentResponse } from '@nestjs/swagger'
import { BearerToken, Public } from './auth.decorators.js'
import { codeRequestSchema, sessionRequestSchema, sessionSchema } from './auth.schemas.js'
import { AuthService } from './auth.service.js'

@Controller('auth')
@Dependencies(AuthService)
export class AuthController {
  constructor(authService) {
    this.authService = authService
  }

  @Post('codes')
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'A one-time code was emailed, whether or not the address has an account.' })
  @Bind(Body({ schema: codeRequestSchema }), Ip())
  sendCode(body, ipAddress) {
    return this.authService.sendCode(body.email, ipAddress)
  }

  @Post('sessions')
  @Public()
  @ApiCreatedResponse({
    description: 'A new session. The first sign-in creates the account.',
    standardSchema: sessionSchema,
  })
  @Bind(Body({ schema: sessionRequestSchema }), Ip())
  createSession(credentials, ipAddress) {
    return this.authService.createSession(credentials, ipAddress)
  }

  @Delete('sessions/current')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The token is revoked.' })
  @Bind(BearerToken())
  deleteSession(token) {
    return this.authService.deleteSession(token)
  }
}
