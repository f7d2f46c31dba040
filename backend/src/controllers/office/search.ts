import { MAX_PAGE, type api } from '@rental/contract'
import { OPEN_STATUSES } from '@rental/rules'
import { and, eq, or, sql, type SQL } from 'drizzle-orm'
import { prepared, type Db } from '../../gateways/database'
import { longRead } from '../../gateways/longRead'
import { bookings } from '../../models/bookings'
import { cars, stations } from '../../models/catalog'
import { users } from '../../models/users'
import {
  beforeCursor,
  latestFirst,
  listedBookingColumns,
  readBookingCursor,
  toBookingPage,
} from '../../services/bookingLists'
import { itsCar, itsStation } from '../../services/bookingViews'
import { nameOfUser } from '../../services/staffActions'
import type { Controller, Input } from '../controller'

const { placeholder } = sql

/** What the best plan depends on. Each shape is a statement of its own, which PostgreSQL plans once. */
interface Shape {
  status: Input<typeof api.searchBookings>['query']['status']
  ofOneCar: boolean
  /** How many words are looked up in the index of renters. Null when nothing was typed. */
  indexedWords: number | null
}

const MOST_INDEXED_WORDS = 2
const FEW_RENTERS = 1000
// Also bounds the planner's estimate. Past `jit_above_cost`, PostgreSQL would spend a second compiling each search.
const FEW_CARS = 5

const constant = (value: number | string) => sql`${value}`.inlineParams()

// Hidden from the planner, which would otherwise plan every search afresh for its words.
const typedText = (name: string) => sql`(select ${placeholder(name)}::text)`

// The same expression as the trigram index that the first migration makes.
const searchableUser = sql`(${users.firstName} || ' ' || ${users.lastName} || ' ' || ${users.email} || ' ' || ${users.phone})`

const hasEveryWord = sql`${searchableUser} ilike all((select ${placeholder('words')}::text[])::text[])`

/** The limit that is written out tells the planner how little is wanted. */
const latest = (condition: SQL | undefined) => sql`(select * from (
  select ${bookings.id}, ${bookings.startAt} from ${bookings} where ${condition} order by ${sql.join(latestFirst, sql`, `)} limit ${constant(MAX_PAGE + 1)}
) longest_page limit ${placeholder('take')})`

/** A few renters or cars have their bookings looked up. When many match, the latest bookings soon fill a page. */
const matching = (indexedWords: number, filters: SQL | undefined) => {
  const inIndex = Array.from(
    { length: indexedWords },
    (_, index) => sql`${searchableUser} ilike ${typedText(`word${index}`)}`,
  )
  const matches = sql`(${bookings.carId} in (select id from car) or (select ${hasEveryWord} from ${users} where ${users.id} = ${bookings.userId}))`
  return sql`(
    with renter as (select id from ${users} where ${and(...inIndex, hasEveryWord)} limit ${constant(FEW_RENTERS + 1)}),
      car as (select id from ${cars} where strpos(replace(replace(plate, ' ', ''), '-', ''), ${typedText('plate')}) > 0),
      few as (select from renter having count(*) <= ${constant(FEW_RENTERS)} and (select count(*) from car) <= ${constant(FEW_CARS)})
    select theirs.* from renter, lateral ${latest(and(sql`${bookings.userId} = renter.id`, filters))} theirs where exists (table few)
    union select its.* from (table car limit ${constant(FEW_CARS)}) car, lateral ${latest(and(sql`${bookings.carId} = car.id`, filters))} its where exists (table few)
    union select * from ${latest(and(matches, filters))} recent where not exists (table few)
    union ${latest(and(eq(bookings.id, typedText('id')), filters))}
    order by start_at desc, id desc limit ${placeholder('take')}
  )`
}

const selectPage = (db: Db, { status, ofOneCar, indexedWords }: Shape) => {
  const filters = and(
    beforeCursor,
    ofOneCar ? eq(bookings.carId, placeholder('carId')) : undefined,
    status && or(...(status === 'open' ? OPEN_STATUSES : [status]).map((each) => eq(bookings.status, constant(each)))),
  )
  return longRead(db)
    .select(listedBookingColumns({ renterName: nameOfUser }))
    .from(bookings)
    .innerJoin(cars, itsCar)
    .innerJoin(stations, itsStation)
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(
      sql`${bookings.id} = any(array(select id from ${indexedWords === null ? latest(filters) : matching(indexedWords, filters)} page))`,
    )
    .orderBy(...latestFirst)
}

const statements = new Map<string, ReturnType<typeof prepared<Awaited<ReturnType<typeof selectPage>>>>>()

const statementFor = (shape: Shape) => {
  const name = `search_bookings_${Object.values(shape).join('_')}`
  const statement = statements.get(name) ?? prepared(name, (db) => selectPage(db, shape))
  statements.set(name, statement)
  return statement
}

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`

const wordsOf = (typed: string) =>
  /^[\d\s()+.-]*\d[\d\s()+.-]*$/.test(typed) ? [typed.replace(/\D/g, '')] : typed.normalize().split(/\s+/)

/** Given a word with no three letters or digits in a row, the index would be read from end to end. */
const hasTrigram = (word: string) => /[\p{L}\p{N}]{3}/u.test(word)

export const searchBookings: Controller<typeof api.searchBookings> = async (
  deps,
  _caller,
  { query: { q = '', carId, status, cursor, limit } },
) => {
  const words = wordsOf(q)
  const indexed = words.filter(hasTrigram).slice(0, MOST_INDEXED_WORDS).map(containing)
  const rows = await statementFor({ status, ofOneCar: carId !== undefined, indexedWords: q ? indexed.length : null })(
    deps,
    {
      carId,
      take: limit + 1,
      words: words.map(containing),
      word0: indexed[0],
      word1: indexed[1],
      plate: q.replace(/[\s-]/g, '').toUpperCase(),
      id: q.toLowerCase(),
      ...readBookingCursor(cursor),
    },
  )
  return toBookingPage(rows, limit)
}
