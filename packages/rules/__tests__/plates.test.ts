import { barePlate } from '../src'

test.each(['PAD 4172', 'pad-4172', ' Pad  41-72 ', 'PAD\u00a04172'])('"%s" is the plate PAD4172', (typed) => {
  expect(barePlate(typed)).toBe('PAD4172')
})
