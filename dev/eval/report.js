import { describeViolations } from '../../app/domain/features/assistant/findReplyViolations'

const ATTEMPT_NAMES = ['first reply', 'retry']

/** Audit findings and a violation that the retry corrected are reported, but fail nothing. */
export function hasFailed({ error, unmetExpectation, attempts }) {
  return error !== null || unmetExpectation !== null || describeViolations(attempts.at(-1).violations).length > 0
}

export function formatResult(result) {
  const details = [
    result.error && `no valid reply: ${result.error}`,
    result.unmetExpectation && `expected ${result.unmetExpectation}`,
    ...result.attempts.flatMap(({ violations }, index) =>
      describeViolations(violations).map(description => `${ATTEMPT_NAMES[index]}: ${description}`),
    ),
    ...result.findings.map(({ lineLabel, message }) => `audit: ${lineLabel}: ${message}`),
  ]
  return [`${hasFailed(result) ? 'FAIL' : 'ok  '} ${result.name}`, ...details.filter(Boolean)].join('\n       ')
}

export function formatSummary(results) {
  const countResults = predicate => results.filter(predicate).length
  const formatShare = predicate => `${countResults(predicate)} of ${results.length}`
  const formatViolationCounts = kind =>
    ATTEMPT_NAMES.map(
      (name, index) => `${name} ${countResults(({ attempts }) => attempts[index]?.violations[kind].length > 0)}`,
    ).join(', ')
  const durations = results.flatMap(({ attempts }) => attempts.map(({ durationMs }) => durationMs))

  return [
    ['Valid replies', formatShare(({ error }) => error === null)],
    ['Replies that break a rule', formatViolationCounts('rules')],
    ['Replies that break the register', formatViolationCounts('conventions')],
    ['Replies that claim safety', formatViolationCounts('safetyClaims')],
    ['New audit findings', results.flatMap(({ findings }) => findings).length],
    ['Slowest valid reply', `${(Math.max(0, ...durations) / 1000).toFixed(1)} s`],
    ['Scenarios passed', formatShare(result => !hasFailed(result))],
  ]
    .map(([label, value]) => label.padEnd(34) + value)
    .join('\n')
}
