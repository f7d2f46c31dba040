import { dropConnection, network, respond } from './support/nativeNetwork'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { api } from '@rental/contract'
import { MutationObserver, onlineManager } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'
import { meQuery, startSession, storeMe } from '@/queries/me'
import { fetchAllPages, pagedQuery } from '@/queries/paging'
import { prefetchThumbnails } from '@/queries/photos'
import { call, carThumbnailUrl } from '@/services/api'
import { openCache, queryClient } from '@/services/queryClient'
import { clockOffset, syncServerTime, restoreServerTime, serverNow } from '@/services/serverTime'
import { credentials, endSession, restoreSession, wipeAtSignOut } from '@/services/session'

const signIn = (id) => startSession({ token: `token-${id}`, user: { id, email: `${id}@example.test` } })
const saved = async () => (await AsyncStorage.getItem('saved-queries')) ?? ''
const eventually = (check) => waitFor(check, { timeout: 10_000 })

const answerWith = (status, body) => {
  network.answer = (request) => respond(request, status, body)
}

beforeEach(async () => {
  await endSession()
  await signIn('one')
  network.requests.length = 0
  onlineManager.setOnline(true)
})

afterAll(endSession)

describe('a call', () => {
  test('goes to the configured address with the token, which only the keychain holds', async () => {
    answerWith(200, { id: 'a/b' })

    expect(await call(api.booking, { params: { id: 'a/b' } })).toEqual({ id: 'a/b' })
    expect(network.requests).toMatchObject([
      { url: 'https://api.example.test/bookings/a%2Fb', headers: { authorization: 'Bearer token-one' } },
    ])
    expect(await SecureStore.getItemAsync('session')).toContain('token-one')
    await eventually(async () => expect(await saved()).toContain('one@example.test'))
    expect(await saved()).not.toContain('token-one')
  })

  test('fetches a private photo with the token, once, and holds it in memory alone until sign-out', async () => {
    const jpeg = Buffer.from([0xff, 0xd8, 0x00, 0x80, 0xd9]).toString('base64')
    const held = () => queryClient.getQueryData(['photo', 'key', 'thumb'])
    network.answer = (request) => respond(request, 200, jpeg)

    prefetchThumbnails(['key'])
    await eventually(async () => expect(held()).toBe(`data:image/jpeg;base64,${jpeg}`))
    prefetchThumbnails(['key'])
    storeMe({ id: 'one', email: 'later@example.test' })
    await eventually(async () => expect(await saved()).toContain('later@example.test'))

    expect(network.requests).toMatchObject([
      { url: carThumbnailUrl('key'), headers: { authorization: 'Bearer token-one' } },
    ])
    expect(await saved()).not.toContain(jpeg)
    await endSession()
    expect(held()).toBeUndefined()
  })

  test.each([
    ['a read', api.me, {}, 3],
    ['a write with a key', api.book, { body: {}, idempotencyKey: 'key' }, 3],
    ['a write with no key', api.sendCommand, { body: {} }, 1],
  ])('with no answer: %s', async (_name, endpoint, input, tries) => {
    network.answer = dropConnection

    await expect(call(endpoint, input)).rejects.toMatchObject({ status: null, code: 'unreachable' })
    expect(network.requests).toHaveLength(tries)
  })

  test('gives a refusal as the server worded it, and does not repeat it', async () => {
    answerWith(400, { code: 'invalid', message: 'Check it.', fields: { endAt: 'Too late.' } })

    await expect(call(api.me)).rejects.toMatchObject({
      status: 400,
      message: 'Check it.',
      fields: { endAt: 'Too late.' },
    })
    expect(network.requests).toHaveLength(1)
  })

  test.each([200, 401])(
    'takes a Wi-Fi login page with status %d for no answer, and keeps the session',
    async (status) => {
      answerWith(status, '<html>Log in</html>')

      await expect(call(api.me)).rejects.toMatchObject({ code: 'unreachable' })
      expect(credentials.get()).not.toBeNull()
    },
  )

  test('fails at once when offline, and is not kept for later', async () => {
    onlineManager.setOnline(false)
    network.answer = dropConnection

    await expect(
      new MutationObserver(queryClient, { mutationFn: () => call(api.sendCommand, { body: {} }) }).mutate(),
    ).rejects.toThrow()
  })
})

describe('a 401', () => {
  const refusal = { code: 'unauthorized', message: 'No.' }

  test('to a call with the token signs out and wipes everything, even past a wipe that fails', async () => {
    const wipes = [jest.fn().mockImplementationOnce(() => Promise.reject(new Error('Disk'))), jest.fn()]
    wipes.forEach(wipeAtSignOut)
    await eventually(async () => expect(await saved()).toContain('one@example.test'))
    answerWith(401, refusal)

    await expect(call(api.me)).rejects.toThrow()

    expect(credentials.get()).toBeNull()
    expect(wipes[1]).toHaveBeenCalled()
    expect(await SecureStore.getItemAsync('session')).toBeNull()
    await eventually(async () => expect(await saved()).not.toContain('one@example.test'))
  })

  test('to a wrong password changes nothing', async () => {
    answerWith(401, refusal)

    await expect(call(api.signIn, { body: {} })).rejects.toThrow('No.')
    expect(credentials.get()?.userId).toBe('one')
  })

  test.each([
    [401, refusal],
    [200, { id: 'one' }],
  ])('or any late answer (%d) for the last account leaves the next one alone', async (status, body) => {
    network.answer = () => {}
    const late = call(api.me)
    await eventually(() => expect(network.requests).toHaveLength(1))
    await endSession()
    await signIn('two')

    respond(network.requests[0], status, body)

    await expect(late).rejects.toThrow()
    expect(credentials.get()?.userId).toBe('two')
  })
})

describe('the saved cache', () => {
  const restartWith = async (copy, restore) => {
    const secret = await SecureStore.getItemAsync('session')
    await endSession()
    await Promise.all([SecureStore.setItemAsync('session', secret), AsyncStorage.setItem('saved-queries', copy)])
    await restore()
  }

  test('holds listed queries alone, and keeps them through a failed refetch and a restart', async () => {
    answerWith(500, { code: 'failed', message: 'Down.' })
    await queryClient.fetchQuery({ queryKey: ['unlisted'], queryFn: async () => 'private' })
    await expect(queryClient.fetchQuery(meQuery)).rejects.toThrow('Down.')
    await eventually(async () => expect(await saved()).toContain('"errorUpdateCount":1'))
    expect(await saved()).not.toContain('private')

    await restartWith(await saved(), restoreSession)

    expect(queryClient.getQueryState(['me'])).toMatchObject({ status: 'success', data: { id: 'one' } })
  })

  test('stays within what Android can read back, and gives up the oldest answers but never the account', async () => {
    queryClient.setQueryDefaults(['old'], { meta: { persist: true } })
    for (let number = 1; number <= 30; number += 1) {
      queryClient.setQueryData(['old', number], `<${number}>${'語'.repeat(50_000)}`, { updatedAt: Date.now() + number })
    }
    await eventually(async () => expect((await saved()).includes('<30>')).toBe(true))

    const text = await saved()
    expect(Buffer.byteLength(text)).toBeLessThan(2_000_000)
    expect([text.includes('one@example.test'), text.includes('<1>')]).toEqual([true, false])
  })

  test('is not opened for another account, and a damaged one does not stop the app', async () => {
    await eventually(async () => expect(await saved()).toContain('one@example.test'))
    await restartWith(await saved(), () => openCache('two'))
    expect(queryClient.getQueryData(['me'])).toBeUndefined()

    await signIn('one')
    const quiet = [jest.spyOn(console, 'error').mockImplementation(), jest.spyOn(console, 'warn').mockImplementation()]
    await restartWith('{"cut', restoreSession)
    quiet.forEach((spy) => spy.mockRestore())
    expect(credentials.get()?.userId).toBe('one')
  })
})

describe('a long list', () => {
  const threePages = async ({ cursor = '1' }) => ({
    items: [`row-${cursor}`],
    next: cursor === '3' ? null : String(Number(cursor) + 1),
  })

  test('is saved on the phone only as far as its first page', async () => {
    await queryClient.fetchInfiniteQuery({ ...pagedQuery(['history'], threePages), pages: 3, meta: { persist: true } })

    await eventually(async () => expect(await saved()).toContain('row-1'))
    expect(await saved()).not.toContain('row-2')
    expect(queryClient.getQueryData(['history']).pages).toHaveLength(3)
  })

  test('that is fetched in full can show each part before the next has come', async () => {
    const parts = []

    expect(await fetchAllPages(threePages, (part) => parts.push(part))).toEqual(['row-1', 'row-2', 'row-3'])
    expect(parts).toEqual([['row-1'], ['row-1', 'row-2']])
  })
})

test("time is the server's, also after a restart offline and an answer with no time", async () => {
  syncServerTime('2031-03-04T12:00:00.000Z')
  syncServerTime(undefined)
  clockOffset.set(0)

  await restoreServerTime()

  expect(serverNow().toISOString()).toMatch(/^2031-03-04T12:0/)
})
