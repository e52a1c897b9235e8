import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import Button from '../../components/core/Button'
import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Section from '../../components/core/Section'
import TextField from '../../components/core/TextField'
import RoleField from '../../components/people/RoleField'
import EditableRules from '../../components/rules/EditableRules'
import RuleNames from '../../components/rules/RuleNames'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { MAX_MEMBER_LENGTH, validatePersonName } from '../../domain/features/rules/validateRuleForm'
import { useAction } from '../../hooks/core/useAction'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'

const ROLE_DESCRIPTIONS = {
  member: 'Their allergies and diets always apply.',
  guest: 'Their allergies and diets apply to the meals they come to, and while you choose them under “Cooking for”.',
}

function EditPersonScreen({ navigation, route }) {
  const { ruleStore } = useStores()
  const openSheet = useSheet()
  const [personId, setPersonId] = useState(route.params.personId)
  const person = ruleStore.getPerson(personId)
  const rules = person ? ruleStore.listPersonRules(personId) : []
  const savedForm = { name: person?.name ?? '', role: person?.role ?? route.params.role ?? 'member' }
  const [form, setForm] = useState(savedForm)
  const [nameError, setNameError] = useState(null)
  const [isFinished, setIsFinished] = useState(false)

  useLeaveConfirmation(!isFinished && (form.name !== savedForm.name || form.role !== savedForm.role), {
    title: 'Leave without saving?',
    message: person ? `${person.name} stays as before.` : "This person hasn't been added.",
    confirmLabel: 'Leave',
  })

  useEffect(() => {
    if (isFinished) navigation.goBack()
  }, [isFinished, navigation])

  function confirmRuleLoss(sheetProps) {
    return openSheet(ConfirmationSheet, { ...sheetProps, isDestructive: true, children: <RuleNames rules={rules} /> })
  }

  async function confirmRole() {
    if (rules.length === 0 || person.role === 'guest' || form.role === 'member') return true
    return confirmRuleLoss({
      title: `Make ${person.name} a guest?`,
      message: 'These rules will apply only when you say that you are cooking for them.',
      confirmLabel: 'Make a guest',
    })
  }

  /** Resolves to the person's id, or null if the form is invalid or the change is declined. */
  async function savePerson() {
    const otherPeople = ruleStore.people.filter(other => other !== person)
    const { name, error } = validatePersonName(form.name, otherPeople)
    setNameError(error)
    if (error || !(await confirmRole())) return null
    const fields = { name, role: form.role }
    if (person) await ruleStore.updatePerson(personId, fields)
    const { id } = person ?? (await ruleStore.addPerson(fields))
    setPersonId(id)
    setForm(fields)
    return id
  }

  const save = useAction(async onSaved => {
    const savedId = await savePerson()
    if (savedId) onSaved(savedId)
  })

  const remove = useAction(async () => {
    const isConfirmed = await confirmRuleLoss({
      title: `Remove ${person.name}?`,
      message:
        rules.length > 0 ? 'Their rules go too, so Saltbox will stop warning you.' : 'You can add them again later.',
      confirmLabel: 'Remove',
    })
    if (!isConfirmed) return
    await ruleStore.removePerson(personId)
    setIsFinished(true)
  })

  return (
    <Screen
      isModal
      title={personId ? 'Edit person' : 'New person'}
      footer={<Button label='Save' onPress={() => save.run(() => setIsFinished(true))} />}
    >
      <ScrollBody>
        <TextField
          label='Name'
          autoCapitalize='words'
          maxLength={MAX_MEMBER_LENGTH}
          value={form.name}
          error={nameError}
          onChangeText={name => {
            setForm({ ...form, name })
            setNameError(null)
          }}
        />
        <RoleField label='Who are they?' value={form.role} onChange={role => setForm({ ...form, role })} />
        <Notice>{ROLE_DESCRIPTIONS[form.role]}</Notice>
        <Section title='Allergies and diets'>
          <EditableRules rules={rules} />
          <Button
            variant='secondary'
            icon='plus'
            label='Add an allergy or diet'
            onPress={() => save.run(savedId => navigation.navigate('EditRule', { personId: savedId }))}
          />
        </Section>
        {person && <Button variant='text' icon='trash-can-outline' label='Remove this person' onPress={remove.run} />}
      </ScrollBody>
    </Screen>
  )
}

export default observer(EditPersonScreen)
