import Button from '../../app/components/core/Button'
import ButtonRow from '../../app/components/core/ButtonRow'
import Section from '../../app/components/core/Section'
import Sheet from '../../app/components/core/Sheet'
import { showToast } from '../../app/components/core/toasts'
import { useStores } from '../../app/context/StoresContext'
import { useAction } from '../../app/hooks/core/useAction'
import { fakeServerClient } from '../fakeServerClient'
import { SAMPLE_RECIPES } from '../sampleRecipes'
import ModelModePicker from './ModelModePicker'

const TEST_LOGINS = { free: 'Free', premium: 'Premium', lapsed: 'Lapsed' }

export default function DevMenuSheet({ onClose }) {
  const { accountStore, draftStore } = useStores()

  const signIn = useAction(async loginName => {
    const { data: session } = await fakeServerClient.post(`/test-logins/${loginName}/session`)
    await accountStore.startSession(session)
    onClose()
    showToast(`Signed in as ${session.account.email}`)
  })

  const loadSamples = useAction(async () => {
    const draftIds = SAMPLE_RECIPES.map(recipeText => draftStore.startDraft({ origin: 'editor', recipeText }))
    await Promise.all(draftIds.map(draftId => draftStore.saveDraft(draftId)))
    onClose()
    showToast(`Added ${SAMPLE_RECIPES.length} sample recipes`)
  })

  return (
    <Sheet title='Dev menu' onClose={onClose}>
      <Button
        variant='secondary'
        label='Load sample recipes'
        isBusy={loadSamples.isRunning}
        onPress={loadSamples.run}
      />
      <Section title='Sign in as'>
        <ButtonRow>
          {Object.entries(TEST_LOGINS).map(([loginName, label]) => (
            <Button key={loginName} variant='secondary' label={label} onPress={() => signIn.run(loginName)} />
          ))}
        </ButtonRow>
      </Section>
      <Section title='Fake model'>
        <ModelModePicker />
      </Section>
    </Sheet>
  )
}
