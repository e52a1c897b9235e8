import { listAdvice } from '../../domain/recipe/advice'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import Section from '../core/Section'

/** Removes the label checks and safety notes that an edit has outdated. `onChange` receives changes to the draft. */
export default function AdviceEditor({ draft, onChange }) {
  return listAdvice(draft).map(({ field, title, lines }) => (
    <Section key={field} title={title}>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line}
          action={
            <IconButton
              icon='close'
              label={`Remove note: ${line}`}
              onPress={() => onChange({ [field]: lines.filter(other => other !== line) })}
            />
          }
        />
      ))}
    </Section>
  ))
}
