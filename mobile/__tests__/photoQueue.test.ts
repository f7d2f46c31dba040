import { dropConnection, network, reportSent, respond, turnAway } from './support/nativeNetwork'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { Directory, File, Paths } from 'expo-file-system'
import { PhotoQueue, photoQueue } from '@/services/photoQueue'
import { credentials, endSession } from '@/services/session'

let queue
let storedByKey
let pictures = 0

const store = (request, advice = null) => {
  const key = request.headers['idempotency-key']
  storedByKey.set(key, storedByKey.get(key) ?? `image-${storedByKey.size + 1}`)
  return { imageKey: storedByKey.get(key), advice }
}

const accept = (request) => respond(request, 201, store(request))
const hang = () => {}

const serverUploads = (handle) => {
  network.answer = (request) =>
    request.url.endsWith('/health') ? respond(request, 200, { ready: true }) : handle(request)
}

const uploads = () => network.requests.filter(({ url }) => url.endsWith('/media'))

const keptFiles = () => {
  const folder = new Directory(Paths.document, 'photos')
  return folder.exists
    ? folder
        .list()
        .map(({ uri }) => new File(uri).textSync())
        .sort()
    : []
}

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

const take = async (slot, content = slot, into = queue) => {
  const picture = new File(Paths.cache, `picture-${++pictures}.jpg`)
  picture.write(content)
  await into.add(slot, picture.uri)
  await wait()
}

/** A killed app runs no more of its code, and leaves only what it wrote. */
const killAndRestart = async (owner = 'renter-a') => {
  queue.stopWatchingConnection()
  jest.clearAllTimers()
  queue = new PhotoQueue()
  await queue.open(owner)
  await wait()
}

beforeEach(async () => {
  jest.useFakeTimers()
  storedByKey = new Map()
  network.requests = []
  serverUploads(accept)
  onlineManager.setOnline(true)
  credentials.set({ token: 'token-a', userId: 'renter-a' })
  queue = new PhotoQueue()
  await queue.open('renter-a')
})

afterEach(() => queue.wipe())

describe('the photo queue', () => {
  test('sends a photo as multipart, and leaves the boundary to the phone', async () => {
    await take('selfie')

    const [{ method, headers, body }] = uploads()
    // Android adds its own boundary to a missing type or a bare multipart one. Any other type fails there.
    expect([undefined, 'multipart/form-data']).toContain(headers['content-type'])
    expect({ method, authorization: headers.authorization }).toEqual({
      method: 'POST',
      authorization: 'Bearer token-a',
    })
    expect(body.formData).toEqual([
      expect.objectContaining({
        uri: expect.stringContaining(Paths.document.uri),
        headers: {
          'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
          'content-type': 'image/jpeg',
        },
      }),
    ])
  })

  test('keeps files in the document folder and the list in async-storage', async () => {
    onlineManager.setOnline(false)
    await take('license', 'licence bytes')

    expect(keptFiles()).toEqual(['licence bytes'])
    expect(Paths.cache.list()).toEqual([])
    expect(JSON.parse(await AsyncStorage.getItem('photoQueue'))).toMatchObject({
      owner: 'renter-a',
      photos: { license: { state: 'waiting' } },
    })
  })

  test('shows progress on each slot, and sends one photo at a time', async () => {
    serverUploads(hang)
    await take('front')
    await take('rear')
    reportSent(uploads()[0], 0.4)
    await wait(500)

    expect(uploads()).toHaveLength(1)
    expect(queue.snapshot()).toMatchObject({
      front: { state: 'uploading', progress: 0.4 },
      rear: { state: 'waiting', progress: 0 },
    })

    reportSent(uploads()[0], 0.9)
    reportSent(uploads()[0], 1)
    accept(uploads()[0])
    await wait(1000)
    expect(queue.snapshot()).toMatchObject({ front: { state: 'uploaded', progress: 1 }, rear: { state: 'uploading' } })
  })

  test('removes each file once it is up, and remembers its key and the advice', async () => {
    serverUploads((request) => respond(request, 201, store(request, 'too_dark')))
    await take('selfie')
    await killAndRestart()

    expect(keptFiles()).toEqual([])
    expect(queue.snapshot().selfie).toMatchObject({ state: 'uploaded', imageKey: 'image-1', advice: 'too_dark' })

    await queue.dismissAdvice('selfie')
    expect(queue.snapshot().selfie).toMatchObject({ imageKey: 'image-1', advice: null })
    expect(uploads()).toHaveLength(1)
  })

  test('waits offline without using up retries', async () => {
    serverUploads(hang)
    await take('selfie')
    for (let drop = 0; drop < 10; drop++) {
      onlineManager.setOnline(false)
      await wait(3_600_000)
      expect(queue.snapshot().selfie).toMatchObject({ state: 'waiting', failures: 0 })
      onlineManager.setOnline(true)
      await wait()
    }
    expect(uploads()).toHaveLength(11)

    accept(uploads().at(-1))
    await wait()
    expect(queue.snapshot().selfie.state).toBe('uploaded')
  })

  test.each([
    ['nothing gets through', dropConnection],
    ['a captive portal answers', (request) => respond(request, 200, '<html>Log in to the Wi-Fi</html>')],
  ])('uses up no retries while the phone believes it is online but %s', async (_case, answer) => {
    network.answer = answer
    await take('selfie')
    await wait(120_000)
    expect(queue.snapshot().selfie.failures).toBe(0)

    serverUploads(accept)
    await wait(5000)
    expect(queue.snapshot().selfie).toMatchObject({ state: 'uploaded', imageKey: 'image-1' })
  })

  test.each([
    ['is dropped', dropConnection],
    ['meets a server error', (request) => respond(request, 500, { code: 'internal', message: 'Sorry.' })],
    ['stops moving', hang],
  ])('retries an upload that %s 3 times, then asks for a retake', async (_case, answer) => {
    serverUploads(answer)
    await take('selfie')
    await wait(3_600_000)

    expect(uploads()).toHaveLength(4)
    expect(queue.snapshot().selfie.state).toBe('failed')

    serverUploads(accept)
    await killAndRestart()
    expect(queue.snapshot().selfie.state).toBe('failed')
    await queue.retry('selfie')
    await wait()
    expect(queue.snapshot().selfie.state).toBe('uploaded')
  })

  test('lets a slow upload run for as long as it moves', async () => {
    serverUploads(hang)
    await take('selfie')
    for (let tenth = 1; tenth < 10; tenth++) {
      await wait(45_000)
      reportSent(uploads()[0], tenth / 10)
    }
    expect(uploads()).toMatchObject([{ aborted: false }])
  })

  test.each([429, 503])('waits as long as a %i asks, however often, and counts no failure', async (status) => {
    serverUploads((request) => (uploads().length <= 6 ? turnAway(request, status) : accept(request)))
    await take('front')
    await wait(59_000)
    expect(uploads()).toHaveLength(6)
    expect(queue.snapshot().front).toMatchObject({ state: 'waiting', failures: 0 })

    await wait(2000)
    expect(queue.snapshot().front.state).toBe('uploaded')
  })

  test.each([400, 413, 429])('asks for a retake at once on a %i, and goes on to the next photo', async (status) => {
    serverUploads((request) =>
      uploads().length === 1 ? respond(request, status, { code: 'invalid', message: 'Not a photo.' }) : accept(request),
    )
    await take('front')
    await take('rear')
    await wait(60_000)

    expect(uploads()).toHaveLength(2)
    expect(queue.snapshot()).toMatchObject({ front: { state: 'failed' }, rear: { state: 'uploaded' } })
  })

  test('never stores a photo twice, when an answer is lost or the app is killed mid-upload', async () => {
    serverUploads((request) => {
      store(request)
      return uploads().length === 1 ? dropConnection(request) : hang()
    })
    await take('selfie')
    await wait(1000)
    serverUploads(accept)
    await killAndRestart()

    expect(uploads()).toHaveLength(3)
    expect([...storedByKey.values()]).toEqual(['image-1'])
    expect(queue.snapshot().selfie).toMatchObject({ state: 'uploaded', imageKey: 'image-1' })
  })

  test('survives being killed offline, asks again for a file that is gone, and removes strays', async () => {
    onlineManager.setOnline(false)
    await take('front')
    await take('rear')
    new File(queue.snapshot().rear.uri).delete()
    new File(Paths.document, 'photos', 'stray.jpg').write('stray')
    await killAndRestart()
    expect(keptFiles()).toEqual(['front'])

    onlineManager.setOnline(true)
    await wait()
    expect(queue.snapshot()).toMatchObject({ front: { state: 'uploaded' }, rear: { state: 'failed', uri: undefined } })
  })

  test('a retake stops the upload that it replaces', async () => {
    serverUploads(hang)
    await take('selfie', 'first')
    await take('selfie', 'second')
    await wait(1)

    expect(uploads()).toMatchObject([{ aborted: true }, { aborted: false }])
    expect(keptFiles()).toEqual(['second'])
  })

  test('removes only the slots that it is told to', async () => {
    onlineManager.setOnline(false)
    await take('front')
    await take('rear')
    await queue.remove(['front'])

    expect(Object.keys(queue.snapshot())).toEqual(['rear'])
    expect(keptFiles()).toEqual(['rear'])
  })

  test('a change asked for before the list is read does not lose the list', async () => {
    await take('front')
    await new PhotoQueue().remove(['rear'])
    await killAndRestart()

    expect(queue.snapshot().front.imageKey).toBe('image-1')
  })

  test('belongs to one account: what another left behind is neither shown nor sent', async () => {
    onlineManager.setOnline(false)
    await take('selfie')
    await killAndRestart('renter-b')
    onlineManager.setOnline(true)
    await wait()

    expect({ photos: queue.snapshot(), files: keptFiles(), uploads: uploads() }).toEqual({
      photos: {},
      files: [],
      uploads: [],
    })
  })

  test('signing out stops the upload and leaves nothing on the phone', async () => {
    serverUploads(hang)
    await photoQueue.open('renter-a')
    await take('selfie', 'selfie', photoQueue)
    await take('license', 'license', photoQueue)
    await endSession()
    await take('id_card', 'taken as the session ended', photoQueue)
    await wait(60_000)

    expect(uploads()).toMatchObject([{ aborted: true }])
    expect({
      photos: photoQueue.snapshot(),
      files: keptFiles(),
      list: await AsyncStorage.getItem('photoQueue'),
    }).toEqual({ photos: {}, files: [], list: null })
  })
})
