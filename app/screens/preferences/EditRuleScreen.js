import { useEffect, useState } from 'react'

import Button from '../../components/core/Button'
import Chip from '../../components/core/Chip'
import ChipRow from '../../components/core/ChipRow'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import SegmentedControl from '../../components/core/SegmentedControl'
import TextField from '../../components/core/TextField'
import EndDateField from '../../components/rules/EndDateField'
import RuleConfirmationSheet from '../../components/rules/RuleConfirmationSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { COMMON_RULES } from '../../domain/features/rules/ruleSubjects'
import { createRuleForm, MAX_MEMBER_LENGTH, validateRuleForm } from '../../domain/features/rules/validateRuleForm'
import { useLeaveConfirmation } from '../../hooks/core/useLeaveConfirmation'

const KIND_OPTIONS = [
  { value: 'allergy', label: 'Allergy' },
  { value: 'diet', label: 'Diet' },
]

function createInitialForm(ruleStore, { ruleId, personId }) {
  return createRuleForm(ruleStore.getRule(ruleId) ?? { personId, member: ruleStore.getPerson(personId)?.name })
}

export default function EditRuleScreen({ navigation, route }) {
  const { ruleStore } = useStores()
  const openSheet = useSheet()
  const [initialForm] = useState(() => createInitialForm(ruleStore, route.params))
  const [form, setForm] = useState(initialForm)
  const [subjectError, setSubjectError] = useState(null)
  const [isSaved, setIsSaved] = useState(false)
  const hasChanges = JSON.stringify(form) !== JSON.stringify(initialForm)
  const selectedPerson = ruleStore.findRulePerson(form)

  useLeaveConfirmation(hasChanges && !isSaved, {
    title: 'Leave without saving?',
    message: form.id ? 'The rule stays as it was.' : "This rule hasn't been added, so nothing is checked against it.",
    confirmLabel: 'Leave',
  })

  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  function changeForm(changes) {
    setForm({ ...form, ...changes })
    setSubjectError(null)
  }

  function toggleRule(toggledRule) {
    const isSelected = rule => form.selectedRules.includes(rule) !== (rule === toggledRule)
    changeForm({ selectedRules: COMMON_RULES.filter(isSelected) })
  }

  function togglePerson(person) {
    changeForm(
      person === selectedPerson ? { personId: null, member: '' } : { personId: person.id, member: person.name },
    )
  }

  async function submitForm() {
    const { rules, error } = validateRuleForm(form, ruleStore.rules)
    setSubjectError(error)
    if (!error && (await openSheet(RuleConfirmationSheet, { rules, shouldSelectGuest: false }))) setIsSaved(true)
  }

  return (
    <Screen
      isModal
      title={form.id ? 'Change rule' : 'New rule'}
      footer={<Button label='Continue' onPress={submitForm} />}
    >
      <ScrollBody>
        <SegmentedControl
          label='Kind of rule'
          options={KIND_OPTIONS}
          value={form.kind}
          onChange={kind => changeForm({ kind })}
        />
        <ChipRow>
          {COMMON_RULES.filter(({ kind }) => kind === form.kind).map(rule => (
            <Chip
              key={rule.subject}
              label={rule.label}
              isSelected={form.selectedRules.includes(rule)}
              onPress={() => toggleRule(rule)}
            />
          ))}
        </ChipRow>
        <TextField
          label={form.kind === 'allergy' ? 'Allergic to' : 'Diet'}
          placeholder={form.kind === 'allergy' ? 'Or type any food, like kiwi' : 'Or type your own, like no beef'}
          autoCapitalize='none'
          value={form.subject}
          error={subjectError}
          onChangeText={subject => changeForm({ subject })}
        />
        <TextField
          label='Who is it for?'
          placeholder='Everyone'
          autoCapitalize='words'
          maxLength={MAX_MEMBER_LENGTH}
          value={form.member}
          onChangeText={member => changeForm({ member, personId: null })}
        />
        {ruleStore.people.length > 0 && (
          <ChipRow>
            {ruleStore.people.map(person => (
              <Chip
                key={person.id}
                label={person.name}
                isSelected={person === selectedPerson}
                onPress={() => togglePerson(person)}
              />
            ))}
          </ChipRow>
        )}
        <EndDateField value={form.endsOn} onChange={endsOn => changeForm({ endsOn })} />
      </ScrollBody>
    </Screen>
  )
}
