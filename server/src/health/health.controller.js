import { Controller, Dependencies, Get } from '@nestjs/common'
import { ApiOkResponse } from '@nestjs/swagger'
import { z } from 'zod'
import { Public } from '../auth/auth.decorators.js'
import { HealthService } from './health.service.js'

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' })

@Controller('health')
@Dependencies(HealthService)
export class HealthController {
  constructor(healthService) {
    this.healthService = healthService
  }

  @Get()
  @Public()
  @ApiOkResponse({ description: 'The instance can reach its database.', standardSchema: healthSchema })
  checkHealth() {
    return this.healthService.checkHealth()
  }
}
