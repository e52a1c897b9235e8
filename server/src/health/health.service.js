import { Dependencies, Injectable } from '@nestjs/common'
import { HealthRepository } from './health.repository.js'

@Injectable()
@Dependencies(HealthRepository)
export class HealthService {
  constructor(healthRepository) {
    this.healthRepository = healthRepository
  }

  /** SMTP and the model are not checked: without either, an instance still serves the other routes. */
  async checkHealth() {
    await this.healthRepository.pingDatabase()
    return { status: 'ok' }
  }
}
