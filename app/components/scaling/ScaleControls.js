import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { describeRegionalUnits } from '../../domain/features/scaling/describeView'
import { formatYield } from '../../domain/recipe/recipeYield'
import { describeScale, getViewOptions } from '../../domain/recipe/scaling'
import { getScalingAdvice } from '../../domain/recipe/scalingAdvice'
import { getNextServings, getPreviousServings } from '../../domain/recipe/servings'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import Notice from '../core/Notice'
import Text from '../core/Text'
import ScaleSheet from './ScaleSheet'
import Stepper from './Stepper'
import ViewSwitch from './ViewSwitch'

const MIN_STEPPER_WIDTH = 190
const HALF = 0.5

/** The scale and view of a saved recipe, in one row, with what the cook should know about them below it. */
function ScaleControls({ recipe }) {
  const { recipeStore, settingsStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const handleError = useErrorHandler()
  const { fontScale } = useWindowDimensions()
  const { parsedRecipe } = recipe.variant
  const { servings, units } = getViewOptions(recipe, settingsStore.units)
  const scaleText = describeScale(parsedRecipe, servings, recipe.scaleTarget)
  const advice = getScalingAdvice(parsedRecipe, servings, recipe.scaleTarget)
  const regionText = describeRegionalUnits(parsedRecipe)
  const selectServings = nextServings => recipeStore.selectServings(recipe.id, nextServings).catch(handleError)

  async function chooseScale() {
    const { servings: nextServings, basis } = (await openSheet(ScaleSheet, { parsedRecipe, servings })) ?? {}
    if (nextServings) selectServings(nextServings)
    else if (basis)
      navigation.navigate(basis === 'pan' ? 'ScaleByPan' : 'ScaleByAmount', { recipeId: recipe.id, basis })
  }

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <Stepper
          label={formatYield(parsedRecipe, servings)}
          hint='Offers other ways to scale'
          previousValue={getPreviousServings(servings) ?? (servings > HALF ? HALF : null)}
          nextValue={getNextServings(servings)}
          onChange={selectServings}
          onPressLabel={chooseScale}
          style={[styles.stepper, { flexBasis: MIN_STEPPER_WIDTH * fontScale }]}
        />
        <ViewSwitch
          value={units}
          onChange={nextUnits => recipeStore.selectUnits(recipe.id, nextUnits).catch(handleError)}
          style={styles.viewSwitch}
        />
      </View>
      {scaleText && (
        <View style={styles.scaleRow}>
          <Text variant='caption' isBold style={styles.scaleText}>
            {scaleText}
          </Text>
          <Button variant='text' label='Reset' aria-label='Reset scale' onPress={() => selectServings(null)} />
        </View>
      )}
      {advice && <Notice icon='stove'>{advice}</Notice>}
      {regionText && <Notice>{regionText}</Notice>}
    </View>
  )
}

export default observer(ScaleControls)

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stepper: { flexGrow: 3, flexShrink: 1 },
  viewSwitch: { flexGrow: 1 },
  // The button's touch target supplies the space around this row.
  scaleRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  scaleText: { flex: 1 },
})
