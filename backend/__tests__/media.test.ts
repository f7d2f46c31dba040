import { jest } from '@jest/globals'
import { crc32 } from 'node:zlib'
import sharp from 'sharp'
import { strayPhotos, uploads } from '../src/models/uploads'
import { attachPhotos } from '../src/services/photos/attachments'
import { storeCarPhoto } from '../src/services/photos/files'
import { addApplicant, tryToUpload, upload } from './support/accounts'
import { addUser } from './support/fixtures'
import { anyPhoto, drawCard } from './support/pictures'
import { minutesOn, NOW, useWorld } from './support/world'

const world = useWorld({ maxUnusedPhotos: undefined })

const WEEK_MINUTES = 7 * 24 * 60
const photo = await anyPhoto()

let renter
beforeEach(async () => {
  renter = await addUser(world)
})

const fetchPhoto = (imageKey, who = renter) => world.get(`/media/${imageKey}`, who)
const statusesOf = (imageKey, people) =>
  Promise.all(people.map(async (who) => (await fetchPhoto(imageKey, who)).status))
const colourAt = async (bytes, left, top) => [
  ...(await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
]

const pngClaiming = async (width, height, picture = sharp(photo).png()) => {
  const png = await picture.toBuffer()
  png.writeUInt32BE(width, 16)
  png.writeUInt32BE(height, 20)
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
  return png
}

const progressiveClaiming = async (width, height, chromaSubsampling) => {
  const jpeg = await sharp(photo).jpeg({ progressive: true, chromaSubsampling }).toBuffer()
  const frame = jpeg.indexOf(Buffer.from('ffc20011', 'hex'))
  jpeg.writeUInt16BE(height, frame + 5)
  jpeg.writeUInt16BE(width, frame + 7)
  return jpeg
}

describe('an upload', () => {
  test('taken sideways with GPS data is stored upright, with no metadata', async () => {
    const leftHalfBlack = sharp(
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="200"><rect width="200" height="200"/></svg>',
      ),
    )
    const sideways = await leftHalfBlack
      .flatten({ background: 'white' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Make: 'TestPhone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 48/1 0/1' } })
      .jpeg()
      .toBuffer()
    expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() })

    const { body, headers } = await fetchPhoto(await upload(world, renter, sideways))
    const { width, height, exif, icc, xmp, orientation } = await sharp(body).metadata()
    expect([width, height, exif, icc, xmp, orientation]).toEqual([200, 400, undefined, undefined, undefined, undefined])
    expect([await colourAt(body, 100, 50), await colourAt(body, 100, 350)]).toEqual([
      [0, 0, 0],
      [255, 255, 255],
    ])
    expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' })
  })

  test.each([
    ['a progressive JPEG', (picture) => picture.jpeg({ progressive: true }).toBuffer()],
    ['a CMYK JPEG', (picture) => picture.toColourspace('cmyk').jpeg().toBuffer()],
    ['a grey JPEG', (picture) => picture.toColourspace('b-w').jpeg().toBuffer()],
    [
      'a motion photo, with a video after the JPEG',
      async (picture) => Buffer.concat([await picture.jpeg().toBuffer(), Buffer.from('ftypmp42 and more')]),
    ],
    ['an interlaced 16-bit PNG', (picture) => picture.toColourspace('rgb16').png({ progressive: true }).toBuffer()],
    ['a PNG with a palette and transparency', (picture) => picture.ensureAlpha(0.9).png({ palette: true }).toBuffer()],
  ])('that is %s is read like any other', async (_kind, save) => {
    const { body } = await tryToUpload(world, renter, await save(sharp(photo)))
    const stored = (await fetchPhoto(body.imageKey)).body
    expect(body.advice).toBeNull()
    expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 320, height: 240 })
    expect(stored.includes('ftyp')).toBe(false)
  })

  test('that is large is scaled down, and has a thumbnail', async () => {
    const imageKey = await upload(world, renter, await drawCard({ width: 4000 }).jpeg().toBuffer())
    const widthOf = async (query) => (await sharp((await fetchPhoto(imageKey + query)).body).metadata()).width
    expect([await widthOf(''), await widthOf('?size=thumb')]).toEqual([2048, 640])
  })

  test.each([
    ['a 64-megapixel JPEG with full colour', 9216, 6912, { chromaSubsampling: '4:4:4' }],
    ['a progressive JPEG of 64 megapixels', 9216, 6912, { progressive: true }],
    ['a panorama', 25_000, 2500, {}],
  ])('that is %s is within the limits', async (_kind, width, height, options) => {
    const large = await sharp({ create: { width, height, channels: 3, background: 'grey' } })
      .jpeg({ optimiseCoding: false, ...options })
      .toBuffer()
    expect((await tryToUpload(world, renter, large)).status).toBe(201)
  })

  test('that is nearly black, or a single pixel, gets advice and is kept', async () => {
    const { body } = await tryToUpload(world, renter, await sharp(photo).linear(0.05).toBuffer())
    expect([body.advice, (await fetchPhoto(body.imageKey)).status]).toEqual(['too_dark', 200])
    expect((await tryToUpload(world, renter, await sharp(photo).resize(1, 1).toBuffer())).body.advice).toBe('blurred')
  })

  test.each([
    ['text named .jpg', 400, () => Buffer.from('not a photo')],
    ['empty', 400, () => Buffer.alloc(0)],
    ['an SVG', 400, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a WebP', 400, () => sharp(photo).webp().toBuffer()],
    ['a JPEG cut short', 400, () => photo.subarray(0, photo.length / 2)],
    ['one byte over 15 MB', 413, () => Buffer.concat([photo], 15 * 2 ** 20 + 1)],
    ['a tiny PNG that claims a gigapixel', 413, () => pngClaiming(32_000, 32_000)],
    ['one row over 64 megapixels', 413, () => pngClaiming(8000, 8001)],
    ['four million pixels wide', 413, () => pngClaiming(4_000_000, 16)],
    [
      'an interlaced 16-bit PNG of 64 megapixels',
      413,
      () => pngClaiming(8000, 8000, sharp(photo).toColourspace('rgb16').png({ progressive: true })),
    ],
    ['a progressive 4:4:4 JPEG of 64 megapixels', 413, () => progressiveClaiming(8000, 8000, '4:4:4')],
  ])('that is %s gets %i, and nothing is stored', async (_what, status, make) => {
    expect((await tryToUpload(world, renter, await make())).status).toBe(status)
    expect([world.storedPhotos.size, await world.db.$count(uploads)]).toEqual([0, 0])
  })

  test('of 16 MB is refused', async () => {
    const form = new FormData()
    form.set('file', new Blob([Buffer.concat([photo], 16 * 2 ** 20)]), 'photo.jpg')
    expect(
      (
        await fetch(`${world.url}/media`, {
          method: 'POST',
          headers: { Authorization: `Bearer ${renter.token}` },
          body: form,
        })
      ).status,
    ).toBe(413)
  })

  test('whose multipart header has no boundary is told how to send it', async () => {
    const { body } = await world.post('/media', renter, photo, { 'Content-Type': 'multipart/form-data' })
    expect(body.fields).toEqual({ file: expect.stringContaining('multipart field') })
  })

  test('sent again with its key, even at the same moment, is stored once', async () => {
    const send = async (who, file = photo) =>
      (await tryToUpload(world, who, file, { 'Idempotency-Key': 'slot-1' })).body.imageKey
    const keys = [...(await Promise.all([send(renter), send(renter), send(renter)])), await send(renter)]
    expect([new Set(keys).size, world.storedPhotos.size, (await fetchPhoto(keys[0])).status]).toEqual([1, 2, 200])
    expect(await send(await addUser(world))).not.toBe(keys[0])
    expect(await send(renter, await sharp(photo).flip().toBuffer())).not.toBe(keys[0])
  })

  test('past 200 unused photos is refused, until some are used', async () => {
    await world.db
      .insert(uploads)
      .values(
        Array.from({ length: 199 }, (_, index) => ({ imageKey: `unused${index}`, ownerId: renter.id, createdAt: NOW })),
      )
    const answers = await Promise.all([1, 2, 3].map(() => tryToUpload(world, renter, photo)))
    expect([answers.map(({ status }) => status).sort(), world.storedPhotos.size]).toEqual([[201, 429, 429], 2])
    await world.deps.transaction((tx) =>
      attachPhotos(tx, renter.id, 'inspection', [{ field: 'photo', imageKey: 'unused0' }]),
    )
    expect((await tryToUpload(world, renter, photo)).status).toBe(201)
  })
})

describe('who sees a photo', () => {
  test.each(['document', 'inspection'])('one used as %s: its owner and working staff', async (use) => {
    const imageKey = await upload(world, renter)
    const [other, agent, suspended] = await Promise.all(
      [{}, { role: 'agent' }, { role: 'agent', status: 'suspended' }].map((changes) => addUser(world, changes)),
    )
    expect(await statusesOf(imageKey, [renter, agent, other])).toEqual([200, 404, 404])
    await world.deps.transaction((tx) => attachPhotos(tx, renter.id, use, [{ field: 'photo', imageKey: imageKey }]))
    expect(await statusesOf(imageKey, [renter, agent, other, suspended, null])).toEqual([200, 200, 404, 404, 401])
    expect(await statusesOf('unknown', [renter, null])).toEqual([404, 401])
  })

  test('a car’s: anyone, and it may be cached for good', async () => {
    const { status, headers } = await fetchPhoto(await storeCarPhoto(world.deps, photo), null)
    expect([status, headers['cache-control']]).toEqual([200, 'public, max-age=31536000, immutable'])
  })
})

describe('files', () => {
  test('of an upload that was never attached go after 7 days', async () => {
    const unused = await upload(world, renter)
    const applicant = await addApplicant(world)
    await world.setClock(minutesOn(WEEK_MINUTES - 1))
    expect((await fetchPhoto(unused)).status).toBe(200)
    await world.setClock(minutesOn(WEEK_MINUTES))
    expect([(await fetchPhoto(unused)).status, (await fetchPhoto(applicant.form.selfieKey, applicant)).status]).toEqual(
      [404, 200],
    )
    expect(world.storedPhotos.size).toBe(6)
  })

  test('that the store fails to remove are removed later', async () => {
    await upload(world, renter)
    jest.spyOn(world.deps.photos, 'remove').mockRejectedValueOnce(new Error('The store is down'))
    await world.setClock(minutesOn(WEEK_MINUTES))
    expect([world.storedPhotos.size, world.takeErrors().length]).toEqual([1, 1])
    await world.setClock(minutesOn(WEEK_MINUTES + 2))
    expect([world.storedPhotos.size, await world.db.$count(strayPhotos)]).toEqual([0, 0])
  })

  test('left by an upload that died halfway are removed, and its retry succeeds', async () => {
    jest.spyOn(world.deps.photos, 'put').mockRejectedValueOnce(new Error('The disk is full'))
    const send = () => tryToUpload(world, renter, photo, { 'Idempotency-Key': 'slot-1' })
    expect([(await send()).status, world.takeErrors().length, world.storedPhotos.size]).toEqual([503, 1, 0])
    const { imageKey } = (await send()).body
    await world.setClock(minutesOn(61))
    expect([...world.storedPhotos.keys()]).toEqual([`${imageKey}.full`, `${imageKey}.thumb`])
  })
})
