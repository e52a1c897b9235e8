import { useState } from 'react'

import { findPan } from '../../domain/features/scaling/findPan'
import { createPanForm, parsePanForm, scaleByPan } from '../../domain/features/scaling/pans'
import { useScaleSubmission } from '../../hooks/recipe/useScaleSubmission'
import Notice from '../core/Notice'
import PanFields from './PanFields'
import ScaleForm from './ScaleForm'

/** Scales `recipe` from the pan that it names to the cook's. `unitSystem` applies if it names none. */
export default function PanForm({ recipe, unitSystem }) {
  const { parsedRecipe } = recipe.variant
  const [namedPan] = useState(() => findPan(parsedRecipe))
  const initialForm = createPanForm(namedPan ?? { unit: unitSystem === 'metric' ? 'cm' : 'inch' })
  const [sourceForm, setSourceForm] = useState(initialForm)
  const [targetForm, setTargetForm] = useState({ ...initialForm, width: '', length: '', count: '1' })
  const sourceResult = parsePanForm(sourceForm)
  const targetResult = parsePanForm(targetForm)
  const scale = sourceResult.pan && targetResult.pan && scaleByPan(parsedRecipe, sourceResult.pan, targetResult.pan)
  const { submit, isSubmitted } = useScaleSubmission(recipe.id, scale)

  return (
    <ScaleForm title='Scale by pan' parsedRecipe={parsedRecipe} servings={scale?.servings} onSubmit={submit}>
      {!namedPan && <Notice>The recipe gives no pan size, so enter the one it was written for.</Notice>}
      <PanFields
        title='The recipe’s pan'
        form={sourceForm}
        errors={isSubmitted ? sourceResult.errors : null}
        onChange={setSourceForm}
      />
      <PanFields
        title='Your pan'
        form={targetForm}
        errors={isSubmitted ? targetResult.errors : null}
        onChange={setTargetForm}
      />
      {scale?.error ? (
        <Notice icon='alert-outline' color='error'>
          {scale.error}
        </Notice>
      ) : (
        <Notice icon='stove'>Scaling by area keeps the depth the same, so the baking time stays close.</Notice>
      )}
    </ScaleForm>
  )
}
