import ReviewForm from '../../components/cooking/ReviewForm'
import Button from '../../components/core/Button'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'

/** The `entries` param has the `id` and `recipeId` of each entry of the cook log to review. */
export default function CookReviewScreen({ navigation, route }) {
  return (
    <Screen isModal title='How did it turn out?' footer={<Button label='Done' onPress={navigation.goBack} />}>
      <ScrollBody>
        {route.params.entries.map(({ id, recipeId }) => (
          <ReviewForm key={id} entryId={id} recipeId={recipeId} />
        ))}
        <Notice>
          Saved as you go, with the variant that you cooked. The assistant sees it when you chat about that variant.
        </Notice>
      </ScrollBody>
    </Screen>
  )
}
