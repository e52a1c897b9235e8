import { useState } from 'react'

import { scaleByAmount, scaleByServings } from '../../domain/features/scaling/scaleByAmount'
import { buildIngredientLine } from '../../domain/recipe/buildDisplayLine'
import { createDisplayOptions } from '../../domain/recipe/buildDisplayRecipe'
import { formatServings } from '../../domain/recipe/servings'
import { useScaleSubmission } from '../../hooks/recipe/useScaleSubmission'
import Card from '../core/Card'
import Text from '../core/Text'
import TextField from '../core/TextField'
import LineText from '../recipe/LineText'
import ScaleForm from './ScaleForm'

const MAX_INPUT_LENGTH = 40

const TEXTS_BY_BASIS = {
  ingredient: {
    title: 'Scale by ingredient',
    label: 'How much do you want to use?',
    hint: 'A number, or any unit: 340 g, 2 cups, 12 oz. Everything else scales to match.',
  },
  yield: { title: 'Scale by yield', label: 'How much do you want to make?' },
  servings: { title: 'Scale by servings', label: 'How many servings?' },
}

/** Scales `recipe` by the amount of `line` or, without one, by its servings. */
export default function AmountForm({ recipe, basis, line, viewOptions }) {
  const { parsedRecipe } = recipe.variant
  const [input, setInput] = useState('')
  const scale = line ? scaleByAmount(parsedRecipe, line, input, viewOptions) : scaleByServings(input)
  const { submit, isSubmitted } = useScaleSubmission(recipe.id, scale)
  const { title, label, hint } = TEXTS_BY_BASIS[line ? basis : 'servings']

  return (
    <ScaleForm title={title} parsedRecipe={parsedRecipe} servings={scale.servings} onSubmit={submit}>
      <Card isOutlined>
        <Text variant='caption' color='textMuted'>
          Now
        </Text>
        {line ? (
          <LineText line={buildIngredientLine(line, createDisplayOptions(parsedRecipe, viewOptions))} />
        ) : (
          <Text isBold>{formatServings(viewOptions.servings)}</Text>
        )}
      </Card>
      <TextField
        autoFocus
        label={label}
        hint={hint}
        error={isSubmitted ? scale.error : undefined}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submit}
        inputMode={line ? 'text' : 'decimal'}
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='done'
        maxLength={MAX_INPUT_LENGTH}
      />
    </ScaleForm>
  )
}
