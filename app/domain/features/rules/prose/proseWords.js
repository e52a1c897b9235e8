import { INSTRUCTION_VERBS, VERB_PREFIXES } from '../../../text/grammarWords'
import { createWordSet, splitList } from '../../../text/wordLists'

/**
 * Phrases that show what a clause does with its foods.
 * - `prohibition` and `caution` warn against them.
 * - `habit`, `generality`, `possession` and `composition` describe a food, and `premise` what the cook said.
 * - `suggestion`, `reassurance` and `praise` recommend them, and `prediction` says what adding them does.
 * - `contrast` introduces the replacement of an earlier food.
 */
export const CUE_PHRASES = {
  prohibition: `off limit, off the table, off the menu, no go, rule out, ruled out, is out, are out, its out,
    theyre out, thats out, leave it out, leave them out, left it out, left them out, taken it out, taken them out,
    kept it out, kept them out, leaving out, left out, have to wait, has to wait, have to go, has to go, had to go,
    until after, for after the, neither, none of them, none of these, none of those, steer clear, stay away,
    best avoided, be avoided, one to avoid, avoid it, avoid them, skip it, skip them, pass on, unsuitable, unsafe,
    haram, treif, forbidden, conflict, clash with, would break, omitted it, omitted them, removed it, removed them,
    dropped it, dropped them, swapped it, swapped them, replaced it, replaced them, replace it, replace them, swap it,
    swap them, a miss, hold off, out of the question, last thing, not with, not for, gone, out go, a problem,
    the problem, an issue, the issue, culprit,
    no good`,
  caution: `allergy, allergic, allergen, intolerance, react, reaction, reactive, risk, risky, dangerous, safer, safest,
    trigger, trace, cross contact, contamination, contaminated, label, wrapper, packaging, ingredient list,
    ingredients list, check, verify, confirm, ask, watch out, watch for, look out, beware, careful, wary, be aware,
    bear in mind, keep in mind, head up, avoid, hide, hidden, hiding, lurk, rule, mercury, listeria, salmonella,
    fructan, high fodmap, high in fodmap, alcoholic, sorry, sadly, unfortunately, afraid, shared, separate, same oil,
    same line, same fryer, same slicer, same equipment, same facility, same family, same species, related to, relation,
    relative of, nothing to do with, wash, scrub, myth, despite, unrelated, high in, worry, concern, trap, upset, cause,
    exposure, residue, against, transfer, certified`,
  habit: `usually, normally, traditionally, typically, ordinarily, classically, commonly, generally, often, frequently,
    sometimes, nearly always, almost always, tend to, originally, currently, otherwise, would have`,
  generality: `most, many, some brand, of brand, lots of recipe, classic, traditional, original, standard, authentic, typical,
    conventional, usual, regular, commercial, restaurant, recipe call, recipe use, recipe say, takeout, takeaway,
    old recipe, your recipe`,
  possession: 'has, have, had, use',
  composition: `contain, containing, made with, made from, made of, made using, brewed, fermented with, thickened with,
    based on, built on, built from, built around, come from, come with, derived, rely on, relies on, lean on, owe,
    get its, get their, list, include, found in, turn up in, show up in, source of, type of, form of, count as,
    is actually, are actually, is basically, is essentially, is mostly, is about, another name, job, role, there for,
    there to, call for, called for, at heart, by another name, full of, packed with, laced with, loaded with`,
  premise: 'you asked, you mentioned, you said, i know, you love, you miss, youre missing, youre craving, telling me',
  suggestion: `id, i would, i like to, i suggest, i recommend, you could, you can, you might, youll want, all you need,
    how about, what about, why not, lets, feel free, go ahead, treat yourself, my pick, my vote, my choice, ive added,
    i added, ive used, i used, ive gone with, i went with, well use, well add, dont forget, dont skip, dont be shy,
    dont skimp, be generous, i usually, i always, i often,
    ive swapped, i swapped, ive replaced, i replaced, ive switched, i switched`,
  reassurance: `is safe, are safe, be safe for, is fine, are fine, be fine, is okay, is ok, perfectly safe,
    perfectly fine, usually safe, usually fine, generally safe, generally fine, wont hurt, wouldnt hurt,
    wont do any harm, no harm, shouldnt be a problem, wont be a problem, isnt a problem, is no problem`,
  praise: `lovely, delicious, great, excellent, wonderful, superb, fantastic, gorgeous, perfect, ideal, beautifully,
    nicely, brilliant, nice, good, best, the most, work, the trick, the secret, the key, the way to go, the answer,
    a must, go well, pair, cant beat, nothing beat, to beat, cant go wrong, never hurt, never a bad, never fail,
    couldnt be, wont regret, better, worth, unbeatable, amazing, terrific, glorious, tasty, a treat, a winner,
    a classic, crowd pleaser, the one, all the difference`,
  prediction: 'will, would, should',
  contrast: `instead, this version, this one, our version, my version, yours, your own, homemade, in its place,
    in their place, same job, do that, does that, does exactly that, do the same, does the same, take over, stand in,
    usual swap, here we, here i, well use, ive used, similar, just as, nearest, closest, this time, ours`,
}

/** These contain a cue without being one. */
export const NON_CUE_PHRASES = splitList(`egg wash, non alcoholic, you have, youve, to use, use up, separate the,
  rule of thumb, check the seasoning`)

/** After a negation, these make a prohibition: "isn't kosher", "won't work". */
export const ACCEPTANCE_WORDS = createWordSet(`
  safe suitable suit okay ok allowed permitted kosher halal vegan vegetarian pescatarian free friendly option work fit
  suggest recommend recommended advise advised use using eat have go goes going one way give offer include
`)

/** At the start of a clause, these propose what follows. */
export const USE_VERBS = new Set([
  ...INSTRUCTION_VERBS,
  ...createWordSet(`
    added use used try throw top finish garnish decorate sprinkle scatter drizzle spoon dust serve pair offer swap sub
    substitute switch replace replaced swapped pop set start build reach opt grab consider include bring
  `),
])

/** These may precede the verb or the subject of a clause. */
export const INSTRUCTION_FILLERS = new Set([
  ...VERB_PREFIXES,
  ...createWordSet('so but please also maybe definitely do , : — – - • ( .'),
])

/** A food after one of these is not the object of the instruction before it. */
export const SUBORDINATORS = createWordSet('as when than way')

/** In an instruction, a food directly after one of these goes into the dish. */
export const OBJECT_MARKERS = createWordSet('with in into on onto over of and or plus add use using')

/** Each starts a clause of the given type. The foods of a `background` clause are a condition, reason or comparison. */
export const CLAUSE_OPENERS = {
  consequence: 'so i, so ive, so id, so we, so use, so its, so it, therefore, which is why',
  opposition: 'but, whereas, however',
  background: `if, unless, whether, since, because, although, even though, where, wherever, the way you, as you,
    like you, what you, what youd, as youd, like youd, given, due to`,
  other: 'then, while, :, —, –',
}

/** After a comma, each of these starts a clause of the given type too. */
export const COMMA_CLAUSE_OPENERS = {
  consequence: 'so',
  background: 'as',
  other: `which, whose, just, though, i, id, ive, ill, we, weve, you, youll, it, its, they, theyre, this, that, there,
    and i, and id, and it, and its, and they, and that, and thats, and you, and youll, and once`,
}

/** A clause that starts with one of these ends at its first comma. */
export const INTRODUCTORY_WORDS = createWordSet(`
  if unless since because although though as where when while for to with without in on instead rather unlike given
  between despite compared honestly
`)

export const ANAPHORS = createWordSet('it its them they theyre some few those same')

/** With "of", these measure out the food after them. */
export const PORTION_WORDS = createWordSet(`
  handful spoon spoonful teaspoon tablespoon tsp tbsp cup pinch dash splash glug drizzle drop knob pat dollop swirl
  sprinkle sprinkling scattering dusting grating shaving squeeze slice layer scoop bowl plate pot glass bottle block
  tin can head shake shot bit touch g ml oz
`)

/** A noun phrase starts after one of these. They are lemmas. */
export const PHRASE_BOUNDARIES = createWordSet(`
  of for with in on to from into over out off at by about after before when as than like unlike and or nor but so if is
  are was were be it you i we they has have had make give need use using used without minus san skip skipped skipping
  omit omitted omitting avoid avoided avoiding remove removed removing drop dropped dropping ditch ditched lose losing
  hold leave left leaving take took taken taking keep kept keeping replace replaced replacing swap swapped swapping
  switch switched trade substitute substituted sub mimic resemble miss contain include add eat suggest recommend equal
`)

/** These negate only a food that follows directly, which "no-bake peanut bars" does not. */
export const BARE_NEGATIONS = createWordSet('no not non never zero')

/** Before a noun phrase, these make it a standard of comparison or the object of a check. */
export const COMPARISON_PREFIXES = splitList(`than, unlike, compared with, compared to, versus, vs, close to, closer to,
  closest to, equal, equal roughly, equivalent of, equivalent to, for each, for every, per, taste of, get from,
  got from, expect from, expect of, find in, love about, version of, take on, riff on, twist on, inspired by, spirit of,
  hold, lose, losing, cut out, rival, echo, evoke, recall, recreate, replicate, pass for, mistaken for, you of,
  until you have, until you get`)

/** After a noun phrase, these do the same: "the crunch that peanuts would have added". */
export const COMPARISON_SUFFIXES = splitList(`would have, would normally, would usually, normally would, usually would,
  used to, flavor, flavour, note, vibe, eater, lover, place, job, role`)

/** In "the crunch of celery", these are what another food provides. A noun in "-ness" is one too. */
export const QUALITY_WORDS = createWordSet(`
  crunch texture flavor flavour taste depth body bite tang chew stretch grip heat kick punch umami funk smoke look feel
  aroma job role part work same similar acidity lift structure note color colour
`)

/** Join such a quality to its food. */
export const QUALITY_LINKS = createWordSet('of from as that')

/** At the end of a clause, these repeat the verb of a comparison: "as long as egg whites do". */
export const PRO_VERBS = createWordSet('do does did')

export const COPULAS = createWordSet('is are its theyre')

/** Before a dish, these show that it is the one under discussion. */
export const DEMONSTRATIVES = createWordSet('the this these your')
