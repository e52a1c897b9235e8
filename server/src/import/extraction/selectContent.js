import { DomUtils } from 'htmlparser2'

import { getIdentifierWords, listElements } from '../html/elements.js'
import { getLabelledField } from './sectionLabels.js'

const BOILERPLATE_TAGS = new Set(['aside', 'dialog', 'footer', 'header', 'nav'])
const BOILERPLATE_ROLES = new Set(['banner', 'complementary', 'contentinfo', 'dialog', 'navigation', 'search'])
const BOILERPLATE_WORDS = new Set(
  (
    'ad ads advert advertisement breadcrumb breadcrumbs comment comments consent footer menu modal nav navbar ' +
    'navigation newsletter pagination popup related reviews share sharing sidebar skip social subscribe'
  ).split(' '),
)
const MIN_MAIN_TEXT_LENGTH = 200

function isMain(element) {
  return element.name === 'main' || element.attribs.role === 'main'
}

function isContentLandmark(element) {
  return ['body', 'h1'].includes(element.name) || isMain(element) || getLabelledField(element) !== null
}

function isBoilerplate(element) {
  return (
    BOILERPLATE_TAGS.has(element.name) ||
    BOILERPLATE_ROLES.has(element.attribs.role) ||
    getIdentifierWords(element).some(word => BOILERPLATE_WORDS.has(word))
  )
}

/** Layout wrappers have classes such as "sidebar-layout", and ingredients often sit in an <aside>. */
function findProtectedElements(elements) {
  const protectedElements = new Set()
  for (const element of elements.filter(isContentLandmark)) {
    for (let node = element; node && !protectedElements.has(node); node = node.parent) protectedElements.add(node)
  }
  return protectedElements
}

/** Returns a copy of the page's main content, without navigation, comments and promotions. */
export function selectContent($) {
  const content = $.root().clone()[0]
  const elements = listElements(content)
  const protectedElements = findProtectedElements(elements)
  for (const element of elements) {
    // Emptied rather than removed, since each removal scans the element's siblings.
    if (!protectedElements.has(element) && isBoilerplate(element)) element.children = []
  }
  const main = listElements(content).find(isMain)
  return main && DomUtils.innerText(main).trim().length >= MIN_MAIN_TEXT_LENGTH ? main : content
}
