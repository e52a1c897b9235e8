export default function RecipePhoto({ children }) {
  return children
}
