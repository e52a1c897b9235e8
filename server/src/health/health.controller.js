import { Controller, Dependencies, Get } from '@nestjs/common'
import { ApiOkResponse } from '@nestjs/swagger'
import { z } from 'zod'
import { Public } from '../auth/auth.decorators.js'
import { HealthRepository } from './health.repository.js'

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' })

@Controller('health')
@Dependencies(HealthRepository)
export class HealthController {
  constructor(healthRepository) {
    this.healthRepository = healthRepository
  }

  /** SMTP and the model are not checked: without either, an instance still serves the other routes. */
  @Get()
  @Public()
  @ApiOkResponse({ description: 'The instance can reach its database.', standardSchema: healthSchema })
  async checkHealth() {
    await this.healthRepository.pingDatabase()
    return { status: 'ok' }
  }
}
