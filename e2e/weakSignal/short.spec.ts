import { readdirSync, readFileSync } from 'node:fs'
import { seededRandom } from '../../operations/faults/random'
import { inProject } from '../../scripts/steps.js'
import { expect, test } from '../support/test'
import { FAULTS } from './faults'
import { SEED, testUnderFault } from './run'
import { SCENARIOS } from './scenarios'
import { MADE_BY_NO_SCREEN, WRITES } from './writes'

const OTHERS_TRIED = 3
const FOLDERS_THAT_CALL = ['context', 'hooks', 'navigation', 'queries', 'screens', 'services']

test('every write in the contract has a scenario, or a reason why no screen makes it', () => {
  const covered = [...new Set(SCENARIOS.map(({ write }) => write)), ...Object.keys(MADE_BY_NO_SCREEN)]
  expect(covered.toSorted()).toEqual(WRITES.toSorted())
})

test('the app names no write that it is said not to make', () => {
  const named = FOLDERS_THAT_CALL.flatMap((folder) =>
    readdirSync(inProject(`mobile/${folder}`), { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => readFileSync(inProject(`mobile/${folder}/${file}`), 'utf8').match(/(?<=\bapi\.)\w+/g) ?? []),
  )
  expect(named).toContain('book')
  expect(named.filter((name) => name in MADE_BY_NO_SCREEN)).toEqual([])
})

const random = seededRandom(SEED)
const deckOf = (names) => random.deck(Object.fromEntries(names.map((name) => [name, 1])))
const nextFault = deckOf(Object.keys(FAULTS))
const nextOther = deckOf(SCENARIOS.filter(({ core }) => !core).map(({ name }) => name))
const others = Array.from({ length: OTHERS_TRIED }, nextOther)

for (const scenario of SCENARIOS.filter(({ core, name }) => core || others.includes(name))) {
  testUnderFault(scenario, nextFault())
}
