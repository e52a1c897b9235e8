import { Piscina } from 'piscina'

import { PARSE_TIMEOUT_MS } from '../import.constants.js'
import { createImportError } from '../import.errors.js'

/** Parses pages in worker threads, so that a large or hostile page cannot block the event loop. */
export class ParserPool {
  workers = new Piscina({
    filename: new URL('parsePage.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 4,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  })

  /** Runs parsePage.js on `page`, and terminates its worker after `timeoutMs`. */
  async parsePage({ url, body, mediaType, charset }, timeoutMs = PARSE_TIMEOUT_MS) {
    const signal = AbortSignal.timeout(timeoutMs)
    try {
      return await this.workers.run({ url: url.href, body, mediaType, charset }, { signal })
    } catch (error) {
      if (signal.aborted) throw createImportError('page_timeout', error)
      const exceedsLimits = error.name === 'RangeError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      throw exceedsLimits ? createImportError('page_too_complex', error) : error
    }
  }

  onApplicationShutdown() {
    return this.workers.destroy()
  }
}
