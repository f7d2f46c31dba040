import sharp from 'sharp'
import { decodePhoto } from '../src/services/photos/decoding'
import { drawCard } from './support/pictures'

// sharp applies its operations in an order of its own, so each stage is rendered before the next.
const rendered = async (picture) => sharp(await picture.png({ compressionLevel: 0 }).toBuffer())

const clean = await rendered(drawCard())
const card = () => clean.clone()

const shaken = (pixels, sideways) =>
  card().convolve({
    width: sideways ? pixels : 3,
    height: sideways ? 3 : pixels,
    kernel: Array.from({ length: 3 * pixels }, (_, index) =>
      Number((sideways ? Math.floor(index / pixels) : index % 3) === 1),
    ),
  })

const grainy = async (picture) =>
  (await rendered(picture)).composite([
    {
      input: { create: { width: 1600, height: 1200, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 10 } } },
      blend: 'hard-light',
    },
  ])

const face = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
  <rect width="1200" height="1600" fill="#ccc"/><ellipse cx="600" cy="700" rx="250" ry="330" fill="#4a2f20"/></svg>`),
  )

test.each([
  ['a card on a table', null, card],
  ['a card from a small camera', null, () => drawCard({ width: 640 })],
  ['a small card on a black table', null, () => drawCard({ table: '#050505', scale: 0.4 })],
  ['a white card on a white table', null, () => drawCard({ table: '#fff', card: '#fff' })],
  ['a dark face before a plain wall', null, face],
  ['a card at a quarter of the light', null, () => card().linear(0.25)],
  ['a card at an eighth of the light', 'too_dark', () => card().linear(0.125)],
  ['a bright card whose print is still dark', null, () => card().linear(1.5, 60)],
  ['a washed-out card', 'too_bright', () => card().linear(2, 150)],
  ['a card wiped out by the flash, on a dark table', 'too_bright', () => drawCard({ table: '#000' }).linear(8)],
  ['a slightly soft card', null, () => card().blur(3)],
  ['a card out of focus', 'blurred', () => card().blur(7)],
  ['a grainy card out of focus', 'blurred', () => grainy(card().blur(7))],
  ['a face out of focus', 'blurred', () => face().blur(10)],
  ['a card with a little shake', null, () => shaken(7, false)],
  ['a card shaken sideways', 'blurred', () => shaken(25, true)],
  ['a card shaken up and down', 'blurred', () => shaken(25, false)],
  ['a finger over the lens', 'blurred', () => card().linear(0, 120)],
])('%s gets the advice %s', async (_what, advice, draw) => {
  expect((await decodePhoto(await (await draw()).jpeg().toBuffer())).advice).toBe(advice)
})
