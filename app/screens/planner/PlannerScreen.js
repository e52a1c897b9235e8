import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import ErrorCard from '../../components/core/ErrorCard'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import DayList from '../../components/planner/DayList'
import PlannerFooter from '../../components/planner/PlannerFooter'
import WeekSwitcher from '../../components/planner/WeekSwitcher'
import StyleBar from '../../components/style/StyleBar'
import { useStores } from '../../context/StoresContext'
import { usePlannerRequest } from '../../hooks/api/usePlannerRequest'
import { useEntryActions } from '../../hooks/planner/useEntryActions'

function PlannerScreen() {
  const { accountStore, clockStore, plannerStore } = useStores()
  const { request, fillWeek, swapEntry, draftRecipe } = usePlannerRequest()
  const actions = { ...useEntryActions(), swapEntry, draftRecipe }

  useEffect(() => plannerStore.watchWeek(), [plannerStore])

  const styleBar = <StyleBar value={plannerStore.style} onChange={style => plannerStore.setStyle(style)} />
  const footer = (
    <PlannerFooter request={request} canFillWeek={plannerStore.fillableDates.length > 0} onFillWeek={fillWeek} />
  )

  return (
    <Screen title='Planner' pinnedContent={styleBar} footer={footer}>
      <WeekSwitcher />
      <DayList
        key={plannerStore.week.weekStart}
        days={plannerStore.days}
        today={clockStore.today}
        actions={actions}
        isAssistantBusy={request.isPending}
      >
        {plannerStore.error && <ErrorCard error={plannerStore.error} onRetry={() => plannerStore.loadWeek()} />}
        {!accountStore.isPremium && <Notice icon='star-outline'>Changing the plan needs Premium.</Notice>}
      </DayList>
    </Screen>
  )
}

export default observer(PlannerScreen)
