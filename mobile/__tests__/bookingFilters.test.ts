import '@/lang/addOfficeTexts'
import { NO_FILTERS, readFilters } from '@/screens/office/bookings/readFilters'

const read = (typed) => readFilters({ ...NO_FILTERS, ...typed })
const date = '2027-03-02'

test.each(['3:10 PM', '3.10pm', '03:10 p.m.', '310pm', '15:10', '1510', '15h10', ' 3:10\u202FPM'])(
  '%s is that minute in Guyana',
  (time) => {
    expect(read({ date, time })).toEqual({
      search: { from: '2027-03-02T19:10:00.000Z', to: '2027-03-02T19:10:59.999Z' },
      errors: {},
    })
  },
)

test('dates are whole days, both included', () => {
  expect(read({ date }).search).toEqual({ from: '2027-03-02T04:00:00.000Z', to: '2027-03-03T03:59:59.999Z' })
  expect(read({ date, lastDate: '2027-03-04' }).search.to).toBe('2027-03-05T03:59:59.999Z')
  expect(read({ lastDate: date }).search).toEqual({ to: '2027-03-03T03:59:59.999Z' })
})

test.each(['1204', '001204', '#1,204', 'No. 1204'])('%s is an invoice number', (invoice) => {
  expect(read({ invoice }).search.invoice).toBe(1204)
})

test.each([{ date: '31/02' }, { time: '25:00' }, { time: '3 pm' }, { invoice: 'x' }, { date, lastDate: '2027-03-01' }])(
  '%j has an error beside the field',
  (typed) => {
    expect(Object.keys(read(typed).errors)).toEqual(Object.keys(typed).slice(-1))
  },
)
