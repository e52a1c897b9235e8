import { Module } from '@nestjs/common'
import { AiController } from './ai.controller.js'
import { AiService } from './ai.service.js'
import { AiQuota } from './aiQuota.js'
import { ModelClient } from './modelClient.js'

@Module({ controllers: [AiController], providers: [AiQuota, AiService, ModelClient], exports: [AiService] })
export class AiModule {}
