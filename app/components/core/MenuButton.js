import { useSheet } from '../../context/SheetContext'
import ChoiceSheet from './ChoiceSheet'
import IconButton from './IconButton'

/** Opens a ChoiceSheet, and calls the `value` of the chosen option. A falsy entry of `options` is left out. */
export default function MenuButton({ label, title, options }) {
  const openSheet = useSheet()

  async function openMenu() {
    const runChoice = await openSheet(ChoiceSheet, { title, options: options.filter(Boolean) })
    runChoice?.()
  }

  return <IconButton icon='dots-vertical' label={label} onPress={openMenu} />
}
