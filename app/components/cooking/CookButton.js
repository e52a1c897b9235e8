import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import Button from '../core/Button'

function CookButton({ recipe }) {
  const { cookingStore } = useStores()
  const navigation = useNavigation()
  const label = cookingStore.isResumable(recipe.id) ? 'Resume' : 'Cook'
  return <Button icon='play' label={label} onPress={() => navigation.navigate('Cook', { recipeId: recipe.id })} />
}

export default observer(CookButton)
