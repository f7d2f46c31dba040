import { randomBytes } from 'node:crypto'
import { mkdtempSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { encryptedPhotoStore, folderPhotoStore } from '../src/gateways/photoStore'
import { s3PhotoStore } from '../src/gateways/s3PhotoStore'
import { newId } from '../src/utils/ids'
import { startFakeS3 } from './support/fakeS3'

const folder = mkdtempSync(join(tmpdir(), 'photos-'))
const fake = await startFakeS3()

// TEST_S3 holds the store's options as JSON, to hold a real server to the same contract.
const s3Options = process.env.TEST_S3 ? JSON.parse(process.env.TEST_S3) : fake.options
const key = randomBytes(32)
const photo = randomBytes(300_000)

let name
beforeEach(() => {
  name = `${newId()}.full`
})

afterAll(() => {
  fake.stop()
  rmSync(folder, { recursive: true })
})

describe.each([
  ['a folder', folderPhotoStore(folder)],
  ['S3', s3PhotoStore(s3Options)],
  ['an encrypted folder', encryptedPhotoStore(folderPhotoStore(folder), { key })],
  ['encrypted S3', encryptedPhotoStore(s3PhotoStore(s3Options), { key })],
])('%s', (_kind, store) => {
  test('gives back the bytes last put under a name', async () => {
    await store.put(name, Buffer.from('earlier'))
    await store.put(name, photo)
    await store.put(`${name}2`, Buffer.from('another'))
    expect(photo.equals(await store.get(name))).toBe(true)
  })

  test('has nothing under an unknown name', async () => {
    expect(await store.get(name)).toBeNull()
  })

  test('removes, also twice', async () => {
    await store.put(name, photo)
    await store.remove(name)
    await store.remove(name)
    expect(await store.get(name)).toBeNull()
  })
})

test('files in a folder are readable by the server’s user only', async () => {
  await folderPhotoStore(folder).put(name, photo)
  expect(statSync(join(folder, name)).mode & 0o077).toBe(0)
})

describe('an S3 server', () => {
  test('that is busy for a moment is asked again, and one that stays down is an error', async () => {
    const store = s3PhotoStore(fake.options)
    fake.faults.failNext = 2
    await store.put(name, photo)
    expect(photo.equals(fake.objects.get(name))).toBe(true)
    fake.faults.failNext = 3
    await expect(store.remove(name)).rejects.toThrow('503 SlowDown')
  })

  test('has no unknown photo, whether or not the key may list, but a key that may not read is an error', async () => {
    const own = await startFakeS3()
    const store = s3PhotoStore(own.options)
    const withDocumentedRights = await store.get(name)
    own.rights.add('LIST')
    expect([withDocumentedRights, await store.get(name)]).toEqual([null, null])

    await store.put(name, photo)
    own.rights.delete('GET')
    await expect(store.get(name).finally(own.stop)).rejects.toThrow('S3 refused a GET with 403 AccessDenied')
  })

  test.each([
    [{ secretAccessKey: 'wrong' }, 'SignatureDoesNotMatch'],
    [{ bucket: 'mistyped' }, 'NoSuchBucket'],
  ])('set up with %j names the cause, and does not pass for an empty store', async (mistake, cause) => {
    await expect(s3PhotoStore({ ...s3Options, ...mistake }).get(name)).rejects.toThrow(cause)
  })
})

describe('encryption', () => {
  const plain = folderPhotoStore(folder)
  const store = encryptedPhotoStore(plain, { key })

  test('leaves nothing of the photo at rest, and never writes the same bytes twice', async () => {
    await store.put(name, photo)
    const first = await plain.get(name)
    await store.put(name, photo)
    expect([first[0], first.includes(photo.subarray(0, 16)), first.equals(await plain.get(name))]).toEqual([
      1,
      false,
      false,
    ])
  })

  test.each([
    ['altered', (sealed) => plain.put(name, sealed.fill(0, 100, 120)), 'damaged'],
    ['cut short', (sealed) => plain.put(name, sealed.subarray(0, 5)), 'damaged'],
    [
      'swapped for another',
      async () => plain.put(name, await store.put('other', photo).then(() => plain.get('other'))),
      'damaged',
    ],
    [
      'written with another key',
      () => encryptedPhotoStore(plain, { key: randomBytes(32) }).put(name, photo),
      'another key',
    ],
    ['not encrypted', () => plain.put(name, Buffer.from('ffd8ff', 'hex')), 'format'],
  ])('refuses a file that was %s', async (_how, spoil, cause) => {
    await store.put(name, photo)
    await spoil(await plain.get(name))
    await expect(store.get(name)).rejects.toThrow(cause)
  })

  test('refuses a key of the wrong length at once', () => {
    expect(() => encryptedPhotoStore(plain, { key: randomBytes(16) })).toThrow('32 bytes')
  })
})
