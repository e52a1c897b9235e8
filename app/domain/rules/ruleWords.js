import { splitList } from '../lexicon/wordLists'
import { createWordSet } from '../text/wordSet'

/** Words of a typed subject that do not say what is ruled out: "severe allergy to peanuts". */
export const SUBJECT_FILLER_WORDS = createWordSet(`
  allergy allergies allergic allergen allergens alergy alergic intolerance intolerances intolerant sensitivity sensitive
  anaphylaxis anaphylactic reaction disease syndrome diet dietary free no non not never without avoid avoids avoiding
  zero cant cannot can dont doesnt eat eats eating have has is am are i im he she we they my to of from a an the all any
  anything every kind kinds type types form forms other product products food foods protein proteins containing with
  including especially severe severely mild serious strict strictly very only please keep keeps intolerent
`)

export const SUBJECT_SEPARATOR_WORDS = createWordSet('and or nor plus also but')

/** Adjectives that rule a subject out of the food after them, each with the subject. "X-free" is handled apart. */
export const SUBJECT_BY_QUALIFIER = {
  vegan: 'vegan',
  'plant based': 'vegan',
  vegetarian: 'vegetarian',
  // This describes the animal's feed, and so excludes nothing.
  'vegetarian fed': '',
  meatless: 'vegetarian',
  mock: 'vegetarian',
  violife: 'vegan',
  daiya: 'vegan',
  'non dairy': 'dairy',
  nondairy: 'dairy',
  dairyfree: 'dairy',
  eggless: 'egg',
  flourless: 'gluten',
  gf: 'gluten',
  glutenfree: 'gluten',
  'non alcoholic': 'alcohol',
  nonalcoholic: 'alcohol',
  'zero proof': 'alcohol',
}

/** After "free", these show that it is no "X-free" claim: "eggs free range", "mussels free of grit". */
export const NON_CLAIM_WORDS = createWordSet('range run roaming of from form')

/** A qualifier does not reach a food across one of these: "dairy-free or regular milk". */
export const QUALIFIER_BOUNDARIES = createWordSet(`
  or and but with without if unless for in on of as plus then so than not the a an is are use uses using add try like
  love need needs regular normal real ordinary otherwise version option , ; . ( / ! ? & + — )
`)

/** Phrases that negate the food after them in any text. */
export const NEGATION_PHRASES = splitList(`no, not, non, nor, neither, without, instead of, in place of, in lieu of,
  rather than, free of, free from, substitute for, replacement for, alternative to, stand in for, size of, resemble,
  resembling, consistency of, texture of, thickness of, color of, colour of, look like, feel like, thick like,
  thick as`)

/** Phrases that also negate in conversation. In a recipe's steps they handle the food: "remove the shrimp". */
export const PROSE_NEGATION_PHRASES = splitList(`skip, skipped, skipping, omit, omitted, omitting, avoid, avoided,
  avoiding, leave out, left out, leaving out, take out, took out, taken out, remove, removed, removing, drop, dropped,
  ditch, ditched, exclude, excluded, excluding, replace, replaced, replacing, swap out, swapped out, swapping out,
  allergic to, allergy to, intolerant to, sensitive to, clear of, away from, rule out, ruled out, zero, never, mimic,
  not use, not using, not contain, not include, not have, not eat, not add, not need, dont use, dont need, dont add,
  doesnt use, doesnt contain, doesnt have, doesnt include, doesnt need, doesnt eat, didnt use, wont use, wont need,
  wont add, wont include, wont miss, cant use, cant have, cant eat, cant add, cant include, cannot use, cannot have,
  cannot eat, never use, no need for`)

/** Verbs whose object is the replaced food only in "swap X for Y" and "substitute X with Y". */
export const PREPOSITIONS_BY_SWAP_VERB = new Map([
  ...splitList('swap, swaps, swapped, swapping, switch, switched, trade, traded').map(verb => [verb, ['for', 'with']]),
  ...splitList('substitute, substituted, substituting, sub, subbed').map(verb => [verb, ['with']]),
])

/** Phrases that, in conversation, negate the food before them: "her peanut allergy". */
export const PROSE_NEGATION_SUFFIXES = splitList(`allergy, allergic, intolerance, intolerant, sensitivity, rule,
  restriction, is out, are out, is off, are off, is gone, are gone, is left out, are left out, is replaced,
  are replaced, was replaced, were replaced, is omitted, are omitted, was removed, were removed, is ruled out,
  are ruled out, out of it, out of this, out entirely, out altogether`)

/** Before a negation, these cancel it: "don't skip the peanuts", "with or without peanuts", "why not peanuts". */
export const NEGATION_CANCEL_PHRASES = splitList('dont, not, never, wouldnt, cant, why, with or, same, complete')

/** Words that may stand between a negation and its food: "without any of the usual peanuts". */
export const DETERMINER_WORDS = createWordSet(`
  the a an any all of more added actual real usual traditional regular those these that your her his their fine coarse
  large small thick soft fresh whole chopped crushed toasted roasted grated ground
`)

/** A food after one of these prepositions, in a sentence with one of these verbs, is served with the dish. */
export const SERVING_VERBS = createWordSet('serve served serving enjoy eat accompany accompanied garnish pair')
export const TOPPING_VERBS = createWordSet('top topped sprinkle scatter finish')
export const SERVING_PREPOSITIONS = createWordSet('with on over in alongside atop onto')

/** Food names that are verbs before an object and add none of that food. "Butter the pan" does add butter. */
export const FOOD_VERBS = createWordSet('cream fish bread milk toast roll wrap chop mince sandwich crumble rice squash')
/** Before another food, these are nouns: "Fish tacos". */
export const RARE_FOOD_VERBS = createWordSet('bread fish milk rice')
export const OBJECT_WORDS = createWordSet('the your each it them out softened vegan wet')
export const CLAUSE_OPENING_WORDS = createWordSet('and then to first next now just you lightly finely roughly')

/** After a food, these leave it open whether the product has any: "egg substitute", "butter-flavored". */
export const IMITATION_SUFFIXES = createWordSet(`
  substitute alternative replacement replacer style flavor flavour flavored flavoured flavoring flavouring seasoning rub
`)

/** Before a food in a step, these set it apart from a listed substitute: "or use regular milk". */
export const CONTRAST_WORDS = createWordSet('regular real normal ordinary standard dairy traditional')

export const DEFINITE_WORDS = createWordSet('the each your remaining reserved')

/** Verbs whose object the recipe makes: "prepare the béchamel". */
export const RESULT_VERBS = createWordSet('make making prepare preparing prep assemble')

/** In an ingredient line, these start a note on what the ingredient is for or how it is cut. */
export const PURPOSE_WORDS = createWordSet('for into from the')
export const DISCARD_WORDS = createWordSet('removed discarded trimmed cut stripped')

/** A subject with one of these limits an amount ("low sugar"), so the food's presence does not break it. */
export const LIMIT_WORDS = createWordSet('low lower less reduced limited')

/** A subject with one of these already reads as a rule: "nut allergy", "lactose intolerant", "no pork". */
export const RULE_LABEL_WORDS = createWordSet(`
  allergy allergic intolerance intolerant sensitivity sensitive celiac coeliac disease syndrome no non not avoid without
  free diet based vegan vegetarian veggie veg pescatarian pescetarian eggetarian meatless halal kosher teetotal sober gf
  cmpa intolerent df jain
`)

/** After a food, these show that a verb such as "remove" or "drop" handles it: "remove the shrimp from the pan". */
export const DESTINATION_PHRASES = splitList(`into, onto, to a, from the pan, from the pot, from the wok,
  from the skillet, from the heat, from the oven, from the grill, from the marinade, from the water, from the fridge`)

/** Join the claims in "vegan, nut-free and soy-free". */
export const QUALIFIER_JOINERS = createWordSet(', and &')

/** Join the foods that one negation covers. */
export const LIST_JOINERS = createWordSet(', / and or nor')

/** The last significant word of a negation that names a replaced food: "in place of". */
export const REPLACEMENT_WORDS = createWordSet('instead place lieu than for not')

/** End the phrase that a food belongs to. */
export const CONJUNCTIONS = createWordSet('and or with plus')

/** Dishes whose name, before a food of one of COMPONENT_FAMILIES, is only that food's purpose. */
export const PURPOSE_DISHES = createWordSet('burger cake hamburger pancake pie pizza sandwich soup tart')
export const COMPONENT_FAMILIES = createWordSet('cheese fruit pickle vegetable')

/** Products whose only certain allergen is the wheat of their flour, which a flour named before them replaces. */
export const FLOUR_PRODUCT_IDS = new Set(
  splitList('batter, bread, cookie, cracker, dough, flour tortilla, noodle, pasta, pizza dough'),
)

/** May stand between "or" and an alternative. */
export const ALTERNATIVE_FILLERS = createWordSet('just use')

/** After the first food of a subject, these start an exception: "nuts but not almonds". */
export const EXCEPTION_WORDS = createWordSet('apart but except not other unless')
