import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { isReviewed } from '../../domain/features/cooking/cookNotes'
import { useCookLog } from '../../hooks/cooking/useCookLog'
import { spacing } from '../../style/tokens'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'

/** Offers a rating and a note for a recipe that was just cooked. */
function ReviewOffer({ recipeId }) {
  const { cookLogStore } = useStores()
  const navigation = useNavigation()
  const entry = useCookLog(recipeId)?.find(({ id }) => id === cookLogStore.offeredEntryId)
  if (!entry || isReviewed(entry)) return null

  return (
    <View style={styles.offer}>
      <ListRow
        icon='star-outline'
        title='How did it turn out?'
        description='Rate it, and leave a note for next time'
        action={<IconButton icon='close' label='Not now' onPress={() => cookLogStore.setReviewOffer(null)} />}
        onPress={() => navigation.navigate('CookReview', { entries: [entry] })}
      />
    </View>
  )
}

export default observer(ReviewOffer)

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
