import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import Button from '../../components/core/Button'
import ButtonRow from '../../components/core/ButtonRow'
import ErrorCard from '../../components/core/ErrorCard'
import Notice from '../../components/core/Notice'
import RequestStatus from '../../components/core/RequestStatus'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import DayRow from '../../components/planner/DayRow'
import ShopWeekButton from '../../components/planner/ShopWeekButton'
import WeekSwitcher from '../../components/planner/WeekSwitcher'
import ShoppingListButton from '../../components/shopping/ShoppingListButton'
import StyleBar from '../../components/style/StyleBar'
import { useStores } from '../../context/StoresContext'
import { usePlannerRequest } from '../../hooks/api/usePlannerRequest'
import { useEntryActions } from '../../hooks/useEntryActions'

function PlannerScreen() {
  const { accountStore, clockStore, plannerStore } = useStores()
  const { request, fillWeek, swapEntry, draftRecipe } = usePlannerRequest()
  const actions = { ...useEntryActions(), swapEntry, draftRecipe }
  const [expandedDate, setExpandedDate] = useState(null)

  useEffect(() => plannerStore.watchWeek(), [plannerStore])

  const styleBar = <StyleBar value={plannerStore.style} onChange={style => plannerStore.setStyle(style)} />
  const footer = (
    <>
      <RequestStatus request={request} message={request.variables?.message} />
      {request.error && <Button variant='secondary' label='Not now' onPress={request.clearError} />}
      {!request.isPending && !request.error && (
        <ButtonRow>
          <ShopWeekButton />
          <Button
            icon='creation-outline'
            label='Fill week'
            isDisabled={plannerStore.fillableDates.length === 0}
            onPress={fillWeek}
          />
        </ButtonRow>
      )}
    </>
  )

  return (
    <Screen title='Planner' actions={<ShoppingListButton />} pinnedContent={styleBar} footer={footer}>
      <WeekSwitcher />
      <ScrollBody key={plannerStore.week.weekStart}>
        {plannerStore.error && <ErrorCard error={plannerStore.error} onRetry={() => plannerStore.load()} />}
        {!accountStore.isPremium && (
          <Notice icon='star-outline'>Planning is part of Premium. The shopping list is free.</Notice>
        )}
        {plannerStore.days.map(day => (
          <DayRow
            key={day.date}
            day={day}
            today={clockStore.today}
            actions={actions}
            isAssistantBusy={request.isPending}
            isExpanded={day.date === expandedDate}
            onExpandedChange={isExpanded => setExpandedDate(isExpanded ? day.date : null)}
          />
        ))}
      </ScrollBody>
    </Screen>
  )
}

export default observer(PlannerScreen)
