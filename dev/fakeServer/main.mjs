// Stands in for every external service.
import { createServer } from 'node:http'

import express from 'express'

import { createSettings } from '../environment/settings.mjs'
import { ApiClient } from './apiClient.mjs'
import { createMailRouter, MailCatcher } from './mail.mjs'
import { createModelRouter } from './model/router.mjs'
import { createPagesRouter } from './pages.mjs'
import { createStoreRouter } from './store.mjs'
import { createTestLoginsRouter } from './testLogins.mjs'

const { PORT, FAKE_SERVER_PORT, FAKE_SMTP_PORT, BILLING_WEBHOOK_SECRET } = createSettings(process.env)

function allowAnyOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': '*',
    'Access-Control-Allow-Headers': '*',
  })
  if (request.method === 'OPTIONS') response.sendStatus(204)
  else next()
}

const apiClient = new ApiClient({ baseUrl: `http://localhost:${PORT}`, billingWebhookSecret: BILLING_WEBHOOK_SECRET })
const mailCatcher = new MailCatcher()

const app = express()
  .use(allowAnyOrigin)
  .use('/mail', createMailRouter(mailCatcher))
  .use('/model', createModelRouter())
  .use('/pages', createPagesRouter())
  .use('/store', createStoreRouter(apiClient))
  .use('/test-logins', createTestLoginsRouter(apiClient, mailCatcher))

mailCatcher.listen(Number(FAKE_SMTP_PORT))
createServer(app).listen(Number(FAKE_SERVER_PORT))
