// Expo inlines EXPO_PUBLIC_* variables when it bundles the app.
export const API_URL = process.env.EXPO_PUBLIC_API_URL
export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN
export const MODEL_PROVIDER_NAME = process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME
export const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL
export const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL
