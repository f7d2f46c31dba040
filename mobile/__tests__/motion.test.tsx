import { ENTRANCES } from '@/config/motion'
import { AT_REST, framesOf, howTheMapMoves } from './support/motions'

jest.useFakeTimers()

test.each(Object.keys(ENTRANCES))('the %s entrance moves, and comes to rest', (motion) => {
  const frames = framesOf(motion)

  expect(new Set(frames.map((frame) => JSON.stringify(frame))).size).toBe(3)
  expect(frames.at(-1)).toEqual(AT_REST)
})

test('the map glides', () => {
  expect(howTheMapMoves()).toEqual(['animateCamera'])
})
