import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { photoKeys } from '../src/models/photoKeys'
import { uploads } from '../src/models/uploads'
import { saveProcess } from '../src/queries/monitoring'
import { openPhotoStore } from '../src/setup/gateways'
import { adoptPhotoKey, changePhotoKeyOn } from '../src/setup/photoKey'
import { startFakeS3 } from './support/fakeS3'
import { s3Settings, useServices } from './support/services'
import { NOW, useWorld } from './support/world'

const world = useWorld()
const services = useServices(world)

const [FIRST, SECOND, THIRD] = ['a1', 'b2', 'c3'].map((digits) => digits.repeat(32))
const OLD = { PHOTO_KEY: FIRST }
const NEW = { PHOTO_KEY: SECOND }
const BOTH = { ...NEW, OLD_PHOTO_KEY: FIRST }
const WRONG_KEY = /^PHOTO_KEY is not the key/

/** What a server does at its start. Answers its photo store. */
const start = async (settings) => {
  const env = services.env(settings)
  const photos = await openPhotoStore(env)
  await adoptPhotoKey(world.deps, env, photos)
  return photos
}

const change = async (settings = BOTH, options = {}) => {
  const said = []
  await changePhotoKeyOn(world.deps, services.env(settings), options, (line) => said.push(line))
  return said.join('\n')
}

const filesOf = (imageKeys) => imageKeys.flatMap((imageKey) => [`${imageKey}.full`, `${imageKey}.thumb`])

const store = async (photos, ...imageKeys) => {
  await Promise.all(filesOf(imageKeys).map((name) => photos.put(name, Buffer.from(name))))
  await world.db.insert(uploads).values(imageKeys.map((imageKey) => ({ imageKey, createdAt: NOW })))
}

const expectReadable = async (photos, ...imageKeys) =>
  expect((await Promise.all(filesOf(imageKeys).map(photos.get))).map(String)).toEqual(filesOf(imageKeys))

const inFolder = (name) => join(services.folder, name)

describe('a wrong key', () => {
  test('stops the start once there is a photo, and not before', async () => {
    await start(NEW)
    await store(await start(OLD), 'a')
    await expect(start(NEW)).rejects.toThrow(WRONG_KEY)
    await expectReadable(await start({ PHOTO_KEY: FIRST.toUpperCase() }), 'a')
  })

  describe('over photos of the first release, which recorded no key', () => {
    beforeEach(async () => {
      await store(await start(OLD), 'a', 'b')
      await world.db.delete(photoKeys)
    })

    test('stops the start too, while one damaged photo does not', async () => {
      writeFileSync(inFolder('a.thumb'), 'damaged')
      await expect(start(NEW)).rejects.toThrow(WRONG_KEY)
      await expect(change({ ...NEW, OLD_PHOTO_KEY: THIRD })).rejects.toThrow(WRONG_KEY)
      await expectReadable(await start(OLD), 'b')
    })

    test('is not taken for the right one just because the photos were out of reach', async () => {
      await start({ ...NEW, PHOTO_DIR: inFolder('not mounted') })
      await expectReadable(await start(OLD), 'a', 'b')
    })

    test('is still found after a change that was only begun', async () => {
      await start(BOTH)
      await expect(start(NEW)).rejects.toThrow(WRONG_KEY)
    })
  })
})

describe('a change of key', () => {
  beforeEach(async () => store(await start(OLD), 'a', 'b', 'c'))

  test('lets servers read and store photos meanwhile, and then leaves the old key useless', async () => {
    const running = await start(BOTH)
    await store(running, 'd')
    await expectReadable(running, 'a', 'd')
    expect(await change()).toContain('6 changed, 2 had the new key, 0 missing, 0 unreadable')

    await expectReadable(await start(NEW), 'a', 'b', 'c', 'd')
    await expect(start(OLD)).rejects.toThrow(WRONG_KEY)
    expect(statSync(inFolder('a.full')).mode & 0o077).toBe(0)
    expect(await change()).toContain('0 changed, 8 had the new key')
    // A restart before the old key is taken out of the settings does not make it needed again.
    await start(BOTH)
    await start(NEW)
  })

  test('that stops halfway loses nothing, needs both keys, and finishes when it is run again', async () => {
    renameSync(inFolder('c.thumb'), inFolder('aside'))
    mkdirSync(inFolder('c.thumb'))
    await expect(change()).rejects.toThrow('can be run again')
    rmSync(inFolder('c.thumb'), { recursive: true })
    renameSync(inFolder('aside'), inFolder('c.thumb'))
    writeFileSync(inFolder('c.thumb.1234567'), 'what a kill left of a new file')

    await expect(start(OLD)).rejects.toThrow(WRONG_KEY)
    await expect(start(NEW)).rejects.toThrow(WRONG_KEY)
    await expectReadable(await start(BOTH), 'a', 'b', 'c')
    expect(await change()).toContain('1 changed, 5 had the new key')
    await expectReadable(await start(NEW), 'a', 'b', 'c')
    expect(readdirSync(services.folder).sort()).toEqual(filesOf(['a', 'b', 'c']))
  })

  test('waits until no server writes with the old key', async () => {
    const { keyId } = await start(OLD)
    await saveProcess(world.deps, { id: 'old', seenAt: new Date('2999-01-01'), failing: [], photoKeyId: keyId })
    const before = readFileSync(inFolder('a.full'))
    await expect(change()).rejects.toThrow('Restart every server')
    expect(readFileSync(inFolder('a.full'))).toEqual(before)
  })

  test('is not called complete in the wrong folder, or with no old key', async () => {
    await expect(change(NEW)).rejects.toThrow('Set OLD_PHOTO_KEY')
    await expect(change({ ...BOTH, PHOTO_DIR: inFolder('mistyped') })).rejects.toThrow('not complete')
    await expect(start(NEW)).rejects.toThrow(WRONG_KEY)
  })

  test('takes several old keys', async () => {
    await store(await start({ PHOTO_KEY: THIRD, OLD_PHOTO_KEY: FIRST }), 'd')
    await change({ ...NEW, OLD_PHOTO_KEY: `${FIRST}, ${THIRD}` })
    await expectReadable(await start(NEW), 'a', 'd')
  })

  test('gives up a damaged file only when told to', async () => {
    writeFileSync(inFolder('b.full'), 'damaged')
    await expect(change()).rejects.toThrow('--abandon-unreadable')
    expect(await change(BOTH, { abandonUnreadable: true })).toContain('b.full opens with none of the keys')
    await expectReadable(await start(NEW), 'a', 'c')
  })

  test('lets the server start after the key is lost, and leaves the files in case it is found', async () => {
    expect(await change(NEW, { abandonUnreadable: true })).toContain('6 unreadable')
    await start(NEW)
    await expectReadable(await start(BOTH), 'a', 'b', 'c')
  })
})

test('the key of photos on S3 is changed with the documented rights, though a file is missing', async () => {
  const s3 = await startFakeS3()
  const onS3 = (keys) => ({ ...s3Settings(s3), ...keys })
  try {
    await store(await start(onS3(OLD)), 'a', 'b')
    s3.objects.delete('b.full')
    expect(await change(onS3(BOTH))).toContain('3 changed, 0 had the new key, 1 missing')
    await expectReadable(await start(onS3(NEW)), 'a')
  } finally {
    s3.stop()
  }
})
