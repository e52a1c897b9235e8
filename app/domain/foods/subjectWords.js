import { createWordSet } from '../text/wordLists'

/** Words of a typed subject that do not say what is ruled out: "severe allergy to peanuts". */
export const SUBJECT_FILLER_WORDS = createWordSet(`
  allergy allergies allergic allergen allergens alergy alergic intolerance intolerances intolerant sensitivity sensitive
  anaphylaxis anaphylactic reaction disease syndrome diet dietary free no non not never without avoid avoids avoiding
  zero cant cannot can dont doesnt eat eats eating have has is am are i im he she we they my to of from a an the all any
  anything every kind kinds type types form forms other product products food foods protein proteins containing with
  including especially severe severely mild serious strict strictly very only please keep keeps intolerent
`)

export const SUBJECT_SEPARATOR_WORDS = createWordSet('and or nor plus also but')

/** A subject with one of these limits an amount ("low sugar"), so the food's presence does not break it. */
export const LIMIT_WORDS = createWordSet('low lower less reduced limited')

/** After the first food of a subject, these start an exception: "nuts but not almonds". */
export const EXCEPTION_WORDS = createWordSet('apart but except not other unless')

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
  oatly: 'vegan',
  alpro: 'vegan',
  califia: 'vegan',
  'follow your heart': 'vegan',
  'kite hill': 'vegan',
  miyokos: 'vegan',
  tofutti: 'vegan',
  'non dairy': 'dairy',
  nondairy: 'dairy',
  dairyfree: 'dairy',
  pareve: 'dairy',
  parve: 'dairy',
  eggless: 'egg',
  flourless: 'gluten',
  gf: 'gluten',
  glutenfree: 'gluten',
  'non alcoholic': 'alcohol',
  nonalcoholic: 'alcohol',
  virgin: 'alcohol',
  // This describes the pressing of an oil.
  'extra virgin': '',
  'zero proof': 'alcohol',
}

/** After "free", these show that it is no "X-free" claim: "eggs free range", "mussels free of grit". */
export const NON_CLAIM_WORDS = createWordSet('range run roaming of from form')

/** A qualifier does not reach a food across one of these: "dairy-free or regular milk". */
export const QUALIFIER_BOUNDARIES = createWordSet(`
  or and but with without if unless for in on of as plus then so than not the a an is are use uses using add try like
  love need needs regular normal real ordinary otherwise version option , ; . ( / ! ? & + — )
`)

/** Join the claims in "vegan, nut-free and soy-free". */
export const QUALIFIER_JOINERS = createWordSet(', and &')
