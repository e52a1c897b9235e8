import path from 'node:path'

import express, { Router } from 'express'

const PHONE_USER_AGENT_PATTERN = /okhttp|CFNetwork/

/** Imitates a site's bot protection, which admits browsers and phones only. */
function refuseServers(request, response, next) {
  const isBrowser = request.get('Sec-Fetch-Site') !== undefined
  const isPhone = PHONE_USER_AGENT_PATTERN.test(request.get('User-Agent') ?? '')
  if (isBrowser || isPhone) next()
  else response.sendStatus(403)
}

export function createPagesRouter() {
  return Router()
    .use('/browsers-only', refuseServers)
    .use(express.static(path.join(import.meta.dirname, 'pages'), { extensions: ['html'] }))
}
