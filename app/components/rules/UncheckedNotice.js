import Notice from '../core/Notice'

/** Shows if any `rules` apply and one of the `recipes`, which are summaries, has no ingredients or steps to check. */
export default function UncheckedNotice({ recipes, rules }) {
  if (rules.length === 0 || !recipes.some(recipe => recipe?.lineCount === 0)) return null
  return (
    <Notice icon='help-circle-outline' color='text'>
      Not checked against your rules
    </Notice>
  )
}
