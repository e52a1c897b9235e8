import { useNavigation } from '@react-navigation/native'

import Touchable from '../core/Touchable'

/** Wraps an ingredient line, so that pressing it scales the recipe by that ingredient. */
export default function ScaleByLineButton({ recipeId, location, ...touchableProps }) {
  const navigation = useNavigation()
  return (
    <Touchable
      accessibilityHint='Scales the recipe to the amount you have'
      onPress={() => navigation.navigate('ScaleByAmount', { recipeId, basis: 'ingredient', location })}
      {...touchableProps}
    />
  )
}
