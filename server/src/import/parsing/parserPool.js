import pLimit from 'p-limit'
import { Piscina } from 'piscina'

import { PARSE_TIMEOUT_MS } from '../import.constants.js'
import { createImportError } from '../import.errors.js'

const MAX_SMALL_PAGE_BYTES = 1024 * 1024

/** Worker threads with a queue of their own, so that a page's timeout starts only when a thread is free. */
function createLane({ threadCount, heapMegabytes }) {
  const workers = new Piscina({
    filename: new URL('parsePage.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: heapMegabytes, maxYoungGenerationSizeMb: 12 },
  })
  return { workers, enqueueTask: pLimit(threadCount) }
}

async function runWorker(workers, page, timeoutMs) {
  const signal = AbortSignal.timeout(timeoutMs)
  try {
    return await workers.run(page, { signal })
  } catch (error) {
    if (signal.aborted) throw createImportError('page_timeout', error)
    const exceedsLimits = error.name === 'RangeError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY'
    throw exceedsLimits ? createImportError('page_too_complex', error) : error
  }
}

/**
 * Parses pages in worker threads, so that a large or hostile page cannot block the event loop. Large pages share one
 * thread, which bounds their memory and leaves the other threads free.
 */
export class ParserPool {
  smallPageLane = createLane({ threadCount: 3, heapMegabytes: 96 })
  largePageLane = createLane({ threadCount: 1, heapMegabytes: 192 })

  /** Runs parsePage.js on `page`, and terminates its worker after `timeoutMs`. */
  parsePage({ url, body, mediaType, charset }, timeoutMs = PARSE_TIMEOUT_MS) {
    const { workers, enqueueTask } = body.length > MAX_SMALL_PAGE_BYTES ? this.largePageLane : this.smallPageLane
    return enqueueTask(() => runWorker(workers, { url: url.href, body, mediaType, charset }, timeoutMs))
  }

  onApplicationShutdown() {
    return Promise.all([this.smallPageLane, this.largePageLane].map(({ workers }) => workers.destroy()))
  }
}
