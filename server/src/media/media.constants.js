export const MEGABYTE = 1024 * 1024
export const MAX_UPLOAD_MB = 10
export const MAX_UPLOAD_MEGAPIXELS = 64
export const MAX_STORED_DIMENSION = 2048
