import { readFile, writeFile } from 'node:fs/promises'
import { createOpenApiDocument } from './createOpenApiDocument.js'

const OUTPUT_URL = new URL('../openapi.json', import.meta.url)

const content = `${JSON.stringify(await createOpenApiDocument(), null, 2)}\n`

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_URL, content)
} else if (content !== (await readFile(OUTPUT_URL, 'utf8'))) {
  console.error('server/openapi.json is stale. Run `npm run api:generate` in the repository root.')
  process.exitCode = 1
}
