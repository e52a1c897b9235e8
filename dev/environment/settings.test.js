import { createSettings, DEFAULT_DATABASE_URL } from './settings.mjs'

test('an override replaces the default', () => {
  expect(createSettings({ MODEL_BASE_URL: 'https://model.example/v1' }).MODEL_BASE_URL).toBe('https://model.example/v1')
})

test('an empty override counts as unset', () => {
  expect(createSettings({ DATABASE_URL: '' }).DATABASE_URL).toBe(DEFAULT_DATABASE_URL)
})

test('default URLs follow overridden ports', () => {
  const ports = { PORT: '5000', FAKE_SERVER_PORT: '5001', FAKE_SMTP_PORT: '5002', APP_PORT: '5003' }

  expect(createSettings(ports)).toMatchObject({
    EXPO_PUBLIC_API_URL: 'http://localhost:5000',
    EXPO_PUBLIC_FAKE_SERVER_URL: 'http://localhost:5001',
    IMPORT_ALLOWED_ORIGINS: 'http://localhost:5001',
    MODEL_BASE_URL: 'http://localhost:5001/model/v1',
    SMTP_URL: 'smtp://127.0.0.1:5002',
    CORS_ORIGINS: 'http://localhost:5003',
  })
})
