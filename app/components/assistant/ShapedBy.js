export default function ShapedBy() {
  return null
}
