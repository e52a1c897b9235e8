import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import TaskProgress from './TaskProgress'

/** A screen with only a TaskProgress, which gets `progressProps`. */
export default function TaskScreen({ screenTitle, ...progressProps }) {
  return (
    <Screen title={screenTitle}>
      <ScrollBody>
        <TaskProgress {...progressProps} />
      </ScrollBody>
    </Screen>
  )
}
