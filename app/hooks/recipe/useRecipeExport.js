import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { anonymizeAdvice } from '../../domain/features/sharing/anonymizeAdvice'
import { buildFileName } from '../../domain/features/sharing/buildFileName'
import { buildRecipeDocument } from '../../domain/features/sharing/buildRecipeDocument'
import { renderHtml } from '../../domain/features/sharing/renderHtml'
import { renderText } from '../../domain/features/sharing/renderText'
import { getViewOptions } from '../../domain/recipe/scaling'
import { FONT_SOURCES } from '../../style/fontSources'
import { buildPrintStylesheet } from '../../style/printStylesheet'
import { fonts } from '../../style/tokens'

const PRINTED_PHOTO_DIMENSION = 900

async function loadStylesheet(printing) {
  const loadEntry = async fontName => [fontName, await printing.loadFontUri(FONT_SOURCES[fontName])]
  return buildPrintStylesheet(Object.fromEntries(await Promise.all(Object.values(fonts).map(loadEntry))))
}

/** Returns functions that print or share `recipe` at its current servings and units. None uses the network. */
export function useRecipeExport(recipe) {
  const { printing, sharing } = useServices()
  const { photoStore, ruleStore, settingsStore } = useStores()

  function buildDocument(rules, advice) {
    const options = { ...getViewOptions(recipe, settingsStore.units), scaleTarget: recipe.scaleTarget, rules, advice }
    return buildRecipeDocument(recipe.variant.parsedRecipe, options)
  }

  /** A shared copy leaves the household, so its warnings and advice name no member. */
  function buildSharedDocument() {
    const rules = ruleStore.rulesInForce.map(rule => ({ ...rule, member: null }))
    return buildDocument(rules, anonymizeAdvice(recipe.variant, ruleStore.people))
  }

  async function renderPage(recipeDocument) {
    const [stylesheet, photoUri] = await Promise.all([
      loadStylesheet(printing),
      recipe.photoId && photoStore.createDataUri(recipe.photoId, PRINTED_PHOTO_DIMENSION),
    ])
    return renderHtml(recipeDocument, { stylesheet, photoUri })
  }

  async function printRecipe() {
    await printing.printHtml(await renderPage(buildDocument(ruleStore.rulesInForce, recipe.variant)))
  }

  async function sharePdf() {
    const recipeDocument = buildSharedDocument()
    const uri = await printing.createPdf(await renderPage(recipeDocument))
    await sharing.sharePdf({ uri, fileName: buildFileName(recipeDocument.title, 'pdf') })
  }

  async function shareText() {
    const recipeDocument = buildSharedDocument()
    await sharing.shareText({ title: recipeDocument.title, text: renderText(recipeDocument) })
  }

  return { printRecipe, sharePdf, shareText }
}
