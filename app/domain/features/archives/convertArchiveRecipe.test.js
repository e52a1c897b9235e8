import { createMelaRecipe, createPaprikaRecipe, PHOTO_BASE64, PHOTO_BYTES } from '../../../../test/archives'
import { convertArchiveRecipe } from './convertArchiveRecipe'
import { decodePhoto } from './decodePhoto'
import { readArchiveRecipe } from './readArchive'

async function convertFile({ name, bytes }) {
  const archiveRecipe = await readArchiveRecipe({ name, readBytes: async () => bytes }, async () => {})
  return { ...convertArchiveRecipe(archiveRecipe), photo: decodePhoto(archiveRecipe.encodedPhotos) }
}

test('keeps the notes, details, categories, link and photo of a Paprika recipe', async () => {
  const file = createPaprikaRecipe({
    servings: 'Makes 12 pancakes',
    description: 'Thin ones.',
    notes: 'Rest the batter.',
    prep_time: '5 min',
    rating: 4,
    source: 'Aunt Rosa',
    source_url: 'https://example.com/pancakes',
    categories: ['Breakfast', 'Kid Friendly'],
    on_favorites: true,
    photo_data: PHOTO_BASE64,
  })

  expect(await convertFile(file)).toMatchObject({
    recipeText: { title: 'Pancakes', servings: 12, sourceUrl: 'https://example.com/pancakes' },
    notes:
      'Thin ones.\n\nRest the batter.\n\nYield: Makes 12 pancakes\nPrep time: 5 min\nRating: 4 out of 5\nFrom: Aunt Rosa',
    tagEdits: { added: ['breakfast', 'kid friendly', 'favorite'] },
    photo: PHOTO_BYTES,
  })
})

test('keeps the notes, details, categories, link and photo of a Mela recipe', async () => {
  const file = createMelaRecipe({
    text: 'Thin ones.',
    notes: 'Rest the batter.',
    cookTime: '10min',
    link: 'https://example.com/pancakes',
    categories: ['Breakfast'],
    wantToCook: true,
    images: [PHOTO_BASE64],
  })

  expect(await convertFile(file)).toMatchObject({
    recipeText: { title: 'Pancakes', servings: 4, sourceUrl: 'https://example.com/pancakes' },
    notes: 'Thin ones.\n\nRest the batter.\n\nCook time: 10min',
    tagEdits: { added: ['breakfast', 'want to cook'] },
    photo: PHOTO_BYTES,
  })
})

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

test.each(["Grandma's card", 'javascript:alert(1)'])('the link %j goes to the notes', async link => {
  expect(await convertFile(createMelaRecipe({ link }))).toMatchObject({
    recipeText: { sourceUrl: null },
    notes: `Source: ${link}`,
  })
})

test('an emoji sequence in a title or note stays whole', async () => {
  const text = 'Best ever 👩\u200d🍳'

  expect(await convertFile(createMelaRecipe({ title: text, notes: text }))).toMatchObject({
    recipeText: { title: text },
    notes: text,
  })
})

test('a yield without a count sets 4 servings and says so in the notes', async () => {
  expect(await convertFile(createPaprikaRecipe({ servings: 'a crowd' }))).toMatchObject({
    recipeText: { servings: 4 },
    hasServings: false,
    notes: 'Yield: a crowd\nServings: unknown, so set to 4',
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
  const { photo } = await convertFile(createPaprikaRecipe({ photos, photo_large: 'large.jpg', photo_data: thumbnail }))

  expect(photo).toEqual(PHOTO_BYTES)
})

test.each([
  ['is not base64', '!!!'],
  ['is not an image', btoa('<html>')],
])('drops a photo that %s', (_, encodedPhoto) => {
  expect(decodePhoto([encodedPhoto])).toBeNull()
})

test.each([
  ['no lines', { ingredients: '', instructions: null }, 'It has no ingredients or steps.'],
  ['a long title', { title: 'a'.repeat(201) }, 'over 200 characters'],
  ['too much text', { notes: 'a'.repeat(100_001) }, 'over 100,000 characters'],
  ['a field of the wrong type', { ingredients: { flour: 1 } }, 'damaged'],
])('refuses a recipe with %s', async (_, fields, expectedMessage) => {
  await expect(convertFile(createMelaRecipe(fields))).rejects.toThrow(expectedMessage)
})
