/**
 * A file that the cook picked or received. It is read in ranges, since it may not fit in memory.
 * @typedef {object} InputDocument
 * @property {string} name
 * @property {number} size In bytes.
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readBytes Stops at the end of the file.
 * @property {() => void} close
 */

/**
 * A file that is being written, to be handed to the share sheet.
 * @typedef {object} OutputDocument
 * @property {(bytes: Uint8Array) => void} appendBytes
 * @property {() => Promise<void>} share
 * @property {() => void} discard
 */

/**
 * A file within an InputDocument.
 * @typedef {object} FileEntry
 * @property {string} path With forward slashes.
 * @property {string} name Without its directories.
 * @property {(yieldControl: YieldControl) => Promise<Uint8Array>} readBytes
 */

/**
 * Awaited between units of work. It lets the event loop run, and rejects once the work is cancelled.
 * @typedef {() => Promise<void>} YieldControl
 */

export {}
