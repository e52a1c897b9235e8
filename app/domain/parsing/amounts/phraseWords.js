import { createWordSet } from '../../text/wordLists'

/** Describe a food without naming it. Words that end in "ed", "ly", "less" or "wise" need no entry. */
export const DESCRIPTORS = createWordSet(`
  additional average baby beaten big black blanched brown coarse cold crisp crusty cut dark decent dry extra fat fine
  firm free fresh frozen full generous giant golden good green ground hard healthy hearty heaping heavy hot huge jumbo
  large larger lean level lg lengthways light little long lrg md med medium mini more natural nice optional organic
  other plain plump purple quality range raw red regular remaining ripe rough scant short size slender slim sm small
  smaller soft sour stale sweet tart tender thick thin thumb tiny torn very warm well white whole wide yellow young
`)

/** End the noun phrase after an amount. */
export const PHRASE_BOUNDARIES = createWordSet(`
  a about according after along an and any approx approximately are around as at back before between but by de depending
  each for from if in inside into is like of off on onto or out over per plus preferably room so such that the then
  through to together total until up using very weighing when which while will with without you your
`)

/** Continue a phrase that has only descriptors so far: "skinless, boneless thighs", "red or green apple". */
export const DESCRIPTOR_CONNECTORS = createWordSet(', / & and or to very')

/** After a fruit, these say which part of it to use: "1 bergamot zest only". */
export const FRUIT_PARTS = createWordSet('juice zest')

/** Units that may follow their food: "2 garlic cloves". */
export const TRAILING_UNIT_NAMES = createWordSet(`
  bulb bunch clove head piece rib sheet slice spear sprig stalk stick strip
`)
