import TextField from '../core/TextField'

const FIELD_PROPS = {
  title: { label: 'Title', hint: 'The original has no title.' },
  servings: { label: 'Servings', hint: 'The original doesn’t say, so this is our guess.', keyboardType: 'number-pad' },
}

/** `fields` come from useAssumedFields. */
export default function AssumedFields({ fields }) {
  return fields.map(({ name, ...inputProps }) => (
    <TextField key={name} selectTextOnFocus {...FIELD_PROPS[name]} {...inputProps} />
  ))
}
