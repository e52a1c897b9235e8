import { createApp } from './createApp.js'
import { parseSettings } from './settings/settings.js'

try {
  const settings = parseSettings(process.env)
  const app = await createApp(settings)
  app.enableShutdownHooks()
  await app.listen(settings.PORT)
} catch (error) {
  console.error(`Cannot start the server. ${error.message}`)
  process.exit(1)
}
