import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import IconButton from '../core/IconButton'

/** A header icon. It is filled while there is something left to buy. */
function ShoppingListButton() {
  const { shoppingStore } = useStores()
  const navigation = useNavigation()
  const stateProps = shoppingStore.hasUncheckedLines
    ? { icon: 'basket', color: 'accent', accessibilityHint: 'Has items to buy' }
    : { icon: 'basket-outline' }
  return <IconButton label='Shopping list' onPress={() => navigation.navigate('ShoppingList')} {...stateProps} />
}

export default observer(ShoppingListButton)
