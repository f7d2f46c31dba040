import AsyncStorage from '@react-native-async-storage/async-storage'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { photoFiles } from '@/device/photoFiles'
import { readSecret, writeSecret } from '@/device/secrets'
import { beginSession, credentials, endSession } from '@/services/session'
import { restoreSessionAndWork, workQueue } from '@/services/workQueue'

const SESSION = { token: 'token-a', userId: 'renter-a' }
const onIos = Platform.OS === 'ios'

const restart = () => {
  credentials.set(null)
  return restoreSessionAndWork()
}

afterEach(() => workQueue.remove(() => true).then(endSession))

test('a restart stays signed in, even before anything was cached', async () => {
  await beginSession(SESSION, () => {})
  await AsyncStorage.removeItem('saved-queries')
  await restart()

  expect(credentials.get()).toEqual(SESSION)
})

test('an update from release 0.1.0 stays signed in, and its photos move out of iCloud’s reach', async () => {
  const exempt = new Directory(Paths.cache, '../Application Support/gy.example.rental/RCTAsyncLocalStorage_V1')
  const released = new Directory(Paths.document, 'photos')
  exempt.create({ intermediates: true })
  released.create()
  new File(released, 'old.jpg').write('ID card')
  await writeSecret('session', JSON.stringify(SESSION))
  await AsyncStorage.setItem(
    'saved-queries',
    JSON.stringify({ buster: '1:renter-a', timestamp: 1, clientState: { queries: [], mutations: [] } }),
  )
  await restart()
  const picture = new File(Paths.cache, 'camera.jpg')
  picture.write('selfie')
  await photoFiles.save(picture.uri, 'new')

  const kept = await photoFiles.list()
  expect(credentials.get()).toEqual(SESSION)
  expect([new File(kept.old).textSync(), new File(kept.new).textSync()]).toEqual(['ID card', 'selfie'])
  expect(Object.values(kept)).toEqual(Array(2).fill(expect.stringContaining((onIos ? exempt : released).uri)))
  expect(released.list()).toHaveLength(onIos ? 0 : 2)
})

// Android deletes an app's secrets with the app.
if (onIos) {
  test('a reinstall starts signed out, and queues the revoking of the token in the keychain', async () => {
    await beginSession(SESSION, () => {})
    await AsyncStorage.clear()
    await restart()

    const [work] = workQueue.snapshot()
    expect([credentials.get(), await readSecret('session')]).toEqual([null, null])
    expect([work.kind, await readSecret(work.secretKey)]).toEqual(['signOut', SESSION.token])
  })
}
