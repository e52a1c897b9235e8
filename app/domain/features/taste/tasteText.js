const KIND_LABELS = { like: 'Likes', dislike: 'Dislikes' }

/** "Likes garlic", "Dislikes cilantro". */
export function formatTaste({ kind, subject }) {
  return `${KIND_LABELS[kind]} ${subject}`
}

export function describeConfidence({ confidence, source }) {
  return source === 'stated' ? 'Confirmed by you' : `${Math.round(confidence * 100)}% sure, from your chats`
}

/** Whether `preference` is a like or a dislike, and not a rule. */
export function isTaste(preference) {
  return Object.hasOwn(KIND_LABELS, preference.kind)
}
