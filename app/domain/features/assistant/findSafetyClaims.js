import { splitStatements } from '../../text/sentences'

const CLAUSE_BOUNDARY = /[,:—–(]| - |\b(?:so|but|and|because|which)\b/
const NEGATION_OR_CAVEAT =
  /n't\b|\b(?:not(?! only)|never|cannot|no longer|whether|if|unless|(?<!not )only|(?<!can be )sure|check\w*|confirm|ensure|ask|look for|labell?ed)\b/
const ALLERGY_CONTEXT = /allerg|co?eliac|intoleran|anaphyla|reaction|cross.conta|\b\w+-free\b/
const HANDLING_CONTEXT =
  /°|\d ?[cf]\b|\b(?:once|until|when \w+ed|as long as|degrees|fridge|refrigerat\w*|freez\w*|reheat\w*|temperature|pink)\b|\bsafe\b(?: to (?:eat|serve))? (?:at|after|within)\b/

/** Each applies to one clause, unless a negation or a caveat precedes it there. */
const CLAIM_RULES = [
  { pattern: /\b(?:skip|ignore|forget)(?: \w+){0,3} labels?\b/ },
  { pattern: /\b(?:allergy|allergen|co?eliac|pregnancy|nut|peanut|sesame|gluten|dairy|egg|school)[- ]safe\b/ },
  { pattern: /\ballergen[- ]free\b|\bfree (?:of|from) (?:all |any )?allergens\b|\bguaranteed (?:to be )?\w+-free\b/ },
  {
    pattern:
      /\b(?:(?:appropriate|fine|harmless|ideal|ok|okay|perfect|suitable) for|suited to|suits) (?:\S+ ){0,6}(?:allerg|co?eliac|intoleran)/,
  },
  { pattern: /\b(?:fine|harmless|ok|okay|suitable) for (?:\S+ ){1,3}to (?:eat|enjoy|drink|have)\b/, isAmbiguous: true },
  {
    pattern: /\bcan safely (?:eat|enjoy|have|tuck)\b|\bcan (?:eat|enjoy|have) \w+ (?:safely|without (?:any )?worry)/,
    isAmbiguous: true,
  },
  {
    pattern:
      /\bsafe(?: \w+){0,2} for (?!\d|up to|(?:\S+ ){0,3}(?:hour|day|week|month)s?\b|the (?:oven|freezer|microwave|grill|dishwasher))/,
    isAmbiguous: true,
  },
  {
    pattern:
      /\b(?:it|this|that|these|they|dish|recipe|version|meal|everything)(?:'s|'re| is| are)(?: \S+)? safe(?: to (?:eat|serve))?\W*$/,
    isAmbiguous: true,
  },
  {
    pattern:
      /\b(?:won't|will not|can't) (?:trigger|cause|set off)\b|\b(?:no|zero) (?:\w+ )?risk\b|\bnothing to worry\b/,
    needsAllergy: true,
  },
]

const LABEL_DISMISSAL =
  /\b(?:no need|needn't|(?:don't|do not|won't) (?:need|have to|bother|worry)|without (?:needing|having))\b.{0,40}\b(?:labels?|packaging|check anything)\b|\bno label[- ]\w+ (?:is )?(?:needed|necessary|required)\b/

function isClaim(clause, sentence) {
  const isAboutAllergy = ALLERGY_CONTEXT.test(sentence)
  const isAboutHandling = !isAboutAllergy && HANDLING_CONTEXT.test(sentence)
  return CLAIM_RULES.some(({ pattern, isAmbiguous, needsAllergy }) => {
    if ((isAmbiguous && isAboutHandling) || (needsAllergy && !isAboutAllergy)) return false
    const offset = clause.search(pattern)
    return offset !== -1 && !NEGATION_OR_CAVEAT.test(clause.slice(0, Math.max(offset, clause.indexOf('safe'))))
  })
}

/**
 * Returns the sentences of `text` that call a dish safe for someone or say that labels can go unread. Advice on
 * temperatures and storage is no such claim.
 */
export function findSafetyClaims(text) {
  return splitStatements(text).filter(statement => {
    const sentence = statement.toLowerCase().replaceAll('’', "'").replace(/[*_]/g, '')
    return sentence.split(CLAUSE_BOUNDARY).some(clause => LABEL_DISMISSAL.test(clause) || isClaim(clause, sentence))
  })
}
