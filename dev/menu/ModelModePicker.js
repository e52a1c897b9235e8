import { useQuery } from '@tanstack/react-query'

import Chip from '../../app/components/core/Chip'
import ChipRow from '../../app/components/core/ChipRow'
import { useAction } from '../../app/hooks/core/useAction'
import { fakeServerClient } from '../fakeServerClient'

async function fetchModelMode() {
  const response = await fakeServerClient.get('/model/mode')
  return response.data
}

export default function ModelModePicker() {
  const { data, refetch } = useQuery({ queryKey: ['modelMode'], queryFn: fetchModelMode })
  const selectMode = useAction(async mode => {
    await fakeServerClient.put('/model/mode', { mode })
    await refetch()
  })

  return (
    <ChipRow>
      {data?.modes.map(mode => (
        <Chip
          key={mode}
          label={mode.replaceAll('_', ' ')}
          isSelected={mode === data.mode}
          onPress={() => selectMode.run(mode)}
        />
      ))}
    </ChipRow>
  )
}
