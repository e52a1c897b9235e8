// The `npm run eval` command. Arguments select the scenarios whose names contain one of them.

import { createSettings } from '../environment/settings.mjs'
import { formatResult, formatSummary, hasFailed } from './report'
import { runScenario } from './runScenario'
import { SCENARIOS } from './scenarios'

const settings = createSettings(process.env)
const apiUrl = (settings.EVAL_API_URL ?? settings.EXPO_PUBLIC_API_URL).replace(/\/$/, '')

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  })
  if (!response.ok) throw new Error(`${response.status} ${await response.text()}`)
  return response.json()
}

async function getSessionToken() {
  if (settings.EVAL_TOKEN) return settings.EVAL_TOKEN
  try {
    const { token } = await postJson(`${settings.EXPO_PUBLIC_FAKE_SERVER_URL}/test-logins/premium/session`)
    return token
  } catch (error) {
    throw new Error(`Cannot sign in (${error.message}). Start npm run dev, or set EVAL_API_URL and EVAL_TOKEN.`)
  }
}

function selectScenarios(filters) {
  const scenarios = SCENARIOS.filter(({ name }) => filters.length === 0 || filters.some(text => name.includes(text)))
  if (scenarios.length === 0) throw new Error(`No scenario name contains "${filters.join('" or "')}".`)
  return scenarios
}

async function runEvaluation() {
  const scenarios = selectScenarios(process.argv.slice(2))
  const headers = { Authorization: `Bearer ${await getSessionToken()}` }

  const results = []
  for (const scenario of scenarios) {
    const result = await runScenario(scenario, request => postJson(`${apiUrl}/ai/chat`, request, headers))
    console.log(formatResult(result))
    results.push(result)
  }
  console.log(`\n${formatSummary(results)}`)
  if (results.some(hasFailed)) process.exitCode = 1
}

runEvaluation().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
