import { createWordSet, splitList } from '../../text/wordLists'

/** Each starts a new clause, unless it begins one of EXCEPTION_PHRASES. */
export const CLAUSE_OPENERS = splitList(`but, though, although, however, because, since, whereas, while, and i, and im,
  and we, and my, and our, and he, and she, and they, so i, so we, so please, cos, coz, cuz, bc, and now, and shes,
  and hes`)

/** Each reverses the opinion for the foods after it: "I like all greens except kale". */
export const EXCEPTION_PHRASES = splitList(`but not, not, just not, except, except for, apart from, other than`)

/** From one of these on, a sentence is a question or a supposition, with or without a question mark. */
export const QUESTION_OPENERS =
  splitList(`what, whats, how, why, if, whether, can you, can i, can we, could you, could i, could we, would you,
    would i, would we, would it, would my, would the, should i, should we, shall we, will it, will my, will the, do you,
    do i, do we, do kid, does it, does this, does that, does anyone, is it, is this, is that, is there, are there,
    are these, any idea, any suggestion, maybe, not sure, dont think, not that i, not that we`)

/** Each ties a clause to one meal. */
export const OCCASION_PHRASES = splitList(`tonight, tonite, today, tomorrow, this time, this once, just once,
  this evening, this morning, this afternoon, this week, this weekend, this month, right now, for now, at the moment,
  for a change, for once, in the mood, feel like, feeling like, craving, this batch`)

/** Each shows that the reason for a clause is not the household's taste. */
export const CIRCUMSTANCE_PHRASES = splitList(`im out of, am out of, were out of, are out of, all out of, ran out,
  run out, running out, low on, dont have, do not have, havent got, havent any, have no, got no, theres no, there is no,
  only have, only got, cant find, cant get, couldnt find, couldnt get, use up, used up, leftover, left over, on hand,
  in the house, in the fridge, in the pantry, expensive, forgot, i added, came out, turned out, need more, step,
  ingredient list`)

/** People who may eat with the household, but whose tastes are not its own. */
export const VISITOR_PHRASES = splitList('guest, visitor, friend, in law')

/** People and animals who do not normally eat with the household, and hearsay. */
export const OUTSIDER_PHRASES = splitList(`guy, bloke, lady, a man, the man, woman, stranger, someone on, someone at,
  neighbor, neighbour, coworker, colleague, boss, my ex, queen, chef, celebrity, most people, some people, many people,
  of people, other people, most kid, my cat, the cat, our cat, my dog, the dog, our dog, i read, i heard, article,
  podcast, documentary, on tv, on youtube, on tiktok`)

export const NON_CIRCUMSTANCE_PHRASES = splitList('cant get enough, couldnt get enough')

export const NEGATIVE_SUBJECTS = splitList('nobody, no one, none of, neither of')

export const NEGATION_WORDS = createWordSet(`
  not no never dont doesnt didnt isnt arent wasnt aint wont nobody none neither hardly
`)

/** Words that can stand between a person and what is said of them: "I have never really been into olives". */
export const AUXILIARY_WORDS = createWordSet(`
  do does did am is are was have has had been got a an just also all both still quite very too so that much always
  kinda big huge massive longer one now super pretty severe mild serious bad strict gone going went became rather ever
  proper strong such sort kind firm real major total permanent definite
`)

/** So can an adverb in "-ly". The minimum length leaves out names such as Emily. */
export const ADVERB = /^(?!family$)(.{4,}ly|realy|truly|rly)$/

export const FIRST_PERSON_WORDS = createWordSet('i im ive we were weve me')

export const RELATIVE_WORDS = createWordSet(`
  wife husband partner girlfriend boyfriend son daughter kid child toddler baby boy girl mom mum mother dad father
  sister brother grandma grandpa gran nan granny hubby fiance fiancee youngest eldest oldest twin teenager aunt uncle
  cousin grandson granddaughter niece nephew roommate flatmate guest friend
`)

export const OTHER_PERSON_WORDS = createWordSet(`
  he hes she shes they theyre everyone everybody someone family household house who whos us
`)
