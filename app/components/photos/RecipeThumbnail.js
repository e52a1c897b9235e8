import { StyleSheet } from 'react-native'

import { radii, sizes } from '../../style/tokens'
import RegisterTile from '../style/RegisterTile'
import PhotoImage from './PhotoImage'

export default function RecipeThumbnail({ recipe }) {
  return (
    <PhotoImage
      photoId={recipe.photoId}
      fallback={<RegisterTile register={recipe.register} kind={recipe.kind} />}
      enforceEarlyResizing
      style={styles.image}
    />
  )
}

const styles = StyleSheet.create({
  image: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
})
