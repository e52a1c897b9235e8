import { Module } from '@nestjs/common'

import { AiModule } from '../ai/ai.module.js'
import { ImportController } from './import.controller.js'
import { ImportService } from './import.service.js'
import { ParserPool } from './parsing/parserPool.js'

@Module({
  imports: [AiModule],
  controllers: [ImportController],
  providers: [ImportService, ParserPool],
})
export class ImportModule {}
