import { render, screen } from '@testing-library/react-native'

import IngredientList from './IngredientList'

test('the warning on a flagged line is exposed to screen readers', () => {
  const lines = ['tahini', 'lemon'].map(text => ({ segments: [{ type: 'text', text }] }))

  render(<IngredientList lines={lines} flaggedIndexes={[0]} />)

  expect(screen.getAllByRole('img', { name: 'Rule warning' })).toHaveLength(1)
})
