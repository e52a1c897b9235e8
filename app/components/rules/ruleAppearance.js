export const RULE_ICONS = { allergy: 'alert-octagon-outline', diet: 'food-off-outline' }

/** Returns the icon and color of a violation. Only an allergen that is certainly present gets the error color. */
export function getViolationAppearance({ rule, severity }) {
  if (rule.kind === 'diet') return { icon: RULE_ICONS.diet, color: severity === 'contains' ? 'text' : 'textMuted' }
  return severity === 'contains'
    ? { icon: RULE_ICONS.allergy, color: 'error' }
    : { icon: 'tag-search-outline', color: 'text' }
}
