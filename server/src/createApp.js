import { NestFactory } from '@nestjs/core'
import helmet from 'helmet'
import { AppModule } from './app.module.js'
import { createLogger, createNestLogger, createRequestLogger } from './logging/loggers.js'

/**
 * Creates the application without listening.
 * @param settings The result of `parseSettings`.
 * @param {import('pino').DestinationStream} [logDestination] Defaults to standard output.
 */
export async function createApp(settings, logDestination) {
  const logger = createLogger(settings.LOG_LEVEL, logDestination)
  const app = await NestFactory.create(AppModule.register(settings), {
    logger: createNestLogger(logger),
    abortOnError: false,
    // RequestBodyInterceptor parses bodies after the guards have run.
    bodyParser: false,
  })
  app.set('trust proxy', settings.TRUST_PROXY_HOPS)
  app.use(createRequestLogger(logger))
  app.use(helmet())
  app.enableCors({ origin: settings.CORS_ORIGINS, exposedHeaders: ['Retry-After'] })
  return app
}
