import { createStyles } from '../../style/createStyles'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import ServingsStepper from '../recipe/ServingsStepper'

export default function DinnerControls({ entry, actions, isAssistantBusy, onClose }) {
  const styles = useStyles()
  const { date, startDate, recipe, servings } = entry

  function closeAndRun(action, argument) {
    onClose()
    action(argument)
  }

  return (
    <>
      {recipe && (
        <ServingsStepper
          value={servings}
          baseServings={recipe.baseServings}
          onChange={nextServings => actions.setServings(entry, nextServings)}
          style={styles.stepper}
        />
      )}
      <ButtonRow>
        <Button
          variant='raised'
          icon='creation-outline'
          label='Swap'
          accessibilityHint='Asks the assistant for another dinner'
          isDisabled={isAssistantBusy}
          onPress={() => actions.swapEntry(entry)}
        />
        <Button
          variant='raised'
          icon='book-open-outline'
          label='Choose'
          accessibilityHint='Lists your saved recipes'
          onPress={() => closeAndRun(actions.chooseRecipe, date)}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          variant='raised'
          icon='calendar-arrow-right'
          label='Move'
          onPress={() => closeAndRun(actions.moveEntry, entry)}
        />
        <Button variant='raised' icon='close' label='Clear' onPress={() => closeAndRun(actions.clearEntry, entry)} />
      </ButtonRow>
      {startDate < date && (
        <Button
          variant='raised'
          icon='calendar-clock-outline'
          label='Build schedule'
          onPress={() => actions.openSchedule(entry)}
        />
      )}
    </>
  )
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { backgroundColor: colors.raised },
}))
