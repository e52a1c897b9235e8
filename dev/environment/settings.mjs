export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/saltbox'

/**
 * Returns the environment variables that connect the app, the server and the fake server to one another.
 * @param {Record<string, string>} overrides Takes precedence over the defaults. Default URLs follow its ports.
 *   An empty value counts as unset.
 */
export function createSettings(overrides) {
  const definedOverrides = Object.fromEntries(Object.entries(overrides).filter(([, value]) => value))
  const { PORT = '3000', FAKE_SERVER_PORT = '3001', FAKE_SMTP_PORT = '3002', APP_PORT = '8081' } = definedOverrides
  const fakeServerUrl = `http://localhost:${FAKE_SERVER_PORT}`

  return {
    PORT,
    FAKE_SERVER_PORT,
    FAKE_SMTP_PORT,
    APP_PORT,
    DATABASE_URL: DEFAULT_DATABASE_URL,
    SMTP_URL: `smtp://127.0.0.1:${FAKE_SMTP_PORT}`,
    MAIL_FROM: 'Saltbox <sign-in@saltbox.test>',
    AUTH_SECRET: 'development-only-authentication-secret',
    BILLING_WEBHOOK_SECRET: 'development-only-billing-webhook-secret',
    MODEL_BASE_URL: `${fakeServerUrl}/model/v1`,
    MODEL_API_KEY: 'fake-model-key',
    MODEL_NAME: 'fake-model',
    CORS_ORIGINS: `http://localhost:${APP_PORT}`,
    IMPORT_ALLOWED_ORIGINS: fakeServerUrl,
    // Every use of a test login requests a sign-in code.
    SIGN_IN_HOURLY_LIMIT_PER_EMAIL: '1000',
    SIGN_IN_HOURLY_LIMIT_PER_ADDRESS: '1000',
    LOG_LEVEL: 'warn',
    EXPO_PUBLIC_API_URL: `http://localhost:${PORT}`,
    EXPO_PUBLIC_FAKE_SERVER_URL: fakeServerUrl,
    EXPO_PUBLIC_MODEL_PROVIDER_NAME: 'the development server',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...definedOverrides,
  }
}
