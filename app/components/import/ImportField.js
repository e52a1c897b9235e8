import { getLengthError } from '../../domain/features/import/pendingImport'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import TextField from '../core/TextField'
import PasteButton from './PasteButton'

const MAX_VISIBLE_ROW_COUNT = 10

/**
 * A field for a link or a recipe's text, with an offer to paste while it is empty.
 * @param {{ onChange: (text: string) => Promise<void>, onPaste?: (text: string) => Promise<void> }} props
 */
export default function ImportField({
  value,
  isDisabled,
  offersLink = false,
  onChange,
  onPaste = onChange,
  ...fieldProps
}) {
  const handleError = useErrorHandler()
  const changeText = text => onChange(text).catch(handleError)

  return (
    <>
      <TextField
        multiline
        autoCapitalize='none'
        autoCorrect={false}
        rows={MAX_VISIBLE_ROW_COUNT}
        readOnly={isDisabled}
        value={value}
        error={getLengthError(value)}
        onChangeText={changeText}
        {...fieldProps}
      />
      {value === '' && !isDisabled && <PasteButton offersLink={offersLink} onPaste={onPaste} />}
    </>
  )
}
