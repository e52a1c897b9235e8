import { createMelaRecipe, createPaprikaRecipe, PHOTO_BASE64, PHOTO_BYTES } from '../../../../test/archives'
import { createMemoryDocument } from '../../../lib/files/bytes'
import { readLoneFile } from './readArchive'

const yieldControl = async () => {}

async function convertFile(file) {
  const { items } = await readLoneFile(createMemoryDocument(file), yieldControl)
  return items[0].readRecipe(yieldControl)
}

test.each([
  ['# Sauce', '# Sauce'],
  ['#Sauce', '# Sauce'],
  ['## Sauce:', '# Sauce'],
  ['For the sauce:', '# For the sauce'],
  ['**Sauce:**', '# Sauce'],
  ['**peanuts**', 'peanuts'],
  ['2 cups of these:', '2 cups of these:'],
  ['#10 can tomatoes', '#10 can tomatoes'],
  ['• 1 cup [recipe:Chicken Stock]', '1 cup Chicken Stock'],
  ['1 cup [pesto](mela://recipe/abc)', '1 cup pesto'],
])('the ingredient line %j becomes %j', async (line, expectedLine) => {
  const { recipeText } = await convertFile(createMelaRecipe({ ingredients: `${line}\n1 egg` }))

  expect(recipeText.parts[0].ingredients).toEqual([expectedLine, '1 egg'])
})

test.each([
  ['1. Whisk.\n\n2. Fry.', ['Whisk.', 'Fry.']],
  ['For the filling:\nWhisk.', ['# For the filling', 'Whisk.']],
  ['Stir in the peanuts like this:\nSlowly.', ['Stir in the peanuts like this:', 'Slowly.']],
  ['**Bake**\nTurn once.', ['# Bake', 'Turn once.']],
  ['**Add peanuts**\nStir.', ['Add peanuts', 'Stir.']],
  ['1. Bake.\n\nTo finish\n1. Dust.', ['Bake.', '# To finish', 'Dust.']],
  ['Whisk **well**. [photo:1]\n[photo:2]', ['Whisk well.']],
])('the directions %j become %j', async (directions, expectedSteps) => {
  const { recipeText } = await convertFile(createPaprikaRecipe({ directions }))

  expect(recipeText.parts[0].steps).toEqual(expectedSteps)
})

test.each([
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['Unicode line separators', text => text.replaceAll('\n', '\u2028')],
  ['no-break spaces', text => text.replaceAll(' ', '\u00a0')],
  ['decomposed accents', text => text.normalize('NFD')],
  ['a byte-order mark and trailing blanks', text => `\ufeff${text} \n`],
])('text with %s gives the same recipe', async (_, editText) => {
  const fields = { title: 'Thin crêpes', ingredients: 'Pâte:\n1 cup crème fraîche', notes: 'Très bon.\nMake more.' }
  const editedFields = Object.fromEntries(Object.entries(fields).map(([name, text]) => [name, editText(text)]))

  expect(await convertFile(createMelaRecipe(editedFields))).toEqual(await convertFile(createMelaRecipe(fields)))
})

test.each(["Grandma's card", 'javascript:alert(1)'])('the link %j becomes the source name', async link => {
  expect(await convertFile(createMelaRecipe({ link }))).toMatchObject({
    recipeText: { sourceUrl: null, sourceName: link },
  })
})

test.each([
  ['45', 45],
  ['1hour', 60],
  ['1 hr 15 mins', 75],
  ['10-13 Minutes', 13],
  ['PT1H30M', 90],
  ['PT0S', null],
])('the time %j is %p minutes', async (cookTime, expectedMinutes) => {
  const { recipeText } = await convertFile(createMelaRecipe({ cookTime }))

  expect(recipeText).toMatchObject({ cookMinutes: expectedMinutes, authorNotes: null })
})

test.each(['overnight', '20 min plus chilling'])("the time %j goes to the author's notes", async prepTime => {
  const { recipeText } = await convertFile(createMelaRecipe({ prepTime }))

  expect(recipeText).toMatchObject({ prepMinutes: null, authorNotes: `Prep time: ${prepTime}` })
})

test('a source section at the end of the steps becomes the source', async () => {
  const { recipeText } = await convertFile(
    createMelaRecipe({ instructions: 'Fry.\n### Source\nAunt Rosa\nhttps://example.com/a' }),
  )

  expect(recipeText).toMatchObject({
    parts: [{ steps: ['Fry.'] }],
    sourceName: 'Aunt Rosa',
    sourceUrl: 'https://example.com/a',
  })
})

test('an emoji sequence in a title or note stays whole', async () => {
  const text = 'Best ever 👩\u200d🍳'

  expect(await convertFile(createMelaRecipe({ title: text, notes: text }))).toMatchObject({
    recipeText: { title: text },
    notes: text,
  })
})

test('a yield without a count sets 4 servings and stays as the yield', async () => {
  expect(await convertFile(createPaprikaRecipe({ servings: 'a crowd' }))).toMatchObject({
    recipeText: { servings: 4, yieldText: 'a crowd' },
    hasAssumedServings: true,
  })
})

test('a recipe without a title takes the name of its file', async () => {
  const { recipeText } = await convertFile({ ...createPaprikaRecipe({ name: '' }), name: 'Untitled 2.paprikarecipe' })

  expect(recipeText.title).toBe('Untitled 2')
})

test.each([
  ['the full-size photo over its thumbnail', PHOTO_BASE64, btoa('\xff\xd8\xff thumbnail')],
  ['the thumbnail if the full-size photo is unreadable', '!!!', PHOTO_BASE64],
])('prefers %s', async (_, original, thumbnail) => {
  const photos = [{ filename: 'large.jpg', data: original }]
  const recipe = await convertFile(createPaprikaRecipe({ photos, photo_large: 'large.jpg', photo_data: thumbnail }))

  expect(recipe).toMatchObject({ photos: [{ bytes: PHOTO_BYTES }], unreadablePhotoCount: 0 })
})

test.each([
  ['is not base64', '!!!'],
  ['is not an image', btoa('<html>')],
])('counts a photo that %s as unreadable', async (_, encodedPhoto) => {
  expect(await convertFile(createMelaRecipe({ images: [encodedPhoto] }))).toMatchObject({
    photos: [],
    unreadablePhotoCount: 1,
  })
})

test.each([
  ['a long title', { title: 'a'.repeat(201) }, 'over 200 characters'],
  ['too much text', { notes: 'a'.repeat(100_001) }, 'over 100,000 characters'],
  ['a field of the wrong type', { ingredients: { flour: 1 } }, 'damaged'],
])('refuses a recipe with %s', async (_, fields, expectedMessage) => {
  await expect(convertFile(createMelaRecipe(fields))).rejects.toThrow(expectedMessage)
})
