import fc from 'fast-check'
import { CAR_PARTS, partAt, spotOf } from '../src'

test.each(CAR_PARTS)('a mark chosen from the list as %s is named the same', (part) => {
  expect(partAt(spotOf(part))).toBe(part)
})

test('the two sides of the car are named alike', () => {
  const share = fc.integer({ min: 0, max: 999 }).map((step) => (step + 0.5) / 1000)
  fc.assert(
    fc.property(
      share.filter((x) => x < 0.5),
      share,
      (x, y) => {
        expect(partAt({ x: 1 - x, y })).toBe(partAt({ x, y }).replace('left', 'right'))
      },
    ),
    { seed: 1 },
  )
})
