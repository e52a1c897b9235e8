import { StyleSheet } from 'react-native'

import { radii, sizes } from '../../style/tokens'
import DishTile from '../style/DishTile'
import PhotoImage from './PhotoImage'

/** `style` replaces the size and shape of a thumbnail. `iconSize` is for a recipe without a photo. */
export default function RecipeThumbnail({ recipe, iconSize, style = styles.image }) {
  return (
    <PhotoImage
      photoId={recipe.photoId}
      fallback={
        <DishTile register={recipe.register} kind={recipe.kind} tags={recipe.tags} iconSize={iconSize} style={style} />
      }
      enforceEarlyResizing
      style={style}
    />
  )
}

const styles = StyleSheet.create({
  image: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
})
