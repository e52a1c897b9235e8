import RegisterTile from '../style/RegisterTile'

export default function RecipeThumbnail({ recipe }) {
  return <RegisterTile register={recipe.register} kind={recipe.kind} />
}
