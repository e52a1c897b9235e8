import { NestFactory } from '@nestjs/core'
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger'
import { z } from 'zod'
import { AppModule } from './app.module.js'
import { STATUS_BY_ERROR_CODE } from './http/apiError.js'

const errorSchema = z
  .object({ code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)), message: z.string() })
  .meta({ id: 'ErrorResponse' })

/** Describes every route. Preview mode instantiates no provider, so this needs neither settings nor a database. */
export async function createOpenApiDocument() {
  const app = await NestFactory.create(AppModule.register({}), { preview: true, logger: false, abortOnError: false })
  const baseDocument = new DocumentBuilder()
    .setTitle('Saltbox API')
    .setVersion('1.1.0')
    .addSecurity('session', { type: 'http', scheme: 'bearer' })
    .addSecurity('billingWebhookSecret', { type: 'http', scheme: 'bearer' })
    .addSecurityRequirements('session')
    .addGlobalResponse({ status: 'default', description: 'The request failed.', standardSchema: errorSchema })
    .build()
  return SwaggerModule.createDocument(app, baseDocument, { operationIdFactory: (_, methodName) => methodName })
}
