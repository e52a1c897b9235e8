import { randomUUID } from 'node:crypto'
import { createOpenApiDocument } from '../../src/createOpenApiDocument.js'

/** Lists every route in the OpenAPI document, with a UUID in place of each path parameter. */
export async function listRoutes() {
  const { paths } = await createOpenApiDocument()
  return Object.entries(paths).flatMap(([template, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${template}`,
      method,
      path: template.replace(/{\w+}/g, randomUUID()),
      operation,
    })),
  )
}
