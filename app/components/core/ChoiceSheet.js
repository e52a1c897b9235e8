import Icon from './Icon'
import ListRow from './ListRow'
import Sheet from './Sheet'

/**
 * Closes with the `value` of the chosen option. With `selectedValue` it is a picker, without it a menu.
 * @param {{ options: { value: *, title: string, description?: string, icon?: string, color?: string }[] }} props
 */
export default function ChoiceSheet({ title, options, selectedValue, onClose }) {
  const isPicker = selectedValue !== undefined
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, ...rowProps }, index) => (
        <ListRow
          key={index}
          role={isPicker ? 'radio' : 'button'}
          aria-checked={isPicker ? value === selectedValue : undefined}
          trailing={value === selectedValue && <Icon name='check' color='accent' />}
          onPress={() => onClose(value)}
          {...rowProps}
        />
      ))}
    </Sheet>
  )
}
