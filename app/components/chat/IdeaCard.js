import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { checkProposal } from '../../domain/chat/checkProposal'
import Button from '../core/Button'
import Card from '../core/Card'
import Text from '../core/Text'
import ViolationSummary from '../rules/ViolationSummary'

function IdeaCard({ idea, prompts }) {
  const { ruleStore } = useStores()
  const { violations, isUsable } = checkProposal([idea.title, idea.description], ruleStore.rulesInForce)
  return (
    <Card isOutlined role='group' aria-label={`Idea: ${idea.title}`}>
      <Text variant='heading'>{idea.title}</Text>
      <Text color='textMuted'>{idea.description}</Text>
      <ViolationSummary violations={violations} />
      <Button
        variant='secondary'
        label='Write the recipe'
        isDisabled={!isUsable || prompts.isDisabled}
        onPress={() => prompts.send(`Write the recipe for “${idea.title}”.`)}
      />
    </Card>
  )
}

export default observer(IdeaCard)
