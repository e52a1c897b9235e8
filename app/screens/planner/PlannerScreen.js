import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import Button from '../../components/core/Button'
import ButtonRow from '../../components/core/ButtonRow'
import ErrorCard from '../../components/core/ErrorCard'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import AssistantStatus from '../../components/planner/AssistantStatus'
import DayList from '../../components/planner/DayList'
import ShopWeekButton from '../../components/planner/ShopWeekButton'
import WeekButtons from '../../components/planner/WeekButtons'
import WeekTitle from '../../components/planner/WeekTitle'
import StyleBar from '../../components/style/StyleBar'
import { useStores } from '../../context/StoresContext'
import { usePlannerRequest } from '../../hooks/api/usePlannerRequest'
import { useMealActions } from '../../hooks/planner/useMealActions'
import { useBreakpoints } from '../../style/useBreakpoints'

function PlannerScreen() {
  const { accountStore, clockStore, plannerStore } = useStores()
  const { isShort } = useBreakpoints()
  const assistant = usePlannerRequest()
  const actions = useMealActions()
  const { weekStart } = plannerStore.week

  useEffect(() => plannerStore.watchWeek(), [plannerStore])

  const styleBar = (
    <StyleBar value={plannerStore.assistant.style} onChange={style => plannerStore.assistant.setStyle(style)} />
  )
  const weekActions = (
    <ButtonRow>
      <ShopWeekButton />
      <Button
        icon='creation-outline'
        label='Fill week'
        isDisabled={!plannerStore.canFillWeek}
        onPress={() => assistant.fillWeek(weekStart)}
      />
    </ButtonRow>
  )
  const hasFooter = !isShort || assistant.request.isPending || Boolean(assistant.request.error)
  const footer = hasFooter && <AssistantStatus request={assistant.request}>{weekActions}</AssistantStatus>

  return (
    <Screen title={<WeekTitle />} actions={<WeekButtons />} pinnedContent={styleBar} footer={footer}>
      <DayList
        key={weekStart}
        days={plannerStore.days}
        today={clockStore.today}
        actions={actions}
        assistant={assistant}
      >
        {/* In landscape, a footer would leave room for only one day. */}
        {isShort && weekActions}
        {plannerStore.error && <ErrorCard error={plannerStore.error} onRetry={() => plannerStore.loadWeek()} />}
        {!accountStore.isPremium && <Notice icon='star-outline'>Changing the plan needs Premium.</Notice>}
      </DayList>
    </Screen>
  )
}

export default observer(PlannerScreen)
