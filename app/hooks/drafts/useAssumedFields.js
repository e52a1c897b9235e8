import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { validateRecipeForm } from '../../domain/features/drafts/validateRecipeForm'
import { useErrorHandler } from '../core/useErrorHandler'

/**
 * Binds the fields of `draft` that held an assumed value on mount. Only valid text reaches the draft, so that it can
 * be reviewed while the cook types.
 * @returns {{ name: string, value: string, error?: string, onChangeText: (text: string) => void }[]}
 */
export function useAssumedFields({ id, form, assumedValues }) {
  const { draftStore } = useStores()
  const handleError = useErrorHandler()
  const [fieldNames] = useState(() => Object.keys(assumedValues).filter(name => form[name] === assumedValues[name]))
  const [invalidInputs, setInvalidInputs] = useState({})

  function changeField(name, value) {
    const error = validateRecipeForm({ ...form, [name]: value }).errors[name]
    setInvalidInputs({ ...invalidInputs, [name]: error && { value, error } })
    if (!error) draftStore.updateForm(id, { [name]: value }).catch(handleError)
  }

  return fieldNames.map(name => ({
    name,
    value: form[name],
    onChangeText: text => changeField(name, text),
    ...invalidInputs[name],
  }))
}
