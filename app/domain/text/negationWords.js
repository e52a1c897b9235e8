import { createWordSet, splitList } from './wordLists'

/** With "of", these compare with a food ("the size of a walnut"), unless it is one in use ("the size of the eggs"). */
export const PROPERTY_NOUNS = splitList('size, consistency, texture, thickness, color, colour')

/** Phrases that negate the food after them in any text. */
export const NEGATION_PHRASES = splitList(`no, not, non, nor, neither, without, instead of, in place of, in lieu of,
  rather than, free of, free from, substitute for, replacement for, alternative to, stand in for, resemble, resembling,
  look like, feel like, thick like, thick as, smell like, taste like, similar to, as you would, like you would,
  you would for, you would with, the place of, the job of, the role of, standing in for, replaces, mimic, mimicking,
  imitate, reminiscent of, wont miss, never miss, no need for, none of, would normally use, would usually use,
  youd normally use, youd usually use, would normally add, youd normally add, would get from, youd get from,
  usually get from, normally get from, make up for, unlike`).concat(PROPERTY_NOUNS.map(noun => `${noun} of`))

/** After one of these or a participle, a negation contrasts two forms of one food: "raw, not roasted peanuts". */
export const FORM_ADJECTIVES = createWordSet(`
  raw fresh frozen cold warm soft firm whole ground fine coarse large small skim light dark white smooth crunchy
`)

/** Phrases that also negate in conversation. In a recipe's steps they handle the food: "remove the shrimp". */
export const PROSE_NEGATION_PHRASES = splitList(`skip, skipped, skipping, omit, omitted, omitting, avoid, avoided,
  avoiding, leave out, left out, leaving out, take out, took out, taken out, remove, removed, removing, drop, dropped,
  ditch, ditched, exclude, excluded, excluding, replace, replaced, replacing, swap out, swapped out, swapping out,
  allergic to, allergy to, intolerant to, sensitive to, clear of, away from, rule out, ruled out, zero, never, mimic,
  not use, not using, not contain, not include, not have, not eat, not add, not need, dont use, dont need, dont add,
  doesnt use, doesnt contain, doesnt have, doesnt include, doesnt need, doesnt eat, didnt use, wont use, wont need,
  wont add, wont include, wont miss, cant use, cant have, cant eat, cant add, cant include, cannot use, cannot have,
  cannot eat, never use, leave off, left off, minus, sans, dropping, forgo, get rid of, who need, will miss,
  the missing, take over from, label for, packet for, never had`)

/** Verbs whose object is the replaced food only in "swap X for Y" and "substitute X with Y". */
export const PREPOSITIONS_BY_SWAP_VERB = new Map([
  ...splitList('swap, swaps, swapped, swapping, switch, switched, trade, traded').map(verb => [verb, ['for', 'with']]),
  ...splitList('substitute, substituted, substituting, sub, subbed').map(verb => [verb, ['with']]),
])

/** In conversation, these remove the food between them and one of REMOVAL_PARTICLES: "leave the walnuts out". */
export const SEPARABLE_VERBS = createWordSet('leave leaves left leaving take takes took taken taking keep kept keeping')
export const REMOVAL_PARTICLES = createWordSet('out off away')

/** Phrases that, in conversation, negate the food before them: "her peanut allergy". */
export const PROSE_NEGATION_SUFFIXES = splitList(`allergy, allergic, intolerance, intolerant, sensitivity, rule,
  restriction, is out, are out, is off, are off, is gone, are gone, is left out, are left out, is replaced,
  are replaced, was replaced, were replaced, is omitted, are omitted, was removed, were removed, is ruled out,
  are ruled out, have been replaced, has been replaced, have all been replaced, has been swapped, have been swapped,
  is swapped, are swapped, have been removed, has been removed, is removed, are removed, out of it, out of this,
  out entirely, out altogether, →, - >`)

/** Before a negation, these cancel it: "don't skip the peanuts", "with or without peanuts", "why not peanuts". */
export const NEGATION_CANCEL_PHRASES = splitList('dont, no, not, never, wouldnt, cant, why, with or, same, complete')

/** Words that may stand between a negation and its food: "without any of the usual peanuts". */
export const DETERMINER_WORDS = createWordSet(`
  the a an any all of more added actual real usual traditional regular those these that your her his their fine coarse
  large small thick soft fresh whole chopped crushed toasted roasted grated ground classic proper scrambled whipped
  beaten melted
`)

/** After a food, these show that a verb such as "remove" or "drop" handles it: "remove the shrimp from the pan". */
export const DESTINATION_PHRASES = splitList(`into, onto, over, to a, from the pan, from the pot, from the wok,
  from the skillet, from the heat, from the oven, from the grill, from the marinade, from the water, from the fridge,
  out of the pan, out of the pot, out of the oven, out of the water, out of the fridge, out of the freezer,
  off the heat, out to, out on, out at, out overnight, off the bone, out of its, out of their`)

/** Join the foods that one negation covers. */
export const LIST_JOINERS = createWordSet(', / and or nor')

/** The last significant word of a negation that names a replaced food: "in place of". */
export const REPLACEMENT_WORDS = createWordSet('instead place lieu than for not')
