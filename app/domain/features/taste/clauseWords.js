import { createWordSet, splitList } from '../../text/wordLists'

/** Each starts a new clause, unless it begins one of EXCEPTION_PHRASES. */
export const CLAUSE_OPENERS = splitList(`but, though, although, however, because, since, whereas, while, and i, and im,
  and we, and my, and our, and he, and she, and they, so i, so we, so please`)

/** Each reverses the opinion for the foods after it: "I like all greens except kale". */
export const EXCEPTION_PHRASES = splitList(`but not, not, just not, except, except for, apart from, other than`)

/** From one of these on, a sentence is a question or a supposition, with or without a question mark. */
export const QUESTION_OPENERS =
  splitList(`what, whats, how, why, if, whether, can you, can i, can we, could you, could i, could we, would you,
    would i, would we, would it, would my, would the, should i, should we, shall we, will it, will my, will the,
    do you, do i, do we, do kid, does it, does this, does that, does anyone, is it, is this, is that, is there,
    are there, are these, any idea, any suggestion, maybe, not sure, dont think, not that i, not that we`)

/** Each ties a clause to one meal. */
export const OCCASION_PHRASES = splitList(`tonight, tonite, today, tomorrow, this time, this once, just once,
  this evening, this morning, this afternoon, this week, this weekend, this month, right now, for now, at the moment,
  for a change, for once, in the mood, feel like, feeling like, craving, this batch`)

/** Each shows that the reason for a clause is not the household's taste. */
export const CIRCUMSTANCE_PHRASES = splitList(`im out of, am out of, were out of, are out of, all out of, ran out,
  run out, running out, low on, dont have, do not have, havent got, havent any, have no, got no, theres no,
  there is no, only have, only got, cant find, cant get, couldnt find, couldnt get, use up, used up, leftover,
  left over, on hand, in the house, in the fridge, in the pantry, expensive, forgot, guest, visitor, friend, coworker,
  colleague, in law, i added, came out, turned out, need more, step, ingredient list`)

export const NON_CIRCUMSTANCE_PHRASES = splitList('cant get enough, couldnt get enough')

export const NEGATIVE_SUBJECTS = splitList('nobody, no one, none of, neither of')

export const NEGATION_WORDS = createWordSet(`
  not no never dont doesnt didnt isnt arent wasnt aint wont nobody none neither hardly
`)

/** Words that can stand between a person and what is said of them: "I have never really been into olives". */
export const AUXILIARY_WORDS = createWordSet(`
  do does did am is are was have has had been got a an really just also all both still absolutely totally actually
  honestly quite very too so that much particularly always generally usually definitely kinda big huge massive longer
  one now super pretty severe severely mild mildly serious seriously deathly highly slightly bad strict strictly gone
  going went became
`)

export const FIRST_PERSON_WORDS = createWordSet('i im ive we were weve')

export const RELATIVE_WORDS = createWordSet(`
  wife husband partner girlfriend boyfriend son daughter kid child toddler baby boy girl mom mum mother dad father
  sister brother grandma grandpa niece nephew roommate flatmate guest friend
`)

export const OTHER_PERSON_WORDS = createWordSet(`
  he hes she shes they theyre everyone everybody someone family household who whos
`)
