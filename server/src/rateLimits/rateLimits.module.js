import { Global, Module } from '@nestjs/common'
import { RateLimitsService } from './rateLimits.service.js'

@Global()
@Module({ providers: [RateLimitsService], exports: [RateLimitsService] })
export class RateLimitsModule {}
