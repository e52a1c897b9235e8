import { Image } from 'expo-image'
import { observer } from 'mobx-react-lite'
import { useEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import { useServices } from '../../context/ServicesContext'
import { parseRecipe } from '../../domain/recipe/parseRecipe'
import { formatYield } from '../../domain/recipe/recipeYield'
import { useRecipeView } from '../../hooks/recipe/useRecipeView'
import { encodeBase64 } from '../../lib/files/bytes'
import { radii } from '../../style/tokens'
import Text from '../core/Text'
import AboutRecipe from '../recipe/AboutRecipe'
import RecipeAdvice from '../recipe/RecipeAdvice'
import RecipeBody from '../recipe/RecipeBody'
import RecipeFacts from '../recipe/RecipeFacts'
import LabelReminder from '../rules/LabelReminder'
import RuleWarnings from '../rules/RuleWarnings'

/** Returns a data URI, since the photo is not on the phone until the recipe is added. */
function useCoverPhotoUri(item) {
  const { errorReporter } = useServices()
  const [uri, setUri] = useState(null)
  useEffect(() => {
    item
      .readCoverPhoto()
      .then(bytes => bytes && setUri(`data:image/jpeg;base64,${encodeBase64(bytes)}`), errorReporter.reportError)
  }, [errorReporter, item])
  return uri
}

/** Everything below the title of an `item` from createSharedItem. */
function SharedRecipePreview({ item }) {
  const { title, servings } = item.recipeText
  const parsedRecipe = useMemo(() => parseRecipe(item.recipeText), [item])
  const { displayRecipe, violations } = useRecipeView(parsedRecipe, servings)
  const photoUri = useCoverPhotoUri(item)

  return (
    <>
      <RuleWarnings violations={violations} />
      {photoUri && (
        <Image
          accessible
          accessibilityLabel={`Photo of ${title}`}
          source={photoUri}
          cachePolicy='none'
          style={styles.photo}
        />
      )}
      <Text color='textMuted'>{formatYield(parsedRecipe, servings)}</Text>
      <RecipeFacts parsedRecipe={parsedRecipe} />
      <RecipeBody
        parsedRecipe={parsedRecipe}
        displayRecipe={displayRecipe}
        violations={violations}
        advice={<RecipeAdvice safetyNotes={item.safetyNotes} />}
      />
      <LabelReminder />
      <AboutRecipe recipeText={item.recipeText} />
    </>
  )
}

export default observer(SharedRecipePreview)

const styles = StyleSheet.create({
  photo: { width: '100%', height: 200, borderRadius: radii.surface },
})
