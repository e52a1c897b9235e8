import { useNavigation } from '@react-navigation/native'

import Button from '../core/Button'

export default function OpenLibraryButton() {
  const navigation = useNavigation()
  return <Button label='Go to the library' onPress={() => navigation.popTo('Tabs', { screen: 'Library' })} />
}
