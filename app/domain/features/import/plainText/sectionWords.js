import { createWordSet, splitList } from '../../../text/wordLists'

export const INGREDIENT_LABELS =
  splitList(`ingredient, ingredient list, youll need, you need, you will need, what you need, what youll need,
    what you will need, thing youll need, what i used, what u need, shopping list, grocery list,
    ingrediente, ingredienti, ingredienten, zutaten`)

export const STEP_LABELS = splitList(`instruction, direction, method, steps, step by step, preparation, procedure,
  how to :, how to make, how to make it, how to cook, how to prepare, what to do, what you do, what u do, process :,
  how :, to make, lets get started,
  instrucciones, preparacion, elaboracion, preparazione, procedimento, modo de preparo, zubereitung, bereiding`)

/** Labels of the author's notes, as a section or at the start of a line: "Tip: …". */
export const NOTE_LABELS = splitList(`note, tip, hint, variation, substitution, storage, storing, to store, make ahead,
  leftover :, serving suggestion, ps, p . s, nb, n . b`)

/** Labels of the remaining sections that are no part of the ingredients or the method. */
export const OTHER_LABELS =
  splitList(`nutrition, nutritional, macro, equipment, tool, utensil, faq, frequently asked, comment, review, rating,
    reply, related, you may also, you might also, more recipe, similar recipe, read next, tag, category, filed under,
    about the author, video, additional information, why you, why i, why it, why this`)

/** Alone on a line above a list, these name a component of the dish. */
export const COMPONENT_WORDS = createWordSet(`
  sauce dressing glaze topping filling icing frosting marinade brine crust base batter dough layer garnish rub coating
  streusel assembly optional
`)

/** Words that may accompany a label on a line that is not marked as a heading: "Recipe notes". */
export const LABEL_MODIFIER_WORDS = createWordSet(`
  the recipe cooking baking cook chef pro top special full here and fact info information needed list article post per serving
`)

/** After one of these, a label word belongs to its sentence: "mix the dry ingredients: flour and salt". */
export const SENTENCE_CONTEXT_WORDS = createWordSet(`
  the dry wet all remaining other following these this package packet of few simple sauce marinade dressing oven
  stovetop microwave fryer cooker
`)

export const YIELD_LABELS = createWordSet('serves servings makes yield yields feeds portions porciones portionen')

export const YIELD_UNITS = createWordSet('serving portion person persona personen portionen porcione')

/** At the start of a line, before a figure or a colon, these describe the recipe: "Prep time: 5 min". */
export const METADATA_LABELS =
  splitList(`time, prep time, preparation time, cook time, cooking time, bake time, baking time, total time,
    active time, rest time, resting time, chill time, total, total weight, ready in, difficulty, course, cuisine,
    keyword, tag, category, equipment, tool, allergen, nutrition, nutrition fact, macro, author, source, serving size,
    per serving, nutrition per serving, calorie, kcal, energy`)

/** These are metadata too, unless a food follows: "Protein: 200 g shrimp". */
export const NUTRIENT_LABELS = splitList(`protein, carb, carbohydrate, fat, total fat, saturated fat, cholesterol,
  sodium, fiber, fibre, total fiber, potassium, calcium, iron`)

/** After a number, these show that it is no ingredient amount: "15-minute noodles", "3 comments". */
export const NON_AMOUNT_WORDS = createWordSet(`
  minute min hour hr second day week ingredient step way star vote review rating comment like share view calorie cal
  kcal from kb am pm night lunch dinner meal
`)

export const PROMOTION_PHRASES = splitList(`follow me, follow us, follow for, follow @, follow along for,
  for more recipe, share this with, share this recipe, share this post, share this video, share this reel,
  for more easy, like and follow, like and share, like and save, like and subscribe, subscribe, link in bio, in my bio,
  in bio, link below, save this recipe, save this post, save this video, save this reel, save this one,
  save this for later, tag a friend, tag someone, tag me, tag us, tag @, send this to, comment below,
  in the comment, leave a comment, drop a comment, let me know, let us know, dm me, ill dm, ill send you, double tap,
  would you try, would you eat, will you try, full recipe, on my blog, on the blog, my website, my cookbook, my ebook,
  newsletter, use code, discount code, affiliate, sponsored, hashtag, tried this recipe, did you make this,
  rate this recipe, print recipe, print this, pin recipe, pin this, save recipe, jump to, written by,
  all rights reserved, copyright, ©, trademark, view all, see translation, original audio, screen from going dark, cook mode,
  edit source, would you like, want me to, feel free to ask, hope this help, happy cooking, happy baking,
  thanks for watching, sponsoring, brought to you by, with code, amazon associate, save for, save this for, lmk,
  sent from my, sent from outlook, media omitted, image omitted, message was deleted`)

/** A line with one of these talks to the reader, and so names no dish or ingredient. */
export const CONVERSATION_WORDS = createWordSet(`
  i im ive we you youll youre this these it its is are was hi hey hello omg guys heres pov
`)

/** Whole lines that are a page's or an app's controls. */
export const CONTROL_LINES = new Set(
  splitList(`print, save, share, pin, pin it, email, like, follow, more, advertisement, ad, metric, imperial, us,
    us customary, us customary metric, metric us customary, cook mode, scale, units, x, x x x, kg, step, chapters, timestamps`),
)
