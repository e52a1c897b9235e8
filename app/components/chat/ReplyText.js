import { useMemo } from 'react'
import { View } from 'react-native'
import { Renderer, useMarkdown } from 'react-native-marked'

import { colors, fonts, typography } from '../../style/tokens'

// Two of these would pair up as Markdown and vanish, so that "2~3 min, then 4~5 min" read as 23 and 45 minutes.
const MARKER_BETWEEN_DIGITS = /(\d)([~*])(?=\d)/g

/** A model can be led to put a household's data in a URL, so an image is never fetched and a link is plain text. */
class ReplyRenderer extends Renderer {
  link(children) {
    return this.text(children, REGULAR_STYLE)
  }

  image(uri, altText) {
    return this.text(altText, REGULAR_STYLE)
  }

  linkImage(href, imageUrl, altText) {
    return this.text(altText, REGULAR_STYLE)
  }

  /** Groups the items, so that the bubble's gap does not separate them. */
  list(...args) {
    return <View key={this.getKey()}>{super.list(...args)}</View>
  }
}

/** Renders the Markdown of a reply as a list of blocks. */
export default function ReplyText({ text }) {
  const renderer = useMemo(() => new ReplyRenderer(), [])
  const escapedText = text.replace(MARKER_BETWEEN_DIGITS, '$1\\$2')
  return useMarkdown(escapedText, { renderer, styles: MARKDOWN_STYLES, colorScheme: 'light' })
}

// Each weight is its own font family. Android falls back to the system font if a weight or slant is also set.
const REGULAR_STYLE = { ...typography.body, color: colors.text, fontWeight: 'normal', fontStyle: 'normal' }
const BOLD_STYLE = { ...REGULAR_STYLE, fontFamily: fonts.bold }
const HEADING_STYLE = { ...BOLD_STYLE, marginVertical: 0, paddingBottom: 0, borderBottomWidth: 0 }

const MARKDOWN_STYLES = {
  paragraph: { paddingVertical: 0 },
  strong: BOLD_STYLE,
  ...Object.fromEntries(['text', 'li', 'em', 'link', 'codespan', 'strikethrough'].map(name => [name, REGULAR_STYLE])),
  ...Object.fromEntries(['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(name => [name, HEADING_STYLE])),
}
