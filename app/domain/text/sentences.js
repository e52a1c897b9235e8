import { NON_FINAL_ABBREVIATIONS } from './textWords'

const SENTENCE_END = /[.!?…]+\s/g
const STATEMENT_SEPARATOR = /[;\r\n]/

/** Cuts `text` at each of the ascending `offsets`, and drops the blank pieces. */
export function splitAtOffsets(text, offsets) {
  return [0, ...offsets].map((offset, index) => text.slice(offset, offsets[index]).trim()).filter(Boolean)
}

/** Splits `text` without regard to letter case, which captions and chat messages often lack. */
export function splitSentences(text) {
  const sentenceEnds = Array.from(text.matchAll(SENTENCE_END)).filter(({ index }) => {
    const lastWord = /[a-z]*$/.exec(text.slice(Math.max(0, index - 8), index).toLowerCase())[0]
    const isCelsius = lastWord === 'c' && /(\d\d|°) ?c$/i.test(text.slice(Math.max(0, index - 4), index))
    return isCelsius || !NON_FINAL_ABBREVIATIONS.has(lastWord)
  })
  return splitAtOffsets(
    text,
    sentenceEnds.map(match => match.index + match[0].length),
  )
}

/** Splits chat text at sentence ends, semicolons and line breaks. */
export function splitStatements(text) {
  return text.split(STATEMENT_SEPARATOR).flatMap(splitSentences)
}
