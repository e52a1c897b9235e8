import { findTasteSignals } from './findTasteSignals'

function describeSignals(text, options) {
  return findTasteSignals(text, options).map(({ kind, subject }) => `${kind} ${subject}`)
}

describe('a message', () => {
  test.each([
    ['I love garlic', ['like garlic']],
    ["I'm a big garlic person", ['like garlic']],
    ["I can't get enough of kimchi", ['like kimchi']],
    ['We really like mushrooms, leeks and fresh dill.', ['like mushroom', 'like leek', 'like dill']],
    ['love love love basil', ['like basil']],
    ['Ginger is one of my favourites', ['like ginger']],
    ['Capers? Yuck', ['dislike caper']],
    ['Tofu has never done it for me', ['dislike tofu']],
    ['My kids hate olives', ['dislike olive']],
    ['Maya loves broccoli', ['like broccoli']],
    ['I CAN’T STAND the taste of coriander leaves', ['dislike cilantro']],
    ['Big fan of spicy food', ['like spicy food']],
    ['Olives and capers are gross', ['dislike olive', 'dislike caper']],
    ['Salmon is my favourite', ['like salmon']],
    ['I love garlic, onions are disgusting', ['like garlic', 'dislike onion']],
    ['I love basil but I hate mint', ['like basil', 'dislike mint']],
    ['I love basil and hate mint', ['like basil', 'dislike mint']],
    ['I prefer lamb to beef', ['like lamb']],
    ['I hate raw onions', ['dislike raw onion']],
    ['I hate pineapple on pizza', ['dislike pineapple on pizza']],
    ['I love sweet potatoes', ['like sweet potato']],
    ['Tacos, no cilantro, extra lime', ['dislike cilantro', 'like lime']],
    ['We love Thai food', ['like thai food']],
    ['I know most people hate anchovies but I adore them', ['like anchovy']],
    ["Dill is the one herb I can't abide", ['dislike dill']],
    ['Our favourite herb is dill', ['like dill']],
    ['Parsnips are my least favourite', ['dislike parsnip']],
    ["We're nuts about mango", ['like mango']],
    ['Make it spicier', ['like spicy food']],
    ['That was too salty', ['dislike salty food']],
    ['I hate cilantro, what can I make tonight?', ['dislike cilantro']],
    ['I love garlic. Something quick for tonight, please.', ['like garlic']],
  ])('"%s" gives %j', (text, expectedSignals) => {
    expect(describeSignals(text)).toEqual(expectedSignals)
  })

  test.each([
    ["I don't like mushrooms", ['dislike mushroom']],
    ['i dont really like olives or capers', ['dislike olive', 'dislike caper']],
    ["I'm not into shellfish", ['dislike shellfish']],
    ["I'm not a mushroom person", ['dislike mushroom']],
    ['Nobody in my family likes tofu', ['dislike tofu']],
    ['Not a huge fan of fennel', ['dislike fennel']],
    ["I've never liked beets", ['dislike beet']],
    ["Sam doesn't like peas", ['dislike pea']],
    ["I don't hate anchovies", ['like anchovy']],
    ['I like basil but not mint', ['like basil', 'dislike mint']],
    ['I love everything except celery', ['dislike celery']],
    ["I don't like it spicy", ['dislike spicy food']],
    ["Don't add cumin", ['dislike cumin']],
    ["Don't skip the garlic", ['like garlic']],
    ['A curry, not too spicy', ['dislike spicy food']],
    ["Don't make it too sweet", ['dislike sweet flavors']],
  ])('the negation in "%s" gives %j', (text, expectedSignals) => {
    expect(describeSignals(text)).toEqual(expectedSignals)
  })

  test.each([
    "I'm not into shellfish tonight",
    "Tonight, I don't like the idea of fish",
    'No onions this time',
    'Something for tonight. No mushrooms.',
    "I'm out of buttermilk",
    "I'm out of basil. Use parsley instead of basil.",
    'We have no eggs',
    'No milk left',
    'Do you like anchovies?',
    'would I like anchovies',
    'Can I leave out the celery?',
    'More garlic?',
    'What if I hate olives',
    'My guests hate olives',
    "I'd like salmon",
    "I'd love a steak",
    'I feel like pizza',
    'Something like lasagna',
    'It tastes like chicken',
    "It doesn't taste like chicken",
    'Cut the potatoes into chips',
    'I used to hate olives',
    "I don't think I like olives",
    "It's not that I hate olives",
    'I love this recipe',
    'Chicken and rice',
    'No, chicken',
    'I added too much salt',
    "I'm allergic to peanuts, so no peanuts",
    "We don't eat pork",
    'I love peanuts but my son is allergic to them',
    'Make it nut-free',
    'The lady at the checkout loves okra',
    'constructor',
    '',
  ])('"%s" gives nothing', text => {
    expect(describeSignals(text)).toEqual([])
  })

  test('a strong opinion outweighs a plain one, which outweighs a request', () => {
    const [strong, plain, request] = findTasteSignals('I hate dill. I dislike mint. No basil.')
    expect(strong.weight).toBeGreaterThan(plain.weight)
    expect(plain.weight).toBeGreaterThan(request.weight)
  })

  test('repeating a subject in one message counts once', () => {
    expect(findTasteSignals('I hate dill. No dill! I hate dill.')).toEqual(findTasteSignals('I hate dill.'))
  })
})

describe('an agreed change', () => {
  test.each([
    ['Leave out the celery', ['dislike celery']],
    ['Double the garlic', ['like garlic']],
    ['Add 1/2 tsp cumin', ['like cumin']],
    ['Swap the cilantro for parsley', ['dislike cilantro', 'like parsley']],
    ['Substitute parsley for cilantro', ['dislike cilantro', 'like parsley']],
    ['Use parsley instead of cilantro', ['dislike cilantro', 'like parsley']],
    ['Replace the feta with ricotta and add 1/4 tsp salt', ['dislike feta', 'like ricotta']],
    ['Add 2 tbsp water', []],
    ['Add the eggs in step 2', []],
    ['Reduce the oven to 325°F', []],
  ])('"%s" gives %j', (text, expectedSignals) => {
    expect(describeSignals(text, { source: 'agreed_change' })).toEqual(expectedSignals)
  })

  test.each(["I'm out of walnuts", 'No walnuts tonight', 'Maya is allergic to walnuts', 'I have pecans to use up'])(
    'gives nothing after the message "%s"',
    message => {
      const options = { source: 'agreed_change', userMessages: [message, 'Yes, do that'] }
      expect(describeSignals('Replace the walnuts with pecans', options)).toEqual([])
    },
  )
})
