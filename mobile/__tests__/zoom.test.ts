import { pinchOf, MAX_SCALE, UNZOOMED, zoomed } from '@/utils/zoom'

const WINDOW = { width: 400, height: 600 }
const STILL = { x: 0, y: 0 }

describe('zooming a photo', () => {
  test('keeps the middle of the window on the same spot', () => {
    expect(zoomed({ scale: 2, x: 100, y: -50 }, 2, STILL, WINDOW)).toEqual({ scale: 4, x: 200, y: -100 })
  })

  test('stops at the edges and at both ends of the scale', () => {
    expect(zoomed(UNZOOMED, 2, { x: 999, y: -999 }, WINDOW)).toEqual({ scale: 2, x: 200, y: -300 })
    expect(zoomed({ scale: 2, x: 200, y: 300 }, 0.1, STILL, WINDOW)).toEqual(UNZOOMED)
    expect(zoomed(UNZOOMED, 100, STILL, WINDOW).scale).toBe(MAX_SCALE)
  })

  test('reads two fingers as a pinch, one as a drag, and none as nothing', () => {
    expect([[STILL, { x: 30, y: 40 }], [{ x: 5, y: 6 }], []].map(pinchOf)).toEqual([
      { x: 15, y: 20, spread: 50 },
      { x: 5, y: 6, spread: 0 },
      undefined,
    ])
  })
})
