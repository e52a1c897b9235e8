import { createWordSet } from '../../text/wordLists'

/** A subject with one of these already reads as a rule: "nut allergy", "lactose intolerant", "no pork". */
export const RULE_LABEL_WORDS = createWordSet(`
  allergy allergic intolerance intolerant sensitivity sensitive celiac coeliac disease syndrome no non not avoid without
  free diet based vegan vegetarian veggie veg pescatarian pescetarian eggetarian meatless halal kosher teetotal sober gf
  cmpa intolerent df jain pregnancy pregnant expecting fodmap
`)
