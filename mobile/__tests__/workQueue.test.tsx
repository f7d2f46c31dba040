import { dropConnection, network, respond } from './support/nativeNetwork'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { INSPECTION_SHOTS } from '@rental/rules'
import { onlineManager } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { readSecret } from '@/device/secrets'
import { useAccountDrafts } from '@/queries/drafts'
import { queueCheckInStart, queueEndRental, signOut, takeBackEndRental } from '@/queries/work'
import { startSendingWork } from '@/queries/workSender'
import { listDrafts, readDraft, writeDraft } from '@/services/drafts'
import { photoQueue } from '@/services/photoQueue'
import { queryClient } from '@/services/queryClient'
import { credentials, endSession } from '@/services/session'
import { unsentFor } from '@/services/work'
import { WorkQueue, workQueue } from '@/services/workQueue'
import { toast } from '@/utils/toast'
import { storage } from './support/phone'

jest.mock('@/utils/toast')

const NOW = '2027-01-12T15:00:00.000Z'
const ME = { id: 'renter-a', submittedAt: null }
const HERE = { lat: 6.8, lng: -58.16, accuracyM: 10 }
const BOOKING = {
  id: 'b1',
  carId: 'c1',
  status: 'active',
  startAt: NOW,
  carBack: true,
  returnsUndone: 0,
  actualEndAt: null,
}
const CRACK = { x: 0.5, y: 0.3, note: 'Crack' }

let stopSending

const wait = (ms = 20) => act(() => jest.advanceTimersByTimeAsync(ms))

const accept = (request) => respond(request, 200, { ...BOOKING, bookingId: 'b1', imageKey: 'key', advice: null })

const answering = (path, answer) => {
  network.answer = (request) => (request.url.endsWith(path) ? answer(request) : accept(request))
}

const sent = () =>
  network.requests
    .filter(({ method, url }) => method === 'POST' && !url.endsWith('/media'))
    .map(({ url, headers, body }) => ({ to: url.split('/').at(-1), headers, ...JSON.parse(body?.string ?? '{}') }))

const setOnline = (online) => {
  act(() => onlineManager.setOnline(online))
  return wait()
}

const takePhoto = (slot) => {
  const picture = new File(Paths.cache, 'picture.jpg')
  picture.write(slot)
  return photoQueue.add(slot, picture.uri)
}

/** What an app that was killed now would find at its next start. */
const savedWork = async () => {
  const restarted = new WorkQueue()
  await restarted.restore()
  return restarted.snapshot()
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) })
  network.requests = []
  network.answer = accept
  onlineManager.setOnline(false)
  credentials.set({ token: 'token-a', userId: ME.id })
  stopSending = startSendingWork()
})

afterEach(async () => {
  stopSending()
  await act(() => workQueue.remove(() => true).then(endSession))
})

describe('confirmed work', () => {
  beforeEach(() => photoQueue.open(ME.id))

  test('keeps the time and place of the first tap, is saved for its own account, and goes with the signal', async () => {
    await queueCheckInStart(BOOKING, HERE)
    await wait(600_000)
    await queueCheckInStart(BOOKING, { ...HERE, lat: 7 })
    expect(await savedWork()).toMatchObject([{ kind: 'checkInStart', at: NOW, position: HERE }])
    credentials.set({ token: 'token-b', userId: 'renter-b' })
    expect(await savedWork()).toEqual([])
    credentials.set({ token: 'token-a', userId: ME.id })

    await setOnline(true)
    expect(sent()).toMatchObject([{ to: 'check-in', at: NOW, position: HERE, carId: 'c1' }])
    expect(await savedWork()).toEqual([])
  })

  test('is sent under one key until its outcome is known', async () => {
    const answers = [
      dropConnection,
      (request) => respond(request, 500, { code: 'internal', message: 'Sorry' }),
      (request) => respond(request, 409, { code: 'in_progress', message: 'Wait' }),
      (request) => respond(request, 200, '<html>Log in to the Wi-Fi</html>'),
      accept,
    ]
    answering('/end', (request) => answers.shift()(request))
    await queueEndRental(BOOKING, HERE)
    await setOnline(true)
    await wait(60_000)

    const keys = sent().map(({ headers }) => headers['idempotency-key'])
    expect(keys).toEqual(Array(5).fill(expect.stringMatching(keys[0])))
    expect(await savedWork()).toEqual([])
  })

  test('that is refused is kept with the reason and not sent again, until a new tap replaces it', async () => {
    const refusal = { code: 'outside_station', message: 'You are 2 km from the station.' }
    answering('/end', (request) => respond(request, 409, refusal))
    await queueEndRental(BOOKING, HERE)
    await setOnline(true)
    await wait(60_000)
    expect([sent().length, await savedWork()]).toMatchObject([1, [{ refusal }]])

    network.answer = accept
    await queueEndRental(BOOKING, HERE)
    await wait()
    expect(new Set(sent().map(({ headers }) => headers['idempotency-key'])).size).toBe(2)
    expect(await savedWork()).toEqual([])
  })

  test('is still sent from a full phone, which says that it could not be saved', async () => {
    storage.failsOnce = true
    await queueEndRental(BOOKING, HERE)
    await setOnline(true)

    expect(toast).toHaveBeenCalledWith(expect.stringContaining('too full'), 'danger')
    expect(sent()).toMatchObject([{ to: 'end' }])
  })

  test('waits for its photos, which hold up neither End rental nor a call for help', async () => {
    answering('/media', () => {})
    await takePhoto('correction:b1:c1:1')
    await takePhoto('help:b1:accident:1')
    const marks = [{ ...CRACK, photoSlot: 'correction:b1:c1:1' }]
    await workQueue.add({ kind: 'correction', bookingId: 'b1', carId: 'c1', marks, slots: ['correction:b1:c1:1'] })
    await workQueue.add({ kind: 'help', bookingId: 'b1', topic: 'accident', photoSlots: ['help:b1:accident:1'] })
    await queueEndRental(BOOKING, HERE)
    await setOnline(true)
    expect(sent()).toMatchObject([{ to: 'help-reports' }, { to: 'end' }])

    network.answer = accept
    await setOnline(false)
    await setOnline(true)
    await wait(10_000)
    expect(sent().slice(2)).toMatchObject([
      { to: 'corrections', damages: [{ ...CRACK, photoKey: 'key' }] },
      { to: 'photos', photoKeys: ['key'] },
    ])
    expect(photoQueue.snapshot()).toEqual({})
  })
})

test('a check-out that still waits from a voided return is not filed for the next', async () => {
  await workQueue.add({ kind: 'checkOut', bookingId: 'b1', carId: 'c1', draftName: 'check_out:b1:c1:0', slots: [] })
  await queueEndRental({ ...BOOKING, returnsUndone: 1 }, HERE)

  expect(await savedWork()).toMatchObject([{ kind: 'endRental', returnsUndone: 1 }])
})

describe('taking back End rental', () => {
  test('that never left the phone sends nothing', async () => {
    await queueEndRental(BOOKING, HERE)
    await takeBackEndRental(BOOKING)
    await setOnline(true)

    expect(sent()).toEqual([])
  })

  test('that may have arrived goes after it, and a new End after that', async () => {
    answering('/end', dropConnection)
    await queueEndRental(BOOKING, HERE)
    await setOnline(true)
    await takeBackEndRental(BOOKING)
    expect(Object.keys(unsentFor(workQueue.snapshot(), BOOKING))).toEqual(['resumeRental'])
    await queueEndRental(BOOKING, HERE)
    await wait(5000)
    expect(new Set(sent().map(({ headers }) => headers['idempotency-key'])).size).toBe(1)

    network.requests = []
    network.answer = accept
    await wait(15_000)
    expect(sent()).toMatchObject([
      { to: 'end', returnsUndone: 0 },
      { to: 'resume', returnsUndone: 0 },
      { to: 'end', returnsUndone: 1 },
    ])
  })
})

test('a sign-out with no signal deletes the unsent work, and revokes its own token under the next account', async () => {
  await queueEndRental(BOOKING, HERE)
  await signOut()
  const saved = await savedWork()
  expect(saved).toMatchObject([{ kind: 'signOut' }])
  expect(JSON.stringify(saved)).not.toMatch(/token-a|renter-a/)

  credentials.set({ token: 'token-b', userId: 'renter-b' })
  answering('/signout', (request) => respond(request, 401, { code: 'signed_out', message: 'Signed out' }))
  await setOnline(true)
  expect(sent()).toMatchObject([{ to: 'signout', headers: { authorization: 'Bearer token-a' } }])
  expect([credentials.get().token, await savedWork(), await readSecret(saved[0].secretKey)]).toEqual([
    'token-b',
    [],
    null,
  ])
})

describe('drafts', () => {
  const cacheBooking = (booking) => {
    queryClient.setQueryData(['bookings', 'one', 'b1'], booking)
    queryClient.setQueryData(['bookings', 'open'], booking ? [booking] : [])
  }

  const saveUploaded = (slots) => {
    const photos = slots.map((slot) => [slot, { id: slot, state: 'uploaded', imageKey: slot.split(':').at(-1) }])
    return AsyncStorage.setItem('photoQueue', JSON.stringify({ owner: ME.id, photos: Object.fromEntries(photos) }))
  }

  const openAccount = async () => {
    renderHook(() => useAccountDrafts(ME))
    await wait()
  }

  test('of release 0.1.0 get their car, and what they had confirmed is sent', async () => {
    const guide = {
      shooting: null,
      vouchedKm: null,
      refusal: null,
      readings: { fuelPercent: '50', odometer: '20,004' },
    }
    const correction = { typed: guide.readings, damages: [CRACK] }
    cacheBooking({ ...BOOKING, checkInStartedAt: NOW })
    queryClient.setQueryData(['condition', 'b1'], { checkIn: { corrections: [{}] } })
    await writeDraft('check_in:b1', { ...guide, step: 'confirm', damages: [CRACK], confirmed: true })
    await writeDraft('check_out:b1', { ...guide, step: 'readings', damages: [], confirmed: false })
    await writeDraft('correction:b1:1', correction)
    await writeDraft('correction:b1:0', { ...correction, damages: [] })
    await writeDraft('documents:first', { licenseNumber: 'GY-1', licenseExpiry: '2034-12-31' })
    await writeDraft('documents:first:submit', true)
    await saveUploaded([
      ...INSPECTION_SHOTS.map((shot) => `check_in:b1:${shot}`),
      ...['id_card', 'license', 'selfie'].map((kind) => `documents:first:${kind}`),
      'check_out:b1:front',
    ])

    await openAccount()
    expect(await readDraft('check_out:b1:c1:0')).toMatchObject({ ...guide, step: 'readings' })
    expect(photoQueue.snapshot()['check_out:b1:c1:0:front'].imageKey).toBe('front')
    expect(await readDraft('correction:b1:c1')).toEqual(correction)
    await setOnline(true)
    expect(sent()).toMatchObject([
      { to: 'inspections', carId: 'c1', photoKeys: INSPECTION_SHOTS, odometer: 20_004, damages: [CRACK] },
      {
        to: 'documents',
        licenseNumber: 'GY-1',
        licenseExpiry: '2034-12-31',
        idCardKey: 'id_card',
        selfieKey: 'selfie',
      },
    ])
  })

  test.each([
    ['nothing changes', {}, BOOKING, true],
    ['the booking moves to another car', {}, { ...BOOKING, carId: 'c2' }, false],
    ['the booking closes', {}, null, false],
    ['the check-in is recorded', {}, { ...BOOKING, checkedInAt: NOW }, false],
    ['it is recorded while the renter changes it', { reopened: true }, { ...BOOKING, checkedInAt: NOW }, true],
  ])('and their photos, when %s', async (_when, draft, booking, kept) => {
    cacheBooking(BOOKING)
    await writeDraft('check_in:b1:c1', draft)
    await saveUploaded(['check_in:b1:c1:front'])
    await openAccount()

    cacheBooking(booking)
    await wait()
    await wait()
    expect([await listDrafts(), Object.keys(photoQueue.snapshot())]).toEqual(
      kept ? [['check_in:b1:c1'], ['check_in:b1:c1:front']] : [[], []],
    )
  })
})
