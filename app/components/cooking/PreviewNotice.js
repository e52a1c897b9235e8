import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import Card from '../core/Card'
import Text from '../core/Text'

export default function PreviewNotice({ savedStepIndex, onReturn, onContinue }) {
  return (
    <Card>
      <Text>{"You're only looking. Your place is saved."}</Text>
      <ButtonRow>
        <Button variant='raised' label={`Back to step ${savedStepIndex + 1}`} onPress={onReturn} />
        <Button variant='raised' label='Cook from here' onPress={onContinue} />
      </ButtonRow>
    </Card>
  )
}
