import { observer } from 'mobx-react-lite'

import { useDishPicker } from '../../hooks/cooking/useDishPicker'
import LibraryBanner from '../library/LibraryBanner'

function DishesInProgress() {
  const { options, pickDish } = useDishPicker()
  if (options.length === 0) return null
  if (options.length > 1) {
    return <LibraryBanner icon='pot-steam-outline' title={`${options.length} dishes in progress`} onPress={pickDish} />
  }
  const [{ title, description, open }] = options
  return <LibraryBanner icon='pot-steam-outline' title={`Cooking ${title}`} description={description} onPress={open} />
}

export default observer(DishesInProgress)
