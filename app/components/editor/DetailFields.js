import Section from '../core/Section'
import TextField from '../core/TextField'
import FieldRow from './FieldRow'

const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false }

/** The optional fields. `getFieldProps(field)` binds a TextField to the form. */
export default function DetailFields({ getFieldProps }) {
  return (
    <Section title='Details'>
      <FieldRow>
        <TextField label='Prep time' placeholder='min' {...LITERAL_INPUT_PROPS} {...getFieldProps('prepMinutes')} />
        <TextField label='Cook time' placeholder='min' {...LITERAL_INPUT_PROPS} {...getFieldProps('cookMinutes')} />
        <TextField label='Total time' placeholder='min' {...LITERAL_INPUT_PROPS} {...getFieldProps('totalMinutes')} />
      </FieldRow>
      <TextField
        multiline
        scrollEnabled={false}
        label='Description'
        placeholder='What it is, in a line or two'
        {...getFieldProps('description')}
      />
      <TextField
        multiline
        scrollEnabled={false}
        label='Author’s notes'
        placeholder='Tips, swaps and how it keeps'
        {...getFieldProps('authorNotes')}
      />
      <TextField label='Source name' placeholder='Grandma’s card, 1962' {...getFieldProps('sourceName')} />
      <TextField
        label='Source link'
        placeholder='example.com/recipe'
        keyboardType='url'
        {...LITERAL_INPUT_PROPS}
        {...getFieldProps('sourceUrl')}
      />
    </Section>
  )
}
